import * as fc from 'fast-check';

import { buildAmountAxis, buildGraphSeries } from './salesGraph';

const BUCKET_WIDTH = 10;
const LAYOUT = { bucketCount: 31, width: 30 * BUCKET_WIDTH };

const valuesArbitrary = fc.array(fc.oneof(fc.constant(0), fc.nat(1e9)), {
  minLength: 1,
  maxLength: 31,
});

function listPointValues(values, layout = LAYOUT) {
  return buildGraphSeries(values, layout).points.map((point) => point.value);
}

test.each([
  ['no values', [], 100, [0, 100]],
  ['only zeros', [0, 0], 1, [0, 1]],
  ['less than one major unit', [35], 100, [0, 100]],
  ['one value', [189_000], 100, [0, 100_000, 200_000]],
  ['equal values', [6000, 6000], 1, [0, 2000, 4000, 6000]],
  ['a value just above a round one', [6001], 1, [0, 5000, 10_000]],
  ['a huge value', [4.2e18], 100, [0, 2e18, 4e18, 6e18]],
])('the axis for %s', (_name, values, minStep, expectedTicks) => {
  expect(buildAmountAxis(values, minStep)).toEqual({
    ticks: expectedTicks,
    max: expectedTicks.at(-1),
  });
});

test('the curve passes through every value', () => {
  const property = fc.property(valuesArbitrary, (values) => {
    expect(listPointValues(values).filter((_value, x) => x % BUCKET_WIDTH === 0)).toEqual(values);
  });

  fc.assert(property, { seed: 1 });
});

test('the curve stays between each pair of adjacent values', () => {
  const property = fc.property(valuesArbitrary, (values) => {
    const overshoots = listPointValues(values).map((value, x) => {
      const ends = [values[Math.floor(x / BUCKET_WIDTH)], values[Math.ceil(x / BUCKET_WIDTH)]];
      return Math.max(value - Math.max(...ends), Math.min(...ends) - value);
    });
    expect(Math.max(...overshoots)).toBeLessThan(0.001);
  });

  fc.assert(property, { seed: 1 });
});

test('the curve reaches a peak that lies between two points', () => {
  expect(Math.max(...listPointValues([0, 6000, 0], { bucketCount: 31, width: 251 }))).toBe(6000);
});

test.each([
  [[], []],
  [[500], [500]],
  [[7, 7], Array(BUCKET_WIDTH + 1).fill(7)],
])('the series for %j is level', (values, expectedValues) => {
  expect(listPointValues(values)).toEqual(expectedValues);
});

test('the curve ends at the last value, not at the end of the axis', () => {
  const { points, xRange } = buildGraphSeries(Array(14).fill(100), LAYOUT);

  const axisFraction = points.at(-1).date.getTime() / xRange.max.getTime();

  expect(axisFraction * (LAYOUT.bucketCount - 1)).toBeCloseTo(13, 0);
});

test('a full series ends at the end of the x range', () => {
  const { points, xRange } = buildGraphSeries(Array(31).fill(100), LAYOUT);

  expect(points.at(-1).date).toEqual(xRange.max);
});
