import type { QueryClient } from '@tanstack/react-query';

import type { TableName } from '../database/schema';
import type { Dependencies } from '../platform/dependencies';
import { startEntitlementRefresh } from '../services/entitlement/proUnlock';
import { startPhotoFileCleanup } from '../services/photos/photoFileCleanup';
import { openServiceContext } from '../services/startup';
import { startSyncEngine, type SyncEngine } from '../services/sync/syncEngine';
import type { AppContext } from './appContext';
import { createQueryClient, invalidateDatabaseQueries } from './queries';

/** The open database and the work that runs beside the screens. */
export interface AppSession {
  context: AppContext;
  queryClient: QueryClient;
  syncEngine: SyncEngine;
  stop: () => Promise<void>;
}

export async function startAppSession(dependencies: Dependencies): Promise<AppSession> {
  const context = await openServiceContext(dependencies);
  const queryClient = createQueryClient(context.errorLog);
  const invalidateQueries = (): void => invalidateDatabaseQueries(queryClient);
  const stopPhotoFileCleanup = startPhotoFileCleanup(context);
  const syncEngine = startSyncEngine(context);

  const stopFunctions = [
    stopPhotoFileCleanup,
    startEntitlementRefresh(context),
    context.changeFeed.subscribe((changedTables) => {
      if (affectsScreens(changedTables)) invalidateQueries();
    }),
    syncEngine.subscribeToPhotoDownloads(invalidateQueries),
  ];

  // Android can recreate the app's root view while the process, and this connection, live on.
  async function stop(): Promise<void> {
    for (const stopTask of stopFunctions) stopTask();
    await syncEngine.stop();
    await context.database.destroy();
  }

  return { context, queryClient, syncEngine, stop };
}

/** Sync also writes the outbox alone, when it queues a version again. No query reads that table. */
function affectsScreens(changedTables: ReadonlySet<TableName>): boolean {
  return [...changedTables].some((tableName) => tableName !== 'outbox');
}
