import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useLayout } from './theme/useLayout';

const DOT_WIDTH = 12;

interface DottedLineProps {
  /** Cut off at the end of its line. */
  prefix: string;
  children: ReactElement;
}

/**
 * Joins `prefix` and `children` with a middle dot, and wraps between them when they do not fit. A
 * dot that starts a line lies outside the clipped area.
 */
export function DottedLine({ prefix, children }: DottedLineProps): ReactElement {
  const dotWidth = DOT_WIDTH * useLayout().fontScale;
  return (
    <View style={styles.clip}>
      <View style={[styles.line, { marginStart: -dotWidth }]}>
        <Text
          variant="callout"
          color="secondaryText"
          numberOfLines={1}
          style={[styles.prefix, { paddingStart: dotWidth }]}
        >
          {prefix}
        </Text>
        <View style={styles.suffix}>
          <Dot width={dotWidth} />
          {children}
        </View>
      </View>
    </View>
  );
}

const Dot = memo(function Dot({ width }: { width: number }): ReactElement {
  return (
    <Text aria-hidden variant="callout" color="secondaryText" isCentered style={{ width }}>
      ·
    </Text>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  prefix: { maxWidth: '100%' },
  suffix: { flexDirection: 'row' },
});
