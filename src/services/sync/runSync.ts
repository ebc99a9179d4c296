/** One sync from start to end. It always pulls first, so nothing is pushed over unseen data. */
import { hasCloudErrorCode } from '../../platform/cloudStore';
import { readCloudLink, resetCloudLink, updateCloudLink } from './cloudLink';
import { deletePurgedPhotoFiles, transferPhotoFiles } from './photoFiles';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import {
  assertRunActive,
  ConsentRequiredError,
  findQuotaError,
  type SyncContext,
  type SyncController,
  type SyncRun,
} from './syncRun';

/** Rejects with the reason why the device is not up to date. `toSyncStatus` interprets it. */
export async function runSync(context: SyncContext, controller: SyncController): Promise<void> {
  const accountId = await context.cloudStore.getAccountId();
  const link = await readCloudLink(context.database);
  if (link.accountId === null) {
    await updateCloudLink(context.database, { accountId });
  } else if (link.accountId !== accountId) {
    throw new ConsentRequiredError('accountChanged', accountId);
  }
  if (link.zoneStatus === 'removed') throw new ConsentRequiredError('dataRemoved', accountId);

  const run: SyncRun = { context, controller, accountId, deferredErrors: [] };
  try {
    await exchangeChanges(run);
  } catch (error) {
    await recoverFromLostZone(run, error);
  }
}

async function exchangeChanges(run: SyncRun): Promise<void> {
  const { database, clock } = run.context;
  await ensureZones(run);
  await pullChanges(run);
  await run.controller.handlePullCompleted();
  await deletePurgedPhotoFiles(run);
  await pushChanges(run);
  if (run.deferredErrors.length === 0) await updateCloudLink(database, { lastSyncAt: clock.now() });
  await transferPhotoFiles(run);

  const deferredError = findQuotaError(run) ?? run.deferredErrors[0];
  if (deferredError) throw deferredError;
}

async function ensureZones(run: SyncRun): Promise<void> {
  const { database, cloudStore } = run.context;
  const { zoneStatus } = await readCloudLink(database);
  if (zoneStatus === 'created') return;
  if (zoneStatus === 'unchecked') {
    // The pull throws `userDeletedZone` if the maker removed this app's data from iCloud.
    await cloudStore.pull(null).catch((error: unknown) => {
      if (!hasCloudErrorCode(error, 'zoneNotFound')) throw error;
    });
  }
  await assertRunActive(run);
  await cloudStore.createZones();
  await updateCloudLink(database, { zoneStatus: 'created' });
}

/** Rethrows an `error` that does not concern the zones. */
async function recoverFromLostZone(run: SyncRun, error: unknown): Promise<void> {
  const { context, accountId } = run;
  if (!hasCloudErrorCode(error, 'encryptedDataReset', 'userDeletedZone', 'zoneNotFound')) {
    throw error;
  }
  // Another account has no zone either.
  await assertRunActive(run);
  if (error.code !== 'encryptedDataReset') {
    await updateCloudLink(context.database, { zoneStatus: 'removed' });
    throw new ConsentRequiredError('dataRemoved', accountId);
  }
  // The old records can never be decrypted again, and the maker did not ask to remove them.
  await resetCloudLink(context, { zoneStatus: 'approved' });
  await context.cloudStore.deleteZones();
  await exchangeChanges(run);
}
