import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarPeriod, PeriodUnit } from '../../domain/calendarPeriods';
import { toLocalTimestamp } from '../../domain/dates';
import type { SalesComparison, SalesReport } from '../../services/sales/getSalesReport';
import { useFormatters } from '../../state/settings';
import { Icon } from '../../ui/Icon';
import { PagingButtons } from '../../ui/PagingButtons';
import { HStack } from '../../ui/Stack';
import { LIMITED_FONT_SCALE, Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

/** Longer totals take a smaller size, so that they stay on one line of a small phone. */
const MAX_LARGE_TOTAL_LENGTH = 12;

interface SalesHeadlineProps {
  report: SalesReport;
  onChangePeriod: (period: CalendarPeriod) => void;
}

export function SalesHeadline({ report, onChangePeriod }: SalesHeadlineProps): ReactElement {
  const { formatMoney, formatYear, formatYearMonth } = useFormatters();
  const { period, previousPeriod, nextPeriod, comparison } = report;
  const start = toLocalTimestamp(period.firstDate);
  const total = formatMoney(report.total);

  return (
    <View>
      <HStack style={styles.periodBar}>
        <Text
          role="heading"
          variant="callout"
          weight="medium"
          color="secondaryText"
          style={styles.text}
        >
          {period.unit === 'year' ? formatYear(start) : formatYearMonth(start)}
        </Text>
        <PagingButtons
          unit={period.unit}
          onPrevious={previousPeriod ? () => onChangePeriod(previousPeriod) : undefined}
          onNext={nextPeriod ? () => onChangePeriod(nextPeriod) : undefined}
        />
      </HStack>
      <Text
        variant={total.length > MAX_LARGE_TOTAL_LENGTH ? 'heading' : 'largeTitle'}
        weight="bold"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        isTabular
      >
        {total}
      </Text>
      {comparison && <Comparison comparison={comparison} unit={period.unit} />}
    </View>
  );
}

function Comparison({
  comparison,
  unit,
}: {
  comparison: SalesComparison;
  unit: PeriodUnit;
}): ReactElement {
  const { formatNumber } = useFormatters();
  const percentage = Math.round(comparison.changeRatio * 100);
  const isDown = percentage < 0;
  const color = isDown ? 'danger' : 'success';
  return (
    <HStack gap="xs">
      <Icon icon={isDown ? TrendingDown : TrendingUp} color={color} size={16} />
      <Text variant="callout" color="secondaryText" style={styles.text}>
        <Trans
          i18nKey={`sales.comparison.${unit}.${comparison.isToDate ? 'toDate' : 'whole'}`}
          values={{ change: `${isDown ? '−' : '+'}${formatNumber(Math.abs(percentage))}%` }}
          components={{ change: <Text variant="callout" weight="medium" color={color} /> }}
        />
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  periodBar: { marginEnd: -spacing.md, marginBottom: -spacing.sm },
  text: { flex: 1 },
});
