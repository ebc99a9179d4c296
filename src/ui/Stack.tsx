import { mapValues } from 'es-toolkit/object/mapValues';
import { Children, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from './theme/tokens';
import { useLayout } from './theme/useLayout';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent stack. */
  isFlexible?: boolean;
}

export function VStack({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

export function HStack({ style, ...props }: StackProps): ReactElement {
  return <VStack style={[styles.horizontal, style]} {...props} />;
}

/** Shares a row equally among its children, and moves them to further rows when they need more. */
export function TileRow({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const tiles = Children.toArray(children).filter(isValidElement);
  // Slightly less than an equal share, which leaves room for the gaps.
  const minWidth = `${100 / tiles.length - 4}%` as const;
  return (
    <View style={[styles.tiles, style]}>
      {tiles.map((tile) => (
        <View key={tile.key} style={[styles.tile, { minWidth }]}>
          {tile}
        </View>
      ))}
    </View>
  );
}

interface SplitRowProps {
  leading: ReactElement;
  trailing: ReactElement | null;
  /** The share of the row that `leading` keeps. If `trailing` needs more, it moves below. */
  minLeadingWidth?: `${number}%`;
}

/** Puts `trailing` at the end of the row, or below `leading` when text is large or space is short. */
export function SplitRow({
  leading,
  trailing,
  minLeadingWidth = '25%',
}: SplitRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={styles.split}>
      <View
        style={hasLargeText ? styles.stackedLeading : { flexGrow: 1, flexBasis: minLeadingWidth }}
      >
        {leading}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const gapStyles = StyleSheet.create(mapValues(spacing, (gap) => ({ gap })));
const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, maxWidth: '100%' },
  split: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 2,
  },
  stackedLeading: { flexGrow: 1, maxWidth: '100%' },
  trailing: { maxWidth: '100%' },
});
