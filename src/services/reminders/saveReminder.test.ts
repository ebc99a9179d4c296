import { setTier } from '../../../test/helpers/entitlement';
import { createOrder } from '../../../test/helpers/records';
import {
  createCustomReminder,
  createOrderReminder,
  listReminderTimes,
} from '../../../test/helpers/reminders';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { findLiveRow } from '../../database/bulkSql';
import { runWrite } from '../../database/write/runWrite';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';
import { changeOrderStatus } from '../orders/changeOrderStatus';
import { removeReminder, saveReminder, undoReminderRemoval } from './saveReminder';

async function createContextWithOrder(tier, fields = {}) {
  const context = await createTestContext();
  await setTier(context, tier);
  return { context, orderId: await createOrder(context, fields) };
}

test.each([
  ['free', 1, 'freeReminderLimitReached'],
  ['pro', 10, 'reminderLimitReached'],
])('the %s tier allows %i reminders an order', async (tier, allowedCount, code) => {
  const { context, orderId } = await createContextWithOrder(tier);
  for (let count = 0; count < allowedCount; count += 1) {
    await createOrderReminder(context, orderId, '2026-10-20T12:00');
  }

  const saving = createOrderReminder(context, orderId, '2026-10-21T12:00');

  await expect(saving).rejects.toMatchObject({ code });
});

test('a fired reminder does not count towards the limit', async () => {
  const { context, orderId } = await createContextWithOrder('free');
  await createOrderReminder(context, orderId, '2026-10-15T12:00');
  context.clock.setTime(parseLocalTime('2026-10-15T12:00'));

  await createOrderReminder(context, orderId, '2026-10-21T12:00');

  expect(await listReminderTimes(context, orderId)).toEqual(['2026-10-21T12:00']);
});

test('a custom reminder needs Pro', async () => {
  const context = await createTestContext();

  const saving = createCustomReminder(context, '2026-10-15T10:00');

  await expect(saving).rejects.toMatchObject({ code: 'customReminderNeedsPro' });
});

test('a custom reminder needs a title', async () => {
  const { context } = await createContextWithOrder('pro');

  const saving = createCustomReminder(context, '2026-10-15T10:00', { title: ' ' });

  await expect(saving).rejects.toMatchObject({
    issues: [{ path: ['title'], message: 'required' }],
  });
});

test.each(['2026-10-13T10:00', '2026-10-14T10:00'])('%s is refused as past', async (time) => {
  const { context, orderId } = await createContextWithOrder('pro');

  const saving = createOrderReminder(context, orderId, time);

  await expect(saving).rejects.toMatchObject({ code: 'reminderInPast' });
});

test('a finished order takes no reminder', async () => {
  const { context, orderId } = await createContextWithOrder('pro', { statusId: SHIPPED_STATUS_ID });

  const saving = createOrderReminder(context, orderId, '2026-10-20T12:00');

  await expect(saving).rejects.toMatchObject({ code: 'reminderOrderClosed' });
});

test('a second submission on the free tier stores one reminder', async () => {
  const { context, orderId } = await createContextWithOrder('free');
  const input = { kind: 'deadline', orderId, fireAt: parseLocalTime('2026-10-20T12:00') };

  await Promise.all([
    saveReminder(context, { id: 'a', input }),
    saveReminder(context, { id: 'a', input }),
  ]);

  expect(await listReminderTimes(context, orderId)).toEqual(['2026-10-20T12:00']);
});

test('a custom reminder stays editable after a refund', async () => {
  const { context } = await createContextWithOrder('pro');
  const id = await createCustomReminder(context, '2026-10-15T10:00');
  const initialInput = await findLiveRow(context.database, 'reminders', id);
  await setTier(context, 'free');

  await saveReminder(context, { id, initialInput, input: { ...initialInput, title: 'Buy clay' } });

  expect(await findLiveRow(context.database, 'reminders', id)).toMatchObject({ title: 'Buy clay' });
});

test('an edit keeps a field that changed while its form was open', async () => {
  const { context } = await createContextWithOrder('pro');
  const id = await createCustomReminder(context, '2026-10-15T10:00');
  const initialInput = await findLiveRow(context.database, 'reminders', id);
  const fireAt = parseLocalTime('2026-10-18T10:00');
  await runWrite(context, (writer) => writer.updateRows('reminders', [id], { fireAt }));

  await saveReminder(context, { id, initialInput, input: { ...initialInput, title: 'Buy clay' } });

  expect(await findLiveRow(context.database, 'reminders', id)).toMatchObject({ fireAt });
});

test('a removal can be undone', async () => {
  const { context, orderId } = await createContextWithOrder('free');
  const id = await createOrderReminder(context, orderId, '2026-10-20T12:00');
  await removeReminder(context, id);

  await undoReminderRemoval(context, id);

  expect(await listReminderTimes(context, orderId)).toEqual(['2026-10-20T12:00']);
});

test('a removal cannot be undone past the limit', async () => {
  const { context, orderId } = await createContextWithOrder('free');
  const id = await createOrderReminder(context, orderId, '2026-10-20T12:00');
  await removeReminder(context, id);
  await createOrderReminder(context, orderId, '2026-10-21T12:00');

  const undoing = undoReminderRemoval(context, id);

  await expect(undoing).rejects.toMatchObject({ code: 'freeReminderLimitReached' });
});

test('the removal of a fired reminder can be undone', async () => {
  const { context, orderId } = await createContextWithOrder('free');
  const id = await createOrderReminder(context, orderId, '2026-10-15T12:00');
  context.clock.setTime(parseLocalTime('2026-10-16T12:00'));
  await removeReminder(context, id);

  await undoReminderRemoval(context, id);

  expect(await findLiveRow(context.database, 'reminders', id)).toMatchObject({ id });
});

test('the removal of a cancelled reminder can be undone', async () => {
  const { context, orderId } = await createContextWithOrder('free');
  const id = await createOrderReminder(context, orderId, '2026-10-20T12:00');
  await changeOrderStatus(context, [orderId], SHIPPED_STATUS_ID);
  await removeReminder(context, id);

  await undoReminderRemoval(context, id);

  const reminder = await findLiveRow(context.database, 'reminders', id);
  expect(reminder).toMatchObject({ state: 'cancelled' });
});
