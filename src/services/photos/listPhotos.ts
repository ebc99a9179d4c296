import { listFirstProductPhotos, listOwnerPhotos } from '../../database/queries/photos';
import type { Photo } from '../../domain/entities';
import type { PhotoOwner } from '../../domain/photos';
import type { FileStorage } from '../../platform/fileStorage';
import type { ServiceContext } from '../serviceContext';

type StorageContext = ServiceContext & { fileStorage: FileStorage };

export interface DisplayedPhoto extends Photo {
  /** `null` until sync has downloaded the file to this device. */
  uri: string | null;
}

/** Returns the owner's photos, oldest first. */
export async function listPhotos(
  { database, fileStorage }: StorageContext,
  owner: PhotoOwner,
): Promise<DisplayedPhoto[]> {
  const photos = await listOwnerPhotos(database, owner);
  return Promise.all(photos.map((photo) => locatePhoto(fileStorage, photo)));
}

/** Returns the URI of each product's first photo by product id, where its file is on this device. */
export async function findProductThumbnails(
  { database, fileStorage }: StorageContext,
  productIds: readonly string[],
): Promise<Record<string, string>> {
  const thumbnailUris: Record<string, string> = {};
  for (const photo of await listFirstProductPhotos(database, productIds)) {
    const { uri } = await locatePhoto(fileStorage, photo);
    if (uri !== null) thumbnailUris[photo.ownerId] = uri;
  }
  return thumbnailUris;
}

async function locatePhoto(fileStorage: FileStorage, photo: Photo): Promise<DisplayedPhoto> {
  const hasFile = await fileStorage.hasFile(photo.filePath);
  return { ...photo, uri: hasFile ? fileStorage.getUri(photo.filePath) : null };
}
