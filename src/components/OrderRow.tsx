import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../database/queries/orderLists';
import { countCalendarDays, toLocalTimestamp } from '../domain/dates';
import { isOverdue } from '../domain/deadlines';
import type { MinorUnits } from '../domain/entities';
import { useNow } from '../state/currentTime';
import { useFormatters } from '../state/settings';
import { ColorChip } from '../ui/Chip';
import { DottedLine } from '../ui/DottedLine';
import { ListRow, type ListRowState } from '../ui/ListRow';
import { SplitRow, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface OrderRowProps extends ListRowState {
  order: OrderSummary;
  showsCustomer?: boolean;
  /** Shown in place of the total. */
  amount?: MinorUnits;
}

export function OrderRow(props: OrderRowProps): ReactElement {
  const { order, showsCustomer = true, amount = order.total, ...row } = props;
  const { formatMoney } = useFormatters();
  const isLate = isOverdue(order, useNow());
  const customerName = showsCustomer ? order.customerName : null;
  const dateText = useOrderDateText(order, customerName === null);
  const date = (
    <Text
      variant="callout"
      color={isLate ? 'danger' : 'secondaryText'}
      weight={isLate ? 'medium' : 'regular'}
    >
      {dateText}
    </Text>
  );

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
        <SplitRow
          minLeadingWidth="45%"
          leading={
            customerName === null ? date : <DottedLine prefix={customerName}>{date}</DottedLine>
          }
          trailing={<ColorChip label={order.statusName} color={order.statusColor} />}
        />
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
