import { parseLocalTime } from '../../../test/helpers/testContext';
import { DATE_ORDERS, parseDate } from './parseDate';

test.each([
  '2026-03-05',
  '2026/3/5',
  '2026.03.05',
  '2026年3月5日',
  '2026年3月5日(木)',
  '２０２６／３／５',
  '20260305',
  'Mar 5, 2026',
  'Thursday, March 5th, 2026',
  '5 March 2026',
  '05-Mar-26',
])('%s is 5 March 2026 in any date order', (text) => {
  for (const dateOrder of DATE_ORDERS) {
    expect(parseDate(text, dateOrder)).toEqual({ calendarDate: '2026-03-05', timestamp: null });
  }
});

test.each([
  ['monthFirst', '2025-03-04'],
  ['dayFirst', '2025-04-03'],
  ['yearFirst', '2003-04-25'],
])('03/04/25 read %s is %s', (dateOrder, expectedDate) => {
  expect(parseDate('03/04/25', dateOrder)?.calendarDate).toBe(expectedDate);
});

test.each([
  ['2026-03-05T01:02:03.456Z', Date.parse('2026-03-05T01:02:03.456Z')],
  ['2026-03-05T23:02:03.456-05:00', Date.parse('2026-03-06T04:02:03.456Z')],
  ['2026-03-05 23:30:00 -0330', Date.parse('2026-03-06T03:00Z')],
  ['2026-03-05 09:00+09:00', Date.parse('2026-03-05T00:00Z')],
  ['3/5/2026 12:15 AM', parseLocalTime('2026-03-05T00:15')],
  ['3/5/26 5:00 pm', parseLocalTime('2026-03-05T17:00')],
  ['2026年3月5日 17時30分', parseLocalTime('2026-03-05T17:30')],
])('%s keeps its written day and gives its instant', (text, timestamp) => {
  expect(parseDate(text, 'monthFirst')).toEqual({ calendarDate: '2026-03-05', timestamp });
});

test.each([
  '2026-02-29',
  '2026-02-30T00:00:00.000Z',
  '2026-02-30T00:00:00.000+09:00',
  '2026-03-05T24:00:00.000Z',
  '2026-13-01',
  '9999-12-31',
  '2026-03-00',
  '2026-03-05 24:00',
  'Foo 5, 2026',
  '46086',
  '3/5',
])('%s is not a date', (text) => {
  expect(parseDate(text, 'monthFirst')).toBeNull();
});
