import type { ReactElement } from 'react';

import { ChoiceSheet, type ChoiceSheetProps } from '../overlay/ChoiceSheet';
import { useSheets } from '../overlay/SheetHost';
import { LinkRow } from '../Row';

/** A row that shows the selected option and opens the others in a sheet. */
export function PickerRow<Value>(props: ChoiceSheetProps<Value>): ReactElement {
  const { openSheet } = useSheets();
  const selectedChoice = props.choices.find((choice) => choice.value === props.selectedValue);
  return (
    <LinkRow
      label={props.title}
      value={selectedChoice?.label}
      onPress={() => openSheet(<ChoiceSheet {...props} />)}
    />
  );
}
