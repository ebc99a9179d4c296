import { join } from 'node:path';

import type { Database, TableName } from '../../src/database/schema';

export function getFixturePath(schemaVersion: number, extension: 'db' | 'json') {
  return join(__dirname, '../fixtures/databases', `schemaVersion${schemaVersion}.${extension}`);
}

/** Returns the rows of every table except the search indexes, as the app reads them, by name. */
export async function readTables(database: Database) {
  const rowsByTable: Record<string, object[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    if (/Listings(Search|Trigrams)/.test(name)) continue;
    const query = database.selectFrom(name as TableName).selectAll();
    rowsByTable[name] = await query.orderBy('id').execute();
  }
  return rowsByTable;
}
