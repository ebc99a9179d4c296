import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { range } from 'es-toolkit/math';

import { seedLargeShop } from '../../dev/sampleData/seedLargeShop';
import { getErrorMessage } from '../../src/components/errorMessages';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { openDatabase } from '../../src/database/openDatabase';
import { createTranslator } from '../../src/i18n/createTranslator';
import { US_LOCALE } from '../fakes/deviceLocales';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { createSpreadsheetRequest, exportZip, importFile, restoreFiles } from '../helpers/csvFiles';
import { createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';
import { checkIntegrity, createTemporaryDirectory, dumpDatabase } from './databaseFiles';
import { buildMigration, createInitialDatabase } from './workloads';

/** Enough for the start of each operation, so that it fails after it has written rows. */
const FREE_PAGE_COUNT = 6;

const OPERATIONS = {
  async save(connection) {
    const items = range(100).map(() => ({ name: 'Mug '.repeat(100) }));
    await createOrder(await openContext(connection), { items });
  },
  async restore(connection) {
    const source = await createTestContext();
    await seedLargeShop(source, 300);
    await restoreFiles(await openContext(connection), [await exportZip(source)]);
  },
  async import(connection) {
    const lines = range(200).map((index) => `${index},2026-03-04,Customer ${index},Mug,12.50`);
    const text = ['Order number,Date,Customer,Item,Price', ...lines].join('\n');
    await importFile(await openContext(connection), await createSpreadsheetRequest(text));
  },
  async migration(connection) {
    await openDatabase(connection, [...MIGRATIONS, buildMigration(1)]);
  },
};

let directory;
let path;

beforeEach(async () => {
  directory = createTemporaryDirectory();
  path = join(directory, 'orders.db');
  await createInitialDatabase(path);
});

afterEach(() => rmSync(directory, { recursive: true }));

function openContext(connection) {
  return createTestContext({ openSqlConnection: async () => connection });
}

/** `max_page_count` makes SQLite fail as it does on a full disk, for this connection only. */
async function openAlmostFullConnection() {
  const connection = openNodeSqlConnection(path);
  const [{ page_count: pageCount }] = await connection.execute('PRAGMA page_count', []);
  await connection.execute(`PRAGMA max_page_count = ${pageCount + FREE_PAGE_COUNT}`, []);
  return connection;
}

async function inspectDatabase(inspect) {
  const connection = openNodeSqlConnection(path);
  const result = await inspect(connection);
  await connection.close();
  return result;
}

describe.each(Object.entries(OPERATIONS))('a full disk during the %s', (_name, runOperation) => {
  test('is reported as full storage', async () => {
    const { t } = createTranslator(US_LOCALE);

    const error = await runOperation(await openAlmostFullConnection()).catch((reason) => reason);

    expect(getErrorMessage(t, error)).toBe(t('errors.storageFull'));
  });

  test('changes no row', async () => {
    const expectedDump = await inspectDatabase(dumpDatabase);

    await expect(runOperation(await openAlmostFullConnection())).rejects.toThrow('disk is full');

    expect(await inspectDatabase(dumpDatabase)).toEqual(expectedDump);
  });

  test('leaves an intact database when it is repeated with free space', async () => {
    await expect(runOperation(await openAlmostFullConnection())).rejects.toThrow('disk is full');

    await runOperation(openNodeSqlConnection(path));

    expect(await inspectDatabase(checkIntegrity)).toBe('ok');
  });
});
