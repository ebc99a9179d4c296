import { FakeCloudAccount } from '../../../test/fakes/fakeCloudAccount';
import { createOrder, createProduct, updateOrder } from '../../../test/helpers/records';
import {
  addPhoto,
  createOfflineDevice,
  createOnlineDevice,
  createPairWithOrder,
  goOffline,
  goOnline,
  readOrderTitle,
  readSyncedData,
  recordRequests,
  restartDevice,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';

function createOtherAccount() {
  const account = new FakeCloudAccount('account-2');
  account.createZones();
  return account;
}

describe('accounts', () => {
  test.each([
    ['signing out', () => null],
    ['changing account', createOtherAccount],
  ])('%s keeps the local data', async (_name, createAccount) => {
    const { phone } = await createPairWithOrder();
    const expectedData = await readSyncedData(phone);

    phone.cloudStore.account = createAccount();
    await syncDevices(phone);

    expect(await readSyncedData(phone)).toEqual(expectedData);
  });

  test('signing in for the first time uploads the existing data', async () => {
    const phone = await createOnlineDevice(null);
    const orderId = await createOrder(phone);

    phone.cloudStore.account = new FakeCloudAccount();
    await syncDevices(phone);

    expect(phone.cloudStore.account.records.has(`orders.${orderId}`)).toBe(true);
  });

  test('nothing is uploaded to another account unasked', async () => {
    const { phone } = await createPairWithOrder();
    phone.cloudStore.account = createOtherAccount();

    await createOrder(phone);
    await syncDevices(phone);

    expect(phone.cloudStore.account.records.size).toBe(0);
  });

  test('an account change during a push stops the remaining batches', async () => {
    const { phone } = await createPairWithOrder();
    const otherAccount = createOtherAccount();
    runDuringRequest(phone, 'push', () => (phone.cloudStore.account = otherAccount));

    await createOrder(phone, { items: [{}] });
    await phone.engine.waitUntilIdle();

    expect(otherAccount.records.size).toBe(0);
  });

  test('returning to the first account resumes without a question', async () => {
    const { account, phone } = await createPairWithOrder();
    phone.cloudStore.account = createOtherAccount();
    await syncDevices(phone);

    phone.cloudStore.account = account;
    await syncDevices(phone);

    expect(phone.engine.getState().kind).toBe('upToDate');
  });

  test('confirming merges this device’s data with the other account’s', async () => {
    const { phone, orderId } = await createPairWithOrder();
    const other = await createPairWithOrder({ title: 'Other' });
    phone.cloudStore.account = Object.assign(other.account, { id: 'account-2' });
    await syncDevices(phone);

    await phone.engine.confirmUpload();

    expect(await readOrderTitle(phone, other.orderId)).toBe('Other');
    expect(other.account.records.has(`orders.${orderId}`)).toBe(true);
  });

  test('a confirmation applies only to the account that it was given for', async () => {
    const { phone } = await createPairWithOrder();
    phone.cloudStore.account = createOtherAccount();
    await syncDevices(phone);
    phone.cloudStore.account = new FakeCloudAccount('account-3');

    await phone.engine.confirmUpload();

    expect(phone.engine.getState().kind).toBe('accountChanged');
  });
});

describe('zones', () => {
  describe.each(['userDeletedZone', 'zoneNotFound'])('%s', (code) => {
    test('pauses sync', async () => {
      const { account, phone } = await createPairWithOrder();
      account.removeZones(code);

      await syncDevices(phone);

      expect(phone.engine.getState().kind).toBe('dataRemoved');
    });

    test('keeps the local data', async () => {
      const { account, phone, orderId } = await createPairWithOrder();
      account.removeZones(code);

      await syncDevices(phone);

      expect(await readOrderTitle(phone, orderId)).toBe('Mug set');
    });
  });

  test('a first sync asks before uploading if the maker had removed the data', async () => {
    const account = new FakeCloudAccount();
    account.removeZones('userDeletedZone');

    const phone = await createOnlineDevice(account);

    expect(phone.engine.getState().kind).toBe('dataRemoved');
  });

  test('the pause outlasts a restart and the zone’s recreation', async () => {
    const { account, phone } = await createPairWithOrder();
    account.removeZones();
    await syncDevices(phone);
    account.createZones();

    await restartDevice(phone);
    await phone.engine.waitUntilIdle();

    expect(account.records.size).toBe(0);
  });

  test.each([
    ['userDeletedZone', (device) => device.engine.confirmUpload()],
    ['encryptedDataReset', () => undefined],
  ])(
    'after %s the cloud is refilled with every record and file',
    async (code, confirmIfRequired) => {
      const { account, phone, orderId } = await createPairWithOrder({ items: [{}] });
      await addPhoto(phone, 'order', orderId);
      await syncDevices(phone);
      account.removeZones(code);

      await syncDevices(phone);
      await confirmIfRequired(phone);

      const newPhone = await createOnlineDevice(account);
      expect(await readSyncedData(newPhone)).toEqual(await readSyncedData(phone));
      expect(newPhone.fileStorage.files).toEqual(phone.fileStorage.files);
    },
  );

  test('a cloud refilled by an outdated device does not undo a newer edit', async () => {
    const { account, phone, tablet, orderId } = await createPairWithOrder();
    await updateOrder(phone, orderId, { title: 'Newer' });
    await syncDevices(phone);
    account.removeZones('encryptedDataReset');

    await syncDevices(tablet, phone, tablet);

    expect(await readOrderTitle(tablet, orderId)).toBe('Newer');
  });
});

describe('pushing', () => {
  async function createDeviceWithProducts(productCount, fields = {}) {
    const account = new FakeCloudAccount();
    const phone = await createOfflineDevice(account);
    const ids = [];
    for (let count = 0; count < productCount; count += 1) {
      ids.push(await createProduct(phone, { unitPrice: 0, ...fields }));
    }
    return { account, phone, ids };
  }

  test('a request holds at most 100 records', async () => {
    const { phone } = await createDeviceWithProducts(101);
    const push = jest.spyOn(phone.cloudStore, 'push');

    await goOnline(phone);

    expect(push.mock.calls.map(([records]) => records.length)).toEqual([100, 1]);
  });

  test('a request holds at most 1 MB', async () => {
    const { phone } = await createDeviceWithProducts(40, { stockNote: '陶'.repeat(10_000) });
    const push = jest.spyOn(phone.cloudStore, 'push');

    await goOnline(phone);

    const byteCounts = push.mock.calls.map(([records]) =>
      Buffer.byteLength(JSON.stringify(records)),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  test('limitExceeded halves the batch until it fits', async () => {
    const { account, phone } = await createDeviceWithProducts(10);
    account.maxRequestRecordCount = 3;

    await goOnline(phone);

    expect(account.records.size).toBe(10);
  });

  test.each(['limitExceeded', 'invalidArguments', 'unknown'])(
    'a record that fails with %s does not block the others',
    async (code) => {
      const { phone, ids } = await createDeviceWithProducts(3);
      await createOrder(phone);
      phone.cloudStore.recordErrorCodes.set(`products.${ids[0]}`, code);

      await goOnline(phone);

      expect(phone.engine.getState().pendingCount).toBe(1);
    },
  );

  test('full storage keeps the outbox', async () => {
    const { account, phone } = await createPairWithOrder();
    account.isFull = true;

    await createOrder(phone);
    await phone.engine.waitUntilIdle();

    expect(phone.engine.getState()).toMatchObject({ kind: 'storageFull', pendingCount: 1 });
  });

  test('full storage does not stop the pull', async () => {
    const { account, phone, tablet } = await createPairWithOrder();
    const orderId = await createOrder(tablet, { title: 'From the tablet' });
    await syncDevices(tablet);
    account.isFull = true;

    await createOrder(phone);
    await phone.engine.waitUntilIdle();

    expect(await readOrderTitle(phone, orderId)).toBe('From the tablet');
  });

  test('a record in a newer format stops every push', async () => {
    const { account, phone, orderId } = await createPairWithOrder();
    await goOffline(phone);
    await updateOrder(phone, orderId, { title: 'Edited' });
    account.writeRecord(`orders.${orderId}`, '{"formatVersion":2}');
    const requests = recordRequests(phone);

    await goOnline(phone);

    expect(new Set(requests)).toEqual(new Set(['pull']));
  });
});
