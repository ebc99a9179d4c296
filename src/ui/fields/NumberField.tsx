import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { useLayout } from '../theme/useLayout';
import { FieldError } from './FieldError';
import { FormattedInput, type FormattedInputProps } from './FormattedInput';

interface NumberFieldProps extends FormattedInputProps {
  label: string;
  errorMessage?: string;
}

/** A row of a `Card` with its label beside the input. */
export function NumberField({ label, errorMessage, ...input }: NumberFieldProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <View style={styles.field}>
      <View style={hasLargeText ? styles.stack : styles.row}>
        <Text aria-hidden color={errorMessage ? 'danger' : 'text'}>
          {label}
        </Text>
        <View style={!hasLargeText && styles.inputColumn}>
          <FormattedInput
            aria-label={label}
            accessibilityHint={errorMessage}
            textAlign={hasLargeText ? 'left' : 'right'}
            style={styles.input}
            {...input}
          />
        </View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { paddingVertical: spacing.sm },
  inputColumn: { flex: 1 },
  input: { minHeight: 48 },
});
