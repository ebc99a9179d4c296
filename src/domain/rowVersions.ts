import type { SyncedRow, Timestamp } from './entities';

/** Precedes every edit, so a row dated with it loses any conflict. 0 is for the seeded statuses. */
export const EARLIEST_UPDATED_AT: Timestamp = 1;

/** Returns whether the row is as a seed, an import or a backup supplied it, with no edit since. */
export function isUneditedCopy({
  updatedAt,
  restoredAt,
}: Pick<SyncedRow, 'updatedAt' | 'restoredAt'>): boolean {
  return updatedAt <= EARLIEST_UPDATED_AT || updatedAt < (restoredAt ?? 0);
}
