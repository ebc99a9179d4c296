import { screen, waitFor } from '@testing-library/react-native';

import { chooseOption, launchApp, pressControl } from '../helpers/app';
import { listRows } from '../helpers/csvFiles';
import { createOrder } from '../helpers/records';
import { findButton } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

async function shipOrderWithPendingReminder() {
  const context = await createTestContext();
  context.notifications.permission = 'granted';
  await createOrder(context, { title: 'Gift set', deadline: parseLocalTime('2026-10-17T17:00') });
  await launchApp(context);
  await waitFor(async () => expect(await context.notifications.listPending()).toHaveLength(1));
  await pressControl(/^Gift set/);
  await pressControl('Status: Received');
  await chooseOption('Shipped');
  return context;
}

test('shipping an order cancels its pending reminder', async () => {
  const context = await shipOrderWithPendingReminder();

  expect(await findButton(/^1 day before.*Cancelled/)).toBeOnTheScreen();
  expect(await listRows(context, 'reminders')).toMatchObject([{ state: 'cancelled' }]);
  expect(await context.notifications.listPending()).toEqual([]);
});

test('shipping an order sets its shipped date', async () => {
  const context = await shipOrderWithPendingReminder();

  expect(await screen.findByText('Shipped Wed, Oct 14')).toBeOnTheScreen();
  expect(await listRows(context, 'orders')).toMatchObject([{ shippedAt: context.clock.now() }]);
});
