/** Every later release must keep opening the database of schema version 1. */
import { copyFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { listOrders } from '../../src/database/queries/orderLists';
import { findOrderDetail } from '../../src/database/queries/orders';
import { updateOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';
import { createTemporaryDirectory, dumpDatabase, openFileContext } from './databaseFiles';
import { getFixturePath, readTables } from './fixtureDatabase';

const EXPECTED_TABLES = JSON.parse(readFileSync(getFixturePath(1, 'json'), 'utf8'));
const FIRST_PAGE = { offset: 0, limit: 50 };

let directory;
let context;

beforeEach(async () => {
  directory = createTemporaryDirectory();
  copyFileSync(getFixturePath(1, 'db'), join(directory, 'orders.db'));
  context = await openFileContext(join(directory, 'orders.db'));
});

afterEach(async () => {
  await context.database.destroy();
  rmSync(directory, { recursive: true });
});

async function readDefinitions({ openSqlConnection }) {
  return (await dumpDatabase(await openSqlConnection())).definitions;
}

test('the current schema version has a fixture', () => {
  expect(existsSync(getFixturePath(MIGRATIONS.length, 'db'))).toBe(true);
});

test('no table of the fixture is empty', () => {
  expect(Object.values(EXPECTED_TABLES)).not.toContainEqual([]);
});

test('every row of every table is read back', async () => {
  expect(await readTables(context.database)).toMatchObject(EXPECTED_TABLES);
});

test('the opened fixture has the schema of a new database', async () => {
  const expectedDefinitions = await readDefinitions(await createTestContext());

  expect(await readDefinitions(context)).toEqual(expectedDefinitions);
});

test('search finds a stored order by the reading of its customer', async () => {
  const orders = await listOrders(
    context.database,
    { searchText: 'みほん' },
    'deadline',
    FIRST_PAGE,
  );

  expect(orders).toMatchObject([{ customerName: '見本 花子', total: 8500, paidAmount: 2000 }]);
});

test('a stored order can be edited', async () => {
  const [{ id }] = await listOrders(context.database, {}, 'deadline', FIRST_PAGE);

  await updateOrder(context, id, { discount: 600 });

  expect((await findOrderDetail(context.database, id)).total).toBe(8000);
});
