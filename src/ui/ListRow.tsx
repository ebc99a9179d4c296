import type { ReactElement, ReactNode } from 'react';

import { RowButton } from './Row';
import { SelectionMark } from './SelectionMark';
import { useColors } from './theme/colors';
import type { TouchableProps } from './Touchable';

export interface ListRowState extends Pick<
  TouchableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  onPress: () => void;
  /** The row's record is open in the detail pane. */
  isHighlighted?: boolean;
  /** Defined while the list is in selection mode. */
  isChecked?: boolean;
}

/** The frame of a record's row in a list. */
export function ListRow(props: ListRowState & { children: ReactNode }): ReactElement {
  const { isHighlighted, isChecked, children, ...touchable } = props;
  const colors = useColors();
  const isSelecting = isChecked !== undefined;
  const isTinted = isSelecting ? isChecked : isHighlighted;
  return (
    <RowButton
      {...touchable}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-selected={isHighlighted && !isSelecting}
      style={{ backgroundColor: isTinted ? colors.accentFill : colors.surface }}
    >
      {isSelecting && <SelectionMark isChecked={isChecked} />}
      {children}
    </RowButton>
  );
}
