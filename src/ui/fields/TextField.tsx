import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Text } from '../Text';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends InputProps {
  label: string;
  /** For a field under a title that already names it. */
  isLabelHidden?: boolean;
  errorMessage?: string;
}

const NEXT_KEY_PROPS: InputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** A row of a `Card` with its label above the input. */
export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  ...input
}: TextFieldProps): ReactElement {
  // A phone pad has no return key, and iOS would add a second toolbar to supply one.
  const hasReturnKey = !input.multiline && input.keyboardType !== 'phone-pad';
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="footnote" color={errorMessage ? 'danger' : 'secondaryText'}>
          {label}
        </Text>
      )}
      <Input
        aria-label={label}
        style={[
          styles.input,
          input.multiline && styles.multilineInput,
          isLabelHidden && styles.unlabelledInput,
        ]}
        accessibilityHint={errorMessage}
        {...(input.multiline && { scrollEnabled: false })}
        {...(hasReturnKey && NEXT_KEY_PROPS)}
        {...input}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingTop: 10 },
  // The input reaches up behind the label, so that a tap anywhere in the row focuses it.
  input: {
    minHeight: MIN_TOUCH_SIZE + spacing.lg,
    marginTop: -28,
    paddingTop: 28,
    paddingBottom: 10,
  },
  unlabelledInput: { minHeight: 48, marginTop: -10, paddingTop: 10 },
  multilineInput: { minHeight: 108, paddingTop: 30, textAlignVertical: 'top' },
});
