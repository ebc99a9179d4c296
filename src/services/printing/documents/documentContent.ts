/** Decides what a document says. The layout decides where. */
import { sumBy } from 'es-toolkit/math/sumBy';

import type { PrintedOrder } from '../../../database/queries/printing';
import type { MailingAddress } from '../../../domain/addresses';
import type { MinorUnits, Timestamp } from '../../../domain/entities';
import { calculateItemTotal, calculateOrderTotal } from '../../../domain/orderTotal';
import { calculateBalance } from '../../../domain/payments';
import type { Settings } from '../../../domain/settings';
import type { Formatters } from '../../../i18n/formatters';
import type { Language } from '../../../platform/deviceLocale';
import { JAPANESE_HONORIFIC } from '../honorifics';
import { formatMailingAddresses, type Addressee } from '../mailingAddresses';
import { PAPER_WORDING } from '../paperWording';

export type DocumentKind = 'packingSlip' | 'invoice' | 'receipt';

export interface Field {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface DocumentContent {
  kind: DocumentKind;
  language: Language;
  documentNumber: string;
  /** `null` when the order has no customer. */
  to: MailingAddress | null;
  from: MailingAddress;
  /** The number, dates and tracking number. */
  details: Field[];
  subject: string;
  /** The amount that the document is about; `null` on a packing slip. */
  headline: Field | null;
  /** The item name comes first, and the others are numbers. */
  columnTitles: string[];
  rows: string[][];
  totals: Field[];
  footer: string;
}

export interface DocumentEnvironment {
  kind: DocumentKind;
  language: Language;
  settings: Settings;
  formatters: Formatters;
  now: Timestamp;
}

type DocumentBody = Pick<DocumentContent, 'headline' | 'columnTitles' | 'rows' | 'totals'>;

const NO_ADDRESSEE: Addressee = {
  name: '',
  honorific: '',
  postalCode: '',
  address1: '',
  address2: '',
  city: '',
  region: '',
  countryCode: '',
};

/** The order's notes and costs are the maker's own, and are never printed. */
export function buildDocumentContent(
  printedOrder: PrintedOrder,
  environment: DocumentEnvironment,
): DocumentContent {
  const { order, customer } = printedOrder;
  const { kind, language, settings } = environment;
  const { formatSubject, formatReceiptSubject } = PAPER_WORDING[language];

  // A Japanese form addresses everyone with an honorific, wherever they live.
  const honorific = customer?.honorific ?? (language === 'ja' ? JAPANESE_HONORIFIC : null);
  const addressee = customer ? { ...customer, honorific } : NO_ADDRESSEE;
  const { to, from } = formatMailingAddresses(addressee, settings);

  const buildBody = kind === 'packingSlip' ? buildPackingBody : buildPricedBody;
  return {
    kind,
    language,
    documentNumber: order.documentNumber,
    to: customer && to,
    from,
    details: buildDetails(printedOrder, environment),
    subject: kind === 'receipt' ? formatReceiptSubject(order.title) : formatSubject(order.title),
    footer: settings.documentFooter,
    ...buildBody(printedOrder, environment),
  };
}

function buildDetails(printedOrder: PrintedOrder, environment: DocumentEnvironment): Field[] {
  const { order } = printedOrder;
  const { kind, language, formatters } = environment;
  const wording = PAPER_WORDING[language];
  const details = [
    { label: wording.number, value: order.documentNumber },
    { label: wording.documents[kind].date, value: formatDocumentDate(printedOrder, environment) },
    { label: wording.orderDate, value: formatters.formatCalendarDate(order.orderDate) },
  ];
  if (kind === 'packingSlip' && order.trackingNumber !== '') {
    details.push({ label: wording.trackingNumber, value: order.trackingNumber });
  }
  return details;
}

function formatDocumentDate(
  { order, payments }: PrintedOrder,
  { kind, formatters, now }: DocumentEnvironment,
): string {
  const lastPayment = payments.at(-1);
  if (kind === 'receipt' && lastPayment) {
    return formatters.formatCalendarDate(lastPayment.paymentDate);
  }
  return formatters.formatDate(kind === 'packingSlip' ? (order.shippedAt ?? now) : now);
}

function buildPackingBody(
  { items }: PrintedOrder,
  { language, formatters: { formatNumber } }: DocumentEnvironment,
): DocumentBody {
  const wording = PAPER_WORDING[language];
  const totalQuantity = formatNumber(sumBy(items, (item) => item.quantity));
  return {
    headline: null,
    columnTitles: [wording.item, wording.quantity],
    rows: items.map((item) => [item.name, formatNumber(item.quantity)]),
    totals:
      items.length > 0
        ? [{ label: wording.totalQuantity, value: totalQuantity, isEmphasized: true }]
        : [],
  };
}

function buildPricedBody(
  printedOrder: PrintedOrder,
  environment: DocumentEnvironment,
): DocumentBody {
  const { order, items, payments } = printedOrder;
  const { formatMoney, formatNumber } = environment.formatters;
  const wording = PAPER_WORDING[environment.language];
  const total = calculateOrderTotal({ ...order, items });
  const paidAmount = sumBy(payments, (payment) => payment.amount);
  const balance = calculateBalance({ total, paidAmount });

  const invoiceHeadline =
    paidAmount > 0 && balance <= 0
      ? { label: wording.paidInFull, value: formatMoney(total) }
      : { label: wording.amountDue, value: formatMoney(balance) };
  return {
    headline:
      environment.kind === 'receipt'
        ? { label: wording.amountReceived, value: formatMoney(paidAmount) }
        : invoiceHeadline,
    columnTitles: [wording.item, wording.quantity, wording.unitPrice, wording.amount],
    rows: items.map((item) => [
      item.name,
      formatNumber(item.quantity),
      formatMoney(item.unitPrice),
      formatMoney(calculateItemTotal(item)),
    ]),
    totals: [
      ...buildChargeFields(printedOrder, total, environment),
      ...buildPaymentFields(printedOrder, balance, environment),
    ],
  };
}

function buildChargeFields(
  { order: { shippingFee }, items }: PrintedOrder,
  total: MinorUnits,
  { language, formatters: { formatMoney } }: DocumentEnvironment,
): Field[] {
  const wording = PAPER_WORDING[language];
  const subtotal = sumBy(items, calculateItemTotal);
  // Less than the order's discount when the total was clamped to 0, so that the column adds up.
  const discount = subtotal + shippingFee - total;

  const fields: Field[] = [{ label: wording.subtotal, value: formatMoney(subtotal) }];
  if (shippingFee > 0) fields.push({ label: wording.shipping, value: formatMoney(shippingFee) });
  if (discount > 0) fields.push({ label: wording.discount, value: `−${formatMoney(discount)}` });
  return [...fields, { label: wording.total, value: formatMoney(total), isEmphasized: true }];
}

function buildPaymentFields(
  { payments }: PrintedOrder,
  balance: MinorUnits,
  { language, formatters: { formatMoney, formatCalendarDate } }: DocumentEnvironment,
): Field[] {
  if (payments.length === 0) return [];
  const wording = PAPER_WORDING[language];
  return [
    ...payments.map(({ paymentDate, paymentMethod, amount }) => ({
      label: wording.formatPayment(
        formatCalendarDate(paymentDate),
        wording.paymentMethods[paymentMethod],
      ),
      value: `−${formatMoney(amount)}`,
    })),
    {
      label: balance < 0 ? wording.overpayment : wording.balance,
      value: formatMoney(Math.abs(balance)),
      isEmphasized: true,
    },
  ];
}
