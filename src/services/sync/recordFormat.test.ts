import { FakeCloudAccount } from '../../../test/fakes/fakeCloudAccount';
import cloudRecords from '../../../test/fixtures/cloudRecords/formatVersion1.json';
import { listRows } from '../../../test/helpers/csvFiles';
import { updateOrder } from '../../../test/helpers/records';
import { createOnlineDevice, readOrderTitle, syncDevices } from '../../../test/helpers/syncDevices';
import { findOrderDetail } from '../../database/queries/orders';
import { getSettings } from '../settings/settings';
import { SYNCED_TABLE_NAMES } from './cloudFieldSchemas';
import { decodeRecord, getRecordName } from './recordFormat';

function createFixtureAccount() {
  const account = new FakeCloudAccount();
  for (const [name, payload] of Object.entries(cloudRecords)) {
    account.writeRecord(name, JSON.stringify(payload));
  }
  return account;
}

/** Returns the JSON of the fixture's record `name` with `fields` and `envelope` overridden. */
function buildPayload(name, fields, envelope = {}) {
  const payload = cloudRecords[name];
  return JSON.stringify({ ...payload, fields: { ...payload.fields, ...fields }, ...envelope });
}

describe('records of format version 1', () => {
  test('fill every synced table', async () => {
    const phone = await createOnlineDevice(createFixtureAccount());

    expect(phone.engine.getState()).toMatchObject({ kind: 'upToDate', quarantinedCount: 0 });
    for (const tableName of SYNCED_TABLE_NAMES) {
      expect(await listRows(phone, tableName)).not.toEqual([]);
    }
  });

  test('give an order with its customer, status and amounts', async () => {
    const phone = await createOnlineDevice(createFixtureAccount());

    expect(await getSettings(phone)).toMatchObject({ currency: 'JPY' });
    expect(await findOrderDetail(phone.database, 'order-1')).toMatchObject({
      order: { title: 'マグカップ' },
      customer: { name: '見本 花子' },
      status: { name: 'Awaiting Payment' },
      total: 3200,
      paidAmount: 1000,
    });
  });

  test("give a deadline reminder at its record's time", async () => {
    const phone = await createOnlineDevice(createFixtureAccount());

    const { id, fields } = cloudRecords['reminders.order-1-reminder'];
    expect(await listRows(phone, 'reminders')).toContainEqual(
      expect.objectContaining({ id, ...fields }),
    );
  });
});

test.each([
  ['orders.order-1', { orderDate: '2026-02-30' }],
  ['orders.order-1', { deadline: 9e15 }],
  ['orders.order-1', { shippedAt: 1.5 }],
  ['orders.order-1', { title: '' }],
  ['orders.order-1', { notes: null }],
  ['orders.order-1', { discount: -1 }],
  ['orders.order-1', { unknownField: 1 }],
  ['orders.order-1', { createdAt: undefined }],
  ['orderItems.item-1', { quantity: 0 }],
  ['payments.payment-1', { paymentMethod: 'barter' }],
  ['customers.customer-1', { countryCode: 'Japan' }],
  ['statuses.status-1', { color: 'url(x)' }],
  ['reminders.reminder-1', { state: 'fired' }],
  ['photos.photo-1', { filePath: '../Library/orders.db' }],
  ['photos.photo-1', { filePath: 'photos/photo-2.jpg' }],
  ['settings.currency', { value: '"XYZ"' }],
  ['settings.currency', { value: 'not JSON' }],
  ['settings.currency', { deletedAt: 1 }],
])('%s with %j is invalid', (name, fields) => {
  const record = { name, payload: buildPayload(name, fields), changeTag: '1' };

  expect(decodeRecord(record)).toEqual({ version: null, reason: expect.any(String) });
});

test.each([
  ['orders.order-1', 'null'],
  ['orders.order-1', ''],
  ['orders.order-1', buildPayload('orders.order-1', {}, { fields: undefined })],
  ['orders.other', buildPayload('orders.order-1', {})],
  ['outbox.order-1', buildPayload('orders.order-1', {}, { tableName: 'outbox' })],
  ['settings.theme', buildPayload('settings.currency', {}, { id: 'theme' })],
  ['settings.__proto__', buildPayload('settings.currency', {}, { id: '__proto__' })],
])('%s with the malformed payload %# is invalid', (name, payload) => {
  expect(decodeRecord({ name, payload, changeTag: '1' }).version).toBeNull();
});

test('an id that CloudKit would refuse gets a valid record name', () => {
  expect(getRecordName('orders', '注文'.repeat(200))).toMatch(/^[\w.-]{1,255}$/);
});

describe('an invalid record', () => {
  async function createDeviceWithInvalidOrder() {
    const account = createFixtureAccount();
    const phone = await createOnlineDevice(account);
    account.writeRecord('orders.order-1', buildPayload('orders.order-1', { title: 7 }));
    await syncDevices(phone);
    return { account, phone };
  }

  test('is quarantined and does not stop sync', async () => {
    const { phone } = await createDeviceWithInvalidOrder();

    expect(phone.engine.getState()).toMatchObject({ kind: 'upToDate', quarantinedCount: 1 });
  });

  test('leaves the local row as it was', async () => {
    const { phone } = await createDeviceWithInvalidOrder();

    expect(await readOrderTitle(phone, 'order-1')).toBe('マグカップ');
  });

  test('leaves quarantine when a valid version arrives', async () => {
    const { account, phone } = await createDeviceWithInvalidOrder();

    account.writeRecord('orders.order-1', buildPayload('orders.order-1', {}));
    await syncDevices(phone);

    expect(phone.engine.getState().quarantinedCount).toBe(0);
  });

  test('is replaced by the next local edit', async () => {
    const { account, phone } = await createDeviceWithInvalidOrder();

    await updateOrder(phone, 'order-1', { title: 'Repaired' });
    await syncDevices(phone);

    expect(await readOrderTitle(await createOnlineDevice(account), 'order-1')).toBe('Repaired');
  });
});
