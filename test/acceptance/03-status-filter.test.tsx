import { screen } from '@testing-library/react-native';

import { IN_PROGRESS_STATUS_ID } from '../../src/domain/statuses';
import { enterText, launchApp, listTexts, openTab } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

async function launchWithThreeOrders() {
  const context = await createTestContext();
  await createOrder(context, { title: 'Blue mug' });
  await createOrder(context, { title: 'Green mug', statusId: IN_PROGRESS_STATUS_ID });
  await createOrder(context, { title: 'Red mug' });
  await launchApp(context);
}

test('the In Progress filter shows the one order in that status', async () => {
  await launchWithThreeOrders();

  await openTab('In Progress, 1');

  expect(listTexts(/ mug$/)).toEqual(['Green mug']);
});

test('the filter offers All, then each status in its order, with counts', async () => {
  await launchWithThreeOrders();

  const filters = screen.getAllByRole('button', { name: /, \d+$/ });

  expect(filters.map((filter) => filter.props.accessibilityLabel)).toEqual([
    'All, 3',
    'Received, 2',
    'In Progress, 1',
    'Shipped, 0',
    'Cancelled, 0',
  ]);
});

test('All shows every order again', async () => {
  await launchWithThreeOrders();
  await openTab('In Progress, 1');

  await openTab('All, 3');

  expect(listTexts(/ mug$/)).toHaveLength(3);
});

test('a status without orders says so', async () => {
  await launchWithThreeOrders();

  await openTab('Shipped, 0');

  expect(screen.getByText('No orders here')).toBeOnTheScreen();
});

test('a search stays within the chosen status', async () => {
  await launchWithThreeOrders();
  await openTab('Received, 2');

  await enterText('Search orders', 're');

  expect(listTexts(/ mug$/)).toEqual(['Red mug']);
});
