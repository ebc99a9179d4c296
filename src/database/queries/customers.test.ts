import { createCustomer, createOrder } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { CANCELLED_STATUS_ID } from '../../domain/statuses';
import { findCustomerDetail, listCustomers } from './customers';

async function listNames(context, searchText) {
  const customers = await listCustomers(context.database, searchText, { offset: 0, limit: 10 });
  return customers.map((customer) => customer.name);
}

test.each(['見本花子', '見本　花子', 'みほん', 'ﾐﾎﾝ', '09000001234', '0000-1234', 'HANAKO@'])(
  '%s finds the customer',
  async (searchText) => {
    const context = await createTestContext();
    await createCustomer(context, { name: 'Sakura Crafts' });
    await createCustomer(context, {
      name: '見本 花子',
      reading: 'ミホン ハナコ',
      phone: '090-0000-1234',
      email: 'hanako@example.com',
    });

    expect(await listNames(context, searchText)).toEqual(['見本 花子']);
  },
);

test('customers are sorted by reading, or by name without one', async () => {
  const context = await createTestContext();
  await createCustomer(context, { name: '上田', reading: 'ウエダ' });
  await createCustomer(context, { name: '青木', reading: 'あおき' });
  await createCustomer(context, { name: 'Felix' });
  await createCustomer(context, { name: 'émile' });

  expect(await listNames(context, '')).toEqual(['émile', 'Felix', '青木', '上田']);
});

test('the lifetime total counts only sales', async () => {
  const context = await createTestContext();
  const customerId = await createCustomer(context);
  await createOrder(context, { customerId, items: [{ unitPrice: 1200 }] });
  await createOrder(context, { customerId, items: [{}], statusId: CANCELLED_STATUS_ID });

  expect(await findCustomerDetail(context.database, customerId)).toMatchObject({
    orderCount: 2,
    lifetimeTotal: 1200,
  });
});

test('a customer without orders has a lifetime total of 0', async () => {
  const context = await createTestContext();

  const detail = await findCustomerDetail(context.database, await createCustomer(context));

  expect(detail.lifetimeTotal).toBe(0);
});
