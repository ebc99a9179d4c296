/** The date formats that files may use. `docs/csv.md` lists them. */
import type { CalendarDate, Timestamp } from '../../domain/entities';

export const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  /** The day as written, whatever the offset. */
  calendarDate: CalendarDate;
  /** `null` when the text has no time. A time without an offset is local. */
  timestamp: Timestamp | null;
}

type DateParts = [year: string, month: string, day: string];

/** Longer text is no date, and would make the patterns backtrack. */
const MAX_DATE_LENGTH = 80;
/** The last day of 9999 is outside the range of a cloud record's timestamps. */
const MAX_YEAR = 9998;

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const ISO_DATE_PREFIX = /^\d{4}-/;

/** The format of a backup's timestamps, which `Date.parse` reads several times faster. */
const ISO_TIMESTAMP = /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):\d\d:\d\d\.\d{3}(Z|[+-]\d\d:\d\d)$/;

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* *| ?\([月火水木金土日]\)/;
const YEAR_FIRST = /^(\d{4}) *[-/.年] *(\d\d?) *[-/.月] *(\d\d?)(?!\d)日?(.*)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)()$/;
const NUMERIC = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?![\d:])(.*)$/;
const MONTH_NAME_FIRST =
  /^([a-z]{3,})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)(?![\d:])(.*)$/;
const MONTH_NAME_SECOND =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]+([a-z]{3,})[-/., ]+(\d{4}|\d\d)(?![\d:])(.*)$/;
const TIME =
  /^(?:t|,? *(?:at )?)(\d\d?)[:時]([0-5]\d)分?(?::?([0-5]\d)秒?(?:\.(\d+))?)? *([ap]m)? *(z|utc|gmt)?(?:([+-]\d\d):?(\d\d)?)?$/;

/** Returns whether the meaning of `text` can depend on the `DateOrder`. */
export function dependsOnDateOrder(text: string): boolean {
  return !ISO_DATE_PREFIX.test(text) && NUMERIC.test(normalizeDateText(text));
}

/** Returns `null` when `text` has none of the formats, or names a day that does not exist. */
export function parseDate(text: string, dateOrder: DateOrder): ParsedDate | null {
  if (text.length > MAX_DATE_LENGTH) return null;
  if (ISO_TIMESTAMP.test(text)) return parseIsoTimestamp(text);
  const match = splitDate(normalizeDateText(text), dateOrder);
  if (!match) return null;
  const [yearText, monthText, dayText] = match.parts;
  const year = Number(yearText) + (yearText.length === 2 ? 2000 : 0);
  const monthIndex = /\d/.test(monthText)
    ? Number(monthText) - 1
    : MONTH_NAMES.findIndex((name) => name.startsWith(monthText));
  const day = Number(dayText);

  const date = new Date(Date.UTC(year, monthIndex, day));
  if (year > MAX_YEAR) return null;
  if (date.getUTCFullYear() !== year || date.getUTCMonth() !== monthIndex) return null;
  const calendarDate = date.toISOString().slice(0, 10);
  if (match.timeText === '') return { calendarDate, timestamp: null };

  const timestamp = parseTime(match.timeText, [year, monthIndex, day]);
  return timestamp === null ? null : { calendarDate, timestamp };
}

function parseIsoTimestamp(text: string): ParsedDate | null {
  const calendarDate = text.slice(0, 10);
  const timestamp = Date.parse(text);
  // `Date` moves February 30 into March.
  const isExistingDay = new Date(calendarDate).getUTCDate() === Number(calendarDate.slice(-2));
  return isExistingDay && !Number.isNaN(timestamp) ? { calendarDate, timestamp } : null;
}

function normalizeDateText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(WEEKDAY, '');
}

function splitDate(
  text: string,
  dateOrder: DateOrder,
): { parts: DateParts; timeText: string } | null {
  const formats: [RegExp, DateOrder][] = [
    [YEAR_FIRST, 'yearFirst'],
    [NUMERIC, dateOrder],
    [MONTH_NAME_FIRST, 'monthFirst'],
    [MONTH_NAME_SECOND, 'dayFirst'],
    [COMPACT, 'yearFirst'],
  ];
  for (const [pattern, order] of formats) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [, first = '', second = '', third = '', timeText = ''] = match;
    if (order === 'monthFirst') return { parts: [third, first, second], timeText };
    if (order === 'dayFirst') return { parts: [third, second, first], timeText };
    return { parts: [first, second, third], timeText };
  }
  return null;
}

function parseTime(text: string, date: [number, number, number]): Timestamp | null {
  const match = TIME.exec(text);
  if (!match) return null;
  const [
    ,
    hourText,
    minute,
    second = '0',
    fraction = '',
    meridiem,
    utc,
    offsetHours,
    offsetMinutes,
  ] = match;
  let hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return null;
  if (meridiem) hour = (hour % 12) + (meridiem === 'pm' ? 12 : 0);

  const millisecond = Number(fraction.padEnd(3, '0').slice(0, 3));
  const fields = [...date, hour, Number(minute), Number(second), millisecond] as const;
  if (!utc && !offsetHours) return new Date(...fields).getTime();

  const offsetSign = offsetHours?.startsWith('-') ? -1 : 1;
  const offset = Number(offsetHours ?? 0) * 60 + offsetSign * Number(offsetMinutes ?? 0);
  return Date.UTC(...fields) - offset * 60_000;
}
