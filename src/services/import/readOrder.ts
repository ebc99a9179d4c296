/** Reads one order from its rows. Any problem throws `CsvError`, which rejects the whole order. */
import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { DAY_MS } from '../../domain/dates';
import type {
  CalendarDate,
  MinorUnits,
  Order,
  Status,
  SyncedRow,
  Timestamp,
} from '../../domain/entities';
import {
  MAX_ITEM_COUNT,
  MAX_NAME_LENGTH,
  notesSchema,
  shortTextSchema,
} from '../../domain/fieldSchemas';
import type { CustomerInput } from '../../domain/inputs';
import { formatPlainAmount } from '../../domain/money';
import { calculateOrderTotal } from '../../domain/orderTotal';
import { isShippedStatus } from '../../domain/statuses';
import type { CsvProblem } from '../csv/csvProblem';
import { shortenText } from '../csv/csvRow';
import { normalizeLabel } from '../csv/findHeader';
import { getCleanLine, getCleanText, removeNumberFormat } from './cellText';
import { findRowWith, getFirstText, type OrderRows } from './groupOrderRows';
import type { ImportField, ImportRow } from './importFields';
import { findOrderStatus } from './orderStatus';
import { readCustomer } from './readCustomer';
import type { ImportFile } from './readImportFile';
import { readOrderItem, type ImportedItem } from './readOrderItem';

const MAX_LEAD_TIME_DAYS = 3650;

/** What a spreadsheet makes of a long number: `4.86355E+09`. */
const ROUNDED_NUMBER = /^\d[.,]?\d*e\+\d+$/i;

const TAX_FIELDS = ['tax', 'valueAddedTax'] as const;

const PAID_LABEL = /^(paid|partiallyrefunded)$/;

export interface ImportedOrder {
  /** The source's order number; empty when a spreadsheet has none. */
  key: string;
  fields: Omit<Order, keyof SyncedRow | 'customerId'>;
  items: ImportedItem[];
  customer: CustomerInput | null;
  total: MinorUnits;
  omittedTax: MinorUnits;
  /** `null` when the order is unpaid, cancelled or free. */
  paymentDate: CalendarDate | null;
  /** Set when the file's own total disagrees with its lines. */
  notice: CsvProblem | null;
}

export function readOrder(
  file: ImportFile,
  rows: OrderRows,
  statuses: readonly Status[],
): ImportedOrder {
  const { reader, preset } = file;
  for (const row of rows) assertValidRow(file, row);
  const surplusRow = rows[MAX_ITEM_COUNT];
  if (surplusRow) throw surplusRow.createError('tooManyItems', undefined, String(MAX_ITEM_COUNT));

  const dateRow = findRowWith(rows, 'orderDate') ?? rows[0];
  const createdAt = reader.readTimestamp(dateRow, 'orderDate');
  const orderDate =
    readSharedValue(rows, 'orderDate', (row) => reader.readDate(row, 'orderDate').calendarDate) ??
    '';
  const items = rows.map((row) => readOrderItem(file, row));
  const shippingFee = readSharedAmount(file, rows, 'shippingFee');
  const discount = readSharedAmount(file, rows, 'discount');
  const total = calculateOrderTotal({ items, shippingFee, discount });

  const status = findOrderStatus(rows, statuses, { matchesNames: !preset });
  const shippedRow = findRowWith(rows, 'shippedDate');
  const shippedAt = shippedRow ? reader.readTimestamp(shippedRow, 'shippedDate') : createdAt;
  const isCancelled = status.isFinished && !status.countsAsSales;
  const keyText = getFirstText(rows, 'orderKey');
  const key = preset ? removeNumberFormat(keyText) : keyText;
  const trackingRow = findRowWith(rows, 'trackingNumber') ?? rows[0];
  const customerRow =
    findRowWith(rows, 'customerName') ?? findRowWith(rows, 'billingName') ?? rows[0];

  return {
    key,
    fields: {
      title: buildTitle(file, rows),
      orderDate,
      deadline: readDeadline(file, rows, orderDate),
      statusId: status.id,
      shippingFee,
      discount,
      notes: readNotes(file, rows, key, items),
      trackingNumber: trackingRow.readText('trackingNumber', shortTextSchema),
      documentNumber: '',
      shippedAt: isShippedStatus(status) ? shippedAt : null,
      createdAt,
    },
    items,
    customer: readCustomer(file, customerRow),
    total,
    paymentDate: isCancelled || total === 0 ? null : readPaymentDate(file, rows, orderDate),
    ...compareStatedTotal(file, rows, total),
  };
}

function assertValidRow({ reader, preset }: ImportFile, row: ImportRow): void {
  row.assertAligned();
  const key = row.getText('orderKey');
  if (preset && key === '') throw row.createError('missingValue', 'orderKey');
  if (ROUNDED_NUMBER.test(key)) throw row.createError('roundedOrderKey', 'orderKey');
  reader.assertCurrency(row);
}

/** Reads a value of the order that its rows repeat, or leave empty or 0. They must not disagree. */
function readSharedValue<Value extends string | number>(
  rows: OrderRows,
  field: ImportField,
  readValue: (row: ImportRow) => Value,
): Value | undefined {
  let first: { row: ImportRow; value: Value } | undefined;
  for (const row of rows) {
    const value = row.getText(field) !== '' && readValue(row);
    if (!value) continue;
    first ??= { row, value };
    if (value !== first.value) {
      throw row.createError('conflictingValues', field, first.row.getText(field));
    }
  }
  return first?.value;
}

function readSharedAmount({ reader }: ImportFile, rows: OrderRows, field: ImportField): MinorUnits {
  const options = { ignoresSign: field === 'discount' };
  return readSharedValue(rows, field, (row) => reader.readAmount(row, field, options)) ?? 0;
}

/** The title is the first item's name, followed by the number of further lines. */
function buildTitle(file: ImportFile, rows: OrderRows): string {
  const title = getCleanLine(file, findRowWith(rows, 'title') ?? rows[0], 'title');
  if (title !== '') return shortenText(title, MAX_NAME_LENGTH);
  const suffix = rows.length > 1 ? ` (+${rows.length - 1})` : '';
  const itemName = getCleanLine(file, rows[0], 'itemName');
  return shortenText(itemName, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** The notes start with the order number, which makes it searchable. */
function readNotes(
  file: ImportFile,
  rows: OrderRows,
  key: string,
  items: readonly ImportedItem[],
): string {
  const paragraphs = [
    [file.preset?.name, key].filter(Boolean).join(' '),
    ...rows.map((row) => getCleanText(file, row, 'notes')),
    ...rows.map((row) => getCleanText(file, row, 'sellerNotes')),
    ...items.map(({ name, fullName }) => (name === fullName ? '' : fullName)),
  ];
  const row = findRowWith(rows, 'notes') ?? rows[0];
  return row.readText('notes', notesSchema, uniq(paragraphs.filter(Boolean)).join('\n'));
}

/** Where lines have different deadlines or lead times, the earliest applies. */
function readDeadline(
  { reader }: ImportFile,
  rows: OrderRows,
  orderDate: CalendarDate,
): Timestamp | null {
  const deadlines = rows.flatMap((row) => {
    if (row.getText('deadline') !== '') return reader.readDeadline(row, 'deadline');
    if (row.getText('leadTimeDays') === '') return [];
    const dayCount = reader.readInteger(row, 'leadTimeDays');
    if (dayCount > MAX_LEAD_TIME_DAYS) throw row.createError('invalidValue', 'leadTimeDays');
    const date = new Date(Date.parse(orderDate) + dayCount * DAY_MS);
    return reader.getDeadlineOnDate(date.toISOString().slice(0, 10));
  });
  return deadlines.length > 0 ? Math.min(...deadlines) : null;
}

function readPaymentDate(
  { reader }: ImportFile,
  rows: OrderRows,
  orderDate: CalendarDate,
): CalendarDate | null {
  const label = normalizeLabel(getFirstText(rows, 'paymentStatus'));
  if (label !== '' && !PAID_LABEL.test(label)) return null;
  const dateRow = findRowWith(rows, 'paymentDate');
  if (dateRow) return reader.readDate(dateRow, 'paymentDate').calendarDate;
  return label === '' ? null : orderDate;
}

function compareStatedTotal(
  { reader }: ImportFile,
  rows: OrderRows,
  total: MinorUnits,
): Pick<ImportedOrder, 'omittedTax' | 'notice'> {
  // Marketplaces state an order's tax on one row, and a spreadsheet can state it for each line.
  const tax = sumBy(rows, (row) =>
    sumBy(TAX_FIELDS, (field) => reader.readOptionalAmount(row, field) ?? 0),
  );
  const totalRow = findRowWith(rows, 'total');
  if (!totalRow) return { omittedTax: tax, notice: null };

  const statedTotal = reader.readAmount(totalRow, 'total', { maxAmount: Number.MAX_SAFE_INTEGER });
  // Prices that include the tax leave none of it out.
  if (statedTotal === total) return { omittedTax: 0, notice: null };
  if (statedTotal === total + tax) return { omittedTax: tax, notice: null };
  const expectedTotal = formatPlainAmount(total + tax, reader.notation);
  const { problem } = totalRow.createError('totalDiffers', 'total', expectedTotal);
  return { omittedTax: tax, notice: problem };
}
