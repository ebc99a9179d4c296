import { exportZip, restoreFiles } from '../../../test/helpers/csvFiles';
import { setTier } from '../../../test/helpers/entitlement';
import {
  buildOrderInput,
  createOrder,
  readOrderInput,
  updateOrder,
} from '../../../test/helpers/records';
import { createOrderReminder, listReminderTimes } from '../../../test/helpers/reminders';
import {
  createOfflineDevice,
  createPairWithOrder,
  goOnline,
} from '../../../test/helpers/syncDevices';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { listOrderReminders } from '../../database/queries/reminders';
import { runWrite } from '../../database/write/runWrite';
import { DAY_MS } from '../../domain/dates';
import { getDefaultReminderId } from '../../domain/reminders';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';
import { saveOrder } from '../orders/saveOrder';
import { saveReminderSettings } from '../settings/settings';
import { purgeExpiredRecords } from '../trash/purgeRecords';
import { scheduleDefaultReminders } from './orderReminders';
import { removeReminder } from './saveReminder';

function createOrderDue(context, time, fields = {}) {
  return createOrder(context, { deadline: parseLocalTime(time), ...fields });
}

test('an order is reminded at 09:00 on the day before its deadline', async () => {
  const context = await createTestContext();

  const id = await createOrderDue(context, '2026-10-17T17:00');

  expect(await listReminderTimes(context, id)).toEqual(['2026-10-16T09:00']);
});

test.each([
  ['America/New_York', 0, '2026-11-02T17:00', '2026-11-02T09:00'],
  ['America/New_York', 3, '2026-11-02T17:00', '2026-10-30T09:00'],
  ['America/New_York', 1, '2027-03-15T00:30', '2027-03-14T09:00'],
  ['Asia/Tokyo', 30, '2026-12-01T00:00', '2026-11-01T09:00'],
])('in %s, %i days before %s is %s', async (zone, defaultReminderDays, deadline, expectedTime) => {
  setTimeZone(zone);
  const context = await createTestContext();
  await saveReminderSettings(context, { defaultReminderDays });

  const id = await createOrderDue(context, deadline);

  expect(await listReminderTimes(context, id)).toEqual([expectedTime]);
});

test.each([
  ['a deadline in three days', '2026-10-17T17:00', {}, {}, 'scheduled'],
  ['a deadline tomorrow', '2026-10-15T17:00', {}, {}, 'timePassed'],
  ['no deadline', '2026-10-17T17:00', { deadline: null }, {}, 'none'],
  ['a finished status', '2026-10-15T17:00', { statusId: SHIPPED_STATUS_ID }, {}, 'none'],
  ['reminders off', '2026-10-15T17:00', {}, { remindersOn: false }, 'none'],
])(
  'saving an order with %s reports its reminder',
  async (_name, time, fields, settings, expectedOutcome) => {
    const context = await createTestContext();
    await saveReminderSettings(context, settings);
    const input = buildOrderInput(context, { deadline: parseLocalTime(time), ...fields });

    const result = await saveOrder(context, { id: 'order', currency: 'USD', input });

    expect(result).toEqual({ reminderOutcome: expectedOutcome });
  },
);

test('a passed time is not reported again while the deadline stays', async () => {
  const context = await createTestContext();
  const id = await createOrderDue(context, '2026-10-15T17:00');
  const initialInput = await readOrderInput(context, id);
  const input = { ...initialInput, notes: 'Gift wrap' };

  const result = await saveOrder(context, { id, currency: 'USD', initialInput, input });

  expect(result).toEqual({ reminderOutcome: 'none' });
});

test.each([
  ['its time has passed', '2026-10-15T17:00', {}, {}],
  ['the order is finished', '2026-10-17T17:00', { statusId: SHIPPED_STATUS_ID }, {}],
  ['reminders are off', '2026-10-17T17:00', {}, { remindersOn: false }],
])('no reminder is stored when %s', async (_name, time, fields, settings) => {
  const context = await createTestContext();
  await saveReminderSettings(context, settings);

  const id = await createOrderDue(context, time, fields);

  expect(await listOrderReminders(context.database, id)).toEqual([]);
});

test('scheduling the default again changes nothing', async () => {
  const context = await createTestContext();
  await setTier(context, 'pro');
  const id = await createOrderDue(context, '2026-10-20T17:00');
  const expectedReminders = await listOrderReminders(context.database, id);
  await saveReminderSettings(context, { defaultReminderDays: 3 });

  await runWrite(context, (writer) => scheduleDefaultReminders(context, writer, [id]));

  expect(await listOrderReminders(context.database, id)).toEqual(expectedReminders);
});

test('a default that the maker removed does not return with a new deadline', async () => {
  const context = await createTestContext();
  const id = await createOrderDue(context, '2026-10-17T17:00');
  await removeReminder(context, getDefaultReminderId(id));

  await updateOrder(context, id, { deadline: parseLocalTime('2026-10-25T17:00') });

  expect(await listReminderTimes(context, id)).toEqual([]);
});

test('a default that the maker removed does not return after its purge', async () => {
  const context = await createTestContext();
  const id = await createOrderDue(context, '2026-12-24T17:00');
  await removeReminder(context, getDefaultReminderId(id));
  context.clock.advanceBy(31 * DAY_MS);
  await purgeExpiredRecords(context);

  await updateOrder(context, id, { notes: 'Gift wrap' });

  expect(await listReminderTimes(context, id)).toEqual([]);
});

test('an order restored after a purge gets its default again', async () => {
  const context = await createTestContext();
  const id = await createOrderDue(context, '2026-10-17T17:00');
  await runWrite(context, (writer) => writer.purgeRows('reminders', [getDefaultReminderId(id)]));
  context.clock.advanceBy(1000);

  await runWrite(context, async (writer) => {
    await writer.updateRows('orders', [id], { restoredAt: writer.now });
    await scheduleDefaultReminders(context, writer, [id]);
  });

  expect(await listReminderTimes(context, id)).toEqual(['2026-10-16T09:00']);
});

test('the default is not added to a free order that has a reminder', async () => {
  const context = await createTestContext();
  const id = await createOrder(context);
  await createOrderReminder(context, id, '2026-10-18T12:00');

  await updateOrder(context, id, { deadline: parseLocalTime('2026-10-25T17:00') });

  expect(await listReminderTimes(context, id)).toEqual(['2026-10-18T12:00']);
});

test('restoring an old backup before the first pull keeps the newer reminder time', async () => {
  const deadline = parseLocalTime('2026-10-20T17:00');
  const { account, phone, orderId } = await createPairWithOrder({ deadline });
  const backup = await exportZip(phone);
  await updateOrder(phone, orderId, { deadline: parseLocalTime('2026-10-30T17:00') });
  const newPhone = await createOfflineDevice(account);
  newPhone.clock.advanceBy(DAY_MS);

  await restoreFiles(newPhone, [backup]);
  await goOnline(phone, newPhone);

  expect(await listReminderTimes(newPhone, orderId)).toEqual(['2026-10-29T09:00']);
});

test('saving reports a reminder that the new deadline moved into the past', async () => {
  const context = await createTestContext();
  await setTier(context, 'pro');
  const id = await createOrderDue(context, '2026-10-21T17:00');
  await createOrderReminder(context, id, '2026-10-18T09:00');
  const initialInput = await readOrderInput(context, id);
  const input = { ...initialInput, deadline: parseLocalTime('2026-10-16T17:00') };

  const result = await saveOrder(context, { id, currency: 'USD', initialInput, input });

  expect(result).toEqual({ reminderOutcome: 'partlyCancelled' });
});
