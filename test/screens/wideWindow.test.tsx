import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  answerDialog,
  chooseOption,
  enterText,
  launchApp,
  openTab,
  pressControl,
  runAndRender,
} from '../helpers/app';
import { createCustomer, createOrder } from '../helpers/records';
import { getRow } from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';
import { PHONE_WINDOW } from '../setup/screenTests';

function setWindowWidth(width) {
  return runAndRender(() => Dimensions.set({ window: { ...PHONE_WINDOW, width } }));
}

async function launchInWideWindow() {
  const context = await createTestContext();
  const customerId = await createCustomer(context, { name: 'Maya Okafor' });
  await createOrder(context, { title: 'Blue mug', customerId });
  await createOrder(context, { title: 'Red mug' });
  await setWindowWidth(768);
  await launchApp(context);
  return context;
}

test('a placeholder is shown beside the list while nothing is selected', async () => {
  await launchInWideWindow();

  expect(getRow('Blue mug')).toBeOnTheScreen();
  expect(screen.getByText('Select an order')).toBeOnTheScreen();
});

test('no placeholder is shown beside an empty list', async () => {
  await launchInWideWindow();

  await openTab('Products');

  expect(screen.queryByText('Select a product')).not.toBeOnTheScreen();
});

test('an order opens beside its highlighted row', async () => {
  await launchInWideWindow();

  await pressControl(/Blue mug/);

  expect(screen.getByRole('heading', { name: 'Blue mug' })).toBeOnTheScreen();
  expect(getRow('Blue mug')).toBeSelected();
});

test('another row replaces the open order', async () => {
  await launchInWideWindow();
  await pressControl(/Blue mug/);

  await pressControl(/Red mug/);

  expect(screen.getByRole('heading', { name: 'Red mug' })).toBeOnTheScreen();
  expect(getRow('Blue mug')).not.toBeSelected();
});

test('the list follows a status change in the detail', async () => {
  await launchInWideWindow();
  await pressControl(/Blue mug/);

  await pressControl('Status: Received');
  await chooseOption('In Progress');

  expect(getRow('Blue mug')).toHaveTextContent(/In Progress/);
});

test('the list follows an edit', async () => {
  await launchInWideWindow();
  await pressControl(/Blue mug/);
  await pressControl('Edit');

  await enterText('Title', 'Teal mug');
  await pressControl('Save');

  expect(getRow('Teal mug')).toBeSelected();
});

test('deleting the open order brings back the placeholder', async () => {
  const context = await launchInWideWindow();
  await pressControl(/Blue mug/);

  await pressControl('More');
  await pressControl('Delete order');
  await answerDialog(context, 'Delete');

  expect(screen.getByText('Select an order')).toBeOnTheScreen();
});

test('a customer opens beside the customer list', async () => {
  await launchInWideWindow();
  await openTab('Customers');

  await pressControl(/Maya Okafor/);

  expect(screen.getByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Search customers')).toBeOnTheScreen();
});

test('narrowing the window keeps the open order, without the list', async () => {
  await launchInWideWindow();
  await pressControl(/Blue mug/);

  await setWindowWidth(767);

  expect(screen.getByRole('heading', { name: 'Blue mug' })).toBeOnTheScreen();
  expect(screen.queryByText('Red mug')).toBeNull();
});

test.each([
  [768, 390],
  [390, 768],
])('resizing the window from %i to %i keeps an unsaved form', async (initialWidth, nextWidth) => {
  await launchInWideWindow();
  await setWindowWidth(initialWidth);
  await pressControl(/Blue mug/);
  await pressControl('Edit');
  await enterText('Title', 'Teal mug');

  await setWindowWidth(nextWidth);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Teal mug');
});

test('widening the window highlights the row of the open order', async () => {
  await launchInWideWindow();
  await setWindowWidth(390);
  await pressControl(/Blue mug/);

  await setWindowWidth(768);

  expect(getRow('Blue mug')).toBeSelected();
});

test('narrowing the window keeps the search', async () => {
  await launchInWideWindow();
  await enterText('Search orders', 'blue');

  await setWindowWidth(390);

  expect(screen.getByLabelText('Search orders')).toHaveDisplayValue('blue');
});

test('narrowing the window keeps the selected orders', async () => {
  await launchInWideWindow();
  await pressControl('More for orders');
  await pressControl('Select orders');
  await pressControl(/Blue mug/, 'checkbox');

  await setWindowWidth(390);

  expect(screen.getByRole('checkbox', { name: /Blue mug/ })).toBeChecked();
});
