import { open } from '@op-engineering/op-sqlite';

import type { SqlConnection } from '../sqlConnection';

/** Opens `fileName` in the app's default database directory, which device backups include. */
export async function openOpSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = open({ name: fileName });
  // Android 12 and older give SQLite no temporary directory, so a large sort or statement journal
  // would fail with a disk I/O error.
  await database.execute('PRAGMA temp_store = MEMORY');
  // Apple's `fsync` leaves a commit in the drive's cache, where a power loss would discard it.
  await database.execute('PRAGMA fullfsync = ON');
  return {
    execute: async (statement, parameters) => (await database.execute(statement, parameters)).rows,
    close: () => database.closeAsync(),
  };
}
