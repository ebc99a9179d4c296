/**
 * A deadline that is removed or moved too close cancels reminders permanently, which erases their
 * times. When that deadline loses a conflict, the winning side's versions of them have to stay.
 */
import { deleteRows, findRows } from '../../database/bulkSql';
import { listOrderReminders } from '../../database/queries/reminders';
import { findPendingIds, toRow } from '../../database/queries/syncRecords';
import type { Writer } from '../../database/write/writer';
import type { Order } from '../../domain/entities';
import { EARLIEST_UPDATED_AT } from '../../domain/rowVersions';
import { isCancellationFinal } from '../reminders/orderReminders';
import { getRecordName } from './recordFormat';
import { alignReminder } from './reminderAlignment';
import { hasSharedHistory, isCloudAncestor, type ResolvedPair } from './resolveVersions';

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
 * Where the cloud's order has won with a deadline, returns the ids of the local cancellations that
 * its writer has not seen. Call it after merging the reminders, and before aligning them.
 */
export async function findLosingCancellationIds(
  { database, now }: Writer,
  resolvedPairs: readonly ResolvedPair[],
): Promise<string[]> {
  const cloudWins = resolvedPairs
    .filter(hasDeadlineDifference)
    .filter(({ winner, cloud }) => winner === cloud && cloud.fields?.deadline !== null);
  const losingIds: string[] = [];
  for (const pair of cloudWins) {
    const cancelledIds = (await listOrderReminders(database, pair.cloud.id))
      .filter((reminder) => isCancellationFinal(reminder, now))
      .map((reminder) => reminder.id);
    const unseenIds = hasSharedHistory(pair)
      ? await findPendingIds(database, 'reminders', cancelledIds)
      : cancelledIds;
    losingIds.push(...unseenIds);
  }
  return losingIds;
}

/**
 * Backdates the reminders with `ids` and forgets their change tags. Their push then conflicts, which
 * delivers the cloud's versions, and those win.
 */
export async function withdrawCancellations(writer: Writer, ids: readonly string[]): Promise<void> {
  const reminders = await findRows(writer.database, 'reminders', ids);
  await writer.saveVersions(
    'reminders',
    reminders.map((reminder) => ({ ...reminder, updatedAt: EARLIEST_UPDATED_AT })),
    { shouldUpload: true },
  );
  const recordNames = ids.map((id) => getRecordName('reminders', id));
  await deleteRows(writer.database, 'cloudRecords', recordNames);
}

function hasDeadlineDifference({ local, cloud }: ResolvedPair): boolean {
  if (cloud.tableName !== 'orders' || !cloud.fields || !local?.fields) return false;
  return cloud.fields.deadline !== local.fields.deadline;
}
