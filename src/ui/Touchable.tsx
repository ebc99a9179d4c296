import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from './theme/colors';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Rows highlight when pressed; everything else dims. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  feedback = 'dim',
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const colors = useColors();
  const pressedStyle = feedback === 'dim' ? { opacity: 0.6 } : { backgroundColor: colors.fill };
  const isDimmed = props.disabled && !props['aria-busy'];
  return (
    <Pressable
      // VoiceOver has no trait for a tab, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [style, pressed && pressedStyle, isDimmed && { opacity: 0.4 }]}
      {...props}
    />
  );
}
