import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { ReminderRow } from '../../../components/reminders/ReminderRow';
import { useNewReminder } from '../../../components/reminders/useNewReminder';
import { isPermanentlyCancelled, isUpcoming } from '../../../domain/reminders';
import { formatReminderOffset } from '../../../i18n/reminderText';
import { useAppNavigation } from '../../../navigation/routes';
import { useNow } from '../../../state/currentTime';
import { TextButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { HStack, VStack } from '../../../ui/Stack';
import type { OrderContent } from './loadOrderContent';

export function OrderReminders(
  props: Pick<OrderContent, 'detail' | 'reminders'>,
): ReactElement | null {
  const { order, status } = props.detail;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openNewReminder = useNewReminder();
  const now = useNow();
  const reminders = props.reminders.filter((reminder) => !isPermanentlyCancelled(reminder, now));
  if (status.isFinished && reminders.length === 0) return null;

  return (
    <Section
      title={t('reminders.title')}
      action={
        <HStack gap="xl">
          <TextButton
            label={t('reminders.showAll')}
            accessibilityLabel={t('reminders.showAllLabel')}
            alignment="flex-end"
            onPress={() => navigation.navigate('Reminders')}
          />
          {!status.isFinished && (
            <TextButton
              label={t('common.add')}
              accessibilityLabel={t('reminders.add')}
              alignment="flex-end"
              onPress={() => openNewReminder(order.id)}
            />
          )}
        </HStack>
      }
    >
      <VStack gap="sm">
        <Card>
          {reminders.length === 0 && <Row label={t('reminders.none')} labelColor="secondaryText" />}
          {reminders.map((reminder) => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              title={reminder.title || formatReminderOffset(t, reminder.fireAt, order.deadline)}
            />
          ))}
        </Card>
        {reminders.some((reminder) => isUpcoming(reminder, now)) && <NotificationBanner />}
      </VStack>
    </Section>
  );
}
