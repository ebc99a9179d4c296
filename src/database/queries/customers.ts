import { sql } from 'kysely';

import type { Customer, MinorUnits } from '../../domain/entities';
import { findLiveRow, sortByIds, toSqlList } from '../bulkSql';
import type { Database } from '../schema';
import { sumAmounts } from './aggregates';
import type { PageRange } from './paging';
import { listMatchingIds, matchSearchText } from './search';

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
export async function listCustomers(
  database: Database,
  searchText: string,
  range: PageRange,
): Promise<CustomerSummary[]> {
  const ids = await listMatchingIds(database, searchText, range, (text) =>
    database
      .selectFrom('customerListings')
      .where(matchSearchText('customerListings', text))
      .orderBy('sortKey')
      .orderBy('id'),
  );
  const customers = await database
    .selectFrom('customers')
    .selectAll()
    .select(
      sql<number>`(SELECT count(*) FROM orderListings WHERE customerId = customers.id)`.as(
        'orderCount',
      ),
    )
    .where('id', 'in', toSqlList(ids))
    .execute();
  return sortByIds(customers, ids);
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
