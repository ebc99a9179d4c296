import { seedExtremeShop } from '../../../dev/sampleData/seedExtremeShop';
import { seedSampleShop } from '../../../dev/sampleData/seedSampleShop';
import { FakeNotifications } from '../../../test/fakes/fakeNotifications';
import { waitForBackgroundTasks } from '../../../test/helpers/backgroundTasks';
import { createOrder, createStatus, updateOrder } from '../../../test/helpers/records';
import {
  createDevicePair,
  createOfflineDevice,
  createOnlineDevice,
  createPairWithOrder,
  goOffline,
  goOnline,
  listAllReplacedVersions,
  readOrderTitle,
  readSyncedData,
  recordRequests,
  restartDevice,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { countOrders } from '../../database/queries/orderLists';
import { findOrderDetail } from '../../database/queries/orders';
import { listUpcomingReminders } from '../../database/queries/reminders';
import { listStatuses } from '../../database/queries/statuses';
import { runWrite } from '../../database/write/runWrite';
import { DAY_MS } from '../../domain/dates';
import { IN_PROGRESS_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { changeOrderStatus } from '../orders/changeOrderStatus';
import { startNotificationScheduler } from '../reminders/notificationScheduler';
import { getSettings, writeSettings } from '../settings/settings';
import { deleteStatus } from '../statuses/deleteStatus';

async function listStatusIds(device) {
  return (await listStatuses(device.database)).map((status) => status.id);
}

async function deleteOtherStatuses(device, keptStatusId) {
  for (const id of await listStatusIds(device)) {
    if (id !== keptStatusId) await deleteStatus(device, id, keptStatusId);
  }
}

test.each([seedSampleShop, seedExtremeShop])('a new device fills itself (%p)', async (seedShop) => {
  const { account, phone } = await createDevicePair();
  await seedShop(phone);
  await syncDevices(phone);

  const newPhone = await createOnlineDevice(account);

  expect(await readSyncedData(newPhone)).toEqual(await readSyncedData(phone));
});

test('two fresh devices have four statuses', async () => {
  const { phone, tablet } = await createDevicePair();

  await syncDevices(phone, tablet);

  expect(await listStatusIds(tablet)).toHaveLength(4);
});

test('a fresh device uploads nothing', async () => {
  const { account, phone } = await createDevicePair();

  await syncDevices(phone);

  expect(account.records.size).toBe(0);
});

test('a new device’s defaults do not erase the sender address', async () => {
  const { account, phone } = await createDevicePair();
  await runWrite(phone, (writer) => writeSettings(writer, { senderAddress: '16 Pottery Lane' }));
  await syncDevices(phone);
  const newPhone = await createOfflineDevice(account);
  await runWrite(newPhone, (writer) => writeSettings(writer, { remindersOn: false }));

  await goOnline(newPhone, phone);

  expect(await getSettings(phone)).toMatchObject({
    senderAddress: '16 Pottery Lane',
    remindersOn: false,
  });
});

test.each([
  ['before', 'orders.'],
  ['after', 'orderItems.'],
])('a line that arrives %s its order counts in the total', async (_order, lastNamePrefix) => {
  const { account, orderId } = await createPairWithOrder({ items: [{ unitPrice: 2500 }] });
  const { name, payload } = [...account.records.values()].find((record) =>
    record.name.startsWith(lastNamePrefix),
  );
  account.writeRecord(name, payload);
  account.pageSize = 1;

  const newPhone = await createOnlineDevice(account);

  expect((await findOrderDetail(newPhone.database, orderId)).total).toBe(2500);
});

test('a restart between pages resumes after the last stored page', async () => {
  const { account, phone } = await createDevicePair();
  for (const title of ['A', 'B', 'C', 'D']) await createOrder(phone, { title });
  await syncDevices(phone);
  account.pageSize = 1;
  const newPhone = await createOfflineDevice(account);
  newPhone.changeFeed.subscribe(() => newPhone.cloudStore.failNext('pull', 'networkFailure'));
  await goOnline(newPhone);
  newPhone.cloudStore.clearInjectedErrors();
  account.pageSize = 3;
  const requests = recordRequests(newPhone);

  await restartDevice(newPhone);
  await newPhone.engine.waitUntilIdle();

  expect(requests).toEqual(['pull']);
  expect(await countOrders(newPhone.database)).toBe(4);
});

test('a pulled change is announced on the change feed', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  const listener = jest.fn();
  tablet.changeFeed.subscribe(listener);

  await updateOrder(phone, orderId, { title: 'Edited' });
  await syncDevices(phone, tablet);

  expect(listener.mock.calls).toEqual([[new Set(['orders', 'orderListings'])]]);
});

test('an order whose status was deleted on another device shows under the replacement', async () => {
  const { phone, tablet } = await createDevicePair();
  const statusId = await createStatus(phone);
  await syncDevices(phone, tablet);
  await goOffline(phone, tablet);
  await deleteStatus(phone, statusId, IN_PROGRESS_STATUS_ID);
  const orderId = await createOrder(tablet, { statusId });

  await goOnline(phone, tablet, phone);

  for (const device of [phone, tablet]) {
    expect((await findOrderDetail(device.database, orderId)).status.id).toBe(IN_PROGRESS_STATUS_ID);
  }
});

test('two devices that delete each other’s last status agree on a live one', async () => {
  const { phone, tablet } = await createDevicePair();
  await goOffline(phone, tablet);
  await deleteOtherStatuses(phone, IN_PROGRESS_STATUS_ID);
  await deleteOtherStatuses(tablet, SHIPPED_STATUS_ID);

  await goOnline(phone, tablet, phone);

  expect(await listStatusIds(phone)).toHaveLength(1);
  expect(await listStatusIds(tablet)).toEqual(await listStatusIds(phone));
});

test('deleted statuses that arrive pages before their replacement stay deleted', async () => {
  const { account, phone } = await createDevicePair();
  const statusId = await createStatus(phone);
  await deleteOtherStatuses(phone, statusId);
  await syncDevices(phone);
  const { name, payload } = account.records.get(`statuses.${statusId}`);
  account.writeRecord(name, payload);
  account.pageSize = 1;

  const newPhone = await createOnlineDevice(account);

  expect(await listStatusIds(newPhone)).toEqual([statusId]);
});

test('shipping an order on another device cancels this device’s notification', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  await updateOrder(phone, orderId, { deadline: phone.clock.now() + 5 * DAY_MS });
  await syncDevices(phone, tablet);
  const notifications = new FakeNotifications(tablet.clock);
  notifications.permission = 'granted';
  startNotificationScheduler({ ...tablet, notifications }, () => ({ title: 'Due', body: '' }));
  await waitForBackgroundTasks();
  expect(await notifications.listPending()).toHaveLength(1);

  await changeOrderStatus(phone, [orderId], SHIPPED_STATUS_ID);
  await syncDevices(phone, tablet);
  await waitForBackgroundTasks();

  expect(await notifications.listPending()).toEqual([]);
});

test('a reminder added while another device shipped the order is not delivered', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  await goOffline(phone, tablet);
  await updateOrder(phone, orderId, { deadline: phone.clock.now() + 5 * DAY_MS });
  tablet.clock.advanceBy(60_000);
  await changeOrderStatus(tablet, [orderId], SHIPPED_STATUS_ID);

  await goOnline(tablet, phone);

  const range = { offset: 0, limit: 10 };
  expect(await listUpcomingReminders(phone.database, phone.clock.now(), range)).toEqual([]);
});

/** Each device edits another order, and the tablet's token expires before it reconnects. */
async function createExpiredToken() {
  const { account, phone, tablet, orderId } = await createPairWithOrder();
  const otherOrderId = await createOrder(phone);
  await syncDevices(phone, tablet);
  await goOffline(tablet);
  await updateOrder(tablet, orderId, { title: 'From the tablet' });
  await updateOrder(phone, otherOrderId, { title: 'From the phone' });
  await syncDevices(phone);
  account.expireChangeTokens();
  return { phone, tablet, orderId, otherOrderId };
}

test('after an expired token, the edits of both devices are merged', async () => {
  const { phone, tablet, orderId, otherOrderId } = await createExpiredToken();

  await goOnline(tablet, phone);

  expect(await readOrderTitle(phone, orderId)).toBe('From the tablet');
  expect(await readOrderTitle(tablet, otherOrderId)).toBe('From the phone');
});

test('an expired token causes no conflict', async () => {
  const { tablet } = await createExpiredToken();

  await goOnline(tablet);

  expect(await listAllReplacedVersions(tablet)).toEqual([]);
});

test('a record that was deleted from the cloud by hand is uploaded again', async () => {
  const { account, phone, orderId } = await createPairWithOrder();
  account.deleteRecord(`orders.${orderId}`);

  await syncDevices(phone);

  expect(account.records.has(`orders.${orderId}`)).toBe(true);
});

test('a deferred record that is then deleted from the cloud can be uploaded again', async () => {
  const { account, phone, tablet } = await createDevicePair();
  const statusId = await createStatus(phone);
  await syncDevices(phone, tablet);
  await deleteStatus(phone, statusId, IN_PROGRESS_STATUS_ID);
  await syncDevices(phone);
  await createOrder(phone, { items: [{}] });
  await syncDevices(phone);
  account.pageSize = 1;
  function deleteBeforeLastPage() {
    account.deleteRecord(`statuses.${statusId}`);
    for (const { name, payload } of [...account.records.values()]) {
      account.writeRecord(name, payload);
    }
  }
  runDuringRequest(tablet, 'pull', deleteBeforeLastPage, 2);

  await syncDevices(tablet);

  expect(account.records.has(`statuses.${statusId}`)).toBe(true);
});

test('a save does not wait for a pull in flight', async () => {
  const { phone, orderId } = await createPairWithOrder();
  runDuringRequest(phone, 'pull', () => updateOrder(phone, orderId, { title: 'Edited' }));

  await syncDevices(phone);

  expect(await readOrderTitle(phone, orderId)).toBe('Edited');
});
