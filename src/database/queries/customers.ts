import { sql } from 'kysely';

import type { Customer, MinorUnits } from '../../domain/entities';
import { findLiveRow } from '../bulkSql';
import type { Database } from '../schema';
import { sumAmounts } from './aggregates';
import { matchSearchKey, type PageRange } from './paging';

export interface CustomerSummary extends Customer {
  orderCount: number;
}

export interface CustomerDetail {
  customer: Customer;
  orderCount: number;
  /** The sum of the customer's orders whose status counts as sales. */
  lifetimeTotal: MinorUnits;
}

/** Returns customers in the order of their reading, or of their name where they have none. */
export function listCustomers(
  database: Database,
  searchText: string,
  { offset, limit }: PageRange,
): Promise<CustomerSummary[]> {
  const page = database
    .selectFrom('customerListings')
    .select(['id', 'sortKey'])
    .where(matchSearchKey(searchText))
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit)
    .offset(offset);
  return database
    .selectFrom(page.as('page'))
    .innerJoin('customers', 'customers.id', 'page.id')
    .selectAll('customers')
    .select(
      sql<number>`(SELECT count(*) FROM orderListings WHERE customerId = page.id)`.as('orderCount'),
    )
    .orderBy('page.sortKey')
    .orderBy('page.id')
    .execute();
}

/** Returns `null` when the customer is missing or deleted. */
export async function findCustomerDetail(
  database: Database,
  customerId: string,
): Promise<CustomerDetail | null> {
  const customer = await findLiveRow(database, 'customers', customerId);
  if (!customer) return null;
  const totals = await database
    .selectFrom('orderListings')
    .innerJoin('statuses', 'statuses.id', 'orderListings.statusId')
    .select([
      sql<number>`count(*)`.as('orderCount'),
      sumAmounts('total * countsAsSales').as('lifetimeTotal'),
    ])
    .where('customerId', '=', customerId)
    .executeTakeFirstOrThrow();
  return { customer, ...totals };
}
