import { setTier } from '../../../test/helpers/entitlement';
import {
  buildOrderInput,
  createOrder,
  readOrderInput,
  updateOrder,
} from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { saveOrder } from '../orders/saveOrder';
import { deleteRecord, undeleteRecord } from '../trash/deleteRecord';
import { getOrderUsage } from './orderLimit';

const LIMIT_ERROR = { code: 'orderLimitReached' };

async function createShop(orderCount, tier = 'free') {
  const context = await createTestContext();
  await setTier(context, tier);
  const ids = await Promise.all(Array.from({ length: orderCount }, () => createOrder(context)));
  return { context, firstOrder: { tableName: 'orders', id: ids[0] } };
}

test('the free tier refuses a 31st order', async () => {
  const { context } = await createShop(30);

  await expect(createOrder(context)).rejects.toMatchObject(LIMIT_ERROR);
});

test('Pro has no limit', async () => {
  const { context } = await createShop(31, 'pro');

  expect(await getOrderUsage(context.database)).toEqual({ isPro: true, orderCount: 31 });
});

test('submitting the 30th order twice is not refused', async () => {
  const { context } = await createShop(29);
  const edit = { id: 'order', currency: 'USD', input: buildOrderInput(context) };

  await Promise.all([saveOrder(context, edit), saveOrder(context, edit)]);

  expect(await getOrderUsage(context.database)).toMatchObject({ orderCount: 30 });
});

test('a deleted order does not count towards the limit', async () => {
  const { context, firstOrder } = await createShop(30);
  await deleteRecord(context, firstOrder);

  await createOrder(context);

  expect(await getOrderUsage(context.database)).toMatchObject({ orderCount: 30 });
});

test('a deleted order cannot be undeleted past the limit', async () => {
  const { context, firstOrder } = await createShop(30);
  await deleteRecord(context, firstOrder);
  await createOrder(context);

  await expect(undeleteRecord(context, firstOrder)).rejects.toMatchObject(LIMIT_ERROR);
});

test('an open form cannot undelete an order past the limit', async () => {
  const { context, firstOrder } = await createShop(30);
  const input = await readOrderInput(context, firstOrder.id);
  await deleteRecord(context, firstOrder);
  await createOrder(context);

  const saving = saveOrder(context, {
    id: firstOrder.id,
    currency: 'USD',
    initialInput: input,
    input,
  });

  await expect(saving).rejects.toMatchObject(LIMIT_ERROR);
});

test('orders past the limit stay editable after a refund', async () => {
  const { context, firstOrder } = await createShop(32, 'pro');
  await setTier(context, 'free');

  await updateOrder(context, firstOrder.id, { title: 'Vase' });

  expect(await readOrderInput(context, firstOrder.id)).toMatchObject({ title: 'Vase' });
});
