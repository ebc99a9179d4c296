import { listOrderReminders } from '../../database/queries/reminders';
import { listAllStatuses } from '../../database/queries/statuses';
import type { Database } from '../../database/schema';
import type { Writer } from '../../database/write/writer';
import type { Order, Timestamp } from '../../domain/entities';
import { calculateDefaultFireAt, isUpcoming } from '../../domain/reminders';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';
import { isOrderOpen } from './orderReminders';

/**
 * What saving an order meant for its reminders:
 * - `scheduled`: it has an upcoming reminder, which needs notification permission.
 * - `partlyCancelled`: it has one, but the new deadline moved another into the past.
 * - `timePassed`: it has none, because the default time for its new deadline has passed.
 * - `none`: it has none for another reason.
 */
export type ReminderOutcome = 'scheduled' | 'partlyCancelled' | 'timePassed' | 'none';

export async function countUpcomingReminders(
  database: Database,
  orderId: string,
  now: Timestamp,
): Promise<number> {
  const reminders = await listOrderReminders(database, orderId);
  return reminders.filter((reminder) => isUpcoming(reminder, now)).length;
}

/** `previousCount` is the number of upcoming reminders before the save. */
export async function getReminderOutcome(
  context: ServiceContext,
  { database, now }: Writer,
  { id, deadline, statusId }: Pick<Order, 'id' | 'deadline' | 'statusId'>,
  { isDeadlineNew, previousCount }: { isDeadlineNew: boolean; previousCount: number },
): Promise<ReminderOutcome> {
  const upcomingCount = await countUpcomingReminders(database, id, now);
  if (upcomingCount > 0) {
    return upcomingCount < previousCount && deadline !== null ? 'partlyCancelled' : 'scheduled';
  }
  if (deadline === null || !isDeadlineNew) return 'none';

  const settings = await getSettings({ database, locale: context.locale });
  const isOpen = isOrderOpen({ statusId, deletedAt: null }, await listAllStatuses(database));
  const earliestTime = Math.min(
    deadline,
    calculateDefaultFireAt(deadline, settings.defaultReminderDays),
  );
  return settings.remindersOn && isOpen && earliestTime <= now ? 'timePassed' : 'none';
}
