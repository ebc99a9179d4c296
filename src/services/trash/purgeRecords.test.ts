import { createPhotos } from '../../../test/helpers/photos';
import {
  createCustomer,
  createOrder,
  createProduct,
  createStatus,
  recordPayment,
  updateOrder,
} from '../../../test/helpers/records';
import {
  createDevicePair,
  goOffline,
  goOnline,
  readOrderTitle,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { DAY_MS } from '../../domain/dates';
import { getDefaultReminderId } from '../../domain/reminders';
import { RECEIVED_STATUS_ID } from '../../domain/statuses';
import { deletePhoto } from '../photos/photoRows';
import { removeReminder } from '../reminders/saveReminder';
import { deleteStatus } from '../statuses/deleteStatus';
import { deleteRecord } from './deleteRecord';
import { purgeExpiredRecords } from './purgeRecords';

/** Creates an order with a line, a payment, a reminder and a photo. */
async function createOrderWithChildren() {
  const context = await createTestContext();
  const deadline = parseLocalTime('2026-10-17T17:00');
  const id = await createOrder(context, { deadline, items: [{}] });
  await recordPayment(context, id);
  const [photoId] = await createPhotos(context, { ownerType: 'order', ownerId: id });
  return { context, id, photoId };
}

/** Purges after `elapsedMs`, and returns the table name of each tombstone. */
async function purgeAfter(context, elapsedMs) {
  context.clock.advanceBy(elapsedMs);
  await purgeExpiredRecords(context);
  const tombstones = await context.database.selectFrom('tombstones').selectAll().execute();
  return tombstones.map((tombstone) => tombstone.tableName).sort();
}

test('an order is purged with its children after 30 days', async () => {
  const { context, id } = await createOrderWithChildren();
  await deleteRecord(context, { tableName: 'orders', id });

  const purgedTables = await purgeAfter(context, 30 * DAY_MS);

  expect(purgedTables).toEqual(['orderItems', 'orders', 'payments', 'photos', 'reminders']);
});

test('nothing is purged before 30 days have passed', async () => {
  const { context, id } = await createOrderWithChildren();
  await deleteRecord(context, { tableName: 'orders', id });

  expect(await purgeAfter(context, 30 * DAY_MS - 1)).toEqual([]);
});

test('the deleted children of a live order are purged', async () => {
  const { context, id, photoId } = await createOrderWithChildren();
  await updateOrder(context, id, { items: [] });
  await deletePhoto(context, photoId);
  await removeReminder(context, getDefaultReminderId(id));

  expect(await purgeAfter(context, 30 * DAY_MS)).toEqual(['orderItems', 'photos', 'reminders']);
});

test.each([
  ['customer', 'customers', createCustomer],
  ['product', 'products', createProduct],
])('a %s is purged with its photos only', async (ownerType, tableName, createRecord) => {
  const { context } = await createOrderWithChildren();
  const id = await createRecord(context);
  await createPhotos(context, { ownerType, ownerId: id });
  await deleteRecord(context, { tableName, id });

  expect(await purgeAfter(context, 30 * DAY_MS)).toEqual([tableName, 'photos'].sort());
});

test('a deleted status is never purged', async () => {
  const context = await createTestContext();
  await deleteStatus(context, await createStatus(context), RECEIVED_STATUS_ID);

  expect(await purgeAfter(context, 365 * DAY_MS)).toEqual([]);
});

test('purging a customer keeps an offline edit of their order', async () => {
  const { phone, tablet } = await createDevicePair();
  const customerId = await createCustomer(phone);
  const orderId = await createOrder(phone, { customerId });
  await deleteRecord(phone, { tableName: 'customers', id: customerId });
  await syncDevices(phone, tablet);
  await goOffline(tablet);
  tablet.clock.advanceBy(29 * DAY_MS);
  await updateOrder(tablet, orderId, { title: 'Edited offline' });

  await purgeAfter(phone, 30 * DAY_MS);
  await goOnline(phone, tablet, phone);

  expect(await readOrderTitle(phone, orderId)).toBe('Edited offline');
});
