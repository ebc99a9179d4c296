/** The sales graph is hidden from screen readers, so it has no role or label to be found by. */
import { fireEvent, screen } from '@testing-library/react-native';

import { runAndRender } from './app';

const GRAPH_WIDTH = 330;
const QUERY_OPTIONS = { includeHiddenElements: true };

/** react-native-graph 1.4 calls deprecated functions. Remove this when it no longer does. */
const GRAPH_LIBRARY_WARNING = /^\[react-native-skia\] SkPath\.\w+\(\) is deprecated/;

function findTouchArea() {
  return screen.findByTestId('sales-touch-area', QUERY_OPTIONS);
}

async function fireGraphEvent(element, eventName: string, nativeEvent: object) {
  const { warn } = console;
  console.warn = (message, ...details) => {
    if (!GRAPH_LIBRARY_WARNING.test(message)) warn(message, ...details);
  };
  try {
    await fireEvent(element, eventName, { nativeEvent });
    await runAndRender();
  } finally {
    console.warn = warn;
  }
}

export function findGraphText(text: string) {
  return screen.findByText(text, QUERY_OPTIONS);
}

/** Jest computes no layout, and the graph draws its line only once it has a width. */
export async function layOutGraph() {
  let plotColumn = await findTouchArea();
  while (!plotColumn.props.onLayout) plotColumn = plotColumn.parent;
  await fireGraphEvent(plotColumn, 'layout', { layout: { width: GRAPH_WIDTH } });
}

/** `widthFraction` is 0 at the left edge of the graph, and 1 at its right edge. */
export async function touchGraph(widthFraction: number) {
  const locationX = widthFraction * GRAPH_WIDTH;
  await fireGraphEvent(await findTouchArea(), 'responderGrant', { locationX });
}
