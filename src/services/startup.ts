import { openDatabase } from '../database/openDatabase';
import { listAllStatuses } from '../database/queries/statuses';
import { createChangeFeed } from '../database/write/changeFeed';
import { runWrite, type WriteContext } from '../database/write/runWrite';
import { buildSeededStatuses, type SeededStatusNames } from '../domain/statuses';
import type { Language } from '../platform/deviceLocale';
import type { SqlConnection } from '../platform/sqlConnection';
import type { ServiceContext } from './serviceContext';

const SEEDED_STATUS_NAMES: Record<Language, SeededStatusNames> = {
  en: {
    received: 'Received',
    inProgress: 'In Progress',
    shipped: 'Shipped',
    cancelled: 'Cancelled',
  },
  ja: { received: '受付済み', inProgress: '制作中', shipped: '発送済み', cancelled: 'キャンセル' },
};

export interface StartupDependencies extends Omit<ServiceContext, 'database' | 'changeFeed'> {
  openSqlConnection: () => Promise<SqlConnection>;
}

/** Opens and migrates the database, seeds a new one, and returns `dependencies` extended with it. */
export async function openServiceContext<Dependencies extends StartupDependencies>(
  dependencies: Dependencies,
): Promise<Dependencies & ServiceContext> {
  const database = await openDatabase(await dependencies.openSqlConnection());
  const changeFeed = createChangeFeed((error) => dependencies.errorLog.logError(error));
  const context = { ...dependencies, database, changeFeed };
  try {
    await seedStatuses(context, SEEDED_STATUS_NAMES[dependencies.locale.language]);
  } catch (error) {
    await database.destroy();
    throw error;
  }
  return context;
}

/** Seeded rows are not uploaded: every device creates them itself. */
async function seedStatuses(context: WriteContext, names: SeededStatusNames): Promise<void> {
  if ((await listAllStatuses(context.database)).length > 0) return;
  await runWrite(context, (writer) =>
    writer.saveVersions('statuses', buildSeededStatuses(names), { shouldUpload: false }),
  );
}
