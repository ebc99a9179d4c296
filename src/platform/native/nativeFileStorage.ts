import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../fileStorage';

export const nativeFileStorage: FileStorage = {
  getUri: (path) => new File(Paths.document, path).uri,

  hasFile: async (path) => new File(Paths.document, path).exists,

  async moveFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).move(destination, { overwrite: true });
  },

  async deleteFile(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directoryPath}/${file.name}`);
  },

  async writeTemporaryFile(fileName, bytes) {
    const file = new File(Paths.cache, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(bytes);
    return file.uri;
  },

  getAvailableByteCount: async () => Paths.availableDiskSpace,
};
