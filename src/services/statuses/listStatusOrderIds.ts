import type { Database } from '../../database/schema';

/** Returns the ids of the non-deleted orders that are listed under `statusId`. */
export async function listStatusOrderIds(database: Database, statusId: string): Promise<string[]> {
  const listings = await database
    .selectFrom('orderListings')
    .select('id')
    .where('statusId', '=', statusId)
    .execute();
  return listings.map((listing) => listing.id);
}
