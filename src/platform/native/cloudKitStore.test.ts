/** The Swift cannot run here, so these tests validate the adapter's JSON against its types. */
import { readdirSync, readFileSync } from 'node:fs';
import { z } from 'zod';

import { CLOUD_ERROR_CODES } from '../cloudStore';
import { createCloudKitStore } from './cloudKitStore';

const SWIFT_DIRECTORY = `${__dirname}/../../../modules/icloud-sync/ios`;
const swiftSource = readdirSync(SWIFT_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.swift'))
  .map((fileName) => readFileSync(`${SWIFT_DIRECTORY}/${fileName}`, 'utf8'))
  .join('\n');

const SCALAR_SCHEMAS = { String: z.string(), Int: z.int(), Double: z.number(), Bool: z.boolean() };

/** `JSONDecoder` accepts `null` for an optional; `JSONEncoder` omits the key and never writes it. */
function buildSchema(swiftType, direction) {
  if (swiftType.endsWith('?')) {
    const schema = buildSchema(swiftType.slice(0, -1), direction);
    return direction === 'request' ? schema.nullish() : schema.optional();
  }
  if (swiftType.startsWith('[')) return z.array(buildSchema(swiftType.slice(1, -1), direction));
  if (swiftType in SCALAR_SCHEMAS) return SCALAR_SCHEMAS[swiftType];

  const [, body] = swiftSource.match(new RegExp(`struct ${swiftType}: \\w+ \\{([^}]*)\\}`));
  const properties = [...body.matchAll(/(?:let|var) (\w+): (\S+)/g)];
  return z.strictObject(
    Object.fromEntries(properties.map(([, name, type]) => [name, buildSchema(type, direction)])),
  );
}

/** Returns a store whose module accepts and returns only what the Swift function's types allow. */
function createStore(functionName, response) {
  const [, requestType, valueType] = swiftSource.match(
    new RegExp(`func ${functionName}\\(_ request: (\\w+)\\) async throws -> (\\w+)`),
  );
  const responseSchema = z.strictObject({
    value: buildSchema(`${valueType}?`, 'response'),
    error: buildSchema('ErrorMessage?', 'response'),
  });
  const requests = [];
  const store = createCloudKitStore({
    async [functionName](json) {
      requests.push(buildSchema(requestType, 'request').parse(JSON.parse(json)));
      return JSON.stringify(responseSchema.parse(response));
    },
  });
  return { store, requests };
}

const RECORD = { name: 'orders.1', payload: '{}', changeTag: 'a1' };
const NEW_RECORD = { ...RECORD, changeTag: null };
const PAGE = { records: [RECORD], deletedNames: ['orders.2'], changeToken: 'AQ==', hasMore: true };

test.each(Object.keys(createCloudKitStore(null)))(
  'the module binds %s to the Swift function of that name',
  (functionName) => {
    expect(swiftSource).toMatch(
      new RegExp(`AsyncFunction\\("${functionName}"\\).*\\n.*\\.${functionName}\\)`),
    );
  },
);

describe.each([
  ['getAccountId', [], {}, { accountId: '_abc' }, '_abc'],
  ['createZones', [], {}, {}, undefined],
  ['deleteZones', [], {}, {}, undefined],
  ['pull', [null], { changeToken: null, resultsLimit: 200 }, PAGE, PAGE],
  ['pull', ['AA=='], { changeToken: 'AA==', resultsLimit: 200 }, PAGE, PAGE],
  ['fetchRecord', ['orders.1'], { name: 'orders.1' }, { record: RECORD }, RECORD],
  ['fetchRecord', ['orders.1'], { name: 'orders.1' }, {}, null],
  ['uploadFile', ['a', 'file:///a'], { name: 'a', uri: 'file:///a' }, {}, undefined],
  ['downloadFile', ['a'], { name: 'a' }, { uri: 'file:///b' }, 'file:///b'],
  ['downloadFile', ['a'], { name: 'a' }, {}, null],
  ['deleteFiles', [['a']], { names: ['a'] }, {}, undefined],
])('%s%j (case %#)', (functionName, parameters, expectedRequest, value, expectedResult) => {
  test('sends its request', async () => {
    const { store, requests } = createStore(functionName, { value });

    await store[functionName](...parameters);

    expect(requests).toEqual([expectedRequest]);
  });

  test('returns the value of the response', async () => {
    const { store } = createStore(functionName, { value });

    expect(await store[functionName](...parameters)).toEqual(expectedResult);
  });
});

test.each([
  ['saved', { changeTag: 'a2' }, { changeTag: 'a2' }],
  ['conflict', { serverRecord: RECORD }, { serverRecord: RECORD }],
  ['failed', { error: { code: 'zoneBusy', message: 'Busy' } }, { error: { code: 'zoneBusy' } }],
])('a push result is read as %s', async (outcome, properties, expectedProperties) => {
  const { store } = createStore('push', { value: { results: [{ name: 'a', ...properties }] } });

  const results = await store.push([RECORD, NEW_RECORD]);

  expect(results).toMatchObject([{ name: 'a', outcome, ...expectedProperties }]);
});

test('an error becomes a CloudError with its retry delay', async () => {
  const error = { code: 'requestRateLimited', message: 'CKError 7', retryAfterSeconds: 2.5 };
  const { store } = createStore('pull', { error });

  await expect(store.pull(null)).rejects.toMatchObject({ name: 'CloudError', ...error });
});

test('Swift and TypeScript define the same error codes', () => {
  const swiftCodes = [...swiftSource.matchAll(/\.(\w+): "\1"/g)].map(([, code]) => code);

  expect([...swiftCodes, 'encryptedDataReset', 'unknown'].sort()).toEqual(
    [...CLOUD_ERROR_CODES].sort(),
  );
});

test('a platform without the module has no account', async () => {
  const accountId = createCloudKitStore(null).getAccountId();

  await expect(accountId).rejects.toMatchObject({ code: 'notAuthenticated' });
});
