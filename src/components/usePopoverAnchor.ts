import { useRef, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';

import type { PopoverAnchor } from '../platform/sharing';

interface AnchorView {
  /** Spread these on the view that the share sheet of iPadOS is to point at. */
  anchorProps: { ref: RefObject<ComponentRef<typeof View> | null>; onLayout: () => void };
  getAnchor: () => PopoverAnchor;
}

export function usePopoverAnchor(): AnchorView {
  const ref = useRef<ComponentRef<typeof View>>(null);
  const anchor = useRef<PopoverAnchor>({ x: 0, y: 0, width: 0, height: 0 });
  function measureAnchor(): void {
    ref.current?.measureInWindow((x, y, width, height) => {
      anchor.current = { x, y, width, height };
    });
  }
  return {
    anchorProps: { ref, onLayout: measureAnchor },
    getAnchor() {
      measureAnchor();
      return anchor.current;
    },
  };
}
