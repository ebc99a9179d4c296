/** What the steps of one sync share. */
import {
  hasCloudErrorCode,
  type CloudError,
  type CloudErrorCode,
  type CloudStore,
} from '../../platform/cloudStore';
import type { FileStorage } from '../../platform/fileStorage';
import type { ServiceContext } from '../serviceContext';

export type SyncContext = ServiceContext & { cloudStore: CloudStore; fileStorage: FileStorage };

export interface SyncProgress {
  phase: 'pull' | 'push' | 'photos';
  completedCount: number;
  /** `null` during a pull, whose size CloudKit does not tell. */
  totalCount: number | null;
}

/** The engine's side of a sync. */
export interface SyncController {
  isStopped(): boolean;
  hasNewRequest(): boolean;
  /** Called directly after a completed pull, the only time at which a purge is safe. */
  handlePullCompleted(): Promise<void>;
  handleProgress(progress: SyncProgress): void;
  handlePhotoDownloaded(photoId: string): void;
}

export interface SyncRun {
  context: SyncContext;
  controller: SyncController;
  accountId: string;
  /** Failures that did not end the run. One of them is thrown when it ends. */
  deferredErrors: CloudError[];
}

export class SyncStoppedError extends Error {
  constructor() {
    super('the sync engine was stopped');
    this.name = 'SyncStoppedError';
  }
}

/** Nothing may be uploaded to `accountId` until the maker confirms. */
export class ConsentRequiredError extends Error {
  constructor(
    readonly reason: 'accountChanged' | 'dataRemoved',
    readonly accountId: string,
  ) {
    super(`uploading requires confirmation, reason ${reason}`);
    this.name = 'ConsentRequiredError';
  }
}

/** Call it before each upload and after each download: the account can change at any moment. */
export async function assertRunActive({ context, controller, accountId }: SyncRun): Promise<void> {
  const currentAccountId = await context.cloudStore.getAccountId();
  if (controller.isStopped()) throw new SyncStoppedError();
  if (currentAccountId !== accountId) {
    throw new ConsentRequiredError('accountChanged', currentAccountId);
  }
}

/** Errors after which other records can still be pushed, or other files downloaded. */
const DEFERRABLE_CODES: CloudErrorCode[] = [
  'quotaExceeded',
  'limitExceeded',
  'invalidArguments',
  'unknown',
];

/** Keeps the failure of one record or file for the end of the run. Rethrows any other error. */
export function deferError(run: SyncRun, error: unknown): void {
  if (!hasCloudErrorCode(error, ...DEFERRABLE_CODES)) throw error;
  if (!run.deferredErrors.some(({ code }) => code === error.code)) run.deferredErrors.push(error);
}

export function findQuotaError(run: SyncRun): CloudError | undefined {
  return run.deferredErrors.find((error) => error.code === 'quotaExceeded');
}

/** Photo transfers end early for a new request, so an edit never waits behind them. */
export function shouldYield(run: SyncRun): boolean {
  return run.controller.hasNewRequest() && run.deferredErrors.length === 0;
}
