/** Substring search in the listing tables, through their trigram indexes. */
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import { normalizeSearchText } from '../../domain/searchText';
import type { Database, DatabaseSchema, ListingTableName } from '../schema';
import type { PageRange } from './paging';

const TRIGRAM_LENGTH = 3;
const MAX_CHARACTER = '\u{10FFFF}';

/** A text that is in at least one listing of this many is found faster by a scan than by the index. */
const SCAN_LENGTH_PER_RESULT = 30;

type ListingQuery = SelectQueryBuilder<DatabaseSchema, ListingTableName, object>;

/** Matches the listings whose `searchKey` contains `searchText`. No character is a wildcard. */
export function matchSearchText(tableName: ListingTableName, searchText = ''): RawBuilder<SqlBool> {
  const text = normalizeSearchText(searchText);
  if (text === '') return sql`TRUE`;

  const rowNumber = sql.ref(`${tableName}.rowNumber`);
  if ([...text].length < TRIGRAM_LENGTH) {
    return sql`${rowNumber} IN (SELECT doc FROM ${sql.table(`${tableName}Trigrams`)}
      WHERE term BETWEEN ${text} AND ${text + MAX_CHARACTER.repeat(2)})`;
  }
  const phrase = `"${text.replaceAll('"', '""')}"`;
  return sql`${rowNumber} IN (SELECT rowid FROM ${sql.table(`${tableName}Search`)}(${phrase}))`;
}

/**
 * Returns the ids of one page of matches. `selectSorted` selects, in display order, the listings
 * that match the text that it receives.
 *
 * The index yields every match unsorted, which is slow for a common text. Such a text fills its page
 * from the start of the sorted list, so that is scanned first.
 */
export async function listMatchingIds(
  database: Database,
  searchText: string,
  { offset, limit }: PageRange,
  selectSorted: (searchText: string) => ListingQuery,
): Promise<string[]> {
  const text = normalizeSearchText(searchText);
  if (text !== '') {
    const scanLength = (offset + limit) * SCAN_LENGTH_PER_RESULT;
    const firstListings = selectSorted('').select(['id', 'searchKey']).limit(scanLength);
    // SQLite reads a subquery in its order, and stops when the page is full.
    const rows = await database
      .selectFrom(firstListings.as('firstListings'))
      .select('id')
      .where(sql<SqlBool>`instr(searchKey, ${text})`)
      .limit(limit)
      .offset(offset)
      .execute();
    if (rows.length === limit) return rows.map((row) => row.id);
  }
  const rows = await selectSorted(text).select('id').limit(limit).offset(offset).execute();
  return rows.map((row) => row.id);
}
