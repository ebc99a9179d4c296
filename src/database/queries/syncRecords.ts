/** The outbox, and what this device knows of the cloud's records and files. */
import { sql } from 'kysely';

import type { Photo, SyncedRow, Timestamp } from '../../domain/entities';
import { deleteRows, findRows, findTombstones, replaceRows, toSqlList } from '../bulkSql';
import type { CloudRecordState, Database, SyncedTableName, SyncedTables } from '../schema';

/** The columns of a synced row other than `id` and `updatedAt`. */
type VersionFields = Pick<SyncedRow, 'deletedAt' | 'restoredAt'> & Record<string, unknown>;

/** One version of a row of any synced table. */
export interface RecordVersion {
  tableName: SyncedTableName;
  id: string;
  updatedAt: Timestamp;
  /** `null` for the tombstone of a purged row. */
  fields: VersionFields | null;
}

export function toRecordVersion(tableName: SyncedTableName, row: SyncedRow): RecordVersion {
  const { id, updatedAt, ...fields } = row;
  return { tableName, id, updatedAt, fields };
}

/** `version` must not be a tombstone. */
export function toRow({ id, updatedAt, fields }: RecordVersion): SyncedTables[SyncedTableName] {
  return { id, updatedAt, ...fields } as SyncedTables[SyncedTableName];
}

/** Returns the stored row or tombstone for each of `ids` that has one, by id. */
export async function findLocalVersions(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<Map<string, RecordVersion>> {
  const rows = await findRows(database, tableName, ids);
  const tombstones = await findTombstones(database, tableName, ids);
  const versions = [
    ...rows.map((row) => toRecordVersion(tableName, row)),
    ...tombstones.map((tombstone) => ({ ...tombstone, fields: null })),
  ];
  return new Map(versions.map((version) => [version.id, version]));
}

export async function findCloudRecordStates(
  database: Database,
  names: readonly string[],
): Promise<Map<string, CloudRecordState>> {
  const states = await database
    .selectFrom('cloudRecords')
    .selectAll()
    .where('id', 'in', toSqlList(names))
    .execute();
  return new Map(states.map((state) => [state.id, state]));
}

/** Records that the cloud holds a valid version of each record, which ends its quarantine. */
export async function saveMergedStates(
  database: Database,
  states: readonly CloudRecordState[],
): Promise<void> {
  await replaceRows(database, 'cloudRecords', states);
  await deleteRows(
    database,
    'quarantinedRecords',
    states.map((state) => state.id),
  );
}

/** Returns those of `ids` that are in the outbox. */
export async function findPendingIds(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<string[]> {
  const entries = await database
    .selectFrom('outbox')
    .select('id')
    .where('tableName', '=', tableName)
    .where('id', 'in', toSqlList(ids))
    .execute();
  return entries.map((entry) => entry.id);
}

/** Returns the first `limit` ids in the outbox that sort after `afterId`. */
export async function listPendingIds(
  database: Database,
  tableName: SyncedTableName,
  { afterId, limit }: { afterId: string; limit: number },
): Promise<string[]> {
  const entries = await database
    .selectFrom('outbox')
    .select('id')
    .where('tableName', '=', tableName)
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(limit)
    .execute();
  return entries.map((entry) => entry.id);
}

export async function countSyncRows(
  database: Database,
  tableName: 'outbox' | 'quarantinedRecords',
): Promise<number> {
  const { rowCount } = await database
    .selectFrom(tableName)
    .select(sql<number>`count(*)`.as('rowCount'))
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** Returns the photos whose file this device has neither uploaded nor downloaded, newest first. */
export function listUntransferredPhotos(
  database: Database,
  ids?: readonly string[],
): Promise<Pick<Photo, 'id' | 'filePath'>[]> {
  return database
    .selectFrom('photos')
    .select(['id', 'filePath'])
    .where('id', 'not in', database.selectFrom('cloudFiles').select('id'))
    .$if(ids !== undefined, (query) => query.where('id', 'in', toSqlList(ids ?? [])))
    .orderBy('createdAt', 'desc')
    .execute();
}

/** Returns the ids of the purged photos whose file may still be in the cloud. */
export async function listObsoleteCloudFileIds(database: Database): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM cloudFiles
    UNION SELECT id FROM outbox WHERE tableName = 'photos'
    EXCEPT SELECT id FROM photos`.execute(database);
  return rows.map((row) => row.id);
}
