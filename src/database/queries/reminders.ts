import type { Reminder, Timestamp } from '../../domain/entities';
import { toSqlList } from '../bulkSql';
import type { Database } from '../schema';
import type { PageRange } from './paging';

export interface UpcomingReminder extends Reminder {
  /** `null`, like `deadline` and `customerName`, when the reminder has no order. */
  orderTitle: string | null;
  deadline: Timestamp | null;
  customerName: string | null;
}

/** Returns the reminders that the maker has not removed, in every state, soonest first. */
export function listOrderReminders(database: Database, orderId: string): Promise<Reminder[]> {
  return listRemindersOfOrders(database, [orderId]);
}

export function listRemindersOfOrders(
  database: Database,
  orderIds: readonly string[],
): Promise<Reminder[]> {
  return database
    .selectFrom('reminders')
    .selectAll()
    .where('orderId', 'in', toSqlList(orderIds))
    .where('deletedAt', 'is', null)
    .orderBy('fireAt')
    .orderBy('id')
    .execute();
}

/** Returns the orders that have a scheduled or cancelled reminder with a time after `now`. */
export async function listOrderIdsWithFutureReminders(
  database: Database,
  now: Timestamp,
): Promise<string[]> {
  const reminders = await database
    .selectFrom('reminders')
    .select('orderId')
    .distinct()
    // Naming both states lets SQLite use the index on (state, fireAt).
    .where('state', 'in', ['scheduled', 'cancelled'])
    .where('fireAt', '>', now)
    .execute();
  return reminders.flatMap(({ orderId }) => orderId ?? []);
}

/**
 * Returns the reminders that are to be delivered after `now`, soonest first. Sync delivers rows in
 * any order, so a scheduled row is left out while its order is finished, deleted or missing.
 */
export function listUpcomingReminders(
  database: Database,
  now: Timestamp,
  { offset, limit }: PageRange,
): Promise<UpcomingReminder[]> {
  return database
    .selectFrom('reminders')
    .leftJoin('orders', 'orders.id', 'reminders.orderId')
    .leftJoin('orderListings', 'orderListings.id', 'reminders.orderId')
    .leftJoin('statuses', 'statuses.id', 'orderListings.statusId')
    .leftJoin('customers', (join) =>
      join.onRef('customers.id', '=', 'orders.customerId').on('customers.deletedAt', 'is', null),
    )
    .selectAll('reminders')
    .select(['orders.title as orderTitle', 'orders.deadline', 'customers.name as customerName'])
    .where('reminders.state', '=', 'scheduled')
    .where('reminders.fireAt', '>', now)
    .where('reminders.deletedAt', 'is', null)
    .where((row) =>
      row.or([row('reminders.orderId', 'is', null), row('statuses.isFinished', '=', false)]),
    )
    .orderBy('reminders.fireAt')
    .orderBy('reminders.id')
    .limit(limit)
    .offset(offset)
    .execute();
}
