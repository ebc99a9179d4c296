import { waitForBackgroundTasks } from '../../../test/helpers/backgroundTasks';
import { createPhotos, getAddedPhotos } from '../../../test/helpers/photos';
import { createOrder } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { runWrite } from '../../database/write/runWrite';
import { getPhotoFilePath } from '../../domain/photos';
import { deleteRecord } from '../trash/deleteRecord';
import { eraseRecord } from '../trash/purgeRecords';
import { pickPendingPhotos } from './addPhotos';
import { startPhotoFileCleanup } from './photoFileCleanup';
import { deletePhoto } from './photoRows';

async function createOrderWithPhoto() {
  const context = await createTestContext();
  const order = { tableName: 'orders', id: await createOrder(context) };
  const [photoId] = await createPhotos(context, { ownerType: 'order', ownerId: order.id });
  return { context, order, photoId };
}

async function launchCleanup(context) {
  startPhotoFileCleanup(context);
  await waitForBackgroundTasks();
}

async function listFilePaths(context) {
  await waitForBackgroundTasks();
  return [...context.fileStorage.files.keys()];
}

test('a launch deletes the files that have no row', async () => {
  const { context, photoId } = await createOrderWithPhoto();
  await pickPendingPhotos(context, 0, { origin: 'camera' });

  await launchCleanup(context);

  expect(await listFilePaths(context)).toEqual([getPhotoFilePath(photoId)]);
});

test('a launch keeps the file of a deleted photo, which can return', async () => {
  const { context, photoId } = await createOrderWithPhoto();
  await deletePhoto(context, photoId);

  await launchCleanup(context);

  expect(await listFilePaths(context)).toEqual([getPhotoFilePath(photoId)]);
});

test('erasing a record deletes its photo files', async () => {
  const { context, order } = await createOrderWithPhoto();
  await launchCleanup(context);
  await deleteRecord(context, order);

  await eraseRecord(context, order);

  expect(await listFilePaths(context)).toEqual([]);
});

test('a purge from the cloud deletes its file, and no pending photo', async () => {
  const { context, photoId } = await createOrderWithPhoto();
  await launchCleanup(context);
  const [pendingPhoto] = getAddedPhotos(await pickPendingPhotos(context, 0, { origin: 'camera' }));
  const tombstone = { id: photoId, updatedAt: context.clock.now() + 1 };

  await runWrite(context, (writer) =>
    writer.saveTombstones('photos', [tombstone], { shouldUpload: false }),
  );

  expect(await listFilePaths(context)).toEqual([getPhotoFilePath(pendingPhoto.id)]);
});
