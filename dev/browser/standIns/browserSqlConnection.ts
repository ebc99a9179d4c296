import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlConnection } from '../../../src/platform/sqlConnection';

/**
 * Opens SQLite in WebAssembly. With a `storageKey`, each commit is copied to IndexedDB before it is
 * acknowledged, so it survives a reload. The connection stays open for the life of the page.
 */
export async function openBrowserSqlConnection(
  storageKey: string | null,
  { shouldReset }: { shouldReset: boolean },
): Promise<SqlConnection> {
  const sqlite = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const storedBytes =
    storageKey === null || shouldReset ? undefined : await get<Uint8Array>(storageKey);
  const database = new sqlite.Database(storedBytes);
  let hasUnsavedWrite = false;

  return {
    async execute(statement, parameters) {
      const [result] = database.exec(statement, parameters);
      hasUnsavedWrite ||= /^\s*(insert|update|delete|create)/i.test(statement);
      if (statement === 'COMMIT' && storageKey !== null && hasUnsavedWrite) {
        hasUnsavedWrite = false;
        await set(storageKey, database.export());
      }
      const { columns = [], values = [] } = result ?? {};
      return values.map((row) =>
        Object.fromEntries(columns.map((column, index) => [column, row[index]])),
      );
    },
    close: async () => undefined,
  };
}
