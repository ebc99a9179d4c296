import { clamp } from 'es-toolkit/math/clamp';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors, type ColorName } from './theme/colors';
import { useLayout } from './theme/useLayout';

const MAX_ICON_SCALE = 1.4;

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  /** For an icon in a frame of fixed size. Any other grows with the text beside it. */
  isFixedSize?: boolean;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon(props: IconProps): ReactElement {
  const { icon: Glyph, color = 'text', size = 20, isFixedSize } = props;
  const colors = useColors();
  const { fontScale } = useLayout();
  const scale = isFixedSize ? 1 : clamp(fontScale, 1, MAX_ICON_SCALE);
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size * scale} strokeWidth={2} />
    </View>
  );
});
