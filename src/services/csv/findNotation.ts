/** Decides how a file writes dates and amounts, from all of its rows together. */
import { getDecimalCount, type AmountNotation } from '../../domain/money';
import { findCurrencies, findDecimalSeparator, splitAmountCell } from './amountCells';
import type { CsvRow } from './csvRow';
import { DATE_ORDERS, dependsOnDateOrder, parseDate, type DateOrder } from './parseDate';
import { UnansweredQuestionError } from './preparation';
import type { Progress } from './progress';

export interface AmountDefaults {
  currency: string;
  decimalSeparator: AmountNotation['decimalSeparator'];
}

/**
 * Returns the one order under which all the dates in `fields` exist, or `usualOrder` unless the
 * dates prove another.
 *
 * @throws UnansweredQuestionError when the dates allow several readings, or contradict each other.
 */
export async function findDateOrder<Field extends string>(
  rows: readonly CsvRow<Field>[],
  { fields, usualOrder }: { fields: readonly Field[]; usualOrder?: DateOrder },
  progress: Progress,
): Promise<DateOrder> {
  const samples = new Map<string, { row: CsvRow<Field>; field: Field; orders: DateOrder[] }>();
  await progress.forEach(rows, (row) => {
    for (const field of fields) {
      const text = row.getText(field);
      if (text === '' || samples.has(text) || !dependsOnDateOrder(text)) continue;
      const orders = DATE_ORDERS.filter((order) => parseDate(text, order));
      // A date that exists in no order is an error of its row, and says nothing about the file.
      if (orders.length > 0) samples.set(text, { row, field, orders });
    }
  });

  const sampleList = [...samples.values()];
  const consistentOrders = DATE_ORDERS.filter((order) =>
    sampleList.every((sample) => sample.orders.includes(order)),
  );
  const candidates = consistentOrders.length > 0 ? consistentOrders : [...DATE_ORDERS];
  if (usualOrder && candidates.includes(usualOrder)) return usualOrder;

  const choiceLists = [...samples].map(([text, { row, field, orders }]) => ({
    row,
    field,
    choices: orders.flatMap((dateOrder) => {
      const date = candidates.includes(dateOrder) && parseDate(text, dateOrder)?.calendarDate;
      return date ? { dateOrder, date } : [];
    }),
  }));
  const ambiguous = choiceLists.find(
    ({ choices }) => new Set(choices.map((choice) => choice.date)).size > 1,
  );
  if (ambiguous) {
    const { problem } = ambiguous.row.createError('ambiguousDate', ambiguous.field);
    throw new UnansweredQuestionError({ kind: 'dateOrder', problem, choices: ambiguous.choices });
  }
  // Every date has one reading. Where they contradict each other, the rows unlike the first fail.
  return choiceLists[0]?.choices[0]?.dateOrder ?? 'yearFirst';
}

/**
 * Returns the currency that the rows state, by a `currency` field or by symbols in `fields`, and
 * the decimal separator that the amounts prove. Each falls back to its value in `defaults`.
 */
export async function findAmountNotation<Field extends string>(
  rows: readonly CsvRow<Field | 'currency'>[],
  fields: readonly Field[],
  defaults: AmountDefaults,
  progress: Progress,
): Promise<AmountNotation & { currency: string }> {
  const currencyTexts = new Set<string>();
  const amountTexts = new Set<string>();
  await progress.forEach(rows, (row) => {
    currencyTexts.add(row.getText('currency'));
    for (const field of fields) amountTexts.add(row.getText(field));
  });
  const cells = [...amountTexts].flatMap((text) => splitAmountCell(text) ?? []);

  const codedCurrencies = [...currencyTexts].flatMap(findCurrencies);
  const currencies =
    codedCurrencies.length > 0 ? codedCurrencies : cells.flatMap((cell) => cell.currencies ?? []);
  const currency = currencies.includes(defaults.currency)
    ? defaults.currency
    : (currencies[0] ?? defaults.currency);

  const decimalCount = getDecimalCount(currency);
  const separators = cells.map((cell) => findDecimalSeparator(cell.numberText, decimalCount));
  const decimalSeparator = separators.find(Boolean) ?? defaults.decimalSeparator;
  return { currency, decimalCount, decimalSeparator };
}
