import { screen } from '@testing-library/react-native';

import { listOrderPayments } from '../../src/database/queries/payments';
import { CANCELLED_STATUS_ID } from '../../src/domain/statuses';
import {
  chooseOption,
  enterText,
  getFieldError,
  launchApp,
  listTexts,
  pressControl,
} from '../helpers/app';
import { createOrder, recordPayment } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

describe('an order of $100', () => {
  async function openOrder(paymentAmounts = []) {
    const context = await createTestContext();
    const orderId = await createOrder(context, { items: [{ unitPrice: 10_000 }] });
    for (const amount of paymentAmounts) await recordPayment(context, orderId, { amount });
    await launchApp(context);
    await pressControl(/Mug set/);
    return { context, orderId };
  }

  test('shows only Record payment before its first payment', async () => {
    await openOrder();

    expect(screen.getByRole('button', { name: 'Record payment' })).toBeOnTheScreen();
    expect(screen.queryByText(/still due|Paid in full|Overpaid/)).toBeNull();
  });

  test('offers the remaining amount for a new payment', async () => {
    await openOrder([3000]);

    await pressControl('Record payment');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('70.00');
  });

  test.each([
    ['30', '$70.00 still due'],
    ['100', 'Paid in full'],
    ['112.5', 'Overpaid by $12.50'],
  ])('after a payment of %s shows "%s"', async (amountText, expectedText) => {
    await openOrder();
    await pressControl('Record payment');

    await enterText('Amount', amountText);
    await pressControl('Save');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('stores the chosen date and method of a payment', async () => {
    const { context, orderId } = await openOrder();
    await pressControl('Record payment');

    await enterText('Date paid', '2026-10-10');
    await pressControl(/Method/);
    await chooseOption('Bank transfer');
    await pressControl('Save');

    expect(await listOrderPayments(context.database, orderId)).toMatchObject([
      { amount: 10_000, paymentDate: '2026-10-10', paymentMethod: 'bankTransfer' },
    ]);
  });

  test.each([
    ['', 'Enter an amount greater than 0.'],
    ['0', 'Enter an amount greater than 0.'],
    ['abc', 'Enter an amount like 12.50.'],
  ])('refuses the payment amount "%s"', async (amountText, expectedError) => {
    await openOrder();
    await pressControl('Record payment');

    await enterText('Amount', amountText);
    await pressControl('Save');

    expect(getFieldError('Amount')).toHaveTextContent(expectedError);
  });

  test('updates its balance when a payment is edited', async () => {
    await openOrder([3000]);
    await pressControl(/Oct 3 · Card/);

    await enterText('Amount', '45');
    await pressControl('Save');

    expect(screen.getByText('$55.00 still due')).toBeOnTheScreen();
  });

  test('shows no balance once its only payment is removed', async () => {
    await openOrder([3000]);
    await pressControl(/Oct 3 · Card/);

    await pressControl('Remove payment');

    expect(screen.getByRole('button', { name: 'Record payment' })).toBeOnTheScreen();
    expect(screen.queryByText(/still due/)).toBeNull();
  });

  test('gets a removed payment back with Undo', async () => {
    await openOrder([3000]);
    await pressControl(/Oct 3 · Card/);
    await pressControl('Remove payment');

    await pressControl('Undo');

    expect(screen.getByText('$70.00 still due')).toBeOnTheScreen();
  });
});

describe('Balance due', () => {
  const MIXED_ORDERS = [
    { title: 'Deposit order', paidAmount: 3000 },
    { title: 'Unpaid order' },
    { title: 'Settled order', paidAmount: 10_000 },
    { title: 'Overpaid order', paidAmount: 12_000 },
    { title: 'Cancelled order', statusId: CANCELLED_STATUS_ID },
  ];

  async function openBalanceDue(orders) {
    const context = await createTestContext();
    for (const { paidAmount, ...fields } of orders) {
      const orderId = await createOrder(context, { ...fields, items: [{ unitPrice: 10_000 }] });
      if (paidAmount) await recordPayment(context, orderId, { amount: paidAmount });
    }
    await launchApp(context);
    await pressControl('More for orders');
    await pressControl('Balance due');
  }

  test('lists only the orders that are still owed', async () => {
    await openBalanceDue(MIXED_ORDERS);

    expect(listTexts(/ order$/).sort()).toEqual(['Deposit order', 'Unpaid order']);
  });

  test('shows the balance of an order in place of its total', async () => {
    await openBalanceDue(MIXED_ORDERS);

    expect(screen.getByRole('button', { name: /Deposit order/ })).toHaveTextContent(/\$70\.00/);
  });

  test('sums the balances', async () => {
    await openBalanceDue(MIXED_ORDERS);

    expect(screen.getByLabelText('Still to be paid, $170.00')).toBeOnTheScreen();
  });

  test('says when every order is paid', async () => {
    await openBalanceDue([{ paidAmount: 10_000 }]);

    expect(screen.getByText('All paid')).toBeOnTheScreen();
  });

  test('shows no balance to a maker who records no payments', async () => {
    await openBalanceDue([{}]);

    expect(screen.getByText('No payments recorded')).toBeOnTheScreen();
  });
});
