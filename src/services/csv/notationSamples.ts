/** Decides how a file writes dates and amounts, from all of its rows together. */
import { getDecimalCount, type AmountNotation } from '../../domain/money';
import { findCurrencies, findDecimalSeparator, splitAmountCell } from './amountCells';
import type { CsvRow } from './csvRow';
import { DATE_ORDERS, dependsOnDateOrder, parseDate, type DateOrder } from './parseDate';
import { UnansweredQuestionError } from './preparation';

export interface AmountDefaults {
  currency: string;
  decimalSeparator: AmountNotation['decimalSeparator'];
}

interface DateSample<Field extends string> {
  row: CsvRow<Field>;
  field: Field;
  /** The orders under which the date exists. */
  orders: DateOrder[];
}

/** The distinct dates, amounts and currencies of a file. Add every row before asking. */
export class NotationSamples<Field extends string> {
  private readonly dateSamples = new Map<string, DateSample<Field>>();
  private readonly amountTexts = new Set<string>();
  private readonly currencyTexts = new Set<string>();

  constructor(
    private readonly dateFields: readonly Field[],
    private readonly amountFields: readonly Field[],
  ) {}

  addRow(row: CsvRow<Field | 'currency'>): void {
    this.currencyTexts.add(row.getText('currency'));
    for (const field of this.amountFields) this.amountTexts.add(row.getText(field));
    for (const field of this.dateFields) {
      const text = row.getText(field);
      if (text === '' || this.dateSamples.has(text) || !dependsOnDateOrder(text)) continue;
      const orders = DATE_ORDERS.filter((order) => parseDate(text, order));
      // A date that exists in no order is an error of its row, and says nothing about the file.
      if (orders.length > 0) this.dateSamples.set(text, { row, field, orders });
    }
  }

  /**
   * Returns the one order under which all the dates exist, or `usualOrder` unless the dates prove
   * another.
   *
   * @throws UnansweredQuestionError when the dates allow several readings, or contradict each other.
   */
  findDateOrder(usualOrder?: DateOrder): DateOrder {
    const samples = [...this.dateSamples.values()];
    const consistentOrders = DATE_ORDERS.filter((order) =>
      samples.every((sample) => sample.orders.includes(order)),
    );
    const candidates = consistentOrders.length > 0 ? consistentOrders : [...DATE_ORDERS];
    if (usualOrder && candidates.includes(usualOrder)) return usualOrder;

    const choiceLists = [...this.dateSamples].map(([text, { row, field, orders }]) => ({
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
   * Returns the currency that the rows state, by a `currency` field or by symbols in the amounts,
   * and the decimal separator that the amounts prove. Each falls back to its value in `defaults`.
   */
  findAmountNotation(defaults: AmountDefaults): AmountNotation & { currency: string } {
    const cells = [...this.amountTexts].flatMap((text) => splitAmountCell(text) ?? []);
    const codedCurrencies = [...this.currencyTexts].flatMap(findCurrencies);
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
}
