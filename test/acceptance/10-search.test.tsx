import { screen } from '@testing-library/react-native';

import { enterText, launchApp, listTexts, openTab, pressControl } from '../helpers/app';
import { createCustomer, createOrder, createProduct } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

describe('customers', () => {
  const CUSTOMER_NAMES = /^(Sakura Crafts|見本 花子)$/;

  async function openCustomers() {
    const context = await createTestContext();
    await createCustomer(context, { name: 'Sakura Crafts', email: 'hello@example.com' });
    await createCustomer(context, {
      name: '見本 花子',
      reading: 'ミホン ハナコ',
      phone: '090-0000-1234',
    });
    await launchApp(context);
    await openTab('Customers');
  }

  test.each([
    ['sakura', 'Sakura Crafts'],
    ['ＳＡＫＵＲＡ', 'Sakura Crafts'],
    ['hello@', 'Sakura Crafts'],
    ['見本花子', '見本 花子'],
    ['見本　花子', '見本 花子'],
    ['みほん', '見本 花子'],
    ['ﾐﾎﾝ', '見本 花子'],
    ['09000001234', '見本 花子'],
  ])('"%s" lists %s alone', async (searchText, expectedName) => {
    await openCustomers();

    await enterText('Search customers', searchText);

    expect(listTexts(CUSTOMER_NAMES)).toEqual([expectedName]);
  });

  test('clearing a search without results lists everyone again', async () => {
    await openCustomers();
    await enterText('Search customers', 'nobody');

    await pressControl('Clear search');

    expect(listTexts(CUSTOMER_NAMES)).toHaveLength(2);
  });
});

describe('orders', () => {
  async function openOrders() {
    const context = await createTestContext();
    const customerId = await createCustomer(context, { name: 'Maya Okafor' });
    await createOrder(context, {
      title: 'Tea bowls',
      customerId,
      notes: 'Gift wrap',
      trackingNumber: 'EJ123456789JP',
    });
    await createOrder(context, { title: 'バッグ' });
    await launchApp(context);
  }

  test.each([
    ['title', 'BOWL'],
    ['customer name', 'okafor'],
    ['notes', 'gift wrap'],
    ['tracking number', 'ej1234'],
  ])('an order is found by its %s', async (_fieldName, searchText) => {
    await openOrders();

    await enterText('Search orders', searchText);

    expect(listTexts(/^(Tea bowls|バッグ)$/)).toEqual(['Tea bowls']);
  });

  test.each(['%', 'ハック'])('"%s" matches nothing', async (searchText) => {
    await openOrders();

    await enterText('Search orders', searchText);

    expect(screen.getByText(`Nothing matches “${searchText}”`, { exact: false })).toBeOnTheScreen();
  });
});

describe('products', () => {
  test.each(['stoneware', 'mug-01'])('"%s" lists the matching product', async (searchText) => {
    const context = await createTestContext();
    await createProduct(context, { name: 'Stoneware cup', sku: 'MUG-01' });
    await createProduct(context, { name: 'Porcelain cup' });
    await launchApp(context);
    await openTab('Products');

    await enterText('Search products', searchText);

    expect(listTexts(/ cup$/)).toEqual(['Stoneware cup']);
  });
});
