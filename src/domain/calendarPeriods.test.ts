import {
  getPeriod,
  listMonthWeeks,
  shiftDate,
  shiftPeriod,
  splitPeriod,
  toTimeRange,
} from './calendarPeriods';

test.each([
  ['year', '2026-10-14', '2026-01-01', '2026-12-31'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
])('the %s of %s is from %s to %s', (unit, date, firstDate, lastDate) => {
  expect(getPeriod(unit, date)).toEqual({ unit, firstDate, lastDate });
});

test('a date that does not exist has no period', () => {
  expect(() => getPeriod('month', '2026-02-30')).toThrow(RangeError);
});

test('the month before January is December of the previous year', () => {
  expect(shiftPeriod(getPeriod('month', '2026-01-31'), -1)).toEqual(
    getPeriod('month', '2025-12-01'),
  );
});

test('a year before 29 February is 28 February', () => {
  expect(shiftDate('2028-02-29', 'year', -1)).toBe('2027-02-28');
});

test.each([
  ['year', 12],
  ['month', 30],
])('a %s splits into %d ranges', (unit, expectedCount) => {
  expect(splitPeriod(getPeriod(unit, '2026-11-05'))).toHaveLength(expectedCount);
});

test.each([
  ['year', '2026-12-01', '2026-12-31'],
  ['month', '2026-11-30', '2026-11-30'],
])('the last range of a %s is from %s to %s', (unit, firstDate, lastDate) => {
  expect(splitPeriod(getPeriod(unit, '2026-11-05')).at(-1)).toMatchObject({ firstDate, lastDate });
});

test('a time range ends at the local midnight after its last date', () => {
  expect(toTimeRange({ firstDate: '2026-10-31', lastDate: '2026-11-01' })).toEqual({
    start: Date.parse('2026-10-31T00:00-04:00'),
    end: Date.parse('2026-11-02T00:00-05:00'),
  });
});

test.each([
  ['Sunday', 7, 4],
  ['Monday', 1, 3],
  ['Saturday', 6, 5],
])(
  'the column of Thursday 1 October in weeks that start on %s',
  (_name, firstWeekday, expectedIndex) => {
    const [firstWeek] = listMonthWeeks('2026-10-14', firstWeekday);

    expect(firstWeek.indexOf('2026-10-01')).toBe(expectedIndex);
  },
);

test.each([
  ['2026-02-01', 4],
  ['2026-10-01', 5],
  ['2026-08-01', 6],
])('the month of %s has %d full rows from Sunday', (date, expectedCount) => {
  expect(listMonthWeeks(date, 7).map((week) => week.length)).toEqual(Array(expectedCount).fill(7));
});
