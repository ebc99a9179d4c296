import { calculateShippedAt, findInitialStatus, findNextStatus, resolveStatus } from './statuses';

const SHIPPED = { isFinished: true };
const CANCELLED = { isFinished: true, countsAsSales: false };

/** Returns open sales statuses, changed by their fields, with the keys as ids and in key order. */
function buildStatuses(fieldsById) {
  return Object.entries(fieldsById).map(([id, fields], sortOrder) => ({
    id,
    sortOrder,
    countsAsSales: true,
    isFinished: false,
    deletedAt: null,
    replacementStatusId: null,
    ...fields,
  }));
}

function buildDeletion(replacementStatusId) {
  return { deletedAt: 1, replacementStatusId };
}

test.each([
  ['is set by shipping', null, {}, SHIPPED, 200],
  ['survives a move between shipped statuses', 100, SHIPPED, SHIPPED, 100],
  ['stays unset in a move between shipped statuses', null, SHIPPED, SHIPPED, null],
  ['is cleared by moving back', 100, SHIPPED, {}, null],
  ['is cleared by cancelling', 100, SHIPPED, CANCELLED, null],
])('shippedAt %s', (_name, shippedAt, previous, next, expectedShippedAt) => {
  const [previousStatus, nextStatus] = buildStatuses({ previous, next });

  expect(calculateShippedAt(shippedAt, { previousStatus, nextStatus }, 200)).toBe(
    expectedShippedAt,
  );
});

test.each([
  ['is the first open one', { done: SHIPPED, old: buildDeletion('open'), open: {} }, 'open'],
  ['is the first when all are finished', { done: SHIPPED, cancelled: CANCELLED }, 'done'],
])('the initial status %s', (_name, fieldsById, expectedId) => {
  expect(findInitialStatus(buildStatuses(fieldsById)).id).toBe(expectedId);
});

test.each([
  ['follows the sort order', { from: {}, done: SHIPPED, making: { sortOrder: 0.5 } }, 'making'],
  ['skips a cancelling status', { from: {}, cancelled: CANCELLED, done: SHIPPED }, 'done'],
  [
    'skips an open status that does not count as sales',
    { from: {}, quote: { countsAsSales: false }, done: SHIPPED },
    'done',
  ],
  ['skips a deleted status', { from: {}, old: buildDeletion('done'), done: SHIPPED }, 'done'],
  [
    'is absent before only a cancelling status',
    { done: SHIPPED, from: {}, cancelled: CANCELLED },
    undefined,
  ],
  ['is absent for a finished order', { from: SHIPPED, delivered: SHIPPED }, undefined],
  ['is absent for an unknown status', { open: {} }, undefined],
])('the next status %s', (_name, fieldsById, expectedId) => {
  expect(findNextStatus('from', buildStatuses(fieldsById))?.id).toBe(expectedId);
});

test.each([
  ['a live status to itself', { first: {}, from: {} }, 'from'],
  [
    'a chain of replacements to its end',
    { first: {}, from: buildDeletion('old'), old: buildDeletion('last'), last: {} },
    'last',
  ],
  [
    'a cycle to the initial status',
    { from: buildDeletion('old'), old: buildDeletion('from'), first: {} },
    'first',
  ],
  ['an unknown id to the initial status', { first: {}, last: {} }, 'first'],
])('resolveStatus maps %s', (_name, fieldsById, expectedId) => {
  expect(resolveStatus('from', buildStatuses(fieldsById)).id).toBe(expectedId);
});
