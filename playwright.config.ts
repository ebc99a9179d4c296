import { defineConfig } from '@playwright/test';

import { findChromium } from './test/browser/chromium';

const PORT = 8090;
const BUNDLE_PATH =
  '/index.ts.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable';

/** Set it to the address of a running `npm run dev` to use that instead of starting a server. */
const PREVIEW_URL = process.env.PREVIEW_URL as string | undefined;

export default defineConfig({
  projects: [
    { name: 'flows', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: { width: 393, height: 852 },
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      // The sales graph needs WebGL, which a machine without a GPU provides in software.
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `expo start dev/browser --port ${PORT}`,
        // Requesting the bundle makes Metro build it before the first test's timeout starts.
        url: `http://localhost:${PORT}${BUNDLE_PATH}`,
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
        timeout: 900_000,
      },
});
