import { screen } from '@testing-library/react-native';

import { countOrders } from '../../src/database/queries/orderLists';
import { SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import { GERMANY_LOCALE, JAPAN_LOCALE, US_LOCALE } from '../fakes/deviceLocales';
import { chooseOption, enterText, launchApp, pressControl, setSwitch } from '../helpers/app';
import { createCustomer, createOrder, createProduct, readOrderInput } from '../helpers/records';
import { openOrderForm } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

async function openNewOrder(context) {
  await launchApp(context);
  await pressControl('New order');
}

test('a new order appears in the list with its customer and total', async () => {
  const context = await createTestContext();
  await createCustomer(context, { name: 'Maya Okafor' });
  await createProduct(context, { name: 'Stoneware mug', unitPrice: 3400 });
  await openNewOrder(context);

  await enterText('Title', 'Wedding gift');
  await pressControl(/^Customer/);
  await pressControl(/Maya Okafor/);
  await pressControl('Add item');
  await pressControl(/Stoneware mug/);
  await pressControl('One more Stoneware mug');
  await pressControl('Save');

  const row = screen.getByRole('button', { name: /Wedding gift/ });
  expect(row).toHaveTextContent(/\$68\.00.*Maya Okafor.*Received/);
});

describe('the customer', () => {
  async function startNewCustomer() {
    const context = await createTestContext();
    await openNewOrder(context);
    await enterText('Title', 'Wedding gift');
    await pressControl(/^Customer/);
    await enterText('Search customers', 'Ann Lee');
    await pressControl('New customer “Ann Lee”');
    return context;
  }

  test('can be created from the form, which keeps its input', async () => {
    await startNewCustomer();

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /^Customer/ })).toHaveTextContent(/Ann Lee/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Wedding gift');
  });

  test('that was created from the form is saved with the order', async () => {
    await startNewCustomer();
    await pressControl('Save');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: /Wedding gift/ })).toHaveTextContent(/Ann Lee/);
  });

  test('can be created while an existing order is edited, without a second order', async () => {
    const context = await createTestContext();
    const orderId = await createOrder(context);
    await openOrderForm(context);

    await pressControl(/^Customer/);
    await pressControl('New customer');
    await enterText('Name', 'Ann Lee');
    await pressControl('Save');
    await pressControl('Save');

    expect((await readOrderInput(context, orderId)).customerId).not.toBeNull();
    expect(await countOrders(context.database)).toBe(1);
  });

  test('can be removed', async () => {
    const context = await createTestContext();
    const orderId = await createOrder(context, { customerId: await createCustomer(context) });
    await openOrderForm(context);

    await pressControl(/^Customer/);
    await pressControl('No customer');
    await pressControl('Save');

    expect(await readOrderInput(context, orderId)).toMatchObject({ customerId: null });
  });
});

describe('the lines', () => {
  test('do not offer an inactive product', async () => {
    const context = await createTestContext();
    await createProduct(context, { name: 'Current mug' });
    await createProduct(context, { name: 'Retired mug', active: false });
    await openNewOrder(context);

    await pressControl('Add item');

    expect(screen.getByText('Current mug')).toBeOnTheScreen();
    expect(screen.queryByText('Retired mug')).toBeNull();
  });

  test('take searched text as a custom item', async () => {
    await openNewOrder(await createTestContext());
    await pressControl('Add item');

    await enterText('Search products', 'Engraving');
    await pressControl('Add “Engraving” as a custom item');

    expect(screen.getByLabelText('Name of item 1')).toHaveDisplayValue('Engraving');
  });

  test('keep their own values when an earlier one is removed', async () => {
    const context = await createTestContext();
    const orderId = await createOrder(context, {
      items: [{ name: 'Mug' }, { name: 'Bowl', quantity: 3, unitPrice: 2200 }],
    });
    await openOrderForm(context);

    await pressControl('One fewer Mug');
    await pressControl('Remove Mug');
    await pressControl('Save');

    expect((await readOrderInput(context, orderId)).items).toMatchObject([
      { name: 'Bowl', quantity: 3, unitPrice: 2200 },
    ]);
  });

  test.each([
    ['5323,54', GERMANY_LOCALE, 532_354],
    ['1,500', US_LOCALE, 150_000],
    ['110.7', US_LOCALE, 11_070],
    ['１５００', { ...JAPAN_LOCALE, language: 'en' }, 1500],
  ])('store the typed price %s exactly', async (priceText, locale, expectedPrice) => {
    const context = await createTestContext({ locale });
    const orderId = await createOrder(context, { items: [{ name: 'Mug' }] });
    await openOrderForm(context);

    await enterText('Price of Mug', priceText);
    await pressControl('Save');

    expect((await readOrderInput(context, orderId)).items).toMatchObject([
      { unitPrice: expectedPrice },
    ]);
  });

  test('keep a price with a decimal comma through an unrelated edit', async () => {
    const context = await createTestContext({ locale: GERMANY_LOCALE });
    const orderId = await createOrder(context, { items: [{ unitPrice: 532_354 }] });
    await openOrderForm(context);

    await enterText('Quantity of Mug', '2');
    await pressControl('Save');

    expect((await readOrderInput(context, orderId)).items).toMatchObject([{ unitPrice: 532_354 }]);
  });
});

describe('the dates', () => {
  test('2026-03-01 is unchanged by two saves in Los Angeles', async () => {
    setTimeZone('America/Los_Angeles');
    const context = await createTestContext();
    const orderId = await createOrder(context, { orderDate: '2026-03-01' });
    await openOrderForm(context);

    await pressControl('Save');
    await pressControl('Edit');
    await pressControl('Save');

    expect(screen.getByText('Ordered Mar 1')).toBeOnTheScreen();
    expect(await readOrderInput(context, orderId)).toMatchObject({ orderDate: '2026-03-01' });
  });

  test('a new deadline defaults to 17:00', async () => {
    await openNewOrder(await createTestContext());

    await setSwitch('Deadline', true);

    expect(screen.getByLabelText('Due date, time')).toHaveDisplayValue('17:00');
  });

  test('a deadline is stored with its typed date and time', async () => {
    const context = await createTestContext();
    const orderId = await createOrder(context);
    await openOrderForm(context);

    await setSwitch('Deadline', true);
    await enterText('Due date', '2026-11-02');
    await enterText('Due date, time', '09:30');
    await pressControl('Save');

    const { deadline } = await readOrderInput(context, orderId);
    expect(deadline).toBe(parseLocalTime('2026-11-02T09:30'));
  });

  test('a deadline can be removed', async () => {
    const context = await createTestContext();
    const orderId = await createOrder(context, { deadline: parseLocalTime('2026-10-20T17:00') });
    await openOrderForm(context);

    await setSwitch('Deadline', false);
    await pressControl('Save');

    expect(await readOrderInput(context, orderId)).toMatchObject({ deadline: null });
  });

  test('the shipped date can be corrected', async () => {
    const context = await createTestContext();
    await createOrder(context, { statusId: SHIPPED_STATUS_ID });
    await openOrderForm(context);

    await enterText('Shipped date', '2026-10-09');
    await pressControl('Save');

    expect(screen.getByText('Shipped Fri, Oct 9')).toBeOnTheScreen();
  });

  test('the shipped date is cleared when the order moves back', async () => {
    const context = await createTestContext();
    const orderId = await createOrder(context, { statusId: SHIPPED_STATUS_ID });
    await openOrderForm(context);

    await pressControl(/^Status/);
    await chooseOption('In Progress');
    await pressControl('Save');

    expect(await readOrderInput(context, orderId)).toMatchObject({ shippedAt: null });
  });
});
