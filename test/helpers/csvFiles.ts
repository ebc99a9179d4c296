import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';
import { sql } from 'kysely';

import type { TableName } from '../../src/database/schema';
import type { PickedFile } from '../../src/platform/filePicker';
import { commitRestore, type MatchPolicy } from '../../src/services/backup/commitRestore';
import { exportBackup } from '../../src/services/backup/exportBackup';
import { prepareRestore } from '../../src/services/backup/prepareRestore';
import type { Preparation } from '../../src/services/csv/preparation';
import type { ProgressOptions } from '../../src/services/csv/progress';
import { commitImport } from '../../src/services/import/commitImport';
import type { RecordType } from '../../src/services/import/importFields';
import { inspectSpreadsheet } from '../../src/services/import/inspectSpreadsheet';
import { prepareImport } from '../../src/services/import/prepareImport';
import type { ImportRequest } from '../../src/services/import/readImportFile';
import type { ServiceContext } from '../../src/services/serviceContext';
import { createPickedFile } from '../fakes/fakeFilePicker';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');

export function readImportFixture(fileName: string) {
  return readFileSync(join(FIXTURE_DIRECTORY, 'csvImport', fileName), 'utf8');
}

/** `fileName` is that of an import fixture, and starts with its source. */
export function createFixtureRequest(fileName: string, editText = (text: string) => text) {
  const [source] = fileName.split('-');
  return { source, file: createPickedFile(fileName, editText(readImportFixture(fileName))) };
}

/** Returns the text of each file of the stored backup, by file name. */
export function readBackupFixture(): Record<string, string> {
  const directory = join(FIXTURE_DIRECTORY, 'csvBackup');
  return Object.fromEntries(
    readdirSync(directory).map((name) => [name, readFileSync(join(directory, name), 'utf8')]),
  );
}

export function toPickedFiles(contentsByName: Record<string, string | Uint8Array>) {
  return Object.entries(contentsByName).map(([name, content]) => createPickedFile(name, content));
}

export function getPlan<Plan>(result: Preparation<Plan>) {
  if (result.kind !== 'ready') throw new Error(`expected a plan: ${JSON.stringify(result)}`);
  return result.plan;
}

export async function exportZip(context: ServiceContext) {
  const { fileName, bytes } = await exportBackup(context);
  return createPickedFile(fileName, bytes);
}

/** Returns the text of each exported file, with its byte order mark, by file name. */
export async function exportTexts(context: ServiceContext, options?: ProgressOptions) {
  const entries = Object.entries(unzipSync((await exportBackup(context, options)).bytes));
  return Object.fromEntries(entries.map(([name, bytes]) => [name, Buffer.from(bytes).toString()]));
}

export async function restoreFiles(
  context: ServiceContext,
  files: PickedFile[],
  policy: MatchPolicy = 'replace',
) {
  return commitRestore(context, getPlan(await prepareRestore(context, files)), policy);
}

export async function importFile(context: ServiceContext, request: ImportRequest) {
  const plan = getPlan(await prepareImport(context, request));
  await commitImport(context, plan);
  return plan;
}

/** Returns the request of a maker who accepts the suggested columns. */
export async function createSpreadsheetRequest(text: string, recordType: RecordType = 'orders') {
  const file = createPickedFile('sheet.csv', text);
  const mapping = getPlan(await inspectSpreadsheet(file)).suggestedMappings[recordType];
  return { source: 'spreadsheet', file, recordType, mapping } as const;
}

export function listRows(context: ServiceContext, tableName: TableName) {
  return context.database
    .selectFrom(tableName)
    .selectAll()
    .orderBy(sql`rowid`)
    .execute();
}
