import { createCustomer, createOrder, readOrderInput } from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { findOrderDetail } from '../../database/queries/orders';
import { listStatuses } from '../../database/queries/statuses';
import { RECEIVED_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord } from '../trash/deleteRecord';
import { buildDuplicateOrderInput } from './duplicateOrder';
import { saveOrder } from './saveOrder';

async function loadDuplicateInput(context, orderId) {
  const detail = await findOrderDetail(context.database, orderId);
  return buildDuplicateOrderInput(context, detail, await listStatuses(context.database));
}

test('a duplicate has the same customer, lines and amounts', async () => {
  const context = await createTestContext();
  const fields = {
    customerId: await createCustomer(context),
    items: [{ productId: 'product-1', name: 'Mug', quantity: 6, unitPrice: 3400, unitCost: 1100 }],
    shippingFee: 1200,
    discount: 500,
  };

  const input = await loadDuplicateInput(context, await createOrder(context, fields));

  expect(input).toMatchObject(fields);
});

test('a duplicate of a shipped order starts as a new order today', async () => {
  const context = await createTestContext();
  const orderId = await createOrder(context, {
    orderDate: '2026-03-01',
    deadline: parseLocalTime('2026-03-10T17:00'),
    statusId: SHIPPED_STATUS_ID,
    trackingNumber: 'EX123',
  });

  expect(await loadDuplicateInput(context, orderId)).toMatchObject({
    orderDate: '2026-10-14',
    deadline: null,
    statusId: RECEIVED_STATUS_ID,
    shippedAt: null,
    trackingNumber: '',
  });
});

test('a duplicate does not link a deleted customer', async () => {
  const context = await createTestContext();
  const customerId = await createCustomer(context);
  const orderId = await createOrder(context, { customerId });
  await deleteRecord(context, { tableName: 'customers', id: customerId });

  expect((await loadDuplicateInput(context, orderId)).customerId).toBeNull();
});

test('saving a duplicate leaves the original its lines', async () => {
  const context = await createTestContext();
  const orderId = await createOrder(context, { items: [{}, {}] });
  const expectedInput = await readOrderInput(context, orderId);
  const input = await loadDuplicateInput(context, orderId);

  await saveOrder(context, { id: context.generateId(), currency: 'USD', input });

  expect(await readOrderInput(context, orderId)).toEqual(expectedInput);
});
