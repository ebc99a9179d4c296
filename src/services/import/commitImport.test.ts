import {
  createFixtureRequest,
  createSpreadsheetRequest,
  exportTexts,
  exportZip,
  getPlan,
  importFile,
  listRows,
  restoreFiles,
} from '../../../test/helpers/csvFiles';
import { createNumberedOrders } from '../../../test/helpers/proTier';
import { createCustomer, createOrder, updateOrder } from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { findOrderDetail } from '../../database/queries/orders';
import { runWrite } from '../../database/write/runWrite';
import { getSettings } from '../settings/settings';
import { deleteRecord } from '../trash/deleteRecord';
import { commitImport } from './commitImport';
import { prepareImport } from './prepareImport';

const ETSY_REQUEST = createFixtureRequest('etsy-order-items.csv');

/** Leaves out the last order, whose customer also placed the first. */
const EARLIER_ETSY_REQUEST = createFixtureRequest('etsy-order-items.csv', (text) =>
  text.replace(/.*3100000003.*\n/, ''),
);

test('an order is stored with its lines, customer and payment', async () => {
  const context = await createTestContext();

  const { orders } = await importFile(context, ETSY_REQUEST);

  expect(await findOrderDetail(context.database, orders[0].id)).toMatchObject({
    items: [{ quantity: 2 }, { quantity: 1 }],
    customer: { name: 'Ada Fern' },
    total: 7000,
    paidAmount: 7000,
  });
});

test('the id of an order never changes between releases', async () => {
  const { orders } = await importFile(await createTestContext(), ETSY_REQUEST);

  expect(orders[0].id).toBe('9330f513-a3a0-52bc-9f4e-9bb982108953');
});

test.each([
  [
    'orders',
    'Date,Customer,Item,Price\n2026-03-01,Élodie ハナ,Straße Mug,10',
    '1e4b6a38-ce66-59b6-b9b6-9ab73f8b7b47',
  ],
  [
    'customers',
    'Name,Postal code,Address\nÉlodie ハナ,123-4567,１ Straße',
    'b3a10644-3b6f-5e00-8f49-3bf7f38417c9',
  ],
  ['products', 'Name,Price,SKU\nÉlodie ハナ,10,Ａ-1', '4b0b6d85-ae7b-5040-965d-289419b36bd2'],
])(
  'the id that %s derive from their content never changes between releases',
  async (recordType, text, expectedId) => {
    const request = await createSpreadsheetRequest(text, recordType);

    const plan = await importFile(await createTestContext(), request);

    expect(plan[recordType][0].id).toBe(expectedId);
  },
);

test.each(['etsy-order-items.csv', 'shopify-customers.csv', 'shopify-products.csv'])(
  'importing %s again changes nothing',
  async (fileName) => {
    const context = await createTestContext();
    await importFile(context, createFixtureRequest(fileName));
    const expectedTexts = await exportTexts(context);
    context.clock.advanceBy(1000);

    await importFile(context, createFixtureRequest(fileName));

    expect(await exportTexts(context)).toEqual(expectedTexts);
  },
);

test('an overlapping file adds only its new orders', async () => {
  const context = await createTestContext();
  await importFile(context, EARLIER_ETSY_REQUEST);

  await importFile(context, ETSY_REQUEST);

  expect(await listRows(context, 'orders')).toHaveLength(3);
});

test("an overlapping file keeps the maker's edit", async () => {
  const context = await createTestContext();
  const { orders } = await importFile(context, EARLIER_ETSY_REQUEST);
  await updateOrder(context, orders[0].id, { title: 'Edited' });

  await importFile(context, ETSY_REQUEST);

  expect((await findOrderDetail(context.database, orders[0].id)).order.title).toBe('Edited');
});

test('a deleted order stays deleted', async () => {
  const context = await createTestContext();
  const { orders } = await importFile(context, ETSY_REQUEST);
  await deleteRecord(context, { tableName: 'orders', id: orders[0].id });

  await importFile(context, ETSY_REQUEST);

  expect(await findOrderDetail(context.database, orders[0].id)).toBeNull();
});

test('committing one plan twice adds its orders once', async () => {
  const context = await createTestContext();
  const plan = getPlan(await prepareImport(context, ETSY_REQUEST));

  const results = await Promise.all([commitImport(context, plan), commitImport(context, plan)]);

  expect(results.map(({ counts }) => counts.orders)).toEqual([3, 0]);
});

test('a recipient that the maker entered by hand is reused', async () => {
  const context = await createTestContext();
  const address = { address1: '12 Kiln Lane Apt 3', city: 'Amherst', postalCode: '01002' };
  const customerId = await createCustomer(context, { name: 'Ada Fern', ...address });

  const { orders } = await importFile(context, ETSY_REQUEST);

  expect(orders[0].order.customerId).toBe(customerId);
});

test('a recipient that the maker renamed after an import is reused', async () => {
  const context = await createTestContext();
  const [{ id }] = (await importFile(context, EARLIER_ETSY_REQUEST)).customers;
  await runWrite(context, (writer) => writer.updateRows('customers', [id], { name: 'Ada F.' }));

  const { orders } = await importFile(context, ETSY_REQUEST);

  expect((await findOrderDetail(context.database, orders[0].id)).customer.name).toBe('Ada F.');
});

test('a new order of a deleted recipient still gets an address', async () => {
  const context = await createTestContext();
  const [{ id }] = (await importFile(context, EARLIER_ETSY_REQUEST)).customers;
  await deleteRecord(context, { tableName: 'customers', id });

  const { orders } = await importFile(context, ETSY_REQUEST);

  expect(await findOrderDetail(context.database, orders[0].id)).toMatchObject({
    customer: { address1: '12 Kiln Lane' },
  });
});

test('one person in two marketplaces is one customer', async () => {
  const context = await createTestContext();
  await importFile(context, createFixtureRequest('minne-orders.csv'));

  const plan = await importFile(context, createFixtureRequest('creema-orders.csv'));

  expect(plan).toMatchObject({ orders: [{}, {}], customers: [] });
});

test('committing switches the currency', async () => {
  const context = await createTestContext();

  await importFile(context, createFixtureRequest('minne-orders.csv'));

  expect(await getSettings(context)).toMatchObject({ currency: 'JPY' });
});

test('an open order with a future deadline gets its default reminder', async () => {
  const context = await createTestContext();

  await importFile(context, createFixtureRequest('minne-orders.csv'));

  expect(await listRows(context, 'reminders')).toMatchObject([
    { fireAt: parseLocalTime('2026-10-21T09:00') },
  ]);
});

test('orders beyond the free limit are refused, and none is written', async () => {
  const context = await createTestContext();
  await createNumberedOrders(context, 28);
  const plan = getPlan(await prepareImport(context, ETSY_REQUEST));

  await expect(commitImport(context, plan)).rejects.toMatchObject({ code: 'orderLimitReached' });

  expect(await listRows(context, 'orders')).toHaveLength(28);
});

test('the preview says how many orders the free tier still allows', async () => {
  const context = await createTestContext();
  await createOrder(context);

  expect(getPlan(await prepareImport(context, ETSY_REQUEST)).remainingOrderCount).toBe(29);
});

test('progress reaches 1', async () => {
  const context = await createTestContext();
  const plan = getPlan(await prepareImport(context, ETSY_REQUEST));
  const onProgress = jest.fn();

  await commitImport(context, plan, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('cancelling midway writes nothing', async () => {
  const context = await createTestContext();
  const plan = getPlan(await prepareImport(context, ETSY_REQUEST));
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();

  const committing = commitImport(context, plan, { signal: controller.signal, onProgress });

  await expect(committing).rejects.toMatchObject({ name: 'AbortError' });
  expect(await listRows(context, 'orders')).toEqual([]);
});

test('a payment above the limit of a single amount survives a backup', async () => {
  const source = await createTestContext();
  const text = 'Date,Item,Qty,Price,Date paid\n2026-03-01,Mural,2,999999.99,2026-03-01\n';
  await importFile(source, await createSpreadsheetRequest(text));
  const target = await createTestContext();

  await restoreFiles(target, [await exportZip(source)]);

  expect(await listRows(target, 'payments')).toMatchObject([{ amount: 199_999_998 }]);
});
