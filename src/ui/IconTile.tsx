import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme/colors';
import { radii } from './theme/tokens';

interface IconTileProps {
  icon: LucideIcon;
  size?: number;
  tone?: 'accent' | 'neutral';
}

export function IconTile({ icon, size = 44, tone = 'accent' }: IconTileProps): ReactElement {
  const colors = useColors();
  const isAccent = tone === 'accent';
  const backgroundColor = isAccent ? colors.accentFill : colors.fill;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} color={isAccent ? 'accent' : 'secondaryText'} size={size * 0.46} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
