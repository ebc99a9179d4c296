/**
 * Usage: node --jitless --import tsx test/simulation/measureFirstSync.ts ORDER_COUNT
 * Times the first upload of a shop and its first download, on file databases. The peak memory
 * includes both devices and the fake cloud's copy of every record.
 */
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seedLargeShop } from '../../dev/sampleData/seedLargeShop';
import { countOrders } from '../../src/database/queries/orderLists';
import { FakeCloudAccount } from '../fakes/fakeCloudAccount';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { createOfflineDevice, goOnline, type SyncDevice } from '../helpers/syncDevices';

async function measureSyncMs(device: SyncDevice) {
  const startTime = performance.now();
  await goOnline(device);
  assert.equal(device.engine.getState().kind, 'upToDate');
  return Math.round(performance.now() - startTime);
}

async function measureFirstSync(orderCount: number, directory: string) {
  const account = new FakeCloudAccount();
  const createDevice = (fileName: string) =>
    createOfflineDevice(account, {
      openSqlConnection: async () => openNodeSqlConnection(join(directory, fileName)),
    });

  const oldDevice = await createDevice('old.db');
  await seedLargeShop(oldDevice, orderCount);
  const uploadMs = await measureSyncMs(oldDevice);
  const newDevice = await createDevice('new.db');
  const downloadMs = await measureSyncMs(newDevice);
  assert.equal(await countOrders(newDevice.database), await countOrders(oldDevice.database));

  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  return { orderCount, recordCount: account.records.size, uploadMs, downloadMs, peakMemoryMb };
}

const directory = mkdtempSync(join(tmpdir(), 'first-sync-'));
void measureFirstSync(Number(process.argv[2]), directory)
  .then((result) => console.log(JSON.stringify(result)))
  .finally(() => rmSync(directory, { recursive: true }));
