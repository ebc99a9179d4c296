import { countCalendarDays, getStartOfDay, toCalendarDate, toLocalTimestamp } from './dates';

test.each(['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'in %s, a calendar date survives conversion to a timestamp and back',
  (timeZone) => {
    setTimeZone(timeZone);

    expect(toCalendarDate(toLocalTimestamp('2026-03-01'))).toBe('2026-03-01');
  },
);

describe.each([
  ['has 23 hours', 'America/New_York', '2026-03-08', '2026-03-08T00:00-05:00'],
  ['has no midnight', 'America/Santiago', '2026-09-06', '2026-09-06T01:00-03:00'],
  ['has two midnights', 'America/Havana', '2026-11-01', '2026-11-01T00:00-04:00'],
])('on a day that %s', (_name, timeZone, date, expectedStart) => {
  beforeEach(() => setTimeZone(timeZone));

  test('toLocalTimestamp returns its first instant', () => {
    expect(toLocalTimestamp(date)).toBe(Date.parse(expectedStart));
  });

  test('getStartOfDay returns its first instant', () => {
    expect(getStartOfDay(Date.parse(`${date}T20:00Z`))).toBe(Date.parse(expectedStart));
  });

  test('an hour is the hour on the local clock', () => {
    expect(new Date(toLocalTimestamp(date, 17)).getHours()).toBe(17);
  });
});

test('getStartOfDay counts days across a clock change', () => {
  expect(getStartOfDay(Date.parse('2026-03-07T23:30'), 2)).toBe(Date.parse('2026-03-09T00:00'));
});

test.each([
  ['2026-10-14T00:00', '2026-10-14T23:59', 0],
  ['2026-10-14T23:59', '2026-10-15T00:00', 1],
  ['2026-10-14T10:00', '2026-10-12T17:00', -2],
  ['2026-03-07T12:00', '2026-03-09T12:00', 2],
  ['2026-10-31T12:00', '2026-11-02T12:00', 2],
])('from %s to %s is %d calendar days', (start, end, expectedCount) => {
  expect(countCalendarDays(Date.parse(start), Date.parse(end))).toBe(expectedCount);
});

test('a timestamp out of range has no calendar date', () => {
  expect(() => toCalendarDate(9e15)).toThrow(RangeError);
});
