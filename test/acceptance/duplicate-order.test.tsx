import { screen } from '@testing-library/react-native';

import { countOrders } from '../../src/database/queries/orderLists';
import { SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import { enterText, launchApp, pressControl } from '../helpers/app';
import { createNumberedOrders } from '../helpers/proTier';
import { createCustomer, createOrder, readOrderInput, recordPayment } from '../helpers/records';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

async function openOriginal({ otherOrderCount = 0 } = {}) {
  const context = await createTestContext();
  const orderId = await createOrder(context, {
    title: 'Cafe cups',
    customerId: await createCustomer(context, { name: 'Maya Okafor' }),
    orderDate: '2026-08-01',
    deadline: parseLocalTime('2026-08-20T17:00'),
    statusId: SHIPPED_STATUS_ID,
    trackingNumber: 'EJ123456789JP',
    items: [{ name: 'Espresso cup', quantity: 6, unitPrice: 1800 }],
  });
  await recordPayment(context, orderId, { amount: 10_800 });
  await createNumberedOrders(context, otherOrderCount);
  await launchApp(context);
  await enterText('Search orders', 'Cafe cups');
  await pressControl(/Maya Okafor/);
  return { context, orderId };
}

async function startDuplicate(options?) {
  const original = await openOriginal(options);
  await pressControl('More');
  await pressControl('Duplicate order');
  return original;
}

async function openSavedDuplicate() {
  await startDuplicate();
  await pressControl('Save');
  await pressControl('View');
}

test('a duplicate has the same customer and lines', async () => {
  await openSavedDuplicate();

  expect(screen.getByRole('button', { name: /Maya Okafor/ })).toBeOnTheScreen();
  expect(screen.getByText('6 × $18.00')).toBeOnTheScreen();
});

test('a duplicate is dated today', async () => {
  await openSavedDuplicate();

  expect(screen.getByText('Ordered Oct 14')).toBeOnTheScreen();
});

test('a duplicate starts in the first open status', async () => {
  await openSavedDuplicate();

  expect(screen.getByRole('button', { name: 'Status: Received' })).toBeOnTheScreen();
});

describe.each([
  ['payment', /Paid in full/],
  ['deadline', /Due /],
  ['shipped date', /^Shipped /],
  ['tracking number', /EJ123456789JP/],
])('the %s', (_name, pattern) => {
  test('is shown on the original', async () => {
    await openOriginal();

    expect(screen.getByText(pattern)).toBeOnTheScreen();
  });

  test('is not copied to the duplicate', async () => {
    await openSavedDuplicate();

    expect(screen.queryByText(pattern)).toBeNull();
  });
});

test('editing the lines of a duplicate leaves the original unchanged', async () => {
  const { context, orderId } = await startDuplicate();

  await enterText('Quantity of Espresso cup', '12');
  await pressControl('Save');

  expect(await countOrders(context.database)).toBe(2);
  expect((await readOrderInput(context, orderId)).items).toMatchObject([{ quantity: 6 }]);
});

test('a cancelled duplicate creates no order', async () => {
  const { context } = await startDuplicate();

  await pressControl('Cancel');

  expect(await countOrders(context.database)).toBe(1);
});

test('duplicating at the free limit opens the Upgrade sheet', async () => {
  await startDuplicate({ otherOrderCount: 29 });

  expect(screen.getByRole('heading', { name: 'Room for every order' })).toBeOnTheScreen();
});
