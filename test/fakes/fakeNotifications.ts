import type { Clock } from '../../src/platform/clock';
import type {
  NotificationAccess,
  NotificationPermission,
  Notifications,
  NotificationTapListener,
  ScheduledNotification,
} from '../../src/platform/notifications';

const IOS_PENDING_LIMIT = 64;

/** Delivers by `clock`, and has the limits of iOS. */
export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** What the maker answers to the system's prompt. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  /** While `false`, a due notification stays pending, as a delayed Android alarm does. */
  allowsExactAlarms = true;

  private pendingNotifications: ScheduledNotification[] = [];
  private readonly deliveredNotifications: ScheduledNotification[] = [];
  private readonly tapListeners = new Set<NotificationTapListener>();
  private unhandledTap: { orderId: string | null } | null = null;

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  async getAccess(): Promise<NotificationAccess> {
    return { permission: this.permission, allowsExactAlarms: this.allowsExactAlarms };
  }

  async requestPermission(): Promise<void> {
    if (this.permission !== 'undetermined') return;
    this.promptCount += 1;
    this.permission = this.promptAnswer;
  }

  async requestExactAlarms(): Promise<void> {
    this.allowsExactAlarms = true;
  }

  async listPending(): Promise<ScheduledNotification[]> {
    this.deliverDueNotifications();
    return [...this.pendingNotifications];
  }

  async schedule(notification: ScheduledNotification): Promise<void> {
    const { id, fireAt } = notification;
    if (this.permission !== 'granted') throw new Error(`permission is ${this.permission}`);
    if (fireAt <= this.clock.now()) throw new RangeError(`fireAt ${fireAt} has passed`);
    this.removePending(id);
    this.pendingNotifications = [...this.pendingNotifications, notification]
      .sort((left, right) => left.fireAt - right.fireAt)
      .slice(0, IOS_PENDING_LIMIT);
  }

  async cancel(id: string): Promise<void> {
    this.removePending(id);
  }

  subscribeToTaps(listener: NotificationTapListener): () => void {
    this.tapListeners.add(listener);
    if (this.unhandledTap) listener(this.unhandledTap);
    this.unhandledTap = null;
    return () => this.tapListeners.delete(listener);
  }

  /** Returns the notifications that have been shown, oldest first. */
  listDelivered(): ScheduledNotification[] {
    this.deliverDueNotifications();
    return [...this.deliveredNotifications];
  }

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification({ orderId }: Pick<ScheduledNotification, 'orderId'>): void {
    if (this.tapListeners.size === 0) this.unhandledTap = { orderId };
    for (const listener of this.tapListeners) listener({ orderId });
  }

  private removePending(id: string): void {
    this.deliverDueNotifications();
    this.pendingNotifications = this.pendingNotifications.filter((pending) => pending.id !== id);
  }

  private deliverDueNotifications(): void {
    if (!this.allowsExactAlarms) return;
    const now = this.clock.now();
    const dueNotifications = this.pendingNotifications.filter(({ fireAt }) => fireAt <= now);
    if (this.permission === 'granted') this.deliveredNotifications.push(...dueNotifications);
    this.pendingNotifications = this.pendingNotifications.filter(({ fireAt }) => fireAt > now);
  }
}
