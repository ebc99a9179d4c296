import { randomUUID } from 'node:crypto';

import { openServiceContext } from '../../src/services/startup';
import { US_LOCALE } from '../fakes/deviceLocales';
import { FakeAppLifecycle } from '../fakes/fakeAppLifecycle';
import { FakeClock } from '../fakes/fakeClock';
import { FakeErrorLog } from '../fakes/fakeErrorLog';
import { FakeLinks } from '../fakes/fakeLinks';
import { openNodeSqlConnection } from '../fakes/nodeSqlConnection';

/** Parses an ISO date and time without offset, such as `2026-10-14T10:00`, in the current zone. */
export function parseLocalTime(isoDateTime: string) {
  return new Date(isoDateTime).getTime();
}

/** Returns fakes of every dependency. The clock starts on Wednesday 2026-10-14 at 10:00. */
export function createTestDependencies<Overrides extends object>(overrides?: Overrides) {
  const connection = openNodeSqlConnection();
  return {
    openSqlConnection: async () => connection,
    clock: new FakeClock(parseLocalTime('2026-10-14T10:00')),
    generateId: () => randomUUID(),
    locale: US_LOCALE,
    errorLog: new FakeErrorLog(),
    appLifecycle: new FakeAppLifecycle(),
    links: new FakeLinks(),
    ...overrides,
  };
}

/** Returns the context of a first launch, on an in-memory database. */
export function createTestContext<Overrides extends object>(overrides?: Overrides) {
  return openServiceContext(createTestDependencies(overrides));
}
