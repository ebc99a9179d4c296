import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PagedQueryState } from '../state/queries';
import { EmptyState } from '../ui/EmptyState';
import { GroupedList, type GroupedListHandle, type GroupedListProps } from '../ui/GroupedList';
import { QueryView } from './QueryView';

interface PagedListProps<Item> extends Omit<GroupedListProps<Item>, 'items' | 'onEndReached'> {
  query: PagedQueryState<Item>;
  /** The text that `query` searches for. */
  searchText?: string;
  /** Replaces the list when it has no items and nothing is searched for. */
  emptyState?: ReactElement;
}

/**
 * Keeps the rows as they are while `isPaused`. Rendering them is most of the cost of a keystroke or
 * a navigation, and is wasted when they are about to be replaced or covered.
 */
const PausableList = memo(
  ({ children }: { isPaused: boolean; children: ReactElement }) => children,
  (_previousProps, props) => props.isPaused,
);
PausableList.displayName = 'PausableList';

export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, searchText = '', emptyState, ...list } = props;
  const { t } = useTranslation();
  const isFocused = useIsFocused();

  // While the next result loads, the previous one stays, so its explanation must stay too.
  const [resultSearchText, setResultSearchText] = useState(searchText);
  if (!query.isPlaceholderData && resultSearchText !== searchText) setResultSearchText(searchText);

  // Another search, filter or sort starts at its first row.
  const listHandle = useRef<GroupedListHandle>(null);
  useEffect(() => {
    if (query.isPlaceholderData) listHandle.current?.scrollToTop();
  }, [query.isPlaceholderData]);

  return (
    <QueryView query={query}>
      {(items) => {
        if (items.length > 0 || !emptyState) {
          return (
            <PausableList isPaused={query.isPlaceholderData || !isFocused}>
              <GroupedList
                ref={listHandle}
                items={items}
                onEndReached={query.loadNextPage}
                {...list}
              />
            </PausableList>
          );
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
