/** The search, the selection and the rows that the lists share. */
import { screen } from '@testing-library/react-native';

import {
  answerDialog,
  enterText,
  launchApp,
  listTexts,
  openTab,
  pressControl,
} from '../helpers/app';
import { createCustomer, createOrder } from '../helpers/records';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

describe('a search without results', () => {
  async function searchForAbsentText() {
    const context = await createTestContext();
    await createOrder(context, { title: 'Blue mug' });
    await createOrder(context, { title: 'Green mug' });
    await launchApp(context);
    await enterText('Search orders', 'blues');
  }

  test('hides the previous rows', async () => {
    await searchForAbsentText();

    expect(screen.getByRole('heading', { name: 'No results' })).toBeOnTheScreen();
    expect(listTexts(/ mug$/)).toEqual([]);
  });

  test('is replaced by the rows of the next search', async () => {
    await searchForAbsentText();

    await enterText('Search orders', 'blue');

    expect(listTexts(/ mug$/)).toEqual(['Blue mug']);
  });
});

test('a customer who is deleted from another tab leaves the selection', async () => {
  const context = await createTestContext();
  const customerId = await createCustomer(context, { name: 'Maya Okafor' });
  await createCustomer(context, { name: 'Noah Bennett' });
  await createOrder(context, { title: 'Blue mug', customerId });
  await launchApp(context);
  await openTab('Customers');
  await pressControl('Select customers');
  await pressControl(/Maya Okafor/, 'checkbox');
  await pressControl(/Noah Bennett/, 'checkbox');

  await openTab('Orders');
  await pressControl(/Blue mug/);
  await pressControl(/Maya Okafor/);
  await pressControl('More');
  await pressControl('Delete customer');
  await answerDialog(context, context.dialogs.openDialog.confirmLabel);

  await openTab('Customers');
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('a deadline today names its day in a list that has no deadline sections', async () => {
  const context = await createTestContext();
  const customerId = await createCustomer(context);
  await createOrder(context, { customerId, deadline: parseLocalTime('2026-10-14T17:00') });
  await launchApp(context);

  await pressControl(/^Sort by/);
  await pressControl('Total', 'radio');

  expect(screen.getByText(/^Today 5:00\sPM$/)).toBeOnTheScreen();
});
