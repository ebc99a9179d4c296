/** The rows of a `Card`. */
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { cardStyles } from './Card';
import { Icon } from './Icon';
import { SplitRow, VStack } from './Stack';
import { Text } from './Text';
import { useColors, type ColorName } from './theme/colors';
import { spacing } from './theme/tokens';
import { useLayout } from './theme/useLayout';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContentProps {
  label: string;
  description?: string;
  labelColor?: ColorName;
  icon?: LucideIcon;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Text is shown in the secondary colour. */
  value?: string | ReactElement;
  /** `value` is a control that has the height of a touch target. */
  hasControl?: boolean;
}

function RowContent(props: RowContentProps): ReactElement {
  const { label, description, labelColor, icon, value } = props;
  return (
    <>
      {icon ? <Icon icon={icon} color={labelColor ?? 'accent'} /> : props.leading}
      <VStack isFlexible>
        <SplitRow
          leading={
            <View style={props.hasControl && styles.controlLabel}>
              <Text color={labelColor}>{label}</Text>
              {Boolean(description) && (
                <Text variant="footnote" color="secondaryText">
                  {description}
                </Text>
              )}
            </View>
          }
          trailing={
            typeof value === 'string' ? <Text color="secondaryText">{value}</Text> : (value ?? null)
          }
        />
      </VStack>
    </>
  );
}

/** The pressable frame of a row with its own content. */
export function RowButton({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Touchable feedback="highlight" style={[cardStyles.content, styles.row, style]} {...props} />
  );
}

export function Chevron(): ReactElement {
  return <Icon icon={ChevronRight} color="secondaryText" size={18} />;
}

/** Shows a value, or holds a control in `value`. */
export function Row(props: RowContentProps): ReactElement {
  const { hasLargeText } = useLayout();
  const controlStyle = hasLargeText ? styles.stackedControlRow : styles.controlRow;
  return (
    <View style={[cardStyles.content, styles.row, props.hasControl && controlStyle]}>
      <RowContent {...props} />
    </View>
  );
}

interface PressableRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
}

/** Leads to another screen or a picker. */
export function LinkRow({ onPress, isDisabled, ...content }: PressableRowProps): ReactElement {
  return (
    <RowButton onPress={onPress} disabled={isDisabled}>
      <RowContent {...content} />
      <View style={styles.chevron}>
        <Chevron />
      </View>
    </RowButton>
  );
}

/** Performs an action. */
export function ActionRow({ onPress, isDisabled, ...content }: PressableRowProps): ReactElement {
  return (
    <RowButton onPress={onPress} disabled={isDisabled}>
      <RowContent labelColor="accent" {...content} />
    </RowButton>
  );
}

/** One of several options. */
export function ChoiceRow(props: PressableRowProps & { isSelected: boolean }): ReactElement {
  const { onPress, isDisabled, isSelected, ...content } = props;
  return (
    <RowButton role="radio" aria-checked={isSelected} onPress={onPress} disabled={isDisabled}>
      <RowContent {...content} />
      {isSelected && <Icon icon={Check} color="accent" />}
    </RowButton>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { isOn, onChange, isDisabled, ...content } = props;
  const colors = useColors();
  return (
    <View style={[cardStyles.content, styles.row]}>
      <RowContent {...content} />
      <Switch
        accessibilityLabel={content.label}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.accent, false: colors.switchTrack }}
        thumbColor={Platform.OS === 'android' ? 'white' : undefined}
        style={styles.switch}
      />
    </View>
  );
}

/** A value under its label, for text of any length. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View style={cardStyles.content}>
      <Text variant="footnote" color="secondaryText">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 48 },
  controlRow: { paddingVertical: 2 },
  stackedControlRow: { paddingTop: 2, paddingBottom: spacing.sm },
  controlLabel: { paddingVertical: spacing.sm },
  chevron: { marginStart: -spacing.sm, marginEnd: -spacing.xs },
  switch: { alignSelf: 'center', marginVertical: -spacing.xs },
});
