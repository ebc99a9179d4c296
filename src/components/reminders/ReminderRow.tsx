import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Reminder } from '../../domain/entities';
import { getReminderState } from '../../domain/reminders';
import { useAppNavigation } from '../../navigation/routes';
import { useNow } from '../../state/currentTime';
import { useFormatters } from '../../state/settings';
import { Icon } from '../../ui/Icon';
import { RowButton } from '../../ui/Row';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useNotificationAccess } from './NotificationBanner';

const STATE_ICONS = { scheduled: Bell, fired: Check, cancelled: BellOff };

interface ReminderRowProps {
  reminder: Reminder;
  title: string;
  /** Follows the date and time. */
  detail?: string | null;
}

export function ReminderRow({ reminder, title, detail }: ReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const now = useNow();
  const state = getReminderState(reminder, now);
  const permission = useNotificationAccess()?.permission ?? 'granted';
  const isBlocked = permission !== 'granted' && state === 'scheduled';
  const time = formatDateTime(reminder.fireAt, now);
  const details = [state === 'cancelled' ? t('reminders.cancelled') : time, detail];

  return (
    <RowButton onPress={() => navigation.navigate('ReminderForm', { id: reminder.id })}>
      <Icon
        icon={isBlocked ? BellOff : STATE_ICONS[state]}
        color={state === 'scheduled' && !isBlocked ? 'accent' : 'secondaryText'}
      />
      <VStack isFlexible>
        <Text color={state === 'scheduled' ? 'text' : 'secondaryText'} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="callout" color="secondaryText" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {isBlocked && (
          <Text variant="footnote" color="danger">
            {t('reminders.notDelivered')}
          </Text>
        )}
      </VStack>
    </RowButton>
  );
}
