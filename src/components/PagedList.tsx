import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQueryState } from '../state/queries';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList, type GroupedListProps } from '../ui/GroupedList';
import { QueryView } from './QueryView';

interface PagedListProps<Item> extends Omit<GroupedListProps<Item>, 'items' | 'onEndReached'> {
  query: PagedQueryState<Item>;
  /** The text that `query` searches for. */
  searchText?: string;
  /** Replaces the list when it has no items and nothing is searched for. */
  emptyState?: ReactElement;
}

export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, searchText = '', emptyState, ...list } = props;
  const { t } = useTranslation();

  // While the next result loads, the previous one stays, so its explanation must stay too.
  const [resultSearchText, setResultSearchText] = useState(searchText);
  if (!query.isPlaceholderData && resultSearchText !== searchText) setResultSearchText(searchText);

  return (
    <QueryView query={query}>
      {(items) => {
        if (items.length > 0 || !emptyState) {
          return <GroupedList items={items} onEndReached={query.loadNextPage} {...list} />;
        }
        if (resultSearchText.trim() === '') return emptyState;
        return (
          <EmptyState
            icon={SearchX}
            title={t('common.noResultsTitle')}
            message={t('common.noResultsMessage', { searchText: resultSearchText.trim() })}
          />
        );
      }}
    </QueryView>
  );
}
