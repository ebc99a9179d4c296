import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PageRange } from '../../database/queries/paging';
import type { Database } from '../../database/schema';
import { usePagedQuery } from '../../state/queries';
import type { ButtonAction } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { SearchSheet } from '../../ui/overlay/SearchSheet';
import { useSheets } from '../../ui/overlay/SheetHost';
import { ActionRow } from '../../ui/Row';
import { SectionFooter } from '../../ui/Section';
import { spacing } from '../../ui/theme/tokens';
import { PagedList } from '../PagedList';

interface RecordSheetProps<Item> {
  title: string;
  searchLabel: string;
  /** Identifies `loadPage` in the query cache. */
  queryName: string;
  loadPage: (database: Database, searchText: string, range: PageRange) => Promise<Item[]>;
  renderItem: (item: Item, onPress: () => void) => ReactElement;
  onSelect: (item: Item) => void;
  /** Returns the alternatives to picking a record, such as creating one named `searchText`. */
  getActions: (searchText: string) => ButtonAction[];
}

/** Picks one record from a searchable list. Any choice closes the sheet. */
export function RecordSheet<Item extends { id: string }>(
  props: RecordSheetProps<Item>,
): ReactElement {
  const { title, searchLabel, queryName, loadPage, renderItem, onSelect, getActions } = props;
  const { t } = useTranslation();
  const { closeSheet } = useSheets();
  const [searchText, setSearchText] = useState('');
  const query = usePagedQuery(['picker', queryName, searchText], ({ database }, range) =>
    loadPage(database, searchText, range),
  );
  const actions = getActions(searchText.trim());
  const hasNoMatch = searchText !== '' && query.data?.length === 0;

  function choose(onChoice: () => void): void {
    closeSheet();
    onChoice();
  }

  return (
    <SearchSheet
      title={title}
      searchLabel={searchLabel}
      searchText={searchText}
      onChangeSearchText={setSearchText}
    >
      <PagedList
        query={query}
        renderItem={(item) => renderItem(item, () => choose(() => onSelect(item)))}
        header={
          <View style={actions.length > 0 && styles.actions}>
            <Card>
              {actions.map(({ label, icon, onPress }) => (
                <ActionRow key={label} label={label} icon={icon} onPress={() => choose(onPress)} />
              ))}
            </Card>
          </View>
        }
        footer={
          hasNoMatch ? (
            <SectionFooter>{t('common.noResultsMessage', { searchText })}</SectionFooter>
          ) : null
        }
      />
    </SearchSheet>
  );
}

const styles = StyleSheet.create({ actions: { paddingBottom: spacing.md } });
