import { FakeErrorLog } from '../../test/fakes/fakeErrorLog';
import { waitForBackgroundTasks } from '../../test/helpers/backgroundTasks';
import { createSerialTask } from './serialTask';

test('calls during a run cause one more run, after it', async () => {
  const firstRun = Promise.withResolvers();
  const task = jest.fn(() => firstRun.promise);
  const requestRun = createSerialTask(task, new FakeErrorLog());
  requestRun();
  await waitForBackgroundTasks();

  requestRun();
  requestRun();
  await waitForBackgroundTasks();
  const runCountDuringFirstRun = task.mock.calls.length;
  firstRun.resolve();
  await waitForBackgroundTasks();

  expect([runCountDuringFirstRun, task.mock.calls.length]).toEqual([1, 2]);
});

test('every failed run is logged', async () => {
  const errorLog = new FakeErrorLog();
  const error = new Error('task failed');
  const requestRun = createSerialTask(() => Promise.reject(error), errorLog);

  requestRun();
  await waitForBackgroundTasks();
  requestRun();
  await waitForBackgroundTasks();

  expect(errorLog.errors).toEqual([error, error]);
});
