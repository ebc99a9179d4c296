/** Devices that run the real sync engine on one fake cloud account. */
import { findLiveRow } from '../../src/database/bulkSql';
import { listReplacedVersions } from '../../src/database/queries/replacedVersions';
import { runWrite } from '../../src/database/write/runWrite';
import type { Photo } from '../../src/domain/entities';
import { getPhotoFilePath } from '../../src/domain/photos';
import { attachPhotos } from '../../src/services/photos/photoRows';
import { SYNCED_TABLE_NAMES } from '../../src/services/sync/cloudFieldSchemas';
import { startSyncEngine } from '../../src/services/sync/syncEngine';
import { deleteRecord } from '../../src/services/trash/deleteRecord';
import { eraseRecord } from '../../src/services/trash/purgeRecords';
import { FakeCloudAccount } from '../fakes/fakeCloudAccount';
import { FakeCloudStore, type CloudOperation } from '../fakes/fakeCloudStore';
import { FakeFileStorage } from '../fakes/fakeFileStorage';
import { createOrder } from './records';
import { createTestContext } from './testContext';

export type SyncDevice = Awaited<ReturnType<typeof createOfflineDevice>>;

/** Returns a service context with a running engine, which has never reached the cloud. */
export async function createOfflineDevice(account: FakeCloudAccount | null, overrides = {}) {
  const fileStorage = new FakeFileStorage();
  const cloudStore = new FakeCloudStore(fileStorage, account);
  cloudStore.errorCode = 'networkUnavailable';
  const context = await createTestContext({ ...overrides, fileStorage, cloudStore });
  const engine = startSyncEngine(context);
  await engine.waitUntilIdle();
  return { ...context, engine };
}

/** Returns a device that has completed its first sync. */
export async function createOnlineDevice(account = new FakeCloudAccount(), overrides = {}) {
  const device = await createOfflineDevice(account, overrides);
  await goOnline(device);
  return device;
}

export async function createDevicePair() {
  const account = new FakeCloudAccount();
  const phone = await createOnlineDevice(account);
  const tablet = await createOnlineDevice(account);
  return { account, phone, tablet };
}

/** Returns two devices that both hold one order. */
export async function createPairWithOrder(fields?: Parameters<typeof createOrder>[1]) {
  const pair = await createDevicePair();
  const orderId = await createOrder(pair.phone, fields);
  await syncDevices(pair.phone, pair.tablet);
  return { ...pair, orderId };
}

export async function goOffline(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.engine.waitUntilIdle();
    device.cloudStore.errorCode = 'networkUnavailable';
  }
}

/** Reconnects the devices one after another, each completing its sync. */
export async function goOnline(...devices: SyncDevice[]) {
  for (const device of devices) {
    device.cloudStore.errorCode = null;
    device.networkMonitor.reconnect();
    await device.engine.waitUntilIdle();
  }
}

export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of devices) await device.engine.syncNow();
}

/** Replaces the engine with a new one on the same database, as relaunching the app does. */
export async function restartDevice(device: SyncDevice) {
  await device.engine.stop();
  device.engine = startSyncEngine(device);
}

/** Returns an array that collects the device's requests from now on. */
export function recordRequests(device: SyncDevice) {
  const operations: CloudOperation[] = [];
  device.cloudStore.onRequest = (operation) => void operations.push(operation);
  return operations;
}

/** Calls `action` once, while the device's `ordinal`-th request of `operation` is in flight. */
export function runDuringRequest(
  device: SyncDevice,
  operation: CloudOperation,
  action: () => unknown,
  ordinal = 1,
) {
  let requestCount = 0;
  device.cloudStore.onRequest = async (currentOperation) => {
    if (currentOperation !== operation) return;
    requestCount += 1;
    if (requestCount === ordinal) await action();
  };
}

/** Adds a photo whose file content is its id. */
export async function addPhoto(device: SyncDevice, ownerType: Photo['ownerType'], ownerId: string) {
  const id = device.generateId();
  const filePath = getPhotoFilePath(id);
  device.fileStorage.files.set(filePath, new TextEncoder().encode(id));
  const photo = { id, uri: device.fileStorage.getUri(filePath), caption: '' };
  await runWrite(device, (writer) => attachPhotos(writer, { ownerType, ownerId }, [photo]));
  return id;
}

export async function eraseOrder(device: SyncDevice, id: string) {
  await deleteRecord(device, { tableName: 'orders', id });
  await eraseRecord(device, { tableName: 'orders', id });
}

export async function readOrderTitle(device: SyncDevice, id: string) {
  return (await findLiveRow(device.database, 'orders', id))?.title ?? null;
}

export function listAllReplacedVersions(device: SyncDevice) {
  return listReplacedVersions(device.database, device.clock.now(), { offset: 0, limit: 1000 });
}

/** Returns everything that must be identical on devices that are in sync. */
export async function readSyncedData(device: SyncDevice) {
  const data: Record<string, unknown[]> = {};
  for (const tableName of [...SYNCED_TABLE_NAMES, 'tombstones', 'orderListings'] as const) {
    const rows = await device.database.selectFrom(tableName).selectAll().orderBy('id').execute();
    // A listing's `rowNumber` depends on the order in which its device stored it.
    data[tableName] = rows.map((row) => ({ ...row, rowNumber: undefined }));
  }
  return data;
}
