import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * A FlashList cell that drops a layout event once it is out of date. FlashList 2.3 throws when such
 * an event carries the index of a row that has been removed. Delete this when it no longer does.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
