/** Merges cloud records into the database, whether a pull or a push conflict delivered them. */
import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import { replaceRows } from '../../database/bulkSql';
import { listAllStatuses } from '../../database/queries/statuses';
import {
  findCloudRecordStates,
  findLocalVersions,
  findPendingIds,
  saveMergedStates,
  toRow,
  type RecordVersion,
} from '../../database/queries/syncRecords';
import type { CloudRecordState, SyncedTableName } from '../../database/schema';
import type { Writer } from '../../database/write/writer';
import type { Status } from '../../domain/entities';
import type { CloudRecord } from '../../platform/cloudStore';
import type { ServiceContext } from '../serviceContext';
import { CURRENCY_RECORD_NAME, resolveCurrencyVersions } from './cloudCurrency';
import { SYNCED_TABLE_NAMES } from './cloudFieldSchemas';
import { decodeRecord, type CloudVersion } from './recordFormat';
import { alignReminders, findMisalignedReminders } from './reminderAlignment';
import {
  findLosingCancellationIds,
  overrideCloudCancellations,
  withdrawCancellations,
} from './reminderConflicts';
import { keepReplacedVersions } from './replacedVersions';
import { resolveVersions, type ResolvedPair } from './resolveVersions';

interface IncomingVersion {
  record: CloudRecord;
  cloud: CloudVersion;
  state: CloudRecordState | undefined;
  mergedState: CloudRecordState;
}

/**
 * `records` must have distinct names. An invalid one is quarantined and changes no row. With
 * `canDefer`, those that depend on records that may not have arrived yet are returned unmerged.
 *
 * @throws NewerFormatError
 * @throws CurrencyMismatchError
 */
export async function mergeRecords(
  context: ServiceContext,
  writer: Writer,
  records: readonly CloudRecord[],
  { canDefer }: { canDefer: boolean },
): Promise<CloudRecord[]> {
  const incomingVersions = await decodeUnseenRecords(writer, records);
  const versionsByTable = groupBy(incomingVersions, ({ cloud }) => cloud.tableName);
  const previousStatuses =
    'statuses' in versionsByTable ? await listAllStatuses(writer.database) : null;

  const deferredRecords: CloudRecord[] = [];
  const resolvedPairs: ResolvedPair[] = [];
  // Settings come first, so the currency is checked against the amounts stored before this merge.
  for (const tableName of SYNCED_TABLE_NAMES.filter((name) => name in versionsByTable)) {
    const versions = versionsByTable[tableName];
    const deferredVersions = canDefer
      ? await findDependentVersions(writer, tableName, versions)
      : [];
    deferredRecords.push(...deferredVersions.map(({ record }) => record));
    const readyVersions = difference(versions, deferredVersions);
    const tablePairs = await mergeTable(context, writer, tableName, readyVersions);
    if (tableName === 'orders') await overrideCloudCancellations(writer, tablePairs);
    resolvedPairs.push(...tablePairs);
  }
  if (previousStatuses) await ensureLiveStatus(writer, previousStatuses);

  const losingCancellationIds = await findLosingCancellationIds(writer, resolvedPairs);
  await alignReminders(context, writer, resolvedPairs);
  await withdrawCancellations(writer, losingCancellationIds);
  return deferredRecords;
}

/** Skips the records whose tag is known, such as this device's own, and quarantines invalid ones. */
async function decodeUnseenRecords(
  { database }: Writer,
  records: readonly CloudRecord[],
): Promise<IncomingVersion[]> {
  const states = await findCloudRecordStates(
    database,
    records.map((record) => record.name),
  );
  const incomingVersions: IncomingVersion[] = [];
  for (const record of records) {
    const { name: id, changeTag, payload } = record;
    const state = states.get(id);
    if (state?.changeTag === changeTag) continue;

    const decoded = decodeRecord(record);
    const mergedPushId = decoded.version?.pushId ?? null;
    const mergedState = { id, changeTag, mergedPushId, sentPushId: null };
    if (decoded.version) {
      incomingVersions.push({ record, cloud: decoded.version, state, mergedState });
    } else {
      await replaceRows(database, 'quarantinedRecords', [{ id, payload, reason: decoded.reason }]);
      // With the tag known, the next local edit replaces the invalid record.
      await replaceRows(database, 'cloudRecords', [mergedState]);
    }
  }
  return incomingVersions;
}

async function findDependentVersions(
  writer: Writer,
  tableName: SyncedTableName,
  versions: readonly IncomingVersion[],
): Promise<IncomingVersion[]> {
  if (tableName === 'statuses') {
    // Merged before its replacement, a deletion could leave no live status.
    return versions.filter(({ cloud }) => cloud.fields?.deletedAt !== null);
  }
  if (tableName === 'reminders') {
    const cloudVersions = versions.map(({ cloud }) => cloud);
    const misalignedVersions = new Set(await findMisalignedReminders(writer, cloudVersions));
    return versions.filter(({ cloud }) => misalignedVersions.has(cloud));
  }
  return [];
}

async function mergeTable(
  context: ServiceContext,
  writer: Writer,
  tableName: SyncedTableName,
  incomingVersions: readonly IncomingVersion[],
): Promise<ResolvedPair[]> {
  const ids = incomingVersions.map(({ cloud }) => cloud.id);
  const localVersions = await findLocalVersions(writer.database, tableName, ids);
  const pendingIds = new Set(await findPendingIds(writer.database, tableName, ids));

  const resolvedPairs: ResolvedPair[] = [];
  const cloudWinners: RecordVersion[] = [];
  const localWinners: RecordVersion[] = [];
  const replacedVersions: RecordVersion[] = [];
  for (const { cloud, state, mergedState } of incomingVersions) {
    const local = localVersions.get(cloud.id);
    const pair = { cloud, local, state, isPending: pendingIds.has(cloud.id) };
    const { winner, replacedVersion } =
      mergedState.id === CURRENCY_RECORD_NAME
        ? await resolveCurrencyVersions(writer.database, pair, mergedState)
        : resolveVersions(pair);
    resolvedPairs.push({ ...pair, winner });
    (winner === cloud ? cloudWinners : localWinners).push(winner);
    if (replacedVersion) replacedVersions.push(replacedVersion);
  }

  const [rows, tombstones] = partition(cloudWinners, (version) => version.fields !== null);
  await writer.saveVersions(tableName, rows.map(toRow), { shouldUpload: false });
  await writer.saveTombstones(tableName, tombstones, { shouldUpload: false });
  await writer.queueVersions(tableName, localWinners);
  await keepReplacedVersions(context, writer, replacedVersions);
  await saveMergedStates(
    writer.database,
    incomingVersions.map(({ mergedState }) => mergedState),
  );
  return resolvedPairs;
}

/** Two devices can each delete the status that the other kept. Both then undelete the same one. */
async function ensureLiveStatus(
  writer: Writer,
  previousStatuses: readonly Status[],
): Promise<void> {
  const statuses = await listAllStatuses(writer.database);
  const firstStatus = statuses[0] ?? previousStatuses[0];
  if (!firstStatus || statuses.some((status) => status.deletedAt === null)) return;
  await writer.saveRows('statuses', [
    { ...firstStatus, deletedAt: null, replacementStatusId: null },
  ]);
}
