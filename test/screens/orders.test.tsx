import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { IN_PROGRESS_STATUS_ID, SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import {
  answerDialog,
  chooseOption,
  launchApp,
  listHeadings,
  listTexts,
  openTab,
  pressControl,
  runAndRender,
  takeLoggedErrors,
} from '../helpers/app';
import { createCustomer, createOrder } from '../helpers/records';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

const TITLES_AND_SECTIONS = / mug$|^(Overdue|Today|Next 7 days|Later|No deadline|Finished)$/;

async function launchWithOrders(orders) {
  const context = await createTestContext();
  for (const { deadline, ...fields } of orders) {
    await createOrder(context, { ...fields, deadline: deadline ? parseLocalTime(deadline) : null });
    context.clock.advanceBy(1000);
  }
  await launchApp(context);
  return context;
}

describe('the list', () => {
  test('offers to add the first order', async () => {
    await launchWithOrders([]);

    await pressControl('Add order');

    expect(screen.getByRole('heading', { name: 'New order' })).toBeOnTheScreen();
  });

  test('groups open orders by deadline, soonest first', async () => {
    await launchWithOrders([
      { title: 'Winter mug', deadline: '2026-10-22T00:00' },
      { title: 'Weekend mug', deadline: '2026-10-21T23:59' },
      { title: 'Evening mug', deadline: '2026-10-14T17:00' },
      { title: 'Late mug', deadline: '2026-10-12T17:00' },
    ]);

    expect(listTexts(TITLES_AND_SECTIONS)).toEqual([
      'Overdue',
      'Late mug',
      'Today',
      'Evening mug',
      'Next 7 days',
      'Weekend mug',
      'Later',
      'Winter mug',
    ]);
  });

  test('puts finished orders last, whatever their deadline', async () => {
    await launchWithOrders([
      { title: 'Shipped mug', deadline: '2026-10-01T17:00', statusId: SHIPPED_STATUS_ID },
      { title: 'Open mug' },
    ]);

    expect(listHeadings()).toEqual(['Orders', 'No deadline', 'Finished']);
  });

  test('says in words how late an order is', async () => {
    await launchWithOrders([{ deadline: '2026-10-12T17:00' }]);

    expect(screen.getByRole('button', { name: /Mug set/ })).toHaveTextContent(/2 days late/);
  });

  test.each([
    ['Date added', ['Cheap mug', 'Started mug', 'Costly mug']],
    ['Total', ['Costly mug', 'Started mug', 'Cheap mug']],
    ['Status', ['Cheap mug', 'Costly mug', 'Started mug']],
  ])('sorts by %s', async (sortName, expectedTitles) => {
    await launchWithOrders([
      { title: 'Costly mug', deadline: '2026-10-17T17:00', items: [{ unitPrice: 9000 }] },
      {
        title: 'Started mug',
        deadline: '2026-10-15T17:00',
        statusId: IN_PROGRESS_STATUS_ID,
        items: [{ unitPrice: 2000 }],
      },
      { title: 'Cheap mug', deadline: '2026-10-16T17:00', items: [{ unitPrice: 500 }] },
    ]);

    await pressControl('Sort by: Deadline');
    await chooseOption(sortName);

    expect(listTexts(/ mug$/)).toEqual(expectedTitles);
  });

  test('has a section for each status when sorted by status', async () => {
    await launchWithOrders([{ statusId: SHIPPED_STATUS_ID }, {}]);

    await pressControl('Sort by: Deadline');
    await chooseOption('Status');

    expect(listHeadings()).toEqual(['Orders', 'Received', 'Shipped']);
  });
});

describe('as the clock advances', () => {
  function setTime({ clock }, localTime) {
    return runAndRender(() => clock.setTime(parseLocalTime(localTime)));
  }

  test('an order moves to Overdue after its deadline', async () => {
    const context = await launchWithOrders([{ deadline: '2026-10-14T17:00' }]);

    await setTime(context, '2026-10-14T17:01');

    expect(listHeadings()).toEqual(['Orders', 'Overdue']);
  });

  test('an order moves to Today at midnight', async () => {
    const context = await launchWithOrders([{ deadline: '2026-10-15T17:00' }]);

    await setTime(context, '2026-10-15T00:00');

    expect(listHeadings()).toEqual(['Orders', 'Today']);
  });

  test('an open detail becomes overdue', async () => {
    const context = await launchWithOrders([{ deadline: '2026-10-14T17:00' }]);
    await pressControl(/Mug set/);

    await setTime(context, '2026-10-14T17:01');

    expect(screen.getByText(/· Overdue$/)).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  async function openOrder(fields = {}) {
    const context = await createTestContext();
    const customerId = await createCustomer(context, { name: 'Maya Okafor' });
    await createOrder(context, { customerId, ...fields });
    await launchApp(context);
    await pressControl(/Mug set/);
    return context;
  }

  async function shipOrder() {
    await pressControl('Status: Received');
    await chooseOption('Shipped');
  }

  async function requestDeletion() {
    await pressControl('More');
    await pressControl('Delete order');
  }

  test('shows the lines, the deadline and the notes', async () => {
    await openOrder({
      items: [{ name: 'Espresso cup', quantity: 6, unitPrice: 1800 }],
      deadline: parseLocalTime('2026-10-16T17:00'),
      notes: 'Gift wrap',
    });

    expect(screen.getByText('6 × $18.00')).toBeOnTheScreen();
    expect(screen.getByText(/^Due Fri, Oct 16/)).toBeOnTheScreen();
    expect(screen.getByText('Gift wrap')).toBeOnTheScreen();
  });

  test('leads to the customer', async () => {
    await openOrder();

    await pressControl(/Maya Okafor/);

    expect(screen.getByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });

  test('shows the shipped date after a move to Shipped', async () => {
    await openOrder();

    await shipOrder();

    expect(screen.getByText('Shipped Wed, Oct 14')).toBeOnTheScreen();
  });

  test('returns to the previous status with Undo', async () => {
    await openOrder();
    await shipOrder();

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Status: Received' })).toBeOnTheScreen();
  });

  test('keeps its status and says so when the change cannot be written', async () => {
    const context = await openOrder();
    await sql`PRAGMA query_only = ON`.execute(context.database);

    await shipOrder();

    expect(screen.getByRole('status')).toHaveTextContent(/nothing was changed/);
    expect(screen.getByRole('button', { name: 'Status: Received' })).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('readonly')]);
  });

  test('stays when its deletion is cancelled', async () => {
    const context = await openOrder();
    await requestDeletion();

    await answerDialog(context, 'Cancel');

    expect(screen.getByRole('heading', { name: 'Mug set' })).toBeOnTheScreen();
  });

  test('returns to the list when the order is deleted', async () => {
    const context = await openOrder();
    await requestDeletion();

    await answerDialog(context, 'Delete');

    expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  });

  test('offers Undo after the deletion', async () => {
    const context = await openOrder();
    await requestDeletion();
    await answerDialog(context, 'Delete');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /Mug set/ })).toBeOnTheScreen();
  });

  test('says that the order was deleted from another tab', async () => {
    const context = await openOrder();
    await openTab('Customers');
    await pressControl(/Maya Okafor/);
    await pressControl(/Mug set/);
    await requestDeletion();
    await answerDialog(context, 'Delete');

    await openTab('Orders');

    expect(screen.getByText('This was deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('offers Try again when its reminders cannot be read', async () => {
    const context = await launchWithOrders([{}]);
    await sql`ALTER TABLE reminders RENAME TO unreadableReminders`.execute(context.database);

    await pressControl(/Mug set/);

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('no such table')]);
  });

  test('loads with Try again after a read error', async () => {
    const context = await launchWithOrders([{}]);
    await sql`ALTER TABLE orderItems RENAME TO unreadableItems`.execute(context.database);
    await pressControl(/Mug set/);
    await sql`ALTER TABLE unreadableItems RENAME TO orderItems`.execute(context.database);

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Mug set' })).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('no such table')]);
  });
});
