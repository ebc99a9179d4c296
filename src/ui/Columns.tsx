import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { VStack } from './Stack';
import { spacing } from './theme/tokens';
import { useLayout } from './theme/useLayout';

const MIN_TWO_COLUMN_WIDTH = 640;

interface ColumnsProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** Continues the primary column; in a single column it comes last. */
  remainder?: ReactNode;
}

/** Two columns where its own width allows them, and otherwise one. */
export function Columns({ primary, secondary, remainder }: ColumnsProps): ReactElement {
  const { hasLargeText } = useLayout();
  const [isWideEnough, setIsWideEnough] = useState(false);
  const hasTwoColumns = isWideEnough && !hasLargeText;
  return (
    <View
      onLayout={(event) => setIsWideEnough(event.nativeEvent.layout.width >= MIN_TWO_COLUMN_WIDTH)}
      style={hasTwoColumns ? styles.twoColumns : styles.oneColumn}
    >
      <VStack gap="md" style={hasTwoColumns && styles.primary}>
        {primary}
        {hasTwoColumns && remainder}
      </VStack>
      <VStack gap="md" style={hasTwoColumns && styles.secondary}>
        {secondary}
        {!hasTwoColumns && remainder}
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  oneColumn: { gap: spacing.md },
  twoColumns: { flexDirection: 'row', gap: spacing.lg },
  primary: { flex: 8 },
  secondary: { flex: 7 },
});
