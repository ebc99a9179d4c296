/** Steps and queries that the tests of several screens share. */
import { screen } from '@testing-library/react-native';

import { openTab, press, runAndRender } from './app';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export async function openSettingsRow(name: RegExp) {
  await openTab('Settings');
  await press(name);
}

export async function returnToForeground({ appLifecycle }) {
  await runAndRender(() => appLifecycle.enterForeground());
}

/** Returns the URI of each photo that is drawn inside `element`. */
export function listImageUris(element) {
  return element
    .queryAll((child) => child.type === 'ViewManagerAdapter_ExpoImage')
    .flatMap((image) => image.props.source.map((source) => source.uri));
}

/** Returns a promise that stays pending until `release` is called. */
export function createGate() {
  const { promise, resolve } = Promise.withResolvers<void>();
  return { promise, release: () => runAndRender(() => resolve()) };
}

/** Awaits a service that yields through `setTimeout`, which the fake timers would never fire. */
export async function awaitWithTimers<Result>(task: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([task]).then(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return task;
}
