/**
 * Statements over many rows. Values are passed as one JSON parameter, so the SQL text has a constant
 * size, compiles quickly without a JIT, and never reaches SQLite's parameter limit.
 */
import { chunk } from 'es-toolkit/array/chunk';
import { sql, type RawBuilder } from 'kysely';

import type {
  Database,
  DatabaseSchema,
  RowVersion,
  SyncedTableName,
  SyncedTables,
  TableName,
} from './schema';

/** Bounds the memory that one statement's parameter, result and undo journal need. */
export const BATCH_SIZE = 500;

/** Returns the right-hand side of an `in` comparison. */
export function toSqlList(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`, replacing any with the same primary key. All must have the same columns. */
export async function replaceRows<Name extends TableName>(
  database: Database,
  tableName: Name,
  rows: readonly DatabaseSchema[Name][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await sql`
      ${defineBatch(batch, columns)}
      INSERT OR REPLACE INTO ${sql.table(tableName)} (${listColumnNames(columns)})
      SELECT ${listBatchValues(columns)} FROM batch`.execute(database);
  }
}

/** Sets the columns that `rows` have on the stored rows with their ids. All must have the same ones. */
export async function updateColumns<Name extends TableName>(
  database: Database,
  tableName: Name,
  rows: readonly (Partial<DatabaseSchema[Name]> & { id: string })[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id');
  if (columns.length === 0) return;
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await sql`
      ${defineBatch(batch, [...columns, 'id'])}
      UPDATE ${sql.table(tableName)} SET (${listColumnNames(columns)}) = (${listBatchValues(columns)})
      FROM batch WHERE id = batchRow ->> ${sql.lit(columns.length)}`.execute(database);
  }
}

/** Defines the table `batch`, in which each `batchRow` is the array of a row's values. */
function defineBatch(rows: readonly object[], columns: readonly string[]): RawBuilder<unknown> {
  const values = rows.map((row) => columns.map((column) => row[column as keyof object]));
  // Converting a row to JSONB first saves parsing its text again for each column.
  return sql`WITH batch AS MATERIALIZED (
    SELECT jsonb(value) AS batchRow FROM json_each(${JSON.stringify(values)}))`;
}

function listColumnNames(columns: readonly string[]): RawBuilder<unknown> {
  return sql.join(columns.map((column) => sql.ref(column)));
}

function listBatchValues(columns: readonly string[]): RawBuilder<unknown> {
  return sql.raw(columns.map((_column, index) => `batchRow ->> ${index}`).join());
}

export async function deleteRows(
  database: Database,
  tableName: TableName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await sql`DELETE FROM ${sql.table(tableName)} WHERE id IN ${toSqlList(ids)}`.execute(database);
}

/** Returns the stored rows with these ids, including soft-deleted ones, in no particular order. */
export async function findRows<Name extends TableName>(
  database: Database,
  tableName: Name,
  ids: readonly string[],
): Promise<DatabaseSchema[Name][]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<DatabaseSchema[Name]>`
    SELECT * FROM ${sql.table(tableName)} WHERE id IN ${toSqlList(ids)}`.execute(database);
  return rows;
}

export function findTombstones(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<RowVersion[]> {
  return database
    .selectFrom('tombstones')
    .selectAll()
    .where('tableName', '=', tableName)
    .where('id', 'in', toSqlList(ids))
    .execute();
}

/** Returns the row with `id`, or `null` when it is missing or deleted. */
export async function findLiveRow<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  id: string,
): Promise<SyncedTables[Name] | null> {
  const [row] = await findRows(database, tableName, [id]);
  return row?.deletedAt === null ? row : null;
}

/** Returns the rows in the order of `ids`, without those that are missing or deleted. */
export async function listLiveRows<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  ids: readonly string[],
): Promise<SyncedTables[Name][]> {
  const rows = await findRows(database, tableName, ids);
  return sortByIds(rows, ids).filter((row) => row.deletedAt === null);
}

/** Returns `rows` in the order of `ids`. An id without a row is skipped. */
export function sortByIds<Row extends { id: string }>(
  rows: readonly Row[],
  ids: readonly string[],
): Row[] {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}
