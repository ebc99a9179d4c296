import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LoadErrorBanner } from '../../../components/LoadErrorBanner';
import { OrderList } from '../../../components/OrderList';
import { useNewOrder } from '../../../components/useNewOrder';
import { getPeriod, shiftDate } from '../../../domain/calendarPeriods';
import { toCalendarDate, toLocalTimestamp } from '../../../domain/dates';
import { listCalendarDays } from '../../../services/calendar/listCalendarDays';
import { useNow } from '../../../state/currentTime';
import { useDatabaseQuery } from '../../../state/queries';
import { useFormatters } from '../../../state/settings';
import { TextButton } from '../../../ui/Button';
import { Card, CardContent } from '../../../ui/Card';
import { PagingButtons } from '../../../ui/PagingButtons';
import { Row } from '../../../ui/Row';
import { SectionHeader } from '../../../ui/Section';
import { HStack, VStack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme/tokens';
import { MonthGrid } from './MonthGrid';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatYearMonth } = useFormatters();
  const openNewOrder = useNewOrder();
  const now = useNow();
  const today = toCalendarDate(now);
  const [selectedDate, setSelectedDate] = useState(today);
  const { firstDate } = getPeriod('month', selectedDate);
  const query = useDatabaseQuery(['calendar', firstDate, now], (context) =>
    listCalendarDays(context, firstDate),
  );
  const days = query.data;
  const selectedDay = days?.find((day) => day.date === selectedDate);
  const isDayEmpty = selectedDay?.openCount === 0 && selectedDay.finishedCount === 0;

  const header = (
    <VStack gap="sm" style={styles.header}>
      <LoadErrorBanner query={query} />
      <Card>
        <CardContent style={styles.calendar}>
          <HStack style={styles.monthBar}>
            <Text role="heading" weight="semibold" style={styles.month}>
              {formatYearMonth(toLocalTimestamp(selectedDate))}
            </Text>
            {selectedDate !== today && (
              <TextButton
                label={t('orders.sections.today')}
                onPress={() => setSelectedDate(today)}
              />
            )}
            <PagingButtons
              unit="month"
              onPrevious={() => setSelectedDate(shiftDate(selectedDate, 'month', -1))}
              onNext={() => setSelectedDate(shiftDate(selectedDate, 'month', 1))}
            />
          </HStack>
          <MonthGrid
            days={days ?? []}
            today={today}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
        </CardContent>
      </Card>
      <SectionHeader
        title={formatWeekdayDate(toLocalTimestamp(selectedDate), now)}
        action={
          <TextButton
            icon={Plus}
            label={t('orders.add')}
            onPress={() => openNewOrder({ deadlineDate: selectedDate })}
          />
        }
      />
    </VStack>
  );
  const emptyDay = (
    <Card>
      <Row label={t('calendar.nothingDue')} labelColor="secondaryText" />
    </Card>
  );

  return (
    <OrderList
      filter={{ deadlineDate: selectedDate }}
      header={header}
      footer={isDayEmpty ? emptyDay : null}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  calendar: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  monthBar: { paddingStart: spacing.sm },
  month: { flex: 1 },
});
