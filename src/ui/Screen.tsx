/** The frames of the three kinds of screen. They own safe areas, the keyboard and scrolling. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardToolbar,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextButton, type ButtonAction } from './Button';
import { HStack } from './Stack';
import { LIMITED_FONT_SCALE, Text } from './Text';
import { useColors } from './theme/colors';
import { GUTTER, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from './theme/tokens';

/** Keeps the focused field and its error above the keyboard's toolbar. */
const KEYBOARD_BOTTOM_OFFSET = 96;

/** An iPad's keyboard has its own dismiss key, and its modals do not reach the window's bottom. */
const NEEDS_KEYBOARD_TOOLBAR = !(Platform.OS === 'ios' && Platform.isPad);

const MIN_BAR_ACTION_WIDTH = 56;

interface ScrollContentProps {
  maxWidth?: number;
  children: ReactNode;
}

/** A scrolling column of cards and sections. */
export function ScrollContent({ maxWidth, children }: ScrollContentProps): ReactElement {
  const scrollViewProps = useScrollViewProps(maxWidth);
  return <ScrollView {...scrollViewProps}>{children}</ScrollView>;
}

/** The same column for text inputs. It keeps the focused one above the keyboard. */
export function FormScrollContent({ children }: { children: ReactNode }): ReactElement {
  const scrollViewProps = useScrollViewProps();
  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_BOTTOM_OFFSET} {...scrollViewProps}>
      {children}
    </KeyboardAwareScrollView>
  );
}

function useScrollViewProps(maxWidth = MAX_CONTENT_WIDTH): ScrollViewProps {
  const insets = useSafeAreaInsets();
  return {
    keyboardShouldPersistTaps: 'handled',
    style: styles.fill,
    contentContainerStyle: [
      styles.column,
      styles.scrollContent,
      { maxWidth, paddingBottom: spacing.xxxl + insets.bottom },
    ],
  };
}

interface RootScreenProps {
  title: string;
  actions?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** The first screen of a tab, under its large title. */
export function RootScreen(props: RootScreenProps): ReactElement {
  const { title, actions, maxWidth = MAX_CONTENT_WIDTH, children } = props;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <HStack gap="sm" style={[styles.column, styles.rootHeader, { maxWidth }]}>
        <Text role="heading" variant="largeTitle" style={styles.rootTitle}>
          {title}
        </Text>
        <HStack gap="sm">{actions}</HStack>
      </HStack>
      {children}
    </View>
  );
}

interface ModalScreenProps {
  title: string;
  dismissAction: ButtonAction;
  confirmAction?: ButtonAction & { isDisabled?: boolean };
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Draws its own bar, so that a sheet opened from the screen covers the bar too. */
export function ModalScreen(props: ModalScreenProps): ReactElement {
  const { title, dismissAction, confirmAction, footer, children } = props;
  const insets = useSafeAreaInsets();
  const [dismissWidth, setDismissWidth] = useState(MIN_BAR_ACTION_WIDTH);
  // iOS presents a modal as a card that already starts below the status bar.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;
  const barTextProps = { variant: 'body', maxFontSizeMultiplier: LIMITED_FONT_SCALE } as const;
  return (
    <View
      style={[styles.fill, { paddingTop, paddingStart: insets.left, paddingEnd: insets.right }]}
    >
      <HStack gap="sm" style={[styles.column, styles.modalBar]}>
        <View
          onLayout={(event) => setDismissWidth(event.nativeEvent.layout.width)}
          style={styles.barStart}
        >
          <TextButton
            {...dismissAction}
            {...barTextProps}
            weight="regular"
            alignment="flex-start"
          />
        </View>
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={1}
          isCentered
          style={styles.barTitle}
          {...barTextProps}
        >
          {title}
        </Text>
        <View style={[styles.barEnd, { width: dismissWidth }]}>
          {confirmAction && (
            <TextButton
              {...confirmAction}
              {...barTextProps}
              weight="semibold"
              alignment="flex-end"
            />
          )}
        </View>
      </HStack>
      {children}
      {footer && <ModalFooter>{footer}</ModalFooter>}
      {NEEDS_KEYBOARD_TOOLBAR && <DoneToolbar />}
    </View>
  );
}

/** Dismisses the keyboards that have no key for it, such as the number pad. */
function DoneToolbar(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <KeyboardToolbar aria-hidden={!isKeyboardVisible} insets={insets}>
      <KeyboardToolbar.Done text={t('common.done')} />
    </KeyboardToolbar>
  );
}

export function ModalFooter({ children }: { children: ReactNode }): ReactElement {
  return <BottomBar bottomInset={useSafeAreaInsets().bottom}>{children}</BottomBar>;
}

interface BottomBarProps {
  bottomInset: number;
  children: ReactNode;
}

export function BottomBar({ bottomInset, children }: BottomBarProps): ReactElement {
  const colors = useColors();
  const barStyle = { backgroundColor: colors.surface, borderColor: colors.separator };
  return (
    <View
      style={[styles.bottomBar, barStyle, { paddingBottom: Math.max(bottomInset, spacing.md) }]}
    >
      <View style={[styles.column, styles.bottomBarContent]}>{children}</View>
    </View>
  );
}

/** Centres fixed content, such as a search field, on the column of the list below it. */
export function ContentColumn({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.column}>{children}</View>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: GUTTER,
  },
  scrollContent: { gap: spacing.md, paddingTop: spacing.xs },
  rootHeader: { flexWrap: 'wrap', paddingTop: spacing.md, paddingBottom: spacing.sm },
  rootTitle: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, paddingTop: 1 },
  modalBar: { minHeight: 56 },
  barStart: { minWidth: MIN_BAR_ACTION_WIDTH },
  // As wide as the other end, which centres the title, until a long title needs the width.
  barEnd: { flexShrink: 1000, minWidth: MIN_BAR_ACTION_WIDTH, alignItems: 'flex-end' },
  barTitle: { flexGrow: 1, flexShrink: 1 },
  bottomBar: { borderTopWidth: 1, paddingTop: spacing.md },
  bottomBarContent: { gap: spacing.xs },
});

/** The width and gutters of a screen's content. */
export const columnStyle = styles.column;
