import { sumBy } from 'es-toolkit/math/sumBy';

import { listDeadlineCounts, type DeadlineCount } from '../../database/queries/deadlines';
import { getPeriod, splitPeriod, toTimeRange } from '../../domain/calendarPeriods';
import { isOverdue } from '../../domain/deadlines';
import type { CalendarDate } from '../../domain/entities';
import type { ServiceContext } from '../serviceContext';

/** The numbers of orders whose deadline is on one local day. */
export interface CalendarDay {
  date: CalendarDate;
  /** Includes `overdueCount`. */
  openCount: number;
  overdueCount: number;
  finishedCount: number;
}

/** Returns every day of the month that contains `date`, in order. */
export async function listCalendarDays(
  context: ServiceContext,
  date: CalendarDate,
): Promise<CalendarDay[]> {
  const month = getPeriod('month', date);
  const monthCounts = await listDeadlineCounts(context.database, month);
  const now = context.clock.now();
  return splitPeriod(month).map((day) => {
    const { start, end } = toTimeRange(day);
    const counts = monthCounts.filter(({ deadline }) => deadline >= start && deadline < end);
    return {
      date: day.firstDate,
      openCount: sumOrderCounts(counts.filter((count) => !count.isFinished)),
      overdueCount: sumOrderCounts(counts.filter((count) => isOverdue(count, now))),
      finishedCount: sumOrderCounts(counts.filter((count) => count.isFinished)),
    };
  });
}

function sumOrderCounts(counts: readonly DeadlineCount[]): number {
  return sumBy(counts, (count) => count.orderCount);
}
