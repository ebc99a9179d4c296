import { createPhotos, getAddedPhotos } from '../../../test/helpers/photos';
import { buildProductInput, createOrder } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { saveProduct } from '../products/saveProduct';
import { addPhotos, discardPendingPhotos, pickPendingPhotos } from './addPhotos';
import { listPhotos } from './listPhotos';

const LIBRARY = { origin: 'library' };

async function createOwner() {
  const context = await createTestContext();
  return { context, owner: { ownerType: 'order', ownerId: await createOrder(context) } };
}

function getOutcomeTypes(result) {
  return result.outcomes.map((outcome) => outcome.type);
}

test('photos are listed in the order of their selection', async () => {
  const { context, owner } = await createOwner();

  const ids = await createPhotos(context, owner, 8);

  expect((await listPhotos(context, owner)).map((photo) => photo.id)).toEqual(ids);
});

test('an image is encoded at 2048 pixels and quality 0.8', async () => {
  const { context, owner } = await createOwner();

  await addPhotos(context, owner, { origin: 'camera' });

  expect(context.photoSource.encodings).toEqual([{ maxDimension: 2048, jpegQuality: 0.8 }]);
});

test('progress is reported before the first image and after each', async () => {
  const { context, owner } = await createOwner();
  context.photoSource.selectedImages = ['readable', 'unreadable'];
  const onProgress = jest.fn();

  await addPhotos(context, owner, { ...LIBRARY, onProgress });

  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2].map((completedCount) => ({ completedCount, totalCount: 2 })),
  );
});

test('an unreadable image does not stop the others', async () => {
  const { context, owner } = await createOwner();
  context.photoSource.selectedImages = ['readable', 'unreadable', 'readable'];

  const result = await addPhotos(context, owner, LIBRARY);

  expect(getOutcomeTypes(result)).toEqual(['added', 'unreadable', 'added']);
});

test.each([
  ['cancelled', { selectedImages: [] }],
  ['permissionDenied', { isPermissionDenied: true }],
  ['noCamera', { hasCamera: false }],
])('the result is %s with %j', async (type, sourceState) => {
  const { context, owner } = await createOwner();
  Object.assign(context.photoSource, sourceState);

  expect(await addPhotos(context, owner, { origin: 'camera' })).toEqual({ type });
});

test('full storage is reported', async () => {
  const { context, owner } = await createOwner();
  context.fileStorage.isFull = true;

  expect(getOutcomeTypes(await addPhotos(context, owner, LIBRARY))).toEqual(['storageFull']);
});

test('a picker failure is reported as an unreadable image', async () => {
  const { context, owner } = await createOwner();
  jest.spyOn(context.photoSource, 'selectImages').mockRejectedValue(new Error('read failed'));

  expect(getOutcomeTypes(await addPhotos(context, owner, LIBRARY))).toEqual(['unreadable']);
});

test('the picker is limited to the remaining capacity', async () => {
  const { context, owner } = await createOwner();
  await createPhotos(context, owner, 17);

  await addPhotos(context, owner, LIBRARY);

  expect(context.photoSource.lastSelectionLimit).toBe(3);
});

test('images past the 20th are refused', async () => {
  const { context, owner } = await createOwner();
  await createPhotos(context, owner, 19);
  context.photoSource.selectedImages = ['readable', 'readable'];

  const result = await addPhotos(context, owner, LIBRARY);

  expect(getOutcomeTypes(result)).toEqual(['added', 'limitReached']);
});

test('a record with 20 photos refuses another', async () => {
  const { context, owner } = await createOwner();
  await createPhotos(context, owner, 20);

  expect(await addPhotos(context, owner, LIBRARY)).toEqual({ type: 'limitReached' });
});

test('a record with 20 photos opens no picker', async () => {
  const { context, owner } = await createOwner();
  await createPhotos(context, owner, 20);
  const selectImages = jest.spyOn(context.photoSource, 'selectImages');

  await addPhotos(context, owner, LIBRARY);

  expect(selectImages).not.toHaveBeenCalled();
});

test('two concurrent additions store 20 photos and 20 files', async () => {
  const { context, owner } = await createOwner();

  await Promise.all([createPhotos(context, owner, 15), createPhotos(context, owner, 15)]);

  expect(await listPhotos(context, owner)).toHaveLength(20);
  expect(context.fileStorage.files.size).toBe(20);
});

test('an erased owner leaves no file', async () => {
  const context = await createTestContext();

  const adding = addPhotos(context, { ownerType: 'order', ownerId: 'erased' }, LIBRARY);

  await expect(adding).rejects.toMatchObject({ code: 'recordErased' });
  expect(context.fileStorage.files.size).toBe(0);
});

describe('pending photos', () => {
  const OWNER = { ownerType: 'product', ownerId: 'product' };

  async function openProductForm() {
    const context = await createTestContext();
    context.photoSource.selectedImages = ['readable', 'readable'];
    const pendingPhotos = getAddedPhotos(await pickPendingPhotos(context, 0, LIBRARY));
    const edit = { id: OWNER.ownerId, currency: 'USD', input: buildProductInput(), pendingPhotos };
    return { context, pendingPhotos, edit };
  }

  test('are saved once with a product that is submitted twice', async () => {
    const { context, pendingPhotos, edit } = await openProductForm();

    await Promise.all([saveProduct(context, edit), saveProduct(context, edit)]);

    expect(await listPhotos(context, OWNER)).toMatchObject(pendingPhotos);
  });

  test('leave no file when the form is cancelled', async () => {
    const { context, pendingPhotos } = await openProductForm();

    await discardPendingPhotos(context, pendingPhotos);

    expect(context.fileStorage.files.size + context.fileStorage.temporaryFiles.size).toBe(0);
  });

  test('keep their files when the form closes after a save', async () => {
    const { context, pendingPhotos, edit } = await openProductForm();
    await saveProduct(context, edit);

    await discardPendingPhotos(context, pendingPhotos);

    expect(context.fileStorage.files.size).toBe(2);
  });

  test('count the photos of the form towards the limit', async () => {
    const { context } = await openProductForm();

    const result = await pickPendingPhotos(context, 19, LIBRARY);

    expect(getOutcomeTypes(result)).toEqual(['added', 'limitReached']);
  });
});
