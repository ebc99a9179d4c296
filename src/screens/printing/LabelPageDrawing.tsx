import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect, Text as SvgText } from 'react-native-svg';

import type { Label } from '../../services/printing/labels/labelLayout';
import type { Size } from '../../services/printing/paperSizes';

const OUTLINE_COLOR = '#D9D6CF';

/** The drawing's units per millimetre. Native text shaping rounds font sizes of only a few units. */
const UNITS_PER_MM = 10;

interface LabelPageDrawingProps {
  paperSize: Size;
  labels: readonly Label[];
  hasOutlines: boolean;
}

/** Draws the same positioned lines as the printed page, with the outlines of the labels. */
export function LabelPageDrawing({
  paperSize,
  labels,
  hasOutlines,
}: LabelPageDrawingProps): ReactElement {
  return (
    <View aria-hidden style={{ flex: 1 }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${paperSize.width * UNITS_PER_MM} ${paperSize.height * UNITS_PER_MM}`}
      >
        <Defs>
          <Pattern id="hatching" patternUnits="userSpaceOnUse" width={4} height={4}>
            <Path d="M-1 1L1 -1M0 4L4 0M3 5L5 3" stroke={OUTLINE_COLOR} strokeWidth={0.6} />
          </Pattern>
        </Defs>
        <G transform={`scale(${UNITS_PER_MM})`}>
          {labels.map(({ index, state, rectangle, divider }) => (
            <G key={index}>
              {hasOutlines && (
                <Rect
                  {...rectangle}
                  fill={state === 'skipped' ? 'url(#hatching)' : 'none'}
                  stroke={OUTLINE_COLOR}
                  strokeWidth={0.6}
                />
              )}
              {divider && <Rect {...divider} fill="black" />}
            </G>
          ))}
        </G>
        {labels
          .flatMap((label) => label.lines)
          .map((line, index) => (
            <SvgText
              key={index}
              x={line.x * UNITS_PER_MM}
              y={(line.y + line.height / 2) * UNITS_PER_MM}
              alignmentBaseline="central"
              textAnchor={line.anchor}
              fontSize={line.fontSize * UNITS_PER_MM}
              fontWeight={line.isBold ? 'bold' : 'normal'}
              fill={line.color}
            >
              {line.text}
            </SvgText>
          ))}
      </Svg>
    </View>
  );
}
