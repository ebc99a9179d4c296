/** Years, months and ranges of days. Only `toTimeRange` depends on the time zone. */
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { DateTime } from 'luxon';

import { toLocalTimestamp } from './dates';
import type { CalendarDate, Timestamp } from './entities';

const DAYS_PER_WEEK = 7;

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
}

export type PeriodUnit = 'year' | 'month';

/** One whole year or month. */
export interface CalendarPeriod extends DateRange {
  unit: PeriodUnit;
}

/** Returns the year or month that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate): CalendarPeriod {
  const dateTime = parseDate(date);
  return {
    unit,
    firstDate: dateTime.startOf(unit).toISODate(),
    lastDate: dateTime.endOf(unit).toISODate(),
  };
}

export function shiftPeriod({ unit, firstDate }: CalendarPeriod, offset: number): CalendarPeriod {
  return getPeriod(unit, shiftDate(firstDate, unit, offset));
}

/** A day that the target month lacks becomes that month's last day. */
export function shiftDate(
  date: CalendarDate,
  unit: PeriodUnit | 'day',
  offset: number,
): CalendarDate {
  return parseDate(date)
    .plus({ [unit]: offset })
    .toISODate();
}

export function toDayRange(date: CalendarDate): DateRange {
  return { firstDate: date, lastDate: date };
}

/** Returns the instants that `dateRange` covers in the device's time zone. `end` is exclusive. */
export function toTimeRange({ firstDate, lastDate }: DateRange): {
  start: Timestamp;
  end: Timestamp;
} {
  return {
    start: toLocalTimestamp(firstDate),
    end: toLocalTimestamp(shiftDate(lastDate, 'day', 1)),
  };
}

/** Returns the months of a year, or the days of a month. */
export function splitPeriod({ unit, firstDate }: CalendarPeriod): DateRange[] {
  if (unit === 'month') return listMonthDates(firstDate).map(toDayRange);
  return range(12).map((offset) => getPeriod('month', shiftDate(firstDate, 'month', offset)));
}

/**
 * Returns the rows of the month grid that contains `date`, with `null` in the cells outside the
 * month. `firstWeekday` is the weekday of the first column, from 1 (Monday) to 7 (Sunday).
 */
export function listMonthWeeks(
  date: CalendarDate,
  firstWeekday: number,
): (CalendarDate | null)[][] {
  const dates = listMonthDates(date);
  const { weekday } = parseDate(date).startOf('month');
  const leadingCellCount = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  const cells = range(weekCount * DAYS_PER_WEEK).map(
    (index) => dates[index - leadingCellCount] ?? null,
  );
  return chunk(cells, DAYS_PER_WEEK);
}

function listMonthDates(date: CalendarDate): CalendarDate[] {
  const dateTime = parseDate(date);
  return range(1, dateTime.daysInMonth + 1).map((day) => dateTime.set({ day }).toISODate());
}

/** UTC has every day and no daylight saving, so arithmetic in it is pure calendar arithmetic. */
function parseDate(date: CalendarDate): DateTime<true> {
  const dateTime = DateTime.fromISO(date, { zone: 'utc' });
  if (!dateTime.isValid) throw new RangeError(`date must be YYYY-MM-DD, received "${date}"`);
  return dateTime;
}
