import { sql } from 'kysely';

import { getChangedFields } from '../../domain/edits';
import { deleteRows, replaceRows, toSqlList } from '../bulkSql';
import type { Database, OrderListing } from '../schema';

/**
 * Makes `listings` the only listings among `orderIds`. The table has an index for each sort, and
 * rewriting them all is the main cost of a large pull. A listing in which only the amounts changed,
 * because a line or a payment arrived after its order, is therefore updated in place.
 */
export async function storeOrderListings(
  database: Database,
  orderIds: readonly string[],
  listings: readonly OrderListing[],
): Promise<void> {
  const storedListings = await database
    .selectFrom('orderListings')
    .selectAll()
    .where('id', 'in', toSqlList(orderIds))
    .execute();
  const obsoleteListings = new Map(storedListings.map((listing) => [listing.id, listing]));

  const rewrittenListings: OrderListing[] = [];
  const totals: [string, number][] = [];
  const paidAmounts: [string, number][] = [];
  for (const listing of listings) {
    const changedFields = getChangedFields(obsoleteListings.get(listing.id), listing);
    const { total, paidAmount, ...otherFields } = changedFields;
    obsoleteListings.delete(listing.id);
    if (Object.keys(otherFields).length > 0) {
      rewrittenListings.push(listing);
    } else {
      if (total !== undefined) totals.push([listing.id, total]);
      if (paidAmount !== undefined) paidAmounts.push([listing.id, paidAmount]);
    }
  }

  await deleteRows(database, 'orderListings', [...obsoleteListings.keys()]);
  await replaceRows(database, 'orderListings', rewrittenListings);
  await updateAmounts(database, 'total', totals);
  await updateAmounts(database, 'paidAmount', paidAmounts);
  await updateStatusCounts(database, storedListings, listings);
}

async function updateStatusCounts(
  database: Database,
  previousListings: readonly OrderListing[],
  listings: readonly OrderListing[],
): Promise<void> {
  const differences = new Map<string, number>();
  for (const { statusId } of previousListings) {
    differences.set(statusId, (differences.get(statusId) ?? 0) - 1);
  }
  for (const { statusId } of listings) {
    differences.set(statusId, (differences.get(statusId) ?? 0) + 1);
  }
  for (const [id, difference] of differences) {
    if (difference === 0) continue;
    await sql`
      INSERT INTO statusCounts (id, orderCount) VALUES (${id}, ${difference})
      ON CONFLICT DO UPDATE SET orderCount = orderCount + excluded.orderCount`.execute(database);
  }
}

async function updateAmounts(
  database: Database,
  column: 'total' | 'paidAmount',
  amountsById: readonly [string, number][],
): Promise<void> {
  if (amountsById.length === 0) return;
  await sql`
    UPDATE orderListings SET ${sql.ref(column)} = entry.value ->> 1
    FROM json_each(${JSON.stringify(amountsById)}) AS entry
    WHERE orderListings.id = entry.value ->> 0`.execute(database);
}
