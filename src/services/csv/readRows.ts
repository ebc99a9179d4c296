import { CsvError } from './csvProblem';
import { CsvRow, type CsvColumns } from './csvRow';
import type { ColumnMapping, CsvHeader } from './findHeader';
import { unescapeFormula } from './formulas';
import type { TextFile } from './openFiles';
import { parseRecords } from './parseRecords';
import type { Progress } from './progress';

const MAX_ROW_COUNT = 500_000;
const RECORDS_PER_CHECKPOINT = 100;

/** Visits the non-blank rows below `header`. A row keeps only the mapped cells, which bounds memory. */
export async function readRows<Field extends string>(
  { fileName, text }: TextFile,
  { header, mapping }: { header: CsvHeader; mapping: ColumnMapping<Field> },
  progress: Progress,
  visit: (row: CsvRow<Field>) => void,
): Promise<void> {
  const fields = (Object.keys(mapping) as Field[]).filter((field) => mapping[field] !== undefined);
  const columnIndexes = fields.map((field) => mapping[field] ?? -1);
  const columns: CsvColumns<Field> = {
    fileName,
    cellIndexes: new Map(fields.map((field, cellIndex) => [field, cellIndex])),
    headers: columnIndexes.map((index) => header.cells[index] ?? ''),
  };

  let previousCells: string[] = [];
  let recordCount = 0;
  let rowCount = 0;
  for (const { lineNumber, cells, endOffset, quoteError } of parseRecords(text, header.delimiter)) {
    recordCount += 1;
    if (recordCount % RECORDS_PER_CHECKPOINT === 0) await progress.report(endOffset / text.length);
    if (lineNumber <= header.lineNumber) continue;
    if (quoteError === 'misplaced') throw new CsvError('brokenQuotes', { fileName, lineNumber });
    if (quoteError === 'unclosed') throw new CsvError('truncatedFile', { fileName, lineNumber });
    // Exports that were pasted together repeat their header.
    if (!cells.some(Boolean) || cells.every((cell, index) => cell === header.cells[index]))
      continue;

    const isCutOff =
      endOffset >= text.length && cells.length < header.cells.length && !/[\r\n]$/.test(text);
    if (isCutOff) throw new CsvError('truncatedFile', { fileName, lineNumber });
    rowCount += 1;
    if (rowCount > MAX_ROW_COUNT) {
      throw new CsvError('tooManyRows', { fileName, expected: MAX_ROW_COUNT.toLocaleString('en') });
    }

    const mappedCells = columnIndexes.map((columnIndex, cellIndex) => {
      const cell = unescapeFormula(cells[columnIndex] ?? '');
      // The lines of an order repeat most of their cells. Equal cells share one string.
      const previousCell = previousCells[cellIndex];
      return cell === previousCell ? previousCell : cell;
    });
    previousCells = mappedCells;
    const hasExtraCells = cells.slice(header.cells.length).some(Boolean);
    const hasOnlyFirstCell = !cells.some((cell, index) => index > 0 && cell !== '');
    visit(new CsvRow(columns, lineNumber, mappedCells, hasExtraCells, hasOnlyFirstCell));
  }
}
