import { sql } from 'kysely';

import type { SyncedTableName } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { Timestamp } from '../../domain/entities';
import { getRetentionCutoff } from '../../domain/retention';
import type { ServiceContext } from '../serviceContext';
import { purgeExpiredRecords } from '../trash/purgeRecords';

const PARENT_COLUMNS: [SyncedTableName, string][] = [
  ['orderItems', 'orderId'],
  ['payments', 'orderId'],
  ['reminders', 'orderId'],
  ['photos', 'ownerId'],
];

/** Erases the deleted rows, orphaned rows and replaced versions whose retention has ended. */
export async function purgeExpiredData(context: ServiceContext): Promise<void> {
  await purgeExpiredRecords(context);
  await runWrite(context, async (writer) => {
    const cutoff = getRetentionCutoff(writer.now);
    await purgeOrphans(writer, cutoff);
    const expiredVersions = await writer.database
      .selectFrom('replacedVersions')
      .select('id')
      .where('replacedAt', '<=', cutoff)
      .execute();
    await writer.deleteReplacedVersions(expiredVersions.map((version) => version.id));
  });
}

/**
 * One device can add a row to a record that another is purging. The row is kept for the retention
 * period, because its parent may yet be restored.
 */
async function purgeOrphans(writer: Writer, cutoff: Timestamp): Promise<void> {
  for (const [tableName, parentColumn] of PARENT_COLUMNS) {
    const { rows } = await sql<{ id: string }>`
      SELECT child.id FROM tombstones AS parent
      CROSS JOIN ${sql.table(tableName)} AS child ON ${sql.ref(parentColumn)} = parent.id
      WHERE parent.tableName IN ('orders', 'customers', 'products')
        AND max(parent.updatedAt, child.updatedAt, coalesce(child.restoredAt, 0)) <= ${cutoff}
    `.execute(writer.database);
    await writer.purgeRows(
      tableName,
      rows.map((row) => row.id),
    );
  }
}
