import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection } from '../../src/platform/sqlConnection';

/** Opens real SQLite through Node. The default `path` keeps the database in memory. */
export function openNodeSqlConnection(path = ':memory:'): SqlConnection {
  const database = new DatabaseSync(path);
  return {
    async execute(statementText, parameters) {
      const statement = database.prepare(statementText);
      const rows = statement.all(...parameters);
      // op-sqlite frees a statement at once. Node waits for a garbage collection, and until then keeps
      // a copy of the parameters. Binding none, without taking a row, frees that copy.
      statement.iterate();
      // The spread gives rows the prototype of the calling realm, as they have on a device.
      return rows.map((row) => ({ ...row }));
    },
    close: async () => database.close(),
  };
}
