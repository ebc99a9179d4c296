/** Date arithmetic in the device's time zone. */
import { DateTime } from 'luxon';

import type { CalendarDate, Timestamp } from './entities';

export const DAY_MS = 24 * 60 * 60 * 1000;

export function toCalendarDate(timestamp: Timestamp): CalendarDate {
  const calendarDate = DateTime.fromMillis(timestamp).toISODate();
  if (calendarDate === null) throw new RangeError(`timestamp is out of range: ${timestamp}`);
  return calendarDate;
}

/** Returns the first instant at which the local clock shows `hour`:00 on `calendarDate`. */
export function toLocalTimestamp(calendarDate: CalendarDate, hour = 0): Timestamp {
  return getFirstOccurrence(DateTime.fromISO(calendarDate).set({ hour }));
}

/** Returns local midnight at the start of the day that is `dayOffset` days after `timestamp`. */
export function getStartOfDay(timestamp: Timestamp, dayOffset = 0): Timestamp {
  return getFirstOccurrence(
    DateTime.fromMillis(timestamp).plus({ days: dayOffset }).startOf('day'),
  );
}

/** Returns the number of local midnights from `start` to `end`, negative if `end` is earlier. */
export function countCalendarDays(start: Timestamp, end: Timestamp): number {
  // A calendar date parses as UTC midnight, and every UTC day has the same length.
  return (Date.parse(toCalendarDate(end)) - Date.parse(toCalendarDate(start))) / DAY_MS;
}

/** A local time occurs twice when daylight saving ends. In Cuba and the Azores, midnight does. */
function getFirstOccurrence(dateTime: DateTime): Timestamp {
  return Math.min(...dateTime.getPossibleOffsets().map((occurrence) => occurrence.toMillis()));
}
