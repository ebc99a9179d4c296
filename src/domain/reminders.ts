/**
 * Reminder times, limits and states. A stored reminder is in one of these conditions:
 *
 * | `state`   | `fireAt` | Meaning                                                              |
 * | scheduled | future   | Upcoming. Only these count towards the limits.                       |
 * | scheduled | past     | Fired.                                                               |
 * | cancelled | future   | Its order is finished or deleted. It returns when the order reopens. |
 * | cancelled | past     | Cancelled permanently.                                               |
 *
 * A reminder that the maker removed has `deletedAt`, and no rule here applies to it.
 */
import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { DateTime } from 'luxon';
import { z } from 'zod';

import { countCalendarDays } from './dates';
import type { Reminder, Timestamp } from './entities';
import { idSchema, nameSchema, timestampSchema } from './fieldSchemas';

const DEFAULT_REMINDER_HOUR = 9;
export const MAX_REMINDERS_PER_ORDER = 10;
const FREE_REMINDERS_PER_ORDER = 1;

/** A deadline reminder has no title of its own: it is shown with its order's current title. */
export const reminderInputSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('deadline'), orderId: idSchema, fireAt: timestampSchema }),
  z.object({
    kind: z.literal('custom'),
    title: nameSchema,
    orderId: idSchema.nullable(),
    fireAt: timestampSchema,
  }),
]);

export type ReminderInput = z.infer<typeof reminderInputSchema>;

export type ReminderState = Reminder['state'] | 'fired';

/** The limit that prevents another reminder. With Pro, only `reminderLimitReached` applies. */
export type ReminderLimit =
  'customReminderNeedsPro' | 'freeReminderLimitReached' | 'reminderLimitReached';

/** What the reminders of an order depend on. */
export interface OrderSchedule {
  /** Neither finished nor deleted. */
  isOpen: boolean;
  deadline: Timestamp | null;
  previousDeadline: Timestamp | null;
}

type ReminderTiming = Pick<Reminder, 'state' | 'fireAt'>;

/** Every device derives the same id, so an order's default reminder cannot exist twice. */
export function getDefaultReminderId(orderId: string): string {
  return `${orderId}-reminder`;
}

export function calculateDefaultFireAt(deadline: Timestamp, dayCount: number): Timestamp {
  return DateTime.fromMillis(deadline)
    .minus({ days: dayCount })
    .startOf('day')
    .set({ hour: DEFAULT_REMINDER_HOUR })
    .toMillis();
}

export function getReminderState(reminder: ReminderTiming, now: Timestamp): ReminderState {
  return reminder.state === 'scheduled' && reminder.fireAt <= now ? 'fired' : reminder.state;
}

export function isUpcoming(reminder: ReminderTiming, now: Timestamp): boolean {
  return getReminderState(reminder, now) === 'scheduled';
}

export function isPermanentlyCancelled(reminder: ReminderTiming, now: Timestamp): boolean {
  return reminder.state === 'cancelled' && reminder.fireAt <= now;
}

/** `upcomingCount` is the number of upcoming reminders of the order; 0 when there is no order. */
export function findReminderLimit(
  kind: Reminder['kind'],
  upcomingCount: number,
  isPro: boolean,
): ReminderLimit | null {
  if (upcomingCount >= MAX_REMINDERS_PER_ORDER) return 'reminderLimitReached';
  if (isPro) return null;
  if (kind === 'custom') return 'customReminderNeedsPro';
  return upcomingCount >= FREE_REMINDERS_PER_ORDER ? 'freeReminderLimitReached' : null;
}

/** Returns the reminders of one order as they must be after a change to the order. */
export function applyOrderSchedule(
  reminders: readonly Reminder[],
  schedule: OrderSchedule,
  isPro: boolean,
  now: Timestamp,
): Reminder[] {
  const [upcomingReminders, inactiveReminders] = partition(
    reminders.filter((reminder) => !isPermanentlyCancelled(reminder, now)),
    (reminder) => isUpcoming(reminder, now),
  );
  const shiftReminder = (reminder: Reminder): Reminder =>
    shiftWithDeadline(reminder, schedule, now);

  if (!schedule.isOpen) {
    return [...upcomingReminders, ...inactiveReminders]
      .map(shiftReminder)
      .map((reminder) => (reminder.fireAt > now ? { ...reminder, state: 'cancelled' } : reminder));
  }

  // Reminders that were upcoming already stay, even past the limits of a lapsed entitlement.
  const updatedReminders = upcomingReminders.map(shiftReminder);
  for (const reminder of sortBy(inactiveReminders.map(shiftReminder), ['fireAt'])) {
    const upcomingCount = updatedReminders.filter((other) => isUpcoming(other, now)).length;
    if (reminder.fireAt <= now) {
      updatedReminders.push(reminder);
    } else if (findReminderLimit(reminder.kind, upcomingCount, isPro) === null) {
      updatedReminders.push({ ...reminder, state: 'scheduled' });
    } else {
      updatedReminders.push(cancelPermanently(reminder, now));
    }
  }
  return updatedReminders;
}

/** A deadline reminder keeps its day offset from the deadline, and its local time of day. */
function shiftWithDeadline(reminder: Reminder, schedule: OrderSchedule, now: Timestamp): Reminder {
  const { deadline, previousDeadline } = schedule;
  if (reminder.kind !== 'deadline' || previousDeadline === null || deadline === previousDeadline) {
    return reminder;
  }
  if (deadline === null) return cancelPermanently(reminder, now);

  const dayOffset = countCalendarDays(previousDeadline, deadline);
  if (dayOffset === 0) return reminder;
  const fireAt = DateTime.fromMillis(reminder.fireAt).plus({ days: dayOffset }).toMillis();
  return fireAt > now ? { ...reminder, fireAt } : cancelPermanently({ ...reminder, fireAt }, now);
}

function cancelPermanently(reminder: Reminder, now: Timestamp): Reminder {
  return { ...reminder, state: 'cancelled', fireAt: Math.min(reminder.fireAt, now) };
}
