import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, type TextProps } from '../Text';
import { typography } from '../theme/tokens';
import { Input, type InputProps } from './Input';

export interface FormattedInputProps extends InputProps, Pick<TextProps, 'color'> {
  /** Shown in place of the typed text while the input is not focused, such as `$12.00` for `12`. */
  formattedText: string | null;
  variant?: keyof typeof typography;
}

/** The formatted text covers the input instead of replacing its value, which would move the caret. */
export function FormattedInput(props: FormattedInputProps): ReactElement {
  const { formattedText, variant = 'body', color, textAlign, style, ...input } = props;
  const [isFocused, setIsFocused] = useState(false);
  const isCovered = !isFocused && formattedText !== null;
  return (
    <View>
      <Input
        selectTextOnFocus
        {...input}
        placeholder={isCovered ? undefined : input.placeholder}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          { fontSize: typography[variant].fontSize, textAlign },
          isCovered && styles.hiddenText,
          style,
        ]}
      />
      {isCovered && (
        <View aria-hidden style={styles.cover}>
          <Text variant={variant} color={color} isTabular style={{ textAlign }}>
            {formattedText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Android reads 'transparent' as no colour, and draws black.
  hiddenText: { color: '#FFFFFF00' },
  cover: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
});
