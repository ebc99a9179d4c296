import { FakeErrorLog } from '../../test/fakes/fakeErrorLog';
import { waitForBackgroundTasks } from '../../test/helpers/backgroundTasks';
import { createSerialTask } from './serialTask';

/** Starts a run that stays pending until `finishFirstRun` is called, then requests two more. */
async function requestRunsDuringFirstRun() {
  const firstRun = Promise.withResolvers();
  const task = jest.fn(() => firstRun.promise);
  const requestRun = createSerialTask(task, new FakeErrorLog());
  requestRun();
  await waitForBackgroundTasks();
  requestRun();
  requestRun();
  await waitForBackgroundTasks();
  return { task, finishFirstRun: firstRun.resolve };
}

test('no run starts while another is pending', async () => {
  const { task } = await requestRunsDuringFirstRun();

  expect(task).toHaveBeenCalledTimes(1);
});

test('the calls during a run cause one more run', async () => {
  const { task, finishFirstRun } = await requestRunsDuringFirstRun();

  finishFirstRun();
  await waitForBackgroundTasks();

  expect(task).toHaveBeenCalledTimes(2);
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
