/** What Settings shows about sync. */
import { countSyncRows } from '../../database/queries/syncRecords';
import type { Database } from '../../database/schema';
import type { Timestamp } from '../../domain/entities';
import { CloudError, type CloudErrorCode } from '../../platform/cloudStore';
import { CurrencyMismatchError } from './cloudCurrency';
import { readCloudLink } from './cloudLink';
import { NewerFormatError } from './recordFormat';
import { ConsentRequiredError, type SyncProgress } from './syncRun';

export type SyncStatus =
  /** The account has not been checked yet. */
  | { kind: 'starting' }
  | ({ kind: 'syncing' } & SyncProgress)
  | { kind: 'upToDate' }
  /** No connection. Retried with backoff, and on reconnection. */
  | { kind: 'offline' }
  /** The service is busy, or something unexpected failed. Retried with backoff. */
  | { kind: 'retrying' }
  /** Signed out of iCloud, or a platform without it. */
  | { kind: 'cloudOff' }
  /** Signed in, but the account needs attention in the system settings. */
  | { kind: 'accountUnavailable' }
  /** Changes still arrive, but none leave. */
  | { kind: 'storageFull' }
  /** `confirmUpload` ends this state and the next. */
  | { kind: 'accountChanged' }
  | { kind: 'dataRemoved' }
  /** `chooseCurrency` ends it. */
  | { kind: 'currencyMismatch'; deviceCurrency: string; cloudCurrency: string }
  /** Another device runs a newer version of the app. */
  | { kind: 'updateRequired' }
  /** This build's entitlements, container or schema are wrong. */
  | { kind: 'configurationError' };

export interface SyncSummary {
  lastSyncAt: Timestamp | null;
  /** The number of rows waiting in the outbox. */
  pendingCount: number;
  /** The number of cloud records that were skipped as invalid. */
  quarantinedCount: number;
}

export type SyncState = SyncStatus & SyncSummary;

const STATUSES_BY_ERROR_CODE: Partial<Record<CloudErrorCode, SyncStatus>> = {
  networkUnavailable: { kind: 'offline' },
  networkFailure: { kind: 'offline' },
  notAuthenticated: { kind: 'cloudOff' },
  accountTemporarilyUnavailable: { kind: 'accountUnavailable' },
  quotaExceeded: { kind: 'storageFull' },
  badContainer: { kind: 'configurationError' },
  missingEntitlement: { kind: 'configurationError' },
  invalidArguments: { kind: 'configurationError' },
};

/** Returns the status after a sync that ended with `error`. */
export function toSyncStatus(error: unknown): SyncStatus {
  if (error instanceof ConsentRequiredError) return { kind: error.reason };
  if (error instanceof NewerFormatError) return { kind: 'updateRequired' };
  if (error instanceof CurrencyMismatchError) {
    const { deviceCurrency, cloudCurrency } = error;
    return { kind: 'currencyMismatch', deviceCurrency, cloudCurrency };
  }
  const status = error instanceof CloudError ? STATUSES_BY_ERROR_CODE[error.code] : undefined;
  return status ?? { kind: 'retrying' };
}

export async function readSyncSummary(database: Database): Promise<SyncSummary> {
  return {
    lastSyncAt: (await readCloudLink(database)).lastSyncAt,
    pendingCount: await countSyncRows(database, 'outbox'),
    quarantinedCount: await countSyncRows(database, 'quarantinedRecords'),
  };
}
