import { countBy } from 'es-toolkit/array/countBy';
import { groupBy } from 'es-toolkit/array/groupBy';

import { toCalendarDate } from '../../domain/dates';
import type { Order } from '../../domain/entities';
import { getDecimalCount } from '../../domain/money';
import { calculateOrderTotal } from '../../domain/orderTotal';
import { Progress, type ProgressOptions } from '../csv/progress';
import { CsvZipWriter, type ColumnFormatters } from '../csv/writeCsvZip';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';
import {
  BACKUP_TABLE_NAMES,
  BACKUP_TABLES,
  hasAmountColumns,
  listColumns,
  type BackupRows,
  type BackupTableName,
} from './backupTables';
import { totalCodec } from './columnCodecs';
import { readSnapshot } from './readSnapshot';

export interface BackupArchive {
  fileName: string;
  bytes: Uint8Array;
}

/** Returns a ZIP of one consistent snapshot. Formatting runs after the transaction has ended. */
export async function exportBackup(
  context: ServiceContext,
  options: ProgressOptions = {},
): Promise<BackupArchive> {
  const progress = new Progress(options);
  const { currency, snapshot } = await context.database.transaction().execute(async (database) => ({
    currency: (await getSettings({ ...context, database })).currency,
    snapshot: await readSnapshot(database, progress.slice(0, 0.3)),
  }));

  const now = context.clock.now();
  const zipWriter = new CsvZipWriter(now);
  for (const [index, tableName] of BACKUP_TABLE_NAMES.entries()) {
    const formatters = {
      ...createFieldFormatters(tableName, currency),
      ...(tableName === 'orders' && createSummaryFormatters(snapshot, currency)),
      ...(hasAmountColumns(tableName) && { currency: () => currency }),
    } as ColumnFormatters<object>;
    const file = { fileName: BACKUP_TABLES[tableName].fileName, formatters };
    const fileProgress = progress.slice(0.3, 1).getStep(index, BACKUP_TABLE_NAMES.length);
    await zipWriter.addFile<object>(file, snapshot[tableName], fileProgress);
  }
  return { fileName: `creator-orders-${toCalendarDate(now)}.zip`, bytes: zipWriter.finish() };
}

function createFieldFormatters(
  tableName: BackupTableName,
  currency: string,
): ColumnFormatters<Record<string, unknown>> {
  const decimalCount = getDecimalCount(currency);
  return Object.fromEntries(
    listColumns(tableName).map(([column, codec]) => [
      column,
      (row: Record<string, unknown>) => codec.format(row[column], decimalCount),
    ]),
  );
}

/** The counts let a restore detect missing rows. `total` is for people who open the file. */
function createSummaryFormatters(
  { orderItems, payments }: BackupRows,
  currency: string,
): ColumnFormatters<Order> {
  const decimalCount = getDecimalCount(currency);
  const itemsByOrderId = groupBy(orderItems, (item) => item.orderId);
  const paymentCounts = countBy(payments, (payment) => payment.orderId);
  return {
    itemCount: (order) => itemsByOrderId[order.id]?.length ?? 0,
    paymentCount: (order) => paymentCounts[order.id] ?? 0,
    total({ id, shippingFee, discount }) {
      const total = calculateOrderTotal({ items: itemsByOrderId[id] ?? [], shippingFee, discount });
      return totalCodec.format(total, decimalCount);
    },
  };
}
