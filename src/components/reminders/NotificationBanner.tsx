import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationAccess } from '../../platform/notifications';
import {
  readNotificationAccess,
  requestExactAlarms,
  requestNotificationPermission,
} from '../../services/reminders/notificationAccess';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { Banner } from '../../ui/Banner';
import { useAction } from '../useAction';

export function useNotificationAccess(): NotificationAccess | undefined {
  return useDatabaseQuery(['notificationAccess'], ({ database }) =>
    readNotificationAccess(database),
  ).data;
}

/** Says what keeps upcoming reminders from being delivered on time, and leads to the remedy. */
export function NotificationBanner(): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const { runAction } = useAction();
  const access = useNotificationAccess();
  if (!access || (access.permission === 'granted' && access.allowsExactAlarms)) return null;

  // Reminders that arrive by sync or import exist before this device has been asked.
  const remedies = {
    undetermined: () => requestNotificationPermission(context),
    denied: () => context.links.openAppSettings(),
    granted: () => requestExactAlarms(context),
  };
  return (
    <Banner
      tone={access.permission === 'denied' ? 'danger' : 'info'}
      icon={BellOff}
      message={t(`reminders.access.${access.permission}`)}
      action={{
        label: t(access.permission === 'undetermined' ? 'reminders.allow' : 'common.openSettings'),
        onPress: () => runAction(remedies[access.permission]),
      }}
    />
  );
}
