import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

const SEPARATOR_WIDTH = 12;

/**
 * Joins texts with middle dots, and wraps between them when they do not fit. Every text has a dot
 * before it, and the dot that starts a line lies outside the clipped area.
 */
export function DottedLine({ children }: { children: ReactNode }): ReactElement {
  const parts = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.clip}>
      <View style={styles.line}>
        {parts.map((part) => (
          <View key={part.key} style={styles.part}>
            <Text
              aria-hidden
              variant="callout"
              color="secondaryText"
              isCentered
              style={styles.separator}
            >
              ·
            </Text>
            <View style={styles.text}>{part}</View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  line: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -SEPARATOR_WIDTH },
  part: { flexDirection: 'row', maxWidth: '100%' },
  separator: { width: SEPARATOR_WIDTH },
  text: { flexShrink: 1 },
});
