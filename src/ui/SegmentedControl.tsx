import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITED_FONT_SCALE, Text } from './Text';
import { useColors, useIsDarkTheme } from './theme/colors';
import { radii, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** The control is as wide as its labels instead of filling its row. */
  isCompact?: boolean;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
  isCompact,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const selectedColor = useIsDarkTheme() ? colors.background : colors.surface;
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.fill }]}>
      {segments.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          hitSlop={{ top: 6, bottom: 6 }}
          onPress={() => onSelect(value)}
          style={[
            styles.segment,
            !isCompact && styles.growingSegment,
            value === selectedValue && { backgroundColor: selectedColor },
          ]}
        >
          <Text
            variant="footnote"
            weight="semibold"
            isCentered
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 2, borderRadius: radii.control },
  growingSegment: { flexGrow: 1 },
  segment: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: 56,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
});
