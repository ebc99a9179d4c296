import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage } from '../../../src/platform/fileStorage';
import { createFileUrl } from './fileUrls';

/**
 * Keeps files in the IndexedDB database `databaseName`. `getUri` is synchronous, so every file gets
 * its object URL when the storage opens.
 */
export async function openBrowserFileStorage(databaseName: string): Promise<FileStorage> {
  const store = createStore(databaseName, 'files');
  const storedFiles = await entries<string, Blob>(store);
  const objectUrls = new Map(storedFiles.map(([path, blob]) => [path, URL.createObjectURL(blob)]));

  return {
    getUri: (path) => objectUrls.get(path) ?? '',

    hasFile: async (path) => objectUrls.has(path),

    async moveFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob();
      await set(path, blob, store);
      objectUrls.set(path, URL.createObjectURL(blob));
      URL.revokeObjectURL(sourceUri);
    },

    async deleteFile(path) {
      await del(path, store);
      objectUrls.delete(path);
    },

    listFiles: async (directory) =>
      [...objectUrls.keys()].filter((path) => path.slice(0, path.lastIndexOf('/')) === directory),

    writeTemporaryFile: async (fileName, bytes) =>
      createFileUrl(new Blob([new Uint8Array(bytes)]), fileName),

    async getAvailableByteCount() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
