/**
 * What the system allows notifications to do. The system announces no change, so the last answer is
 * stored on this device: screens and the notification scheduler then follow it like any other write.
 */
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod';

import { readLocalValue } from '../../database/queries/settings';
import type { Database } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { NotificationAccess, Notifications } from '../../platform/notifications';
import type { ServiceContext } from '../serviceContext';

export type NotificationContext = ServiceContext & { notifications: Notifications };

const ACCESS_KEY = 'notificationAccess';

const INITIAL_ACCESS: NotificationAccess = { permission: 'undetermined', allowsExactAlarms: true };

const accessSchema = z.object({
  permission: z.enum(['undetermined', 'granted', 'denied']),
  allowsExactAlarms: z.boolean(),
});

/** `startNotificationScheduler` keeps the result current. */
export async function readNotificationAccess(database: Database): Promise<NotificationAccess> {
  return (await readLocalValue(database, ACCESS_KEY, accessSchema)) ?? INITIAL_ACCESS;
}

export async function refreshNotificationAccess(
  context: NotificationContext,
): Promise<NotificationAccess> {
  const access = await context.notifications.getAccess();
  if (!isEqual(access, await readNotificationAccess(context.database))) {
    await runWrite(context, (writer) => writer.saveLocalValue(ACCESS_KEY, access));
  }
  return access;
}

/** Call it after a reminder is saved. It prompts only while the permission is undetermined. */
export async function requestNotificationPermission(
  context: NotificationContext,
): Promise<NotificationAccess> {
  const { permission } = await context.notifications.getAccess();
  if (permission === 'undetermined') await context.notifications.requestPermission();
  return refreshNotificationAccess(context);
}

/** Opens Android's settings page for exact alarms, and resolves when the maker returns. */
export async function requestExactAlarms(
  context: NotificationContext,
): Promise<NotificationAccess> {
  await context.notifications.requestExactAlarms();
  return refreshNotificationAccess(context);
}
