/** The adapters that are one call to the system each. */
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Alert, AppState, Linking } from 'react-native';

import type { AppLifecycle } from '../appLifecycle';
import type { Clipboard } from '../clipboard';
import type { Dialogs } from '../dialogs';
import type { Haptics } from '../haptics';
import type { Links } from '../links';

export const systemAppLifecycle: AppLifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

export const systemClipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const systemDialogs: Dialogs = {
  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};

export const systemHaptics: Haptics = {
  playFeedback(kind) {
    if (kind === 'selection') void selectionAsync();
    else if (kind === 'success') void notificationAsync(NotificationFeedbackType.Success);
    else void notificationAsync(NotificationFeedbackType.Error);
  },
};

export const systemLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
