import { findLiveRow } from '../../database/bulkSql';
import { listOrderReminders } from '../../database/queries/reminders';
import { getStartOfDay } from '../../domain/dates';
import type { Order, Timestamp } from '../../domain/entities';
import { calculateDefaultFireAt, type ReminderInput } from '../../domain/reminders';
import type { RootRoutes } from '../../navigation/routes';
import type { ServiceContext } from '../../services/serviceContext';

/** The days before a deadline that the form offers as shortcuts. */
export const SUGGESTED_DAY_COUNTS = [0, 1, 3, 7];

export interface ReminderFormData {
  id: string;
  isNew: boolean;
  input: ReminderInput;
  /** The order of a deadline reminder. */
  order: Order | null;
}

/** Returns `null` when the reminder, or the order of a deadline reminder, is gone. */
export async function loadReminderForm(
  context: ServiceContext,
  { id, orderId }: RootRoutes['ReminderForm'],
): Promise<ReminderFormData | null> {
  const { database } = context;
  const reminder = id === undefined ? undefined : await findLiveRow(database, 'reminders', id);
  if (reminder === null) return null;

  const now = context.clock.now();
  const tomorrowMorning = calculateDefaultFireAt(getStartOfDay(now, 1), 0);
  const identity = { id: id ?? context.generateId(), isNew: id === undefined };
  const deadlineOrderId = reminder?.kind === 'deadline' ? reminder.orderId : (orderId ?? null);
  if (deadlineOrderId === null) {
    const {
      title,
      orderId: linkedOrderId,
      fireAt,
    } = reminder ?? { title: '', orderId: null, fireAt: tomorrowMorning };
    return {
      ...identity,
      order: null,
      input: { kind: 'custom', title, orderId: linkedOrderId, fireAt },
    };
  }

  const order = await findLiveRow(database, 'orders', deadlineOrderId);
  if (!order) return null;
  const fireAt = reminder?.fireAt ?? (await suggestFireAt(context, order, now)) ?? tomorrowMorning;
  return { ...identity, order, input: { kind: 'deadline', orderId: order.id, fireAt } };
}

/** Returns the first shortcut that is in the future and that the order does not have yet. */
async function suggestFireAt(
  { database }: ServiceContext,
  { id, deadline }: Order,
  now: Timestamp,
): Promise<Timestamp | undefined> {
  if (deadline === null) return undefined;
  const usedTimes = (await listOrderReminders(database, id)).map((reminder) => reminder.fireAt);
  return SUGGESTED_DAY_COUNTS.map((dayCount) => calculateDefaultFireAt(deadline, dayCount)).find(
    (fireAt) => fireAt > now && !usedTimes.includes(fireAt),
  );
}
