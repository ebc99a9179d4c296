/** Deletes the files in the photo directory that no photo needs. */
import { listPhotoFilePaths, listPurgedPhotoIds } from '../../database/queries/photos';
import { getPhotoFilePath, PHOTO_DIRECTORY } from '../../domain/photos';
import type { FileStorage } from '../../platform/fileStorage';
import { createSerialTask } from '../serialTask';
import type { ServiceContext } from '../serviceContext';

type StorageContext = ServiceContext & { fileStorage: FileStorage };

/**
 * Call it at launch, before a form can be open. Returns the stop function.
 *
 * At launch, a file without a row is what a crash left behind, and is deleted. Later, such a file
 * can be a pending photo, so only the files of photos purged here or on another device are deleted.
 */
export function startPhotoFileCleanup(context: StorageContext): () => void {
  const handledIds = new Set<string>();
  let isLaunch = true;

  const requestCleanup = createSerialTask(async () => {
    const shouldDeleteOrphans = isLaunch;
    isLaunch = false;
    const purgedIds = await listPurgedPhotoIds(context.database);
    const newIds = purgedIds.filter((id) => !handledIds.has(id));
    const unusedPaths = shouldDeleteOrphans
      ? await listOrphanPaths(context)
      : newIds.map(getPhotoFilePath);
    for (const path of unusedPaths) await context.fileStorage.deleteFile(path);
    for (const id of newIds) handledIds.add(id);
  }, context.errorLog);

  requestCleanup();
  return context.changeFeed.subscribe((changedTables) => {
    if (changedTables.has('photos')) requestCleanup();
  });
}

async function listOrphanPaths({ database, fileStorage }: StorageContext): Promise<string[]> {
  // The files are listed first: one that sync downloads meanwhile has its row by the second read.
  const paths = await fileStorage.listFiles(PHOTO_DIRECTORY);
  const usedPaths = new Set(await listPhotoFilePaths(database));
  return paths.filter((path) => !usedPaths.has(path));
}
