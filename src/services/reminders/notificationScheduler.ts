/** Keeps the system's pending notifications equal to the soonest reminders in the database. */
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { listUpcomingReminders, type UpcomingReminder } from '../../database/queries/reminders';
import type { TableName } from '../../database/schema';
import type { Timestamp } from '../../domain/entities';
import type { AppLifecycle } from '../../platform/appLifecycle';
import type { NotificationAccess, ScheduledNotification } from '../../platform/notifications';
import { createSerialTask } from '../serialTask';
import { refreshNotificationAccess, type NotificationContext } from './notificationAccess';

export type NotificationFormatter = (reminder: UpcomingReminder) => { title: string; body: string };

/** iOS keeps 64 pending notifications and drops the rest. */
const PENDING_RANGE = { offset: 0, limit: 60 };

/** `orderListings` changes with an order, its status and its customer. */
const OBSERVED_TABLES: readonly TableName[] = ['reminders', 'orderListings', 'localValues'];

/** Reconciles at once, on return to the foreground and after writes. Returns the stop function. */
export function startNotificationScheduler(
  context: NotificationContext & { appLifecycle: AppLifecycle },
  formatNotification: NotificationFormatter,
): () => void {
  let previousAccess: NotificationAccess | undefined;
  const requestReconciliation = createSerialTask(async () => {
    const access = await refreshNotificationAccess(context);
    await reconcileNotifications(context, formatNotification, {
      canSchedule: access.permission === 'granted',
      // Android still lists the alarms that a force stop dropped, and an alarm that was set before
      // exact alarms were allowed stays inexact.
      shouldReplaceAll: !isEqual(access, previousAccess),
    });
    previousAccess = access;
  }, context.errorLog);

  const unsubscribeFromForeground =
    context.appLifecycle.subscribeToForeground(requestReconciliation);
  const unsubscribeFromChanges = context.changeFeed.subscribe((changedTables) => {
    if (OBSERVED_TABLES.some((tableName) => changedTables.has(tableName))) requestReconciliation();
  });
  requestReconciliation();

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromChanges();
  };
}

async function reconcileNotifications(
  context: NotificationContext,
  formatNotification: NotificationFormatter,
  { canSchedule, shouldReplaceAll }: { canSchedule: boolean; shouldReplaceAll: boolean },
): Promise<void> {
  const { database, notifications, errorLog } = context;
  const pendingNotifications = await notifications.listPending();
  const now = context.clock.now();
  const reminders = await listUpcomingReminders(database, now, PENDING_RANGE);
  const delayedIds = await findDelayedIds(context, pendingNotifications, now);

  const keptIds = new Set([...reminders.map((reminder) => reminder.id), ...delayedIds]);
  for (const { id } of pendingNotifications) {
    if (!keptIds.has(id)) await notifications.cancel(id);
  }

  for (const reminder of reminders) {
    const { id, fireAt, orderId } = reminder;
    const notification = { id, fireAt, orderId, ...formatNotification(reminder) };
    const pendingNotification = pendingNotifications.find((pending) => pending.id === id);
    const isCurrent = isEqual(pendingNotification, notification);
    if (canSchedule && (shouldReplaceAll || !isCurrent)) {
      // One refusal, as for a time that has just passed, must not hold back the later reminders.
      await notifications.schedule(notification).catch((error) => errorLog.logError(error));
    } else if (pendingNotification && !isCurrent) {
      await notifications.cancel(id);
    }
  }
}

/** Returns the notifications that are due and still valid: an inexact alarm is delivered late. */
async function findDelayedIds(
  { database }: NotificationContext,
  pendingNotifications: readonly ScheduledNotification[],
  now: Timestamp,
): Promise<string[]> {
  const dueNotifications = pendingNotifications.filter((pending) => pending.fireAt <= now);
  if (dueNotifications.length === 0) return [];
  const earliestFireAt = Math.min(...dueNotifications.map((due) => due.fireAt));
  const reminders = await listUpcomingReminders(database, earliestFireAt - 1, PENDING_RANGE);
  return reminders
    .filter(({ id, fireAt }) =>
      dueNotifications.some((due) => due.id === id && due.fireAt === fireAt),
    )
    .map((reminder) => reminder.id);
}
