import { listOrderReminders } from '../../database/queries/reminders';
import { listAllStatuses } from '../../database/queries/statuses';
import type { Writer } from '../../database/write/writer';
import type { Order } from '../../domain/entities';
import { calculateDefaultFireAt, isUpcoming } from '../../domain/reminders';
import type { ServiceContext } from '../serviceContext';
import { getSettings } from '../settings/settings';
import { isOrderOpen } from './orderReminders';

/**
 * What saving an order meant for its reminders:
 * - `scheduled`: it has an upcoming reminder, which needs notification permission.
 * - `timePassed`: it has none, because the default time for its new deadline has passed.
 * - `none`: it has none for another reason.
 */
export type ReminderOutcome = 'scheduled' | 'timePassed' | 'none';

export async function getReminderOutcome(
  context: ServiceContext,
  { database, now }: Writer,
  { id, deadline, statusId }: Pick<Order, 'id' | 'deadline' | 'statusId'>,
  isDeadlineNew: boolean,
): Promise<ReminderOutcome> {
  const reminders = await listOrderReminders(database, id);
  if (reminders.some((reminder) => isUpcoming(reminder, now))) return 'scheduled';
  if (deadline === null || !isDeadlineNew) return 'none';

  const settings = await getSettings({ database, locale: context.locale });
  const isOpen = isOrderOpen({ statusId, deletedAt: null }, await listAllStatuses(database));
  const earliestTime = Math.min(
    deadline,
    calculateDefaultFireAt(deadline, settings.defaultReminderDays),
  );
  return settings.remindersOn && isOpen && earliestTime <= now ? 'timePassed' : 'none';
}
