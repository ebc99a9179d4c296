/** Finds a file's delimiter and header row, and the columns that a layout names. */
import { maxBy } from 'es-toolkit/array/maxBy';
import { memoize } from 'es-toolkit/function/memoize';

import { CsvError, type CsvProblemCode } from './csvProblem';
import type { TextFile } from './openFiles';
import { DELIMITERS, parseRecords, type CsvRecord, type Delimiter } from './parseRecords';

const MAX_PREAMBLE_ROW_COUNT = 100;
const MAX_PREAMBLE_LENGTH = 65_536;

export interface CsvHeader extends CsvRecord {
  delimiter: Delimiter;
}

/** The 0-based column of each field. A field without a column reads as empty. */
export type ColumnMapping<Field extends string> = Partial<Record<Field, number>>;

/** The headers under which each field can appear, in order of preference. */
export type ColumnNames<Field extends string> = Partial<Record<Field, readonly string[]>>;

export interface CsvLayout<Field extends string> {
  requiredColumns: ColumnNames<Field>;
  optionalColumns: ColumnNames<Field>;
}

/** Removes what does not distinguish headers or keywords: case, width, spacing and punctuation. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\-.:()*・]/g, '');
}

/** Returns the first non-blank rows of `file`, as each delimiter splits them. */
export function listHeaderCandidates({ fileName, text }: TextFile): [CsvHeader, ...CsvHeader[]] {
  const preamble = text.slice(0, MAX_PREAMBLE_LENGTH);
  const [firstCandidate, ...otherCandidates] = DELIMITERS.flatMap((delimiter) => {
    const candidates: CsvHeader[] = [];
    for (const record of parseRecords(preamble, delimiter)) {
      if (record.cells.some(Boolean)) candidates.push({ ...record, delimiter });
      if (candidates.length === MAX_PREAMBLE_ROW_COUNT) break;
    }
    return candidates;
  });
  if (!firstCandidate) throw new CsvError('emptyFile', { fileName });
  return [firstCandidate, ...otherCandidates];
}

/**
 * Returns the layout that `file` has, with the first row that holds its required columns.
 *
 * @throws CsvError `missingColumn` when a row holds most of them, and otherwise `unknownFileCode`.
 */
export function findLayout<Layout extends CsvLayout<string>>(
  file: TextFile,
  layouts: readonly Layout[],
  unknownFileCode: CsvProblemCode,
): { layout: Layout; header: CsvHeader; mapping: ColumnMapping<string> } {
  const { fileName } = file;
  const normalizeName = memoize(normalizeLabel);
  const matches = listHeaderCandidates(file).flatMap((header) => {
    const labels = new Set(header.cells.map(normalizeLabel));
    return layouts.map((layout) => {
      const columns = Object.values(layout.requiredColumns);
      const missingColumns = columns.filter(
        (names) => !names?.some((name) => labels.has(normalizeName(name))),
      );
      return { layout, header, missingColumns, score: 1 - missingColumns.length / columns.length };
    });
  });
  const bestMatch = maxBy(matches, (match) => match.score);
  if (!bestMatch || bestMatch.score <= 0.5) throw new CsvError(unknownFileCode, { fileName });

  const { layout, header, missingColumns } = bestMatch;
  const location = { fileName, lineNumber: header.lineNumber };
  const missingName = missingColumns[0]?.[0];
  if (missingName) throw new CsvError('missingColumn', { ...location, column: missingName });

  const mapping = mapColumns(header, { ...layout.requiredColumns, ...layout.optionalColumns });
  const labels = header.cells.map(normalizeLabel);
  for (const [index, label] of labels.entries()) {
    if (Object.values(mapping).includes(index) && labels.lastIndexOf(label) !== index) {
      throw new CsvError('duplicateColumn', { ...location, column: header.cells[index] });
    }
  }
  return { layout, header, mapping };
}

export function mapColumns<Field extends string>(
  header: CsvHeader,
  columnNames: ColumnNames<Field>,
): ColumnMapping<Field> {
  const labels = header.cells.map(normalizeLabel);
  const mapping: ColumnMapping<Field> = {};
  for (const field in columnNames) {
    const columnIndex = columnNames[field]
      ?.map((name) => labels.indexOf(normalizeLabel(name)))
      .find((index) => index !== -1);
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  return mapping;
}
