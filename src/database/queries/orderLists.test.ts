import { createCustomer, createOrder, updateOrder } from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { getDeadlineSections } from '../../domain/deadlines';
import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../domain/statuses';
import {
  countOrdersByDeadlineSection,
  countOrdersByStatus,
  listOrders,
  ORDER_SORTS,
} from './orderLists';

async function listTitles(context, filter, sort = 'deadline', range = { offset: 0, limit: 50 }) {
  return (await listOrders(context.database, filter, sort, range)).map((order) => order.title);
}

function buildShipment(localTime) {
  return { statusId: SHIPPED_STATUS_ID, shippedAt: parseLocalTime(localTime) };
}

/** The orders are created in this order, and the clock shows 2026-10-14. */
async function createContextWithOrders() {
  const context = await createTestContext();
  const orders = [
    { title: 'September', unitPrice: 200, ...buildShipment('2026-09-01T12:00') },
    { title: 'Later', unitPrice: 500, deadline: parseLocalTime('2026-12-01T17:00') },
    { title: 'October', unitPrice: 100, ...buildShipment('2026-10-01T12:00') },
    { title: 'Undated', unitPrice: 300 },
    {
      title: 'Overdue',
      unitPrice: 400,
      deadline: parseLocalTime('2026-10-12T17:00'),
      statusId: IN_PROGRESS_STATUS_ID,
    },
  ];
  for (const { unitPrice, ...fields } of orders) {
    await createOrder(context, { ...fields, items: [{ unitPrice }] });
    context.clock.advanceBy(1000);
  }
  return context;
}

describe('sorting and paging', () => {
  test.each([
    ['deadline', ['Overdue', 'Later', 'Undated', 'October', 'September']],
    ['created', ['Overdue', 'Undated', 'October', 'Later', 'September']],
    ['total', ['Later', 'Overdue', 'Undated', 'September', 'October']],
    ['status', ['Later', 'Undated', 'Overdue', 'October', 'September']],
  ])('the %s sort lists %j', async (sort, expectedTitles) => {
    const context = await createContextWithOrders();

    expect(await listTitles(context, {}, sort)).toEqual(expectedTitles);
  });

  test.each(ORDER_SORTS)('a page of the %s sort is a slice of the whole list', async (sort) => {
    const context = await createContextWithOrders();
    const titles = await listTitles(context, {}, sort);

    for (const offset of [0, 1, 2, 3, 4, 5]) {
      const page = await listTitles(context, {}, sort, { offset, limit: 2 });
      expect(page).toEqual(titles.slice(offset, offset + 2));
    }
  });
});

describe('counts', () => {
  test('each order counts in its deadline section', async () => {
    const { database, clock } = await createContextWithOrders();

    const counts = await countOrdersByDeadlineSection(
      database,
      {},
      getDeadlineSections(clock.now()),
    );

    expect(counts).toEqual({
      overdue: 1,
      today: 0,
      nextSevenDays: 0,
      later: 1,
      noDeadline: 1,
      finished: 2,
    });
  });

  test('section counts cover only the orders that match the filter', async () => {
    const { database, clock } = await createContextWithOrders();
    const sections = getDeadlineSections(clock.now());

    const counts = await countOrdersByDeadlineSection(database, { searchText: 'o' }, sections);

    expect(counts).toMatchObject({ overdue: 1, later: 0, finished: 1 });
  });

  test('each order counts under its status', async () => {
    const { database } = await createContextWithOrders();

    expect(await countOrdersByStatus(database)).toEqual({
      [RECEIVED_STATUS_ID]: 2,
      [IN_PROGRESS_STATUS_ID]: 1,
      [SHIPPED_STATUS_ID]: 2,
    });
  });
});

describe('filters', () => {
  test.each(ORDER_SORTS)('a status has only its orders in the %s sort', async (sort) => {
    const context = await createContextWithOrders();

    expect(await listTitles(context, { statusId: IN_PROGRESS_STATUS_ID }, sort)).toEqual([
      'Overdue',
    ]);
  });

  test('a customer has only their orders', async () => {
    const context = await createContextWithOrders();
    const customerId = await createCustomer(context);
    await createOrder(context, { title: 'Linked', customerId });

    expect(await listTitles(context, { customerId })).toEqual(['Linked']);
  });

  test('a sales day has the orders shipped on it, and the unshipped sales ordered on it', async () => {
    const context = await createTestContext();
    const orderDate = '2026-05-01';
    await createOrder(context, { title: 'Ordered', orderDate });
    await createOrder(context, { title: 'Shipped', ...buildShipment('2026-05-01T00:00') });
    await createOrder(context, { orderDate, ...buildShipment('2026-05-02T00:00') });
    await createOrder(context, { orderDate, statusId: CANCELLED_STATUS_ID });

    expect(await listTitles(context, { salesDate: orderDate })).toEqual(['Ordered', 'Shipped']);
  });

  test('a deadline day has its open and finished orders', async () => {
    const context = await createTestContext();
    const deadline = parseLocalTime('2026-10-20T23:59');
    await createOrder(context, { title: 'Open', deadline });
    await createOrder(context, { title: 'Finished', deadline, statusId: SHIPPED_STATUS_ID });
    await createOrder(context, { deadline: parseLocalTime('2026-10-21T00:00') });

    expect(await listTitles(context, { deadlineDate: '2026-10-20' })).toEqual(['Open', 'Finished']);
  });

  test('a product has each order with a current line of it once', async () => {
    const context = await createTestContext();
    const productId = 'product-1';
    await createOrder(context, { title: 'Two lines', items: [{ productId }, { productId }] });
    await createOrder(context, { items: [{}] });
    await updateOrder(context, await createOrder(context, { items: [{ productId }] }), {
      items: [],
    });

    expect(await listTitles(context, { productId })).toEqual(['Two lines']);
  });
});

describe('search', () => {
  test.each([
    ['ばっぐ', ['バッグ']],
    ['ﾊﾞｯｸﾞ', ['バッグ']],
    ['SAKURA', ['バッグ']],
    ['ribbon', ['バッグ']],
    ['ex12345', ['バッグ']],
    ['ハック', []],
    ['%', []],
    ['_', []],
    ['バッグ sakura', []],
  ])('%s finds %j', async (searchText, expectedTitles) => {
    const context = await createTestContext();
    const customerId = await createCustomer(context, { name: 'Sakura Crafts' });
    await createOrder(context, {
      title: 'バッグ',
      customerId,
      notes: 'Red ribbon',
      trackingNumber: 'EX 123 456',
    });

    expect(await listTitles(context, { searchText })).toEqual(expectedTitles);
  });
});
