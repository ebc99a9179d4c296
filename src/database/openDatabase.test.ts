import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';

import { openNodeSqlConnection } from '../../test/fakes/nodeSqlConnection';
import { MIGRATIONS } from './migrations/migrations';
import { NewerDatabaseError, openDatabase } from './openDatabase';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];
const SECOND_MIGRATION = ["INSERT INTO notes VALUES ('second')"];
const FAILING_MIGRATION = ['DROP TABLE notes', 'INSERT INTO missingTable VALUES (1)'];

let directory;
let path;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'open-database-'));
  path = join(directory, 'orders.db');
});

afterEach(() => rmSync(directory, { recursive: true }));

/** Opens the file with `migrations`, runs `statement` and closes the file again. */
async function queryFile(migrations, statement = 'SELECT 1') {
  const database = await openDatabase(openNodeSqlConnection(path), migrations);
  const { rows } = await sql.raw(statement).execute(database);
  await database.destroy();
  return rows;
}

test.each([
  ['user_version', MIGRATIONS.length],
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['secure_delete', 1],
  ['integrity_check', 'ok'],
])('a new database has %s = %s', async (pragma, expectedValue) => {
  expect(await queryFile(MIGRATIONS, `PRAGMA ${pragma}`)).toEqual([{ [pragma]: expectedValue }]);
});

test('only the pending migrations run', async () => {
  await queryFile([FIRST_MIGRATION]);

  const rows = await queryFile([FIRST_MIGRATION, SECOND_MIGRATION], 'SELECT text FROM notes');

  expect(rows).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('a database from a newer version is refused and left untouched', async () => {
  await queryFile([FIRST_MIGRATION, SECOND_MIGRATION]);
  const expectedBytes = readFileSync(path);

  await expect(queryFile([FIRST_MIGRATION])).rejects.toThrow(NewerDatabaseError);

  expect(readFileSync(path)).toEqual(expectedBytes);
});

test('a failing migration leaves the database untouched', async () => {
  await queryFile([FIRST_MIGRATION]);
  const expectedBytes = readFileSync(path);

  const upgrade = queryFile([FIRST_MIGRATION, SECOND_MIGRATION, FAILING_MIGRATION]);

  await expect(upgrade).rejects.toThrow('no such table');
  expect(readFileSync(path)).toEqual(expectedBytes);
});

test.each([
  ['an overwritten header', (bytes) => bytes.fill('x', 0, 100)],
  ['an overwritten schema page', (bytes) => bytes.fill('x', 100, 4096)],
  ['a missing end', (bytes) => bytes.subarray(0, 4096)],
])('a file with %s is refused and left untouched', async (_name, corruptBytes) => {
  await queryFile(MIGRATIONS);
  const expectedBytes = corruptBytes(readFileSync(path));
  writeFileSync(path, expectedBytes);

  await expect(queryFile(MIGRATIONS)).rejects.toThrow(/not a database|malformed/);

  expect(readFileSync(path).equals(expectedBytes)).toBe(true);
});

test('the connection is closed after a failure', async () => {
  const connection = openNodeSqlConnection(path);

  await expect(openDatabase(connection, [FAILING_MIGRATION])).rejects.toThrow('no such table');

  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('not open');
});
