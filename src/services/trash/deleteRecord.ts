/** Soft deletion of orders, customers and products. */
import { findLiveRow } from '../../database/bulkSql';
import type { RecordReference } from '../../database/queries/deletedRecords';
import { runWrite } from '../../database/write/runWrite';
import { assertOrderCapacity } from '../entitlement/orderLimit';
import { getStoredRow } from '../getStoredRow';
import { updateOrderReminders } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';

/**
 * Marks only the record itself. An order's lines and the `customerId` of a customer's orders stay
 * as they are until the purge, so `undeleteRecord` has nothing else to restore.
 */
export async function deleteRecord(
  context: ServiceContext,
  { tableName, id }: RecordReference,
): Promise<void> {
  await runWrite(context, async (writer) => {
    if (!(await findLiveRow(writer.database, tableName, id))) return;
    await writer.updateRows(tableName, [id], { deletedAt: writer.now });
    if (tableName === 'orders') await updateOrderReminders(writer, [id]);
  });
}

/**
 * @throws ServiceError `recordErased` when the record has been purged, and `orderLimitReached`
 * when undeleting an order would exceed the free limit.
 */
export async function undeleteRecord(
  context: ServiceContext,
  { tableName, id }: RecordReference,
): Promise<void> {
  await runWrite(context, async (writer) => {
    const row = await getStoredRow(writer.database, tableName, id);
    if (row.deletedAt === null) return;
    if (tableName === 'orders') await assertOrderCapacity(writer.database, 1);
    await writer.updateRows(tableName, [id], { deletedAt: null });
    if (tableName === 'orders') await updateOrderReminders(writer, [id]);
  });
}
