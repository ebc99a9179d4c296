import type { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TEXT_LENGTH,
  toValidationCode,
  type ValidationCode,
} from '../../domain/fieldSchemas';
import { CsvError, type CsvProblemCode } from './csvProblem';

const MAX_QUOTED_VALUE_LENGTH = 60;

const LENGTH_LIMITS: Partial<Record<ValidationCode, number>> = {
  nameTooLong: MAX_NAME_LENGTH,
  textTooLong: MAX_TEXT_LENGTH,
  notesTooLong: MAX_NOTES_LENGTH,
};

/** What all rows of a file share. `headers` and a row's cells have the same indexes. */
export interface CsvColumns<Field extends string> {
  fileName: string;
  cellIndexes: Pick<ReadonlyMap<Field, number>, 'get'>;
  headers: readonly string[];
}

/** One data row. Its errors carry the file name, the line and the column's header. */
export class CsvRow<Field extends string> {
  constructor(
    private readonly columns: CsvColumns<Field>,
    readonly lineNumber: number,
    private readonly cells: readonly string[],
    private readonly hasExtraCells: boolean,
    /** Every cell after the line's first is empty, mapped or not. */
    readonly hasOnlyFirstCell: boolean,
  ) {}

  hasColumn(field: Field): boolean {
    return this.columns.cellIndexes.get(field) !== undefined;
  }

  getText(field: Field): string {
    const index = this.columns.cellIndexes.get(field);
    return index === undefined ? '' : (this.cells[index] ?? '');
  }

  /** Values beyond the header mean that an unquoted delimiter has shifted the cells. */
  assertAligned(): void {
    if (this.hasExtraCells) throw this.createError('extraCells');
  }

  /** Validates `text`, which is the cell of `field` or was derived from it. */
  readText<Value>(field: Field, schema: z.ZodType<Value>, text = this.getText(field)): Value {
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    const maxLength = LENGTH_LIMITS[toValidationCode(result.error.issues[0]?.message)];
    if (maxLength) throw this.createError('textTooLong', field, String(maxLength));
    throw this.createError(text === '' ? 'missingValue' : 'invalidValue', field);
  }

  createError(code: CsvProblemCode, field?: Field, expected = ''): CsvError {
    const { fileName, cellIndexes, headers } = this.columns;
    const index = field === undefined ? undefined : cellIndexes.get(field);
    return new CsvError(code, {
      fileName,
      lineNumber: this.lineNumber,
      column: index === undefined ? (field ?? '') : headers[index],
      value: field === undefined ? '' : shortenText(this.getText(field), MAX_QUOTED_VALUE_LENGTH),
      expected,
    });
  }
}

/** Returns `text` cut to `maxLength` code points, the last of which is then an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const codePoints = [...text.slice(0, 2 * maxLength + 1)];
  if (codePoints.length <= maxLength) return text;
  return `${codePoints
    .slice(0, maxLength - 1)
    .join('')
    .trimEnd()}…`;
}
