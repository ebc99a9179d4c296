import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

const SEPARATOR_WIDTH = 12;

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
  return (
    <View style={styles.clip}>
      <View style={styles.line}>
        <Text variant="callout" color="secondaryText" numberOfLines={1} style={styles.prefix}>
          {prefix}
        </Text>
        <View style={styles.suffix}>
          <Dot />
          {children}
        </View>
      </View>
    </View>
  );
}

const Dot = memo(function Dot(): ReactElement {
  return (
    <Text aria-hidden variant="callout" color="secondaryText" isCentered style={styles.separator}>
      ·
    </Text>
  );
});

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  line: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -SEPARATOR_WIDTH },
  prefix: { maxWidth: '100%', paddingStart: SEPARATOR_WIDTH },
  suffix: { flexDirection: 'row' },
  separator: { width: SEPARATOR_WIDTH },
});
