import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextButton, type ButtonAction } from '../Button';
import { TAB_BAR_HEIGHT } from '../TabBar';
import { Text } from '../Text';
import { useColors } from '../theme/colors';
import { ANIMATION_DURATION_MS, GUTTER, radii, spacing } from '../theme/tokens';

const TOAST_DURATION_MS = 7000;
/** Moving to the toast's action takes many gestures with a screen reader. */
const SCREEN_READER_DURATION_MS = 30_000;

export interface Toast {
  message: string;
  tone?: 'neutral' | 'danger';
  action?: ButtonAction;
}

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<(toast: Toast | null) => void>(() => {
  throw new Error('useToast requires a ToastProvider');
});

/** Holds the one visible toast, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const hasScreenReader = useIsScreenReaderEnabled();

  useEffect(() => {
    if (!toast) return undefined;
    const announcement = [toast.message, toast.action?.label].filter(Boolean).join(', ');
    AccessibilityInfo.announceForAccessibility(announcement);
    const durationMs =
      hasScreenReader && toast.action ? SCREEN_READER_DURATION_MS : TOAST_DURATION_MS;
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, hasScreenReader]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription?.remove();
  }, []);
  return isEnabled;
}

/** Returns the function that shows a toast in place of the current one. */
export function useToast(): (toast: Toast) => void {
  return use(SetToastContext);
}

/** Returns the function that removes the current toast. */
export function useToastDismissal(): () => void {
  const setToast = use(SetToastContext);
  return useCallback(() => setToast(null), [setToast]);
}

/** Floats above the tab bar, or above the footer of a modal. */
export function ToastView(): ReactElement | null {
  const toast = use(ToastContext);
  const setToast = use(SetToastContext);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  if (!toast) return null;

  const { message, tone, action } = toast;
  const backgroundColor = tone === 'danger' ? colors.danger : colors.text;
  return (
    <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.md }]}>
      <Animated.View
        entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
        style={[styles.toast, { backgroundColor }]}
      >
        <Text role="status" variant="callout" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color={tone === 'danger' ? 'background' : 'inverseAccent'}
            weight="bold"
            onPress={() => {
              setToast(null);
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    boxShadow: '0 4px 16px #00000033',
  },
  message: { flex: 1, paddingVertical: 14 },
});
