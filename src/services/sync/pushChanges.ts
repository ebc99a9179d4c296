import { replaceRows } from '../../database/bulkSql';
import {
  countSyncRows,
  findCloudRecordStates,
  findLocalVersions,
  findPendingIds,
  listPendingIds,
  saveMergedStates,
} from '../../database/queries/syncRecords';
import type { CloudRecordState, SyncedTableName } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import {
  CloudError,
  hasCloudErrorCode,
  type CloudRecord,
  type OutgoingRecord,
  type PushResult,
} from '../../platform/cloudStore';
import { CURRENCY_RECORD_NAME } from './cloudCurrency';
import { SYNCED_TABLE_NAMES } from './cloudFieldSchemas';
import { updateCloudLink } from './cloudLink';
import { mergeRecords } from './mergeRecords';
import { uploadPhotoFiles } from './photoFiles';
import { createPushId } from './pushIds';
import { encodePayload, getRecordName, type CloudVersion } from './recordFormat';
import { prepareRemindersForPush } from './reminderAlignment';
import { isSameVersion } from './resolveVersions';
import {
  assertRunActive,
  deferError,
  findQuotaError,
  shouldYield,
  type SyncContext,
  type SyncRun,
} from './syncRun';

const MAX_RECORD_COUNT = 100;
const MAX_PHOTO_COUNT = 5;
const MAX_REQUEST_BYTE_COUNT = 1_000_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const MAX_CONFLICT_ATTEMPT_COUNT = 5;

interface Batch {
  tableName: SyncedTableName;
  /** By record name. */
  versions: Map<string, CloudVersion>;
  records: OutgoingRecord[];
}

/** Sends the outbox. A record that fails stays there and does not hold up the others. */
export async function pushChanges(run: SyncRun): Promise<void> {
  const { database } = run.context;
  const initialCount = await countSyncRows(database, 'outbox');
  if (initialCount === 0) return;

  let completedCount = 0;
  for (const tableName of SYNCED_TABLE_NAMES) {
    const isPhotoTable = tableName === 'photos';
    const limit = isPhotoTable ? MAX_PHOTO_COUNT : MAX_RECORD_COUNT;
    let ids = await listPendingIds(database, tableName, { afterId: '', limit });
    while (ids.length > 0) {
      const totalCount = Math.max(initialCount, completedCount + ids.length);
      run.controller.handleProgress({ phase: 'push', completedCount, totalCount });
      await pushRows(run, tableName, isPhotoTable ? await uploadPhotoFiles(run, ids) : ids);
      if (findQuotaError(run) || (isPhotoTable && shouldYield(run))) return;
      completedCount += ids.length;
      ids = await listPendingIds(database, tableName, { afterId: ids.at(-1) ?? '', limit });
    }
  }
}

/** Pushes the rows with `ids`, and again each one that conflicts and wins. */
async function pushRows(run: SyncRun, tableName: SyncedTableName, ids: string[]): Promise<void> {
  const { context } = run;
  let remainingIds = ids;
  for (let attemptCount = 0; remainingIds.length > 0; attemptCount += 1) {
    if (attemptCount === MAX_CONFLICT_ATTEMPT_COUNT) {
      const message = `${tableName} records still conflict after ${attemptCount} attempts`;
      throw new CloudError('zoneBusy', { message });
    }
    const batch = await prepareBatch(context, tableName, remainingIds);
    if (batch.records.length === 0) return;
    const results = await sendRecords(run, batch.records);
    await acknowledgeSavedRecords(context, batch, results);

    const conflicts = results.filter((result) => result.outcome === 'conflict');
    const serverRecords = conflicts.map((conflict) => conflict.serverRecord);
    await mergeServerRecords(run, serverRecords);
    for (const result of results) {
      if (result.outcome !== 'failed') continue;
      // Amounts must not reach the cloud without their currency. Full storage ends the push anyway.
      const isCurrency = result.name === CURRENCY_RECORD_NAME;
      if (isCurrency && result.error.code !== 'quotaExceeded') throw result.error;
      deferError(run, result.error);
    }
    const conflictIds = conflicts.flatMap(({ name }) => batch.versions.get(name)?.id ?? []);
    remainingIds = await findPendingIds(context.database, tableName, conflictIds);
  }
}

/** Ends the sync if a record depends on others that have not been pulled. The retry merges it. */
async function mergeServerRecords(run: SyncRun, records: readonly CloudRecord[]): Promise<void> {
  if (records.length === 0) return;
  await assertRunActive(run);
  const deferredCount = await runWrite(run.context, async (writer) => {
    const deferredRecords = await mergeRecords(run.context, writer, records, { canDefer: true });
    await updateCloudLink(writer.database, { deferredRecords });
    return deferredRecords.length;
  });
  if (deferredCount > 0) {
    const message = `${deferredCount} conflicting records can be merged only after a pull`;
    throw new CloudError('zoneBusy', { message });
  }
}

/** Stores the push ids first, so that this push is recognised even if its response is lost. */
function prepareBatch(
  context: SyncContext,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<Batch> {
  const requestId = context.generateId();
  return runWrite(context, async ({ database }) => {
    const localVersions = [...(await findLocalVersions(database, tableName, ids)).values()];
    const outgoingVersions =
      tableName === 'reminders'
        ? await prepareRemindersForPush(database, localVersions)
        : localVersions;
    const states = await findCloudRecordStates(
      database,
      ids.map((id) => getRecordName(tableName, id)),
    );

    const batch: Batch = { tableName, versions: new Map(), records: [] };
    const sentStates: CloudRecordState[] = [];
    for (const outgoingVersion of outgoingVersions) {
      const name = getRecordName(tableName, outgoingVersion.id);
      const { changeTag = null, mergedPushId = null } = states.get(name) ?? {};
      const pushId = createPushId(requestId, changeTag === null ? null : mergedPushId);
      const version = { ...outgoingVersion, pushId };
      batch.versions.set(name, version);
      batch.records.push({ name, payload: encodePayload(version), changeTag });
      sentStates.push({ id: name, changeTag, mergedPushId, sentPushId: pushId });
    }
    await replaceRows(database, 'cloudRecords', sentStates);
    return batch;
  });
}

/** Halves a request that is too large, by this estimate or by the server's answer. */
async function sendRecords(run: SyncRun, records: OutgoingRecord[]): Promise<PushResult[]> {
  const codeUnitCount = records.reduce((sum, record) => sum + record.payload.length, 0);
  const isSplittable = records.length > 1;
  if (isSplittable && codeUnitCount * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_REQUEST_BYTE_COUNT) {
    return sendHalves(run, records);
  }
  await assertRunActive(run);
  try {
    return await run.context.cloudStore.push(records);
  } catch (error) {
    if (isSplittable && hasCloudErrorCode(error, 'limitExceeded')) return sendHalves(run, records);
    if (!hasCloudErrorCode(error, 'limitExceeded', 'quotaExceeded')) throw error;
    return records.map(({ name }) => ({ name, outcome: 'failed', error }));
  }
}

async function sendHalves(run: SyncRun, records: OutgoingRecord[]): Promise<PushResult[]> {
  const middleIndex = Math.ceil(records.length / 2);
  const firstResults = await sendRecords(run, records.slice(0, middleIndex));
  return [...firstResults, ...(await sendRecords(run, records.slice(middleIndex)))];
}

/** Clears an outbox entry only if the version that was sent is still the current one. */
async function acknowledgeSavedRecords(
  context: SyncContext,
  { tableName, versions }: Batch,
  results: readonly PushResult[],
): Promise<void> {
  const savedResults = results.filter((result) => result.outcome === 'saved');
  const sentVersions = savedResults.flatMap(({ name }) => versions.get(name) ?? []);
  await runWrite(context, async (writer) => {
    const sentIds = sentVersions.map((version) => version.id);
    const currentVersions = await findLocalVersions(writer.database, tableName, sentIds);
    const unchangedVersions = sentVersions.filter((version) => {
      const currentVersion = currentVersions.get(version.id);
      return currentVersion !== undefined && isSameVersion(currentVersion, version);
    });
    await writer.dequeueVersions(tableName, unchangedVersions);
    await saveMergedStates(
      writer.database,
      savedResults.map(({ name, changeTag }) => ({
        id: name,
        changeTag,
        mergedPushId: versions.get(name)?.pushId ?? null,
        sentPushId: null,
      })),
    );
  });
}
