import { setImmediate } from 'node:timers/promises';

/** The fakes and the in-memory database use microtasks only, so one macrotask drains them all. */
export function waitForBackgroundTasks() {
  return setImmediate();
}
