import { setTier } from '../../../test/helpers/entitlement';
import {
  buildStatusInput,
  createOrder,
  createStatus,
  updateOrder,
} from '../../../test/helpers/records';
import {
  createCustomReminder,
  createOrderReminder,
  listReminderTimes,
} from '../../../test/helpers/reminders';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { listOrderReminders } from '../../database/queries/reminders';
import { getDefaultReminderId } from '../../domain/reminders';
import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../domain/statuses';
import { changeOrderStatus, undoStatusChange } from '../orders/changeOrderStatus';
import { deleteStatus, undoStatusDeletion } from '../statuses/deleteStatus';
import { saveStatus } from '../statuses/saveStatus';
import { deleteRecord, undeleteRecord } from '../trash/deleteRecord';
import { removeReminder } from './saveReminder';

const DEFAULT_TIME = '2026-10-23T09:00';

async function createRemindedOrder(tier = 'pro') {
  const context = await createTestContext();
  await setTier(context, tier);
  const id = await createOrder(context, { deadline: parseLocalTime('2026-10-24T17:00') });
  return { context, id };
}

function moveDeadline(context, id, time) {
  return updateOrder(context, id, { deadline: time && parseLocalTime(time) });
}

describe('when the deadline changes', () => {
  test('each reminder keeps its day offset and local time across a daylight-saving change', async () => {
    const { context, id } = await createRemindedOrder();
    await createOrderReminder(context, id, '2026-10-20T18:30');

    await moveDeadline(context, id, '2026-11-10T08:00');

    expect(await listReminderTimes(context, id)).toEqual(['2026-11-06T18:30', '2026-11-09T09:00']);
  });

  test('a custom reminder stays', async () => {
    const { context, id } = await createRemindedOrder();
    await createCustomReminder(context, '2026-10-20T18:30', { orderId: id });

    await moveDeadline(context, id, '2026-10-30T17:00');

    expect(await listReminderTimes(context, id)).toEqual(['2026-10-20T18:30', '2026-10-29T09:00']);
  });

  test.each([
    ['would fall in the past', '2026-10-15T17:00'],
    ['has lost its deadline', null],
  ])('a reminder that %s is cancelled', async (_name, time) => {
    const { context, id } = await createRemindedOrder();

    await moveDeadline(context, id, time);

    expect(await listOrderReminders(context.database, id)).toMatchObject([{ state: 'cancelled' }]);
  });

  test('only the default returns when a removed deadline is set again', async () => {
    const { context, id } = await createRemindedOrder();
    await createOrderReminder(context, id, '2026-10-20T18:30');
    await moveDeadline(context, id, null);

    await moveDeadline(context, id, '2026-10-30T17:00');

    expect(await listReminderTimes(context, id)).toEqual(['2026-10-29T09:00']);
  });

  test('a fired reminder is scheduled again for a later deadline', async () => {
    const { context, id } = await createRemindedOrder();
    context.clock.setTime(parseLocalTime('2026-10-24T12:00'));

    await moveDeadline(context, id, '2026-10-30T17:00');

    expect(await listReminderTimes(context, id)).toEqual(['2026-10-29T09:00']);
  });

  test('a fired reminder does not return past the free limit', async () => {
    const { context, id } = await createRemindedOrder('free');
    context.clock.setTime(parseLocalTime('2026-10-23T12:00'));
    await createOrderReminder(context, id, '2026-10-24T08:00');

    await moveDeadline(context, id, '2026-10-30T17:00');

    expect(await listReminderTimes(context, id)).toEqual(['2026-10-30T08:00']);
  });

  test('upcoming reminders all stay after a refund', async () => {
    const { context, id } = await createRemindedOrder();
    await createOrderReminder(context, id, '2026-10-20T18:30');
    await setTier(context, 'free');

    await moveDeadline(context, id, '2026-10-25T17:00');

    expect(await listReminderTimes(context, id)).toEqual(['2026-10-21T18:30', '2026-10-24T09:00']);
  });
});

/** Each action closes the order, and returns the function that reverses it. */
const CLOSING_ACTIONS = {
  async 'shipping it'(context, id) {
    const statusChange = await changeOrderStatus(context, [id], SHIPPED_STATUS_ID);
    return () => undoStatusChange(context, statusChange);
  },
  async 'cancelling it in the form'(context, id) {
    await updateOrder(context, id, { statusId: CANCELLED_STATUS_ID });
    return () => changeOrderStatus(context, [id], IN_PROGRESS_STATUS_ID);
  },
  async 'deleting it'(context, id) {
    await deleteRecord(context, { tableName: 'orders', id });
    return () => undeleteRecord(context, { tableName: 'orders', id });
  },
  async 'marking its status finished'(context, id) {
    const statusId = await createStatus(context);
    await changeOrderStatus(context, [id], statusId);
    await saveStatus(context, { id: statusId, input: buildStatusInput({ isFinished: true }) });
    return () => saveStatus(context, { id: statusId, input: buildStatusInput() });
  },
  async 'replacing its status with a finished one'(context, id) {
    const statusId = await createStatus(context);
    await changeOrderStatus(context, [id], statusId);
    const statusChange = await deleteStatus(context, statusId, SHIPPED_STATUS_ID);
    return () => undoStatusDeletion(context, statusId, statusChange);
  },
};

describe.each(Object.entries(CLOSING_ACTIONS))('closing an order by %s', (_name, closeOrder) => {
  test('cancels its reminders', async () => {
    const { context, id } = await createRemindedOrder();
    await createCustomReminder(context, '2026-10-20T18:30', { orderId: id });

    await closeOrder(context, id);

    const reminders = await listOrderReminders(context.database, id);
    expect(reminders).toMatchObject([{ state: 'cancelled' }, { state: 'cancelled' }]);
  });

  test('is undone for the reminders that are still in the future', async () => {
    const { context, id } = await createRemindedOrder();
    await createOrderReminder(context, id, '2026-10-15T12:00');
    const undo = await closeOrder(context, id);
    context.clock.setTime(parseLocalTime('2026-10-16T12:00'));

    await undo();

    const reminders = await listOrderReminders(context.database, id);
    expect(reminders).toMatchObject([{ state: 'cancelled' }, { state: 'scheduled' }]);
  });

  test('is not undone for a reminder that the maker removed', async () => {
    const { context, id } = await createRemindedOrder();
    await removeReminder(context, getDefaultReminderId(id));
    const undo = await closeOrder(context, id);

    await undo();

    expect(await listReminderTimes(context, id)).toEqual([]);
  });

  test('is not undone for a reminder that a deadline change cancelled', async () => {
    const { context, id } = await createRemindedOrder();
    await moveDeadline(context, id, null);
    const undo = await closeOrder(context, id);

    await undo();

    expect(await listReminderTimes(context, id)).toEqual([]);
  });

  test('is not undone past the free limits', async () => {
    const { context, id } = await createRemindedOrder();
    await createCustomReminder(context, '2026-10-20T18:30', { orderId: id });
    await createOrderReminder(context, id, '2026-10-24T08:00');
    const undo = await closeOrder(context, id);
    await setTier(context, 'free');

    await undo();

    expect(await listReminderTimes(context, id)).toEqual([DEFAULT_TIME]);
  });
});

test('a finished order that returns from deletion keeps its reminders cancelled', async () => {
  const { context, id } = await createRemindedOrder();
  await changeOrderStatus(context, [id], SHIPPED_STATUS_ID);
  await deleteRecord(context, { tableName: 'orders', id });

  await undeleteRecord(context, { tableName: 'orders', id });

  expect(await listReminderTimes(context, id)).toEqual([]);
});

test('a reopened order is reminded of the deadline that it got while finished', async () => {
  const { context, id } = await createRemindedOrder();
  await changeOrderStatus(context, [id], SHIPPED_STATUS_ID);
  await moveDeadline(context, id, '2026-10-30T17:00');

  await changeOrderStatus(context, [id], IN_PROGRESS_STATUS_ID);

  expect(await listReminderTimes(context, id)).toEqual(['2026-10-29T09:00']);
});

test('an order that got its deadline while finished gets its default reminder on reopening', async () => {
  const context = await createTestContext();
  const deadline = parseLocalTime('2026-10-24T17:00');
  const orderId = await createOrder(context, { deadline, statusId: SHIPPED_STATUS_ID });

  await changeOrderStatus(context, [orderId], IN_PROGRESS_STATUS_ID);

  expect(await listOrderReminders(context.database, orderId)).toMatchObject([
    { state: 'scheduled', fireAt: parseLocalTime(DEFAULT_TIME) },
  ]);
});
