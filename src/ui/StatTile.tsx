import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from './Figure';
import { Text } from './Text';
import { useColors } from './theme/colors';
import { radii, spacing } from './theme/tokens';

/** One figure under its label. Belongs in a `TileRow`. */
export function StatTile({ label, value }: { label: string; value: string }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Figure variant="heading">{value}</Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
