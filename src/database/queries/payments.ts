import { sql } from 'kysely';

import type { MinorUnits, Payment } from '../../domain/entities';
import type { Database } from '../schema';
import { sumAmounts } from './aggregates';
import { selectListings, type OrderFilter } from './orderLists';

export interface BalanceDueSummary {
  orderCount: number;
  /** The sum of the balances. An overpaid order does not reduce it. */
  amount: MinorUnits;
}

/** Returns the order's payments, oldest first. */
export function listOrderPayments(database: Database, orderId: string): Promise<Payment[]> {
  return database
    .selectFrom('payments')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('deletedAt', 'is', null)
    .orderBy('paymentDate')
    .orderBy('id')
    .execute();
}

/** Returns the payment on a non-deleted order that this device stored last, or `null`. */
export async function findLastSavedPayment(database: Database): Promise<Payment | null> {
  const { rows } = await sql<Payment>`
    SELECT * FROM payments
    WHERE deletedAt IS NULL AND EXISTS (SELECT 1 FROM orderListings WHERE id = orderId)
    ORDER BY rowid DESC
    LIMIT 1`.execute(database);
  return rows[0] ?? null;
}

/**
 * Sums the balances due among the orders that match `filter`. Returns `null` while no order has a
 * payment: a maker who does not record payments is not owed their whole history.
 */
export async function findBalanceDueSummary(
  database: Database,
  filter: OrderFilter = {},
): Promise<BalanceDueSummary | null> {
  if ((await findLastSavedPayment(database)) === null) return null;
  return selectListings(database, { ...filter, hasBalanceDue: true })
    .select([sql<number>`count(*)`.as('orderCount'), sumAmounts('total - paidAmount').as('amount')])
    .executeTakeFirstOrThrow();
}
