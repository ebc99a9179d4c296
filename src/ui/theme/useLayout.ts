import { createContext, use } from 'react';

const MIN_WIDE_WINDOW_WIDTH = 768;
const MIN_LARGE_FONT_SCALE = 1.35;

interface Layout {
  /** The window has room for the side rail, and for a list beside its detail. */
  isWide: boolean;
  /** The system's text size is large enough that rows stack their parts. */
  hasLargeText: boolean;
  fontScale: number;
}

export function calculateLayout(width: number, fontScale: number): Layout {
  return {
    isWide: width >= MIN_WIDE_WINDOW_WIDTH,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    fontScale,
  };
}

export const LayoutContext = createContext(calculateLayout(0, 1));

export function useLayout(): Layout {
  return use(LayoutContext);
}
