import type { ReactElement } from 'react';

import type { ButtonAction } from '../Button';
import { Card } from '../Card';
import { ActionRow } from '../Row';
import { Sheet } from './Sheet';
import { useSheets } from './SheetHost';

export interface MenuAction extends ButtonAction {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** Lists actions; put destructive ones last. Choosing one closes the sheet. */
export function MenuSheet(props: { title: string; actions: MenuAction[] }): ReactElement {
  const { closeSheet } = useSheets();
  return (
    <Sheet title={props.title}>
      <Card>
        {props.actions.map(({ onPress, isDestructive, ...row }) => (
          <ActionRow
            key={row.label}
            {...row}
            labelColor={isDestructive ? 'danger' : 'text'}
            onPress={() => {
              closeSheet();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
