import { FakeNotifications } from '../../../test/fakes/fakeNotifications';
import { waitForBackgroundTasks } from '../../../test/helpers/backgroundTasks';
import { setTier } from '../../../test/helpers/entitlement';
import { createOrder, updateOrder } from '../../../test/helpers/records';
import { createCustomReminder, createOrderReminder } from '../../../test/helpers/reminders';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { runWrite } from '../../database/write/runWrite';
import { RECEIVED_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import {
  readNotificationAccess,
  requestExactAlarms,
  requestNotificationPermission,
} from './notificationAccess';
import { startNotificationScheduler } from './notificationScheduler';
import { removeReminder } from './saveReminder';

function formatNotification(reminder) {
  return { title: reminder.title || reminder.orderTitle, body: '' };
}

async function startScheduler(notificationState = {}) {
  const baseContext = await createTestContext();
  const notifications = new FakeNotifications(baseContext.clock);
  Object.assign(notifications, { permission: 'granted', ...notificationState });
  const context = { ...baseContext, notifications };
  await setTier(context, 'pro');
  const stop = startNotificationScheduler(context, formatNotification);
  await waitForBackgroundTasks();
  return { context, notifications, stop };
}

async function listPending(context) {
  await waitForBackgroundTasks();
  return context.notifications.listPending();
}

function createRemindedOrder(context) {
  return createOrder(context, { deadline: parseLocalTime('2026-10-17T17:00') });
}

test('a custom reminder is delivered at its time with its title', async () => {
  const { context, notifications } = await startScheduler();
  const fireAt = parseLocalTime('2026-10-15T10:00');
  await createCustomReminder(context, '2026-10-15T10:00');
  await waitForBackgroundTasks();

  context.clock.setTime(fireAt);

  expect(notifications.listDelivered()).toMatchObject([{ title: 'Buy ribbon', fireAt }]);
});

test('a notification follows the title and deadline of its order', async () => {
  const { context } = await startScheduler();
  const orderId = await createRemindedOrder(context);
  await waitForBackgroundTasks();

  await updateOrder(context, orderId, {
    title: 'Vase',
    deadline: parseLocalTime('2026-10-20T17:00'),
  });

  expect(await listPending(context)).toMatchObject([
    { orderId, title: 'Vase', fireAt: parseLocalTime('2026-10-19T09:00') },
  ]);
});

test('removing a reminder cancels its notification', async () => {
  const { context } = await startScheduler();
  const id = await createCustomReminder(context, '2026-10-15T10:00');
  await waitForBackgroundTasks();

  await removeReminder(context, id);

  expect(await listPending(context)).toEqual([]);
});

test.each([
  ['finished', (writer, id) => writer.updateRows('orders', [id], { statusId: SHIPPED_STATUS_ID })],
  ['deleted', (writer, id) => writer.updateRows('orders', [id], { deletedAt: writer.now })],
  ['missing', (writer, id) => writer.purgeRows('orders', [id])],
  [
    'in a status marked finished',
    (writer) => writer.updateRows('statuses', [RECEIVED_STATUS_ID], { isFinished: true }),
  ],
])('a scheduled row is not delivered once sync makes its order %s', async (_name, applyChange) => {
  const { context } = await startScheduler();
  const orderId = await createRemindedOrder(context);
  await waitForBackgroundTasks();

  await runWrite(context, (writer) => applyChange(writer, orderId));

  expect(await listPending(context)).toEqual([]);
});

describe('with 7 orders of 10 reminders each', () => {
  async function createSeventyReminders(context) {
    for (let day = 26; day >= 20; day -= 1) {
      const orderId = await createOrder(context);
      for (let hour = 10; hour < 20; hour += 1) {
        await createOrderReminder(context, orderId, `2026-10-${day}T${hour}:00`);
      }
    }
    await waitForBackgroundTasks();
  }

  test('the soonest 60 are pending', async () => {
    const { context } = await startScheduler();

    await createSeventyReminders(context);

    const pendingNotifications = await listPending(context);
    expect(pendingNotifications).toHaveLength(60);
    expect(pendingNotifications.at(-1).fireAt).toBe(parseLocalTime('2026-10-25T19:00'));
  });

  test('the rest are added on a later return to the foreground', async () => {
    const { context, notifications } = await startScheduler();
    await createSeventyReminders(context);
    context.clock.setTime(parseLocalTime('2026-10-21T08:00'));

    context.appLifecycle.enterForeground();
    await waitForBackgroundTasks();

    context.clock.setTime(parseLocalTime('2026-10-27T08:00'));
    expect(notifications.listDelivered()).toHaveLength(70);
  });
});

test('an unchanged notification is not scheduled again', async () => {
  const { context, notifications } = await startScheduler();
  await createRemindedOrder(context);
  await waitForBackgroundTasks();
  const schedule = jest.spyOn(notifications, 'schedule');

  context.appLifecycle.enterForeground();
  await waitForBackgroundTasks();

  expect(schedule).not.toHaveBeenCalled();
});

test('one refused notification does not hold back the others', async () => {
  const { context, notifications } = await startScheduler({ permission: 'undetermined' });
  await createCustomReminder(context, '2026-10-15T10:00');
  const id = await createCustomReminder(context, '2026-10-16T10:00');
  jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('refused'));

  await requestNotificationPermission(context);

  expect(await listPending(context)).toContainEqual(expect.objectContaining({ id }));
});

test('nothing is scheduled after the scheduler is stopped', async () => {
  const { context, stop } = await startScheduler();
  stop();

  await createRemindedOrder(context);

  expect(await listPending(context)).toEqual([]);
});

describe('permission', () => {
  test('is not requested at launch', async () => {
    const { notifications } = await startScheduler({ permission: 'undetermined' });

    expect(notifications.promptCount).toBe(0);
  });

  test('schedules the saved reminders when the prompt is accepted', async () => {
    const { context } = await startScheduler({ permission: 'undetermined' });
    const orderId = await createRemindedOrder(context);

    await requestNotificationPermission(context);

    expect(await listPending(context)).toMatchObject([{ orderId }]);
  });

  test('reads as denied when the prompt is refused', async () => {
    const { context } = await startScheduler({
      permission: 'undetermined',
      promptAnswer: 'denied',
    });

    await requestNotificationPermission(context);

    expect(await readNotificationAccess(context.database)).toMatchObject({ permission: 'denied' });
  });

  test('granted in the system settings applies on return to the foreground', async () => {
    const { context, notifications } = await startScheduler({ permission: 'denied' });
    const orderId = await createRemindedOrder(context);
    await waitForBackgroundTasks();
    notifications.permission = 'granted';

    context.appLifecycle.enterForeground();

    expect(await listPending(context)).toMatchObject([{ orderId }]);
  });

  test('granted in the system settings reads as granted on return to the foreground', async () => {
    const { context, notifications } = await startScheduler({ permission: 'denied' });
    notifications.permission = 'granted';

    context.appLifecycle.enterForeground();
    await waitForBackgroundTasks();

    expect(await readNotificationAccess(context.database)).toMatchObject({ permission: 'granted' });
  });
});

describe('without exact alarms', () => {
  test('a notification that is due and not yet delivered stays pending', async () => {
    const { context } = await startScheduler({ allowsExactAlarms: false });
    const orderId = await createRemindedOrder(context);
    await waitForBackgroundTasks();
    context.clock.setTime(parseLocalTime('2026-10-16T09:05'));

    context.appLifecycle.enterForeground();

    expect(await listPending(context)).toMatchObject([{ orderId }]);
  });

  test('a delayed notification is cancelled when its order is shipped', async () => {
    const { context } = await startScheduler({ allowsExactAlarms: false });
    const orderId = await createRemindedOrder(context);
    await waitForBackgroundTasks();
    context.clock.setTime(parseLocalTime('2026-10-16T09:05'));

    await updateOrder(context, orderId, { statusId: SHIPPED_STATUS_ID });

    expect(await listPending(context)).toEqual([]);
  });

  test('allowing them schedules the pending notifications again', async () => {
    const { context, notifications } = await startScheduler({ allowsExactAlarms: false });
    await createRemindedOrder(context);
    await waitForBackgroundTasks();
    const schedule = jest.spyOn(notifications, 'schedule');

    await requestExactAlarms(context);
    await waitForBackgroundTasks();

    expect(schedule).toHaveBeenCalledTimes(1);
  });
});
