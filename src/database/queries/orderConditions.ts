/**
 * Conditions on `orderListings`. A figure and the list of orders behind it use the same condition,
 * so the two cannot disagree.
 */
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { toTimeRange, type DateRange } from '../../domain/calendarPeriods';
import { FINISHED_KEY_START } from '../../domain/deadlines';

type Condition = RawBuilder<SqlBool>;

/** Identifies the lines of one product or, when `productId` is `null`, the free-text lines `name`. */
export interface ItemGroupKey {
  productId: string | null;
  name: string;
}

export function matchSalesStatus(): Condition {
  // The unary plus keeps the planner off the status index, which most orders would match.
  return sql`+orderListings.statusId IN (SELECT id FROM statuses WHERE countsAsSales)`;
}

/** An order is a sale on the local day of its `shippedAt`, or on its `orderDate` if it has none. */
export function matchSales(dateRange: DateRange): Condition {
  const { start, end } = toTimeRange(dateRange);
  return sql`${matchSalesStatus()} AND (
    (orderListings.shippedAt >= ${start} AND orderListings.shippedAt < ${end})
    OR (orderListings.shippedAt IS NULL
      AND orderListings.orderDate BETWEEN ${dateRange.firstDate} AND ${dateRange.lastDate}))`;
}

export function matchBalanceDue(): Condition {
  return sql`orderListings.total > orderListings.paidAmount AND ${matchSalesStatus()}`;
}

export function matchOpenOrders(): Condition {
  return sql`orderListings.deadlineSortKey < ${FINISHED_KEY_START}`;
}

export function matchDeadlines(dateRange: DateRange): Condition {
  const { start, end } = toTimeRange(dateRange);
  return sql`orderListings.id IN (SELECT id FROM orders WHERE deadline >= ${start} AND deadline < ${end})`;
}

export function matchProduct(productId: string): Condition {
  return sql`orderListings.id IN (
    SELECT orderId FROM orderItems WHERE productId = ${productId} AND deletedAt IS NULL)`;
}

export function matchOpenItemGroup({ productId, name }: ItemGroupKey): Condition {
  // The inner `orderListings` is the subquery's own, so only the open orders' lines are read.
  return sql`orderListings.id IN (
    SELECT orderId FROM orderListings CROSS JOIN orderItems ON orderId = orderListings.id
    WHERE ${matchOpenOrders()} AND deletedAt IS NULL
      AND +productId IS ${productId} AND (productId IS NOT NULL OR name = ${name}))`;
}
