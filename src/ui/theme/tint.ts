import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import { memoize } from 'es-toolkit/function/memoize';

import { useIsDarkTheme } from './colors';

extend([accessibilityPlugin]);

const MIN_CONTRAST = 5.5;
const LIGHTNESS_STEP = 0.02;

export interface Tint {
  fill: string;
  text: string;
}

/** Derives a subdued fill and a legible text colour that share the hue of `color`. */
export function deriveTint(color: string, isDark: boolean): Tint {
  const { h, s } = colord(color).toHsl();
  const fill = colord(isDark ? { h, s: s * 0.6, l: 18 } : { h, s, l: 91 });
  let text = colord({ h, s, l: isDark ? 74 : 32 });
  while (text.contrast(fill) < MIN_CONTRAST) {
    text = isDark ? text.lighten(LIGHTNESS_STEP) : text.darken(LIGHTNESS_STEP);
  }
  return { fill: fill.toHex(), text: text.toHex() };
}

// Recycled list rows change colour often, and a shop has few colours.
const getLightTint = memoize((color: string) => deriveTint(color, false));
const getDarkTint = memoize((color: string) => deriveTint(color, true));

export function useTint(color: string): Tint {
  return useIsDarkTheme() ? getDarkTint(color) : getLightTint(color);
}
