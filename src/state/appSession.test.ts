import { QueryObserver } from '@tanstack/react-query';

import { FakeCloudAccount } from '../../test/fakes/fakeCloudAccount';
import { FakeCloudStore } from '../../test/fakes/fakeCloudStore';
import { FakeFileStorage } from '../../test/fakes/fakeFileStorage';
import { createOrder } from '../../test/helpers/records';
import { createTestDependencies } from '../../test/helpers/testContext';
import { runWrite } from '../database/write/runWrite';
import { startAppSession } from './appSession';

let session;

beforeEach(async () => {
  const fileStorage = new FakeFileStorage();
  const cloudStore = new FakeCloudStore(fileStorage, new FakeCloudAccount());
  session = await startAppSession(createTestDependencies({ fileStorage, cloudStore }));
  await session.syncEngine.waitUntilIdle();
});

afterEach(() => session.stop());

/** Returns the loader of an observed query that has loaded once. */
async function observeQuery() {
  const queryFn = jest.fn(async () => 'rows');
  const observer = new QueryObserver(session.queryClient, { queryKey: ['rows'], queryFn });
  await new Promise((resolve) => observer.subscribe((result) => result.data && resolve(result)));
  queryFn.mockClear();
  return queryFn;
}

test('saving an order runs an observed query again', async () => {
  const queryFn = await observeQuery();

  await createOrder(session.context);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('uploading a saved order runs no query again', async () => {
  await createOrder(session.context);
  const queryFn = await observeQuery();

  await session.syncEngine.syncNow();

  expect(queryFn).not.toHaveBeenCalled();
});

test('queueing a stored version for upload runs no query again', async () => {
  const id = await createOrder(session.context);
  const queryFn = await observeQuery();

  await runWrite(session.context, (writer) =>
    writer.queueVersions('orders', [{ id, updatedAt: session.context.clock.now() }]),
  );

  expect(queryFn).not.toHaveBeenCalled();
});
