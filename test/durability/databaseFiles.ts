import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { SqlConnection } from '../../src/platform/sqlConnection';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { createTestContext } from '../helpers/testContext';

export function openFileContext(path: string) {
  return createTestContext({ openSqlConnection: async () => openNodeSqlConnection(path) });
}

export function createTemporaryDirectory() {
  return mkdtempSync(join(tmpdir(), 'creator-orders-'));
}

/** Calls `operation` with a new directory, and removes the directory afterwards. */
export async function withTemporaryDirectory<Result>(
  operation: (directory: string) => Promise<Result>,
) {
  const directory = createTemporaryDirectory();
  try {
    return await operation(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns the schema, its version and the rows of every table, independently of storage order. */
export async function dumpDatabase(connection: SqlConnection) {
  const dump: Record<string, string[]> = {};
  // A virtual table has no root page. Its contents are in ordinary tables.
  const tables = await connection.execute(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND rootpage > 0",
    [],
  );
  for (const name of [...tables.map((table) => String(table.name)), 'pragma_user_version']) {
    const rows = await connection.execute(`SELECT * FROM ${name}`, []);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  const definitions = await connection.execute('SELECT sql FROM sqlite_schema ORDER BY name', []);
  return { ...dump, definitions };
}

export async function checkIntegrity(connection: SqlConnection) {
  const rows = await connection.execute('PRAGMA integrity_check', []);
  return rows.map((row) => row.integrity_check).join('\n');
}
