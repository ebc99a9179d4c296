import { screen } from '@testing-library/react-native';

import { listStatuses } from '../../src/database/queries/statuses';
import { STATUS_COLORS } from '../../src/domain/statuses';
import {
  chooseOption,
  enterText,
  getFieldError,
  launchApp,
  listTexts,
  openTab,
  pressControl,
  runAndRender,
  setSwitch,
} from '../helpers/app';
import { createOrder, createStatus } from '../helpers/records';
import { createDeferred } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

const STATUS_NAMES = /^(Received|In Progress|Shipped|Cancelled|Glazing)$/;

/** The shop has one overdue order in Received. */
async function openStatuses() {
  const context = await createTestContext();
  jest.spyOn(await context.openSqlConnection(), 'execute');
  await createOrder(context, { deadline: parseLocalTime('2026-10-12T17:00'), items: [{}] });
  await launchApp(context);
  await openTab('Settings');
  await pressControl('Statuses');
  return context;
}

/** Makes the next SQL statement wait until the returned deferred is resolved. */
async function delayNextStatement(context) {
  const deferred = createDeferred();
  const { execute } = await context.openSqlConnection();
  execute.mockImplementationOnce(async (...parameters) => {
    await deferred.promise;
    return execute(...parameters);
  });
  return deferred;
}

test('a new status comes before the finished ones', async () => {
  await openStatuses();

  await pressControl('Add status');
  await enterText('Name', 'Glazing');
  await pressControl('Save');

  expect(listTexts(STATUS_NAMES)).toEqual([
    'Received',
    'In Progress',
    'Glazing',
    'Shipped',
    'Cancelled',
  ]);
});

test('a status needs a name', async () => {
  await openStatuses();
  await pressControl('Add status');

  await pressControl('Save');

  expect(getFieldError('Name')).toHaveTextContent('This can’t be empty.');
});

test.each(['Shipped', 'shipped ', 'Ｓｈｉｐｐｅｄ'])(
  'a new status cannot be named "%s" like another one',
  async (name) => {
    await openStatuses();
    await pressControl('Add status');

    await enterText('Name', name);
    await pressControl('Save');

    expect(getFieldError('Name')).toHaveTextContent('Another status already has this name.');
  },
);

test('a status cannot be renamed to the name of another one', async () => {
  await openStatuses();
  await pressControl(/^Received/);

  await enterText('Name', 'In Progress');
  await pressControl('Save');

  expect(getFieldError('Name')).toHaveTextContent('Another status already has this name.');
});

test('a status can take the name of a deleted one', async () => {
  const { database } = await openStatuses();
  await pressControl(/^Cancelled/);
  await pressControl('Delete status');
  await chooseOption('Received');
  await pressControl('Add status');

  await enterText('Name', 'Cancelled');
  await pressControl('Save');

  expect(await listStatuses(database)).toContainEqual(
    expect.objectContaining({ name: 'Cancelled' }),
  );
});

test('a status that already shares its name can still be edited', async () => {
  const context = await openStatuses();
  await runAndRender(() => createStatus(context, { name: 'Received', countsAsSales: false }));
  await pressControl(/^Received.*Counts as sales/);

  await chooseOption('Pink');
  await pressControl('Save');

  const [status] = await listStatuses(context.database);
  expect(status.color).toBe(STATUS_COLORS.pink);
});

test('a slow save shows that orders are being updated', async () => {
  const context = await openStatuses();
  await pressControl(/^Received/);
  await setSwitch('Finished', true);
  const deferred = await delayNextStatement(context);

  await pressControl('Save');

  expect(screen.getByText('Updating orders…')).toBeOnTheScreen();
  await deferred.resolve();
  expect(screen.queryByText('Updating orders…')).toBeNull();
});

test('a slow deletion shows that orders are being updated, until it ends', async () => {
  const context = await openStatuses();
  await pressControl(/^Received/);
  await pressControl('Delete status');
  const deferred = await delayNextStatement(context);

  await chooseOption('In Progress');

  expect(screen.getByText('Updating orders…')).toBeOnTheScreen();
  await deferred.resolve();
  expect(screen.queryByText('Updating orders…')).toBeNull();
});

test('a slow Undo of a deletion shows that orders are being updated, until it ends', async () => {
  const context = await openStatuses();
  await pressControl(/^Received/);
  await pressControl('Delete status');
  await chooseOption('In Progress');
  const deferred = await delayNextStatement(context);

  await pressControl('Undo');

  expect(screen.getByText('Updating orders…')).toBeOnTheScreen();
  await deferred.resolve();
  expect(screen.getByText('“Received” restored')).toBeOnTheScreen();
});

test('a renamed status shows on its orders', async () => {
  await openStatuses();
  await pressControl(/^Received/);

  await enterText('Name', 'Enquiry');
  await pressControl('Save');

  await openTab('Orders');
  expect(screen.getByRole('button', { name: /Mug set/ })).toHaveTextContent(/Enquiry/);
});

test('a status stores its new colour', async () => {
  const { database } = await openStatuses();
  await pressControl(/^Received/);

  await chooseOption('Pink');
  await pressControl('Save');

  const [status] = await listStatuses(database);
  expect(status).toMatchObject({ name: 'Received', color: STATUS_COLORS.pink });
});

test('the orders of a status marked finished are no longer overdue', async () => {
  await openStatuses();
  await pressControl(/^Received/);

  await setSwitch('Finished', true);
  await pressControl('Save');

  await openTab('Orders');
  expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  expect(screen.queryByText(/Overdue|late/)).toBeNull();
});

test('an order whose status was marked finished can be given a shipped date', async () => {
  await openStatuses();
  await pressControl(/^Received/);
  await setSwitch('Finished', true);
  await pressControl('Save');
  await openTab('Orders');
  await pressControl(/Mug set/);
  await pressControl('Edit');

  await pressControl(/^Shipped date/);
  await enterText('Shipped date', '2026-10-09');
  await pressControl('Save');

  expect(screen.getByText('Shipped Fri, Oct 9')).toBeOnTheScreen();
});

test('the orders of a status that no longer counts as sales leave Sales', async () => {
  await openStatuses();
  await pressControl(/^Received/);

  await setSwitch('Counts as sales', false);
  await pressControl('Save');

  await openTab('Sales');
  expect(screen.getByText('No sales in this period')).toBeOnTheScreen();
});

test('the arrows move a status one position each time', async () => {
  await openStatuses();
  await pressControl('Reorder');

  await pressControl('Move Received down');
  await pressControl('Move Received down');

  await openTab('Orders');
  const filters = screen.getAllByRole('button', { name: /, \d+$/ });
  expect(filters.map((filter) => filter.props.accessibilityLabel)).toEqual([
    'All, 1',
    'In Progress, 0',
    'Shipped, 0',
    'Received, 1',
    'Cancelled, 0',
  ]);
});

test('a screen reader reads the statuses in their new order', async () => {
  await openStatuses();
  await pressControl('Reorder');

  await pressControl('Move Shipped up');

  expect(listTexts(STATUS_NAMES)).toEqual(['Received', 'Shipped', 'In Progress', 'Cancelled']);
});

test('the first status cannot move up, nor the last one down', async () => {
  await openStatuses();

  await pressControl('Reorder');

  expect(screen.getByRole('button', { name: 'Move Received up' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Move Cancelled down' })).toBeDisabled();
});
