import { xor } from 'es-toolkit/array';
import { useState } from 'react';

export interface Selection {
  /** In the order of selection; `null` outside selection mode. */
  selectedIds: string[] | null;
  startSelection: () => void;
  endSelection: () => void;
  toggleId: (id: string) => void;
}

/** The multi-select state of a list. */
export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  return {
    selectedIds,
    startSelection: () => setSelectedIds([]),
    endSelection: () => setSelectedIds(null),
    toggleId: (id) => setSelectedIds((ids) => xor(ids ?? [], [id])),
  };
}
