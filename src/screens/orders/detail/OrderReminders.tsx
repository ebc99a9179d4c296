import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadErrorBanner } from '../../../components/LoadErrorBanner';
import { NotificationBanner } from '../../../components/reminders/NotificationBanner';
import { ReminderRow } from '../../../components/reminders/ReminderRow';
import { useNewReminder } from '../../../components/reminders/useNewReminder';
import type { OrderDetail } from '../../../database/queries/orders';
import { listOrderReminders } from '../../../database/queries/reminders';
import { isPermanentlyCancelled, isUpcoming } from '../../../domain/reminders';
import { formatReminderOffset } from '../../../i18n/reminderText';
import { useAppNavigation } from '../../../navigation/routes';
import { useNow } from '../../../state/currentTime';
import { useDatabaseQuery } from '../../../state/queries';
import { TextButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { HStack, VStack } from '../../../ui/Stack';

export function OrderReminders({
  detail: { order, status },
}: {
  detail: OrderDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openNewReminder = useNewReminder();
  const now = useNow();
  const query = useDatabaseQuery(['orderReminders', order.id], ({ database }) =>
    listOrderReminders(database, order.id),
  );
  const reminders = query.data?.filter((reminder) => !isPermanentlyCancelled(reminder, now));
  if (query.isError) return <LoadErrorBanner query={query} />;
  if (!reminders || (status.isFinished && reminders.length === 0)) return null;

  return (
    <Section
      title={t('reminders.title')}
      action={
        <HStack gap="md">
          <TextButton
            label={t('reminders.showAll')}
            accessibilityLabel={t('reminders.showAllLabel')}
            onPress={() => navigation.navigate('Reminders')}
          />
          {!status.isFinished && (
            <TextButton
              label={t('common.add')}
              accessibilityLabel={t('reminders.add')}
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
