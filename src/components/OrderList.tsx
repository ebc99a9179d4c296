import type { ReactElement } from 'react';

import { listOrders, type OrderFilter, type OrderSummary } from '../database/queries/orderLists';
import type { MinorUnits } from '../domain/entities';
import { useAppNavigation } from '../navigation/routes';
import { usePagedQuery } from '../state/queries';
import { OrderRow } from './OrderRow';
import { PagedList } from './PagedList';

interface OrderListProps {
  filter: OrderFilter;
  header?: ReactElement;
  footer?: ReactElement | null;
  emptyState?: ReactElement;
  /** Returns the amount to show in place of an order's total. */
  getAmount?: (order: OrderSummary) => MinorUnits;
}

/** The orders that match `filter`, open ones first. Each row pushes its order. */
export function OrderList({ filter, getAmount, ...list }: OrderListProps): ReactElement {
  const navigation = useAppNavigation();
  const query = usePagedQuery(['orders', filter, 'deadline'], ({ database }, range) =>
    listOrders(database, filter, 'deadline', range),
  );
  return (
    <PagedList
      query={query}
      renderItem={(order) => (
        <OrderRow
          order={order}
          showsCustomer={filter.customerId === undefined}
          amount={getAmount?.(order)}
          onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
        />
      )}
      {...list}
    />
  );
}
