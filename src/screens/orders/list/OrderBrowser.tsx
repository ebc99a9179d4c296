import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../../components/PagedList';
import { listOrders, ORDER_SORTS, type OrderSort } from '../../../database/queries/orderLists';
import type { Status } from '../../../domain/entities';
import { findNextStatus } from '../../../domain/statuses';
import { useDetailPane } from '../../../navigation/detailPane';
import { useListState } from '../../../state/listState';
import { usePagedQuery } from '../../../state/queries';
import type { Selection } from '../../../state/useSelection';
import { TextButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { ChoiceSheet } from '../../../ui/overlay/ChoiceSheet';
import { useSheets } from '../../../ui/overlay/SheetHost';
import { ContentColumn } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/Section';
import { useStatusChange } from '../useStatusChange';
import { StatusFilter } from './StatusFilter';
import { SwipeableOrderRow } from './SwipeableOrderRow';
import { useOrderSections } from './useOrderSections';

interface OrderBrowserProps {
  statuses: readonly Status[];
  statusCounts: Record<string, number>;
  selection: Selection;
}

/** The search field, the status filter and the sorted list. */
export function OrderBrowser({
  statuses,
  statusCounts,
  selection,
}: OrderBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { openDetail, openRecordId } = useDetailPane();
  const { openSheet } = useSheets();
  const { moveToNextStatus } = useStatusChange();
  const [searchText, setSearchText] = useListState('searchText', '');
  const [sort, setSort] = useListState<OrderSort>('sort', 'deadline');
  const [chosenStatusId, setChosenStatusId] = useListState<string | undefined>(
    'statusId',
    undefined,
  );
  // The chosen status can be deleted while it is the filter.
  const status = statuses.find(({ id }) => id === chosenStatusId);
  const filter = { statusId: status?.id, searchText };

  // Each row carries the sort that produced it, so sections match the rows while a new sort loads.
  const query = usePagedQuery(['sortedOrders', filter, sort], async ({ database }, range) =>
    (await listOrders(database, filter, sort, range)).map((order) => ({ ...order, sort })),
  );
  const { getSectionKey, getSectionHeader } = useOrderSections(filter, statusCounts);

  const sortSheet = (
    <ChoiceSheet
      title={t('orders.sortBy')}
      choices={ORDER_SORTS.map((value) => ({ value, label: t(`orders.sorts.${value}`) }))}
      selectedValue={sort}
      onSelect={setSort}
    />
  );
  const sortButton = (
    <TextButton
      icon={ArrowUpDown}
      label={t(`orders.sorts.${sort}`)}
      accessibilityLabel={`${t('orders.sortBy')}: ${t(`orders.sorts.${sort}`)}`}
      onPress={() => openSheet(sortSheet)}
    />
  );

  return (
    <>
      <ContentColumn>
        <SearchField label={t('orders.search')} value={searchText} onChangeText={setSearchText} />
      </ContentColumn>
      <StatusFilter
        statuses={statuses}
        statusCounts={statusCounts}
        selectedStatusId={status?.id}
        onSelect={setChosenStatusId}
      />
      <PagedList
        query={query}
        searchText={searchText}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t('orders.noneInStatus')}
            message={t('orders.noneInStatusMessage')}
          />
        }
        getRowKind={(order) => (order.isFinished ? 'finished' : 'open')}
        getSectionKey={getSectionKey}
        renderSectionHeader={(order, isFirst) => (
          <SectionHeader {...getSectionHeader(order)} action={isFirst && sortButton} />
        )}
        renderItem={(order) => (
          <SwipeableOrderRow
            order={order}
            nextStatus={
              selection.selectedIds ? undefined : findNextStatus(order.statusId, statuses)
            }
            onAdvance={() => moveToNextStatus(order)}
            isHighlighted={order.id === openRecordId}
            isChecked={selection.selectedIds?.includes(order.id)}
            onPress={() =>
              selection.selectedIds
                ? selection.toggleId(order.id)
                : openDetail('OrderDetail', { id: order.id })
            }
          />
        )}
      />
    </>
  );
}
