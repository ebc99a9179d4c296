import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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
      <Text variant="heading" isTabular>
        {value}
      </Text>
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
