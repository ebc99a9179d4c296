import { screen } from '@testing-library/react-native';

import { enterText, launchApp, openTab, pressControl, runAndRender } from '../helpers/app';
import { createNumberedOrders, createProContext } from '../helpers/proTier';
import {
  findButton,
  findHeading,
  openSettingsRow,
  returnToForeground,
} from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

const BUY_LABEL = 'Buy for $9.99';
const PRO_ROW = /^Creator Orders Pro/;

async function openUpgradeSheet(billingState = {}) {
  const context = await createTestContext();
  Object.assign(context.billing, billingState);
  await launchApp(context);
  await openSettingsRow(/^Upgrade or restore Pro/);
  return context;
}

async function openSheetAtOrderLimit(billingState = {}) {
  const context = await createTestContext();
  Object.assign(context.billing, billingState);
  await createNumberedOrders(context, 30);
  await launchApp(context);
  await pressControl('New order');
  return context;
}

async function launchAndRefund() {
  const context = await createProContext();
  await createNumberedOrders(context, 31);
  await launchApp(context);
  await openTab('Settings');
  await findButton(PRO_ROW);
  context.billing.purchaseState = null;
  await returnToForeground(context);
  await findButton(/^Upgrade or restore Pro/);
}

test('Settings shows how many of the free orders are used', async () => {
  const context = await createTestContext();
  await createNumberedOrders(context, 3);
  await launchApp(context);

  await openTab('Settings');

  expect(await screen.findByText('3 of 30 free orders used')).toBeOnTheScreen();
});

describe('the price', () => {
  test('comes from the store', async () => {
    await openUpgradeSheet({ displayPrice: '¥1,500' });

    expect(await findButton('Buy for ¥1,500')).toBeEnabled();
  });

  test('must load before Buy can be pressed', async () => {
    await openUpgradeSheet({ isResponding: false });

    expect(await findButton('Getting the price')).toBeDisabled();
  });

  test('is replaced by an explanation when the store is unreachable', async () => {
    await openUpgradeSheet({ isReachable: false });

    expect(await screen.findByText(/^The store can’t be reached/)).toBeOnTheScreen();
  });

  test('loads on Try again once the store is reachable', async () => {
    const { billing } = await openUpgradeSheet({ isReachable: false });
    await findButton('Try again');
    billing.isReachable = true;

    await pressControl('Try again');

    expect(await findButton(BUY_LABEL)).toBeEnabled();
    expect(screen.queryByText(/^The store can’t be reached/)).toBeNull();
  });
});

describe('buying', () => {
  test('closes the sheet and shows Pro in Settings', async () => {
    await openUpgradeSheet();

    await pressControl(BUY_LABEL);

    expect(await findButton(PRO_ROW)).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'Cancelled. You haven’t been charged.'],
    ['refused', 'The purchase didn’t go through. Your payment method was declined.'],
    ['deferred', /^Your purchase is waiting for approval/],
    ['pending', /^Your purchase is waiting for approval/],
  ])('says so when the purchase is %s', async (purchaseResponse, expectedMessage) => {
    await openUpgradeSheet({ purchaseResponse });

    await pressControl(BUY_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('continues to the order form that the limit had blocked', async () => {
    await openSheetAtOrderLimit();

    await pressControl(BUY_LABEL);

    expect(await findHeading('New order')).toBeOnTheScreen();
  });

  test('continues to the order form when an approval arrives later', async () => {
    const { billing } = await openSheetAtOrderLimit({ purchaseResponse: 'deferred' });
    await pressControl(BUY_LABEL);
    await screen.findByText(/^Your purchase is waiting for approval/);

    await runAndRender(() => billing.approvePurchase());

    expect(await findHeading('New order')).toBeOnTheScreen();
  });

  test('continues to the form of a custom reminder', async () => {
    await launchApp(await createTestContext());
    await openSettingsRow(/^Reminders/);
    await pressControl('New custom reminder');
    await findHeading('Reminders for anything');

    await pressControl(BUY_LABEL);

    expect(await findHeading('New reminder')).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  test('says when there is nothing to restore', async () => {
    await openUpgradeSheet();

    await pressControl('Restore purchase');

    expect(await screen.findByText(/^No earlier purchase was found/)).toBeOnTheScreen();
  });

  test('unlocks Pro for an account that owns it', async () => {
    const { billing } = await openUpgradeSheet();
    billing.purchaseState = 'purchased';

    await pressControl('Restore purchase');

    expect(await findButton(PRO_ROW)).toBeOnTheScreen();
  });
});

describe('with Pro', () => {
  test('the sheet offers nothing to buy', async () => {
    await launchApp(await createProContext());

    await openSettingsRow(PRO_ROW);

    expect(await findHeading('You have Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BUY_LABEL })).toBeNull();
  });

  test('the cached entitlement applies while the store is unreachable', async () => {
    const context = await createProContext();
    context.billing.isReachable = false;
    await createNumberedOrders(context, 30);
    await launchApp(context);

    await pressControl('New order');

    expect(await findHeading('New order')).toBeOnTheScreen();
  });
});

describe('after a refund', () => {
  test('Settings shows the orders beyond the free limit', async () => {
    await launchAndRefund();

    expect(screen.getByText('31 orders, over the free limit of 30')).toBeOnTheScreen();
  });

  test('a new order opens the Upgrade sheet', async () => {
    await launchAndRefund();
    await openTab('Orders');

    await pressControl('New order');

    expect(await findHeading('Room for every order')).toBeOnTheScreen();
  });

  test('an order beyond the free limit can be edited', async () => {
    await launchAndRefund();
    await openTab('Orders');
    await enterText('Search orders', 'Order 31');
    await pressControl(/^Order 31/);

    await pressControl('Edit');
    await enterText('Title', 'Gift set');
    await pressControl('Save');

    expect(await findHeading('Gift set')).toBeOnTheScreen();
  });
});
