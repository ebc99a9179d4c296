import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from './theme/colors';
import { useColorStyles } from './theme/colorStyles';
import { fontWeights, typography } from './theme/tokens';
import { useLayout } from './theme/useLayout';

/** Bars have a fixed height, and titles are large already, so their text grows less. */
export const LIMITED_FONT_SCALE = 1.3;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  /** Gives all digits one width, so that amounts line up. */
  isTabular?: boolean;
  isCentered?: boolean;
}

/** At large text sizes `numberOfLines` is ignored, so that text wraps instead of being cut off. */
export function Text({
  variant = 'body',
  color = 'text',
  weight,
  isTabular,
  isCentered,
  numberOfLines,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const { hasLargeText, fontScale } = useLayout();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  const isScaleLimited = maxFontSizeMultiplier !== undefined;
  // Reducing both sizes before the system scales them gives the same limit on every platform.
  const maxScale = maxFontSizeMultiplier ?? (isTitle ? LIMITED_FONT_SCALE : fontScale);
  const reduction = Math.min(1, maxScale / fontScale);
  const { fontSize, lineHeight } = typography[variant];
  return (
    <NativeText
      numberOfLines={hasLargeText && !isScaleLimited ? undefined : numberOfLines}
      style={[
        variantStyles[variant],
        reduction < 1 && { fontSize: fontSize * reduction, lineHeight: lineHeight * reduction },
        colorStyles.text[color],
        weight && weightStyles[weight],
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const weightStyles = StyleSheet.create(mapValues(fontWeights, (fontWeight) => ({ fontWeight })));
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
