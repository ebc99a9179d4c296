/** Conversion between text and integer minor units. No amount is parsed through a float. */
import currencyCodes from 'currency-codes';

import type { MinorUnits } from './entities';

export const MAX_AMOUNT: MinorUnits = 99_999_999;

export interface AmountNotation {
  decimalCount: number;
  decimalSeparator: '.' | ',';
}

/**
 * Returns the currency's ISO 4217 exponent. `Intl` is not consulted: its answer differs between
 * operating system versions, and two devices must agree on what a stored integer means.
 */
export function getDecimalCount(currency: string): number {
  const record = currencyCodes.code(currency);
  if (!record) throw new RangeError(`currency must be an ISO 4217 code, received "${currency}"`);
  return record.digits;
}

/** ISO 4217 codes for accounting units, precious metals and testing. */
const NON_CIRCULATING_CODE = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES: readonly string[] = currencyCodes
  .codes()
  .filter((code) => !NON_CIRCULATING_CODE.test(code));

/** Digits with or without thousands separators. Groups of two occur in Indian notation. */
const INTEGER_PART = /^(\d*|[1-9]\d{0,2}([.,' ])(\d{2,3}\2)*\d{3})$/;

/**
 * Parses a non-negative typed amount, or returns `null` when `text` is not one or has more than
 * `decimalCount` decimals. The other of `.` and `,` is accepted as the decimal separator where it
 * cannot be a thousands separator, because number pads do not always follow the locale.
 */
export function parseAmount(text: string, notation: AmountNotation): MinorUnits | null {
  const normalizedText = text.normalize('NFKC').replaceAll('’', "'").trim();
  if (!/\d/.test(normalizedText)) return null;

  const separator = findDecimalSeparator(normalizedText, notation);
  const [integerPart = '', fractionPart = '', ...otherParts] = normalizedText.split(separator);
  const isValid =
    otherParts.length === 0 &&
    INTEGER_PART.test(integerPart) &&
    /^\d*$/.test(fractionPart) &&
    fractionPart.length <= notation.decimalCount;
  if (!isValid) return null;

  return Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(notation.decimalCount, '0'));
}

function findDecimalSeparator(text: string, { decimalSeparator }: AmountNotation): string {
  if (text.includes(decimalSeparator) || INTEGER_PART.test(text)) return decimalSeparator;
  return decimalSeparator === '.' ? ',' : '.';
}

/** Formats a non-negative amount without symbol or grouping, such as `1234.50`. */
export function formatPlainAmount(amount: MinorUnits, notation: AmountNotation): string {
  const { decimalCount, decimalSeparator } = notation;
  if (decimalCount === 0) return String(amount);
  const digits = String(amount).padStart(decimalCount + 1, '0');
  return digits.slice(0, -decimalCount) + decimalSeparator + digits.slice(-decimalCount);
}
