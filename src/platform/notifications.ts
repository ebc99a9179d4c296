import type { Timestamp } from '../domain/entities';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface NotificationAccess {
  permission: NotificationPermission;
  /** `false` only on Android, where a notification can then arrive late. */
  allowsExactAlarms: boolean;
}

export interface ScheduledNotification {
  /** The id of the reminder. */
  id: string;
  fireAt: Timestamp;
  orderId: string | null;
  title: string;
  body: string;
}

export type NotificationTapListener = (tap: Pick<ScheduledNotification, 'orderId'>) => void;

/** Local notifications. */
export interface Notifications {
  getAccess(): Promise<NotificationAccess>;
  /** Shows the system's prompt, and resolves when it is answered. */
  requestPermission(): Promise<void>;
  /** Opens Android's settings page for exact alarms, and resolves on return to the app. */
  requestExactAlarms(): Promise<void>;
  listPending(): Promise<ScheduledNotification[]>;
  /** Replaces a pending notification with the same id. Rejects when `fireAt` has passed. */
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /**
   * Calls `listener` once for each tap. A tap from before the subscription, such as the one that
   * launched the app, is delivered at once. Returns the unsubscriber.
   */
  subscribeToTaps(listener: NotificationTapListener): () => void;
}
