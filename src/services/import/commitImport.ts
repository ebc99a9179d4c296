import { runWrite } from '../../database/write/runWrite';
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
    await recordProgress.forEachBatch(products, (batch) => writer.saveRows('products', batch));
    await recordProgress.forEachBatch(customers, (batch) => writer.saveRows('customers', batch));
    await progress.slice(0.15, 0.7).forEachBatch(orders, async (batch) => {
      await writer.saveRows(
        'orders',
        batch.map(({ order }) => order),
      );
      await writer.saveRows(
        'orderItems',
        batch.flatMap(({ items }) => items),
      );
      await writer.saveRows(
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
