import { FakeCloudAccount } from '../../../test/fakes/fakeCloudAccount';
import { createSpreadsheetRequest, importFile, listRows } from '../../../test/helpers/csvFiles';
import { updateOrder } from '../../../test/helpers/records';
import {
  createOfflineDevice,
  createOnlineDevice,
  goOnline,
  readOrderTitle,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { countOrders } from '../../database/queries/orderLists';
import { DAY_MS } from '../../domain/dates';
import { deleteRecord } from '../trash/deleteRecord';

const SPREADSHEET = 'Date,Item,Price\n2026-10-01,Mug,12.00';

async function createImportedShop() {
  const account = new FakeCloudAccount();
  const phone = await createOnlineDevice(account);
  await importFile(phone, await createSpreadsheetRequest(SPREADSHEET));
  const [order] = await listRows(phone, 'orders');
  return { account, phone, orderId: order.id };
}

async function importOnNewPhone(account) {
  const newPhone = await createOfflineDevice(account);
  newPhone.clock.advanceBy(DAY_MS);
  await importFile(newPhone, await createSpreadsheetRequest(SPREADSHEET));
  await goOnline(newPhone);
  return newPhone;
}

test('importing a file again before the first pull keeps the edit in the cloud', async () => {
  const { account, phone, orderId } = await createImportedShop();
  await updateOrder(phone, orderId, { title: 'Edited' });
  await syncDevices(phone);

  const newPhone = await importOnNewPhone(account);

  expect(await readOrderTitle(newPhone, orderId)).toBe('Edited');
});

test('importing a file again before the first pull does not undelete an order', async () => {
  const { account, phone, orderId } = await createImportedShop();
  await deleteRecord(phone, { tableName: 'orders', id: orderId });
  await syncDevices(phone);

  const newPhone = await importOnNewPhone(account);

  expect(await countOrders(newPhone.database)).toBe(0);
});
