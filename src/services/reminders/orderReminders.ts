/** Keeps reminders consistent with their orders. Call these after writing the orders. */
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { memoize } from 'es-toolkit/function/memoize';

import { BATCH_SIZE, findRows, findTombstones, toSqlList } from '../../database/bulkSql';
import { listRemindersOfOrders } from '../../database/queries/reminders';
import { listAllStatuses } from '../../database/queries/statuses';
import type { Database } from '../../database/schema';
import type { RowContent, Writer } from '../../database/write/writer';
import type { Order, Reminder, Status, Timestamp } from '../../domain/entities';
import {
  applyOrderSchedule,
  calculateDefaultFireAt,
  findReminderLimit,
  getDefaultReminderId,
  isPermanentlyCancelled,
  isUpcoming,
} from '../../domain/reminders';
import { EARLIEST_UPDATED_AT, isUneditedCopy } from '../../domain/rowVersions';
import { resolveStatus } from '../../domain/statuses';
import { hasProEntitlement } from '../entitlement/entitlement';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';

type DeadlineOrder = Pick<Order, 'id' | 'updatedAt' | 'restoredAt'> & { deadline: Timestamp };

export function isOrderOpen(
  order: Pick<Order, 'statusId' | 'deletedAt'>,
  allStatuses: readonly Status[],
): boolean {
  return order.deletedAt === null && !resolveStatus(order.statusId, allStatuses)?.isFinished;
}

/** `isPermanentlyCancelled`, which also holds on a device whose clock is behind the writer's. */
export function isCancellationFinal(reminder: Reminder, now: Timestamp): boolean {
  return isPermanentlyCancelled(reminder, Math.max(now, reminder.updatedAt));
}

/**
 * Gives each open order its default reminder, if reminders are on and the time is in the future.
 * Skips an order that has it already, is at its limit, or whose maker removed it.
 */
export async function scheduleDefaultReminders(
  context: ServiceContext,
  writer: Writer,
  orderIds: readonly string[],
): Promise<void> {
  const { database, now } = writer;
  const settings = await getSettings({ database, locale: context.locale });
  if (!settings.remindersOn) return;
  const isPro = await hasProEntitlement(database);
  // The orders of a large import share few deadlines, and time zone arithmetic is slow.
  const getFireAt = memoize((deadline: Timestamp) =>
    calculateDefaultFireAt(deadline, settings.defaultReminderDays),
  );

  for (const batchIds of chunk(orderIds, BATCH_SIZE)) {
    const openOrders = await listOpenOrdersDueAfter(database, batchIds, now);
    const orders = openOrders.filter((order) => getFireAt(order.deadline) > now);
    if (orders.length === 0) continue;
    const skippedIds = await findExistingDefaultIds(writer, orders);
    const remindersByOrderId = groupByOrderId(await listRemindersOfOrders(database, batchIds));

    const newReminders: RowContent<'reminders'>[] = [];
    const backdatedReminders: Reminder[] = [];
    for (const { id: orderId, deadline, updatedAt, restoredAt } of orders) {
      const id = getDefaultReminderId(orderId);
      const reminders = remindersByOrderId[orderId] ?? [];
      const upcomingCount = reminders.filter((reminder) => isUpcoming(reminder, now)).length;
      if (skippedIds.has(id) || findReminderLimit('deadline', upcomingCount, isPro)) continue;

      const fireAt = getFireAt(deadline);
      const reminder = {
        id,
        orderId,
        title: '',
        fireAt,
        kind: 'deadline',
        state: 'scheduled',
        restoredAt,
      } as const;
      // A restored or imported order loses to an edit in the cloud, so its reminder must too.
      if (isUneditedCopy({ updatedAt, restoredAt }) && reminders.length === 0) {
        backdatedReminders.push({ ...reminder, updatedAt: EARLIEST_UPDATED_AT, deletedAt: null });
      } else {
        newReminders.push(reminder);
      }
    }
    await writer.saveRows('reminders', newReminders);
    await writer.saveVersions('reminders', backdatedReminders, { shouldUpload: true });
  }
}

/**
 * Cancels the reminders of orders that are finished or deleted, reinstates those of orders that are
 * open again, and moves deadline reminders with the deadline.
 *
 * `previousDeadlines` maps an order id to its deadline before this write. An order without an entry
 * has kept its deadline.
 */
export async function updateOrderReminders(
  writer: Writer,
  orderIds: readonly string[],
  previousDeadlines: ReadonlyMap<string, Timestamp | null> = new Map(),
): Promise<void> {
  const { database, now } = writer;
  const statuses = await listAllStatuses(database);
  const isPro = await hasProEntitlement(database);

  for (const batchIds of chunk(orderIds, BATCH_SIZE)) {
    const storedReminders = await listRemindersOfOrders(database, batchIds);
    const remindersByOrderId = groupByOrderId(
      storedReminders.filter((reminder) => !isCancellationFinal(reminder, now)),
    );
    const orders = await findRows(database, 'orders', Object.keys(remindersByOrderId));
    const reminders = orders.flatMap((order) => {
      const previousDeadline = previousDeadlines.get(order.id);
      const schedule = {
        isOpen: isOrderOpen(order, statuses),
        deadline: order.deadline,
        previousDeadline: previousDeadline === undefined ? order.deadline : previousDeadline,
      };
      return applyOrderSchedule(remindersByOrderId[order.id] ?? [], schedule, isPro, now);
    });
    await writer.saveRows('reminders', reminders);
  }
}

function groupByOrderId(reminders: readonly Reminder[]): Record<string, Reminder[]> {
  return groupBy(reminders, (reminder) => reminder.orderId ?? '');
}

async function listOpenOrdersDueAfter(
  database: Database,
  orderIds: readonly string[],
  now: Timestamp,
): Promise<DeadlineOrder[]> {
  const statuses = await listAllStatuses(database);
  const orders = await database
    .selectFrom('orders')
    .select(['id', 'deadline', 'statusId', 'updatedAt', 'deletedAt', 'restoredAt'])
    .where('id', 'in', toSqlList(orderIds))
    .where('deadline', '>', now)
    .$narrowType<{ deadline: Timestamp }>()
    .execute();
  return orders.filter((order) => isOrderOpen(order, statuses));
}

/** Returns the ids of the default reminders that are upcoming, have fired, or were removed. */
async function findExistingDefaultIds(
  { database, now }: Writer,
  orders: readonly DeadlineOrder[],
): Promise<Set<string>> {
  const ordersByDefaultId = keyBy(orders, (order) => getDefaultReminderId(order.id));
  const defaultIds = Object.keys(ordersByDefaultId);
  const reminders = await findRows(database, 'reminders', defaultIds);
  const tombstones = await findTombstones(database, 'reminders', defaultIds);

  const existingRows = [
    ...reminders.filter((row) => row.deletedAt !== null || !isCancellationFinal(row, now)),
    // A tombstone from before the order's restore was left by the order's purge, not by a removal.
    ...tombstones.filter((row) => row.updatedAt > (ordersByDefaultId[row.id]?.restoredAt ?? 0)),
  ];
  return new Set(existingRows.map((row) => row.id));
}
