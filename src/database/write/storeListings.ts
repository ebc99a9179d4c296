import { groupBy } from 'es-toolkit/array/groupBy';
import { sql } from 'kysely';

import { getChangedFields } from '../../domain/edits';
import { deleteRows, findRows, replaceRows, updateColumns } from '../bulkSql';
import {
  LISTING_TABLE_NAMES,
  type Database,
  type DatabaseSchema,
  type ListingTableName,
  type OrderListing,
} from '../schema';

/**
 * Makes `listings` the only listings among `ids`, and returns those that were stored before. Indexes
 * are the main cost of a large write, so a stored listing has only its changed columns updated.
 */
export async function storeListings<Name extends ListingTableName>(
  database: Database,
  tableName: Name,
  ids: readonly string[],
  listings: readonly DatabaseSchema[Name][],
): Promise<DatabaseSchema[Name][]> {
  const storedListings = await findRows(database, tableName, ids);
  const obsoleteListings = new Map(storedListings.map((listing) => [listing.id, listing]));

  const newListings: DatabaseSchema[Name][] = [];
  const changes: (Partial<DatabaseSchema[Name]> & { id: string })[] = [];
  for (const listing of listings) {
    const storedListing = obsoleteListings.get(listing.id);
    obsoleteListings.delete(listing.id);
    if (storedListing)
      changes.push({ ...getChangedFields(storedListing, listing), id: listing.id });
    else newListings.push(listing);
  }

  await deleteRows(database, tableName, [...obsoleteListings.keys()]);
  await replaceRows(database, tableName, newListings);
  const changesByColumns = groupBy(changes, (change) => Object.keys(change).join());
  for (const rows of Object.values(changesByColumns)) {
    await updateColumns(database, tableName, rows);
  }
  return storedListings;
}

/**
 * Erases the text of deleted listings, which a search index only marks as deleted. FTS5's
 * `secure-delete` option would erase it at once, but makes every change of a key 90 times slower.
 */
export async function compactSearchIndexes(database: Database): Promise<void> {
  for (const tableName of LISTING_TABLE_NAMES) {
    const index = sql.id(`${tableName}Search`);
    await sql`INSERT INTO ${index} (${index}) VALUES ('optimize')`.execute(database);
  }
}

export async function updateStatusCounts(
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
