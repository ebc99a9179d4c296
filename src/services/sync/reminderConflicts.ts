/**
 * A deadline that is removed or moved too close cancels reminders permanently, which erases their
 * times. When that deadline loses a conflict, the winning side's versions of them have to stay.
 */
import { deleteRows } from '../../database/bulkSql';
import { listOrderReminders } from '../../database/queries/reminders';
import { listAllStatuses } from '../../database/queries/statuses';
import { findPendingIds, toRow } from '../../database/queries/syncRecords';
import type { Writer } from '../../database/write/writer';
import type { Order, Reminder } from '../../domain/entities';
import { calculateDefaultFireAt, getDefaultReminderId } from '../../domain/reminders';
import { EARLIEST_UPDATED_AT } from '../../domain/rowVersions';
import { isCancellationFinal, isOrderOpen } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';
import { getRecordName } from './recordFormat';
import { alignReminder } from './reminderAlignment';
import { hasSharedHistory, isCloudAncestor, type ResolvedPair } from './resolveVersions';

interface LosingCancellation {
  reminder: Reminder;
  /** The version that has won. */
  order: Order;
}

/**
 * Where a local order has won, dates its reminders like it, so that the cloud's cancellations lose.
 * Call it before merging the reminders.
 */
export async function overrideCloudCancellations(
  writer: Writer,
  resolvedPairs: readonly ResolvedPair[],
): Promise<void> {
  const { database, now } = writer;
  const localWins = resolvedPairs
    .filter((pair) => pair.winner === pair.local && !isCloudAncestor(pair))
    .filter(hasDeadlineDifference);
  for (const { winner, cloud } of localWins) {
    const { id, updatedAt, deadline } = toRow(winner) as Order;
    const losingOrder = toRow(cloud) as Order;
    const schedule = { isOpen: true, previousDeadline: deadline, deadline: losingOrder.deadline };
    const reminders = (await listOrderReminders(database, id))
      .filter((reminder) => reminder.updatedAt < updatedAt)
      .filter((reminder) => !isCancellationFinal(reminder, now))
      .filter((reminder) => isCancellationFinal(alignReminder(reminder, schedule, now), now))
      .map((reminder) => ({ ...reminder, updatedAt }));
    await writer.saveVersions('reminders', reminders, { shouldUpload: true });
  }
}

/**
 * Where the cloud's order has won, returns the local cancellations that its writer has not seen.
 * Call it after merging the reminders, and before aligning them.
 */
export async function findLosingCancellations(
  { database, now }: Writer,
  resolvedPairs: readonly ResolvedPair[],
): Promise<LosingCancellation[]> {
  const cloudWins = resolvedPairs
    .filter((pair) => pair.winner === pair.cloud)
    .filter(hasDeadlineDifference);
  const cancellations: LosingCancellation[] = [];
  for (const pair of cloudWins) {
    const order = toRow(pair.cloud) as Order;
    const reminders = await listOrderReminders(database, order.id);
    const reminderIds = reminders.map((reminder) => reminder.id);
    const pendingIds = await findPendingIds(database, 'reminders', reminderIds);
    for (const reminder of reminders) {
      const isUnseen = pendingIds.includes(reminder.id) || !hasSharedHistory(pair);
      if (isUnseen && isCancellationFinal(reminder, now)) cancellations.push({ reminder, order });
    }
  }
  return cancellations;
}

/**
 * Backdates the reminders and forgets their change tags. Their push then conflicts, which delivers
 * the cloud's versions, and those win. In case the cloud has none, a default gets its time again.
 */
export async function withdrawCancellations(
  context: ServiceContext,
  writer: Writer,
  cancellations: readonly LosingCancellation[],
): Promise<void> {
  if (cancellations.length === 0) return;
  const { database, now } = writer;
  const { defaultReminderDays } = await getSettings({ database, locale: context.locale });
  const statuses = await listAllStatuses(database);

  const backdatedReminders = cancellations.map(({ reminder, order }): Reminder => {
    const backdated = { ...reminder, updatedAt: EARLIEST_UPDATED_AT };
    if (order.deadline === null || reminder.id !== getDefaultReminderId(order.id)) return backdated;
    const fireAt = calculateDefaultFireAt(order.deadline, defaultReminderDays);
    if (fireAt <= now) return backdated;
    return {
      ...backdated,
      fireAt,
      state: isOrderOpen(order, statuses) ? 'scheduled' : 'cancelled',
    };
  });
  await writer.saveVersions('reminders', backdatedReminders, { shouldUpload: true });
  const recordNames = backdatedReminders.map(({ id }) => getRecordName('reminders', id));
  await deleteRows(database, 'cloudRecords', recordNames);
}

function hasDeadlineDifference({ local, cloud }: ResolvedPair): boolean {
  if (cloud.tableName !== 'orders' || !cloud.fields || !local?.fields) return false;
  return cloud.fields.deadline !== local.fields.deadline;
}
