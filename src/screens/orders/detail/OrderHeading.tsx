import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderDetail } from '../../../database/queries/orders';
import { countCalendarDays, toLocalTimestamp } from '../../../domain/dates';
import { isOverdue } from '../../../domain/deadlines';
import type { Timestamp } from '../../../domain/entities';
import { useNow } from '../../../state/currentTime';
import { useFormatters } from '../../../state/settings';
import { ColorChipButton } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { HStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { useStatusChange } from '../useStatusChange';

export function OrderHeading({ detail: { order, status } }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatWeekdayDate } = useFormatters();
  const { pickStatus } = useStatusChange();
  const now = useNow();
  const { deadline, shippedAt } = order;
  const pastDates = [
    t('orders.orderedOn', { date: formatShortDate(toLocalTimestamp(order.orderDate), now) }),
    status.isFinished &&
      deadline !== null &&
      t('orders.dueOn', { date: formatShortDate(deadline, now) }),
  ];

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title" selectable>
        {order.title}
      </Text>
      <Text variant="callout" color="secondaryText">
        {pastDates.filter(Boolean).join(' · ')}
      </Text>
      <HStack style={styles.state}>
        <ColorChipButton
          label={status.name}
          color={status.color}
          accessibilityLabel={`${t('orders.fields.status')}: ${status.name}`}
          onPress={() => pickStatus({ orderIds: [order.id], currentStatusId: status.id })}
        />
        {!status.isFinished && deadline !== null && <OpenDeadline deadline={deadline} />}
        {shippedAt !== null && (
          <DateNote
            icon={Truck}
            text={t('orders.shippedOn', { date: formatWeekdayDate(shippedAt, now) })}
          />
        )}
      </HStack>
    </View>
  );
}

function OpenDeadline({ deadline }: { deadline: Timestamp }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatWeekdayDate } = useFormatters();
  const now = useNow();
  const dayCount = countCalendarDays(now, deadline);
  const isLate = isOverdue({ deadline, isFinished: false }, now);

  if (dayCount === 0) {
    const text = t('reminders.dueToday', { time: formatTime(deadline) });
    return (
      <DateNote
        icon={CalendarClock}
        text={text}
        remark={isLate ? t('orders.sections.overdue') : undefined}
        isLate={isLate}
      />
    );
  }
  return (
    <DateNote
      icon={CalendarClock}
      text={t('orders.dueOn', { date: formatWeekdayDate(deadline, now) })}
      remark={t(isLate ? 'orders.daysLate' : 'orders.inDays', { count: Math.abs(dayCount) })}
      isLate={isLate}
    />
  );
}

interface DateNoteProps {
  icon: LucideIcon;
  text: string;
  remark?: string;
  isLate?: boolean;
}

function DateNote({ icon, text, remark, isLate }: DateNoteProps): ReactElement {
  const secondaryColor = isLate ? 'danger' : 'secondaryText';
  return (
    <HStack style={styles.note}>
      <Icon icon={icon} color={secondaryColor} size={16} />
      <Text
        variant="callout"
        weight="medium"
        color={isLate ? 'danger' : 'text'}
        style={styles.noteText}
      >
        {text}
        {remark !== undefined && (
          <Text variant="callout" color={secondaryColor}>{` · ${remark}`}</Text>
        )}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.xs },
  state: { flexWrap: 'wrap', columnGap: 10, marginTop: spacing.xs },
  note: { gap: 5, maxWidth: '100%' },
  noteText: { flexShrink: 1 },
});
