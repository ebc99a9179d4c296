import { useFocusEffect } from '@react-navigation/native';
import { xor } from 'es-toolkit/array/xor';
import { useCallback } from 'react';

import { findRowStates } from '../database/queries/rowStates';
import { subscribeToBackButton } from '../ui/androidBackButton';
import { useListState } from './listState';
import { useDatabaseQuery } from './queries';

export interface Selection {
  /** In the order of selection, without deleted records; `null` outside selection mode. */
  selectedIds: string[] | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleId: (id: string) => void;
}

/** The multi-select state of a list of the records in `tableName`. */
export function useSelection(tableName: 'orders' | 'customers'): Selection {
  const [toggledIds, setToggledIds] = useListState<string[] | null>('selectedIds', null);
  const isSelecting = toggledIds !== null;
  const endSelection = useCallback(() => setToggledIds(null), [setToggledIds]);
  useFocusEffect(
    useCallback(
      () => (isSelecting ? subscribeToBackButton(endSelection) : undefined),
      [isSelecting, endSelection],
    ),
  );

  // A record can be deleted, here or on another device, while it is selected.
  const rowStates = useDatabaseQuery(['rowStates', tableName, toggledIds], async ({ database }) =>
    toggledIds ? findRowStates(database, tableName, toggledIds) : null,
  ).data;

  return {
    selectedIds: toggledIds && toggledIds.filter((id) => rowStates?.get(id) !== 'removed'),
    startSelection: () => setToggledIds([]),
    endSelection,
    toggleId: (id) => setToggledIds((ids) => xor(ids ?? [], [id])),
  };
}
