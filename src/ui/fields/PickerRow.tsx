import type { ReactElement } from 'react';

import { ChoiceSheet, type ChoiceSheetProps } from '../overlay/ChoiceSheet';
import { useSheets } from '../overlay/SheetHost';
import { LinkRow } from '../Row';

/** A row that shows the selected option and opens the others in a sheet. */
export function PickerRow<Value>({
  description,
  ...props
}: ChoiceSheetProps<Value> & { description?: string }): ReactElement {
  const { openSheet } = useSheets();
  const selectedChoice = props.choices.find((choice) => choice.value === props.selectedValue);
  return (
    <LinkRow
      label={props.title}
      description={description}
      value={selectedChoice?.label}
      onPress={() => openSheet(<ChoiceSheet {...props} />)}
    />
  );
}
