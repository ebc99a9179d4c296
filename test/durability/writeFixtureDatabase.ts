/**
 * Usage: tsx test/durability/writeFixtureDatabase.ts
 * Writes a database with rows in every table, and its contents as JSON, for the current schema
 * version. Run it once for each released version, and never replace a released version's files.
 */
import { rmSync, writeFileSync } from 'node:fs';
import { sql } from 'kysely';
import { format } from 'prettier';

import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { DAY_MS } from '../../src/domain/dates';
import { SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import { deleteRecord } from '../../src/services/trash/deleteRecord';
import { FakeCloudAccount } from '../fakes/fakeCloudAccount';
import {
  createCustomer,
  createOrder,
  createProduct,
  recordPayment,
  updateOrder,
} from '../helpers/records';
import {
  addPhoto,
  createOnlineDevice,
  eraseOrder,
  goOffline,
  goOnline,
  syncDevices,
  type SyncDevice,
} from '../helpers/syncDevices';
import { getFixturePath, readTables } from './fixtureDatabase';

/** Returns the id of the open order. */
async function addRecords(device: SyncDevice) {
  const customerId = await createCustomer(device, { name: '見本 花子', reading: 'ミホン ハナコ' });
  const productId = await createProduct(device, { unitCost: 1200 });
  const items = [{ productId, quantity: 2, unitPrice: 3400, unitCost: 1200 }, { name: 'Gift box' }];
  const deadline = device.clock.now() + 7 * DAY_MS;
  const orderId = await createOrder(device, { customerId, items, deadline, shippingFee: 800 });
  await recordPayment(device, orderId, {
    amount: 2000,
    paymentDate: '2026-10-14',
    paymentMethod: 'cash',
  });
  await addPhoto(device, 'order', orderId);
  await createOrder(device, { title: 'Vase 🏺', statusId: SHIPPED_STATUS_ID, items: [{}] });
  await deleteRecord(device, { tableName: 'orders', id: await createOrder(device) });
  await eraseOrder(device, await createOrder(device));
  return orderId;
}

/** Leaves `device` with a replaced version, a quarantined record and an edit in its outbox. */
async function addSyncState(device: SyncDevice, account: FakeCloudAccount, orderId: string) {
  await syncDevices(device);
  const otherDevice = await createOnlineDevice(account);
  await goOffline(device);
  await updateOrder(device, orderId, { notes: 'Lost the conflict' });
  otherDevice.clock.advanceBy(60_000);
  await updateOrder(otherDevice, orderId, { notes: 'Won the conflict' });
  await syncDevices(otherDevice);
  await otherDevice.cloudStore.push([{ name: 'orders.invalid', payload: '{', changeTag: null }]);
  await goOnline(device);
  await goOffline(device);
  await updateOrder(device, orderId, { discount: 100 });
}

async function writeFixtureDatabase() {
  const account = new FakeCloudAccount();
  const device = await createOnlineDevice(account);
  await addSyncState(device, account, await addRecords(device));
  await device.engine.stop();

  const databasePath = getFixturePath(MIGRATIONS.length, 'db');
  rmSync(databasePath, { force: true });
  await sql`VACUUM INTO ${databasePath}`.execute(device.database);
  const json = JSON.stringify(await readTables(device.database));
  writeFileSync(getFixturePath(MIGRATIONS.length, 'json'), await format(json, { parser: 'json' }));
}

void writeFixtureDatabase();
