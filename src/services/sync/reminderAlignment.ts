/**
 * An order and its reminders are separate records, which arrive in any order and win or lose
 * conflicts separately. After each merge, every stored reminder matches the stored order again.
 */
import { keyBy } from 'es-toolkit/array/keyBy';
import { uniq } from 'es-toolkit/array/uniq';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findRows } from '../../database/bulkSql';
import {
  listOrderIdsWithFutureReminders,
  listRemindersOfOrders,
} from '../../database/queries/reminders';
import { listAllStatuses } from '../../database/queries/statuses';
import { findPendingIds, toRow, type RecordVersion } from '../../database/queries/syncRecords';
import type { Database } from '../../database/schema';
import type { Writer } from '../../database/write/writer';
import type { Order, Reminder, Timestamp } from '../../domain/entities';
import {
  applyOrderSchedule,
  calculateDefaultFireAt,
  getDefaultReminderId,
  isPermanentlyCancelled,
  isUpcoming,
  type OrderSchedule,
} from '../../domain/reminders';
import { isCancellationFinal, isOrderOpen } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';
import type { CloudVersion } from './recordFormat';
import type { ResolvedPair } from './resolveVersions';

/** Adds `orderDeadline`, and omits the reminders of the orders that are still in the outbox. */
export async function prepareRemindersForPush(
  database: Database,
  versions: readonly RecordVersion[],
): Promise<Omit<CloudVersion, 'pushId'>[]> {
  const ordersById = await findOrdersById(database, versions.map(getOrderId));
  const pendingOrderIds = await findPendingIds(database, 'orders', Object.keys(ordersById));
  return versions
    .filter((version) => !pendingOrderIds.includes(getOrderId(version)))
    .map((version) =>
      version.fields?.kind === 'deadline'
        ? { ...version, orderDeadline: ordersById[getOrderId(version)]?.deadline }
        : version,
    );
}

/** Returns those of `versions` that follow another version of their order than the stored one. */
export async function findMisalignedReminders(
  { database, now }: Writer,
  versions: readonly CloudVersion[],
): Promise<CloudVersion[]> {
  const childVersions = versions.filter(
    (version) => getOrderId(version) !== '' && version.fields?.deletedAt === null,
  );
  if (childVersions.length === 0) return [];
  const ordersById = await findOrdersById(database, childVersions.map(getOrderId));
  const statuses = await listAllStatuses(database);
  return childVersions.filter((version) => {
    const { fireAt, state } = toRow(version) as Reminder;
    const order = ordersById[getOrderId(version)];
    if (!order) return fireAt > now;

    const { orderDeadline = order.deadline } = version;
    const hasWrongState = fireAt > now && isOrderOpen(order, statuses) !== (state === 'scheduled');
    return orderDeadline !== order.deadline || hasWrongState;
  });
}

/** Moves, cancels or reinstates the reminders that storing the winners has left misaligned. */
export async function alignReminders(
  { locale }: ServiceContext,
  writer: Writer,
  resolvedPairs: readonly ResolvedPair[],
): Promise<void> {
  const { database, now } = writer;
  const storedPairs = resolvedPairs.filter(({ winner, cloud }) => winner === cloud);
  const hasStatusChange = storedPairs.some(({ cloud }) => cloud.tableName === 'statuses');
  const replacedOrders = storedPairs.flatMap(({ local }) =>
    local?.tableName === 'orders' && local.fields ? [toRow(local) as Order] : [],
  );
  const storedReminders = storedPairs
    .map(({ cloud }) => cloud)
    .filter((cloud) => cloud.tableName === 'reminders');
  const orderIds = uniq([
    ...replacedOrders.map((order) => order.id),
    ...(await findMisalignedReminders(writer, storedReminders)).map(getOrderId),
    ...(hasStatusChange ? await listOrderIdsWithFutureReminders(database, now) : []),
  ]);
  if (orderIds.length === 0) return;

  const ordersById = await findOrdersById(database, orderIds);
  const statuses = await listAllStatuses(database);
  const replacedOrdersById = keyBy(replacedOrders, (order) => order.id);
  const storedRemindersById = keyBy(storedReminders, (version) => version.id);
  const { remindersOn, defaultReminderDays } = await getSettings({ database, locale });
  const reminders = await listRemindersOfOrders(database, orderIds);
  const remindedOrderIds = new Set(
    reminders.filter((reminder) => isUpcoming(reminder, now)).map(({ orderId }) => orderId),
  );

  const changedReminders: Reminder[] = [];
  for (const reminder of reminders) {
    const order = ordersById[reminder.orderId ?? ''];
    if (!order) continue;
    const cloudVersion = storedRemindersById[reminder.id];
    const previousDeadline = cloudVersion
      ? cloudVersion.orderDeadline
      : replacedOrdersById[order.id]?.deadline;
    const schedule = {
      isOpen: isOrderOpen(order, statuses),
      deadline: order.deadline,
      previousDeadline: previousDeadline === undefined ? order.deadline : previousDeadline,
    };
    const isCancelledDefault =
      reminder.id === getDefaultReminderId(order.id) && isCancellationFinal(reminder, now);
    const alignedReminder =
      isCancelledDefault && remindersOn && !remindedOrderIds.has(order.id)
        ? rescheduleDefaultReminder(reminder, schedule, defaultReminderDays, now)
        : alignReminder(reminder, schedule, now);
    if (isEqual(alignedReminder, reminder)) continue;
    // The smallest step of `updatedAt` lets an edit that has not arrived yet win.
    changedReminders.push({ ...alignedReminder, updatedAt: reminder.updatedAt + 1 });
  }
  await writer.saveVersions('reminders', changedReminders, { shouldUpload: true });
}

/** Applies no free limit: the result must not depend on this device's entitlement. */
export function alignReminder(
  reminder: Reminder,
  schedule: OrderSchedule,
  now: Timestamp,
): Reminder {
  if (isCancellationFinal(reminder, now)) return reminder;
  const isPro = true;
  const [aligned = reminder] = applyOrderSchedule([reminder], schedule, isPro, now);
  if (!isPermanentlyCancelled(aligned, now)) return aligned;
  // `isCancellationFinal` requires that `fireAt` is not after `updatedAt`.
  return { ...aligned, fireAt: Math.min(aligned.fireAt, aligned.updatedAt) };
}

/** A default that was cancelled under another deadline returns, as it does when an order is saved. */
function rescheduleDefaultReminder(
  reminder: Reminder,
  { isOpen, deadline, previousDeadline }: OrderSchedule,
  dayCount: number,
  now: Timestamp,
): Reminder {
  if (deadline === null || deadline === previousDeadline) return reminder;
  const fireAt = calculateDefaultFireAt(deadline, dayCount);
  if (fireAt <= now) return reminder;
  return { ...reminder, fireAt, state: isOpen ? 'scheduled' : 'cancelled' };
}

/** Returns `''` for a tombstone and for a reminder without an order. */
function getOrderId({ fields }: RecordVersion): string {
  return typeof fields?.orderId === 'string' ? fields.orderId : '';
}

async function findOrdersById(
  database: Database,
  ids: readonly string[],
): Promise<Record<string, Order>> {
  return keyBy(await findRows(database, 'orders', ids), (order) => order.id);
}
