import { findRows } from '../database/bulkSql';
import type { Database, SyncedTableName, SyncedTables } from '../database/schema';
import { ServiceError } from './serviceError';

/**
 * Returns the row with `id`, deleted or not.
 *
 * @throws ServiceError `recordErased` when the row has been purged.
 */
export async function getStoredRow<Name extends SyncedTableName>(
  database: Database,
  tableName: Name,
  id: string,
): Promise<SyncedTables[Name]> {
  const [row] = await findRows(database, tableName, [id]);
  if (!row) throw new ServiceError('recordErased', `${tableName} has no row with id ${id}`);
  return row;
}
