import { range } from 'es-toolkit/math/range';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '../../components/PagedList';
import { NotificationBanner } from '../../components/reminders/NotificationBanner';
import { ReminderRow } from '../../components/reminders/ReminderRow';
import { useNewReminder } from '../../components/reminders/useNewReminder';
import { useAction } from '../../components/useAction';
import { listUpcomingReminders } from '../../database/queries/reminders';
import { calculateDefaultFireAt } from '../../domain/reminders';
import { MAX_REMINDER_DAYS } from '../../domain/settings';
import { formatDaysBefore, formatReminderOffset } from '../../i18n/reminderText';
import { saveReminderSettings } from '../../services/settings/settings';
import { useAppContext } from '../../state/appContext';
import { useNow } from '../../state/currentTime';
import { usePagedQuery } from '../../state/queries';
import { useFormatters, useSettings } from '../../state/settings';
import { Card } from '../../ui/Card';
import { PickerRow } from '../../ui/fields/PickerRow';
import { ActionRow, Row, SwitchRow } from '../../ui/Row';
import { Section, SectionHeader } from '../../ui/Section';
import { VStack } from '../../ui/Stack';
import { spacing } from '../../ui/theme/tokens';

const DAY_COUNTS = [...range(8), 10, 14, 21, MAX_REMINDER_DAYS];

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const openNewReminder = useNewReminder();
  const now = useNow();
  const query = usePagedQuery(['upcomingReminders'], ({ database, clock }, pageRange) =>
    listUpcomingReminders(database, clock.now(), pageRange),
  );
  const upcomingQuery = { ...query, data: query.data?.filter(({ fireAt }) => fireAt > now) };
  const hasReminders = Boolean(upcomingQuery.data?.length);

  const header = (
    <VStack gap="md" style={styles.header}>
      {hasReminders && <NotificationBanner />}
      <DefaultReminderSettings />
      <Card>
        <ActionRow
          icon={CirclePlus}
          label={t('reminders.newCustom')}
          onPress={() => openNewReminder()}
        />
      </Card>
      <SectionHeader title={t('reminders.upcoming')} />
    </VStack>
  );
  const emptyRow = (
    <Card>
      <Row
        label={t('reminders.noneUpcoming')}
        labelColor="secondaryText"
        description={t('reminders.noneUpcomingHint')}
      />
    </Card>
  );

  return (
    <PagedList
      query={upcomingQuery}
      header={header}
      footer={hasReminders ? null : emptyRow}
      renderItem={(reminder) =>
        reminder.kind === 'custom' ? (
          <ReminderRow reminder={reminder} title={reminder.title} detail={reminder.orderTitle} />
        ) : (
          <ReminderRow
            reminder={reminder}
            title={reminder.orderTitle ?? ''}
            detail={formatReminderOffset(t, reminder.fireAt, reminder.deadline)}
          />
        )
      }
    />
  );
}

function DefaultReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { remindersOn, defaultReminderDays } = useSettings();
  const { formatTime } = useFormatters();
  const { runAction } = useAction();
  const time = formatTime(calculateDefaultFireAt(useNow(), 0));
  const dayCounts = [...new Set([...DAY_COUNTS, defaultReminderDays])].sort(
    (left, right) => left - right,
  );

  return (
    <Section footer={t('reminders.defaultHint', { time })}>
      <Card>
        <SwitchRow
          label={t('reminders.defaultOn')}
          isOn={remindersOn}
          onChange={(isOn) => runAction(() => saveReminderSettings(context, { remindersOn: isOn }))}
        />
        {remindersOn && (
          <PickerRow
            title={t('reminders.when')}
            choices={dayCounts.map((value) => ({ value, label: formatDaysBefore(t, value) }))}
            selectedValue={defaultReminderDays}
            onSelect={(dayCount) =>
              runAction(() => saveReminderSettings(context, { defaultReminderDays: dayCount }))
            }
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: spacing.xs } });
