import { FakeCloudAccount } from '../../../test/fakes/fakeCloudAccount';
import {
  buildOrderInput,
  createOrder,
  readOrderInput,
  updateOrder,
} from '../../../test/helpers/records';
import {
  createOfflineDevice,
  createOnlineDevice,
  createPairWithOrder,
  goOffline,
  goOnline,
  listAllReplacedVersions,
  readOrderTitle,
  readSyncedData,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { findOrderDetail } from '../../database/queries/orders';
import { DAY_MS } from '../../domain/dates';
import { saveOrder } from '../orders/saveOrder';
import { deleteRecord } from '../trash/deleteRecord';

/** Both devices edit one order offline, the tablet a minute after the phone. */
async function createConflict() {
  const pair = await createPairWithOrder();
  const { phone, tablet, orderId } = pair;
  await goOffline(phone, tablet);
  phone.clock.advanceBy(60_000);
  tablet.clock.advanceBy(120_000);
  await updateOrder(phone, orderId, { title: 'Older' });
  await updateOrder(tablet, orderId, { title: 'Newer' });
  return pair;
}

describe.each([
  ['older', 'phone', 'tablet'],
  ['newer', 'tablet', 'phone'],
])('when the %s side of a conflict syncs first', (_side, first, second) => {
  test('the newer edit wins on both devices', async () => {
    const pair = await createConflict();

    await goOnline(pair[first], pair[second], pair[first]);

    expect(await readOrderTitle(pair.phone, pair.orderId)).toBe('Newer');
    expect(await readOrderTitle(pair.tablet, pair.orderId)).toBe('Newer');
  });

  test('the device that syncs second keeps the older edit', async () => {
    const pair = await createConflict();

    await goOnline(pair[first], pair[second], pair[first]);

    expect(await listAllReplacedVersions(pair[second])).toMatchObject([
      { tableName: 'orders', name: 'Older' },
    ]);
  });

  test('a conflict that the push discovers ends the same way', async () => {
    const pair = await createConflict();
    runDuringRequest(pair[second], 'push', () => goOnline(pair[first]));

    await goOnline(pair[second], pair[first]);

    expect(await readOrderTitle(pair[first], pair.orderId)).toBe('Newer');
    expect(await listAllReplacedVersions(pair[second])).toMatchObject([{ name: 'Older' }]);
  });

  test('edits with equal updatedAt have the same winner', async () => {
    const pair = await createPairWithOrder();
    await goOffline(pair.phone, pair.tablet);
    await updateOrder(pair.phone, pair.orderId, { title: 'A' });
    await updateOrder(pair.tablet, pair.orderId, { title: 'B' });

    await goOnline(pair[first], pair[second], pair[first]);

    expect(await readOrderTitle(pair.phone, pair.orderId)).toBe('B');
    expect(await readOrderTitle(pair.tablet, pair.orderId)).toBe('B');
  });
});

test('an edit that follows the other device’s edit replaces no version', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();

  await updateOrder(tablet, orderId, { title: 'Edited' });
  await syncDevices(tablet, phone);

  expect(await listAllReplacedVersions(phone)).toEqual([]);
  expect(await listAllReplacedVersions(tablet)).toEqual([]);
});

test('an edit under a clock that is a day slow supersedes what it was based on', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  tablet.clock.advanceBy(-DAY_MS);

  await updateOrder(tablet, orderId, { title: 'Edited' });
  await syncDevices(tablet, phone);

  expect(await readOrderTitle(phone, orderId)).toBe('Edited');
});

test('an edit made during a push is sent afterwards', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  runDuringRequest(phone, 'push', () => updateOrder(phone, orderId, { title: 'Second' }));

  await updateOrder(phone, orderId, { title: 'First' });
  await syncDevices(phone, tablet);

  expect(await readOrderTitle(tablet, orderId)).toBe('Second');
});

test('a push whose response was lost counts as sent', async () => {
  const { account, phone, orderId } = await createPairWithOrder();
  phone.cloudStore.failNext('push', 'serverResponseLost');
  await updateOrder(phone, orderId, { title: 'Edited' });
  await phone.engine.waitUntilIdle();
  const savedRecord = account.records.get(`orders.${orderId}`);

  await syncDevices(phone);

  expect(phone.engine.getState()).toMatchObject({ kind: 'upToDate', pendingCount: 0 });
  expect(account.records.get(`orders.${orderId}`)).toBe(savedRecord);
});

test('an edit after a lost response does not conflict with the device’s own push', async () => {
  const { phone, orderId } = await createPairWithOrder();
  phone.cloudStore.failNext('push', 'serverResponseLost');
  await updateOrder(phone, orderId, { title: 'First' });
  await phone.engine.waitUntilIdle();

  await updateOrder(phone, orderId, { title: 'Second' });
  await syncDevices(phone);

  expect(await listAllReplacedVersions(phone)).toEqual([]);
});

test('a later deletion wins over an edit', async () => {
  const { phone, tablet, orderId } = await createConflict();
  await deleteRecord(tablet, { tableName: 'orders', id: orderId });

  await goOnline(tablet, phone);

  expect(await readOrderTitle(phone, orderId)).toBeNull();
});

test('an edit that loses to a deletion is kept', async () => {
  const { phone, tablet, orderId } = await createConflict();
  await deleteRecord(tablet, { tableName: 'orders', id: orderId });

  await goOnline(tablet, phone);

  expect(await listAllReplacedVersions(phone)).toMatchObject([{ name: 'Older' }]);
});

test('a later edit wins over a deletion', async () => {
  const { phone, tablet, orderId } = await createConflict();
  await deleteRecord(phone, { tableName: 'orders', id: orderId });

  await goOnline(tablet, phone);

  expect(await readOrderTitle(phone, orderId)).toBe('Newer');
});

test('a form that was open during a pull keeps the pulled change to another field', async () => {
  const { phone, tablet, orderId: id } = await createPairWithOrder();
  const initialInput = await readOrderInput(phone, id);
  await updateOrder(tablet, id, { notes: 'Gift wrap' });
  await syncDevices(tablet, phone);

  const input = { ...initialInput, title: 'Edited' };
  await saveOrder(phone, { id, currency: 'USD', initialInput, input });
  await syncDevices(phone, tablet);

  const { order } = await findOrderDetail(tablet.database, id);
  expect(order).toMatchObject({ title: 'Edited', notes: 'Gift wrap' });
});

test('two devices that create one id with the same content do not conflict', async () => {
  const account = new FakeCloudAccount();
  const phone = await createOfflineDevice(account);
  const tablet = await createOfflineDevice(account);
  tablet.clock.advanceBy(60_000);
  for (const device of [phone, tablet]) {
    await saveOrder(device, { id: 'imported', currency: 'USD', input: buildOrderInput(device) });
  }

  await goOnline(phone, tablet, phone);

  expect(await readSyncedData(phone)).toEqual(await readSyncedData(tablet));
  expect(await listAllReplacedVersions(tablet)).toEqual([]);
});

test('a new device that is used before its first pull ends with both devices’ orders', async () => {
  const { account, phone, orderId } = await createPairWithOrder({ title: 'Old', items: [{}] });
  const newPhone = await createOfflineDevice(account);
  const newOrderId = await createOrder(newPhone, { title: 'New', items: [{}] });

  await goOnline(newPhone, phone);

  expect(await readOrderTitle(newPhone, orderId)).toBe('Old');
  expect(await readOrderTitle(phone, newOrderId)).toBe('New');
});

test('an order whose id is hashed for its record name syncs', async () => {
  const account = new FakeCloudAccount();
  const phone = await createOnlineDevice(account);
  const id = '注文'.repeat(200);
  await saveOrder(phone, { id, currency: 'USD', input: buildOrderInput(phone) });
  await syncDevices(phone);

  const tablet = await createOnlineDevice(account);

  expect(await readOrderTitle(tablet, id)).toBe('Mug set');
});
