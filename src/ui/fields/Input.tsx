import type { ComponentRef, ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '../theme/colors';
import { typography } from '../theme/tokens';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  ref?: Ref<InputHandle>;
}

/** A text input in the theme's type and colours, without a frame. */
export function Input({ style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      // Android draws the selection in exactly this colour, and iOS makes it translucent.
      selectionColor={Platform.OS === 'android' ? `${colors.accent}40` : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would shift the baseline of a single-line input on iOS.
  input: { fontSize: typography.body.fontSize, padding: 0, minWidth: 0, outlineWidth: 0 },
});
