import { exportZip, restoreFiles } from '../../../test/helpers/csvFiles';
import { listItemNames, readOrderInput, updateOrder } from '../../../test/helpers/records';
import {
  createOfflineDevice,
  createPairWithOrder,
  eraseOrder,
  goOnline,
  readOrderTitle,
  readSyncedData,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { deleteRecord } from '../trash/deleteRecord';

const HOUR_MS = 3_600_000;

/** Returns two devices that hold the order `Backed up`, and a backup that is an hour old. */
async function createBackedUpPair() {
  const pair = await createPairWithOrder({ title: 'Backed up', items: [{ name: 'Mug' }] });
  const files = [await exportZip(pair.phone)];
  advanceClocks(pair.phone, pair.tablet);
  return { ...pair, files };
}

/** Restores `files` an hour later on a device that has never synced, then syncs it and `phone`. */
async function restoreOnNewPhone(account, phone, files) {
  const newPhone = await createOfflineDevice(account);
  newPhone.clock.setTime(phone.clock.now() + HOUR_MS);
  await restoreFiles(newPhone, files, 'skip');
  await goOnline(newPhone);
  await syncDevices(phone);
  return newPhone;
}

function advanceClocks(...devices) {
  for (const device of devices) device.clock.advanceBy(HOUR_MS);
}

function readTitles(devices, orderId) {
  return Promise.all(devices.map((device) => readOrderTitle(device, orderId)));
}

test('an old backup restored before the first pull does not overwrite newer cloud data', async () => {
  const { account, phone, orderId, files } = await createBackedUpPair();
  await updateOrder(phone, orderId, { title: 'Newer' });
  await syncDevices(phone);

  const newPhone = await restoreOnNewPhone(account, phone, files);

  expect(await readTitles([phone, newPhone], orderId)).toEqual(['Newer', 'Newer']);
});

describe.each([
  ['deleted', (device, id) => deleteRecord(device, { tableName: 'orders', id })],
  ['purged', eraseOrder],
])('a %s order', (_state, removeOrder) => {
  test.each(['skip', 'replace'])('restored with %s keeps its lines after sync', async (policy) => {
    const { phone, tablet, orderId, files } = await createBackedUpPair();
    await removeOrder(phone, orderId);
    await syncDevices(phone, tablet);
    advanceClocks(phone, tablet);

    await restoreFiles(phone, files, policy);
    await syncDevices(phone, tablet, phone);

    expect(await listItemNames(tablet, orderId)).toEqual(['Mug']);
    expect(await readSyncedData(phone)).toEqual(await readSyncedData(tablet));
  });
});

test('a purged order restored on a new device before its first pull stays', async () => {
  const { account, phone, orderId, files } = await createBackedUpPair();
  await eraseOrder(phone, orderId);
  await syncDevices(phone);

  const newPhone = await restoreOnNewPhone(account, phone, files);

  expect(await listItemNames(newPhone, orderId)).toEqual(['Mug']);
  expect(await listItemNames(phone, orderId)).toEqual(['Mug']);
});

test.each([
  ['replace', 'Backed up'],
  ['skip', 'Newer'],
])('after %s, every device has the title "%s"', async (policy, expectedTitle) => {
  const { phone, tablet, orderId, files } = await createBackedUpPair();
  await updateOrder(tablet, orderId, { title: 'Newer' });
  await syncDevices(tablet, phone);
  advanceClocks(phone, tablet);

  await restoreFiles(phone, files, policy);
  await syncDevices(phone, tablet);

  expect(await readTitles([phone, tablet], orderId)).toEqual([expectedTitle, expectedTitle]);
});

test('replace removes a line that was added after the backup from every device', async () => {
  const { phone, tablet, orderId, files } = await createBackedUpPair();
  const [item] = (await readOrderInput(tablet, orderId)).items;
  const addedItem = { ...item, id: tablet.generateId(), name: 'Bowl' };
  await updateOrder(tablet, orderId, { items: [item, addedItem] });
  await syncDevices(tablet, phone);
  advanceClocks(phone, tablet);

  await restoreFiles(phone, files, 'replace');
  await syncDevices(phone, tablet);

  expect(await listItemNames(tablet, orderId)).toEqual(['Mug']);
});
