import type { ReactElement } from 'react';

import type { Status } from '../../domain/entities';
import { ColorDot } from '../../ui/Chip';
import { ChoiceSheet, type ChoiceSheetProps } from '../../ui/overlay/ChoiceSheet';

interface StatusSheetProps extends Pick<ChoiceSheetProps<string>, 'title' | 'message'> {
  statuses: readonly Status[];
  selectedStatusId?: string;
  onSelect: (status: Status) => void;
}

export function StatusSheet({
  statuses,
  selectedStatusId,
  ...sheet
}: StatusSheetProps): ReactElement {
  return (
    <ChoiceSheet
      {...sheet}
      choices={statuses.map((status) => ({
        value: status,
        label: status.name,
        leading: <ColorDot color={status.color} />,
      }))}
      selectedValue={statuses.find((status) => status.id === selectedStatusId)}
    />
  );
}
