/** What the simulated maker does, through the real services. */
import type { SeededRandom } from '../../dev/sampleData/seededRandom';
import { findRows } from '../../src/database/bulkSql';
import { listAllStatuses } from '../../src/database/queries/statuses';
import { runWrite } from '../../src/database/write/runWrite';
import { DAY_MS } from '../../src/domain/dates';
import type { Order } from '../../src/domain/entities';
import { RECEIVED_STATUS_ID } from '../../src/domain/statuses';
import { saveCustomer } from '../../src/services/customers/saveCustomer';
import { changeOrderStatus } from '../../src/services/orders/changeOrderStatus';
import { deletePayment } from '../../src/services/payments/deletePayment';
import { savePayment } from '../../src/services/payments/savePayment';
import { deletePhoto, savePhotoCaption } from '../../src/services/photos/photoRows';
import { saveProduct } from '../../src/services/products/saveProduct';
import { isOrderOpen } from '../../src/services/reminders/orderReminders';
import { writeSettings } from '../../src/services/settings/settings';
import { deleteStatus } from '../../src/services/statuses/deleteStatus';
import { saveStatus } from '../../src/services/statuses/saveStatus';
import { restoreReplacedVersion } from '../../src/services/sync/replacedVersions';
import { deleteRecord, undeleteRecord } from '../../src/services/trash/deleteRecord';
import { eraseRecord } from '../../src/services/trash/purgeRecords';
import { listRows } from '../helpers/csvFiles';
import {
  buildCustomerInput,
  buildProductInput,
  buildStatusInput,
  createOrder,
  readOrderInput,
  updateOrder,
} from '../helpers/records';
import { addPhoto, listAllReplacedVersions, type SyncDevice } from '../helpers/syncDevices';
import type { EditHistory, MarkedRow, MarkedTable } from './editHistory';

export interface Step {
  device: SyncDevice;
  random: SeededRandom;
  history: EditHistory;
  /** Earlier versions of orders, as a backup would hold them. */
  backupOrders: Order[];
}

const RECORD_TABLES = ['orders', 'orders', 'customers', 'products'] as const;

async function drawRow({ device, random }: Step, tableName: MarkedTable, isDeleted = false) {
  const rows = await listRows(device, tableName);
  const candidates = rows.filter((row) => (row.deletedAt !== null) === isDeleted);
  return candidates.length === 0 ? undefined : (random.drawItem(candidates) as MarkedRow);
}

/** Draws a live row that the caller is about to edit or delete. */
async function drawSupersededRow(step: Step, tableName: MarkedTable) {
  const row = await drawRow(step, tableName);
  if (row) step.history.supersedeRow(tableName, row);
  return row;
}

/** Returns the id of a live row to edit or, now and then, a new id. */
async function drawEditedId(step: Step, tableName: MarkedTable) {
  const row = step.random.drawBoolean(0.75) ? await drawSupersededRow(step, tableName) : undefined;
  return row?.id ?? step.device.generateId();
}

/**
 * Returns a deadline so distant that no reminder fires during a run. A finished order would get no
 * reminder with it, so it gets no deadline.
 */
async function drawDeadline({ device, random }: Step, statusId: string) {
  const statuses = await listAllStatuses(device.database);
  if (!isOrderOpen({ statusId, deletedAt: null }, statuses)) return null;
  return device.clock.now() + random.drawInteger(3000, 3100) * DAY_MS;
}

async function addOrder(step: Step) {
  const { device, history, backupOrders } = step;
  const id = await createOrder(device, {
    title: String(history.addEdit()),
    customerId: (await drawRow(step, 'customers'))?.id ?? null,
    deadline: await drawDeadline(step, RECEIVED_STATUS_ID),
    items: [{}],
  });
  backupOrders.push(...(await findRows(device.database, 'orders', [id])));
}

async function editOrder(step: Step) {
  const order = await drawSupersededRow(step, 'orders');
  if (order) await updateOrder(step.device, order.id, { title: String(step.history.addEdit()) });
}

async function changeDeadline(step: Step) {
  const order = await drawRow(step, 'orders');
  if (!order) return;
  const isRemoval = step.random.drawBoolean(0.25);
  const deadline = isRemoval ? null : await drawDeadline(step, String(order.statusId));
  await updateOrder(step.device, order.id, { deadline });
}

async function editOrderItem(step: Step) {
  const order = await drawRow(step, 'orders');
  if (!order) return;
  const [item] = (await readOrderInput(step.device, order.id)).items;
  if (!item) return;
  step.history.supersedeRow('orderItems', item);
  const name = String(step.history.addEdit(order.id));
  const quantity = step.random.drawInteger(1, 9);
  await updateOrder(step.device, order.id, { items: [{ ...item, name, quantity }] });
}

async function changeStatus(step: Step) {
  const order = await drawRow(step, 'orders');
  const status = await drawRow(step, 'statuses');
  if (order && status) await changeOrderStatus(step.device, [order.id], status.id);
}

async function editCustomer(step: Step) {
  const id = await drawEditedId(step, 'customers');
  const input = buildCustomerInput({ name: String(step.history.addEdit()) });
  await saveCustomer(step.device, { id, input });
}

async function editProduct(step: Step) {
  const id = await drawEditedId(step, 'products');
  const input = buildProductInput({ name: String(step.history.addEdit()) });
  await saveProduct(step.device, { id, input, currency: 'USD' });
}

async function editStatus(step: Step) {
  const id = await drawEditedId(step, 'statuses');
  const name = String(step.history.addEdit());
  const input = buildStatusInput({ name, isFinished: step.random.drawBoolean(0.3) });
  await saveStatus(step.device, { id, input });
}

async function removeStatus(step: Step) {
  const status = await drawRow(step, 'statuses');
  const replacement = await drawRow(step, 'statuses');
  if (!status || !replacement || status.id === replacement.id) return;
  step.history.supersedeRow('statuses', status);
  await deleteStatus(step.device, status.id, replacement.id);
}

async function editPayment(step: Step) {
  const { device, random, history } = step;
  const order = await drawRow(step, 'orders');
  if (!order) return;
  const payments = await device.database
    .selectFrom('payments')
    .selectAll()
    .where('orderId', '=', order.id)
    .execute();
  const payment = random.drawItem([...payments, null]);
  if (payment) history.supersedeRow('payments', payment);
  if (payment && random.drawBoolean(0.3)) return deletePayment(device, payment.id);
  await savePayment(device, {
    id: payment?.id ?? device.generateId(),
    orderId: order.id,
    currency: 'USD',
    input: { amount: history.addEdit(order.id), paymentDate: '2026-10-14', paymentMethod: 'cash' },
  });
}

async function editPhoto(step: Step) {
  const { device, random, history } = step;
  const photo = random.drawBoolean(0.5) ? await drawSupersededRow(step, 'photos') : undefined;
  if (!photo) {
    const order = await drawRow(step, 'orders');
    if (order) await addPhoto(device, 'order', order.id);
  } else if (random.drawBoolean(0.3)) {
    await deletePhoto(device, photo.id);
  } else {
    await savePhotoCaption(device, photo.id, String(history.addEdit(String(photo.ownerId))));
  }
}

async function editSetting({ device, history }: Step) {
  const [row] = await findRows(device.database, 'settings', ['senderName']);
  if (row) history.supersedeRow('settings', { ...row });
  const senderName = String(history.addEdit());
  await runWrite(device, (writer) => writeSettings(writer, { senderName }));
}

async function removeRecord(step: Step) {
  const tableName = step.random.drawItem(RECORD_TABLES);
  const row = await drawSupersededRow(step, tableName);
  if (row) await deleteRecord(step.device, { tableName, id: row.id });
}

async function undeleteOrErase(step: Step) {
  const tableName = step.random.drawItem(RECORD_TABLES);
  const row = await drawRow(step, tableName, true);
  const applyChange = step.random.drawItem([undeleteRecord, eraseRecord, eraseRecord]);
  if (row) await applyChange(step.device, { tableName, id: row.id });
}

/** Restores an order that the device does not hold, keeping the backup's `updatedAt`. */
async function restoreFromBackup({ device, random, backupOrders }: Step) {
  if (backupOrders.length === 0) return;
  const order = random.drawItem(backupOrders);
  if ((await findRows(device.database, 'orders', [order.id])).length > 0) return;
  await runWrite(device, (writer) =>
    writer.saveVersions('orders', [{ ...order, restoredAt: writer.now }], { shouldUpload: true }),
  );
}

/** A restored reminder would have a time of the maker's choosing, which no invariant predicts. */
async function restoreVersion({ device, random, history }: Step) {
  const allVersions = await listAllReplacedVersions(device);
  const versions = allVersions.filter((version) => version.tableName !== 'reminders');
  if (versions.length === 0) return;
  const { id, tableName, row } = random.drawItem(versions);
  if (tableName === 'orders' && !isOrderOpen(row, await listAllStatuses(device.database))) {
    history.finishedRestoreIds.add(row.id);
  }
  await restoreReplacedVersion(device, id).catch((error) => {
    if (error.code !== 'recordErased') throw error;
  });
}

/** An action is listed more than once to make it more frequent. */
export const MAKER_ACTIONS: ((step: Step) => Promise<void>)[] = [
  ...[addOrder, editOrder, editOrder, editOrder, editOrderItem],
  ...[changeStatus, changeDeadline, changeDeadline, changeDeadline],
  ...[editCustomer, editProduct, editStatus, removeStatus, removeStatus],
  ...[editPayment, editPayment, editPhoto, editSetting],
  ...[removeRecord, removeRecord, undeleteOrErase, undeleteOrErase],
  ...[restoreFromBackup, restoreVersion],
];
