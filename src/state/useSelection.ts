import { useIsFocused } from '@react-navigation/native';
import { xor } from 'es-toolkit/array/xor';

import { useAndroidBackButton } from '../ui/useAndroidBackButton';
import { useListState } from './listState';

export interface Selection {
  /** In the order of selection; `null` outside selection mode. */
  selectedIds: string[] | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleId: (id: string) => void;
}

/** The multi-select state of a list. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useListState<string[] | null>('selectedIds', null);
  const endSelection = (): void => setSelectedIds(null);
  useAndroidBackButton(useIsFocused() && selectedIds ? endSelection : null);
  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection,
    toggleId: (id) => setSelectedIds((ids) => xor(ids ?? [], [id])),
  };
}
