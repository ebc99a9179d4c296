import { createOrder, readOrderInput } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../domain/statuses';
import { advanceOrder } from './advanceOrder';
import { changeOrderStatus, undoStatusChange } from './changeOrderStatus';

async function createOrderWithStatus(context, statusId) {
  return { id: await createOrder(context, { statusId }), statusId };
}

test('advancing an order in progress ships it', async () => {
  const context = await createTestContext();
  const order = await createOrderWithStatus(context, IN_PROGRESS_STATUS_ID);

  await advanceOrder(context, order);

  expect(await readOrderInput(context, order.id)).toMatchObject({
    statusId: SHIPPED_STATUS_ID,
    shippedAt: context.clock.now(),
  });
});

test('undo returns the order to its status', async () => {
  const context = await createTestContext();
  const order = await createOrderWithStatus(context, IN_PROGRESS_STATUS_ID);
  const { statusChange } = await advanceOrder(context, order);

  await undoStatusChange(context, statusChange);

  expect((await readOrderInput(context, order.id)).statusId).toBe(IN_PROGRESS_STATUS_ID);
});

test('a repeated swipe advances once', async () => {
  const context = await createTestContext();
  const order = await createOrderWithStatus(context, RECEIVED_STATUS_ID);

  await Promise.all([advanceOrder(context, order), advanceOrder(context, order)]);

  expect((await readOrderInput(context, order.id)).statusId).toBe(IN_PROGRESS_STATUS_ID);
});

test('an order that was cancelled meanwhile stays cancelled', async () => {
  const context = await createTestContext();
  const order = await createOrderWithStatus(context, RECEIVED_STATUS_ID);
  await changeOrderStatus(context, [order.id], CANCELLED_STATUS_ID);

  await advanceOrder(context, order);

  expect((await readOrderInput(context, order.id)).statusId).toBe(CANCELLED_STATUS_ID);
});

test('a finished order does not advance', async () => {
  const context = await createTestContext();
  const order = await createOrderWithStatus(context, SHIPPED_STATUS_ID);

  expect(await advanceOrder(context, order)).toBeNull();
});
