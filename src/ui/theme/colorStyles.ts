import { mapValues } from 'es-toolkit/object/mapValues';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { darkColors, lightColors, useIsDarkTheme, type ColorName, type Colors } from './colors';

interface ColorStyles {
  text: Record<ColorName, TextStyle>;
  background: Record<ColorName, ViewStyle>;
}

function createColorStyles(colors: Colors): ColorStyles {
  return {
    text: StyleSheet.create(mapValues(colors, (color) => ({ color }))),
    background: StyleSheet.create(mapValues(colors, (color) => ({ backgroundColor: color }))),
  };
}

const lightColorStyles = createColorStyles(lightColors);
const darkColorStyles = createColorStyles(darkColors);

/** Returns the theme's colours as constant styles, which the renderer need not compare again. */
export function useColorStyles(): ColorStyles {
  return useIsDarkTheme() ? darkColorStyles : lightColorStyles;
}
