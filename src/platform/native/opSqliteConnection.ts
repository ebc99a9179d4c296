import { open } from '@op-engineering/op-sqlite';

import type { SqlConnection } from '../sqlConnection';

/** Opens `fileName` in the app's default database directory, which device backups include. */
export async function openOpSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = open({ name: fileName });
  // Apple's `fsync` leaves a commit in the drive's cache, where a power loss would discard it.
  await database.execute('PRAGMA fullfsync = ON');
  return {
    execute: async (statement, parameters) => (await database.execute(statement, parameters)).rows,
    close: () => database.closeAsync(),
  };
}
