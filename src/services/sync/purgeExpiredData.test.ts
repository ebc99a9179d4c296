import { exportZip, listRows, restoreFiles } from '../../../test/helpers/csvFiles';
import { createOrder, updateOrder } from '../../../test/helpers/records';
import {
  addPhoto,
  createOfflineDevice,
  createOnlineDevice,
  createPairWithOrder,
  eraseOrder,
  goOffline,
  goOnline,
  listAllReplacedVersions,
  readOrderTitle,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { findOrderDetail } from '../../database/queries/orders';
import { listStatuses } from '../../database/queries/statuses';
import { runWrite } from '../../database/write/runWrite';
import { DAY_MS } from '../../domain/dates';
import { RECEIVED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord, undeleteRecord } from '../trash/deleteRecord';

/** Writes rows as a backup restore does when the maker did not choose to replace. */
function restoreRows(device, tableName, rows) {
  return runWrite(device, (writer) => {
    const restoredRows = rows.map((row) => ({ ...row, restoredAt: writer.now }));
    return writer.saveVersions(tableName, restoredRows, { shouldUpload: true });
  });
}

test('an order purged while a device was offline for 31 days does not return', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  await goOffline(tablet);
  await deleteRecord(phone, { tableName: 'orders', id: orderId });
  phone.clock.advanceBy(31 * DAY_MS);
  await syncDevices(phone);
  tablet.clock.advanceBy(32 * DAY_MS);
  await updateOrder(tablet, orderId, { title: 'Edited' });

  await goOnline(tablet, phone);

  expect(await listRows(phone, 'orders')).toEqual([]);
  expect(await listRows(tablet, 'orders')).toEqual([]);
});

test('an edit that loses to a purge is kept as a replaced version', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  await goOffline(tablet);
  await updateOrder(tablet, orderId, { title: 'Edited' });
  await eraseOrder(phone, orderId);

  await goOnline(phone, tablet);

  expect(await listAllReplacedVersions(tablet)).toMatchObject([{ name: 'Edited' }]);
});

test('a purge leaves no content in the cloud', async () => {
  const { account, phone, orderId } = await createPairWithOrder({ notes: 'Secret' });

  await eraseOrder(phone, orderId);
  await syncDevices(phone);

  expect(JSON.parse(account.records.get(`orders.${orderId}`).payload).fields).toBeNull();
});

test('the purge waits for a pull, which can bring the record back', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  await deleteRecord(phone, { tableName: 'orders', id: orderId });
  await syncDevices(phone, tablet);
  await goOffline(phone);
  await undeleteRecord(tablet, { tableName: 'orders', id: orderId });
  await syncDevices(tablet);
  phone.clock.advanceBy(31 * DAY_MS);
  await syncDevices(phone);

  await goOnline(phone);

  expect(await readOrderTitle(phone, orderId)).toBe('Mug set');
});

test('with the cloud off, a return to the foreground purges', async () => {
  const phone = await createOfflineDevice(null);
  await deleteRecord(phone, { tableName: 'orders', id: await createOrder(phone) });
  phone.clock.advanceBy(31 * DAY_MS);

  phone.appLifecycle.enterForeground();
  await phone.engine.waitUntilIdle();

  expect(await listRows(phone, 'orders')).toEqual([]);
});

test('a photo added to an order that another device purged is erased after 30 days', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  await goOffline(tablet);
  await addPhoto(tablet, 'order', orderId);
  await eraseOrder(phone, orderId);
  await goOnline(phone, tablet);

  tablet.clock.advanceBy(31 * DAY_MS);
  await syncDevices(tablet);

  expect(await listRows(tablet, 'photos')).toEqual([]);
});

test('a purged order restored from a CSV backup reaches other devices with its lines', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder({ items: [{ unitPrice: 2500 }] });
  const backupFile = await exportZip(phone);
  await eraseOrder(phone, orderId);
  await syncDevices(phone, tablet);

  await restoreFiles(phone, [backupFile], 'skip');
  await syncDevices(phone, tablet);

  expect((await findOrderDetail(tablet.database, orderId)).total).toBe(2500);
});

describe('a row from a backup', () => {
  test('restored on a new device beats an earlier purge', async () => {
    const { account, phone, orderId } = await createPairWithOrder();
    const backupOrders = await listRows(phone, 'orders');
    await eraseOrder(phone, orderId);
    await syncDevices(phone);
    const newPhone = await createOfflineDevice(account);
    newPhone.clock.advanceBy(60_000);

    await restoreRows(newPhone, 'orders', backupOrders);
    await goOnline(newPhone, phone);

    expect(await readOrderTitle(phone, orderId)).toBe('Mug set');
  });

  test('beats a purge that the device has seen, even under a slow clock', async () => {
    const { account, phone, tablet, orderId } = await createPairWithOrder();
    const backupOrders = await listRows(phone, 'orders');
    await eraseOrder(phone, orderId);
    await syncDevices(phone, tablet);
    tablet.clock.advanceBy(-DAY_MS);

    await restoreRows(tablet, 'orders', backupOrders);
    await syncDevices(tablet);
    account.expireChangeTokens();
    await syncDevices(phone);

    expect(await readOrderTitle(phone, orderId)).toBe('Mug set');
  });

  test('can be purged again', async () => {
    const { phone, tablet, orderId } = await createPairWithOrder();
    const backupOrders = await listRows(phone, 'orders');
    await eraseOrder(phone, orderId);
    await restoreRows(phone, 'orders', backupOrders);
    await syncDevices(phone, tablet);
    await goOffline(phone);
    await updateOrder(phone, orderId, { title: 'Edited' });
    tablet.clock.advanceBy(-DAY_MS);

    await eraseOrder(tablet, orderId);
    await goOnline(tablet, phone);

    expect(await listRows(phone, 'orders')).toEqual([]);
  });

  test('restored before the first pull loses to newer cloud data without a conflict', async () => {
    const { account, phone, orderId } = await createPairWithOrder();
    const backupOrders = await listRows(phone, 'orders');
    await updateOrder(phone, orderId, { title: 'Newer' });
    await syncDevices(phone);
    const newPhone = await createOfflineDevice(account);
    newPhone.clock.advanceBy(DAY_MS);

    await restoreRows(newPhone, 'orders', backupOrders);
    await goOnline(newPhone);

    expect(await readOrderTitle(newPhone, orderId)).toBe('Newer');
    expect(await listAllReplacedVersions(newPhone)).toEqual([]);
  });

  test('that is a seeded status replaces another device’s seeded status', async () => {
    const { account, phone } = await createPairWithOrder();
    const [received] = await listStatuses(phone.database);
    await restoreRows(phone, 'statuses', [{ ...received, name: 'Accepted' }]);
    await syncDevices(phone);

    const newPhone = await createOnlineDevice(account);

    const [status] = await listStatuses(newPhone.database);
    expect(status).toMatchObject({ id: RECEIVED_STATUS_ID, name: 'Accepted', updatedAt: 0 });
  });
});
