/** The versions that lost a sync conflict. They stay on the device that resolved it. */
import { omit } from 'es-toolkit/object/omit';

import { findRows } from '../../database/bulkSql';
import { toRecordVersion, toRow, type RecordVersion } from '../../database/queries/syncRecords';
import type { SyncedTableName, SyncedTables } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { Order, Reminder } from '../../domain/entities';
import { assertOrderCapacity } from '../entitlement/orderLimit';
import { getStoredRow } from '../getStoredRow';
import { scheduleDefaultReminders, updateOrderReminders } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { listStatusOrderIds } from '../statuses/listStatusOrderIds';

type AnyRow = SyncedTables[SyncedTableName];

/**
 * Makes a replaced version the current one, as a new edit. The version that it displaces is
 * listed instead, so a restore can be reverted. Does nothing if `versionId` is no longer listed.
 *
 * @throws ServiceError `orderLimitReached` when a deleted order would return past the free limit,
 * and `recordErased` when the version is of a purged photo or belongs to a purged order.
 */
export async function restoreReplacedVersion(
  context: ServiceContext,
  versionId: string,
): Promise<void> {
  await runWrite(context, async (writer) => {
    const version = await writer.database
      .selectFrom('replacedVersions')
      .selectAll()
      .where('id', '=', versionId)
      .executeTakeFirst();
    if (!version) return;

    const { tableName } = version;
    const row = JSON.parse(version.rowJson) as AnyRow;
    const [currentRow] = await findRows(writer.database, tableName, [row.id]);
    const isLive = currentRow?.deletedAt === null;
    if (tableName === 'orders' && !isLive) await assertOrderCapacity(writer.database, 1);
    if (tableName === 'photos' && !currentRow) {
      throw new ServiceError('recordErased', `the file of photo ${row.id} has been purged`);
    }
    if ('orderId' in row && row.orderId !== null) {
      await getStoredRow(writer.database, 'orders', row.orderId);
    }

    await writer.saveRows(tableName, [omit(row, ['updatedAt', 'restoredAt'])]);
    await updateReminders(context, writer, tableName, row, currentRow);
    await writer.deleteReplacedVersions([versionId]);
    if (isLive) {
      await keepReplacedVersions(context, writer, [toRecordVersion(tableName, currentRow)]);
    }
  });
}

export async function keepReplacedVersions(
  context: ServiceContext,
  writer: Writer,
  versions: readonly RecordVersion[],
): Promise<void> {
  await writer.saveReplacedVersions(
    versions.map((version) => ({
      id: context.generateId(),
      tableName: version.tableName,
      rowId: version.id,
      rowJson: JSON.stringify(toRow(version)),
      replacedAt: writer.now,
    })),
  );
}

async function updateReminders(
  context: ServiceContext,
  writer: Writer,
  tableName: SyncedTableName,
  row: AnyRow,
  previousRow: AnyRow | undefined,
): Promise<void> {
  if (tableName === 'orders') {
    const previousDeadline = (previousRow as Order | undefined)?.deadline ?? null;
    await updateOrderReminders(writer, [row.id], new Map([[row.id, previousDeadline]]));
    await scheduleDefaultReminders(context, writer, [row.id]);
  } else if (tableName === 'reminders') {
    const { orderId } = row as Reminder;
    if (orderId !== null) await updateOrderReminders(writer, [orderId]);
  } else if (tableName === 'statuses') {
    await updateOrderReminders(writer, await listStatusOrderIds(writer.database, row.id));
  }
}
