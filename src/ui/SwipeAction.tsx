import { clamp } from 'es-toolkit/math/clamp';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { ANIMATION_DURATION_MS, spacing } from './theme/tokens';

const HINT_WIDTH = 150;
const TRIGGER_DISTANCE = 90;

interface SwipeActionProps {
  /** Appears behind the row while it is dragged. Without it, the row does not swipe. */
  hint: ReactElement | undefined;
  onTrigger: () => void;
  /** `isSwiping` lasts until the row is back, because releasing a mouse drag counts as a press. */
  children: (isSwiping: boolean) => ReactNode;
}

/**
 * Triggers one action when its row is dragged far enough to the left and released. The gesture
 * library's `Swipeable` keeps a panel open instead, and costs nearly as much to render as the row.
 */
export function SwipeAction({ hint, onTrigger, children }: SwipeActionProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const offset = useSharedValue(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const isEnabled = hint !== undefined;
  const triggerAction = useLatestCallback(onTrigger);
  // Each new configuration is sent to the native handler, and a recycled row renders often.
  const gestureConfig = useMemo<PanGestureConfig>(
    () => ({
      enabled: isEnabled,
      disableReanimated: true,
      activeOffsetX: -spacing.md,
      failOffsetY: [-spacing.md, spacing.md],
      enableTrackpadTwoFingerGesture: true,
      onActivate: () => setIsSwiping(true),
      onUpdate: (event) => offset.set(clamp(event.translationX, -HINT_WIDTH, 0)),
      onDeactivate: (event) => {
        if (!event.canceled && event.translationX <= -TRIGGER_DISTANCE) triggerAction();
        offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
        setTimeout(() => setIsSwiping(false), ANIMATION_DURATION_MS);
      },
    }),
    [isEnabled, offset, triggerAction],
  );
  const gesture = usePanGesture(gestureConfig);

  return (
    <>
      {isSwiping && (
        <View aria-hidden style={styles.hint}>
          {hint}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 0, bottom: 0, right: 0, width: HINT_WIDTH },
});
