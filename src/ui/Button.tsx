import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text, type TextProps } from './Text';
import { useColors, type ColorName } from './theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from './theme/tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentFill', foreground: 'accent' },
  plain: { background: null, foreground: 'accent' },
} as const;

export interface ButtonAction {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  /** A screen has at most one `filled` button. */
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({ variant = 'filled', isBusy, ...props }: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      onPress={props.onPress}
      disabled={props.isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'filled' && styles.filledButton,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {props.icon && !isBusy && (
        <Icon icon={props.icon} color={foreground} size={variant === 'filled' ? 20 : 18} />
      )}
      <Text
        variant={variant === 'tinted' ? 'callout' : 'body'}
        weight={variant === 'plain' ? 'medium' : 'semibold'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {props.label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps
  extends
    ButtonAction,
    Pick<TextProps, 'variant' | 'weight' | 'maxFontSizeMultiplier' | 'isCentered'> {
  color?: ColorName;
  /** Where a label that is narrower than the touch target stands. */
  alignment?: 'flex-start' | 'center' | 'flex-end';
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** A button without a background, for bars and section headers. */
export function TextButton(props: TextButtonProps): ReactElement {
  const {
    label,
    icon,
    onPress,
    accessibilityLabel,
    isDisabled,
    color = 'accent',
    alignment = 'center',
    ...text
  } = props;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.textButton, { justifyContent: alignment }]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="callout" weight="medium" color={color} style={styles.label} {...text}>
        {label}
      </Text>
    </Touchable>
  );
}

const ICON_BUTTON_VARIANTS = {
  filled: VARIANTS.filled,
  neutral: { background: 'fill', foreground: 'text' },
  plain: VARIANTS.plain,
  muted: { background: null, foreground: 'secondaryText' },
} as const;

interface IconButtonProps extends Required<ButtonAction> {
  variant?: keyof typeof ICON_BUTTON_VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({ variant = 'plain', ...props }: IconButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = ICON_BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={props.label}
      onPress={props.onPress}
      disabled={props.isDisabled}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      <Icon icon={props.icon} color={foreground} size={variant === 'muted' ? 18 : 22} isFixedSize />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  filledButton: { minHeight: 50, paddingHorizontal: spacing.xl, borderRadius: radii.button },
  label: { flexShrink: 1 },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
  iconButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
  },
});
