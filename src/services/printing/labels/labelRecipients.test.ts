import { US_CUSTOMER } from '../../../../test/helpers/printing';
import { createCustomer, createOrder } from '../../../../test/helpers/records';
import { createTestContext } from '../../../../test/helpers/testContext';
import { deleteRecord } from '../../trash/deleteRecord';
import { listLabelRecipients } from './labelRecipients';

test('recipients keep the order of the selection', async () => {
  const context = await createTestContext();
  const annId = await createCustomer(context, { ...US_CUSTOMER, name: 'Ann' });
  const zoeId = await createCustomer(context, { ...US_CUSTOMER, name: 'Zoe' });

  const { recipients } = await listLabelRecipients(context.database, {
    customerIds: [zoeId, annId],
  });

  expect(recipients).toMatchObject([{ name: 'Zoe' }, { name: 'Ann' }]);
});

test('each order of a customer gets a label', async () => {
  const context = await createTestContext();
  const customerId = await createCustomer(context, US_CUSTOMER);
  const orderIds = [
    await createOrder(context, { customerId }),
    await createOrder(context, { customerId }),
  ];

  const { recipients } = await listLabelRecipients(context.database, { orderIds });

  expect(recipients).toHaveLength(2);
});

test('a customer without an address is reported once', async () => {
  const context = await createTestContext();
  const customerId = await createCustomer(context, { name: 'Ann' });
  const orderIds = [
    await createOrder(context, { customerId }),
    await createOrder(context, { customerId }),
  ];

  expect(await listLabelRecipients(context.database, { orderIds })).toEqual({
    recipients: [],
    omissions: [{ reason: 'noAddress', name: 'Ann', customerId }],
  });
});

test('an order whose customer is deleted is reported by its title', async () => {
  const context = await createTestContext();
  const customerId = await createCustomer(context, US_CUSTOMER);
  const orderId = await createOrder(context, { customerId, title: 'Vase' });
  await deleteRecord(context, { tableName: 'customers', id: customerId });

  expect(await listLabelRecipients(context.database, { orderIds: [orderId] })).toEqual({
    recipients: [],
    omissions: [{ reason: 'noCustomer', name: 'Vase', orderId }],
  });
});
