import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { delay } from 'es-toolkit/promise';
import { get, set } from 'idb-keyval';

import type { SqlConnection } from '../../../src/platform/sqlConnection';

/** Metro cannot bundle the package's workers, so `public/sqlite` links to its files. */
const SQLITE_MODULE_URL = '/sqlite/index.mjs';
const TIME_SLICE_MS = 100;

/**
 * Opens SQLite in WebAssembly. With a `storageKey`, each commit is copied to IndexedDB before it is
 * acknowledged, so it survives a reload. The connection stays open for the life of the page.
 */
export async function openBrowserSqlConnection(
  storageKey: string | null,
  { shouldReset }: { shouldReset: boolean },
): Promise<SqlConnection> {
  const { default: loadSqlite } = (await import(/* @metro-ignore */ SQLITE_MODULE_URL)) as {
    default: () => Promise<Sqlite3Static>;
  };
  const sqlite = await loadSqlite();
  const database = new sqlite.oo1.DB(':memory:');
  const storedBytes =
    storageKey === null || shouldReset ? undefined : await get<Uint8Array>(storageKey);
  if (storedBytes) loadBytes(sqlite, database, storedBytes);
  let hasUnsavedWrite = false;
  let resumedAt = 0;

  return {
    async execute(statement, parameters) {
      const changeCount = database.changes(true);
      const rows = database.selectObjects(
        statement,
        parameters.length > 0 ? parameters : undefined,
      );
      hasUnsavedWrite ||= database.changes(true) > changeCount;
      if (statement === 'COMMIT' && hasUnsavedWrite) {
        hasUnsavedWrite = false;
        if (storageKey !== null) await set(storageKey, sqlite.capi.sqlite3_js_db_export(database));
      }
      // On a phone SQLite has its own thread, so the screen is drawn during a long write.
      if (hasUnsavedWrite && performance.now() - resumedAt > TIME_SLICE_MS) {
        await delay(0);
        resumedAt = performance.now();
      }
      return rows;
    },
    close: async () => undefined,
  };
}

function loadBytes({ capi, wasm }: Sqlite3Static, database: Database, bytes: Uint8Array): void {
  const pointer = wasm.allocFromTypedArray(bytes);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  database.checkRc(
    capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags),
  );
}
