import { execFileSync } from 'node:child_process';

/** Runs the Expo command line without network access, and returns its standard output. */
export function runExpo(commandArguments: string[]): string {
  return execFileSync('npx', ['expo', ...commandArguments], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
