import { DAY_MS } from './dates';
import type { Timestamp } from './entities';

/** The number of days for which a deleted record can be undeleted. */
export const RETENTION_DAYS = 30;

/** Returns the latest `deletedAt` whose retention period has ended at `now`. */
export function getRetentionCutoff(now: Timestamp): Timestamp {
  return now - RETENTION_DAYS * DAY_MS;
}

export function countRemainingRetentionDays(deletedAt: Timestamp, now: Timestamp): number {
  const dayCount = Math.ceil((deletedAt - getRetentionCutoff(now)) / DAY_MS);
  return Math.min(RETENTION_DAYS, Math.max(0, dayCount));
}
