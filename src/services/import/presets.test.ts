import { JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import { createFixtureRequest, getPlan } from '../../../test/helpers/csvFiles';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { CANCELLED_STATUS_ID, RECEIVED_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { prepareImport } from './prepareImport';

async function prepareFixture(fileName: string, editText?) {
  const context = await createTestContext({ locale: JAPAN_LOCALE });
  return prepareImport(context, createFixtureRequest(fileName, editText));
}

async function planFixture(fileName: string, editText?) {
  return getPlan(await prepareFixture(fileName, editText));
}

test.each([
  ['etsy-order-items.csv', [7000, 8200, 1650]],
  ['shopify-orders.csv', [6300, 2500, 4000]],
  ['minne-orders.csv', [6550, 4050, 2650]],
  ['creema-orders.csv', [11670, 3970]],
])('%s gives totals of items plus shipping less discount', async (fileName, expectedTotals) => {
  const { orders } = await planFixture(fileName);

  expect(orders.map((order) => order.total)).toEqual(expectedTotals);
});

test.each([
  ['etsy-order-items.csv', [SHIPPED_STATUS_ID, RECEIVED_STATUS_ID, SHIPPED_STATUS_ID]],
  ['shopify-orders.csv', [SHIPPED_STATUS_ID, CANCELLED_STATUS_ID, RECEIVED_STATUS_ID]],
  ['minne-orders.csv', [SHIPPED_STATUS_ID, RECEIVED_STATUS_ID, CANCELLED_STATUS_ID]],
  ['creema-orders.csv', [RECEIVED_STATUS_ID, SHIPPED_STATUS_ID]],
])('%s gives each order the matching status', async (fileName, expectedStatusIds) => {
  const { orders } = await planFixture(fileName);

  expect(orders.map(({ order }) => order.statusId)).toEqual(expectedStatusIds);
});

describe('Etsy', () => {
  const FILE_NAME = 'etsy-order-items.csv';

  test('dates are month first without a question', async () => {
    const { orders } = await planFixture(FILE_NAME);

    expect(orders[0].order).toMatchObject({
      orderDate: '2026-03-04',
      shippedAt: parseLocalTime('2026-03-06T12:00'),
    });
  });

  test('a line is named with its variation and without HTML entities', async () => {
    const { orders } = await planFixture(FILE_NAME);

    expect(orders[0].items[0].name).toBe("Potter's mug, speckled (Glaze:Moss)");
  });

  test('a long item name stays whole in the line', async () => {
    const { items } = (await planFixture(FILE_NAME)).orders[1];

    expect(items[0].name).toMatch(/^Hand thrown.*kitchen decor$/);
  });

  test('a long item name is shortened in the title', async () => {
    const { order, items } = (await planFixture(FILE_NAME)).orders[1];

    expect(order.title).toBe(`${items[0].name.slice(0, 99)}…`);
  });

  test('the same name and address is one customer, with a country code', async () => {
    expect((await planFixture(FILE_NAME)).customers).toMatchObject([
      { name: 'Ada Fern', postalCode: '01002', countryCode: 'US' },
      { name: 'Owen Marsh', postalCode: 'LS1 4AB', countryCode: 'GB' },
    ]);
  });

  test('sales tax and VAT are reported as left out', async () => {
    expect((await planFixture(FILE_NAME)).omittedTax).toBe(1950);
  });

  test('the headers of a British account give the same orders', async () => {
    const plan = await planFixture(FILE_NAME, (text) =>
      text.replace('Date Shipped', 'Date Posted').replace(/\bShip(ping)?\b/g, 'Delivery'),
    );

    expect(plan.orders).toEqual((await planFixture(FILE_NAME)).orders);
  });

  test('the Orders export is refused by name', async () => {
    const text = 'Sale Date,Order ID,Number of Items,Currency,Discount Amount\n1/2/26,1,1,USD,0\n';

    expect(await prepareFixture(FILE_NAME, () => text)).toMatchObject({
      problem: { code: 'etsyOrdersExport' },
    });
  });
});

describe('Shopify', () => {
  const FILE_NAME = 'shopify-orders.csv';

  test("the order date is the day in the shop's time zone", async () => {
    expect((await planFixture(FILE_NAME)).orders[0].order.orderDate).toBe('2026-02-01');
  });

  test('the shipped time is read with its offset', async () => {
    const { orders } = await planFixture(FILE_NAME);

    expect(orders[0].order.shippedAt).toBe(Date.parse('2026-02-03T17:15Z'));
  });

  test('only a paid order gets a payment, of its total without tax', async () => {
    expect((await planFixture(FILE_NAME)).orders.map((order) => order.payments)).toMatchObject([
      [{ amount: 6300, paymentDate: '2026-02-01' }],
      [],
      [],
    ]);
  });

  test.each([
    ['refunded', CANCELLED_STATUS_ID],
    ['voided', CANCELLED_STATUS_ID],
    ['partially_refunded', SHIPPED_STATUS_ID],
  ])('the status of a fulfilled order follows its payment being %s', async (label, expectedId) => {
    const { orders } = await planFixture(FILE_NAME, (text) => text.replace(',paid,', `,${label},`));

    expect(orders[0].order.statusId).toBe(expectedId);
  });

  test('the recipient is the shipping address, or else the billing address', async () => {
    expect((await planFixture(FILE_NAME)).customers).toMatchObject([
      { address1: '5 Orchard Way', address2: '', postalCode: '07102', phone: '+15550100' },
      { name: 'Tom Reed', address2: 'Reed & Co' },
      { name: 'Mia Stone', address1: '77 Hill Street' },
    ]);
  });

  test('a note below the customers is rejected instead of becoming a customer', async () => {
    const plan = await planFixture(
      'shopify-customers.csv',
      () => 'First Name,Last Name,Email,Phone\nAda,Fern,,\nExported in March\n',
    );

    expect(plan).toMatchObject({
      customers: [{ name: 'Ada Fern' }],
      rejectedRows: [{ lineNumber: 3 }],
    });
  });

  test('a total that disagrees with its lines is reported', async () => {
    expect((await planFixture(FILE_NAME)).notices).toMatchObject([
      { code: 'totalDiffers', lineNumber: 6, value: '52.00', expected: '40.00' },
    ]);
  });

  test('tax that the prices include is not reported as left out', async () => {
    const plan = await planFixture(FILE_NAME, (text) => text.replace('68.04', '63.00'));

    expect(plan.omittedTax).toBe(0);
  });

  test('customers are named in the order of their script, or by e-mail address', async () => {
    const { customers } = await planFixture('shopify-customers.csv');

    expect(customers.map(({ name }) => name)).toEqual([
      'Iris Vale',
      'subscriber@example.com',
      '山田 花子',
    ]);
  });

  test('each priced variant is a product', async () => {
    const request = createFixtureRequest('shopify-products.csv');

    const result = await prepareImport(await createTestContext(), request);

    expect(getPlan(result)).toMatchObject({
      rejectedRows: [],
      products: [
        { name: 'Beeswax candle - Small', unitPrice: 1800, unitCost: 425, sku: '0042' },
        { name: 'Beeswax candle - Large', unitPrice: 2650, unitCost: null, category: 'Candles' },
        { name: 'Wick trimmer', unitPrice: 2400, active: false },
      ],
    });
  });
});

test('the minne lead time gives the deadline', async () => {
  const { orders } = await planFixture('minne-orders.csv');

  expect(orders[1].order.deadline).toBe(parseLocalTime('2026-10-22T17:00'));
});

test('a Creema order keeps its options, deadline, number and memo', async () => {
  expect((await planFixture('creema-orders.csv')).orders[0]).toMatchObject({
    items: [{ name: '真鍮のリング (11号, 刻印：あり)' }],
    order: {
      deadline: parseLocalTime('2026-10-20T17:00'),
      notes: 'Creema 202610100001-aBcD\n刻印はH.Y',
    },
  });
});
