import { sum } from 'es-toolkit/math/sum';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  countOrdersByDeadlineSection,
  type OrderFilter,
  type OrderSort,
  type OrderSummary,
} from '../../../database/queries/orderLists';
import { findDeadlineSection, getDeadlineSections } from '../../../domain/deadlines';
import { useNow } from '../../../state/currentTime';
import { useDatabaseQuery } from '../../../state/queries';
import { useFormatters } from '../../../state/settings';

type SortedOrder = OrderSummary & { sort: OrderSort };

interface OrderSections {
  getSectionKey: (order: SortedOrder) => string;
  getSectionHeader: (firstOrder: SortedOrder) => {
    title: string;
    detail?: string;
    titleColor?: 'danger';
  };
}

/** Divides the order list by deadline or by status. Search results have sections but no counts. */
export function useOrderSections(
  { statusId, searchText }: OrderFilter,
  statusCounts: Record<string, number>,
): OrderSections {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const now = useNow();
  const sections = useMemo(() => getDeadlineSections(now), [now]);
  const sectionCounts = useDatabaseQuery(['sectionCounts', statusId, now], ({ database }) =>
    countOrdersByDeadlineSection(database, { statusId }, sections),
  ).data;

  function formatCount(count: number | undefined): string | undefined {
    return searchText || !count ? undefined : formatNumber(count);
  }

  return {
    getSectionKey(order) {
      if (order.sort === 'deadline') return findDeadlineSection(sections, order.deadlineSortKey);
      return order.sort === 'status' ? order.statusId : '';
    },
    getSectionHeader(order) {
      if (order.sort === 'deadline') {
        const name = findDeadlineSection(sections, order.deadlineSortKey);
        return {
          title: t(`orders.sections.${name}`),
          detail: formatCount(sectionCounts?.[name]),
          titleColor: name === 'overdue' ? 'danger' : undefined,
        };
      }
      if (order.sort === 'status') {
        return { title: order.statusName, detail: formatCount(statusCounts[order.statusId]) };
      }
      const orderCount =
        statusId === undefined ? sum(Object.values(statusCounts)) : statusCounts[statusId];
      return { title: t(`orders.sections.${order.sort}`), detail: formatCount(orderCount) };
    },
  };
}
