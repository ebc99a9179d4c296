import { fireEvent, screen } from '@testing-library/react-native';

import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../src/domain/statuses';
import { reorderStatuses } from '../../src/services/statuses/reorderStatuses';
import {
  answerDialog,
  chooseOption,
  launchApp,
  openTab,
  pressControl,
  runAndRender,
} from '../helpers/app';
import { createCustomer, createOrder } from '../helpers/records';
import { getRow } from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

async function createShop() {
  const context = await createTestContext();
  await createOrder(context, { title: 'Blue mug', customerId: await createCustomer(context) });
  await createOrder(context, { title: 'Green mug', statusId: IN_PROGRESS_STATUS_ID });
  await createOrder(context, { title: 'Red mug' });
  return context;
}

describe('selected orders', () => {
  async function selectOrders(titles) {
    const context = await createShop();
    await launchApp(context);
    await pressControl('More for orders');
    await pressControl('Select orders');
    for (const title of titles) await pressControl(new RegExp(title), 'checkbox');
    return context;
  }

  test('move to the chosen status, and the others stay', async () => {
    await selectOrders(['Blue mug', 'Green mug']);

    await pressControl('Status');
    await chooseOption('Shipped');

    expect(screen.getByRole('button', { name: 'Shipped, 2' })).toBeOnTheScreen();
    expect(getRow('Red mug')).toHaveTextContent(/Received/);
  });

  test('each return to their own status with Undo', async () => {
    await selectOrders(['Blue mug', 'Green mug']);
    await pressControl('Status');
    await chooseOption('Shipped');

    await pressControl('Undo');

    expect(getRow('Blue mug')).toHaveTextContent(/Received/);
    expect(getRow('Green mug')).toHaveTextContent(/In Progress/);
  });

  test('print their packing slips as one job', async () => {
    const { printer } = await selectOrders(['Blue mug', 'Green mug']);

    await pressControl('Packing slips');
    await pressControl('Print');

    expect(printer.printedJobs.map(({ html }) => [...new Set(html.match(/\w+ mug/g))])).toEqual([
      ['Blue mug', 'Green mug'],
    ]);
  });

  test('stay selected after printing', async () => {
    await selectOrders(['Blue mug', 'Green mug']);
    await pressControl('Packing slips');
    await pressControl('Print');

    await pressControl('Close');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  test('leave the selection when they are deleted from another tab', async () => {
    const context = await selectOrders(['Blue mug', 'Green mug']);

    await openTab('Customers');
    await pressControl(/Sakura Crafts/);
    await pressControl(/Blue mug/);
    await pressControl('More');
    await pressControl('Delete order');
    await answerDialog(context, 'Delete');

    await openTab('Orders');
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('offer no action once the last one is deselected', async () => {
    await selectOrders(['Blue mug']);

    await pressControl(/Blue mug/, 'checkbox');

    expect(screen.getByRole('button', { name: 'Status' })).toBeDisabled();
  });
});

describe('a swipe', () => {
  /** Uses the action that a screen reader offers in place of the gesture. */
  function swipeRow(title) {
    const event = { nativeEvent: { actionName: 'advance' } };
    return runAndRender(() => fireEvent(getRow(title), 'accessibilityAction', event));
  }

  test('moves an order to the next status', async () => {
    await launchApp(await createShop());

    await swipeRow('Blue mug');

    expect(getRow('Blue mug')).toHaveTextContent(/In Progress/);
  });

  test('is reversed by Undo', async () => {
    await launchApp(await createShop());
    await swipeRow('Green mug');

    await pressControl('Undo');

    expect(getRow('Green mug')).toHaveTextContent(/In Progress/);
  });

  test('skips Cancelled when that status comes next', async () => {
    const context = await createShop();
    await reorderStatuses(context, [
      RECEIVED_STATUS_ID,
      IN_PROGRESS_STATUS_ID,
      CANCELLED_STATUS_ID,
      SHIPPED_STATUS_ID,
    ]);
    await launchApp(context);

    await swipeRow('Green mug');

    expect(getRow('Green mug')).toHaveTextContent(/Shipped/);
  });

  test('is no longer offered once it has finished an order', async () => {
    await launchApp(await createShop());

    await swipeRow('Green mug');

    expect(getRow('Green mug')).not.toHaveProp('accessibilityActions');
  });
});
