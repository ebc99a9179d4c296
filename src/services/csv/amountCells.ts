/** Amounts as spreadsheets write them: with currency symbols, grouping and either decimal mark. */
import type { MinorUnits } from '../../domain/entities';
import { CURRENCIES, parseAmount, type AmountNotation } from '../../domain/money';
import { normalizeLabel } from './findHeader';

/** The currencies that each symbol can mean. The first applies when the shop's is not among them. */
const SYMBOL_CURRENCIES = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD HKD SGD TWD MXN ARS CLP COP UYU DOP JMD TTD BBD BSD FJD XCD',
    US$: 'USD',
    CA$: 'CAD',
    C$: 'CAD',
    AU$: 'AUD',
    A$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    NT$: 'TWD',
    S$: 'SGD',
    R$: 'BRL',
    '€': 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    // Shift_JIS stores the yen sign in the backslash's byte.
    '\\': 'JPY',
    円: 'JPY',
    元: 'CNY TWD',
    '₩': 'KRW',
    '₹': 'INR',
    '₪': 'ILS',
    '₱': 'PHP',
    '₺': 'TRY',
    '₴': 'UAH',
    '₫': 'VND',
    '฿': 'THB',
    KR: 'SEK NOK DKK ISK',
    ZŁ: 'PLN',
    KČ: 'CZK',
  }).map(([symbol, currencies]) => [symbol, currencies.split(' ')]),
);

const MAX_AMOUNT_LENGTH = 40;
const PLAIN_NUMBER = /^[\d.,]+$/;
const EXPONENT_NUMBER = /^(\d)(?:([.,])(\d+))?e([+-]\d\d?)$/i;
const DECORATED_NUMBER = /^(-?) *([^\d\s.,-]*) *(-?)([\d.,'’ ]*?) *([^\d\s.,-]*)$/;

export interface AmountCell {
  /** The digits with their separators. */
  numberText: string;
  isNegative: boolean;
  /** The currencies that the cell's symbol or code can mean; `null` when it has neither. */
  currencies: readonly string[] | null;
}

/** Returns the currencies that a symbol or an ISO 4217 code can mean; none for any other text. */
export function findCurrencies(symbol: string): readonly string[] {
  const upperCaseSymbol = normalizeLabel(symbol).toUpperCase();
  if (CURRENCIES.includes(upperCaseSymbol)) return [upperCaseSymbol];
  return SYMBOL_CURRENCIES.get(upperCaseSymbol) ?? [];
}

/** Returns `null` when `text` has anything besides a number, a minus sign and a currency. */
export function splitAmountCell(text: string): AmountCell | null {
  // No amount is this long, and the patterns backtrack on long runs of spaces or zeros.
  if (text.length > MAX_AMOUNT_LENGTH) return null;
  if (PLAIN_NUMBER.test(text)) return { numberText: text, isNegative: false, currencies: null };

  if (EXPONENT_NUMBER.test(text)) return splitAmountCell(expandExponent(text));

  const match = DECORATED_NUMBER.exec(text.normalize('NFKC').replace('−', '-'));
  if (!match) return null;
  const [, outerSign, prefix, innerSign, numberText = '', suffix] = match;
  const symbol = suffix || prefix;
  const currencies = symbol ? findCurrencies(symbol) : null;
  if (currencies?.length === 0) return null;

  const hasSign = Boolean(outerSign || innerSign);
  // The accounting format of spreadsheets shows zero as a dash.
  if (hasSign && numberText === '') return { numberText: '0', isNegative: false, currencies };
  return { numberText, isNegative: hasSign, currencies };
}

/** Rewrites `1.25E+01` as `12.5000`. The four or more decimals cannot be a thousands group. */
function expandExponent(text: string): string {
  const [, digit = '', separator = '.', fraction = '', exponent] = EXPONENT_NUMBER.exec(text) ?? [];
  const integerLength = Math.max(1, Number(exponent) + 1);
  const leadingZeros = '0'.repeat(Math.max(0, -Number(exponent)));
  const digits = (leadingZeros + digit + fraction).padEnd(integerLength + 4, '0');
  return digits.slice(0, integerLength) + separator + digits.slice(integerLength);
}

/** Returns the decimal separator that `numberText` proves, or `null` when it proves none. */
export function findDecimalSeparator(numberText: string, decimalCount: number): '.' | ',' | null {
  const [, separator, digits] = /([.,])(\d+)$/.exec(numberText) ?? [];
  if (!separator) return null;
  const canBeGroup = digits?.length === 3 && decimalCount < 3;
  if (!canBeGroup) return separator === ',' ? ',' : '.';
  const isGroup = decimalCount === 0 || numberText.split(separator).length > 2;
  if (!isGroup) return null;
  return separator === ',' ? '.' : ',';
}

export function parseNumberText(numberText: string, notation: AmountNotation): MinorUnits | null {
  // `1500.00` is a valid yen amount. Three digits are never trimmed: they may be a thousands group.
  const trimmedText = numberText.replace(
    /([.,])(\d\d?|\d{4,})$/,
    (_match, separator: string, digits: string) => separator + digits.replace(/0+$/, ''),
  );
  return parseAmount(trimmedText, notation);
}
