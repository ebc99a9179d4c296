import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 768;
const MIN_LARGE_FONT_SCALE = 1.35;

interface Layout {
  /** The window has room for the side rail, and for a list beside its detail. */
  isWide: boolean;
  /** The system's text size is large enough that rows stack their parts. */
  hasLargeText: boolean;
  fontScale: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= MIN_WIDE_WINDOW_WIDTH,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    fontScale,
  };
}
