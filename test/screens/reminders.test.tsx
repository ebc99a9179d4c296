import { screen, waitFor } from '@testing-library/react-native';

import {
  answerDialog,
  chooseOption,
  enterText,
  launchApp,
  openTab,
  pressControl,
  runAndRender,
  setSwitch,
} from '../helpers/app';
import { listRows } from '../helpers/csvFiles';
import { createProContext } from '../helpers/proTier';
import { createOrder } from '../helpers/records';
import { createCustomReminder, createOrderReminder } from '../helpers/reminders';
import {
  findButton,
  findHeading,
  openSettingsRow,
  returnToForeground,
} from '../helpers/screenActions';
import { parseLocalTime } from '../helpers/testContext';

const NOT_DELIVERED = 'Not delivered — notifications off';
const DENIED_BANNER = /^Notifications are off/;
const DEFAULT_REMINDER = /^1 day before/;

/** Returns a Pro context with the order `Gift set`, whose default reminder is on October 19. */
async function createOrderContext(permission = 'granted') {
  const context = await createProContext();
  context.notifications.permission = permission;
  const deadline = parseLocalTime('2026-10-20T17:00');
  const orderId = await createOrder(context, { title: 'Gift set', deadline });
  return { ...context, orderId };
}

async function openOrder(context) {
  await launchApp(context);
  await pressControl(/^Gift set/);
}

async function openReminders(context) {
  await launchApp(context);
  await openSettingsRow(/^Reminders/);
}

function waitForPendingTimes({ notifications }, expectedTimes) {
  return waitFor(async () => {
    const fireTimes = (await notifications.listPending()).map(({ fireAt }) => fireAt);
    expect(fireTimes).toEqual(expectedTimes.map(parseLocalTime));
  });
}

function tapNotification({ notifications, orderId }) {
  return runAndRender(() => notifications.tapNotification({ orderId }));
}

describe('an order’s reminders', () => {
  test('a shortcut adds a second reminder', async () => {
    const context = await createOrderContext();
    await openOrder(context);

    await pressControl('Add reminder');
    await pressControl('3 days before');
    await pressControl('Save');

    expect(await findButton(/^3 days before/)).toBeOnTheScreen();
    await waitForPendingTimes(context, ['2026-10-17T09:00', '2026-10-19T09:00']);
  });

  test('editing the time moves the notification', async () => {
    const context = await createOrderContext();
    await openOrder(context);

    await pressControl(DEFAULT_REMINDER);
    await enterText('Remind on, time', '14:30');
    await pressControl('Save');

    await waitForPendingTimes(context, ['2026-10-19T14:30']);
  });

  test('a time in the past is refused', async () => {
    const context = await createOrderContext();
    await openOrder(context);

    await pressControl(DEFAULT_REMINDER);
    await enterText('Remind on', '2026-10-14');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a time in the future.');
    await waitForPendingTimes(context, ['2026-10-19T09:00']);
  });

  test('removing a reminder cancels its notification', async () => {
    const context = await createOrderContext();
    await openOrder(context);

    await pressControl(DEFAULT_REMINDER);
    await pressControl('Remove reminder');

    expect(await screen.findByText('No reminders')).toBeOnTheScreen();
    await waitForPendingTimes(context, []);
  });

  test('Undo brings a removed reminder back', async () => {
    await openOrder(await createOrderContext());
    await pressControl(DEFAULT_REMINDER);
    await pressControl('Remove reminder');
    await screen.findByText('No reminders');

    await pressControl('Undo');

    expect(await findButton(DEFAULT_REMINDER)).toBeOnTheScreen();
  });

  test('an eleventh reminder is refused', async () => {
    const context = await createOrderContext();
    for (let hour = 10; hour < 19; hour += 1) {
      await createOrderReminder(context, context.orderId, `2026-10-18T${hour}:00`);
    }
    await openOrder(context);

    await pressControl('Add reminder');

    expect(await screen.findByText('An order can have up to 10 reminders.')).toBeOnTheScreen();
  });
});

describe('the Reminders screen', () => {
  test('opens from an order', async () => {
    await openOrder(await createOrderContext());

    await pressControl('All reminders');

    expect(await findHeading('Upcoming')).toBeOnTheScreen();
  });

  test('lists the upcoming reminders, soonest first', async () => {
    const context = await createOrderContext();
    await createCustomReminder(context, '2026-10-15T10:00');

    await openReminders(context);

    const rows = await screen.findAllByRole('button', { name: /Oct 1[59]/ });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(/^Buy ribbon/);
    expect(rows[1]).toHaveTextContent(/^Gift set/);
  });

  test('drops a reminder when its time passes', async () => {
    const context = await createOrderContext();
    await openReminders(context);
    await findButton(/^Gift set/);

    await runAndRender(() => context.clock.setTime(parseLocalTime('2026-10-19T09:01')));

    expect(await screen.findByText('No upcoming reminders')).toBeOnTheScreen();
  });

  test('links a custom reminder to an order', async () => {
    await openReminders(await createOrderContext());

    await pressControl('New custom reminder');
    await enterText('Title', 'Buy ribbon');
    await pressControl(/^Order.*None/);
    await pressControl(/^Gift set/);
    await pressControl('Save');

    expect(await findButton(/^Buy ribbon.*Gift set/)).toBeOnTheScreen();
  });

  test('requires a title for a custom reminder', async () => {
    await openReminders(await createProContext());

    await pressControl('New custom reminder');
    await pressControl('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('This can’t be empty.');
  });

  test('changes the default offset', async () => {
    await openReminders(await createProContext());

    await pressControl(/^When/);
    await chooseOption('3 days before');
    await openTab('Settings');

    expect(await findButton(/^Reminders.*3 days before/)).toBeOnTheScreen();
  });

  test('switches the default reminder off', async () => {
    await openReminders(await createProContext());

    await setSwitch('Remind me before deadlines', false);
    await openTab('Settings');

    expect(await findButton(/^Reminders.*Off/)).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  test('is not requested at launch', async () => {
    const context = await createOrderContext('undetermined');

    await openOrder(context);

    await findButton('Allow notifications');
    expect(context.notifications.promptCount).toBe(0);
  });

  test('is requested by the banner', async () => {
    const context = await createOrderContext('undetermined');
    await openOrder(context);

    await pressControl('Allow notifications');

    await waitForPendingTimes(context, ['2026-10-19T09:00']);
  });

  test('when denied, a reminder still saves and is marked as not delivered', async () => {
    const context = await createProContext();
    context.notifications.promptAnswer = 'denied';
    await openReminders(context);

    await pressControl('New custom reminder');
    await enterText('Title', 'Buy ribbon');
    await pressControl('Save');

    expect(await screen.findByText(DENIED_BANNER)).toBeOnTheScreen();
    expect(screen.getByText(NOT_DELIVERED)).toBeOnTheScreen();
    expect(await listRows(context, 'reminders')).toMatchObject([{ state: 'scheduled' }]);
  });

  test('when denied, the banner opens the system settings', async () => {
    const context = await createOrderContext('denied');
    await openOrder(context);

    await pressControl('Open Settings');

    expect(context.links.openedUrls).toEqual(['app-settings:']);
  });

  test('when granted in the system settings, both warnings clear on return', async () => {
    const context = await createOrderContext('denied');
    await openOrder(context);
    await screen.findByText(DENIED_BANNER);

    context.notifications.permission = 'granted';
    await returnToForeground(context);

    await waitFor(() => expect(screen.queryByText(DENIED_BANNER)).toBeNull());
    expect(screen.queryByText(NOT_DELIVERED)).toBeNull();
  });
});

describe('tapping a notification', () => {
  test('opens its order from another tab', async () => {
    const context = await createOrderContext();
    await launchApp(context);
    await openTab('Settings');

    await tapNotification(context);

    expect(await findHeading('Gift set')).toBeOnTheScreen();
  });

  test('opens its order from a cold start', async () => {
    const context = await createOrderContext();
    context.notifications.tapNotification({ orderId: context.orderId });

    await launchApp(context);

    expect(await findHeading('Gift set')).toBeOnTheScreen();
  });

  test('opens its order in place of another order', async () => {
    const context = await createOrderContext();
    const orderId = await createOrder(context, { title: 'Tea bowls' });
    await openOrder(context);

    await tapNotification({ ...context, orderId });

    expect(await findHeading('Tea bowls')).toBeOnTheScreen();
  });

  test('closes a sheet that would cover its order', async () => {
    const context = await createOrderContext();
    await launchApp(context);
    await pressControl('More for orders');
    await findButton(/^To make/);

    await tapNotification(context);

    await findHeading('Gift set');
    expect(screen.queryByRole('button', { name: /^To make/ })).toBeNull();
  });

  test('keeps a form with unsaved changes unless they are discarded', async () => {
    const context = await createOrderContext();
    await launchApp(context);
    await pressControl('New order');
    await enterText('Title', 'Tea bowls');

    await tapNotification(context);
    await answerDialog(context, 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Tea bowls');
  });
});
