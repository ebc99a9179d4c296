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

/** The sums of the orders' `OrderProfit`. */
export interface GrossProfit {
  amount: MinorUnits;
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
  const { costedOrderCount, ...grossProfit } = await database
    .selectFrom('orderListings')
    .select([
      sumAmounts('grossProfit').as('amount'),
      sql<number>`total(uncostedItemCount)`.as('uncostedItemCount'),
      sql<number>`count(grossProfit)`.as('costedOrderCount'),
    ])
    .where(matchSales(dateRange))
    .executeTakeFirstOrThrow();
  return costedOrderCount === 0 ? null : grossProfit;
}
