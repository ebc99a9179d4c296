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
import { Figure } from '../ui/Figure';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { SplitRow, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface OrderRowProps extends ListRowProps {
  order: OrderSummary;
  showsCustomer?: boolean;
  /** A section header above the row says on which day the order is due. */
  isInDeadlineSection?: boolean;
  /** Shown in place of the total. */
  amount?: MinorUnits;
}

export function OrderRow(props: OrderRowProps): ReactElement {
  const {
    order,
    showsCustomer = true,
    isInDeadlineSection = false,
    amount = order.total,
    ...row
  } = props;
  const { formatMoney } = useFormatters();
  const isLate = isOverdue(order, useNow());
  const customerName = showsCustomer ? order.customerName : null;
  const dateText = useOrderDateText(order, {
    isLabelled: customerName === null,
    isInDeadlineSection,
  });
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
          trailing={<Figure weight="medium">{formatMoney(amount)}</Figure>}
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

interface DateTextOptions {
  /** The text says which of the order's dates it is. */
  isLabelled: boolean;
  isInDeadlineSection: boolean;
}

/** Returns the date that matters for the order now. */
function useOrderDateText(
  order: OrderSummary,
  { isLabelled, isInDeadlineSection }: DateTextOptions,
): string {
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
  if (dayCount === 0 && !isInDeadlineSection) {
    const time = formatTime(deadline);
    return isLabelled ? t('reminders.dueToday', { time }) : `${t('orders.sections.today')} ${time}`;
  }
  const date = dayCount === 0 ? formatTime(deadline) : formatWeekdayDate(deadline, now);
  return isLabelled ? t('orders.dueOn', { date }) : date;
}
