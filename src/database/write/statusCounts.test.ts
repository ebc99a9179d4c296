import { createOrder } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import {
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../domain/statuses';
import { countOrders, countOrdersByStatus } from '../queries/orderLists';
import { runWrite } from './runWrite';

async function createContextWithTwoOrders() {
  const context = await createTestContext();
  return { context, ids: [await createOrder(context), await createOrder(context)] };
}

test.each([
  ['an edit', { title: 'Vase' }, { [RECEIVED_STATUS_ID]: 2 }],
  ['a deletion', { deletedAt: 1 }, { [RECEIVED_STATUS_ID]: 1 }],
  [
    'a status change',
    { statusId: SHIPPED_STATUS_ID },
    { [RECEIVED_STATUS_ID]: 1, [SHIPPED_STATUS_ID]: 1 },
  ],
])('the counts follow %s of an order', async (_name, fields, expectedCounts) => {
  const { context, ids } = await createContextWithTwoOrders();

  await runWrite(context, (writer) => writer.updateRows('orders', [ids[0]], fields));

  expect(await countOrdersByStatus(context.database)).toEqual(expectedCounts);
});

test('a status whose orders are all purged has no count', async () => {
  const { context, ids } = await createContextWithTwoOrders();

  await runWrite(context, (writer) => writer.purgeRows('orders', ids));

  expect(await countOrdersByStatus(context.database)).toEqual({});
});

test('the orders of a deleted status count under its replacement', async () => {
  const { context } = await createContextWithTwoOrders();
  const deletion = { deletedAt: 1, replacementStatusId: IN_PROGRESS_STATUS_ID };

  await runWrite(context, (writer) =>
    writer.updateRows('statuses', [RECEIVED_STATUS_ID], deletion),
  );

  expect(await countOrdersByStatus(context.database)).toEqual({ [IN_PROGRESS_STATUS_ID]: 2 });
});

test('a count with a further condition covers only the matching orders', async () => {
  const { context } = await createContextWithTwoOrders();
  await createOrder(context, { title: 'Vase' });

  const filter = { statusId: RECEIVED_STATUS_ID, searchText: 'vase' };

  expect(await countOrders(context.database, filter)).toBe(1);
});
