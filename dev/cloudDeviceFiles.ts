import type { FileStorage } from '../src/platform/fileStorage';
import type { FakeCloudStore } from '../test/fakes/fakeCloudStore';

/** Gives the fake cloud access to real files, which it reads by their local URI. */
export function createCloudDeviceFiles(
  fileStorage: FileStorage,
): ConstructorParameters<typeof FakeCloudStore>[0] {
  return {
    readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    writeTemporaryFile: (fileName, bytes) => fileStorage.writeTemporaryFile(fileName, bytes),
  };
}
