import type { QueryClient } from '@tanstack/react-query';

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
  stop: () => void;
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
    context.changeFeed.subscribe(invalidateQueries),
    syncEngine.subscribeToPhotoDownloads(invalidateQueries),
    () => void syncEngine.stop(),
  ];
  return { context, queryClient, syncEngine, stop: () => stopFunctions.forEach((stop) => stop()) };
}
