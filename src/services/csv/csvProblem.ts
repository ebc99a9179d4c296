/** Why a file or a row cannot be used. `i18n/<language>/csvProblems.ts` has a text for each code. */

export type CsvProblemCode =
  // The selection
  | 'unreadableFile'
  | 'fileTooLarge'
  | 'tooManyRows'
  | 'damagedZip'
  | 'notCsv'
  | 'severalFiles'
  | 'missingFile'
  | 'duplicateFile'
  // One file
  | 'wrongEncoding'
  | 'emptyFile'
  | 'notBackup'
  | 'wrongSource'
  | 'etsyOrdersExport'
  | 'missingColumn'
  | 'duplicateColumn'
  | 'truncatedFile'
  | 'brokenQuotes'
  | 'ambiguousDate'
  | 'currencyDiffers'
  // One row
  | 'extraCells'
  | 'totalsRow'
  | 'missingValue'
  | 'invalidValue'
  | 'textTooLong'
  | 'invalidAmount'
  | 'amountTooLarge'
  | 'invalidQuantity'
  | 'invalidDate'
  | 'invalidCurrency'
  | 'mixedCurrencies'
  | 'duplicateId'
  | 'missingReference'
  | 'itemCountDiffers'
  | 'paymentCountDiffers'
  | 'roundedOrderKey'
  | 'conflictingValues'
  | 'tooManyItems'
  | 'noShippedStatus'
  | 'noCancelledStatus'
  | 'orderRejected'
  | 'totalDiffers';

/** Every problem has every property, so it can be passed whole as the parameters of its text. */
export type CsvProblem = {
  code: CsvProblemCode;
  fileName: string;
  /** 1-based, as in a text editor; `null` when the problem concerns the whole file. */
  lineNumber: number | null;
  /** The column's header as the file spells it. */
  column: string;
  /** What the file contains. */
  value: string;
  /** What would have been accepted: a limit, an example, a currency or a file name. */
  expected: string;
};

export type CsvProblemDetails = Pick<CsvProblem, 'fileName'> & Partial<Omit<CsvProblem, 'code'>>;

export function createProblem(code: CsvProblemCode, details: CsvProblemDetails): CsvProblem {
  return { code, lineNumber: null, column: '', value: '', expected: '', ...details };
}

export class CsvError extends Error {
  readonly problem: CsvProblem;

  constructor(code: CsvProblemCode, details: CsvProblemDetails) {
    super(`${code} in ${details.fileName}, lineNumber ${details.lineNumber ?? 'unknown'}`);
    this.name = 'CsvError';
    this.problem = createProblem(code, details);
  }
}
