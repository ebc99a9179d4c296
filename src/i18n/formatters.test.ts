import { GERMANY_LOCALE, JAPAN_LOCALE, US_LOCALE } from '../../test/fakes/deviceLocales';
import { createFormatters, formatCurrencyName } from './formatters';

test.each([
  [US_LOCALE, 'USD', 123450, '$1,234.50'],
  [US_LOCALE, 'JPY', 10000, '¥10,000'],
  [JAPAN_LOCALE, 'JPY', 10000, '¥10,000'],
  [GERMANY_LOCALE, 'EUR', 532354, '5.323,54\u00a0€'],
])('money case %#', (locale, currency, amount, expectedText) => {
  expect(createFormatters(locale, currency).formatMoney(amount)).toBe(expectedText);
});

test.each([
  [US_LOCALE, 'USD', 0, '$0'],
  [US_LOCALE, 'USD', 150000, '$1.5k'],
  [US_LOCALE, 'USD', 125000, '$1,250'],
  [US_LOCALE, 'USD', 200000, '$2k'],
  [JAPAN_LOCALE, 'JPY', 150000, '¥15万'],
  [GERMANY_LOCALE, 'EUR', 200000, '2k\u00a0€'],
])('a compact amount is never rounded, case %#', (locale, currency, amount, expectedText) => {
  expect(createFormatters(locale, currency).formatCompactMoney(amount)).toBe(expectedText);
});

test('a calendar date keeps its day west of Greenwich', () => {
  setTimeZone('America/Los_Angeles');

  expect(createFormatters(US_LOCALE, 'USD').formatCalendarDate('2026-03-01')).toBe('Mar 1, 2026');
});

test('a date of another year shows its year', () => {
  const { formatShortDate } = createFormatters(US_LOCALE, 'USD');

  expect(formatShortDate(Date.parse('2025-06-05T12:00'), Date.parse('2026-06-05T12:00'))).toBe(
    'Jun 5, 2025',
  );
});

test.each([
  [US_LOCALE, 'Euro', 'EUR'],
  [JAPAN_LOCALE, '米ドル', 'USD'],
])('a currency is named in the language of the app, case %#', (locale, expectedName, currency) => {
  expect(formatCurrencyName(currency, locale)).toBe(expectedName);
});
