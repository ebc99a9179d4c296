/** Pages and counts of orders, read from the listings. */
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
import { sql, type SelectQueryBuilder } from 'kysely';

import { toDayRange } from '../../domain/calendarPeriods';
import type { DeadlineSection, DeadlineSectionName } from '../../domain/deadlines';
import type { CalendarDate, Order } from '../../domain/entities';
import type { OrderProfit } from '../../domain/orderProfit';
import { sortByIds, toSqlList } from '../bulkSql';
import type { Database, DatabaseSchema, OrderListing } from '../schema';
import {
  matchBalanceDue,
  matchDeadlines,
  matchOpenItemGroup,
  matchOpenOrders,
  matchProduct,
  matchSales,
  type ItemGroupKey,
} from './orderConditions';
import type { PageRange } from './paging';
import { listMatchingIds, matchSearchText } from './search';
import { listStatuses } from './statuses';

export const ORDER_SORTS = ['deadline', 'created', 'total', 'status'] as const;

export type OrderSort = (typeof ORDER_SORTS)[number];

/** An absent property does not restrict. */
export interface OrderFilter {
  statusId?: string;
  customerId?: string;
  searchText?: string;
  /** Orders whose status counts as sales and whose total exceeds their payments. */
  hasBalanceDue?: true;
  /** Orders that the sales figures of this day count. */
  salesDate?: CalendarDate;
  /** Orders, open or finished, whose deadline is on this local day. */
  deadlineDate?: CalendarDate;
  /** Orders with a line of this product. */
  productId?: string;
  /** Open orders with a line in this group: the orders of one row of `listOpenItemGroups`. */
  openItemGroup?: ItemGroupKey;
}

/** What a row in a list of orders shows. */
export interface OrderSummary
  extends Omit<OrderListing, 'searchKey' | keyof OrderProfit>, Pick<Order, 'title' | 'deadline'> {
  /** `null` when the order has no customer or its customer is deleted. */
  customerName: string | null;
  statusName: string;
  statusColor: string;
  isFinished: boolean;
}

type ListingQuery<Row> = SelectQueryBuilder<DatabaseSchema, 'orderListings', Row>;

export async function listOrders(
  database: Database,
  filter: OrderFilter,
  sort: OrderSort,
  range: PageRange,
): Promise<OrderSummary[]> {
  const ids =
    sort === 'status'
      ? await listOrderIdsByStatus(database, filter, range)
      : await listOrderIds(database, filter, sort, range);
  return listOrderSummaries(database, ids);
}

/** Returns the summaries of the non-deleted orders among `ids`, in the order of `ids`. */
export async function listOrderSummaries(
  database: Database,
  ids: readonly string[],
): Promise<OrderSummary[]> {
  if (ids.length === 0) return [];
  const summaries = await database
    .selectFrom('orderListings as listing')
    .innerJoin('orders', 'orders.id', 'listing.id')
    .innerJoin('statuses', 'statuses.id', 'listing.statusId')
    .leftJoin('customers', (join) =>
      join.onRef('customers.id', '=', 'listing.customerId').on('customers.deletedAt', 'is', null),
    )
    .select([
      'listing.id',
      'listing.statusId',
      'listing.customerId',
      'listing.orderDate',
      'listing.shippedAt',
      'listing.createdAt',
      'listing.total',
      'listing.paidAmount',
      'listing.deadlineSortKey',
      'orders.title',
      'orders.deadline',
      'customers.name as customerName',
      'statuses.name as statusName',
      'statuses.color as statusColor',
      'statuses.isFinished',
    ])
    .where('listing.id', 'in', toSqlList(ids))
    .execute();
  return sortByIds(summaries, ids);
}

export async function countOrders(database: Database, filter: OrderFilter = {}): Promise<number> {
  const { statusId, ...otherConditions } = filter;
  if (Object.values(otherConditions).every(isUndefined)) {
    const counts = await countOrdersByStatus(database);
    return statusId === undefined ? sum(Object.values(counts)) : (counts[statusId] ?? 0);
  }
  const { orderCount } = await selectListings(database, filter)
    .select((builder) => builder.fn.countAll<number>().as('orderCount'))
    .executeTakeFirstOrThrow();
  return orderCount;
}

export async function countOrdersByStatus(database: Database): Promise<Record<string, number>> {
  const rows = await database
    .selectFrom('statusCounts')
    .selectAll()
    .where('orderCount', '>', 0)
    .execute();
  return Object.fromEntries(rows.map((row) => [row.id, row.orderCount]));
}

export async function countOrdersByDeadlineSection(
  database: Database,
  filter: OrderFilter,
  sections: readonly DeadlineSection[],
): Promise<Partial<Record<DeadlineSectionName, number>>> {
  const openSections = sections.filter((section) => section.name !== 'finished');
  const sectionCases = openSections.map(
    ({ name, endKey }) => sql`WHEN deadlineSortKey < ${endKey} THEN ${name}`,
  );
  const rows = await selectListings(database, filter)
    .select([
      sql<DeadlineSectionName>`CASE ${sql.join(sectionCases, sql` `)} END`.as('name'),
      sql<number>`count(*)`.as('orderCount'),
    ])
    .where(matchOpenOrders())
    .groupBy('name')
    .execute();
  // Most orders are finished, and counting all orders is faster than classifying each.
  const finishedCount =
    (await countOrders(database, filter)) - sumBy(rows, (row) => row.orderCount);
  return {
    ...Object.fromEntries(openSections.map(({ name }) => [name, 0])),
    ...Object.fromEntries(rows.map(({ name, orderCount }) => [name, orderCount])),
    finished: finishedCount,
  };
}

export function selectListings(
  database: Database,
  filter: OrderFilter,
  sort: OrderSort = 'deadline',
): ListingQuery<object> {
  const { statusId, customerId, searchText, salesDate, deadlineDate, productId, openItemGroup } =
    filter;
  let query = database
    .selectFrom('orderListings')
    .where(matchSearchText('orderListings', searchText));
  if (statusId !== undefined) {
    // One status can hold nearly every order. A unary plus keeps the planner off the status index
    // when that index does not give the sort order, or when another one is more selective.
    const selectiveValue = customerId ?? salesDate ?? deadlineDate ?? productId ?? openItemGroup;
    const usesStatusIndex = sort === 'deadline' && selectiveValue === undefined && !searchText;
    query = query.where(usesStatusIndex ? sql`statusId` : sql`+statusId`, '=', statusId);
  }
  if (customerId !== undefined) query = query.where('customerId', '=', customerId);
  if (filter.hasBalanceDue) query = query.where(matchBalanceDue());
  if (salesDate !== undefined) query = query.where(matchSales(toDayRange(salesDate)));
  if (deadlineDate !== undefined) query = query.where(matchDeadlines(toDayRange(deadlineDate)));
  if (productId !== undefined) query = query.where(matchProduct(productId));
  if (openItemGroup !== undefined) query = query.where(matchOpenItemGroup(openItemGroup));
  return query;
}

const SORT_COLUMNS = {
  deadline: { column: 'deadlineSortKey', direction: 'asc' },
  created: { column: 'createdAt', direction: 'desc' },
  total: { column: 'total', direction: 'desc' },
} as const;

function listOrderIds(
  database: Database,
  filter: OrderFilter,
  sort: keyof typeof SORT_COLUMNS,
  range: PageRange,
): Promise<string[]> {
  const { column, direction } = SORT_COLUMNS[sort];
  return listMatchingIds(database, filter.searchText ?? '', range, (searchText) =>
    selectListings(database, { ...filter, searchText }, sort)
      .orderBy(column, direction)
      .orderBy('id', direction),
  );
}

/** Concatenates the statuses' deadline sorts, so that reordering statuses rewrites no listing. */
async function listOrderIdsByStatus(
  database: Database,
  filter: OrderFilter,
  { offset, limit }: PageRange,
): Promise<string[]> {
  const statusIds =
    filter.statusId === undefined
      ? (await listStatuses(database)).map((status) => status.id)
      : [filter.statusId];
  const ids: string[] = [];
  let remainingOffset = offset;
  for (const statusId of statusIds) {
    const statusFilter = { ...filter, statusId };
    const range = { offset: remainingOffset, limit: limit - ids.length };
    const statusOrderIds = await listOrderIds(database, statusFilter, 'deadline', range);
    ids.push(...statusOrderIds);
    if (ids.length === limit) break;
    const isStatusSkipped = remainingOffset > 0 && statusOrderIds.length === 0;
    remainingOffset = isStatusSkipped
      ? remainingOffset - (await countOrders(database, statusFilter))
      : 0;
  }
  return ids;
}
