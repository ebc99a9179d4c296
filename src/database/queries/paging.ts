import { sql, type RawBuilder, type SqlBool } from 'kysely';

import { normalizeSearchText } from '../../domain/searchText';

export interface PageRange {
  offset: number;
  limit: number;
}

/** Matches listings whose `searchKey` contains `searchText`. `instr` has no wildcard characters. */
export function matchSearchKey(searchText: string): RawBuilder<SqlBool> {
  const normalizedText = normalizeSearchText(searchText);
  return normalizedText === '' ? sql`TRUE` : sql`instr(searchKey, ${normalizedText}) > 0`;
}
