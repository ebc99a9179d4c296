/**
 * Statements over many rows. Values travel as one JSON parameter, so the SQL text has a constant
 * size, compiles quickly without a JIT, and never reaches SQLite's parameter limit.
 */
import { chunk } from 'es-toolkit/array/chunk';
import { sql, type RawBuilder } from 'kysely';

import type { Database, DatabaseSchema, SyncedTableName, SyncedTables, TableName } from './schema';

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
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow) as (keyof DatabaseSchema[Name] & string)[];
  const columnList = sql.join(columns.map((column) => sql.ref(column)));
  const valueList = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));

  for (const batch of chunk(rows, BATCH_SIZE)) {
    const json = JSON.stringify(batch.map((row) => columns.map((column) => row[column])));
    // Converting a row to JSONB first saves parsing its text again for each column.
    await sql`
      INSERT OR REPLACE INTO ${sql.table(tableName)} (${columnList})
      WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(${json}))
      SELECT ${valueList} FROM batch`.execute(database);
  }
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
export async function findRows<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  ids: readonly string[],
): Promise<SyncedTables[Name][]> {
  if (ids.length === 0) return [];
  const { rows } = await sql<SyncedTables[Name]>`
    SELECT * FROM ${sql.table(tableName)} WHERE id IN ${toSqlList(ids)}`.execute(database);
  return rows;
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
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []).filter((row) => row.deletedAt === null);
}
