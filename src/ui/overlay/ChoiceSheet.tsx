import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../Card';
import { ChoiceRow } from '../Row';
import { Text } from '../Text';
import { spacing } from '../theme/tokens';
import { Sheet } from './Sheet';
import { useSheets } from './SheetHost';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface ChoiceSheetProps<Value> {
  title: string;
  message?: string;
  choices: readonly Choice<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

/** Offers a short list of options. Choosing one closes the sheet. */
export function ChoiceSheet<Value>(props: ChoiceSheetProps<Value>): ReactElement {
  const { title, message, choices, selectedValue, onSelect } = props;
  const { closeSheet } = useSheets();
  return (
    <Sheet title={title}>
      {message !== undefined && (
        <Text variant="callout" color="secondaryText" style={styles.message}>
          {message}
        </Text>
      )}
      <Card>
        {choices.map(({ value, ...row }, index) => (
          <ChoiceRow
            key={index}
            {...row}
            isSelected={value === selectedValue}
            onPress={() => {
              closeSheet();
              onSelect(value);
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
