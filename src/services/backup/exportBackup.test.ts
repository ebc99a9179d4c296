import * as fc from 'fast-check';

import { GERMANY_LOCALE, JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import { exportTexts, exportZip, listRows, restoreFiles } from '../../../test/helpers/csvFiles';
import {
  createCustomer,
  createOrder,
  createProduct,
  createStatus,
} from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { runWrite } from '../../database/write/runWrite';
import { PAYMENT_METHODS } from '../../domain/entities';
import { MAX_AMOUNT } from '../../domain/money';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';
import { changeCurrency } from '../settings/currency';
import { deleteRecord } from '../trash/deleteRecord';
import { BACKUP_TABLE_NAMES } from './backupTables';
import { exportBackup } from './exportBackup';

test('the archive is named after the day', async () => {
  const { fileName } = await exportBackup(await createTestContext());

  expect(fileName).toBe('creator-orders-2026-10-14.zip');
});

test('every file starts with a byte order mark and ends its lines with CRLF', async () => {
  const texts = await exportTexts(await createTestContext());

  expect(Object.values(texts)).toEqual(Array(6).fill(expect.stringMatching(/^\ufeffid,.*\r\n/)));
});

test('yen amounts have no decimals and state their currency', async () => {
  const context = await createTestContext({ locale: JAPAN_LOCALE });
  await createProduct(context, { name: 'Vase', unitPrice: 10000 });

  expect((await exportTexts(context))['products.csv']).toMatch(/,Vase,10000,.*,JPY\r\n$/);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+81 90 0000 0000', `"'+81 90 0000 0000"`],
  ['@ann\nsecond line', `"'@ann\nsecond line"`],
  ["'=1+1", `"''=1+1"`],
  ['a;=1+1', '"a;=1+1"'],
])('the text %j is written so that no spreadsheet runs it', async (notes, expectedCell) => {
  const context = await createTestContext();
  await createCustomer(context, { notes });

  expect((await exportTexts(context))['customers.csv']).toContain(`,${expectedCell},`);
});

test('a deleted order is left out with its lines', async () => {
  const context = await createTestContext();
  const id = await createOrder(context, { items: [{}] });
  await deleteRecord(context, { tableName: 'orders', id });

  expect(Object.values(await exportTexts(context)).join()).not.toContain(id);
});

test('references to a deleted customer and product are restored as unlinked', async () => {
  const source = await createTestContext();
  const customerId = await createCustomer(source);
  const productId = await createProduct(source);
  await createOrder(source, { customerId, items: [{ productId }] });
  await deleteRecord(source, { tableName: 'customers', id: customerId });
  await deleteRecord(source, { tableName: 'products', id: productId });
  const target = await createTestContext();

  await restoreFiles(target, [await exportZip(source)]);

  expect(await listRows(target, 'orders')).toMatchObject([{ customerId: null }]);
  expect(await listRows(target, 'orderItems')).toMatchObject([{ productId: null }]);
});

test('an order with a deleted status is exported under its replacement', async () => {
  const context = await createTestContext();
  const statusId = await createStatus(context);
  await createOrder(context, { statusId });
  const deletion = { deletedAt: 1, replacementStatusId: SHIPPED_STATUS_ID };
  await runWrite(context, (writer) => writer.updateRows('statuses', [statusId], deletion));

  expect((await exportTexts(context))['orders.csv']).toContain(SHIPPED_STATUS_ID);
});

test('a write during the export is not in the snapshot', async () => {
  const context = await createTestContext();
  await createCustomer(context);
  let pendingWrite;
  const onProgress = () => (pendingWrite ??= createOrder(context, { title: 'Late order' }));

  const { bytes } = await exportBackup(context, { onProgress });

  await expect(pendingWrite).resolves.toBeDefined();
  expect(Buffer.from(bytes).toString()).not.toContain('Late order');
});

test('export then restore reproduces the tables exactly', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...`=+-@'",; \t\r\n0`, '\r\n', '(none)', '見', '😀', '\ufeff', 'e\u0301'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const text = fc.string({ unit, maxLength: 8 });
  const name = text.filter((value) => value.trim() !== '');
  const amount = fc.integer({ min: 0, max: MAX_AMOUNT });
  const timestamp = fc.option(fc.integer({ min: 0, max: 4e12 }));
  const item = fc.record({
    name,
    quantity: fc.integer({ min: 1, max: 9999 }),
    unitPrice: amount,
    unitCost: fc.option(amount),
  });
  const shop = fc.record({
    currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    status: fc.record({ name, isFinished: fc.boolean(), countsAsSales: fc.boolean() }),
    customer: fc.record({
      name,
      address1: text,
      phone: text,
      notes: text,
      honorific: fc.option(text),
    }),
    product: fc.record({
      name,
      unitPrice: amount,
      unitCost: fc.option(amount),
      active: fc.boolean(),
    }),
    order: fc.record({
      title: name,
      notes: text,
      trackingNumber: text,
      deadline: timestamp,
      shippedAt: timestamp,
      shippingFee: amount,
      discount: amount,
      items: fc.array(item, { maxLength: 3 }),
    }),
    documentNumber: text.map((value) => value.trim()),
    payment: fc.record({ amount, paymentMethod: fc.constantFrom(...PAYMENT_METHODS) }),
  });

  async function readTables(context) {
    const tables = await Promise.all(BACKUP_TABLE_NAMES.map((table) => listRows(context, table)));
    return tables.map((rows) =>
      Object.fromEntries(rows.map((row) => [row.id, { ...row, restoredAt: null }])),
    );
  }

  await fc.assert(
    fc.asyncProperty(shop, async ({ currency, documentNumber, ...fields }) => {
      const source = await createTestContext();
      await changeCurrency(source, currency);
      const statusId = await createStatus(source, fields.status);
      const customerId = await createCustomer(source, fields.customer);
      const productId = await createProduct(source, fields.product);
      const items = fields.order.items.map((line) => ({ ...line, productId }));
      const orderId = await createOrder(source, { ...fields.order, statusId, customerId, items });
      await runWrite(source, async (writer) => {
        await writer.updateRows('orders', [orderId], { documentNumber });
        const payment = { id: source.generateId(), orderId, paymentDate: '2026-03-01' };
        await writer.saveRows('payments', [{ ...fields.payment, ...payment }]);
      });
      const target = await createTestContext({ locale: GERMANY_LOCALE });
      target.clock.advanceBy(60_000);

      await restoreFiles(target, [await exportZip(source)]);

      expect(await readTables(target)).toEqual(await readTables(source));
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('a deadline is written on its local day', async () => {
  setTimeZone('America/Los_Angeles');
  const context = await createTestContext();
  await createOrder(context, { deadline: Date.parse('2026-10-17T00:00Z') });

  const texts = await exportTexts(context);

  expect(texts['orders.csv']).toContain('2026-10-16T17:00:00.000-07:00');
});
