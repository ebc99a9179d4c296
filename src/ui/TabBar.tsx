import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme/colors';
import { radii, spacing } from './theme/tokens';
import { useLayout } from './theme/useLayout';
import { Touchable } from './Touchable';

export const TAB_BAR_HEIGHT = 54;

interface TabBarProps {
  tabs: readonly { title: string; icon: LucideIcon }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A bottom bar in a narrow window, and a side rail in a wide one. */
export function TabBar({ tabs, selectedIndex, onSelect }: TabBarProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const insetStyle = isWide
    ? { paddingTop: insets.top + spacing.md, paddingStart: insets.left + spacing.sm }
    : { paddingBottom: insets.bottom };

  return (
    <View
      role="tablist"
      style={[
        isWide ? styles.rail : styles.bar,
        insetStyle,
        { backgroundColor: colors.surface, borderColor: colors.separator },
      ]}
    >
      {tabs.map(({ title, icon }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={title}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => onSelect(index)}
            style={[
              styles.tab,
              isWide ? styles.railTab : styles.barTab,
              isWide && isSelected && { backgroundColor: colors.accentFill },
            ]}
          >
            <Icon icon={icon} color={color} size={24} isFixedSize />
            <Text
              variant="tabLabel"
              color={color}
              weight={isSelected ? 'semibold' : 'medium'}
              maxFontSizeMultiplier={1}
              numberOfLines={1}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { gap: spacing.sm, paddingEnd: spacing.sm, borderEndWidth: 1 },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  barTab: { flex: 1, height: TAB_BAR_HEIGHT },
  railTab: { width: 76, height: 60, borderRadius: radii.button },
});
