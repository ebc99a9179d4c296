import {
  createCustomer,
  createOrder,
  createProduct,
  readOrderInput,
} from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { findRows } from '../../database/bulkSql';
import { findOrderDetail } from '../../database/queries/orders';
import { deleteRecord, undeleteRecord } from './deleteRecord';
import { eraseRecord } from './purgeRecords';

async function createLinkedOrder() {
  const context = await createTestContext();
  const customer = { tableName: 'customers', id: await createCustomer(context) };
  const product = { tableName: 'products', id: await createProduct(context) };
  const id = await createOrder(context, {
    customerId: customer.id,
    items: [{ productId: product.id }],
  });
  return { context, customer, product, order: { tableName: 'orders', id } };
}

test('an undeleted order has its fields and lines', async () => {
  const { context, order } = await createLinkedOrder();
  const expectedInput = await readOrderInput(context, order.id);
  await deleteRecord(context, order);

  await undeleteRecord(context, order);

  expect(await readOrderInput(context, order.id)).toEqual(expectedInput);
});

test('deleting again does not extend the retention period', async () => {
  const { context, order } = await createLinkedOrder();
  const deletedAt = context.clock.now();
  await deleteRecord(context, order);
  context.clock.advanceBy(1000);

  await deleteRecord(context, order);

  expect(await findRows(context.database, 'orders', [order.id])).toMatchObject([{ deletedAt }]);
});

test('the orders of a deleted customer show as unlinked', async () => {
  const { context, customer, order } = await createLinkedOrder();

  await deleteRecord(context, customer);

  expect((await findOrderDetail(context.database, order.id)).customer).toBeNull();
});

test('undo links the orders of a customer again', async () => {
  const { context, customer, order } = await createLinkedOrder();
  await deleteRecord(context, customer);

  await undeleteRecord(context, customer);

  expect((await findOrderDetail(context.database, order.id)).customer.id).toBe(customer.id);
});

test('erasing a customer clears the customerId of their orders', async () => {
  const { context, customer, order } = await createLinkedOrder();
  await deleteRecord(context, customer);

  await eraseRecord(context, customer);

  expect((await readOrderInput(context, order.id)).customerId).toBeNull();
});

test('erasing a product changes no order', async () => {
  const { context, product, order } = await createLinkedOrder();
  const expectedDetail = await findOrderDetail(context.database, order.id);
  await deleteRecord(context, product);

  await eraseRecord(context, product);

  expect(await findOrderDetail(context.database, order.id)).toEqual(expectedDetail);
});

test('a record that is not deleted is not erased', async () => {
  const { context, order } = await createLinkedOrder();

  await eraseRecord(context, order);

  expect(await findOrderDetail(context.database, order.id)).not.toBeNull();
});

test('an erased record cannot be undeleted', async () => {
  const { context, order } = await createLinkedOrder();
  await deleteRecord(context, order);
  await eraseRecord(context, order);

  await expect(undeleteRecord(context, order)).rejects.toMatchObject({ code: 'recordErased' });
});
