import { createOrder, createStatus, readOrderInput } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../domain/statuses';
import { changeOrderStatus, undoStatusChange } from './changeOrderStatus';

async function createShippedOrder() {
  const context = await createTestContext();
  const id = await createOrder(context);
  const shippedAt = context.clock.now();
  const statusChange = await changeOrderStatus(context, [id], SHIPPED_STATUS_ID);
  context.clock.advanceBy(60_000);
  return { context, id, shippedAt, statusChange };
}

test('shipping sets shippedAt', async () => {
  const { context, id, shippedAt } = await createShippedOrder();

  expect(await readOrderInput(context, id)).toMatchObject({
    statusId: SHIPPED_STATUS_ID,
    shippedAt,
  });
});

test.each([
  ['an open status', IN_PROGRESS_STATUS_ID],
  ['a finished status that is not a sale', CANCELLED_STATUS_ID],
])('a move to %s clears shippedAt', async (_name, statusId) => {
  const { context, id } = await createShippedOrder();

  await changeOrderStatus(context, [id], statusId);

  expect(await readOrderInput(context, id)).toMatchObject({ shippedAt: null });
});

test('shippedAt survives a move to another finished sales status', async () => {
  const { context, id, shippedAt } = await createShippedOrder();
  const statusId = await createStatus(context, { name: 'Delivered', isFinished: true });

  await changeOrderStatus(context, [id], statusId);

  expect(await readOrderInput(context, id)).toMatchObject({ shippedAt });
});

test('undo restores the status and the original shippedAt', async () => {
  const { context, id, shippedAt } = await createShippedOrder();
  const statusChange = await changeOrderStatus(context, [id], IN_PROGRESS_STATUS_ID);

  await undoStatusChange(context, statusChange);

  expect(await readOrderInput(context, id)).toMatchObject({
    statusId: SHIPPED_STATUS_ID,
    shippedAt,
  });
});

test('undo leaves an order that has moved again', async () => {
  const { context, id, statusChange } = await createShippedOrder();
  await changeOrderStatus(context, [id], CANCELLED_STATUS_ID);

  await undoStatusChange(context, statusChange);

  expect(await readOrderInput(context, id)).toMatchObject({ statusId: CANCELLED_STATUS_ID });
});
