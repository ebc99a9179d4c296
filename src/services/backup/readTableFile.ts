/** Parses one file of a backup, and validates what can be checked without the other files. */
import type { SyncedTables } from '../../database/schema';
import { CellReader } from '../csv/cellReader';
import type { CsvRow } from '../csv/csvRow';
import { findLayout, type ColumnNames, type CsvLayout } from '../csv/findHeader';
import { NotationSamples, type AmountDefaults } from '../csv/notationSamples';
import { decodeFile, type BinaryFile } from '../csv/openFiles';
import type { CsvAnswers } from '../csv/preparation';
import type { Progress } from '../csv/progress';
import { readRows } from '../csv/readRows';
import {
  BACKUP_TABLE_NAMES,
  CHILD_COUNT_COLUMNS,
  hasAmountColumns,
  listColumns,
  listColumnsOfKind,
  type BackupTableName,
  type ChildCountColumn,
} from './backupTables';

export interface ReadOptions {
  answers: CsvAnswers;
  defaults: AmountDefaults;
}

export interface TableFile<Name extends BackupTableName = BackupTableName> {
  tableName: Name;
  fileName: string;
  /** `null` when the file has no amounts. */
  currency: string | null;
  entities: SyncedTables[Name][];
  /** The line of each entity, by id. */
  lineNumbers: Map<string, number>;
  /** The counts that orders state, by id. */
  childCounts: Record<ChildCountColumn, Map<string, number>>;
}

/** Files are recognised by their columns, so their names and their order do not matter. */
const LAYOUTS = BACKUP_TABLE_NAMES.map(
  (tableName): CsvLayout<string> & { tableName: BackupTableName } => {
    const columns = listColumns(tableName).map(([column]) => column);
    if (hasAmountColumns(tableName)) columns.push('currency');
    return {
      tableName,
      requiredColumns: toColumnNames(columns),
      optionalColumns: tableName === 'orders' ? toColumnNames(CHILD_COUNT_COLUMNS) : {},
    };
  },
);

function toColumnNames(columns: readonly string[]): ColumnNames<string> {
  return Object.fromEntries(columns.map((column) => [column, [column]]));
}

export async function readTableFile(
  binaryFile: BinaryFile,
  { answers, defaults }: ReadOptions,
  progress: Progress,
): Promise<TableFile> {
  const file = decodeFile(binaryFile, answers);
  const { layout, ...columns } = findLayout(file, LAYOUTS, 'notBackup');
  const { tableName } = layout;

  // The notation depends on every row. Parsing twice needs far less memory than keeping the rows.
  const samples = new NotationSamples(
    listColumnsOfKind(tableName, 'date'),
    listColumnsOfKind(tableName, 'amount'),
  );
  await readRows(file, columns, progress.slice(0, 0.3), (row) => samples.addRow(row));
  const dateOrder = answers.dateOrder ?? samples.findDateOrder();
  const notation = samples.findAmountNotation(defaults);
  const reader = new CellReader({ ...notation, dateOrder });

  const tableFile: Omit<TableFile, 'currency'> = {
    tableName,
    fileName: file.fileName,
    entities: [],
    lineNumbers: new Map(),
    childCounts: { itemCount: new Map(), paymentCount: new Map() },
  };
  const readEntity = createEntityReader(tableName, reader);
  await readRows(file, columns, progress.slice(0.3, 1), (row) => {
    const entity = readEntity(row);
    if (tableFile.lineNumbers.has(entity.id)) throw row.createError('duplicateId', 'id');
    tableFile.entities.push(entity);
    tableFile.lineNumbers.set(entity.id, row.lineNumber);
    for (const column of CHILD_COUNT_COLUMNS) {
      if (row.getText(column) === '') continue;
      tableFile.childCounts[column].set(entity.id, reader.readInteger(row, column));
    }
  });
  const hasAmounts = tableFile.entities.length > 0 && hasAmountColumns(tableName);
  return { ...tableFile, currency: hasAmounts ? notation.currency : null };
}

function createEntityReader<Name extends BackupTableName>(
  tableName: Name,
  reader: CellReader,
): (row: CsvRow<string>) => SyncedTables[Name] {
  const columns = listColumns(tableName);
  // Copying one object gives all entities the same shape, which needs less memory.
  const emptyEntity = {
    ...Object.fromEntries(columns.map(([column]) => [column, null])),
    ...(tableName === 'statuses' && { replacementStatusId: null }),
    deletedAt: null,
    restoredAt: null,
  };

  return (row) => {
    row.assertAligned();
    const entity: Record<string, unknown> = { ...emptyEntity };
    for (const [column, codec] of columns) entity[column] = codec.read(row, column, reader);
    if (row.hasColumn('currency') && row.getText('currency') === '') {
      throw row.createError('missingValue', 'currency');
    }
    reader.assertCurrency(row);
    // `BACKUP_TABLES` is typed to have a codec of the right type for every other field.
    return entity as unknown as SyncedTables[Name];
  };
}
