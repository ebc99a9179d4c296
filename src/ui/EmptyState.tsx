import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme/colors';
import { useTint } from './theme/tint';
import { radii, spacing } from './theme/tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  /** Two more icons that turn `icon` into an illustration, for a list that has no records yet. */
  sideIcons?: readonly [LucideIcon, LucideIcon];
  /** Draws `icon` in the success colour. */
  isSuccess?: boolean;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the screen with an explanation of why there is no content. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.screen} keyboardShouldPersistTaps="handled">
      <EmptyStateContent {...props} />
    </ScrollView>
  );
}

/** The same explanation, for use inside content that already scrolls. */
export function EmptyStateContent(props: EmptyStateProps): ReactElement {
  const { icon, sideIcons, title, message, children } = props;
  const colors = useColors();
  const plainColor = props.isSuccess ? 'success' : 'secondaryText';
  return (
    <View style={styles.content}>
      <View aria-hidden style={styles.illustration}>
        {sideIcons && <SideTile icon={sideIcons[0]} color="#6F9A5C" rotation="-10deg" />}
        <View
          style={[
            styles.tile,
            sideIcons ? styles.raisedTile : styles.plainTile,
            { backgroundColor: sideIcons ? colors.surface : colors.fill },
          ]}
        >
          <Icon
            icon={icon}
            color={sideIcons ? 'accent' : plainColor}
            size={sideIcons ? 46 : 30}
            isFixedSize
          />
        </View>
        {sideIcons && <SideTile icon={sideIcons[1]} color="#B8605C" rotation="10deg" />}
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {children && (
        <VStack gap="sm" style={styles.actions}>
          {children}
        </VStack>
      )}
    </View>
  );
}

interface SideTileProps {
  icon: LucideIcon;
  color: string;
  rotation: string;
}

function SideTile({ icon: Glyph, color, rotation }: SideTileProps): ReactElement {
  const tint = useTint(color);
  const style = { backgroundColor: tint.fill, transform: [{ rotate: rotation }] };
  return (
    <View style={[styles.tile, styles.sideTile, style]}>
      <Glyph color={tint.text} size={32} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', paddingBottom: 48 },
  content: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 420,
    padding: spacing.xxl,
  },
  illustration: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.lg },
  tile: { alignItems: 'center', justifyContent: 'center' },
  plainTile: { width: 64, height: 64, borderRadius: 20 },
  raisedTile: {
    zIndex: 1,
    width: 100,
    height: 100,
    marginHorizontal: -spacing.md,
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
    boxShadow: '0 6px 20px #0000001F',
  },
  sideTile: { width: 70, height: 70, borderRadius: radii.field },
  actions: { alignItems: 'center', marginTop: spacing.lg },
});
