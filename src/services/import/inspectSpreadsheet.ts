import type { PickedFile } from '../../platform/filePicker';
import { shortenText } from '../csv/csvRow';
import { listHeaderCandidates } from '../csv/findHeader';
import { toPreparationResult, type CsvAnswers, type Preparation } from '../csv/preparation';
import type { RecordType, SpreadsheetMapping } from './importFields';
import { openTextFile } from './readImportFile';
import { findSpreadsheetHeader, suggestMapping } from './spreadsheetColumns';

const MAX_EXAMPLE_LENGTH = 40;

export interface SpreadsheetColumns {
  /** A mapping refers to these by index. `example` is the column's first value. */
  columns: { header: string; example: string }[];
  suggestedMappings: Record<RecordType, SpreadsheetMapping>;
}

/** Reads the top of a spreadsheet, so that the maker can map its columns for `prepareImport`. */
export async function inspectSpreadsheet(
  pickedFile: PickedFile,
  answers: CsvAnswers = {},
): Promise<Preparation<SpreadsheetColumns>> {
  try {
    const file = await openTextFile(pickedFile, answers);
    const header = findSpreadsheetHeader(file);
    const firstRows = listHeaderCandidates(file).filter(
      (row) => row.delimiter === header.delimiter && row.lineNumber > header.lineNumber,
    );
    const columns = header.cells.map((cell, index) => {
      const example = firstRows.map((row) => row.cells[index]).find(Boolean) ?? '';
      return { header: cell, example: shortenText(example, MAX_EXAMPLE_LENGTH) };
    });
    const suggestedMappings = {
      orders: suggestMapping(header, 'orders'),
      customers: suggestMapping(header, 'customers'),
      products: suggestMapping(header, 'products'),
    };
    return { kind: 'ready', plan: { columns, suggestedMappings } };
  } catch (error) {
    return toPreparationResult(error);
  }
}
