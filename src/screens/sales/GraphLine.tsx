import { useMemo, type ReactElement } from 'react';
import { LineGraph } from 'react-native-graph';

import type { MinorUnits } from '../../domain/entities';
import { buildGraphSeries } from '../../domain/salesGraph';
import { useColors } from '../../ui/theme/colors';
import { PLOT_HEIGHT, PLOT_PADDING } from './graphParts';

/** react-native-graph rounds to whole points, which shows as steps. Drawing larger hides them. */
const DRAWING_SCALE = 2;

interface GraphLineProps {
  values: readonly MinorUnits[];
  bucketCount: number;
  /** The distance from the first bucket to the last. */
  width: number;
  maxValue: MinorUnits;
}

export function GraphLine({ values, bucketCount, width, maxValue }: GraphLineProps): ReactElement {
  const { accent } = useColors();
  const graph = useMemo(() => {
    const layout = { bucketCount, width: width * DRAWING_SCALE };
    const { points, xRange } = buildGraphSeries(values, layout);
    return { points, range: { x: xRange, y: { min: 0, max: maxValue } } };
  }, [values, bucketCount, width, maxValue]);

  return (
    <LineGraph
      // Only the animated variant fills the area under the line.
      animated
      {...graph}
      color={accent}
      gradientFillColors={[`${accent}38`, `${accent}00`]}
      lineThickness={2.5 * DRAWING_SCALE}
      horizontalPadding={PLOT_PADDING * DRAWING_SCALE}
      verticalPadding={PLOT_PADDING * DRAWING_SCALE}
      SelectionDot={null}
      style={{
        position: 'absolute',
        width: (width + 2 * PLOT_PADDING) * DRAWING_SCALE,
        height: PLOT_HEIGHT * DRAWING_SCALE,
        transform: [{ scale: 1 / DRAWING_SCALE }],
        transformOrigin: 'top left',
      }}
    />
  );
}
