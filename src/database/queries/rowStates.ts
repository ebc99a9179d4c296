import { sql } from 'kysely';

import { toSqlList } from '../bulkSql';
import type { Database, SyncedTableName } from '../schema';

/** `seeded` is a status that nobody has edited. `removed` is deleted or purged. */
export type RowState = 'live' | 'seeded' | 'removed';

/** Returns the state of each of `ids` that this device has ever stored. */
export async function findRowStates(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<Map<string, RowState>> {
  const idList = toSqlList(ids);
  const { rows } = await sql<{ id: string; state: RowState }>`
    SELECT id, CASE
      WHEN deletedAt IS NOT NULL THEN 'removed'
      WHEN updatedAt = 0 THEN 'seeded'
      ELSE 'live' END AS state
    FROM ${sql.table(tableName)} WHERE id IN ${idList}
    UNION ALL
    SELECT id, 'removed' FROM tombstones WHERE tableName = ${tableName} AND id IN ${idList}
  `.execute(database);
  return new Map(rows.map(({ id, state }) => [id, state]));
}
