import type { TFunction } from 'i18next';

import type { UpcomingReminder } from '../database/queries/reminders';
import { countCalendarDays } from '../domain/dates';
import type { Timestamp } from '../domain/entities';
import type { Formatters } from './formatters';

/** Returns `1 day before`, or `On the day` for 0. */
export function formatDaysBefore(t: TFunction, dayCount: number): string {
  if (dayCount < 0) return t('reminders.daysAfter', { count: -dayCount });
  return dayCount === 0 ? t('reminders.onTheDay') : t('reminders.daysBefore', { count: dayCount });
}

/** Describes a deadline reminder by its distance from the deadline. */
export function formatReminderOffset(
  t: TFunction,
  fireAt: Timestamp,
  deadline: Timestamp | null,
): string {
  return deadline === null
    ? t('reminders.reminder')
    : formatDaysBefore(t, countCalendarDays(fireAt, deadline));
}

/** The text is fixed when the notification is scheduled, so it is relative to `fireAt`. */
export function formatNotification(
  t: TFunction,
  formatters: Formatters,
  reminder: UpcomingReminder,
): { title: string; body: string } {
  const { kind, title, orderTitle, deadline, customerName, fireAt } = reminder;
  if (kind === 'custom') return { title, body: orderTitle ?? '' };
  const dueText = deadline === null ? null : formatDueText(t, formatters, deadline, fireAt);
  return { title: orderTitle ?? '', body: [dueText, customerName].filter(Boolean).join(' · ') };
}

function formatDueText(
  t: TFunction,
  formatters: Formatters,
  deadline: Timestamp,
  now: Timestamp,
): string {
  const time = formatters.formatTime(deadline);
  const dayCount = countCalendarDays(now, deadline);
  if (dayCount === 0) return t('reminders.dueToday', { time });
  if (dayCount === 1) return t('reminders.dueTomorrow', { time });
  return t('orders.dueOn', { date: formatters.formatDateTime(deadline, now) });
}
