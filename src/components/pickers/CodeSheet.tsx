import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildSearchKey, buildSortKey, normalizeSearchText } from '../../domain/searchText';
import { GroupedList } from '../../ui/GroupedList';
import { SearchSheet } from '../../ui/overlay/SearchSheet';
import { useSheets } from '../../ui/overlay/SheetHost';
import { ChoiceRow } from '../../ui/Row';
import { SectionFooter } from '../../ui/Section';

interface CodeOption {
  /** The code. */
  id: string;
  name: string;
  /** Other names that find the option. */
  aliases?: string[];
  /** Why the option cannot be chosen. */
  disabledReason?: string;
}

interface CodeSheetProps {
  title: string;
  searchLabel: string;
  options: readonly CodeOption[];
  selectedCode: string;
  /** Listed first, in this order. The rest follow by name, with the disabled ones last. */
  suggestedCodes: readonly string[];
  header?: ReactElement;
  onSelect: (code: string) => void;
}

/** Picks from a long list of standard codes, such as countries, searchable by name and code. */
export function CodeSheet(props: CodeSheetProps): ReactElement {
  const { title, searchLabel, options, selectedCode, suggestedCodes, header, onSelect } = props;
  const { t } = useTranslation();
  const { closeSheet } = useSheets();
  const [searchText, setSearchText] = useState('');

  const sortedOptions = useMemo(() => {
    const keyedOptions = options.map((option) => ({
      ...option,
      rank: suggestedCodes.includes(option.id) ? suggestedCodes.indexOf(option.id) : Infinity,
      isDisabled: option.disabledReason !== undefined,
      sortKey: buildSortKey(option.name),
      searchKey: buildSearchKey([option.name, option.id, ...(option.aliases ?? [])]),
    }));
    return sortBy(keyedOptions, ['rank', 'isDisabled', 'sortKey']);
  }, [options, suggestedCodes]);
  const query = normalizeSearchText(searchText);
  const matches = sortedOptions.filter((option) => option.searchKey.includes(query));

  return (
    <SearchSheet
      title={title}
      searchLabel={searchLabel}
      searchText={searchText}
      onChangeSearchText={setSearchText}
    >
      <GroupedList
        items={matches}
        header={header}
        footer={
          matches.length === 0 ? (
            <SectionFooter>{t('common.noResultsMessage', { searchText })}</SectionFooter>
          ) : null
        }
        renderItem={({ id, name, disabledReason, isDisabled }) => (
          <ChoiceRow
            label={name}
            description={disabledReason}
            value={id}
            isSelected={id === selectedCode}
            isDisabled={isDisabled}
            onPress={() => {
              closeSheet();
              onSelect(id);
            }}
          />
        )}
      />
    </SearchSheet>
  );
}
