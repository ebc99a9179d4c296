/** Compares the SQL aggregation with a plain calculation over the same orders. */
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { createOrder } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { getPeriod } from '../../domain/calendarPeriods';
import { CANCELLED_STATUS_ID, RECEIVED_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord } from '../trash/deleteRecord';
import { getSalesReport } from './getSalesReport';

const QUARTER_HOUR_MS = 15 * 60 * 1000;

/** Each zone has a date of interest: a clock change, or a year's end at an extreme offset. */
const ZONES = [
  ['America/Los_Angeles', '2026-11-01'],
  ['America/Havana', '2026-11-01'],
  ['Atlantic/Azores', '2026-10-25'],
  ['America/Santiago', '2026-09-06'],
  ['Australia/Lord_Howe', '2026-04-05'],
  ['Asia/Kathmandu', '2028-03-01'],
  ['Asia/Tokyo', '2026-05-01'],
  ['Pacific/Kiritimati', '2026-01-01'],
  ['Pacific/Pago_Pago', '2027-01-01'],
];

const itemArbitrary = fc.record({
  productId: fc.constantFrom(null, 'product-1', 'product-2', 'product-3'),
  name: fc.constantFrom('Mug', 'Ring', 'リース'),
  quantity: fc.integer({ min: 1, max: 9999 }),
  unitPrice: fc.nat(99_999_999),
  unitCost: fc.option(fc.nat(99_999_999), { freq: 2 }),
});

/** Times fall on a quarter hour or 1 ms before it, so that many are at the edge of a local day. */
function createOrdersArbitrary(date) {
  const timeArbitrary = fc
    .tuple(
      fc.integer({ min: -60, max: 60 }),
      fc.constantFrom(0, -1),
      fc.constantFrom(0, 0, 0, -96, 4000),
    )
    .map(
      ([step, offsetMs, shift]) => Date.parse(date) + (step + shift) * QUARTER_HOUR_MS + offsetMs,
    );
  const orderArbitrary = fc.record({
    statusId: fc.constantFrom(
      SHIPPED_STATUS_ID,
      SHIPPED_STATUS_ID,
      RECEIVED_STATUS_ID,
      CANCELLED_STATUS_ID,
    ),
    orderDate: timeArbitrary.map((time) => new Date(time).toISOString().slice(0, 10)),
    shippedAt: timeArbitrary,
    items: fc.array(itemArbitrary, { maxLength: 3 }),
    shippingFee: fc.nat(2000),
    discount: fc.nat(99_999_999),
    isDeleted: fc.constantFrom(false, false, false, true),
  });
  return fc.array(orderArbitrary, { minLength: 12, maxLength: 20 });
}

function getSalesDate(order) {
  if (order.statusId !== SHIPPED_STATUS_ID) return order.orderDate;
  const localTime = order.shippedAt - new Date(order.shippedAt).getTimezoneOffset() * 60_000;
  return new Date(localTime).toISOString().slice(0, 10);
}

function sumRevenue(items) {
  return sumBy(items, (item) => item.quantity * item.unitPrice);
}

function sumTotals(orders) {
  return sumBy(orders, (order) =>
    Math.max(0, sumRevenue(order.items) + order.shippingFee - order.discount),
  );
}

function calculateOrderProfit({ items, discount }) {
  const costedItems = items.filter((item) => item.unitCost !== null);
  const subtotal = sumRevenue(items);
  const discountShare =
    subtotal && Math.round((Math.min(discount, subtotal) * sumRevenue(costedItems)) / subtotal);
  return (
    sumBy(costedItems, (item) => item.quantity * (item.unitPrice - item.unitCost)) - discountShare
  );
}

function calculateExpectedFigures(orders, unit, date) {
  const periodPrefix = date.slice(0, unit === 'year' ? 4 : 7);
  const sales = orders.filter(
    (order) =>
      !order.isDeleted &&
      order.statusId !== CANCELLED_STATUS_ID &&
      getSalesDate(order).startsWith(periodPrefix),
  );
  const salesByBucket = groupBy(sales, (order) =>
    unit === 'year' ? `${getSalesDate(order).slice(0, 7)}-01` : getSalesDate(order),
  );
  const items = sales.flatMap((order) => order.items);
  const uncostedItemCount = items.filter((item) => item.unitCost === null).length;
  return {
    total: sumTotals(sales),
    orderCount: sales.length,
    buckets: Object.entries(salesByBucket)
      .map(([firstDate, bucketSales]) => [firstDate, sumTotals(bucketSales), bucketSales.length])
      .sort(),
    topRevenues: Object.values(groupBy(items, (item) => item.productId ?? item.name))
      .map(sumRevenue)
      .sort((left, right) => right - left)
      .slice(0, 5),
    grossProfit:
      uncostedItemCount === items.length
        ? null
        : { amount: sumBy(sales, calculateOrderProfit), uncostedItemCount },
  };
}

function extractFigures({ total, orderCount, buckets, topProducts, grossProfit }) {
  return {
    total,
    orderCount,
    buckets: buckets
      .filter((bucket) => bucket.orderCount > 0)
      .map((bucket) => [bucket.firstDate, bucket.total, bucket.orderCount]),
    topRevenues: topProducts.map((product) => product.revenue),
    grossProfit,
  };
}

test.each(ZONES)('in %s around %s, the report equals the reference', async (timeZone, date) => {
  setTimeZone(timeZone);

  const property = fc.asyncProperty(createOrdersArbitrary(date), async (orders) => {
    const context = await createTestContext();
    for (const order of orders) {
      const id = await createOrder(context, order);
      if (order.isDeleted) await deleteRecord(context, { tableName: 'orders', id });
    }
    for (const unit of ['year', 'month']) {
      const report = await getSalesReport(context, getPeriod(unit, date));
      expect(extractFigures(report)).toEqual(calculateExpectedFigures(orders, unit, date));
    }
  });

  await fc.assert(property, { seed: 4, numRuns: 6 });
});
