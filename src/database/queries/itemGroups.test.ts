import { createOrder, createProduct, updateOrder } from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { CANCELLED_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { listOpenItemGroups } from './itemGroups';
import { listOrders } from './orderLists';

const FIRST_PAGE = { offset: 0, limit: 10 };
const FRIDAY = parseLocalTime('2026-10-16T17:00');
const MONDAY = parseLocalTime('2026-10-19T17:00');

test("a product's lines are summed over the open orders", async () => {
  const context = await createTestContext();
  const productId = await createProduct(context, { name: 'Mug' });
  await createOrder(context, {
    deadline: MONDAY,
    items: [{ productId, quantity: 2 }, { productId }],
  });
  await createOrder(context, { deadline: FRIDAY, items: [{ productId, quantity: 4 }] });
  await createOrder(context, { items: [{ productId }] });

  expect(await listOpenItemGroups(context.database, FIRST_PAGE)).toEqual([
    {
      productId,
      liveProductId: productId,
      name: 'Mug',
      quantity: 8,
      orderCount: 3,
      earliestDeadline: FRIDAY,
    },
  ]);
});

test.each([
  ['shipped', SHIPPED_STATUS_ID],
  ['cancelled', CANCELLED_STATUS_ID],
])('a %s order is left out', async (_name, statusId) => {
  const context = await createTestContext();
  await createOrder(context, { statusId, items: [{}] });

  expect(await listOpenItemGroups(context.database, FIRST_PAGE)).toEqual([]);
});

test('groups are sorted by earliest deadline, with none last', async () => {
  const context = await createTestContext();
  await createOrder(context, { items: [{ name: 'Apron' }] });
  await createOrder(context, { deadline: MONDAY, items: [{ name: 'Bowl' }] });
  await createOrder(context, { deadline: FRIDAY, items: [{ name: 'Cup' }] });

  const groups = await listOpenItemGroups(context.database, FIRST_PAGE);

  expect(groups.map((group) => group.name)).toEqual(['Cup', 'Bowl', 'Apron']);
});

test('each group leads to exactly its open orders', async () => {
  const context = await createTestContext();
  const productId = await createProduct(context, { name: 'Mug' });
  await createOrder(context, {
    title: 'Product',
    deadline: FRIDAY,
    items: [{ productId, name: 'Old mug' }],
  });
  await createOrder(context, { title: 'Free text', deadline: MONDAY, items: [{ name: 'Mug' }] });
  await createOrder(context, { title: 'Other', items: [{ name: 'Bowl' }] });
  await createOrder(context, {
    statusId: SHIPPED_STATUS_ID,
    items: [{ productId }, { name: 'Mug' }],
  });
  await updateOrder(context, await createOrder(context, { items: [{ productId }] }), { items: [] });

  const groups = await listOpenItemGroups(context.database, FIRST_PAGE);
  const orderLists = await Promise.all(
    groups.map((openItemGroup) =>
      listOrders(context.database, { openItemGroup }, 'deadline', FIRST_PAGE),
    ),
  );

  expect(orderLists).toMatchObject([
    [{ title: 'Product' }],
    [{ title: 'Free text' }],
    [{ title: 'Other' }],
  ]);
});
