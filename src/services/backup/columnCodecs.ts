/** How each type of field is written to a backup cell and read back. */
import { memoize } from 'es-toolkit/function/memoize';
import { FixedOffsetZone } from 'luxon';
import type { z } from 'zod';

import type { CalendarDate, MinorUnits, Timestamp } from '../../domain/entities';
import { shortTextSchema } from '../../domain/fieldSchemas';
import { formatPlainAmount } from '../../domain/money';
import type { CellReader } from '../csv/cellReader';
import type { CsvRow } from '../csv/csvRow';
import type { CsvValue } from '../csv/writeCsvZip';

export interface ColumnCodec<Value> {
  /** Set on the columns from which a file's notation is decided. */
  kind?: 'amount' | 'date';
  format(value: Value, decimalCount: number): CsvValue;
  read(row: CsvRow<string>, column: string, reader: CellReader): Value;
}

function formatAsIs(value: CsvValue): CsvValue {
  return value;
}

export function createTextCodec<Text extends string>(schema: z.ZodType<Text>): ColumnCodec<Text> {
  return { format: formatAsIs, read: (row, column) => row.readText(column, schema) };
}

/** `null` is an empty cell. */
export function createNullableCodec<Value>(codec: ColumnCodec<Value>): ColumnCodec<Value | null> {
  return {
    kind: codec.kind,
    format: (value, decimalCount) => (value === null ? null : codec.format(value, decimalCount)),
    read: (row, column, reader) =>
      row.getText(column) === '' ? null : codec.read(row, column, reader),
  };
}

/** An id becomes the name of a cloud record, which limits its characters and length. */
const ID_PATTERN = /^[a-z\d][\w-]{0,99}$/i;

export const idCodec: ColumnCodec<string> = {
  format: formatAsIs,
  read(row, column) {
    const id = row.getText(column);
    if (ID_PATTERN.test(id)) return id;
    throw row.createError(id === '' ? 'missingValue' : 'invalidValue', column);
  },
};

export const booleanCodec: ColumnCodec<boolean> = {
  format: formatAsIs,
  read: (row, column, reader) => reader.readBoolean(row, column),
};

export const integerCodec: ColumnCodec<number> = {
  format: formatAsIs,
  read: (row, column, reader) => reader.readInteger(row, column),
};

export const quantityCodec: ColumnCodec<number> = {
  format: formatAsIs,
  read: (row, column, reader) => reader.readQuantity(row, column),
};

export const amountCodec: ColumnCodec<MinorUnits> = {
  kind: 'amount',
  format: (amount, decimalCount) =>
    formatPlainAmount(amount, { decimalCount, decimalSeparator: '.' }),
  read: (row, column, reader) => reader.readAmount(row, column),
};

/** An imported payment equals its order's total, which can exceed the limit of a single amount. */
export const totalCodec: ColumnCodec<MinorUnits> = {
  ...amountCodec,
  read: (row, column, reader) =>
    reader.readAmount(row, column, { maxAmount: Number.MAX_SAFE_INTEGER }),
};

export const calendarDateCodec: ColumnCodec<CalendarDate> = {
  kind: 'date',
  format: formatAsIs,
  read: (row, column, reader) => reader.readDate(row, column).calendarDate,
};

/**
 * ISO 8601 in the device's offset, so that a spreadsheet shows the day that the app shows. A luxon
 * `DateTime` for each cell would take seconds without a JIT.
 */
function formatLocalTimestamp(timestamp: Timestamp): string {
  const offsetMinutes = -Math.trunc(new Date(timestamp).getTimezoneOffset());
  const localTime = new Date(timestamp + offsetMinutes * 60_000).toISOString().slice(0, -1);
  return localTime + formatOffset(offsetMinutes);
}

const formatOffset = memoize((offsetMinutes: number) =>
  offsetMinutes === 0 ? 'Z' : FixedOffsetZone.instance(offsetMinutes).formatOffset(0, 'short'),
);

export const timestampCodec: ColumnCodec<Timestamp> = {
  kind: 'date',
  format: formatLocalTimestamp,
  read: (row, column, reader) => reader.readTimestamp(row, column),
};

export const deadlineCodec: ColumnCodec<Timestamp> = {
  ...timestampCodec,
  read: (row, column, reader) => reader.readDeadline(row, column),
};

/**
 * An empty cell is the automatic honorific, and `(none)` is no honorific. An honorific that itself
 * reads `(none)` gains a pair of parentheses.
 */
export const honorificCodec = createNullableCodec<string>({
  format(honorific) {
    if (honorific === '') return '(none)';
    return /^\(+none\)+$/.test(honorific) ? `(${honorific})` : honorific;
  },
  read(row, column) {
    const text = row.getText(column);
    if (text === '(none)') return '';
    return /^\(\(+none\)+\)$/.test(text)
      ? text.slice(1, -1)
      : row.readText(column, shortTextSchema);
  },
});
