import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { useColors } from './theme/colors';
import { useTint } from './theme/tint';
import { GUTTER, MIN_TOUCH_SIZE, radii, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

interface ColorChipProps {
  label: string;
  /** Any `#RRGGBB`. The chip derives legible colours from it. */
  color: string;
}

export const ColorChip = memo(function ColorChip({ label, color }: ColorChipProps): ReactElement {
  const tint = useTint(color);
  return (
    <View style={[styles.colorChip, { backgroundColor: tint.fill }]}>
      <View style={[styles.dot, { backgroundColor: tint.text }]} />
      <Text variant="caption" numberOfLines={1} style={[styles.label, { color: tint.text }]}>
        {label}
      </Text>
    </View>
  );
});

interface ColorChipButtonProps extends ColorChipProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function ColorChipButton(props: ColorChipButtonProps): ReactElement {
  const tint = useTint(props.color);
  return (
    <Touchable aria-label={props.accessibilityLabel} onPress={props.onPress} style={styles.target}>
      <View style={[styles.colorChip, styles.largeChip, { backgroundColor: tint.fill }]}>
        <View style={[styles.dot, { backgroundColor: tint.text }]} />
        <Text variant="callout" weight="semibold" style={[styles.label, { color: tint.text }]}>
          {props.label}
        </Text>
        <View>
          <ChevronDown color={tint.text} size={16} strokeWidth={2.25} />
        </View>
      </View>
    </Touchable>
  );
}

export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.largeDot, { backgroundColor: color }]} />;
}

interface FilterChipProps {
  label: string;
  count?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, count, isSelected, onPress }: FilterChipProps): ReactElement {
  const colors = useColors();
  const chipColors = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.separator };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.filterChip, chipColors]}>
        <Text variant="callout" weight="medium" color={isSelected ? 'background' : 'text'}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="callout" color={isSelected ? 'fill' : 'secondaryText'} isTabular>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** A row of filter chips that scrolls to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="tablist">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: 6 },
  colorChip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.chip,
  },
  largeChip: {
    gap: 7,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.field,
  },
  dot: { width: 6, height: 6, borderRadius: radii.round },
  largeDot: { width: 12, height: 12, borderRadius: radii.round },
  label: { flexShrink: 1 },
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' },
  filterChip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: radii.round,
  },
});
