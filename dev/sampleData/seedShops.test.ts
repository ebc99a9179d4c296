import { listDeletedRecords } from '../../src/database/queries/deletedRecords';
import {
  countOrders,
  countOrdersByDeadlineSection,
  listOrders,
} from '../../src/database/queries/orderLists';
import { findOrderDetail } from '../../src/database/queries/orders';
import { getDeadlineSections } from '../../src/domain/deadlines';
import {
  customerInputSchema,
  orderInputSchema,
  orderItemInputSchema,
  productInputSchema,
} from '../../src/domain/inputs';
import { paymentInputSchema } from '../../src/domain/payments';
import { getSettings } from '../../src/services/settings/settings';
import { JAPAN_LOCALE, US_LOCALE } from '../../test/fakes/deviceLocales';
import { listRows } from '../../test/helpers/csvFiles';
import { createTestContext } from '../../test/helpers/testContext';
import { seedExtremeShop } from './seedExtremeShop';
import { seedLargeShop } from './seedLargeShop';
import { seedSampleShop } from './seedSampleShop';
import { SAMPLE_ORDER_IDS } from './shopProfile';

const ALL_ROWS = { offset: 0, limit: 1000 };

async function createSampleShop(locale = US_LOCALE) {
  const context = await createTestContext({ locale });
  await seedSampleShop(context);
  return context;
}

test.each([
  ['English sample', US_LOCALE, seedSampleShop],
  ['Japanese sample', JAPAN_LOCALE, seedSampleShop],
  ['extreme', US_LOCALE, seedExtremeShop],
  ['large', US_LOCALE, (context) => seedLargeShop(context, 200)],
])('every record of the %s shop passes validation', async (_name, locale, seedShop) => {
  const context = await createTestContext({ locale });
  const schemas = {
    customers: customerInputSchema,
    products: productInputSchema,
    orders: orderInputSchema.omit({ items: true }),
    orderItems: orderItemInputSchema,
    payments: paymentInputSchema,
  };

  await seedShop(context);

  for (const [tableName, schema] of Object.entries(schemas)) {
    const result = schema
      .array()
      .nonempty()
      .safeParse(await listRows(context, tableName));
    expect(result.error).toBeUndefined();
  }
});

test('the sample shop is the same on every run', async () => {
  const [firstShop, secondShop] = [await createSampleShop(), await createSampleShop()];

  expect(await listRows(firstShop, 'orders')).toEqual(await listRows(secondShop, 'orders'));
});

test('the sample shop has an order in every deadline section', async () => {
  const { database, clock } = await createSampleShop();

  const counts = await countOrdersByDeadlineSection(database, {}, getDeadlineSections(clock.now()));

  expect(counts).toMatchObject({ overdue: 1, today: 1, nextSevenDays: 4, later: 1, noDeadline: 1 });
});

test('no sample order was created or shipped in the future', async () => {
  const { database, clock } = await createSampleShop();

  const orders = await listOrders(database, {}, 'created', ALL_ROWS);

  const times = orders.flatMap((order) => [order.createdAt, order.shippedAt ?? 0]);
  expect(Math.max(...times)).toBeLessThan(clock.now());
});

test('the wedding mug set is partly paid', async () => {
  const { database } = await createSampleShop();

  const detail = await findOrderDetail(database, SAMPLE_ORDER_IDS.mugSet);

  expect(detail).toMatchObject({ total: 25_400, paidAmount: 10_000 });
});

test('the sample orders that are due after tomorrow have a reminder', async () => {
  const context = await createSampleShop();

  expect(await listRows(context, 'reminders')).toHaveLength(5);
});

test('the sample shop has recently deleted records', async () => {
  const { database } = await createSampleShop();

  const records = await listDeletedRecords(database, 0, ALL_ROWS);

  expect(records.map((record) => record.tableName)).toEqual(['orders', 'products']);
});

test('the Japanese sample shop is in yen on a device of any region', async () => {
  const context = await createSampleShop({ ...US_LOCALE, language: 'ja' });

  expect((await getSettings(context)).currency).toBe('JPY');
});

test('the large shop has exactly orderCount orders', async () => {
  const context = await createTestContext();

  await seedLargeShop(context, 301);

  expect(await countOrders(context.database)).toBe(301);
});
