import { createContext, use, useEffect, useState, type Dispatch, type SetStateAction } from 'react';

type ListStateName = 'searchText' | 'selectedIds' | 'sort' | 'statusId';

/** One per tab. It outlives the tab's list, which mounts again when the window's layout changes. */
export const ListStateStore = createContext<Map<ListStateName, unknown> | null>(null);

/** Like `useState`, but the value survives the move of a list into or out of the side pane. */
export function useListState<Value>(
  name: ListStateName,
  initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const store = use(ListStateStore);
  if (!store) throw new Error('useListState requires a ListStateStore');
  // Each name is used with one type per tab.
  const [value, setValue] = useState(store.has(name) ? (store.get(name) as Value) : initialValue);
  useEffect(() => void store.set(name, value), [store, name, value]);
  return [value, setValue];
}
