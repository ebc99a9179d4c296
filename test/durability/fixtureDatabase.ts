import { join } from 'node:path';

import type { Database, TableName } from '../../src/database/schema';

export function getFixturePath(schemaVersion: number, extension: 'db' | 'json') {
  return join(__dirname, '../fixtures/databases', `schemaVersion${schemaVersion}.${extension}`);
}

/** Returns the rows of every table as the app reads them, by table name. */
export async function readTables(database: Database) {
  const rowsByTable: Record<string, object[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    const query = database.selectFrom(name as TableName).selectAll();
    rowsByTable[name] = await query.orderBy('id').execute();
  }
  return rowsByTable;
}
