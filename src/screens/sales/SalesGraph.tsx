import { clamp } from 'es-toolkit/math/clamp';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { PeriodUnit } from '../../domain/calendarPeriods';
import { buildAmountAxis } from '../../domain/salesGraph';
import type { SalesBucket } from '../../services/sales/getSalesReport';
import { useAppContext } from '../../state/appContext';
import { useAmountNotation, useFormatters } from '../../state/settings';
import { spacing } from '../../ui/theme/tokens';
import { GraphLine } from './GraphLine';
import {
  AmountLabels,
  BucketLabels,
  GridLines,
  PLOT_HEIGHT,
  PLOT_PADDING,
  PointMarker,
} from './graphParts';

interface SalesGraphProps {
  unit: PeriodUnit;
  buckets: readonly SalesBucket[];
}

/** Hidden from screen readers, which use the list of the same figures below it. */
export function SalesGraph({ unit, buckets }: SalesGraphProps): ReactElement {
  const { haptics } = useAppContext();
  const { formatMoney, formatShortDate, formatShortMonth } = useFormatters();
  const { decimalCount } = useAmountNotation();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number>();

  const values = useMemo(
    () => buckets.filter((bucket) => !bucket.isFuture).map((bucket) => bucket.total),
    [buckets],
  );
  const axis = useMemo(() => buildAmountAxis(values, 10 ** decimalCount), [values, decimalCount]);

  const bucketWidth = width / (buckets.length - 1);
  const selectedIndex = touchedIndex ?? values.lastIndexOf(Math.max(...values));
  const selectedBucket = buckets[selectedIndex];

  function selectNearestBucket({ nativeEvent }: GestureResponderEvent): void {
    const nearestIndex = Math.round((nativeEvent.locationX - PLOT_PADDING) / bucketWidth);
    const index = clamp(nearestIndex, 0, values.length - 1);
    if (index !== selectedIndex) haptics.playFeedback('selection');
    setTouchedIndex(index);
  }

  function formatBucket({ start, total }: SalesBucket): string {
    const name = unit === 'year' ? formatShortMonth(start) : formatShortDate(start, start);
    return `${name} · ${formatMoney(total)}`;
  }

  return (
    <View aria-hidden style={styles.graph}>
      <View
        style={styles.plotColumn}
        onLayout={(event) =>
          setWidth(Math.max(0, Math.floor(event.nativeEvent.layout.width) - 2 * PLOT_PADDING))
        }
      >
        <View style={styles.plot}>
          <GridLines axis={axis} />
          {width > 0 && values.length > 1 && (
            <GraphLine
              values={values}
              bucketCount={buckets.length}
              width={width}
              maxValue={axis.max}
            />
          )}
          {width > 0 && selectedBucket && (
            <PointMarker
              x={selectedIndex * bucketWidth}
              width={width}
              heightFraction={selectedBucket.total / axis.max}
              label={formatBucket(selectedBucket)}
            />
          )}
          <View
            testID="sales-touch-area"
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={selectNearestBucket}
            onResponderMove={selectNearestBucket}
          />
        </View>
        <BucketLabels
          unit={unit}
          buckets={buckets}
          bucketWidth={bucketWidth}
          selectedIndex={selectedIndex}
        />
      </View>
      <AmountLabels axis={axis} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The top margin leaves room for the marker's label above the highest point.
  graph: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xxxl },
  plotColumn: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
});
