import { createContext, use } from 'react';

export const lightColors = {
  background: '#F6F5F2',
  surface: '#FFFFFF',
  fill: '#ECEAE5',
  separator: '#E7E4DE',
  text: '#1C1B1A',
  secondaryText: '#66635E',
  accent: '#2F4B9B',
  accentFill: '#E6EAF7',
  onAccent: '#FFFFFF',
  danger: '#B42318',
  dangerFill: '#FDECEA',
  success: '#1A6B45',
  /** The accent on a background of `text`, as in a toast. */
  inverseAccent: '#A3B6FF',
  switchTrack: '#D4D1CA',
  scrim: '#00000066',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121214',
  surface: '#1E1E21',
  fill: '#2B2B2F',
  separator: '#303034',
  text: '#F2F1EE',
  secondaryText: '#A6A39D',
  accent: '#A3B6FF',
  accentFill: '#252C47',
  onAccent: '#121214',
  danger: '#FF9288',
  dangerFill: '#3D1F1C',
  success: '#7CD6A4',
  inverseAccent: '#2F4B9B',
  switchTrack: '#48484D',
  scrim: '#000000A6',
};

/** `ThemeProvider` sets it from the system's appearance. A screen that is always dark overrides it. */
export const DarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return use(DarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}
