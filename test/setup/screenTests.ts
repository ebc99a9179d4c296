/** The hooks of every test that launches the app. `test/helpers/app.tsx` imports them. */
import { format } from 'node:util';

import { act, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

export const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** The error logs of the apps that the current test has launched. */
export const launchedErrorLogs = new Set();

let consoleSpies;

// Measured on the fake timers, so machine load cannot cause a timeout or dismiss a toast.
configure({ asyncUtilTimeout: 5000 });

// react-native-sortables 1.10 passes dependency arrays, which Reanimated ignores with a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  });
  await act(async () => Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW }));
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

// A test that expects a logged error removes it with `takeLoggedErrors`.
afterEach(() => {
  const consoleMessages = consoleSpies.flatMap((spy) =>
    spy.mock.calls.map((call) => format(...call)),
  );
  const loggedErrors = [...launchedErrorLogs].flatMap((errorLog) => errorLog.errors);
  for (const spy of consoleSpies) spy.mockRestore();
  launchedErrorLogs.clear();

  expect({ consoleMessages, loggedErrors }).toEqual({ consoleMessages: [], loggedErrors: [] });
});
