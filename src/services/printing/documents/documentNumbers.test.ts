import { createPrintingContext, SHARE_ANCHOR } from '../../../../test/helpers/printing';
import { createOrder } from '../../../../test/helpers/records';
import { findLiveRow } from '../../../database/bulkSql';
import { deleteRecord } from '../../trash/deleteRecord';
import { saveDocumentNumber } from './documentNumbers';
import { loadDocumentPreview, printDocuments, shareDocumentsPdf } from './printDocuments';

async function createNumberedOrder(context, documentNumber) {
  context.clock.advanceBy(1000);
  const orderId = await createOrder(context);
  await saveDocumentNumber(context, orderId, documentNumber);
  return orderId;
}

async function previewNumbers(context, orderIds) {
  return (await loadDocumentPreview(context, { kind: 'invoice', orderIds })).documentNumbers;
}

async function readSavedNumber(context, orderId) {
  return (await findLiveRow(context.database, 'orders', orderId)).documentNumber;
}

test.each([
  [[], '0001'],
  [['0009', '0003'], '0010'],
  [['9999'], '10000'],
  [['10', '009'], '11'],
  [['0500', 'INV-2026-007'], 'INV-2026-008'],
  [['0004', 'Sample'], '0005'],
  [['%_1'], '%_2'],
  [['99999999999999999998', '99999999999999999997'], '99999999999999999999'],
])('after %j the proposed number is %s', async (documentNumbers, expectedNumber) => {
  const context = await createPrintingContext();
  for (const documentNumber of documentNumbers) await createNumberedOrder(context, documentNumber);

  expect(await previewNumbers(context, [await createOrder(context)])).toEqual([expectedNumber]);
});

test('a preview saves no number', async () => {
  const context = await createPrintingContext();
  const orderId = await createOrder(context);

  await previewNumbers(context, [orderId]);

  expect(await readSavedNumber(context, orderId)).toBe('');
});

test.each([printDocuments, shareDocumentsPdf])(
  '%p saves the proposed number',
  async (outputDocuments) => {
    const context = await createPrintingContext();
    const orderId = await createOrder(context);

    await outputDocuments(context, { kind: 'invoice', orderIds: [orderId] }, SHARE_ANCHOR);

    expect(await readSavedNumber(context, orderId)).toBe('0001');
  },
);

test('a selection keeps saved numbers and continues the sequence for the others', async () => {
  const context = await createPrintingContext();
  const numberedId = await createNumberedOrder(context, '0007');
  const orderIds = [await createOrder(context), numberedId, await createOrder(context)];

  expect(await previewNumbers(context, orderIds)).toEqual(['0008', '0007', '0009']);
});

test('two jobs started together get different numbers', async () => {
  const context = await createPrintingContext();
  const orderIds = [await createOrder(context), await createOrder(context)];

  await Promise.all(
    orderIds.map((id) => printDocuments(context, { kind: 'invoice', orderIds: [id] })),
  );

  expect(await previewNumbers(context, orderIds)).toEqual(['0001', '0002']);
});

test('the number of a deleted order is not proposed again', async () => {
  const context = await createPrintingContext();
  await deleteRecord(context, {
    tableName: 'orders',
    id: await createNumberedOrder(context, '0001'),
  });

  expect(await previewNumbers(context, [await createOrder(context)])).toEqual(['0002']);
});

test("another order's number is refused", async () => {
  const context = await createPrintingContext();
  await createNumberedOrder(context, 'A-1');
  const orderId = await createNumberedOrder(context, 'A-2');

  expect(await saveDocumentNumber(context, orderId, ' A-1 ')).toBe('duplicate');
  expect(await readSavedNumber(context, orderId)).toBe('A-2');
});

test('an empty number is refused', async () => {
  const context = await createPrintingContext();

  await expect(saveDocumentNumber(context, await createOrder(context), ' ')).rejects.toThrow(
    'required',
  );
});
