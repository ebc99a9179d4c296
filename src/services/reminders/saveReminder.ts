/** The reminders that the maker adds, edits and removes. */
import { findLiveRow } from '../../database/bulkSql';
import { listAllStatuses } from '../../database/queries/statuses';
import type { Database } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { RowContent, Writer } from '../../database/write/writer';
import { getChangedFields, type Edit } from '../../domain/edits';
import type { Reminder, Timestamp } from '../../domain/entities';
import {
  findReminderLimit,
  isUpcoming,
  reminderInputSchema,
  type ReminderInput,
  type ReminderLimit,
} from '../../domain/reminders';
import { hasProEntitlement } from '../entitlement/entitlement';
import { findEditedRow } from '../findEditedRow';
import { getStoredRow } from '../getStoredRow';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { isOrderOpen, updateOrderReminders } from './orderReminders';
import { countUpcomingReminders } from './reminderOutcome';

/** Returns the limit that a new reminder would exceed, or `null` when it can be added. */
export async function findNewReminderLimit(
  database: Database,
  { kind, orderId }: Pick<Reminder, 'kind' | 'orderId'>,
  now: Timestamp,
): Promise<ReminderLimit | null> {
  const upcomingCount = orderId === null ? 0 : await countUpcomingReminders(database, orderId, now);
  return findReminderLimit(kind, upcomingCount, await hasProEntitlement(database));
}

/** @throws ServiceError `reminderInPast`, `reminderOrderClosed`, or a `ReminderLimit`. */
export async function saveReminder(
  context: ServiceContext,
  edit: Edit<ReminderInput>,
): Promise<void> {
  const input = reminderInputSchema.parse(edit.input);
  await runWrite(context, async (writer) => {
    const storedReminder = await findEditedRow(writer, 'reminders', edit);
    const reminder = storedReminder
      ? { ...storedReminder, ...getChangedFields(edit.initialInput, input) }
      : { title: '', ...input, id: edit.id };
    await scheduleReminder(writer, reminder, storedReminder);
  });
}

export async function removeReminder(context: ServiceContext, reminderId: string): Promise<void> {
  await runWrite(context, (writer) =>
    writer.updateRows('reminders', [reminderId], { deletedAt: writer.now }),
  );
}

/** @throws ServiceError `recordErased` or, for an upcoming reminder, what `saveReminder` throws. */
export async function undoReminderRemoval(
  context: ServiceContext,
  reminderId: string,
): Promise<void> {
  await runWrite(context, async (writer) => {
    const reminder = await getStoredRow(writer.database, 'reminders', reminderId);
    if (isUpcoming(reminder, writer.now)) {
      await scheduleReminder(writer, reminder, reminder);
    } else {
      await writer.updateRows('reminders', [reminderId], { deletedAt: null });
      if (reminder.orderId !== null) await updateOrderReminders(writer, [reminder.orderId]);
    }
  });
}

async function scheduleReminder(
  writer: Writer,
  reminder: Omit<RowContent<'reminders'>, 'state'>,
  storedReminder: Reminder | undefined,
): Promise<void> {
  const { database, now } = writer;
  const { fireAt, kind, orderId } = reminder;
  if (fireAt <= now) {
    throw new ServiceError('reminderInPast', `fireAt must be after ${now}, received ${fireAt}`);
  }
  if (orderId !== null) await assertOrderOpen(database, orderId);

  // An edit that adds nothing is allowed past the limits of a lapsed entitlement.
  const isCountedAlready =
    storedReminder?.deletedAt === null &&
    isUpcoming(storedReminder, now) &&
    storedReminder.kind === kind &&
    storedReminder.orderId === orderId;
  const limit = isCountedAlready ? null : await findNewReminderLimit(database, reminder, now);
  if (limit) {
    throw new ServiceError(limit, `no further ${kind} reminder is allowed for orderId ${orderId}`);
  }
  await writer.saveRows('reminders', [{ ...reminder, state: 'scheduled', deletedAt: null }]);
}

async function assertOrderOpen(database: Database, orderId: string): Promise<void> {
  const order = await findLiveRow(database, 'orders', orderId);
  if (!order || !isOrderOpen(order, await listAllStatuses(database))) {
    throw new ServiceError('reminderOrderClosed', `order ${orderId} is finished or deleted`);
  }
}
