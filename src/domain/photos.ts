import type { Photo } from './entities';
import { textSchema } from './fieldSchemas';

export const MAX_PHOTOS_PER_RECORD = 20;

export const PHOTO_ENCODING = { maxDimension: 2048, jpegQuality: 0.8 } as const;

export const PHOTO_DIRECTORY = 'photos';

export const captionSchema = textSchema;

export type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;

/** Returns the photo's path relative to the documents directory. It is the same on every device. */
export function getPhotoFilePath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}
