/** Merges cloud records into the database, whether a pull or a push conflict delivered them. */
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';

import { deleteRows, replaceRows } from '../../database/bulkSql';
import { listAllStatuses } from '../../database/queries/statuses';
import {
  findCloudRecordStates,
  findLocalVersions,
  findPendingIds,
  toRow,
  type RecordVersion,
} from '../../database/queries/syncRecords';
import type { CloudRecordState, SyncedTableName } from '../../database/schema';
import type { Writer } from '../../database/write/writer';
import type { Order, Status } from '../../domain/entities';
import type { CloudRecord } from '../../platform/cloudStore';
import type { ServiceContext } from '../serviceContext';
import { CURRENCY_RECORD_NAME, resolveCurrencyVersions } from './cloudCurrency';
import { SYNCED_TABLE_NAMES } from './cloudFieldSchemas';
import { decodeRecord, type CloudVersion } from './recordFormat';
import { alignRemindersWithWinner } from './reminderConflicts';
import { keepReplacedVersions } from './replacedVersions';
import { isCloudAncestor, resolveVersions } from './resolveVersions';

interface IncomingVersion {
  cloud: CloudVersion;
  state: CloudRecordState | undefined;
  mergedState: CloudRecordState;
}

/**
 * `records` must have distinct names. An invalid one is quarantined and changes no row.
 *
 * @throws NewerFormatError
 * @throws CurrencyMismatchError
 */
export async function mergeRecords(
  context: ServiceContext,
  writer: Writer,
  records: readonly CloudRecord[],
): Promise<void> {
  const incomingVersions = await decodeUnseenRecords(writer, records);
  const versionsByTable = groupBy(incomingVersions, ({ cloud }) => cloud.tableName);
  const previousStatuses =
    'statuses' in versionsByTable && (await listAllStatuses(writer.database));

  // Settings come first, so the currency is checked against the amounts stored before this merge.
  for (const tableName of SYNCED_TABLE_NAMES.filter((name) => name in versionsByTable)) {
    await mergeTable(context, writer, tableName, versionsByTable[tableName]);
  }
  if (previousStatuses) await ensureLiveStatus(writer, previousStatuses);

  await saveMergedStates(
    writer,
    incomingVersions.map(({ mergedState }) => mergedState),
  );
}

/** Records that the cloud holds a valid version of each record, which ends its quarantine. */
export async function saveMergedStates(
  { database }: Writer,
  states: readonly CloudRecordState[],
): Promise<void> {
  await replaceRows(database, 'cloudRecords', states);
  await deleteRows(
    database,
    'quarantinedRecords',
    states.map((state) => state.id),
  );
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
    const mergedPushId = decoded.version?.pushId ?? state?.mergedPushId ?? null;
    const mergedState = { id, changeTag, mergedPushId, sentPushId: null };
    if (decoded.version) {
      incomingVersions.push({ cloud: decoded.version, state, mergedState });
    } else {
      await replaceRows(database, 'quarantinedRecords', [{ id, payload, reason: decoded.reason }]);
      // With the tag known, the next local edit replaces the invalid record.
      await replaceRows(database, 'cloudRecords', [mergedState]);
    }
  }
  return incomingVersions;
}

async function mergeTable(
  context: ServiceContext,
  writer: Writer,
  tableName: SyncedTableName,
  incomingVersions: readonly IncomingVersion[],
): Promise<void> {
  const ids = incomingVersions.map(({ cloud }) => cloud.id);
  const localVersions = await findLocalVersions(writer.database, tableName, ids);
  const pendingIds = new Set(await findPendingIds(writer.database, tableName, ids));

  const cloudWinners: RecordVersion[] = [];
  const localWinners: RecordVersion[] = [];
  const replacedVersions: RecordVersion[] = [];
  const orderConflicts: { winner: Order; loser: Order; isLocalWinner: boolean }[] = [];
  for (const { cloud, state, mergedState } of incomingVersions) {
    const local = localVersions.get(cloud.id);
    const pair = { cloud, local, state, isPending: pendingIds.has(cloud.id) };
    const { winner, replacedVersion } =
      mergedState.id === CURRENCY_RECORD_NAME
        ? await resolveCurrencyVersions(writer.database, pair, mergedState)
        : resolveVersions(pair);
    (winner === cloud ? cloudWinners : localWinners).push(winner);
    if (replacedVersion) replacedVersions.push(replacedVersion);

    const isConflict = pair.isPending && !isCloudAncestor(pair);
    if (tableName === 'orders' && isConflict && local?.fields && cloud.fields) {
      const isLocalWinner = winner === local;
      // `toRow` returns the row type of `tableName`.
      const loser = toRow(isLocalWinner ? cloud : local) as Order;
      orderConflicts.push({ winner: toRow(winner) as Order, loser, isLocalWinner });
    }
  }

  const [rows, tombstones] = partition(cloudWinners, (version) => version.fields !== null);
  await writer.saveVersions(tableName, rows.map(toRow), { shouldUpload: false });
  await writer.saveTombstones(tableName, tombstones, { shouldUpload: false });
  await writer.queueVersions(tableName, localWinners);
  await keepReplacedVersions(context, writer, replacedVersions);
  for (const conflict of orderConflicts) await alignRemindersWithWinner(writer, conflict);
}

/** Two devices can each delete the status that the other kept. Both then revive the same one. */
async function ensureLiveStatus(
  writer: Writer,
  previousStatuses: readonly Status[],
): Promise<void> {
  const statuses = await listAllStatuses(writer.database);
  const revivedStatus = statuses[0] ?? previousStatuses[0];
  if (!revivedStatus || statuses.some((status) => status.deletedAt === null)) return;
  await writer.saveRows('statuses', [
    { ...revivedStatus, deletedAt: null, replacementStatusId: null },
  ]);
}
