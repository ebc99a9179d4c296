/** Moves photo files to and from the cloud. Each file is recorded as it completes. */
import { chunk } from 'es-toolkit/array/chunk';

import { deleteRows, findRows, replaceRows } from '../../database/bulkSql';
import {
  listObsoleteCloudFileIds,
  listUntransferredPhotos,
} from '../../database/queries/syncRecords';
import type { Photo } from '../../domain/entities';
import { getRecordName } from './recordFormat';
import { assertRunActive, deferError, findQuotaError, shouldYield, type SyncRun } from './syncRun';

const MAX_DELETION_COUNT = 100;

type PhotoFile = Pick<Photo, 'id' | 'filePath'>;

/** Uploads the files of the photos with `ids`. Returns the ids whose rows may now be pushed. */
export async function uploadPhotoFiles(run: SyncRun, ids: readonly string[]): Promise<string[]> {
  const { database, fileStorage } = run.context;
  const failedIds: string[] = [];
  for (const photo of await listUntransferredPhotos(database, ids)) {
    const hasFile = await fileStorage.hasFile(photo.filePath);
    if (hasFile && !(await uploadPhotoFile(run, photo))) failedIds.push(photo.id);
  }
  return ids.filter((id) => !failedIds.includes(id));
}

/** Downloads the files that this device lacks, and uploads those that the cloud may lack. */
export async function transferPhotoFiles(run: SyncRun): Promise<void> {
  const { database, fileStorage } = run.context;
  const photos = await listUntransferredPhotos(database);
  for (const [completedCount, photo] of photos.entries()) {
    if (shouldYield(run)) return;
    run.controller.handleProgress({ phase: 'photos', completedCount, totalCount: photos.length });
    if (await fileStorage.hasFile(photo.filePath)) {
      await uploadPhotoFile(run, photo);
    } else {
      await downloadPhotoFile(run, photo);
    }
  }
}

/** Run it before pushing: a photo's queued tombstone is what marks its file for deletion. */
export async function deletePurgedPhotoFiles(run: SyncRun): Promise<void> {
  const { database, cloudStore } = run.context;
  for (const ids of chunk(await listObsoleteCloudFileIds(database), MAX_DELETION_COUNT)) {
    await assertRunActive(run);
    try {
      await cloudStore.deleteFiles(ids.map(getFileName));
      await deleteRows(database, 'cloudFiles', ids);
    } catch (error) {
      deferError(run, error);
    }
  }
}

function getFileName(photoId: string): string {
  return getRecordName('photos', photoId);
}

/** Returns whether the file is now in the cloud. */
async function uploadPhotoFile(run: SyncRun, { id, filePath }: PhotoFile): Promise<boolean> {
  const { database, cloudStore, fileStorage } = run.context;
  if (findQuotaError(run)) return false;
  await assertRunActive(run);
  try {
    await cloudStore.uploadFile(getFileName(id), fileStorage.getUri(filePath));
  } catch (error) {
    deferError(run, error);
    return false;
  }
  await replaceRows(database, 'cloudFiles', [{ id }]);
  return true;
}

/** A file that the cloud does not have is requested again by the next sync. */
async function downloadPhotoFile(run: SyncRun, { id, filePath }: PhotoFile): Promise<void> {
  const { database, cloudStore, fileStorage } = run.context;
  await assertRunActive(run);
  let uri: string | null = null;
  try {
    uri = await cloudStore.downloadFile(getFileName(id));
  } catch (error) {
    deferError(run, error);
  }
  if (uri === null) return;

  await fileStorage.moveFile(uri, filePath);
  await replaceRows(database, 'cloudFiles', [{ id }]);
  const wasErasedMeanwhile = (await findRows(database, 'photos', [id])).length === 0;
  if (wasErasedMeanwhile) {
    await fileStorage.deleteFile(filePath);
  } else {
    run.controller.handlePhotoDownloaded(id);
  }
}
