import { listRows } from '../../../test/helpers/csvFiles';
import { createProduct, updateOrder } from '../../../test/helpers/records';
import {
  addPhoto,
  createDevicePair,
  createPairWithOrder,
  eraseOrder,
  goOffline,
  goOnline,
  recordRequests,
  restartDevice,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';

/** The phone has uploaded three photos that the tablet has not pulled. */
async function createPairWithPhotos() {
  const pair = await createPairWithOrder();
  const photoIds = [];
  for (let count = 0; count < 3; count += 1) {
    photoIds.push(await addPhoto(pair.phone, 'order', pair.orderId));
  }
  await syncDevices(pair.phone);
  return { ...pair, photoIds };
}

test('a product created offline with a photo reaches another device after reconnecting', async () => {
  const { phone, tablet } = await createDevicePair();
  await goOffline(phone);
  await addPhoto(phone, 'product', await createProduct(phone, { name: 'Vase' }));

  await goOnline(phone);
  tablet.appLifecycle.enterForeground();
  await tablet.engine.waitUntilIdle();

  expect(await listRows(tablet, 'products')).toMatchObject([{ name: 'Vase' }]);
  expect(tablet.fileStorage.files.size).toBe(1);
  expect(tablet.fileStorage.files).toEqual(phone.fileStorage.files);
});

test('a photo’s row is not pushed until its file is uploaded', async () => {
  const { account, phone, orderId } = await createPairWithOrder();
  phone.cloudStore.failNext('uploadFile', 'unknown');

  const photoId = await addPhoto(phone, 'order', orderId);
  await phone.engine.waitUntilIdle();

  expect(account.records.has(`photos.${photoId}`)).toBe(false);
});

test('subscribers learn of each downloaded file', async () => {
  const { tablet, photoIds } = await createPairWithPhotos();
  const downloadedIds = [];
  tablet.engine.subscribeToPhotoDownloads((photoId) => downloadedIds.push(photoId));

  await syncDevices(tablet);

  expect(downloadedIds.sort()).toEqual(photoIds.sort());
});

test('interrupted downloads resume after a restart', async () => {
  const { tablet } = await createPairWithPhotos();
  const interrupt = () => tablet.cloudStore.failNext('downloadFile', 'networkFailure');
  runDuringRequest(tablet, 'downloadFile', interrupt, 2);
  await syncDevices(tablet);
  const requests = recordRequests(tablet);

  await restartDevice(tablet);
  await tablet.engine.waitUntilIdle();

  expect(requests).toEqual(['pull', 'downloadFile', 'downloadFile']);
  expect(tablet.fileStorage.files.size).toBe(3);
});

test('one file that fails does not block the others', async () => {
  const { tablet } = await createPairWithPhotos();
  tablet.cloudStore.failNext('downloadFile', 'unknown');

  await syncDevices(tablet);

  expect(tablet.fileStorage.files.size).toBe(2);
});

test('an edit is pushed ahead of the remaining downloads', async () => {
  const { tablet, orderId } = await createPairWithPhotos();
  const requests = [];
  tablet.cloudStore.onRequest = async (operation) => {
    requests.push(operation);
    if (operation === 'downloadFile') await updateOrder(tablet, orderId, { title: 'Edited' });
  };

  await syncDevices(tablet);

  expect(requests).toEqual([
    ...['pull', 'downloadFile'],
    ...['pull', 'push', 'downloadFile', 'downloadFile'],
  ]);
});

test('downloads continue while the storage is full', async () => {
  const { account, tablet, orderId } = await createPairWithPhotos();
  account.isFull = true;

  await updateOrder(tablet, orderId, { title: 'Edited' });
  await tablet.engine.waitUntilIdle();

  expect(tablet.fileStorage.files.size).toBe(3);
});

test('purging a photo deletes its file from the cloud', async () => {
  const { account, phone, orderId } = await createPairWithPhotos();

  await eraseOrder(phone, orderId);
  await phone.engine.waitUntilIdle();

  expect(account.files.size).toBe(0);
});

test('a file whose photo is erased during the download is not kept', async () => {
  const { tablet, orderId } = await createPairWithPhotos();
  runDuringRequest(tablet, 'downloadFile', () => eraseOrder(tablet, orderId));

  await syncDevices(tablet);

  expect(tablet.fileStorage.files.size).toBe(0);
});
