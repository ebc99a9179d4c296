import type { Dependencies } from '../../src/platform/dependencies';
import type { SqlConnection } from '../../src/platform/sqlConnection';
import { FakePhotoSource } from '../../test/fakes/fakePhotoSource';
import type { BrowserDependencies } from './createBrowserDependencies';
import type { Scenario } from './scenario';

/** Makes the services fail as `scenario` asks. Apply it after the shop has been seeded. */
export function injectFailures(
  dependencies: BrowserDependencies,
  scenario: Scenario,
): Dependencies {
  const { billing } = dependencies;
  const { store } = scenario;
  if (store === 'loading') billing.isResponding = false;
  else if (store === 'unreachable') billing.isReachable = false;
  else if (store) billing.purchaseResponse = store;

  return {
    ...dependencies,
    ...createPhotoFailures(dependencies, scenario),
    openSqlConnection: async () =>
      injectDatabaseFailure(await dependencies.openSqlConnection(), scenario),
  };
}

function createPhotoFailures(
  { fileStorage }: Dependencies,
  { photos }: Scenario,
): Partial<Dependencies> {
  if (photos === undefined) return {};
  if (photos === 'notDownloaded')
    return { fileStorage: { ...fileStorage, hasFile: async () => false } };

  const photoSource = new FakePhotoSource(fileStorage);
  photoSource.isPermissionDenied = photos === 'permissionDenied';
  photoSource.hasCamera = photos !== 'noCamera';
  photoSource.selectedImages = ['unreadable'];
  if (photos === 'adding') photoSource.encodeImage = () => new Promise(() => undefined);
  const fullStorage = { ...fileStorage, getAvailableByteCount: async () => 0 };
  return { photoSource, fileStorage: photos === 'storageFull' ? fullStorage : fileStorage };
}

function injectDatabaseFailure(connection: SqlConnection, { database }: Scenario): SqlConnection {
  return {
    ...connection,
    async execute(statement, parameters) {
      if (database === 'unreadable') throw new Error('file is not a database');
      if (database === 'newer' && statement === 'PRAGMA user_version')
        return [{ user_version: 1000 }];
      if (database === 'full' && statement.includes('INTO "outbox"'))
        throw new Error('database or disk is full');
      if (database === 'failingReads' && /Listings|statusCounts/.test(statement))
        throw new Error('disk I/O error');
      return connection.execute(statement, parameters);
    },
  };
}
