/** Overdue marks, the deadline sort and its sections. */
import { getStartOfDay, toCalendarDate, toLocalTimestamp } from './dates';
import type { CalendarDate, Order, Timestamp } from './entities';

const DEFAULT_DEADLINE_HOUR = 17;
const DEFAULT_LEAD_TIME_DAYS = 7;
const NEXT_SECTION_DAY_COUNT = 7;

// The sort key has three disjoint ranges. Each is wider than any timestamp up to the year 9999.
const NO_DEADLINE_KEY_START = 1e15;
/** The key of every open order is below this. */
export const FINISHED_KEY_START = 2e15;
const FINISHED_KEY_END = 4e15;
/** Timestamps are subtracted from it, so that the most recent has the lowest key. */
const FINISHED_KEY_ORIGIN = 3e15;

export type DeadlineSectionName =
  'overdue' | 'today' | 'nextSevenDays' | 'later' | 'noDeadline' | 'finished';

/** The orders whose deadline sort key is below `endKey` and not in an earlier section. */
export interface DeadlineSection {
  name: DeadlineSectionName;
  endKey: number;
}

export function isOverdue(
  order: { deadline: Timestamp | null; isFinished: boolean },
  now: Timestamp,
): boolean {
  return !order.isFinished && order.deadline !== null && order.deadline < now;
}

export function createDeadlineOnDate(calendarDate: CalendarDate): Timestamp {
  return toLocalTimestamp(calendarDate, DEFAULT_DEADLINE_HOUR);
}

export function createDefaultDeadline(now: Timestamp): Timestamp {
  return createDeadlineOnDate(toCalendarDate(getStartOfDay(now, DEFAULT_LEAD_TIME_DAYS)));
}

/**
 * Returns one ascending key for the deadline sort, so that one index serves it: open orders by
 * deadline, then open orders without one (oldest first), then finished orders (most recent first).
 */
export function calculateDeadlineSortKey(
  order: Pick<Order, 'deadline' | 'shippedAt' | 'orderDate' | 'createdAt'>,
  isFinished: boolean,
): number {
  if (isFinished) return FINISHED_KEY_ORIGIN - (order.shippedAt ?? Date.parse(order.orderDate));
  return order.deadline ?? NO_DEADLINE_KEY_START + Math.max(0, order.createdAt);
}

/** Returns the sections of the deadline sort at `now`, in display order. */
export function getDeadlineSections(now: Timestamp): DeadlineSection[] {
  return [
    { name: 'overdue', endKey: now },
    { name: 'today', endKey: getStartOfDay(now, 1) },
    { name: 'nextSevenDays', endKey: getStartOfDay(now, 1 + NEXT_SECTION_DAY_COUNT) },
    { name: 'later', endKey: NO_DEADLINE_KEY_START },
    { name: 'noDeadline', endKey: FINISHED_KEY_START },
    { name: 'finished', endKey: FINISHED_KEY_END },
  ];
}

export function findDeadlineSection(
  sections: readonly DeadlineSection[],
  sortKey: number,
): DeadlineSectionName {
  return sections.find((section) => sortKey < section.endKey)?.name ?? 'finished';
}
