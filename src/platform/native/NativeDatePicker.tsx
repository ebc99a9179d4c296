import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { ValuePill } from '../../ui/fields/ValuePill';
import { useColors } from '../../ui/theme/colors';
import { Touchable } from '../../ui/Touchable';
import type { DatePickerProps } from '../nativeViews';

/** iOS draws a button that opens its own popover. Android has only the dialog. */
export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, formattedValue, accessibilityLabel, onChange } = props;
  const colors = useColors();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const picker = (
    <DateTimePicker
      mode={mode}
      value={new Date(value)}
      display={Platform.OS === 'ios' ? 'compact' : 'default'}
      accentColor={colors.accent}
      onDismiss={() => setIsDialogOpen(false)}
      onValueChange={(_event, date) => {
        setIsDialogOpen(false);
        onChange(date.getTime());
      }}
    />
  );
  if (Platform.OS === 'ios') return picker;

  return (
    <Touchable
      aria-label={`${accessibilityLabel}, ${formattedValue}`}
      onPress={() => setIsDialogOpen(true)}
    >
      <ValuePill text={formattedValue} />
      {isDialogOpen && picker}
    </Touchable>
  );
}
