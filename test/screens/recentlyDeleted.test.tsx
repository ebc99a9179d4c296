import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/dates';
import { deleteRecord } from '../../src/services/trash/deleteRecord';
import { answerDialog, launchApp, openTab, pressControl } from '../helpers/app';
import { createCustomer, createOrder, createProduct, recordPayment } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

/** Deletes "Mug set", an order of $68 with a deposit of $20. */
async function createShopWithDeletedOrder() {
  const context = await createTestContext();
  const id = await createOrder(context, {
    customerId: await createCustomer(context, { name: 'Maya Okafor' }),
    items: [{ quantity: 2, unitPrice: 3400 }],
  });
  await recordPayment(context, id, { amount: 2000 });
  await deleteRecord(context, { tableName: 'orders', id });
  return context;
}

async function openRecentlyDeleted(context) {
  await launchApp(context);
  await openTab('Settings');
  await pressControl('Recently deleted');
}

test('a deleted record shows its kind and the days that remain', async () => {
  const context = await createShopWithDeletedOrder();
  context.clock.advanceBy(10 * DAY_MS);

  await openRecentlyDeleted(context);

  expect(screen.getByText('Order · 20 days left')).toBeOnTheScreen();
});

test('a record deleted more than 30 days ago is not offered', async () => {
  const context = await createShopWithDeletedOrder();
  context.clock.advanceBy(31 * DAY_MS);

  await openRecentlyDeleted(context);

  expect(screen.getByText('Nothing deleted')).toBeOnTheScreen();
});

test('a restored order has its customer, lines and payments', async () => {
  await openRecentlyDeleted(await createShopWithDeletedOrder());

  await pressControl(/Mug set/);
  await pressControl('Restore');

  await openTab('Orders');
  await pressControl(/Mug set/);
  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.getByText('2 × $34.00')).toBeOnTheScreen();
  expect(screen.getByText('$48.00 still due')).toBeOnTheScreen();
});

test.each([
  ['Customers', 'customers', createCustomer],
  ['Products', 'products', createProduct],
])('a restored record returns to %s', async (tabName, tableName, createRecord) => {
  const context = await createTestContext();
  await deleteRecord(context, { tableName, id: await createRecord(context, { name: 'Juniper' }) });
  await openRecentlyDeleted(context);

  await pressControl(/Juniper/);
  await pressControl('Restore');

  await openTab(tabName);
  expect(screen.getByRole('button', { name: /Juniper/ })).toBeOnTheScreen();
});

test('restoring an order at the free limit opens the Upgrade sheet', async () => {
  const context = await createShopWithDeletedOrder();
  for (let index = 0; index < 30; index += 1) await createOrder(context, { title: 'Vase' });
  await openRecentlyDeleted(context);

  await pressControl(/Mug set/);
  await pressControl('Restore');

  expect(screen.getByRole('heading', { name: 'Room for every order' })).toBeOnTheScreen();
});

test.each([
  ['Erase now', 'Nothing deleted'],
  ['Cancel', 'Mug set'],
])('answering Erase now with %s leaves "%s"', async (buttonLabel, expectedText) => {
  const context = await createShopWithDeletedOrder();
  await openRecentlyDeleted(context);
  await pressControl(/Mug set/);
  await pressControl('Erase now');

  await answerDialog(context, buttonLabel);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
