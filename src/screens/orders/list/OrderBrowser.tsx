import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { PagedList } from '../../../components/PagedList';
import {
  listOrders,
  type OrderSort,
  type OrderSummary,
} from '../../../database/queries/orderLists';
import type { Status } from '../../../domain/entities';
import { findNextStatus } from '../../../domain/statuses';
import { useDetailPane } from '../../../navigation/detailPane';
import { useListState } from '../../../state/listState';
import { usePagedQuery } from '../../../state/queries';
import type { Selection } from '../../../state/useSelection';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { ContentColumn } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/Section';
import { useStatusChange } from '../useStatusChange';
import { SortButton } from './SortButton';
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

  // Rows and section headers are memoised, so their props must keep their identity.
  const pressOrder = useLatestCallback(({ id }: OrderSummary) =>
    selection.selectedIds ? selection.toggleId(id) : openDetail('OrderDetail', { id }),
  );
  const advanceOrder = useLatestCallback(moveToNextStatus);
  const sortButton = useMemo(() => <SortButton sort={sort} onSelect={setSort} />, [sort, setSort]);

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
        getSectionKey={getSectionKey}
        renderSectionHeader={(order, isFirst) => (
          <SectionHeader {...getSectionHeader(order)} action={isFirst && sortButton} />
        )}
        renderItem={(order) => (
          <SwipeableOrderRow
            order={order}
            isInDeadlineSection={order.sort === 'deadline'}
            nextStatus={
              selection.selectedIds ? undefined : findNextStatus(order.statusId, statuses)
            }
            onAdvance={advanceOrder}
            isHighlighted={order.id === openRecordId}
            isChecked={selection.selectedIds?.includes(order.id)}
            onPress={pressOrder}
          />
        )}
      />
    </>
  );
}
