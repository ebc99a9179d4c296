/** The points and the axis of the sales graph. */
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import type { MinorUnits } from './entities';

const TICK_STEP_MULTIPLIERS = [1, 2, 5];
const MAX_TICK_INTERVAL_COUNT = 3;

/**
 * react-native-graph keeps every second point and smooths between them, which would cut the tip off
 * a narrow peak. The curve is therefore level within this distance of a turning point.
 */
const TURNING_POINT_RADIUS = 2;

/** The graph's x axis takes dates. Their time value is a position, in these units per point. */
const TIME_UNITS_PER_POINT = 2;

export interface AmountAxis {
  /** Ascending round amounts, from 0 to `max`. */
  ticks: MinorUnits[];
  /** Greater than 0, and not less than any value. */
  max: MinorUnits;
}

export interface GraphLayout {
  /** The number of buckets on the x axis, including those without a value. At least 2. */
  bucketCount: number;
  /** The distance from the first bucket to the last in whole points, without the graph's padding. */
  width: number;
}

export interface GraphSeries {
  points: { date: Date; value: number }[];
  xRange: { min: Date; max: Date };
}

/** `minStep` is the smallest distance between ticks: one major unit, so that no label has decimals. */
export function buildAmountAxis(values: readonly MinorUnits[], minStep: MinorUnits): AmountAxis {
  const maxValue = Math.max(minStep, ...values);
  const step = findTickStep(maxValue, minStep);
  const intervalCount = Math.ceil(maxValue / step);
  return {
    ticks: range(intervalCount + 1).map((index) => index * step),
    max: intervalCount * step,
  };
}

function findTickStep(maxValue: MinorUnits, magnitude: number): MinorUnits {
  const step = TICK_STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => candidate * MAX_TICK_INTERVAL_COUNT >= maxValue,
  );
  return step ?? findTickStep(maxValue, magnitude * 10);
}

/**
 * Returns one graph point for each layout point from the first of `values` to the last, along a
 * monotone curve through them. Given `values` alone, react-native-graph draws a spline that misses
 * them. One value gives one point and no line, so the screen marks it with a dot.
 */
export function buildGraphSeries(values: readonly MinorUnits[], layout: GraphLayout): GraphSeries {
  const { bucketCount, width } = layout;
  const bucketWidth = width / (bucketCount - 1);
  const maxTime = width * TIME_UNITS_PER_POINT;
  const pointCount = values.length === 0 ? 0 : Math.round((values.length - 1) * bucketWidth) + 1;
  const points = range(pointCount).map((x) => ({
    // The graph drops a point whose position rounds down, so each lies half a point further right.
    date: new Date(Math.min(maxTime, (x + 0.5) * TIME_UNITS_PER_POINT)),
    value: interpolateValue(
      values,
      x === pointCount - 1 ? values.length - 1 : x / bucketWidth,
      bucketWidth,
    ),
  }));
  return { points, xRange: { min: new Date(0), max: new Date(maxTime) } };
}

/** Evaluates a cubic Hermite spline through `values` at the fractional index `position`. */
function interpolateValue(
  values: readonly number[],
  position: number,
  bucketWidth: number,
): number {
  const index = Math.floor(position);
  const startValue = values[index] ?? 0;
  const rise = (values[index + 1] ?? startValue) - startValue;
  const startSlope = calculateSlope(values, index);
  const endSlope = calculateSlope(values, index + 1);

  const levelFraction = Math.min(0.4, TURNING_POINT_RADIUS / bucketWidth);
  const curveStart = startSlope === 0 ? levelFraction : 0;
  const curveEnd = endSlope === 0 ? 1 - levelFraction : 1;
  const progress = clamp((position - index - curveStart) / (curveEnd - curveStart), 0, 1);
  const remainder = 1 - progress;
  return (
    startValue +
    rise * progress ** 2 * (3 - 2 * progress) +
    progress * remainder * (startSlope * remainder - endSlope * progress)
  );
}

/**
 * Returns 0 at an end or a turning point, and elsewhere the harmonic mean of the two adjacent
 * slopes, with which the spline never overshoots (Fritsch and Butland).
 */
function calculateSlope(values: readonly number[], index: number): number {
  const value = values[index] ?? 0;
  const slopeBefore = value - (values[index - 1] ?? value);
  const slopeAfter = (values[index + 1] ?? value) - value;
  const product = slopeBefore * slopeAfter;
  return product > 0 ? (2 * product) / (slopeBefore + slopeAfter) : 0;
}
