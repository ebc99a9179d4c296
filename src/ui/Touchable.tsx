import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from './theme/colors';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Rows highlight when pressed; everything else dims. */
  feedback?: 'dim' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({ feedback = 'dim', style, ...props }: TouchableProps): ReactElement {
  const colors = useColors();
  const pressedStyle = feedback === 'dim' ? { opacity: 0.6 } : { backgroundColor: colors.fill };
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && pressedStyle, props.disabled && { opacity: 0.4 }]}
      {...props}
    />
  );
}
