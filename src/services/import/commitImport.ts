import type { SyncedTableName, SyncedTables } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { RowContent, Writer } from '../../database/write/writer';
import { EARLIEST_UPDATED_AT } from '../../domain/rowVersions';
import { adoptCurrency } from '../csv/fileCurrency';
import { Progress, type ProgressOptions } from '../csv/progress';
import { assertOrderCapacity } from '../entitlement/orderLimit';
import { scheduleDefaultReminders } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import type { RecordType } from './importFields';
import { filterUnknown } from './plannedRecords';
import type { ImportPlan } from './prepareImport';

export interface ImportResult {
  /** The records that were added. */
  counts: Record<RecordType, number>;
}

/**
 * Writes the plan in one transaction, including its currency switch.
 *
 * @throws ServiceError `orderLimitReached` or `currencyChanged`
 */
export function commitImport(
  context: ServiceContext,
  plan: ImportPlan,
  options: ProgressOptions = {},
): Promise<ImportResult> {
  const progress = new Progress(options);

  return runWrite(context, async (writer) => {
    // A second tap, or sync, may have stored some of the records since the preview.
    const { database } = writer;
    const checkProgress = progress.slice(0, 0.05);
    const orders = await filterUnknown(database, 'orders', plan.orders, checkProgress);
    const customers = await filterUnknown(database, 'customers', plan.customers, checkProgress);
    const products = await filterUnknown(database, 'products', plan.products, checkProgress);
    await assertOrderCapacity(database, orders.length);
    if (orders.length + products.length > 0) await adoptCurrency(context, writer, plan.currency);

    const recordProgress = progress.slice(0.05, orders.length > 0 ? 0.15 : 0.7);
    await recordProgress.forEachBatch(products, (batch) =>
      saveImportedRows(writer, 'products', batch),
    );
    await recordProgress.forEachBatch(customers, (batch) =>
      saveImportedRows(writer, 'customers', batch),
    );
    await progress.slice(0.15, 0.7).forEachBatch(orders, async (batch) => {
      await saveImportedRows(
        writer,
        'orders',
        batch.map(({ order }) => order),
      );
      await saveImportedRows(
        writer,
        'orderItems',
        batch.flatMap(({ items }) => items),
      );
      await saveImportedRows(
        writer,
        'payments',
        batch.flatMap(({ payments }) => payments),
      );
      await scheduleDefaultReminders(
        context,
        writer,
        batch.map(({ id }) => id),
      );
    });
    await writer.refreshListings((fraction) => progress.slice(0.7, 1).report(fraction));
    return {
      counts: { orders: orders.length, customers: customers.length, products: products.length },
    };
  });
}

/**
 * Another device may have imported the same records, which have the same ids, and edited them.
 * Dating the rows before every edit lets those edits win when the devices sync.
 */
function saveImportedRows<Name extends SyncedTableName>(
  writer: Writer,
  tableName: Name,
  contents: readonly RowContent<Name>[],
): Promise<void> {
  const version = { updatedAt: EARLIEST_UPDATED_AT, deletedAt: null, restoredAt: null };
  // TypeScript cannot see that a generic `RowContent` with these three fields is a whole row.
  const rows = contents.map((content) => ({ ...content, ...version }) as SyncedTables[Name]);
  return writer.saveVersions(tableName, rows, { shouldUpload: true });
}
