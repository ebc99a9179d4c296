import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMonthWeeks } from '../../../domain/calendarPeriods';
import { toLocalTimestamp } from '../../../domain/dates';
import type { CalendarDate } from '../../../domain/entities';
import type { CalendarDay } from '../../../services/calendar/listCalendarDays';
import { useAppContext } from '../../../state/appContext';
import { useFormatters } from '../../../state/settings';
import { HStack } from '../../../ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '../../../ui/Text';
import { useColors, type ColorName } from '../../../ui/theme/colors';
import { radii, spacing } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

const MAX_DOT_COUNT = 4;

interface MonthGridProps {
  days: readonly CalendarDay[];
  today: CalendarDate;
  /** Its month is the one shown. */
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function MonthGrid({ days, today, selectedDate, onSelect }: MonthGridProps): ReactElement {
  const { locale } = useAppContext();
  const { formatWeekday } = useFormatters();
  const weeks = listMonthWeeks(selectedDate, locale.firstWeekday);
  // A month's second row always has all seven days.
  const fullWeek = (weeks[1] ?? []).filter((date) => date !== null);

  return (
    <View>
      <HStack aria-hidden style={styles.weekdays}>
        {fullWeek.map((date) => (
          <Text
            key={date}
            variant="caption"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={1}
            style={styles.cell}
          >
            {formatWeekday(toLocalTimestamp(date))}
          </Text>
        ))}
      </HStack>
      {weeks.map((week, weekIndex) => (
        <HStack key={weekIndex}>
          {week.map((date, index) =>
            date === null ? (
              <View key={index} style={styles.cell} />
            ) : (
              <DayCell
                key={date}
                day={
                  days.find((day) => day.date === date) ?? {
                    date,
                    openCount: 0,
                    overdueCount: 0,
                    finishedCount: 0,
                  }
                }
                isToday={date === today}
                isSelected={date === selectedDate}
                onPress={() => onSelect(date)}
              />
            ),
          )}
        </HStack>
      ))}
    </View>
  );
}

interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayCell({ day, isToday, isSelected, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatCalendarDate } = useFormatters();
  const orderCount = day.openCount + day.finishedCount;
  const label = [
    formatCalendarDate(day.date),
    orderCount > 0 && t('common.orderCount', { count: orderCount }),
    day.overdueCount > 0 && t('orders.sections.overdue'),
  ];
  const unselectedColor = isToday ? 'accent' : 'text';

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, styles.day]}
    >
      <View
        style={[
          styles.number,
          isToday && { backgroundColor: colors.accentFill },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        <Text
          color={isSelected ? 'onAccent' : unselectedColor}
          weight={isToday || isSelected ? 'semibold' : 'regular'}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {Number(day.date.slice(-2))}
        </Text>
      </View>
      <HStack style={styles.dots}>
        {range(Math.min(orderCount, MAX_DOT_COUNT)).map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              { backgroundColor: colors[getDotColor(day, index)] },
              index >= day.openCount && styles.finishedDot,
            ]}
          />
        ))}
      </HStack>
    </Touchable>
  );
}

/** The dots stand for the day's overdue, other open and finished orders, in that order. */
function getDotColor({ overdueCount, openCount }: CalendarDay, dotIndex: number): ColorName {
  if (dotIndex < overdueCount) return 'danger';
  return dotIndex < openCount ? 'accent' : 'secondaryText';
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: spacing.xs },
  cell: { flex: 1 },
  day: { alignItems: 'center', gap: 1, paddingBottom: spacing.sm },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderRadius: radii.round,
  },
  dots: { gap: 2, height: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  finishedDot: { opacity: 0.45 },
});
