import type { ReactElement, ReactNode } from 'react';

import { RowButton } from './Row';
import { SelectionMark } from './SelectionMark';
import { useColorStyles } from './theme/colorStyles';
import type { TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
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
export function ListRow(props: ListRowProps & { children: ReactNode }): ReactElement {
  const { isHighlighted, isChecked, children, ...touchable } = props;
  const { background } = useColorStyles();
  const isSelecting = isChecked !== undefined;
  const isTinted = isHighlighted && !isSelecting;
  return (
    <RowButton
      {...touchable}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      aria-selected={isTinted}
      style={isTinted ? background.accentFill : background.surface}
    >
      {isSelecting && <SelectionMark isChecked={isChecked} />}
      {children}
    </RowButton>
  );
}
