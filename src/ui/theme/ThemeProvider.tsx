import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { DarkThemeContext } from './colors';
import { calculateLayout, LayoutContext } from './useLayout';

/** Subscribes to the appearance and the window once, instead of once for every text on screen. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { isWide, hasLargeText } = calculateLayout(width, fontScale);
  const layout = useMemo(
    () => ({ isWide, hasLargeText, fontScale }),
    [isWide, hasLargeText, fontScale],
  );
  return (
    <DarkThemeContext value={useColorScheme() === 'dark'}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </DarkThemeContext>
  );
}
