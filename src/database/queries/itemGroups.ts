/** Order lines summed by product, and free-text lines by name. */
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { DateRange } from '../../domain/calendarPeriods';
import type { MinorUnits, Timestamp } from '../../domain/entities';
import type { Database } from '../schema';
import { sumAmounts } from './aggregates';
import { matchOpenOrders, matchSales, type ItemGroupKey } from './orderConditions';
import type { PageRange } from './paging';

/** `name` is the product's current name, or a line's name when there is no product. */
interface ItemGroup extends ItemGroupKey {
  quantity: number;
  /** `productId` while that product can be opened; `null` for free text or a deleted product. */
  liveProductId: string | null;
}

export interface ProductRevenue extends ItemGroup {
  /** Quantity times unit price, before the orders' discounts and shipping fees. */
  revenue: MinorUnits;
}

export interface OpenItemGroup extends ItemGroup {
  orderCount: number;
  /** `null` when none of the orders has a deadline. */
  earliestDeadline: Timestamp | null;
}

/** Returns the `limit` groups with the highest revenue among the sales in `dateRange`. */
export async function listTopProducts(
  database: Database,
  dateRange: DateRange,
  limit: number,
): Promise<ProductRevenue[]> {
  const revenue = sql`${sumAmounts('quantity * unitPrice')} AS revenue`;
  const { rows } = await sql<ProductRevenue>`
    SELECT productId, name, liveProductId, quantity, revenue
    FROM (${selectItemGroups(matchSales(dateRange), revenue)})
    ORDER BY revenue DESC, name, productId
    LIMIT ${limit}`.execute(database);
  return rows;
}

/** Returns what the open orders need made, the most urgent first. */
export async function listOpenItemGroups(
  database: Database,
  { offset, limit }: PageRange,
): Promise<OpenItemGroup[]> {
  const orderFigures = sql`
    count(DISTINCT orderId) AS orderCount,
    min((SELECT deadline FROM orders WHERE orders.id = orderId)) AS earliestDeadline`;
  const { rows } = await sql<OpenItemGroup>`
    SELECT productId, name, liveProductId, quantity, orderCount, earliestDeadline
    FROM (${selectItemGroups(matchOpenOrders(), orderFigures)})
    ORDER BY earliestDeadline NULLS LAST, name, productId
    LIMIT ${limit} OFFSET ${offset}`.execute(database);
  return rows;
}

/** Selects the `ItemGroup` columns and `aggregates` for the lines of the matching orders. */
function selectItemGroups(
  orderCondition: RawBuilder<SqlBool>,
  aggregates: RawBuilder<unknown>,
): RawBuilder<unknown> {
  // CROSS JOIN fixes the join order: first the matching orders, then their lines.
  return sql`
    SELECT itemGroups.*,
      coalesce(products.name, itemName) AS name,
      iif(products.deletedAt IS NULL, products.id, NULL) AS liveProductId
    FROM (
      SELECT productId, min(name) AS itemName, sum(quantity) AS quantity, ${aggregates}
      FROM orderListings CROSS JOIN orderItems ON orderId = orderListings.id
      WHERE ${orderCondition} AND orderItems.deletedAt IS NULL
      GROUP BY productId, iif(productId IS NULL, name, NULL)
    ) AS itemGroups
    LEFT JOIN products ON products.id = productId`;
}
