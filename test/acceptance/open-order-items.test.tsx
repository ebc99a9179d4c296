import { screen } from '@testing-library/react-native';

import { SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import { launchApp, listTexts, pressControl } from '../helpers/app';
import { createOrder, createProduct } from '../helpers/records';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

async function createShop() {
  const context = await createTestContext();
  const mug = { productId: await createProduct(context), name: 'Stoneware mug' };
  await createOrder(context, {
    title: 'Cafe order',
    deadline: parseLocalTime('2026-10-25T17:00'),
    items: [{ ...mug, quantity: 6 }],
  });
  await createOrder(context, {
    title: 'Gift order',
    deadline: parseLocalTime('2026-10-18T17:00'),
    items: [{ ...mug, quantity: 2 }],
  });
  await createOrder(context, {
    title: 'Shipped order',
    statusId: SHIPPED_STATUS_ID,
    items: [{ ...mug, quantity: 50 }],
  });
  await createOrder(context, {
    title: 'Late order',
    deadline: parseLocalTime('2026-10-12T17:00'),
    items: [{ name: 'Name plate' }],
  });
  return context;
}

async function openToMake(context) {
  await launchApp(context);
  await pressControl('More for orders');
  await pressControl('To make');
}

test('a product sums its quantities over the open orders', async () => {
  await openToMake(await createShop());

  expect(screen.getByRole('button', { name: /Stoneware mug/ })).toHaveTextContent(/× 8/);
});

test('a product shows the earliest deadline of its open orders', async () => {
  await openToMake(await createShop());

  expect(screen.getByRole('button', { name: /Stoneware mug/ })).toHaveTextContent(/Due Oct 18/);
});

test('the most urgent item comes first', async () => {
  await openToMake(await createShop());

  expect(listTexts(/^(Stoneware mug|Name plate)$/)).toEqual(['Name plate', 'Stoneware mug']);
});

test('an item of an overdue order says so', async () => {
  await openToMake(await createShop());

  expect(screen.getByText('Overdue since Oct 12')).toBeOnTheScreen();
});

test.each([
  ['Stoneware mug', ['Gift order', 'Cafe order']],
  ['Name plate', ['Late order']],
])('%s leads to its open orders', async (itemName, expectedTitles) => {
  await openToMake(await createShop());

  await pressControl(new RegExp(itemName));

  expect(listTexts(/^\w+ order$/)).toEqual(expectedTitles);
});

test('without open orders there is nothing to make', async () => {
  const context = await createTestContext();
  await createOrder(context, { statusId: SHIPPED_STATUS_ID, items: [{}] });

  await openToMake(context);

  expect(screen.getByText('Nothing to make')).toBeOnTheScreen();
});
