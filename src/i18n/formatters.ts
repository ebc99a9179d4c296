/** Dates, times and amounts as the maker reads them. */
import { once } from 'es-toolkit/function/once';

import { toLocalTimestamp } from '../domain/dates';
import type { CalendarDate, MinorUnits, Timestamp } from '../domain/entities';
import { getDecimalCount } from '../domain/money';
import type { DeviceLocale, Language } from '../platform/deviceLocale';

type DateFormatter = (timestamp: Timestamp) => string;

/** Hermes on iOS has no compact notation. */
const COMPACT_UNITS: Record<Language, [size: number, suffix: string][]> = {
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  ja: [
    [1e12, '兆'],
    [1e8, '億'],
    [1e4, '万'],
  ],
};

export interface Formatters {
  /** `$1,234.50` */
  formatMoney: (amount: MinorUnits) => string;
  /** `$1.5k` or `¥15万`, for the round amounts of an axis. */
  formatCompactMoney: (amount: MinorUnits) => string;
  /** `1,234` */
  formatNumber: (value: number) => string;
  /** `Oct 16, 2026` */
  formatDate: DateFormatter;
  /** `Oct 16, 2026` */
  formatCalendarDate: (calendarDate: CalendarDate) => string;
  /** `Oct 16`, with the year when it differs from that of `now`. */
  formatShortDate: (timestamp: Timestamp, now: Timestamp) => string;
  /** `Fri, Oct 16`, with the year in place of the weekday when it differs from that of `now`. */
  formatWeekdayDate: (timestamp: Timestamp, now: Timestamp) => string;
  /** `5:00 PM` */
  formatTime: DateFormatter;
  /** `Fri, Oct 16, 5:00 PM`, with the year as in `formatWeekdayDate`. */
  formatDateTime: (timestamp: Timestamp, now: Timestamp) => string;
  /** `2026` */
  formatYear: DateFormatter;
  /** `October 2026` */
  formatYearMonth: DateFormatter;
  /** `October` */
  formatMonth: DateFormatter;
  /** `Oct` */
  formatShortMonth: DateFormatter;
  /** `Fri` */
  formatWeekday: DateFormatter;
}

/**
 * `Intl` formatters are slow to construct, so each is created on first use and then kept. They
 * capture the time zone: create a new set when it changes.
 */
export function createFormatters(locale: DeviceLocale, currency: string): Formatters {
  const decimalCount = getDecimalCount(currency);

  function createMoneyFormatter(
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): (amount: MinorUnits) => string {
    const getFormat = once(
      () =>
        new Intl.NumberFormat(locale.languageTag, {
          style: 'currency',
          currency,
          minimumFractionDigits,
          maximumFractionDigits,
        }),
    );
    // Some systems write the yen sign full-width in Japanese, which misaligns columns of amounts.
    return (amount) =>
      getFormat()
        .format(amount / 10 ** decimalCount)
        .replace('￥', '¥');
  }

  function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    // Month and weekday names follow the app's language, and their order follows the region.
    const languageTag = `${locale.language}-${locale.regionCode}`;
    const getFormat = once(() => new Intl.DateTimeFormat(languageTag, options));
    return (timestamp) => getFormat().format(timestamp);
  }

  const formatShortMoney = createMoneyFormatter(0, 1);
  const getNumberFormat = once(() => new Intl.NumberFormat(locale.languageTag));
  const formatDate = createDateFormatter({ year: 'numeric', month: 'short', day: 'numeric' });
  const formatMonthDay = createDateFormatter({ month: 'short', day: 'numeric' });
  const formatWeekdayMonthDay = createDateFormatter({
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  });

  const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

  function formatWeekdayDate(timestamp: Timestamp, now: Timestamp): string {
    return isSameYear(timestamp, now) ? formatWeekdayMonthDay(timestamp) : formatDate(timestamp);
  }

  return {
    formatMoney: createMoneyFormatter(decimalCount, decimalCount),
    formatCompactMoney(amount) {
      const majorAmount = amount / 10 ** decimalCount;
      const [size, suffix] = COMPACT_UNITS[locale.language].find(
        ([unitSize]) => majorAmount >= unitSize && majorAmount % (unitSize / 10) === 0,
      ) ?? [1, ''];
      return formatShortMoney(amount / size).replace(/\d(?!.*\d)/, `$&${suffix}`);
    },
    formatNumber: (value) => getNumberFormat().format(value),
    formatDate,
    formatCalendarDate: (calendarDate) => formatDate(toLocalTimestamp(calendarDate)),
    formatShortDate: (timestamp, now) =>
      isSameYear(timestamp, now) ? formatMonthDay(timestamp) : formatDate(timestamp),
    formatWeekdayDate,
    formatTime,
    formatDateTime: (timestamp, now) =>
      [formatWeekdayDate(timestamp, now), formatTime(timestamp)].join(
        locale.language === 'ja' ? ' ' : ', ',
      ),
    formatYear: createDateFormatter({ year: 'numeric' }),
    formatYearMonth: createDateFormatter({ year: 'numeric', month: 'long' }),
    formatMonth: createDateFormatter({ month: 'long' }),
    formatShortMonth: createDateFormatter({ month: 'short' }),
    formatWeekday: createDateFormatter({ weekday: 'short' }),
  };
}

/** Returns the currency's name in the app's language. Hermes has no `Intl.DisplayNames`. */
export function formatCurrencyName(currency: string, { language }: DeviceLocale): string {
  const format = new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const name = format.format(1).replace('1', '').trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function isSameYear(left: Timestamp, right: Timestamp): boolean {
  return new Date(left).getFullYear() === new Date(right).getFullYear();
}
