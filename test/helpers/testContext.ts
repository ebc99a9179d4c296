import { randomUUID } from 'node:crypto';

import { openServiceContext } from '../../src/services/startup';
import { US_LOCALE } from '../fakes/deviceLocales';
import { FakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { FakeBilling } from '../fakes/fakeBilling';
import { FakeClipboard } from '../fakes/fakeClipboard';
import { FakeClock } from '../fakes/fakeClock';
import { FakeCloudStore } from '../fakes/fakeCloudStore';
import { FakeDialogs } from '../fakes/fakeDialogs';
import { FakeErrorLog } from '../fakes/fakeErrorLog';
import { FakeFilePicker } from '../fakes/fakeFilePicker';
import { FakeFileStorage } from '../fakes/fakeFileStorage';
import { FakeLinks } from '../fakes/fakeLinks';
import { FakeNetworkMonitor } from '../fakes/fakeNetworkMonitor';
import { FakeNotifications } from '../fakes/fakeNotifications';
import { FakePhotoSource } from '../fakes/fakePhotoSource';
import { FakePrinter } from '../fakes/fakePrinter';
import { FakeSharing } from '../fakes/fakeSharing';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';

/** Parses an ISO date and time without offset, such as `2026-10-14T10:00`, in the current zone. */
export function parseLocalTime(isoDateTime: string) {
  return new Date(isoDateTime).getTime();
}

/** Returns fakes of every dependency. The clock starts on Wednesday 2026-10-14 at 10:00. */
export function createTestDependencies<Overrides extends object>(overrides?: Overrides) {
  const connection = openNodeSqlConnection();
  const clock = new FakeClock(parseLocalTime('2026-10-14T10:00'));
  const fileStorage = new FakeFileStorage();
  return {
    openSqlConnection: async () => connection,
    clock,
    generateId: () => randomUUID(),
    locale: US_LOCALE,
    errorLog: new FakeErrorLog(),
    appLifecycle: new FakeAppLifecycle(),
    links: new FakeLinks(),
    billing: new FakeBilling(),
    clipboard: new FakeClipboard(),
    cloudStore: new FakeCloudStore(fileStorage, null),
    dialogs: new FakeDialogs(),
    filePicker: new FakeFilePicker(),
    fileStorage,
    haptics: { playFeedback: () => undefined },
    networkMonitor: new FakeNetworkMonitor(),
    notifications: new FakeNotifications(clock),
    photoSource: new FakePhotoSource(fileStorage),
    printer: new FakePrinter(),
    sharing: new FakeSharing(),
    ...overrides,
  };
}

/** Returns the context of a first launch, on an in-memory database. */
export function createTestContext<Overrides extends object>(overrides?: Overrides) {
  return openServiceContext(createTestDependencies(overrides));
}
