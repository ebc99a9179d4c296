import { createPhotos } from '../../../test/helpers/photos';
import { createProduct } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { getPhotoFilePath } from '../../domain/photos';
import { findProductThumbnails, listPhotos } from './listPhotos';
import { deletePhoto, savePhotoCaption, undoPhotoDeletion } from './photoRows';

async function createProductWithPhotos(photoCount) {
  const context = await createTestContext();
  const owner = { ownerType: 'product', ownerId: await createProduct(context) };
  return { context, owner, photoIds: await createPhotos(context, owner, photoCount) };
}

test('a caption is saved without surrounding whitespace', async () => {
  const { context, owner, photoIds } = await createProductWithPhotos(1);

  await savePhotoCaption(context, photoIds[0], ' Blue glaze ');

  expect(await listPhotos(context, owner)).toMatchObject([{ caption: 'Blue glaze' }]);
});

test('a caption of 501 characters is refused', async () => {
  const { context, photoIds } = await createProductWithPhotos(1);

  const saving = savePhotoCaption(context, photoIds[0], 'a'.repeat(501));

  await expect(saving).rejects.toMatchObject({ issues: [{ message: 'textTooLong' }] });
});

test('a deleted photo is not listed', async () => {
  const { context, owner, photoIds } = await createProductWithPhotos(2);

  await deletePhoto(context, photoIds[0]);

  expect(await listPhotos(context, owner)).toMatchObject([{ id: photoIds[1] }]);
});

test('undo returns a photo to its position', async () => {
  const { context, owner, photoIds } = await createProductWithPhotos(3);
  await deletePhoto(context, photoIds[1]);

  await undoPhotoDeletion(context, photoIds[1]);

  expect((await listPhotos(context, owner)).map((photo) => photo.id)).toEqual(photoIds);
});

test('undo is refused past 20 photos', async () => {
  const { context, owner, photoIds } = await createProductWithPhotos(20);
  await deletePhoto(context, photoIds[0]);
  await createPhotos(context, owner);

  const undoing = undoPhotoDeletion(context, photoIds[0]);

  await expect(undoing).rejects.toMatchObject({ code: 'photoLimitReached' });
});

test('a photo whose file is not on this device has no URI', async () => {
  const { context, owner } = await createProductWithPhotos(1);

  context.fileStorage.files.clear();

  expect(await listPhotos(context, owner)).toMatchObject([{ uri: null }]);
});

test('a photo is found after the documents directory moves', async () => {
  const { context, owner, photoIds } = await createProductWithPhotos(1);

  context.fileStorage.documentsUri = 'file:///updated/';

  const expectedUri = `file:///updated/photos/${photoIds[0]}.jpg`;
  expect(await listPhotos(context, owner)).toMatchObject([{ uri: expectedUri }]);
});

test('the thumbnail of each product is its first non-deleted photo', async () => {
  const { context, owner, photoIds } = await createProductWithPhotos(3);
  await deletePhoto(context, photoIds[0]);
  const otherId = await createProduct(context);
  const [otherPhotoId] = await createPhotos(context, { ...owner, ownerId: otherId }, 2);
  const productIds = [owner.ownerId, otherId, await createProduct(context)];

  const thumbnails = await findProductThumbnails(context, productIds);

  expect(thumbnails).toEqual({
    [owner.ownerId]: context.fileStorage.getUri(getPhotoFilePath(photoIds[1])),
    [otherId]: context.fileStorage.getUri(getPhotoFilePath(otherPhotoId)),
  });
});
