import { Kysely, sql } from 'kysely';

import type { SqlConnection } from '../platform/sqlConnection';
import { createDialect } from './dialect';
import { MIGRATIONS, type Migration } from './migrations/migrations';
import type { Database, DatabaseSchema } from './schema';

const PERFORMANCE_PRAGMAS = [
  // Up to 32 MB, allocated as it is used. The default of 2 MB holds no index of a large shop.
  'PRAGMA cache_size = -32000',
  // A statement that writes many rows keeps an undo journal, which would otherwise be a file.
  // Android 12 and older have no directory for that file.
  'PRAGMA temp_store = MEMORY',
  // The commits of a large sync rewrite the same index pages. Fewer checkpoints copy them less often.
  'PRAGMA wal_autocheckpoint = 8000',
  // Returns the space of a write-ahead log that a restore has grown to the size of the database.
  'PRAGMA journal_size_limit = 32000000',
];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`database user_version is ${version}, but the maximum supported is ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/**
 * Migrates the database to the current schema and returns it. On any failure the database keeps
 * its previous contents and `connection` is closed.
 */
export async function openDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const database = new Kysely<DatabaseSchema>({ dialect: createDialect(connection) });
  try {
    await sql`PRAGMA synchronous = FULL`.execute(database);
    // Overwrites purged content in the file instead of only unlinking it.
    await sql`PRAGMA secure_delete = ON`.execute(database);
    for (const pragma of PERFORMANCE_PRAGMAS) await sql.raw(pragma).execute(database);
    await runPendingMigrations(database, migrations);
    // Changing the journal mode writes to the file, so it follows the version check.
    await sql`PRAGMA journal_mode = WAL`.execute(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** All pending migrations share one transaction, so a failed upgrade leaves no partial schema. */
async function runPendingMigrations(
  database: Database,
  migrations: readonly Migration[],
): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const version = rows[0]?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  if (version === migrations.length) return;

  await database.transaction().execute(async (transaction) => {
    for (const statement of migrations.slice(version).flat()) {
      await sql.raw(statement).execute(transaction);
    }
    await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(transaction);
  });
}
