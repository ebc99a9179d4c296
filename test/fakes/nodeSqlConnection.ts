import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '../../src/platform/sqlConnection';

/** Opens real SQLite through Node. The default `path` keeps the database in memory. */
export function openNodeSqlConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path);
  return {
    // The spread gives rows the prototype of the calling realm, as they have on a device.
    execute: async (statement, parameters) =>
      database
        .prepare(statement)
        .all(...parameters)
        .map((row) => ({ ...row })),
    close: async () => database.close(),
  };
}
