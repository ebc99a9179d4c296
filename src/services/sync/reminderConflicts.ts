/**
 * A deadline that is removed or moved too close cancels reminders permanently, which erases their
 * times. When that deadline loses a conflict, the winning side's versions of them have to stay.
 */
import { deleteRows, findRows } from '../../database/bulkSql';
import { listRemindersOfOrders } from '../../database/queries/reminders';
import { findPendingIds, toRow } from '../../database/queries/syncRecords';
import type { Writer } from '../../database/write/writer';
import type { Order } from '../../domain/entities';
import { EARLIEST_UPDATED_AT } from '../../domain/rowVersions';
import { isCancellationFinal } from '../reminders/orderReminders';
import { getRecordName } from './recordFormat';
import { alignReminder } from './reminderAlignment';
import { isCloudAncestor, type ResolvedPair } from './resolveVersions';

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
    const reminders = (await listRemindersOfOrders(database, [id]))
      .filter((reminder) => reminder.updatedAt < updatedAt)
      .filter((reminder) => !isCancellationFinal(reminder, now))
      .filter((reminder) => isCancellationFinal(alignReminder(reminder, schedule, now), now))
      .map((reminder) => ({ ...reminder, updatedAt }));
    await writer.saveVersions('reminders', reminders, { shouldUpload: true });
  }
}

/**
 * Where the cloud's order has won, backdates the unsent cancellations and forgets their change
 * tags. Their push then conflicts, which delivers the cloud's versions, and those win. Call it
 * after merging the reminders.
 */
export async function withdrawLocalCancellations(
  writer: Writer,
  resolvedPairs: readonly ResolvedPair[],
): Promise<void> {
  const { database, now } = writer;
  const orderIds = resolvedPairs
    .filter((pair) => pair.winner === pair.cloud && hasDeadlineDifference(pair))
    .map(({ cloud }) => cloud.id);
  if (orderIds.length === 0) return;

  const cancelledIds = (await listRemindersOfOrders(database, orderIds))
    .filter((reminder) => isCancellationFinal(reminder, now))
    .map((reminder) => reminder.id);
  const pendingIds = await findPendingIds(database, 'reminders', cancelledIds);
  const reminders = (await findRows(database, 'reminders', pendingIds)).map((reminder) => ({
    ...reminder,
    updatedAt: EARLIEST_UPDATED_AT,
  }));
  await writer.saveVersions('reminders', reminders, { shouldUpload: true });
  const recordNames = pendingIds.map((id) => getRecordName('reminders', id));
  await deleteRows(database, 'cloudRecords', recordNames);
}

function hasDeadlineDifference({ local, cloud }: ResolvedPair): boolean {
  if (cloud.tableName !== 'orders' || !cloud.fields || !local?.fields) return false;
  return cloud.fields.deadline !== local.fields.deadline;
}
