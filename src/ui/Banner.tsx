import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme/colors';
import { radii, spacing } from './theme/tokens';
import { useLayout } from './theme/useLayout';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { background: 'accentFill', foreground: 'accent', icon: Info },
  danger: { background: 'dangerFill', foreground: 'danger', icon: CircleAlert },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  message: string;
  action?: ButtonAction;
}

export function Banner({ tone = 'info', icon, message, action }: BannerProps): ReactElement {
  const colors = useColors();
  const { background, foreground, icon: toneIcon } = TONES[tone];
  const { hasLargeText } = useLayout();
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon ?? toneIcon} color={foreground} />
      <VStack isFlexible>
        <Text variant="callout">{message}</Text>
        {action && (
          <View style={[styles.action, !hasLargeText && styles.shortAction]}>
            <TextButton {...action} color={foreground} weight="semibold" alignment="flex-start" />
          </View>
        )}
      </VStack>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: 14, borderRadius: radii.card },
  action: { alignItems: 'flex-start' },
  // Takes back the part of the touch target that a small label leaves empty.
  shortAction: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
