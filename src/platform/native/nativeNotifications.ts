import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationPermission, Notifications } from '../notifications';

const CHANNEL_ID = 'reminders';

/** iOS returns a date trigger as an interval, so `fireAt` is stored in the notification's data. */
const dataSchema = z
  .object({ fireAt: z.number(), orderId: z.string().optional() })
  .catch({ fireAt: 0 });

/** `channelName` is the name under which Android's settings list the reminders. */
export function createNativeNotifications(channelName: string): Notifications {
  // Without a handler, a notification that is due while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getAccess() {
      const permissions = await ExpoNotifications.getPermissionsAsync();
      const exactAlarms = await ExpoNotifications.getExactAlarmPermissionsAsync();
      const isChannelBlocked = await ensureChannel(channelName);
      return {
        permission: isChannelBlocked ? 'denied' : toPermission(permissions),
        allowsExactAlarms: exactAlarms.granted,
      };
    },

    async requestPermission() {
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
    },

    async requestExactAlarms() {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },

    async listPending() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => {
        const { fireAt, orderId = null } = dataSchema.parse(content.data);
        const { title, body } = content;
        return { id: identifier, fireAt, orderId, title: title ?? '', body: body ?? '' };
      });
    },

    async schedule({ id, fireAt, orderId, title, body }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        // iOS stores the data as a property list, which cannot hold null.
        content: { title, body, sound: true, data: orderId ? { fireAt, orderId } : { fireAt } },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),

    subscribeToTaps(listener) {
      function deliverTap({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        const { orderId = null } = dataSchema.parse(notification.request.content.data);
        listener({ orderId });
      }
      const subscription = ExpoNotifications.addNotificationResponseReceivedListener(deliverTap);
      const earlierResponse = ExpoNotifications.getLastNotificationResponse();
      if (earlierResponse) deliverTap(earlierResponse);
      return () => subscription.remove();
    },
  };
}

/**
 * Creates Android's channel, which must exist before the prompt and the first notification.
 * Returns whether the maker has turned the channel off.
 */
async function ensureChannel(name: string): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const { HIGH, NONE } = ExpoNotifications.AndroidImportance;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance: HIGH });
  const channel = await ExpoNotifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === NONE;
}

/** Android 13 reports `denied` before it has ever asked; `canAskAgain` tells the two apart. */
function toPermission({
  status,
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === ExpoNotifications.PermissionStatus.GRANTED) return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}
