import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderSummary } from '../database/queries/orderLists';
import { countCalendarDays, toLocalTimestamp } from '../domain/dates';
import { isOverdue } from '../domain/deadlines';
import type { MinorUnits } from '../domain/entities';
import { useNow } from '../state/currentTime';
import { useFormatters } from '../state/settings';
import { ColorChip } from '../ui/Chip';
import { ListRow, type ListRowState } from '../ui/ListRow';
import { SplitRow, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme/tokens';
import { useLayout } from '../ui/theme/useLayout';

interface OrderRowProps extends ListRowState {
  order: OrderSummary;
  showsCustomer?: boolean;
  /** Shown in place of the total. */
  amount?: MinorUnits;
}

export function OrderRow(props: OrderRowProps): ReactElement {
  const { order, showsCustomer = true, amount = order.total, ...row } = props;
  const { formatMoney } = useFormatters();
  const { hasLargeText } = useLayout();
  const isLate = isOverdue(order, useNow());
  const customerName = showsCustomer ? order.customerName : null;
  const dateText = useOrderDateText(order, customerName === null);

  return (
    <ListRow {...row}>
      <VStack isFlexible gap="xs">
        <SplitRow
          minLeadingWidth="45%"
          leading={
            <Text weight="semibold" numberOfLines={1}>
              {order.title}
            </Text>
          }
          trailing={
            <Text weight="medium" isTabular>
              {formatMoney(amount)}
            </Text>
          }
        />
        <View style={[styles.details, hasLargeText && styles.stackedDetails]}>
          {customerName !== null && (
            <Text variant="callout" color="secondaryText" numberOfLines={1} style={styles.customer}>
              {customerName}
            </Text>
          )}
          {customerName !== null && !hasLargeText && (
            <Text aria-hidden variant="callout" color="secondaryText">
              ·
            </Text>
          )}
          <Text
            variant="callout"
            color={isLate ? 'danger' : 'secondaryText'}
            weight={isLate ? 'medium' : 'regular'}
            style={styles.date}
          >
            {dateText}
          </Text>
          <View style={!hasLargeText && styles.status}>
            <ColorChip label={order.statusName} color={order.statusColor} />
          </View>
        </View>
      </VStack>
    </ListRow>
  );
}

/** Returns the date that matters for the order now. `isLabelled` says which date it is. */
function useOrderDateText(order: OrderSummary, isLabelled: boolean): string {
  const { t } = useTranslation();
  const { formatShortDate, formatTime, formatWeekdayDate } = useFormatters();
  const now = useNow();
  const { deadline, shippedAt } = order;

  if (order.isFinished) {
    const date = formatShortDate(shippedAt ?? toLocalTimestamp(order.orderDate), now);
    if (!isLabelled) return date;
    return t(shippedAt === null ? 'orders.orderedOn' : 'orders.shippedOn', { date });
  }
  if (deadline === null) return t('orders.sections.noDeadline');

  const dayCount = countCalendarDays(now, deadline);
  if (isOverdue(order, now)) {
    return dayCount === 0
      ? t('orders.sections.overdue')
      : t('orders.daysLate', { count: -dayCount });
  }
  const date = dayCount === 0 ? formatTime(deadline) : formatWeekdayDate(deadline, now);
  return isLabelled ? t('orders.dueOn', { date }) : date;
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  stackedDetails: { flexDirection: 'column', alignItems: 'stretch' },
  // A long name gives way first: the date and the status say what to do next.
  customer: { flexShrink: 1 },
  date: { flexGrow: 1, flexShrink: 0 },
  status: { flexShrink: 0, maxWidth: '42%', marginStart: spacing.xs },
});
