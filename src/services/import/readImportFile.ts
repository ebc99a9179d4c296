/** Turns a picked file into rows, and the rules by which they are read. */
import type { PickedFile } from '../../platform/filePicker';
import { CellReader } from '../csv/cellReader';
import { CsvError } from '../csv/csvProblem';
import { findLayout, type ColumnMapping, type CsvHeader } from '../csv/findHeader';
import { NotationSamples } from '../csv/notationSamples';
import { decodeFile, openFiles, type TextFile } from '../csv/openFiles';
import type { CsvAnswers } from '../csv/preparation';
import type { Progress } from '../csv/progress';
import { readRows } from '../csv/readRows';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';
import {
  AMOUNT_FIELDS,
  DATE_FIELDS,
  type ImportField,
  type ImportRow,
  type ImportSource,
  type RecordType,
  type SpreadsheetMapping,
} from './importFields';
import { PRESETS, type Preset } from './presets';
import { findMissingFields, findSpreadsheetHeader } from './spreadsheetColumns';

export type ImportRequest = { file: PickedFile } & (
  | { source: Exclude<ImportSource, 'spreadsheet'> }
  | { source: 'spreadsheet'; recordType: RecordType; mapping: SpreadsheetMapping }
);

export interface ImportFile {
  fileName: string;
  source: ImportSource;
  /** `null` for a spreadsheet. */
  preset: Preset | null;
  recordType: RecordType;
  rows: ImportRow[];
  reader: CellReader;
  /** For an address without a country. */
  defaultCountryCode: string;
}

/** Accepts a ZIP that holds one CSV file, which is how Shopify mails a large export. */
export async function openTextFile(pickedFile: PickedFile, answers: CsvAnswers): Promise<TextFile> {
  const [file, ...otherFiles] = await openFiles([pickedFile]);
  if (!file || otherFiles.length > 0) {
    throw new CsvError('severalFiles', { fileName: pickedFile.name });
  }
  return decodeFile(file, answers);
}

export async function readImportFile(
  context: ServiceContext,
  request: ImportRequest,
  answers: CsvAnswers,
  progress: Progress,
): Promise<ImportFile> {
  const file = await openTextFile(request.file, answers);
  const { fileName } = file;
  const { source } = request;
  const preset = source === 'spreadsheet' ? null : PRESETS[source];
  const { recordType, ...columns } = findColumns(file, request);
  const rows: ImportRow[] = [];
  const samples = new NotationSamples<ImportField>(DATE_FIELDS, AMOUNT_FIELDS);
  await readRows<ImportField>(file, columns, progress, (row) => {
    rows.push(row);
    samples.addRow(row);
  });
  if (rows.length === 0) throw new CsvError('emptyFile', { fileName });

  const dateOrder = answers.dateOrder ?? samples.findDateOrder(preset?.dateOrder);
  const settings = await getSettings(context);
  const defaults = {
    currency: preset?.currency ?? settings.currency,
    decimalSeparator: context.locale.decimalSeparator,
  };
  const reader = new CellReader({ ...samples.findAmountNotation(defaults), dateOrder });
  const defaultCountryCode = preset?.countryCode ?? settings.senderCountryCode;
  return { fileName, source, preset, recordType, rows, reader, defaultCountryCode };
}

function findColumns(
  file: TextFile,
  request: ImportRequest,
): { recordType: RecordType; header: CsvHeader; mapping: ColumnMapping<ImportField> } {
  if (request.source === 'spreadsheet') {
    const { recordType, mapping } = request;
    const missingFields = findMissingFields(recordType, mapping);
    if (missingFields.length > 0) {
      throw new RangeError(`mapping lacks the required fields ${missingFields.join(', ')}`);
    }
    return { recordType, mapping, header: findSpreadsheetHeader(file) };
  }
  const { layouts } = PRESETS[request.source];
  const { layout, header, mapping } = findLayout(file, layouts, 'wrongSource');
  if (layout.refusal) throw new CsvError(layout.refusal, { fileName: file.fileName });
  return { recordType: layout.recordType, header, mapping };
}
