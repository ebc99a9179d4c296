import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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
 * Keeps the rows as they are while `isPaused`. Rendering them is most of the cost of a keystroke,
 * and is wasted when they are about to be replaced.
 */
const PausableList = memo(
  ({ children }: { isPaused: boolean; children: ReactElement }) => children,
  (_previousProps, props) => props.isPaused,
);
PausableList.displayName = 'PausableList';

export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, searchText = '', emptyState, ...list } = props;
  const { t } = useTranslation();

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
        const isEmpty = items.length === 0 && emptyState !== undefined;
        const resultText = resultSearchText.trim();
        if (isEmpty && resultText === '') return emptyState;
        // The last rows stay mounted behind "No results". The next keystroke often has results
        // again, as while romaji turns into kana, and recycling rows is faster than mounting them.
        return (
          <View style={styles.frame}>
            <View aria-hidden={isEmpty} style={[StyleSheet.absoluteFill, isEmpty && styles.hidden]}>
              <PausableList isPaused={query.isPlaceholderData || isEmpty}>
                <GroupedList
                  ref={listHandle}
                  items={items}
                  onEndReached={query.loadNextPage}
                  {...list}
                />
              </PausableList>
            </View>
            {isEmpty && (
              <EmptyState
                icon={SearchX}
                title={t('common.noResultsTitle')}
                message={t('common.noResultsMessage', { searchText: resultText })}
              />
            )}
          </View>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
