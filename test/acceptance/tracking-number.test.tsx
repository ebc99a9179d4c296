import { screen } from '@testing-library/react-native';

import { enterText, launchApp, pressControl } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

async function openOrder() {
  const context = await createTestContext();
  await createOrder(context, { title: 'Blue mug' });
  await launchApp(context);
  await pressControl(/Blue mug/);
  return context;
}

test('a tracking number entered in the form is copied from the detail', async () => {
  const context = await openOrder();
  await pressControl('Edit');
  await enterText('Tracking number', 'EJ123456789JP');
  await pressControl('Save');

  await pressControl('Copy tracking number EJ123456789JP');

  expect(context.clipboard.text).toBe('EJ123456789JP');
});

test('a tracking number can be added from the detail', async () => {
  await openOrder();

  await pressControl('More');
  await pressControl('Add tracking number');
  await enterText('Tracking number', 'EJ123456789JP');
  await pressControl('Save');

  expect(screen.getByText('EJ123456789JP')).toBeOnTheScreen();
});
