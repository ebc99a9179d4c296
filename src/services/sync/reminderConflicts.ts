/**
 * An order and its reminders are separate records, so a conflict can leave the reminders following
 * the deadline or the status of the version that lost.
 */
import { listRemindersOfOrders } from '../../database/queries/reminders';
import { findPendingIds } from '../../database/queries/syncRecords';
import type { Writer } from '../../database/write/writer';
import type { Order } from '../../domain/entities';
import { updateOrderReminders } from '../reminders/orderReminders';

/** Call it after storing `winner`, and before merging the reminders that arrived with it. */
export async function alignRemindersWithWinner(
  writer: Writer,
  { winner, loser, isLocalWinner }: { winner: Order; loser: Order; isLocalWinner: boolean },
): Promise<void> {
  const hasSameSchedule = (['deadline', 'statusId', 'deletedAt'] as const).every(
    (field) => winner[field] === loser[field],
  );
  if (hasSameSchedule) return;

  const reminders = await listRemindersOfOrders(writer.database, [winner.id]);
  if (isLocalWinner) {
    // The local reminders fit the winner. Dated like it, they win against the loser's reminders.
    const olderReminders = reminders.filter(({ updatedAt }) => updatedAt < winner.updatedAt);
    await writer.saveVersions(
      'reminders',
      olderReminders.map((reminder) => ({ ...reminder, updatedAt: winner.updatedAt })),
      { shouldUpload: true },
    );
    return;
  }

  // Reminders that are not in the outbox did not follow the loser.
  const reminderIds = reminders.map(({ id }) => id);
  if ((await findPendingIds(writer.database, 'reminders', reminderIds)).length === 0) return;
  await updateOrderReminders(writer, [winner.id], new Map([[winner.id, loser.deadline]]));
}
