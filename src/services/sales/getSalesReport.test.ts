import { createOrder, createProduct, updateOrder } from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { runWrite } from '../../database/write/runWrite';
import { getPeriod } from '../../domain/calendarPeriods';
import { CANCELLED_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord } from '../trash/deleteRecord';
import { getSalesReport } from './getSalesReport';

// The test clock shows 2026-10-14.
const THIS_YEAR = getPeriod('year', '2026-01-01');
const THIS_MONTH = getPeriod('month', '2026-10-01');

function createSale(context, orderDate, unitPrice, fields = {}) {
  return createOrder(context, { orderDate, items: [{ unitPrice }], ...fields });
}

function createShippedSale(context, localTime, unitPrice) {
  const shippedAt = parseLocalTime(localTime);
  return createSale(context, '2026-01-05', unitPrice, { statusId: SHIPPED_STATUS_ID, shippedAt });
}

function getNonZeroTotals(report) {
  const buckets = report.buckets.filter((bucket) => bucket.total > 0);
  return Object.fromEntries(buckets.map((bucket) => [bucket.firstDate, bucket.total]));
}

describe('totals', () => {
  test('a period without sales has zeros and nothing derived', async () => {
    const context = await createTestContext();

    expect(await getSalesReport(context, THIS_YEAR)).toMatchObject({
      total: 0,
      orderCount: 0,
      averageOrderValue: 0,
      topProducts: [],
      comparison: null,
      grossProfit: null,
    });
  });

  test('a cancelled order is excluded', async () => {
    const context = await createTestContext();
    await createShippedSale(context, '2026-03-10T12:00', 2500);
    await createShippedSale(context, '2026-03-20T12:00', 3500);
    await createSale(context, '2026-03-15', 9000, { statusId: CANCELLED_STATUS_ID });

    const report = await getSalesReport(context, THIS_YEAR);

    expect(getNonZeroTotals(report)).toEqual({ '2026-03-01': 6000 });
  });

  test('an order shipped at local midnight is counted in the new month only', async () => {
    const context = await createTestContext();
    await createShippedSale(context, '2026-05-01T00:00', 1000);

    const report = await getSalesReport(context, THIS_YEAR);

    expect(getNonZeroTotals(report)).toEqual({ '2026-05-01': 1000 });
  });

  test('the average is rounded to a minor unit', async () => {
    const context = await createTestContext();
    await createSale(context, '2026-10-01', 1000);
    await createSale(context, '2026-10-02', 1001);

    expect((await getSalesReport(context, THIS_MONTH)).averageOrderValue).toBe(1001);
  });

  test('the days after today are marked as future', async () => {
    const context = await createTestContext();

    const { buckets } = await getSalesReport(context, THIS_MONTH);

    expect(buckets.find((bucket) => bucket.isFuture).firstDate).toBe('2026-10-15');
  });

  test('an order dated in the future is counted', async () => {
    const context = await createTestContext();
    await createSale(context, '2026-12-24', 1000);

    expect(await getSalesReport(context, THIS_YEAR)).toMatchObject({ total: 1000, orderCount: 1 });
  });

  test('a total beyond the 64-bit integer range is reported', async () => {
    const context = await createTestContext();
    await createSale(context, '2026-10-01', 1);
    await createSale(context, '2026-10-01', 1);
    await context.database
      .updateTable('orderListings')
      .set({ total: 2 ** 62 })
      .execute();

    expect((await getSalesReport(context, THIS_MONTH)).total).toBe(2 ** 63);
  });
});

describe('top products', () => {
  test('are the five with the highest revenue', async () => {
    const context = await createTestContext();
    const items = [3, 1, 6, 2, 5, 4].map((quantity) => ({ name: `Item ${quantity}`, quantity }));
    await createOrder(context, { items });

    const { topProducts } = await getSalesReport(context, THIS_MONTH);

    expect(topProducts.map((product) => product.revenue)).toEqual([6000, 5000, 4000, 3000, 2000]);
  });

  test('a renamed product is one row with its current name', async () => {
    const context = await createTestContext();
    const productId = await createProduct(context, { name: 'Cup' });
    await createOrder(context, { items: [{ productId, name: 'Cup' }] });
    await runWrite(context, (writer) =>
      writer.updateRows('products', [productId], { name: 'Mug' }),
    );
    await createOrder(context, { items: [{ productId, name: 'Mug' }] });

    expect((await getSalesReport(context, THIS_MONTH)).topProducts).toEqual([
      { productId, liveProductId: productId, name: 'Mug', quantity: 2, revenue: 2000 },
    ]);
  });

  test('a deleted product keeps its revenue but cannot be opened', async () => {
    const context = await createTestContext();
    const productId = await createProduct(context);
    await createOrder(context, { items: [{ productId }] });
    await deleteRecord(context, { tableName: 'products', id: productId });

    const { topProducts } = await getSalesReport(context, THIS_MONTH);

    expect(topProducts).toMatchObject([{ revenue: 1000, liveProductId: null }]);
  });

  test('a removed line is not counted', async () => {
    const context = await createTestContext();
    await updateOrder(context, await createOrder(context, { items: [{}] }), { items: [] });

    expect((await getSalesReport(context, THIS_MONTH)).topProducts).toEqual([]);
  });
});

describe('comparison', () => {
  test('the current year is compared with the previous one up to the same day', async () => {
    const context = await createTestContext();
    await createSale(context, '2025-10-14', 1000);
    await createSale(context, '2025-10-15', 7000);
    await createSale(context, '2026-10-14', 1180);
    await createSale(context, '2026-10-15', 9000);

    const { comparison } = await getSalesReport(context, THIS_YEAR);

    expect(comparison).toEqual({ isToDate: true, previousTotal: 1000, changeRatio: 0.18 });
  });

  test('a past month is compared with the whole previous month', async () => {
    const context = await createTestContext();
    await createSale(context, '2026-01-31', 2000);
    await createSale(context, '2026-02-10', 500);

    const { comparison } = await getSalesReport(context, getPeriod('month', '2026-02-01'));

    expect(comparison).toEqual({ isToDate: false, previousTotal: 2000, changeRatio: -0.75 });
  });

  test('on 30 March the previous span ends with February', async () => {
    const context = await createTestContext();
    context.clock.setTime(parseLocalTime('2026-03-30T10:00'));
    await createSale(context, '2026-02-28', 1000);
    await createSale(context, '2026-03-01', 3000);

    const { comparison } = await getSalesReport(context, getPeriod('month', '2026-03-01'));

    expect(comparison.previousTotal).toBe(1000);
  });

  test('a period that has not begun has none', async () => {
    const context = await createTestContext();
    await createSale(context, '2026-10-01', 1000);

    const { comparison } = await getSalesReport(context, getPeriod('month', '2026-11-01'));

    expect(comparison).toBeNull();
  });
});

describe('gross profit', () => {
  const COSTED_ITEM = { quantity: 2, unitPrice: 1500, unitCost: 500 };

  test.each([
    ['is absent without any cost', { items: [{}] }, null],
    [
      'leaves out and counts lines without a cost',
      { items: [COSTED_ITEM, {}] },
      { amount: 2000, uncostedItemCount: 1 },
    ],
    [
      'treats a cost of 0 as recorded',
      { items: [{ unitCost: 0 }] },
      { amount: 1000, uncostedItemCount: 0 },
    ],
    [
      'leaves out the shipping fee',
      { items: [COSTED_ITEM], shippingFee: 700 },
      { amount: 2000, uncostedItemCount: 0 },
    ],
    [
      "deducts the costed lines' share of the discount",
      { items: [COSTED_ITEM, {}], discount: 400 },
      { amount: 1700, uncostedItemCount: 1 },
    ],
    [
      'is the negative cost for an order given away',
      { items: [COSTED_ITEM], discount: 9000 },
      { amount: -1000, uncostedItemCount: 0 },
    ],
    [
      'is the negative cost for a line without a price',
      { items: [{ unitPrice: 0, unitCost: 300 }] },
      { amount: -300, uncostedItemCount: 0 },
    ],
  ])('%s', async (_name, fields, expectedProfit) => {
    const context = await createTestContext();
    await createOrder(context, fields);

    expect((await getSalesReport(context, THIS_MONTH)).grossProfit).toEqual(expectedProfit);
  });
});

describe('adjacent periods', () => {
  test.each([
    ['there are none for a sale in the current month', '2026-10-01', '2026-10-01', [null, null]],
    ['an earlier sale allows stepping back', '2024-02-01', '2026-10-01', ['2026-09-01', null]],
    ['a future sale allows stepping forward', '2027-01-01', '2026-10-01', [null, '2026-11-01']],
    [
      'the first month with a sale leads only to today',
      '2026-03-31',
      '2026-03-01',
      [null, '2026-04-01'],
    ],
  ])('%s', async (_name, orderDate, periodDate, expectedDates) => {
    const context = await createTestContext();
    await createSale(context, orderDate, 1000);

    const { previousPeriod, nextPeriod } = await getSalesReport(
      context,
      getPeriod('month', periodDate),
    );

    expect([previousPeriod?.firstDate ?? null, nextPeriod?.firstDate ?? null]).toEqual(
      expectedDates,
    );
  });
});
