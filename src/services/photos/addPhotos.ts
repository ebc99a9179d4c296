/**
 * Takes images from the camera or the library. A photo's file is stored before its row, so no row
 * lacks its file; `startPhotoFileCleanup` deletes a file that a crash left without a row.
 */
import { findRows } from '../../database/bulkSql';
import { listOwnerPhotos } from '../../database/queries/photos';
import { runWrite } from '../../database/write/runWrite';
import {
  getPhotoFilePath,
  MAX_PHOTOS_PER_RECORD,
  PHOTO_ENCODING,
  type PhotoOwner,
} from '../../domain/photos';
import type { FileStorage } from '../../platform/fileStorage';
import type { ImageSelection, PhotoOrigin, PhotoSource } from '../../platform/photoSource';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { attachPhotos, type PendingPhoto } from './photoRows';

type PhotoContext = ServiceContext & { photoSource: PhotoSource; fileStorage: FileStorage };

export interface PhotoProgress {
  completedCount: number;
  totalCount: number;
}

export interface PhotoRequest {
  origin: PhotoOrigin;
  /** Called when the picker has closed, and again after each image. */
  onProgress?: (progress: PhotoProgress) => void;
}

export type ImageOutcome =
  { type: 'added'; photo: PendingPhoto } | { type: 'unreadable' | 'storageFull' | 'limitReached' };

export type AddPhotosResult =
  | { type: 'completed'; outcomes: ImageOutcome[] }
  | { type: 'cancelled' | 'permissionDenied' | 'noCamera' | 'limitReached' };

/**
 * A failure with less free space than this is reported as full storage. The systems' own errors
 * cannot tell: the picker and the encoder replace them with a generic one.
 */
const MIN_AVAILABLE_BYTE_COUNT = 50_000_000;

/** Adds photos to a stored record. Each image is saved, or fails, on its own. */
export async function addPhotos(
  context: PhotoContext,
  owner: PhotoOwner,
  request: PhotoRequest,
): Promise<AddPhotosResult> {
  const photos = await listOwnerPhotos(context.database, owner);
  return importImages(context, request, photos.length, (photo) =>
    runWrite(context, (writer) => attachPhotos(writer, owner, [photo])),
  );
}

/**
 * Stores photos for a product that is not saved yet, whose form shows `photoCount` photos. Pass
 * them to `saveProduct` or to `discardPendingPhotos`.
 */
export function pickPendingPhotos(
  context: PhotoContext,
  photoCount: number,
  request: PhotoRequest,
): Promise<AddPhotosResult> {
  return importImages(context, request, photoCount);
}

/** Deletes the files of those that were not saved, so a form can call it whenever it closes. */
export async function discardPendingPhotos(
  context: ServiceContext & { fileStorage: FileStorage },
  pendingPhotos: readonly Pick<PendingPhoto, 'id'>[],
): Promise<void> {
  for (const { id } of pendingPhotos) {
    const [savedPhoto] = await findRows(context.database, 'photos', [id]);
    if (!savedPhoto) await context.fileStorage.deleteFile(getPhotoFilePath(id));
  }
}

async function importImages(
  context: PhotoContext,
  { origin, onProgress }: PhotoRequest,
  photoCount: number,
  savePhoto?: (photo: PendingPhoto) => Promise<void>,
): Promise<AddPhotosResult> {
  const capacity = MAX_PHOTOS_PER_RECORD - photoCount;
  if (capacity <= 0) return { type: 'limitReached' };

  let selection: ImageSelection;
  try {
    selection = await context.photoSource.selectImages(origin, capacity);
  } catch (error) {
    return { type: 'completed', outcomes: [await diagnoseImageFailure(context, error)] };
  }
  if (selection.type !== 'selected') return selection;

  const totalCount = selection.uris.length;
  const outcomes: ImageOutcome[] = [];
  onProgress?.({ completedCount: 0, totalCount });
  for (const uri of selection.uris) {
    // Not every picker enforces the selection limit.
    const isFull = outcomes.filter((outcome) => outcome.type === 'added').length >= capacity;
    outcomes.push(isFull ? { type: 'limitReached' } : await importImage(context, uri, savePhoto));
    onProgress?.({ completedCount: outcomes.length, totalCount });
  }
  return { type: 'completed', outcomes };
}

async function importImage(
  context: PhotoContext,
  imageUri: string,
  savePhoto?: (photo: PendingPhoto) => Promise<void>,
): Promise<ImageOutcome> {
  const { photoSource, fileStorage } = context;
  const id = context.generateId();
  const filePath = getPhotoFilePath(id);
  try {
    await fileStorage.moveFile(await photoSource.encodeImage(imageUri, PHOTO_ENCODING), filePath);
  } catch (error) {
    return diagnoseImageFailure(context, error);
  }

  const photo = { id, uri: fileStorage.getUri(filePath), caption: '' };
  try {
    await savePhoto?.(photo);
    return { type: 'added', photo };
  } catch (error) {
    const isFull = await isStorageFull(fileStorage);
    await fileStorage.deleteFile(filePath);
    if (error instanceof ServiceError && error.code === 'photoLimitReached') {
      return { type: 'limitReached' };
    }
    if (isFull) return { type: 'storageFull' };
    throw error;
  }
}

async function diagnoseImageFailure(context: PhotoContext, error: unknown): Promise<ImageOutcome> {
  context.errorLog.logError(error);
  return { type: (await isStorageFull(context.fileStorage)) ? 'storageFull' : 'unreadable' };
}

async function isStorageFull(fileStorage: FileStorage): Promise<boolean> {
  return (await fileStorage.getAvailableByteCount()) < MIN_AVAILABLE_BYTE_COUNT;
}
