import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  answerDialog,
  enterText,
  launchApp,
  openTab,
  pressControl,
  takeLoggedErrors,
} from '../helpers/app';
import { listRows } from '../helpers/csvFiles';
import { createPhotos } from '../helpers/photos';
import { createCustomer, createOrder, createProduct } from '../helpers/records';
import { createDeferred, findButton, findHeading, listImageUris } from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

async function createOrderContext(photoCount = 0) {
  const context = await createTestContext();
  const ownerId = await createOrder(context, { title: 'Gift set' });
  if (photoCount > 0) await createPhotos(context, { ownerType: 'order', ownerId }, photoCount);
  return context;
}

async function openOrder(context) {
  await launchApp(context);
  await pressControl(/^Gift set/);
  return context;
}

async function openViewer(photoCount, photoName = 'Photo 1') {
  const context = await openOrder(await createOrderContext(photoCount));
  await pressControl(photoName);
  return context;
}

async function openNewProduct() {
  const context = await createTestContext();
  await launchApp(context);
  await openTab('Products');
  await pressControl('New product');
  await enterText('Name', 'Moss vase');
  return context;
}

async function addPhotos(origin = 'Choose from library') {
  await pressControl('Add photo');
  await pressControl(origin);
}

/** Selects two images, and returns the deferred that the encoding of the second one waits for. */
function delaySecondImage({ photoSource }) {
  const deferred = createDeferred();
  const encodeImage = photoSource.encodeImage.bind(photoSource);
  photoSource.selectedImages = ['readable', 'readable'];
  photoSource.encodeImage = async (uri, encoding) => {
    if (photoSource.encodings.length === 1) await deferred.promise;
    return encodeImage(uri, encoding);
  };
  return deferred;
}

describe('adding photos', () => {
  test.each([
    ['Orders', (context) => createOrder(context, { title: 'Moss' })],
    ['Customers', (context) => createCustomer(context, { name: 'Moss' })],
    ['Products', (context) => createProduct(context, { name: 'Moss' })],
  ])('the camera adds a photo to a record in %s', async (tabName, createRecord) => {
    const context = await createTestContext();
    await createRecord(context);
    await launchApp(context);
    await openTab(tabName);
    await pressControl(/Moss/);

    await addPhotos('Take photo');

    expect(listImageUris(await findButton('Photo 1'))).toHaveLength(1);
  });

  test('several library images show progress until all are added', async () => {
    const deferred = delaySecondImage(await openOrder(await createOrderContext()));

    await addPhotos();
    await screen.findByText('Adding photos: 1 of 2 done');
    await deferred.resolve();

    expect(await findButton('Photo 2')).toBeOnTheScreen();
    expect(screen.queryByText(/^Adding photos/)).toBeNull();
  });

  test('a denied permission is explained', async () => {
    const { photoSource } = await openOrder(await createOrderContext());
    photoSource.isPermissionDenied = true;

    await addPhotos('Take photo');

    expect(await screen.findByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  });

  test('a denied permission links to the system settings', async () => {
    const { photoSource, links } = await openOrder(await createOrderContext());
    photoSource.isPermissionDenied = true;
    await addPhotos('Take photo');

    await pressControl('Open Settings');

    expect(links.openedUrls).toEqual(['app-settings:']);
  });

  test('a device without a camera suggests the library', async () => {
    const { photoSource } = await openOrder(await createOrderContext());
    photoSource.hasCamera = false;

    await addPhotos('Take photo');

    expect(await screen.findByText(/^This device has no camera/)).toBeOnTheScreen();
  });

  test('an unreadable image is reported, and the others are added', async () => {
    const context = await openOrder(await createOrderContext());
    context.photoSource.selectedImages = ['unreadable', 'readable'];

    await addPhotos();

    expect(await screen.findByText(/^1 image couldn’t be read/)).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('cannot decode')]);
    expect(await findButton('Photo 1')).toBeOnTheScreen();
  });

  test('full storage is reported', async () => {
    const context = await openOrder(await createOrderContext());
    context.fileStorage.isFull = true;

    await addPhotos();

    expect(await screen.findByText(/^This device’s storage is full/)).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('no space left')]);
  });

  test('a record takes no more than 20 photos', async () => {
    const { photoSource } = await openOrder(await createOrderContext(19));
    photoSource.selectedImages = ['readable', 'readable'];

    await addPhotos();

    expect(await screen.findByText(/^You can keep up to 20 photos/)).toBeOnTheScreen();
    await findButton('Photo 20');
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });
});

describe('the viewer', () => {
  test('opens on the pressed photo and moves to the next', async () => {
    await openViewer(3, 'Photo 2');
    await screen.findByText('2 of 3');

    await pressControl('Next photo');

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  test('saves a caption, which then names the tile', async () => {
    await openViewer(1);

    await pressControl('Add a caption');
    await fireEvent.changeText(await screen.findByDisplayValue(''), 'Glaze sample');
    await pressControl('Save');
    await findButton('Caption: Glaze sample');
    await pressControl('Close');

    expect(await findButton('Glaze sample')).toBeOnTheScreen();
  });

  test('shows the remaining photo after a deletion', async () => {
    await openViewer(2, 'Photo 2');

    await pressControl('Delete photo');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  test('closes when the only photo is deleted', async () => {
    await openViewer(1);

    await pressControl('Delete photo');

    expect(await findHeading('Gift set')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Photo 1' })).toBeNull());
  });

  test('brings a deleted photo back on Undo', async () => {
    await openViewer(2);
    await pressControl('Delete photo');
    await screen.findByText('1 of 1');

    await pressControl('Undo');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  test('says when the file is not on this device yet', async () => {
    const context = await createOrderContext(1);
    context.fileStorage.files.clear();
    await openOrder(context);

    await pressControl('Photo 1');

    expect(await screen.findByText('Not on this device yet')).toBeOnTheScreen();
  });
});

describe('the form of a new product', () => {
  test('leaves no file behind when it is cancelled', async () => {
    const context = await openNewProduct();
    await addPhotos();
    await findButton('Photo 1');

    await pressControl('Cancel');
    await answerDialog(context, 'Discard');

    await waitFor(() => expect(context.fileStorage.files.size).toBe(0));
  });

  test('leaves no file behind when it is cancelled while images are being stored', async () => {
    const context = await openNewProduct();
    const deferred = delaySecondImage(context);
    await addPhotos();

    await pressControl('Cancel');
    await answerDialog(context, 'Discard');
    await deferred.resolve();

    await waitFor(() => expect(context.fileStorage.files.size).toBe(0));
  });

  test('keeps the images that are still being stored when it is saved', async () => {
    const context = await openNewProduct();
    const deferred = delaySecondImage(context);
    await addPhotos();

    await pressControl('Save');
    await deferred.resolve();

    await findButton(/^Moss vase/);
    expect(await listRows(context, 'photos')).toHaveLength(2);
  });

  test('saves a photo with the caption that it was given', async () => {
    const context = await openNewProduct();
    await addPhotos();

    await pressControl('Photo 1');
    await pressControl('Add a caption');
    await enterText('Caption', 'Before glazing');
    await pressControl('Save');
    await pressControl('Save');

    expect(await listRows(context, 'photos')).toMatchObject([{ caption: 'Before glazing' }]);
  });

  test('keeps no file of a photo that was removed before saving', async () => {
    const context = await openNewProduct();
    context.photoSource.selectedImages = ['readable', 'readable'];
    await addPhotos();

    await pressControl('Photo 2');
    await pressControl('Remove');
    await pressControl('Save');

    await waitFor(() => expect(context.fileStorage.files.size).toBe(1));
    expect(await listRows(context, 'photos')).toHaveLength(1);
  });
});

describe('a product’s first photo', () => {
  async function launchWithProduct() {
    const context = await createTestContext();
    const productId = await createProduct(context, { name: 'Moss vase' });
    const [photoId] = await createPhotos(context, { ownerType: 'product', ownerId: productId }, 2);
    await createOrder(context, { title: 'Gift set', items: [{ productId }] });
    await launchApp(context);
    return expect.stringContaining(photoId);
  }

  test('is its thumbnail in the product list', async () => {
    const expectedUri = await launchWithProduct();

    await openTab('Products');

    const row = await findButton(/^Moss vase/);
    await waitFor(() => expect(listImageUris(row)).toEqual([expectedUri]));
  });

  test('is its thumbnail in the product picker', async () => {
    const expectedUri = await launchWithProduct();

    await pressControl('New order');
    await pressControl('Add item');

    const row = await findButton(/^Moss vase/);
    await waitFor(() => expect(listImageUris(row)).toEqual([expectedUri]));
  });

  test('is its thumbnail in an order line', async () => {
    const expectedUri = await launchWithProduct();

    await pressControl(/^Gift set/);

    await waitFor(() => expect(listImageUris(screen.root)).toEqual([expectedUri]));
  });
});
