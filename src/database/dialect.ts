/** Connects Kysely to an injected `SqlConnection`. */
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqlConnection, SqlValue } from '../platform/sqlConnection';
import { BOOLEAN_COLUMNS } from './schema';

/**
 * `SqliteAdapter` declares a single connection, so Kysely queues every query behind an open
 * transaction. Inside a transaction, query the transaction: querying the database would deadlock.
 */
export function createDialect(connection: SqlConnection): Dialect {
  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
    createDriver: () => createDriver(connection),
  };
}

function createDriver(connection: SqlConnection): Driver {
  const databaseConnection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await connection.execute(query.sql, query.parameters.map(toSqlValue));
      decodeBooleanColumns(rows);
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming queries');
    },
  };

  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(databaseConnection),
    releaseConnection: () => Promise.resolve(),
    destroy: () => connection.close(),
    async beginTransaction() {
      await connection.execute('BEGIN', []);
    },
    async commitTransaction() {
      await connection.execute('COMMIT', []);
    },
    async rollbackTransaction() {
      try {
        await connection.execute('ROLLBACK', []);
      } catch (error) {
        // SQLite rolls back by itself when the disk is full. Throwing here would hide that cause.
        if (!String(error).includes('no transaction is active')) throw error;
      }
    },
  };
}

function toSqlValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value === 'string' || typeof value === 'number' || value === null) return value;
  throw new TypeError(`SQL parameter has unsupported type ${typeof value}`);
}

function decodeBooleanColumns(rows: Record<string, unknown>[]): void {
  const [firstRow] = rows;
  if (!firstRow) return;
  for (const column of BOOLEAN_COLUMNS.filter((name) => name in firstRow)) {
    for (const row of rows) row[column] = row[column] === 1;
  }
}
