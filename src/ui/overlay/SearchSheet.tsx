import type { ReactElement, ReactNode } from 'react';

import { SearchBar } from '../fields/SearchField';
import { Sheet } from './Sheet';

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  /** The list of results. */
  children: ReactNode;
}

export function SearchSheet(props: SearchSheetProps): ReactElement {
  return (
    <Sheet title={props.title} hasList>
      <SearchBar
        label={props.searchLabel}
        value={props.searchText}
        onChangeText={props.onChangeSearchText}
      />
      {props.children}
    </Sheet>
  );
}
