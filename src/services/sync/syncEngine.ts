/** Syncs in the background for as long as the app runs. docs/sync.md describes the protocol. */
import type { AppLifecycle } from '../../platform/appLifecycle';
import { CloudError, hasCloudErrorCode } from '../../platform/cloudStore';
import type { NetworkMonitor } from '../../platform/networkMonitor';
import { CurrencyMismatchError, saveChosenCurrency } from './cloudCurrency';
import { resetCloudLink } from './cloudLink';
import { purgeExpiredData } from './purgeExpiredData';
import { runSync } from './runSync';
import {
  ConsentRequiredError,
  SyncStoppedError,
  type SyncContext,
  type SyncController,
} from './syncRun';
import { SyncScheduler, type SyncOutcome } from './syncScheduler';
import {
  readSyncSummary,
  toSyncStatus,
  type SyncState,
  type SyncStatus,
  type SyncSummary,
} from './syncState';

export type SyncEngineContext = SyncContext & {
  appLifecycle: AppLifecycle;
  networkMonitor: NetworkMonitor;
};

/** The functions need no `this`. No promise rejects: a failure appears in the state. */
export interface SyncEngine {
  /** Returns the same object until the state changes. */
  getState: () => SyncState;
  /** Returns the unsubscriber. */
  subscribe: (listener: () => void) => () => void;
  /** Calls `listener` when a photo's file has arrived. Returns the unsubscriber. */
  subscribeToPhotoDownloads: (listener: (photoId: string) => void) => () => void;
  /** Resolves when the sync has ended. */
  syncNow: () => Promise<void>;
  /** In `accountChanged` or `dataRemoved`: merges this device's data into the current account. */
  confirmUpload: () => Promise<void>;
  /** In `currencyMismatch`: from now on all amounts are in `currency`. None is converted. */
  chooseCurrency: (currency: string) => Promise<void>;
  /** Resolves when no sync is running. It does not wait for a scheduled retry. */
  waitUntilIdle: () => Promise<void>;
  /** Resolves when the engine has stopped using the database. */
  stop: () => Promise<void>;
}

/** The states in which no pull will come, so that the purge cannot wait for one. */
const LOCAL_ONLY_KINDS: SyncStatus['kind'][] = ['cloudOff', 'accountChanged', 'dataRemoved'];

/** Syncs now, and after each write, return to the foreground and reconnection. */
export function startSyncEngine(context: SyncEngineContext): SyncEngine {
  const stateListeners = new Set<() => void>();
  const downloadListeners = new Set<(photoId: string) => void>();
  const scheduler = new SyncScheduler(context.clock, attemptSync);
  let status: SyncStatus = { kind: 'starting' };
  let summary: SyncSummary = { lastSyncAt: null, pendingCount: 0, quarantinedCount: 0 };
  let state: SyncState = { ...status, ...summary };
  let summaryUpdate = Promise.resolve();
  let lastError: unknown = null;
  let isPurgeDue = true;
  /** The maker's answer to `lastError`. It is saved by the next sync, so that the two never race. */
  let saveAnswer: (() => Promise<void>) | null = null;

  const controller: SyncController = {
    isStopped: () => scheduler.isStopped,
    hasNewRequest: () => scheduler.hasRequest(),
    handlePullCompleted: purgeIfDue,
    handleProgress: (progress) => publishStatus({ kind: 'syncing', ...progress }),
    handlePhotoDownloaded: (photoId) => downloadListeners.forEach((listener) => listener(photoId)),
  };

  function logError(error: unknown): void {
    context.errorLog.logError(error);
  }

  function publishStatus(nextStatus: SyncStatus): void {
    status = nextStatus;
    state = { ...status, ...summary };
    stateListeners.forEach((listener) => listener());
  }

  async function refreshSummary(): Promise<void> {
    summary = await readSyncSummary(context.database);
  }

  async function purgeIfDue(): Promise<void> {
    if (!isPurgeDue) return;
    isPurgeDue = false;
    await purgeExpiredData(context);
  }

  async function attemptSync(): Promise<SyncOutcome> {
    const saveCurrentAnswer = saveAnswer;
    saveAnswer = null;
    if (saveCurrentAnswer) lastError = null;
    try {
      await saveCurrentAnswer?.();
      await refreshSummary();
      await runSync(context, controller);
    } catch (error) {
      if (error instanceof SyncStoppedError) return { next: 'pause' };
      return handleFailure(error);
    }
    await refreshSummary().catch(logError);
    lastError = null;
    if (!scheduler.hasRequest()) publishStatus({ kind: 'upToDate' });
    return { next: 'idle' };
  }

  async function handleFailure(error: unknown): Promise<SyncOutcome> {
    const nextStatus = toSyncStatus(error);
    const { kind } = nextStatus;
    const isUnexpected =
      kind === 'configurationError' ||
      hasCloudErrorCode(error, 'unknown', 'limitExceeded') ||
      (kind === 'retrying' && !(error instanceof CloudError));
    if (isUnexpected) logError(error);
    if (LOCAL_ONLY_KINDS.includes(kind)) await purgeIfDue().catch(logError);

    await refreshSummary().catch(logError);
    lastError = error;
    publishStatus(nextStatus);
    if (kind !== 'offline' && kind !== 'retrying') return { next: 'pause' };
    const retryAfterSeconds = error instanceof CloudError ? error.retryAfterSeconds : 0;
    return { next: 'retry', minimumDelayMs: retryAfterSeconds * 1000 };
  }

  function requestSyncAndPurge(): void {
    isPurgeDue = true;
    scheduler.requestSync();
  }

  function syncNow(): Promise<void> {
    requestSyncAndPurge();
    return waitUntilIdle();
  }

  function handleOutboxChange(): void {
    summaryUpdate = refreshSummary()
      .then(() => publishStatus(status))
      .catch(logError);
    scheduler.requestSyncAfterWrite();
  }

  async function waitUntilIdle(): Promise<void> {
    await scheduler.waitUntilIdle();
    await summaryUpdate;
  }

  const unsubscribers = [
    context.changeFeed.subscribe((changedTables) => {
      if (changedTables.has('outbox')) handleOutboxChange();
    }),
    context.appLifecycle.subscribeToForeground(requestSyncAndPurge),
    context.networkMonitor.subscribeToReconnection(() => scheduler.requestSync()),
  ];
  requestSyncAndPurge();

  return {
    getState: () => state,
    subscribe(listener) {
      stateListeners.add(listener);
      return () => stateListeners.delete(listener);
    },
    subscribeToPhotoDownloads(listener) {
      downloadListeners.add(listener);
      return () => downloadListeners.delete(listener);
    },
    syncNow,
    async confirmUpload() {
      if (!(lastError instanceof ConsentRequiredError)) return;
      const { accountId } = lastError;
      saveAnswer = () => resetCloudLink(context, { accountId, zoneStatus: 'approved' });
      await syncNow();
    },
    async chooseCurrency(currency) {
      const mismatch = lastError;
      if (!(mismatch instanceof CurrencyMismatchError)) return;
      saveAnswer = () => saveChosenCurrency(context, mismatch, currency);
      await syncNow();
    },
    waitUntilIdle,
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      scheduler.stop();
      return waitUntilIdle();
    },
  };
}
