import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { subscribeToBackButton } from '../androidBackButton';
import { IconButton } from '../Button';
import { HStack } from '../Stack';
import { Text } from '../Text';
import { useColors } from '../theme/colors';
import { ANIMATION_DURATION_MS, GUTTER, radii, spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { useSheets } from './SheetHost';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  /** The children are a list that scrolls by itself, and the sheet takes its full height. */
  hasList?: boolean;
  /** Replaces closing, for a sheet that must ask first. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Rises from the bottom of a narrow window, and floats in the middle of a wide one. */
export function Sheet({ title, hasList, onDismiss, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const { closeSheet } = useSheets();
  const dismissSheet = onDismiss ?? closeSheet;
  useEffect(() => subscribeToBackButton(dismissSheet), [dismissSheet]);

  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.sm,
    onUpdate: (event) => dragOffset.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) dismissSheet();
      dragOffset.set(withTiming(0));
    },
  });

  return (
    <Animated.View
      entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden onPress={dismissSheet} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        style={[styles.frame, { marginTop: insets.top + spacing.xxl }, isWide && styles.wideFrame]}
      >
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.slot, hasList && styles.fullHeight, isWide && styles.wideSlot]}
        >
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={dismissSheet}
            style={[
              styles.sheet,
              isWide && styles.wideSheet,
              { backgroundColor: colors.background, borderColor: colors.separator },
              dragStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                {!isWide && <View style={[styles.handle, { backgroundColor: colors.separator }]} />}
                <HStack style={styles.header}>
                  <Text role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton
                    variant="muted"
                    icon={X}
                    label={t('common.close')}
                    onPress={dismissSheet}
                  />
                </HStack>
              </View>
            </GestureDetector>
            {hasList ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.content,
                  { paddingBottom: spacing.xl + (isWide ? 0 : insets.bottom) },
                ]}
              >
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center', marginBottom: spacing.xxl },
  slot: { flexShrink: 1, width: '100%' },
  wideSlot: { maxWidth: 480, maxHeight: 720 },
  fullHeight: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    // The scrim alone does not set a dark sheet apart from a dark screen.
    borderTopWidth: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  wideSheet: { borderRadius: radii.sheet, borderWidth: 1, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 5, marginTop: spacing.sm, borderRadius: 3 },
  header: { paddingStart: spacing.xl, paddingEnd: spacing.sm, paddingVertical: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
});
