/** The axes and the marker of the sales graph, which react-native-graph does not draw. */
import { clamp } from 'es-toolkit/math/clamp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PeriodUnit } from '../../domain/calendarPeriods';
import type { AmountAxis } from '../../domain/salesGraph';
import type { SalesBucket } from '../../services/sales/getSalesReport';
import { useAppContext } from '../../state/appContext';
import { useFormatters } from '../../state/settings';
import { Text, type TextProps } from '../../ui/Text';
import { useColors } from '../../ui/theme/colors';
import { radii, spacing, typography } from '../../ui/theme/tokens';

export const PLOT_HEIGHT = 168;
/** The distance from the plot's edges to the extreme points, which keeps the line's caps visible. */
export const PLOT_PADDING = 8;

const DOT_SIZE = 12;
const BUCKET_LABEL_WIDTH = 40;
const DAY_LABEL_INTERVAL = 7;
const MIN_MONTH_NAME_WIDTH = 36;

function getY(heightFraction: number): number {
  return PLOT_PADDING + (1 - heightFraction) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text
      variant="caption"
      weight="regular"
      color="secondaryText"
      isTabular
      maxFontSizeMultiplier={1}
      {...props}
    />
  );
}

export function GridLines({ axis }: { axis: AmountAxis }): ReactElement[] {
  const colors = useColors();
  return axis.ticks.map((tick) => (
    <View
      key={tick}
      style={[styles.gridLine, { top: getY(tick / axis.max), backgroundColor: colors.separator }]}
    />
  ));
}

export function AmountLabels({ axis }: { axis: AmountAxis }): ReactElement {
  const { formatCompactMoney } = useFormatters();
  return (
    <View style={styles.amountLabels}>
      {axis.ticks.map((tick) => (
        <AxisLabel key={tick}>{formatCompactMoney(tick)}</AxisLabel>
      ))}
    </View>
  );
}

interface BucketLabelsProps {
  unit: PeriodUnit;
  buckets: readonly SalesBucket[];
  bucketWidth: number;
  selectedIndex: number;
}

export function BucketLabels({
  unit,
  buckets,
  bucketWidth,
  selectedIndex,
}: BucketLabelsProps): ReactElement {
  const { language } = useAppContext().locale;
  const { formatShortMonth } = useFormatters();

  function formatLabel({ start }: SalesBucket, index: number): string {
    if (unit === 'month') return index % DAY_LABEL_INTERVAL === 0 ? String(index + 1) : '';
    if (bucketWidth >= MIN_MONTH_NAME_WIDTH) return formatShortMonth(start);
    return language === 'ja' ? String(index + 1) : formatShortMonth(start).charAt(0);
  }

  return (
    <View style={styles.bucketLabels}>
      {buckets.map((bucket, index) => (
        <AxisLabel
          key={bucket.firstDate}
          isCentered
          {...(index === selectedIndex && { color: 'text', weight: 'semibold' })}
          style={[
            styles.bucketLabel,
            { left: PLOT_PADDING + index * bucketWidth - BUCKET_LABEL_WIDTH / 2 },
          ]}
        >
          {formatLabel(bucket, index)}
        </AxisLabel>
      ))}
    </View>
  );
}

interface PointMarkerProps {
  x: number;
  /** The distance from the first bucket to the last. */
  width: number;
  heightFraction: number;
  label: string;
}

export function PointMarker({ x, width, heightFraction, label }: PointMarkerProps): ReactElement {
  const colors = useColors();
  const [labelWidth, setLabelWidth] = useState(0);
  const centerX = PLOT_PADDING + x;
  const centerY = getY(heightFraction);
  const labelLeft = clamp(
    centerX - labelWidth / 2,
    0,
    Math.max(0, width + 2 * PLOT_PADDING - labelWidth),
  );
  return (
    <>
      <View
        style={[
          styles.dot,
          {
            left: centerX - DOT_SIZE / 2,
            top: centerY - DOT_SIZE / 2,
            borderColor: colors.accent,
            backgroundColor: colors.surface,
          },
        ]}
      />
      <View
        onLayout={(event) => setLabelWidth(event.nativeEvent.layout.width)}
        style={[
          styles.label,
          {
            top: centerY - 34,
            backgroundColor: colors.text,
            transform: [{ translateX: labelLeft }],
          },
        ]}
      >
        <AxisLabel color="background" weight="semibold" numberOfLines={1}>
          {label}
        </AxisLabel>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gridLine: { position: 'absolute', left: 0, right: 0, height: 1 },
  // Half a line of text equals the plot's padding, so the labels are centred on the grid lines.
  amountLabels: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
    height: PLOT_HEIGHT,
  },
  bucketLabels: { height: typography.caption.lineHeight },
  bucketLabel: { position: 'absolute', width: BUCKET_LABEL_WIDTH },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 2.5,
    borderRadius: radii.round,
  },
  label: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
});
