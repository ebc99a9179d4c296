import type { TableName } from '../schema';

export type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

/** Announces committed writes. Query invalidation, notifications and sync subscribe here. */
export interface ChangeFeed {
  /** Returns the unsubscriber. */
  subscribe(listener: ChangeListener): () => void;
  publish: ChangeListener;
}

/** A listener's exception goes to `onListenerError`: the write it follows has already committed. */
export function createChangeFeed(onListenerError: (error: unknown) => void): ChangeFeed {
  const listeners = new Set<ChangeListener>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    publish(changedTables) {
      for (const listener of listeners) {
        try {
          listener(changedTables);
        } catch (error) {
          onListenerError(error);
        }
      }
    },
  };
}
