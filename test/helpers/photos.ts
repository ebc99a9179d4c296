import type { PhotoOwner } from '../../src/domain/photos';
import { addPhotos, type AddPhotosResult } from '../../src/services/photos/addPhotos';
import type { createTestContext } from './testContext';

export function getAddedPhotos(result: AddPhotosResult) {
  if (result.type !== 'completed') throw new Error(`result.type is ${result.type}`);
  return result.outcomes.flatMap((outcome) => (outcome.type === 'added' ? outcome.photo : []));
}

/** Adds `photoCount` photos from the library, and returns their ids. */
export async function createPhotos(
  context: Awaited<ReturnType<typeof createTestContext>>,
  owner: PhotoOwner,
  photoCount = 1,
) {
  context.photoSource.selectedImages = Array(photoCount).fill('readable');
  const result = await addPhotos(context, owner, { origin: 'library' });
  return getAddedPhotos(result).map((photo) => photo.id);
}
