import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

const MAX_SHORT_FIGURE_LENGTH = 12;
const LONG_FIGURE_FONT_SCALE = 1.5;

/** An amount or a count. A long one grows less with the text size, so that it stays on one line. */
export function Figure(props: TextProps & { children: string }): ReactElement {
  const isLong = props.children.length > MAX_SHORT_FIGURE_LENGTH;
  return (
    <Text
      isTabular
      maxFontSizeMultiplier={isLong ? LONG_FIGURE_FONT_SCALE : undefined}
      {...props}
    />
  );
}
