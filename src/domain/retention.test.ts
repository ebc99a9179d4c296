import { DAY_MS } from './dates';
import { countRemainingRetentionDays, getRetentionCutoff } from './retention';

const NOW = Date.parse('2026-10-14T10:00Z');

test('the cutoff is 30 days ago', () => {
  expect(getRetentionCutoff(NOW)).toBe(Date.parse('2026-09-14T10:00Z'));
});

test.each([
  ['just now', NOW, 30],
  ['a day ago', NOW - DAY_MS, 29],
  ['just under 30 days ago', NOW - 30 * DAY_MS + 1, 1],
  ['45 days ago', NOW - 45 * DAY_MS, 0],
  ['by a device whose clock is ahead', NOW + 5 * DAY_MS, 30],
])('remaining days of a record deleted %s', (_name, deletedAt, expectedCount) => {
  expect(countRemainingRetentionDays(deletedAt, NOW)).toBe(expectedCount);
});
