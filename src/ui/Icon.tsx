import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from './theme/colors';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon(props: IconProps): ReactElement {
  const { icon: Glyph, color = 'text', size = 20 } = props;
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={2} />
    </View>
  );
});
