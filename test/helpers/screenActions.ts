/** Steps and queries that the tests of several screens share. */
import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressControl, runAndRender } from './app';

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

export function getRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(title) });
}

/** Launches the app, and edits the order with the default title. */
export async function openOrderForm(context) {
  await launchApp(context);
  await pressControl(/Mug set/);
  await pressControl('Edit');
}

export async function openSettingsRow(name: RegExp) {
  await openTab('Settings');
  await pressControl(name);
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

/** Returns a promise that stays pending until `resolve` is called. */
export function createDeferred() {
  const { promise, resolve } = Promise.withResolvers<void>();
  return { promise, resolve: () => runAndRender(() => resolve()) };
}

/** Awaits a service that yields through `setTimeout`, which the fake timers would never fire. */
export async function awaitWithTimers<Result>(task: Promise<Result>) {
  let isSettled = false;
  void Promise.allSettled([task]).then(() => (isSettled = true));
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return task;
}
