/** Sums over the orders that count as sales in a range of days. */
import { sql } from 'kysely';

import type { DateRange } from '../../domain/calendarPeriods';
import type { MinorUnits } from '../../domain/entities';
import type { Database } from '../schema';
import { sumAmounts } from './aggregates';
import { matchSales } from './orderConditions';

export interface SalesTotals {
  total: MinorUnits;
  orderCount: number;
}

export interface GrossProfit {
  /**
   * The revenue of the lines that have a cost, less that cost and less their share of their orders'
   * discounts. Shipping fees are left out, because postage is not recorded as a cost.
   */
  amount: MinorUnits;
  /** The number of lines that `amount` leaves out because their cost is unknown. */
  uncostedItemCount: number;
}

export function sumSales(database: Database, dateRange: DateRange): Promise<SalesTotals> {
  return database
    .selectFrom('orderListings')
    .select([sumAmounts('total').as('total'), sql<number>`count(*)`.as('orderCount')])
    .where(matchSales(dateRange))
    .executeTakeFirstOrThrow();
}

export async function hasSales(database: Database, dateRange: DateRange): Promise<boolean> {
  const sale = await database
    .selectFrom('orderListings')
    .select('id')
    .where(matchSales(dateRange))
    .limit(1)
    .executeTakeFirst();
  return sale !== undefined;
}

/** Returns `null` when no line that was sold in `dateRange` has a cost. */
export async function findGrossProfit(
  database: Database,
  dateRange: DateRange,
): Promise<GrossProfit | null> {
  // The part of a discount that exceeds the lines' subtotal reduces the shipping fee instead.
  const discountShare = 'round(min(discount, subtotal) * costedSubtotal / subtotal)';
  const { rows } = await sql<GrossProfit & { costedItemCount: number }>`
    SELECT ${sumAmounts('costedSubtotal - cost')} - ${sumAmounts(discountShare)} AS amount,
      total(costedItemCount) AS costedItemCount,
      total(itemCount - costedItemCount) AS uncostedItemCount
    FROM (
      SELECT orderId,
        count(*) AS itemCount,
        count(unitCost) AS costedItemCount,
        ${sumAmounts('quantity * unitPrice')} AS subtotal,
        ${sumAmounts('quantity * unitPrice * (unitCost IS NOT NULL)')} AS costedSubtotal,
        ${sumAmounts('quantity * unitCost')} AS cost
      FROM orderItems
      WHERE orderId IN (SELECT id FROM orderListings WHERE ${matchSales(dateRange)})
        AND deletedAt IS NULL
      GROUP BY orderId
    ) CROSS JOIN orders ON orders.id = orderId`.execute(database);
  const [row] = rows;
  if (!row || row.costedItemCount === 0) return null;
  return { amount: row.amount, uncostedItemCount: row.uncostedItemCount };
}
