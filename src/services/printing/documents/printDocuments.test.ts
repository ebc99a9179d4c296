import { decodeHTML } from 'entities';

import { JAPAN_LOCALE } from '../../../../test/fakes/deviceLocales';
import { createPrintingContext, US_CUSTOMER } from '../../../../test/helpers/printing';
import { createCustomer, createOrder, recordPayment } from '../../../../test/helpers/records';
import { deleteRecord } from '../../trash/deleteRecord';
import { saveDocumentNumber } from './documentNumbers';
import { loadDocumentPreview, MAX_PREVIEW_DOCUMENT_COUNT, printDocuments } from './printDocuments';

const ORDER_FIELDS = {
  items: [
    { name: 'Mug', quantity: 2, unitPrice: 1500 },
    { name: 'Bowl', quantity: 1, unitPrice: 800 },
  ],
  shippingFee: 500,
  discount: 300,
};

/** Returns the text of each page, with `|` between its lines. */
function extractPageTexts(html) {
  return html
    .split('<svg')
    .slice(1)
    .map((page) =>
      [...page.matchAll(/<text[^>]*>([^<]*)/g)].map(([, text]) => decodeHTML(text)).join('|'),
    );
}

async function previewPages(context, kind, orderId, language?) {
  const { html } = await loadDocumentPreview(context, { kind, orderIds: [orderId], language });
  return extractPageTexts(html);
}

async function previewText(context, kind, orderId, language?) {
  return (await previewPages(context, kind, orderId, language)).join('|');
}

test('an invoice adds up its lines, shipping and discount', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, ORDER_FIELDS);

  expect(await previewText(context, 'invoice', orderId)).toContain(
    'Mug|2|$15.00|$30.00|Bowl|1|$8.00|$8.00|Subtotal|$38.00|Shipping|$5.00|Discount|−$3.00|Total|$40.00',
  );
});

test('a discount above the other amounts is printed as far as it applies', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, { ...ORDER_FIELDS, discount: 9000 });

  expect(await previewText(context, 'invoice', orderId)).toContain('Discount|−$43.00|Total|$0.00');
});

test.each([
  [1000, 'Amount due|$30.00', 'Paid Oct 3, 2026 · Card|−$10.00|Balance due|$30.00'],
  [4000, 'Paid in full|$40.00', '−$40.00|Balance due|$0.00'],
  [4500, 'Paid in full|$40.00', '−$45.00|Overpaid|$5.00'],
])('an invoice with %d paid shows %s', async (amount, expectedHeadline, expectedBalance) => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, ORDER_FIELDS);
  await recordPayment(context, orderId, { amount });

  const text = await previewText(context, 'invoice', orderId);

  expect(text).toContain(expectedHeadline);
  expect(text).toContain(expectedBalance);
});

test('a receipt is for the sum of the payments, on the date of the last', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, ORDER_FIELDS);
  await recordPayment(context, orderId, { amount: 1500, paymentDate: '2026-10-09' });
  await recordPayment(context, orderId, { amount: 1000, paymentDate: '2026-10-02' });

  const text = await previewText(context, 'receipt', orderId);

  expect(text).toMatch(/Date paid\|Oct 9, 2026.*Amount received\|\$25\.00/);
});

test('a receipt has no preview without a payment', async () => {
  const context = await createPrintingContext();
  const request = { kind: 'receipt', orderIds: [await createOrder(context)] };

  expect(await loadDocumentPreview(context, request)).toEqual({ status: 'noPayment' });
});

test('a receipt is not printed without a payment', async () => {
  const context = await createPrintingContext();
  const request = { kind: 'receipt', orderIds: [await createOrder(context)] };

  await expect(printDocuments(context, request)).rejects.toThrow('noPayment');
});

test('a deleted order has no preview', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context);
  await deleteRecord(context, { tableName: 'orders', id: orderId });

  const preview = await loadDocumentPreview(context, { kind: 'invoice', orderIds: [orderId] });

  expect(preview).toEqual({ status: 'ordersDeleted' });
});

test('a packing slip lists the quantities and their sum', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, ORDER_FIELDS);

  const text = await previewText(context, 'packingSlip', orderId);

  expect(text).toContain('Mug|2|Bowl|1|Total quantity|3');
});

test('a packing slip has no price or payment', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, ORDER_FIELDS);
  await recordPayment(context, orderId);

  expect(await previewText(context, 'packingSlip', orderId)).not.toContain('$');
});

test.each(['packingSlip', 'invoice', 'receipt'])('a %s omits notes and costs', async (kind) => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, { notes: 'Slow payer', items: [{ unitCost: 777 }] });
  await recordPayment(context, orderId);

  expect(await previewText(context, kind, orderId)).not.toMatch(/Slow payer|7\.77/);
});

test('a price of 10000 in JPY is ¥10,000', async () => {
  const context = await createPrintingContext(JAPAN_LOCALE);
  const orderId = await createOrder(context, { items: [{ unitPrice: 10_000 }] });

  expect(await previewText(context, 'invoice', orderId)).toContain('合計|¥10,000');
});

test('a Japanese app can issue the English form', async () => {
  const context = await createPrintingContext(JAPAN_LOCALE);
  const orderId = await createOrder(context, ORDER_FIELDS);

  expect(await previewText(context, 'invoice', orderId, 'en')).toContain(
    'Date of issue|Oct 14, 2026',
  );
});

test('a Japanese form addresses a customer abroad with 様', async () => {
  const context = await createPrintingContext(JAPAN_LOCALE);
  const orderId = await createOrder(context, {
    customerId: await createCustomer(context, US_CUSTOMER),
  });

  expect(await previewText(context, 'invoice', orderId)).toContain('UNITED STATES|Maya Okafor 様');
});

test("the maker's text never becomes markup", async () => {
  const markup = '</svg><img src=x>';
  const settings = { senderName: markup, senderAddress: markup, documentFooter: markup };
  const context = await createPrintingContext(undefined, settings);
  const customerId = await createCustomer(context, { name: markup, address1: markup });
  const orderId = await createOrder(context, {
    title: markup,
    customerId,
    items: [{ name: markup }],
  });
  await saveDocumentNumber(context, orderId, markup);

  await printDocuments(context, { kind: 'invoice', orderIds: [orderId] });

  const [{ html }] = context.printer.printedJobs;
  expect(html).not.toContain('<img');
  expect(extractPageTexts(html)[0]).toContain(markup);
});

test.each([
  ['2026/07#1', 'Invoice 2026-07-1.pdf'],
  ['番'.repeat(100), `Invoice ${'番'.repeat(52)}.pdf`],
])('the number %s gives a valid file name', async (documentNumber, expectedFileName) => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context);
  await saveDocumentNumber(context, orderId, documentNumber);

  await printDocuments(context, { kind: 'invoice', orderIds: [orderId] });

  expect(context.printer.printedJobs[0].fileName).toBe(expectedFileName);
});

test('the preview is the HTML that is printed', async () => {
  const context = await createPrintingContext();
  const request = { kind: 'invoice', orderIds: [await createOrder(context, ORDER_FIELDS)] };
  const { html } = await loadDocumentPreview(context, request);

  await printDocuments(context, request);

  expect(context.printer.printedJobs[0].html).toBe(html);
});

test('a selection larger than its preview is printed whole', async () => {
  const context = await createPrintingContext();
  const orderIds = [];
  while (orderIds.length <= MAX_PREVIEW_DOCUMENT_COUNT) orderIds.push(await createOrder(context));

  await printDocuments(context, { kind: 'packingSlip', orderIds });

  expect(extractPageTexts(context.printer.printedJobs[0].html)).toHaveLength(orderIds.length);
});

test.each([14, 15, 16, 17, 18, 19, 20, 43, 44, 45, 46, 47])(
  'the totals of %d lines share a page with the last line',
  async (lineCount) => {
    const context = await createPrintingContext();
    const items = Array.from({ length: lineCount }, (_, index) => ({ name: `Line ${index + 1}` }));

    const pages = await previewPages(context, 'invoice', await createOrder(context, { items }));

    expect(pages.at(-1)).toMatch(new RegExp(`Line ${lineCount}\\|.*Total`));
  },
);

test('more payments than fit on a page are all listed', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context, ORDER_FIELDS);
  for (let index = 0; index < 40; index += 1) await recordPayment(context, orderId, { amount: 1 });

  const pages = await previewPages(context, 'invoice', orderId);

  expect(pages).toHaveLength(2);
  expect(pages.join().match(/Card/g)).toHaveLength(40);
});
