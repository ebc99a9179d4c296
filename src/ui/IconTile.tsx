import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useColorStyles } from './theme/colorStyles';
import { radii } from './theme/tokens';

const TONES = {
  accent: { background: 'accentFill', foreground: 'accent' },
  neutral: { background: 'fill', foreground: 'secondaryText' },
  danger: { background: 'dangerFill', foreground: 'danger' },
} as const;

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: keyof typeof TONES;
}

export function IconTile({ icon, size = 44, tone = 'accent' }: IconTileProps): ReactElement {
  const colorStyles = useColorStyles();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tile, colorStyles.background[background], { width: size, height: size }]}>
      <Icon icon={icon} color={foreground} size={size * 0.46} isFixedSize />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
