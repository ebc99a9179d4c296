import { FakeCloudAccount } from './fakeCloudAccount';
import { FakeCloudStore } from './fakeCloudStore';
import { FakeFileStorage } from './fakeFileStorage';

async function createStore() {
  const account = new FakeCloudAccount();
  const fileStorage = new FakeFileStorage();
  const store = new FakeCloudStore(fileStorage, account);
  await store.createZones();
  return { account, fileStorage, store };
}

function buildRecord(name, payload = 'payload', changeTag = null) {
  return { name, payload, changeTag };
}

function listNames(page) {
  return page.records.map((record) => record.name);
}

test('a save with the current tag gives a new tag', async () => {
  const { account, store } = await createStore();
  const { changeTag } = account.writeRecord('a', 'first');

  const [result] = await store.push([buildRecord('a', 'second', changeTag)]);

  expect(result.outcome).toBe('saved');
  expect(result.changeTag).not.toBe(changeTag);
});

test.each([null, 'outdated'])(
  'a save with tag %s conflicts with the stored record',
  async (tag) => {
    const { account, store } = await createStore();
    const serverRecord = account.writeRecord('a', 'first');

    const results = await store.push([buildRecord('a', 'second', tag)]);

    expect(results).toEqual([{ name: 'a', outcome: 'conflict', serverRecord }]);
  },
);

test('a save with the tag of a deleted record fails', async () => {
  const { account, store } = await createStore();
  const { changeTag } = account.writeRecord('a', 'first');
  account.deleteRecord('a');

  const results = await store.push([buildRecord('a', 'second', changeTag)]);

  expect(results).toMatchObject([{ outcome: 'failed' }]);
});

test('a record over 1 MB fails without the rest of its batch', async () => {
  const { account, store } = await createStore();

  await store.push([buildRecord('a', '陶'.repeat(400_000)), buildRecord('b')]);

  expect([...account.records.keys()]).toEqual(['b']);
});

test.each([
  [401, 'payload'],
  [3, 'x'.repeat(700_000)],
])('a request of %i records over the limit is refused as a whole', async (count, payload) => {
  const { store } = await createStore();
  const records = Array.from({ length: count }, (_item, index) =>
    buildRecord(`r${index}`, payload),
  );

  await expect(store.push(records)).rejects.toMatchObject({ code: 'limitExceeded' });
});

test('pages cover every record, and not in the order of saving', async () => {
  const { account, store } = await createStore();
  account.pageSize = 2;
  for (const name of ['a', 'b', 'c']) account.writeRecord(name, 'payload');

  const firstPage = await store.pull(null);
  const secondPage = await store.pull(firstPage.changeToken);

  expect([listNames(firstPage), firstPage.hasMore]).toEqual([['b', 'a'], true]);
  expect([listNames(secondPage), secondPage.hasMore]).toEqual([['c'], false]);
});

test('a pull returns only the current version of a record', async () => {
  const { account, store } = await createStore();
  account.writeRecord('a', 'first');
  const record = account.writeRecord('a', 'second');

  expect((await store.pull(null)).records).toEqual([record]);
});

test('a pull reports a deleted record', async () => {
  const { account, store } = await createStore();
  account.writeRecord('a', 'payload');
  account.deleteRecord('a');

  expect(await store.pull(null)).toMatchObject({ records: [], deletedNames: ['a'] });
});

test('a token from before the zone’s recreation has expired', async () => {
  const { store } = await createStore();
  const { changeToken } = await store.pull(null);
  await store.deleteZones();
  await store.createZones();

  await expect(store.pull(changeToken)).rejects.toMatchObject({ code: 'changeTokenExpired' });
});

test.each(['zoneNotFound', 'userDeletedZone', 'encryptedDataReset'])(
  'requests fail with %s after the zones are removed for that reason',
  async (code) => {
    const { account, store } = await createStore();

    account.removeZones(code);

    await expect(store.pull(null)).rejects.toMatchObject({ code });
  },
);

test.each([
  ['serverResponseLost', 1],
  ['zoneBusy', 0],
])('a push that fails with %s has saved %i records', async (code, expectedCount) => {
  const { account, store } = await createStore();
  store.failNext('push', code);

  await expect(store.push([buildRecord('a')])).rejects.toMatchObject({ code });

  expect(account.records.size).toBe(expectedCount);
});

test('a full account fails each record with quotaExceeded', async () => {
  const { account, store } = await createStore();
  account.isFull = true;

  const results = await store.push([buildRecord('a')]);

  expect(results).toMatchObject([{ outcome: 'failed', error: { code: 'quotaExceeded' } }]);
});

test('a signed-out device is not authenticated', async () => {
  const store = new FakeCloudStore(new FakeFileStorage(), null);

  await expect(store.getAccountId()).rejects.toMatchObject({ code: 'notAuthenticated' });
});

test('an uploaded file can be downloaded', async () => {
  const { fileStorage, store } = await createStore();
  const bytes = Uint8Array.of(1, 2, 3);
  await store.uploadFile('a', await fileStorage.writeTemporaryFile('source', bytes));

  const uri = await store.downloadFile('a');

  expect(fileStorage.readFile(uri)).toEqual(bytes);
});
