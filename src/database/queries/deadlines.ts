import type { DateRange } from '../../domain/calendarPeriods';
import type { Timestamp } from '../../domain/entities';
import type { Database } from '../schema';
import { matchDeadlines } from './orderConditions';

/** The orders that share a deadline and are all open or all finished. */
export interface DeadlineCount {
  deadline: Timestamp;
  isFinished: boolean;
  orderCount: number;
}

export function listDeadlineCounts(
  database: Database,
  dateRange: DateRange,
): Promise<DeadlineCount[]> {
  return database
    .selectFrom('orderListings')
    .innerJoin('orders', 'orders.id', 'orderListings.id')
    .innerJoin('statuses', 'statuses.id', 'orderListings.statusId')
    .select((builder) => ['deadline', 'isFinished', builder.fn.countAll<number>().as('orderCount')])
    .where(matchDeadlines(dateRange))
    .groupBy(['deadline', 'isFinished'])
    .$narrowType<{ deadline: Timestamp }>()
    .execute();
}
