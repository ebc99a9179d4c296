/** Parses and validates the files of a backup, without consulting the database. */
import { countBy } from 'es-toolkit/array';

import type { SyncedTables } from '../../database/schema';
import { CellReader } from '../csv/cellReader';
import { CsvError } from '../csv/csvProblem';
import type { CsvRow } from '../csv/csvRow';
import { findLayout, type CsvLayout } from '../csv/findHeader';
import { findAmountNotation, findDateOrder, type AmountDefaults } from '../csv/findNotation';
import { decodeFile, type BinaryFile } from '../csv/openFiles';
import type { CsvAnswers } from '../csv/preparation';
import type { Progress } from '../csv/progress';
import { readRows } from '../csv/readRows';
import {
  BACKUP_TABLE_NAMES,
  BACKUP_TABLES,
  hasAmountColumns,
  listColumns,
  listColumnsOfKind,
  type BackupRows,
  type BackupTableName,
} from './backupTables';

export interface Backup {
  rows: BackupRows;
  /** Without payments.csv, a restore leaves the stored payments as they are. */
  hasPaymentsFile: boolean;
  /** The currency and the first file that states it; `null` when no row has an amount column. */
  currencySource: { fileName: string; currency: string } | null;
}

interface TableFile {
  fileName: string;
  rows: CsvRow<string>[];
}

const REFERENCED_TABLES: Record<string, BackupTableName | undefined> = {
  statusId: 'statuses',
  customerId: 'customers',
  productId: 'products',
  orderId: 'orders',
};

/** Files are recognised by their columns, so their names and their order do not matter. */
const LAYOUTS = BACKUP_TABLE_NAMES.map(
  (tableName): CsvLayout<string> & { tableName: BackupTableName } => {
    const columns = listColumns(tableName).map(([column]) => column);
    if (hasAmountColumns(tableName)) columns.push('currency');
    return {
      tableName,
      requiredColumns: Object.fromEntries(columns.map((column) => [column, [column]])),
      optionalColumns: tableName === 'orders' ? { itemCount: ['itemCount'] } : {},
    };
  },
);

/** @throws CsvError for the first problem, and UnansweredQuestionError. */
export async function readBackup(
  files: readonly BinaryFile[],
  { answers, defaults }: { answers: CsvAnswers; defaults: AmountDefaults },
  progress: Progress,
): Promise<Backup> {
  const tableFiles = await readTableFiles(files, answers, progress.slice(0, 0.35));
  const allRows = [...tableFiles.values()].flatMap((file) => file.rows);
  const dateColumns = new Set(
    BACKUP_TABLE_NAMES.flatMap((name) => listColumnsOfKind(name, 'date')),
  );
  const dateOrder =
    answers.dateOrder ??
    (await findDateOrder(allRows, { fields: [...dateColumns] }, progress.slice(0.35, 0.45)));

  const idsByTable = new Map<BackupTableName, Set<string>>();
  let currencySource: Backup['currencySource'] = null;

  async function readTable<Name extends BackupTableName>(
    tableName: Name,
  ): Promise<SyncedTables[Name][]> {
    const { fileName = '', rows = [] } = tableFiles.get(tableName) ?? {};
    const stepIndex = BACKUP_TABLE_NAMES.indexOf(tableName);
    const step = progress.slice(0.45, 1).getStep(stepIndex, BACKUP_TABLE_NAMES.length);
    const amountColumns = listColumnsOfKind(tableName, 'amount');
    const notation = await findAmountNotation(rows, amountColumns, defaults, step.slice(0, 0.1));
    if (rows.length > 0 && amountColumns.length > 0) {
      currencySource ??= { fileName, currency: notation.currency };
    }

    // A file that states another currency than the first is refused at its first row.
    const currency = currencySource?.currency ?? notation.currency;
    const reader = new CellReader({ ...notation, currency, dateOrder });
    const entities = await readEntities(tableName, rows, reader, idsByTable, step.slice(0.1, 1));
    if (tableName === 'orderItems') {
      const itemCounts = countBy(rows, (row) => row.getText('orderId'));
      assertItemCounts(tableFiles.get('orders')?.rows ?? [], itemCounts, reader);
    }
    return entities;
  }

  const rows = {
    statuses: await readTable('statuses'),
    customers: await readTable('customers'),
    products: await readTable('products'),
    orders: await readTable('orders'),
    orderItems: await readTable('orderItems'),
    payments: await readTable('payments'),
  };
  return { rows, hasPaymentsFile: tableFiles.has('payments'), currencySource };
}

async function readTableFiles(
  files: readonly BinaryFile[],
  answers: CsvAnswers,
  progress: Progress,
): Promise<Map<BackupTableName, TableFile>> {
  const tableFiles = new Map<BackupTableName, TableFile>();
  for (const [index, binaryFile] of files.entries()) {
    const file = decodeFile(binaryFile, answers);
    const { fileName } = file;
    const { layout, ...columns } = findLayout(file, LAYOUTS, 'notBackup');
    const otherFile = tableFiles.get(layout.tableName);
    if (otherFile) throw new CsvError('duplicateFile', { fileName, value: otherFile.fileName });
    const rows = await readRows(file, columns, progress.getStep(index, files.length));
    tableFiles.set(layout.tableName, { fileName, rows });
  }

  const missingFileNames = BACKUP_TABLE_NAMES.filter(
    (tableName) => tableName !== 'payments' && !tableFiles.has(tableName),
  ).map((tableName) => BACKUP_TABLES[tableName].fileName);
  if (missingFileNames.length > 0) {
    throw new CsvError('missingFile', { fileName: missingFileNames.join(', ') });
  }
  return tableFiles;
}

/** Checks references against `idsByTable`, and adds the ids of this table to it. */
async function readEntities<Name extends BackupTableName>(
  tableName: Name,
  rows: readonly CsvRow<string>[],
  reader: CellReader,
  idsByTable: Map<BackupTableName, Set<string>>,
  progress: Progress,
): Promise<SyncedTables[Name][]> {
  const columns = listColumns(tableName);
  const ids = new Set<string>();
  idsByTable.set(tableName, ids);

  const entities: SyncedTables[Name][] = [];
  await progress.forEach(rows, (row) => {
    row.assertAligned();
    if (row.hasColumn('currency') && row.getText('currency') === '') {
      throw row.createError('missingValue', 'currency');
    }
    reader.assertCurrency(row);
    const entity: Record<string, unknown> = { deletedAt: null, restoredAt: null };
    if (tableName === 'statuses') entity.replacementStatusId = null;
    for (const [column, codec] of columns) {
      const value = codec.read(row, column, reader);
      const target = REFERENCED_TABLES[column];
      if (target && typeof value === 'string' && !idsByTable.get(target)?.has(value)) {
        throw row.createError('missingReference', column, BACKUP_TABLES[target].fileName);
      }
      entity[column] = value;
    }
    if (ids.has(row.getText('id'))) throw row.createError('duplicateId', 'id');
    ids.add(row.getText('id'));
    // `BACKUP_TABLES` is typed to have a codec of the right type for every other field.
    entities.push(entity as unknown as SyncedTables[Name]);
  });
  return entities;
}

/** Detects an order_items.csv that was cut off between two rows. */
function assertItemCounts(
  orderRows: readonly CsvRow<string>[],
  itemCounts: Record<string, number>,
  reader: CellReader,
): void {
  for (const row of orderRows) {
    const itemCount = itemCounts[row.getText('id')] ?? 0;
    if (row.getText('itemCount') !== '' && reader.readInteger(row, 'itemCount') !== itemCount) {
      throw row.createError('itemCountDiffers', 'itemCount', String(itemCount));
    }
  }
}
