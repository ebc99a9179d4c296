import type { ErrorLog } from '../platform/errorLog';

/**
 * Returns a function that runs `task` in the background. Runs never overlap: any number of calls
 * during a run cause one more run after it. A failure is logged, and the next call runs again.
 */
export function createSerialTask(task: () => Promise<void>, errorLog: ErrorLog): () => void {
  let lastRun = Promise.resolve();
  let isQueued = false;

  return () => {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun
      .then(() => {
        isQueued = false;
        return task();
      })
      .catch((error: unknown) => errorLog.logError(error));
  };
}
