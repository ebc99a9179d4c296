/** The seeded statuses, and the rules for moving an order between statuses. */
import type { Status, Timestamp } from './entities';

// The ids are fixed so that every device seeds the same four records.
export const RECEIVED_STATUS_ID = '00000000-0000-4000-8000-000000000001';
export const IN_PROGRESS_STATUS_ID = '00000000-0000-4000-8000-000000000002';
export const SHIPPED_STATUS_ID = '00000000-0000-4000-8000-000000000003';
export const CANCELLED_STATUS_ID = '00000000-0000-4000-8000-000000000004';

export const STATUS_COLORS = {
  blue: '#2B7BD6',
  amber: '#E09A12',
  green: '#22A05F',
  gray: '#85817A',
  red: '#DC4437',
  orange: '#EA6C1E',
  teal: '#13A1A1',
  purple: '#8558D6',
  pink: '#DB4D94',
  brown: '#94633C',
} as const;

export type SeededStatusNames = Record<'received' | 'inProgress' | 'shipped' | 'cancelled', string>;

type StatusFlags = Pick<Status, 'countsAsSales' | 'isFinished'>;

/** `updatedAt` is 0, so any edit from another device or a backup takes precedence. */
export function buildSeededStatuses(names: SeededStatusNames): Status[] {
  const { blue, amber, green, gray } = STATUS_COLORS;
  const defaults = { countsAsSales: true, isFinished: false };
  return [
    { ...defaults, id: RECEIVED_STATUS_ID, name: names.received, color: blue },
    { ...defaults, id: IN_PROGRESS_STATUS_ID, name: names.inProgress, color: amber },
    { ...defaults, id: SHIPPED_STATUS_ID, name: names.shipped, color: green, isFinished: true },
    {
      id: CANCELLED_STATUS_ID,
      name: names.cancelled,
      color: gray,
      countsAsSales: false,
      isFinished: true,
    },
  ].map((status, sortOrder) => ({
    ...status,
    sortOrder,
    replacementStatusId: null,
    updatedAt: 0,
    deletedAt: null,
    restoredAt: null,
  }));
}

export function isShippedStatus(status: StatusFlags): boolean {
  return status.isFinished && status.countsAsSales;
}

/** Returns the order's `shippedAt` after it moves. A new order has no `previousStatus`. */
export function calculateShippedAt(
  shippedAt: Timestamp | null,
  { previousStatus, nextStatus }: { previousStatus?: StatusFlags; nextStatus: StatusFlags },
  now: Timestamp,
): Timestamp | null {
  if (!isShippedStatus(nextStatus)) return null;
  // A shipped order without `shippedAt` is a sale on its `orderDate`, and must not move to today.
  return previousStatus && isShippedStatus(previousStatus) ? shippedAt : (shippedAt ?? now);
}

export function sortStatuses(statuses: readonly Status[]): Status[] {
  return [...statuses].sort(
    (left, right) => left.sortOrder - right.sortOrder || (left.id < right.id ? -1 : 1),
  );
}

/** Returns the status of a new order: the first that is not finished, or else the first. */
export function findInitialStatus(statuses: readonly Status[]): Status | undefined {
  const liveStatuses = sortLiveStatuses(statuses);
  return liveStatuses.find((status) => !status.isFinished) ?? liveStatuses[0];
}

/**
 * Returns the status to which a swipe moves an order: the next one that counts as sales, so a swipe
 * never cancels. An order whose status is finished has none.
 */
export function findNextStatus(statusId: string, statuses: readonly Status[]): Status | undefined {
  const liveStatuses = sortLiveStatuses(statuses);
  const index = liveStatuses.findIndex((status) => status.id === statusId && !status.isFinished);
  if (index === -1) return undefined;
  return liveStatuses.slice(index + 1).find((status) => status.countsAsSales);
}

function sortLiveStatuses(statuses: readonly Status[]): Status[] {
  return sortStatuses(statuses).filter((status) => status.deletedAt === null);
}

/**
 * Returns the status under which an order with `statusId` is listed, following the replacements of
 * deleted statuses. Sync can deliver an order before its status, or two statuses that replace each
 * other; both resolve to the initial status. `allStatuses` must include the deleted ones.
 */
export function resolveStatus(
  statusId: string,
  allStatuses: readonly Status[],
): Status | undefined {
  let candidateId: string | null = statusId;
  for (let stepCount = 0; stepCount < allStatuses.length; stepCount += 1) {
    const candidate = allStatuses.find((status) => status.id === candidateId);
    if (!candidate) break;
    if (candidate.deletedAt === null) return candidate;
    candidateId = candidate.replacementStatusId;
  }
  return findInitialStatus(allStatuses);
}
