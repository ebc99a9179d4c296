import {
  calculateDeadlineSortKey,
  createDefaultDeadline,
  findDeadlineSection,
  getDeadlineSections,
  isOverdue,
} from './deadlines';

const NOW = Date.parse('2026-10-14T10:00');

function calculateSortKey({ isFinished = false, ...fields }) {
  const order = { deadline: null, shippedAt: null, orderDate: '2026-10-01', createdAt: NOW };
  return calculateDeadlineSortKey({ ...order, ...fields }, isFinished);
}

test.each([
  ['an open order past its deadline', { deadline: NOW - 1, isFinished: false }, true],
  ['an open order at its deadline', { deadline: NOW, isFinished: false }, false],
  ['an order without a deadline', { deadline: null, isFinished: false }, false],
  ['a finished order past its deadline', { deadline: NOW - 1, isFinished: true }, false],
])('isOverdue for %s', (_name, order, expectedResult) => {
  expect(isOverdue(order, NOW)).toBe(expectedResult);
});

test('the default deadline is 17:00 a week later, also across a clock change', () => {
  expect(createDefaultDeadline(Date.parse('2026-10-28T23:30'))).toBe(
    Date.parse('2026-11-04T17:00'),
  );
});

test.each([
  ['2026-10-14T09:59', 'overdue'],
  ['2026-10-14T10:00', 'today'],
  ['2026-10-14T23:59', 'today'],
  ['2026-10-15T00:00', 'nextSevenDays'],
  ['2026-10-21T23:59', 'nextSevenDays'],
  ['2026-10-22T00:00', 'later'],
  ['9999-12-31T17:00', 'later'],
])('an open order due at %s is in the section %s', (localTime, expectedSection) => {
  const sortKey = calculateSortKey({ deadline: Date.parse(localTime) });

  expect(findDeadlineSection(getDeadlineSections(NOW), sortKey)).toBe(expectedSection);
});

test.each([
  [{ deadline: null }, 'noDeadline'],
  [{ deadline: 0, isFinished: true }, 'finished'],
  [{ orderDate: '9999-12-31', isFinished: true }, 'finished'],
])('the order %j is in the section %s', (fields, expectedSection) => {
  expect(findDeadlineSection(getDeadlineSections(NOW), calculateSortKey(fields))).toBe(
    expectedSection,
  );
});

test('a recently finished order sorts before an older one', () => {
  const recentKey = calculateSortKey({ isFinished: true, shippedAt: NOW });

  expect(recentKey).toBeLessThan(calculateSortKey({ isFinished: true, orderDate: '2026-10-13' }));
});
