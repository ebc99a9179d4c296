/** Reads the files of a backup and checks them against each other, without the database. */
import type { PickedFile } from '../../platform/filePicker';
import { CsvError } from '../csv/csvProblem';
import { openFiles } from '../csv/openFiles';
import type { Progress } from '../csv/progress';
import {
  BACKUP_TABLE_NAMES,
  BACKUP_TABLES,
  type BackupRows,
  type BackupTableName,
  type ChildCountColumn,
} from './backupTables';
import { readTableFile, type ReadOptions, type TableFile } from './readTableFile';

export interface Backup {
  rows: BackupRows;
  /** Without payments.csv, a restore leaves the stored payments as they are. */
  hasPaymentsFile: boolean;
  /** The currency and the first file that states it; `null` when no row has an amount column. */
  currencySource: { fileName: string; currency: string } | null;
}

type TableFiles = { [Name in Exclude<BackupTableName, 'payments'>]: TableFile<Name> } & {
  payments?: TableFile<'payments'>;
};

/** @throws CsvError for the first problem, and UnansweredQuestionError. */
export async function readBackup(
  pickedFiles: readonly PickedFile[],
  options: ReadOptions,
  progress: Progress,
): Promise<Backup> {
  const files = await readTableFiles(pickedFiles, options, progress.slice(0, 0.95));
  const { statuses, customers, products, orders, orderItems, payments } = files;

  const checkProgress = progress.slice(0.95, 1);
  await assertReferences(orders, 'statusId', statuses, checkProgress);
  await assertReferences(orders, 'customerId', customers, checkProgress);
  await assertReferences(orderItems, 'orderId', orders, checkProgress);
  await assertReferences(orderItems, 'productId', products, checkProgress);
  if (payments) await assertReferences(payments, 'orderId', orders, checkProgress);
  assertChildCounts(orders, 'itemCount', orderItems.entities);
  if (payments) assertChildCounts(orders, 'paymentCount', payments.entities);

  return {
    rows: {
      statuses: statuses.entities,
      customers: customers.entities,
      products: products.entities,
      orders: orders.entities,
      orderItems: orderItems.entities,
      payments: payments?.entities ?? [],
    },
    hasPaymentsFile: payments !== undefined,
    currencySource: findCurrencySource(files),
  };
}

/** Reads one file at a time, and releases its bytes and cells before the next. */
async function readTableFiles(
  pickedFiles: readonly PickedFile[],
  options: ReadOptions,
  progress: Progress,
): Promise<TableFiles> {
  const files: Partial<Record<BackupTableName, TableFile>> = {};
  const unreadFiles = await openFiles(pickedFiles);
  const fileCount = unreadFiles.length;
  for (let unreadFile = unreadFiles.shift(); unreadFile; unreadFile = unreadFiles.shift()) {
    const step = progress.getStep(fileCount - unreadFiles.length - 1, fileCount);
    const file = await readTableFile(unreadFile, options, step);
    const otherFile = files[file.tableName];
    if (otherFile) {
      throw new CsvError('duplicateFile', { fileName: file.fileName, value: otherFile.fileName });
    }
    files[file.tableName] = file;
  }

  const missingFileNames = BACKUP_TABLE_NAMES.filter(
    (tableName) => tableName !== 'payments' && !files[tableName],
  ).map((tableName) => BACKUP_TABLES[tableName].fileName);
  if (missingFileNames.length > 0) {
    throw new CsvError('missingFile', { fileName: missingFileNames.join(', ') });
  }
  return files as TableFiles;
}

async function assertReferences<Column extends string>(
  file: Omit<TableFile, 'entities'> & {
    entities: ({ id: string } & Record<NoInfer<Column>, string | null>)[];
  },
  column: Column,
  referencedFile: TableFile,
  progress: Progress,
): Promise<void> {
  await progress.forEach(file.entities, (entity) => {
    const value = entity[column];
    if (value === null || referencedFile.lineNumbers.has(value)) return;
    const location = {
      fileName: file.fileName,
      lineNumber: file.lineNumbers.get(entity.id),
      column,
    };
    throw new CsvError('missingReference', {
      ...location,
      value,
      expected: referencedFile.fileName,
    });
  });
}

/** Detects a file of lines or payments that was cut off between two rows. */
function assertChildCounts(
  orders: TableFile<'orders'>,
  column: ChildCountColumn,
  children: readonly { orderId: string }[],
): void {
  const childCounts = new Map<string, number>();
  for (const { orderId } of children) childCounts.set(orderId, (childCounts.get(orderId) ?? 0) + 1);
  for (const [orderId, statedCount] of orders.childCounts[column]) {
    const childCount = childCounts.get(orderId) ?? 0;
    if (childCount === statedCount) continue;
    throw new CsvError(`${column}Differs`, {
      fileName: orders.fileName,
      lineNumber: orders.lineNumbers.get(orderId),
      column,
      value: String(statedCount),
      expected: String(childCount),
    });
  }
}

/** @throws CsvError `mixedCurrencies` when two files state different currencies. */
function findCurrencySource(files: TableFiles): Backup['currencySource'] {
  let source: Backup['currencySource'] = null;
  for (const file of [files.orders, files.orderItems, files.products, files.payments]) {
    if (!file?.currency) continue;
    const { fileName, currency } = file;
    source ??= { fileName, currency };
    if (currency !== source.currency) {
      const [lineNumber] = file.lineNumbers.values();
      const location = { fileName, lineNumber, column: 'currency' };
      throw new CsvError('mixedCurrencies', {
        ...location,
        value: currency,
        expected: source.currency,
      });
    }
  }
  return source;
}
