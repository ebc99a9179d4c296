/** Writes to the photos table. A deleted photo keeps its file until the purge. */
import { listOwnerPhotos } from '../../database/queries/photos';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import {
  captionSchema,
  getPhotoFilePath,
  MAX_PHOTOS_PER_RECORD,
  type PhotoOwner,
} from '../../domain/photos';
import { getStoredRow } from '../getStoredRow';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';

/** A photo whose file is stored, but which has no row yet. */
export interface PendingPhoto {
  id: string;
  uri: string;
  caption: string;
}

const OWNER_TABLES = { order: 'orders', customer: 'customers', product: 'products' } as const;

/**
 * Appends `pendingPhotos` to the owner's photos, skipping those that are attached already.
 *
 * @throws ServiceError `photoLimitReached`, or `recordErased` when the owner has been purged.
 */
export async function attachPhotos(
  writer: Writer,
  { ownerType, ownerId }: PhotoOwner,
  pendingPhotos: readonly PendingPhoto[],
): Promise<void> {
  const photos = await listOwnerPhotos(writer.database, { ownerType, ownerId });
  const addedPhotos = pendingPhotos.filter(({ id }) => !photos.some((photo) => photo.id === id));
  if (addedPhotos.length === 0) return;
  assertPhotoCount(photos.length + addedPhotos.length);
  await getStoredRow(writer.database, OWNER_TABLES[ownerType], ownerId);

  // Photos are sorted by `createdAt`, so it must increase even within one millisecond.
  const firstCreatedAt = Math.max(writer.now, (photos.at(-1)?.createdAt ?? 0) + 1);
  await writer.saveRows(
    'photos',
    addedPhotos.map(({ id, caption }, index) => ({
      id,
      ownerType,
      ownerId,
      filePath: getPhotoFilePath(id),
      caption: captionSchema.parse(caption),
      createdAt: firstCreatedAt + index,
    })),
  );
}

/** @throws ServiceError `recordErased` when the photo has been purged. */
export async function savePhotoCaption(
  context: ServiceContext,
  photoId: string,
  caption: string,
): Promise<void> {
  const validCaption = captionSchema.parse(caption);
  await runWrite(context, async (writer) => {
    const photo = await getStoredRow(writer.database, 'photos', photoId);
    await writer.saveRows('photos', [{ ...photo, caption: validCaption }]);
  });
}

export async function deletePhoto(context: ServiceContext, photoId: string): Promise<void> {
  await runWrite(context, (writer) =>
    writer.updateRows('photos', [photoId], { deletedAt: writer.now }),
  );
}

/** @throws ServiceError `photoLimitReached`, or `recordErased` when the photo has been purged. */
export async function undoPhotoDeletion(context: ServiceContext, photoId: string): Promise<void> {
  await runWrite(context, async (writer) => {
    const photo = await getStoredRow(writer.database, 'photos', photoId);
    if (photo.deletedAt === null) return;
    assertPhotoCount((await listOwnerPhotos(writer.database, photo)).length + 1);
    await writer.saveRows('photos', [{ ...photo, deletedAt: null }]);
  });
}

function assertPhotoCount(photoCount: number): void {
  if (photoCount > MAX_PHOTOS_PER_RECORD) {
    throw new ServiceError(
      'photoLimitReached',
      `photoCount must be at most ${MAX_PHOTOS_PER_RECORD}, received ${photoCount}`,
    );
  }
}
