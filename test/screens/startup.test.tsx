import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';
import { enterText, launchApp, openTab, pressControl, relaunchApp } from '../helpers/app';
import { createTestDependencies } from '../helpers/testContext';

const INVALID_CONTENT = 'This is not a database. '.repeat(100);

let directory;
let databasePath;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'startup-'));
  databasePath = join(directory, 'orders.sqlite');
});

afterEach(() => rmSync(directory, { recursive: true }));

function createFileDependencies() {
  return createTestDependencies({
    openSqlConnection: async () => openNodeSqlConnection(databasePath),
  });
}

async function writeDatabase(statement) {
  const connection = openNodeSqlConnection(databasePath);
  await connection.execute(statement, []);
  await connection.close();
}

test.each([
  ['Orders', 'No orders yet'],
  ['Customers', 'No customers yet'],
  ['Products', 'No products yet'],
  ['Sales', 'No sales in this period'],
])('on a first launch %s says "%s"', async (tabName, expectedText) => {
  await launchApp(createTestDependencies());

  await openTab(tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('an order is still there after a relaunch', async () => {
  await launchApp(createFileDependencies());
  await pressControl('New order');
  await enterText('Title', 'Wedding gift');
  await pressControl('Save');

  await relaunchApp(createFileDependencies());

  expect(screen.getByRole('button', { name: /Wedding gift/ })).toBeOnTheScreen();
});

test.each([
  {
    cause: 'a newer version wrote',
    writeFile: () => writeDatabase('PRAGMA user_version = 999'),
    expectedHeading: 'Update the app to continue',
  },
  {
    cause: 'cannot be migrated',
    writeFile: () => writeDatabase('CREATE TABLE products (conflictingColumn)'),
    expectedHeading: 'Your data couldn’t be opened',
  },
  {
    cause: 'cannot be read',
    writeFile: () => writeFileSync(databasePath, INVALID_CONTENT),
    expectedHeading: 'Your data couldn’t be opened',
  },
])('a database that $cause is explained and left untouched', async (testCase) => {
  await testCase.writeFile();
  const originalBytes = readFileSync(databasePath);

  await launchApp(createFileDependencies());

  expect(screen.getByRole('heading', { name: testCase.expectedHeading })).toBeOnTheScreen();
  expect(readFileSync(databasePath).equals(originalBytes)).toBe(true);
});

test('Try again opens the app once the database can be read', async () => {
  writeFileSync(databasePath, INVALID_CONTENT);
  await launchApp(createFileDependencies());
  rmSync(databasePath);

  await pressControl('Try again');

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});
