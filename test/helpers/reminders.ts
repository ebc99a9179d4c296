import { DateTime } from 'luxon';

import { listOrderReminders } from '../../src/database/queries/reminders';
import { isUpcoming } from '../../src/domain/reminders';
import { saveReminder } from '../../src/services/reminders/saveReminder';
import type { ServiceContext } from '../../src/services/serviceContext';
import { parseLocalTime } from './testContext';

export async function createOrderReminder(context: ServiceContext, orderId: string, time: string) {
  const id = context.generateId();
  const fireAt = parseLocalTime(time);
  await saveReminder(context, { id, input: { kind: 'deadline', orderId, fireAt } });
  return id;
}

export async function createCustomReminder(
  context: ServiceContext,
  time: string,
  { title = 'Buy ribbon', orderId = null }: { title?: string; orderId?: string | null } = {},
) {
  const id = context.generateId();
  const fireAt = parseLocalTime(time);
  await saveReminder(context, { id, input: { kind: 'custom', title, orderId, fireAt } });
  return id;
}

/** Returns the local times of the order's upcoming reminders, such as `2026-10-16T09:00`. */
export async function listReminderTimes(context: ServiceContext, orderId: string) {
  return (await listOrderReminders(context.database, orderId))
    .filter((reminder) => isUpcoming(reminder, context.clock.now()))
    .map((reminder) => DateTime.fromMillis(reminder.fireAt).toFormat("yyyy-MM-dd'T'HH:mm"));
}
