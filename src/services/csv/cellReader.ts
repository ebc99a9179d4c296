import { memoize } from 'es-toolkit/function/memoize';

import { toLocalTimestamp } from '../../domain/dates';
import { createDeadlineOnDate } from '../../domain/deadlines';
import type { MinorUnits, Timestamp } from '../../domain/entities';
import { MAX_QUANTITY, quantitySchema } from '../../domain/fieldSchemas';
import { formatPlainAmount, MAX_AMOUNT, type AmountNotation } from '../../domain/money';
import { findCurrencies, parseNumberText, splitAmountCell } from './amountCells';
import type { CsvRow } from './csvRow';
import { normalizeLabel } from './findHeader';
import { parseDate, type DateOrder, type ParsedDate } from './parseDate';

/** A date without a time is stored at local noon, which is the same day in nearby time zones. */
const DEFAULT_HOUR = 12;

const TRUE_WORDS = new Set(['true', 'yes', '1', 'はい', 'wahr', 'vrai', 'verdadero']);
const FALSE_WORDS = new Set(['false', 'no', '0', 'いいえ', 'falsch', 'faux', 'falso']);

export interface CsvNotation extends AmountNotation {
  currency: string;
  dateOrder: DateOrder;
}

interface AmountOptions {
  maxAmount?: MinorUnits;
  /** Discounts are written with and without a minus sign. */
  ignoresSign?: boolean;
}

/** Reads typed values in one file's notation. Each method throws `CsvError` for an empty cell. */
export class CellReader {
  // Files repeat their dates, and time zone arithmetic is slow without a JIT.
  readonly getDeadlineOnDate = memoize(createDeadlineOnDate);
  private readonly getNoonOnDate = memoize((date: string) => toLocalTimestamp(date, DEFAULT_HOUR));
  // Files also repeat their amounts and days, so each distinct text is parsed once.
  private readonly parseAmountCell = memoize((text: string) => {
    const cell = splitAmountCell(text);
    return { cell, amount: cell && parseNumberText(cell.numberText, this.notation) };
  });
  private readonly parseDayCell = memoize((text: string) =>
    parseDate(text, this.notation.dateOrder),
  );

  constructor(readonly notation: CsvNotation) {}

  /** Checks the row's `currency` cell, if it has one, against the file's currency. */
  assertCurrency(row: CsvRow<'currency'>): void {
    const { currency } = this.notation;
    const text = row.getText('currency');
    if (text === '' || text === currency) return;
    const currencies = findCurrencies(text);
    if (currencies.length === 0) throw row.createError('invalidCurrency', 'currency');
    if (!currencies.includes(currency)) {
      throw row.createError('mixedCurrencies', 'currency', currency);
    }
  }

  readAmount<Field extends string>(
    row: CsvRow<Field>,
    field: Field,
    { maxAmount = MAX_AMOUNT, ignoresSign = false }: AmountOptions = {},
  ): MinorUnits {
    const { notation } = this;
    const { cell, amount } = this.parseAmountCell(getRequiredText(row, field));
    if (cell?.currencies?.includes(notation.currency) === false) {
      throw row.createError('mixedCurrencies', field, notation.currency);
    }
    if (amount === null || (cell?.isNegative && amount > 0 && !ignoresSign)) {
      throw row.createError('invalidAmount', field, formatPlainAmount(1250, notation));
    }
    if (amount > maxAmount) {
      throw row.createError('amountTooLarge', field, formatPlainAmount(maxAmount, notation));
    }
    return amount;
  }

  readOptionalAmount<Field extends string>(
    row: CsvRow<Field>,
    field: Field,
    options?: AmountOptions,
  ): MinorUnits | null {
    return row.getText(field) === '' ? null : this.readAmount(row, field, options);
  }

  readInteger<Field extends string>(row: CsvRow<Field>, field: Field): number {
    const integer = this.parseInteger(getRequiredText(row, field));
    if (integer === null) throw row.createError('invalidValue', field);
    return integer;
  }

  readQuantity<Field extends string>(row: CsvRow<Field>, field: Field): number {
    const { data } = quantitySchema.safeParse(this.parseInteger(getRequiredText(row, field)));
    if (data === undefined) throw row.createError('invalidQuantity', field, String(MAX_QUANTITY));
    return data;
  }

  readBoolean<Field extends string>(row: CsvRow<Field>, field: Field): boolean {
    const word = normalizeLabel(getRequiredText(row, field));
    if (!TRUE_WORDS.has(word) && !FALSE_WORDS.has(word))
      throw row.createError('invalidValue', field);
    return TRUE_WORDS.has(word);
  }

  readDate<Field extends string>(row: CsvRow<Field>, field: Field): ParsedDate {
    const text = getRequiredText(row, field);
    const hasTime = text.includes(':');
    const date = hasTime ? parseDate(text, this.notation.dateOrder) : this.parseDayCell(text);
    if (!date) throw row.createError('invalidDate', field);
    return date;
  }

  readTimestamp<Field extends string>(row: CsvRow<Field>, field: Field): Timestamp {
    const { calendarDate, timestamp } = this.readDate(row, field);
    return timestamp ?? this.getNoonOnDate(calendarDate);
  }

  readDeadline<Field extends string>(row: CsvRow<Field>, field: Field): Timestamp {
    const { calendarDate, timestamp } = this.readDate(row, field);
    return timestamp ?? this.getDeadlineOnDate(calendarDate);
  }

  private parseInteger(text: string): number | null {
    if (/^\d{1,9}$/.test(text)) return Number(text);
    const cell = splitAmountCell(text);
    if (!cell || cell.isNegative || cell.currencies) return null;
    const integer = parseNumberText(cell.numberText, { ...this.notation, decimalCount: 0 });
    return Number.isSafeInteger(integer) ? integer : null;
  }
}

function getRequiredText<Field extends string>(row: CsvRow<Field>, field: Field): string {
  const text = row.getText(field);
  if (text === '') throw row.createError('missingValue', field);
  return text;
}
