import * as fc from 'fast-check';

import { GERMANY_LOCALE } from '../../../test/fakes/deviceLocales';
import { exportZip, listRows, restoreFiles } from '../../../test/helpers/csvFiles';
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
import { changeCurrency } from '../settings/currency';
import { BACKUP_TABLE_NAMES } from './backupTables';

const characterArbitrary = fc.oneof(
  fc.constantFrom(...`=+-@'",; \t\r\n0`, '\r\n', '(none)', '見', '😀', '\ufeff', 'e\u0301'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);
const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 8 });
const nameArbitrary = textArbitrary.filter((value) => value.trim() !== '');
const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT });
const timestampArbitrary = fc.option(fc.integer({ min: 0, max: 4e12 }));

const itemArbitrary = fc.record({
  name: nameArbitrary,
  quantity: fc.integer({ min: 1, max: 9999 }),
  unitPrice: amountArbitrary,
  unitCost: fc.option(amountArbitrary),
});

const shopArbitrary = fc.record({
  currency: fc.constantFrom('USD', 'JPY', 'KWD'),
  status: fc.record({ name: nameArbitrary, isFinished: fc.boolean(), countsAsSales: fc.boolean() }),
  customer: fc.record({
    name: nameArbitrary,
    address1: textArbitrary,
    phone: textArbitrary,
    notes: textArbitrary,
    honorific: fc.option(textArbitrary),
  }),
  product: fc.record({
    name: nameArbitrary,
    unitPrice: amountArbitrary,
    unitCost: fc.option(amountArbitrary),
    active: fc.boolean(),
  }),
  order: fc.record({
    title: nameArbitrary,
    notes: textArbitrary,
    trackingNumber: textArbitrary,
    deadline: timestampArbitrary,
    shippedAt: timestampArbitrary,
    shippingFee: amountArbitrary,
    discount: amountArbitrary,
    items: fc.array(itemArbitrary, { maxLength: 3 }),
  }),
  documentNumber: textArbitrary.map((value) => value.trim()),
  payment: fc.record({
    amount: amountArbitrary,
    paymentMethod: fc.constantFrom(...PAYMENT_METHODS),
  }),
});

async function createShop({ currency, documentNumber, ...fields }) {
  const context = await createTestContext();
  await changeCurrency(context, currency);
  const statusId = await createStatus(context, fields.status);
  const customerId = await createCustomer(context, fields.customer);
  const productId = await createProduct(context, fields.product);
  const items = fields.order.items.map((item) => ({ ...item, productId }));
  const orderId = await createOrder(context, { ...fields.order, statusId, customerId, items });
  await runWrite(context, async (writer) => {
    await writer.updateRows('orders', [orderId], { documentNumber });
    const payment = { id: context.generateId(), orderId, paymentDate: '2026-03-01' };
    await writer.saveRows('payments', [{ ...fields.payment, ...payment }]);
  });
  return context;
}

/** Returns each table's rows by id, without the `restoredAt` that a restore sets. */
async function readTables(context) {
  const tables = await Promise.all(BACKUP_TABLE_NAMES.map((table) => listRows(context, table)));
  return tables.map((rows) =>
    Object.fromEntries(rows.map((row) => [row.id, { ...row, restoredAt: null }])),
  );
}

test('export then restore reproduces the tables exactly', async () => {
  const property = fc.asyncProperty(shopArbitrary, async (shop) => {
    const source = await createShop(shop);
    const target = await createTestContext({ locale: GERMANY_LOCALE });
    target.clock.advanceBy(60_000);

    await restoreFiles(target, [await exportZip(source)]);

    expect(await readTables(target)).toEqual(await readTables(source));
  });

  await fc.assert(property, { seed: 6, numRuns: 60 });
});
