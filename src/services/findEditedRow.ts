import { findRows } from '../database/bulkSql';
import type { SyncedTableName, SyncedTables } from '../database/schema';
import type { Writer } from '../database/write/writer';
import type { Edit } from '../domain/edits';
import { getStoredRow } from './getStoredRow';

/**
 * Returns the stored row that `edit` applies to, or `undefined` when `edit` creates it. The row may
 * have been deleted while its form was open; saving then brings it back, so no input is lost.
 *
 * @throws ServiceError `recordErased` when the row was purged while its form was open.
 */
export async function findEditedRow<Name extends SyncedTableName>(
  writer: Writer,
  tableName: Name,
  edit: Edit<unknown>,
): Promise<SyncedTables[Name] | undefined> {
  if (edit.initialInput !== undefined) return getStoredRow(writer.database, tableName, edit.id);
  const [row] = await findRows(writer.database, tableName, [edit.id]);
  return row;
}
