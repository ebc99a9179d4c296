import { createContext, use, useSyncExternalStore } from 'react';

import type { SyncEngine } from '../services/sync/syncEngine';
import type { SyncState } from '../services/sync/syncState';

export const SyncEngineProvider = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncEngineProvider);
  if (!engine) throw new Error('useSyncEngine requires a SyncEngineProvider');
  return engine;
}

export function useSyncState(): SyncState {
  const engine = useSyncEngine();
  return useSyncExternalStore(engine.subscribe, engine.getState);
}
