/** Drives the real app as a maker does: by roles, labels and visible text. */
import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array';
import { StyleSheet } from 'react-native';

import { App } from '../../src/App';
import { fakeNativeViews } from '../fakes/fakeNativeViews';
import { launchedErrorLogs } from '../setup/screenTests';

const TIMER_STEP_MS = 20;
/** Each query that depends on the result of another needs one more step. */
const TIMER_STEP_COUNT = 5;

/** Runs `action`, then the queries and renders that follow from it. */
export async function runAndRender(action: () => unknown = () => undefined) {
  await act(async () => void (await action()));
  for (let stepIndex = 0; stepIndex < TIMER_STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

/** Launches the app on the database and the fakes of `context`, and waits for its first screen. */
export async function launchApp(context) {
  launchedErrorLogs.add(context.errorLog);
  // The in-memory database must outlive the app, for a relaunch and for the test's own queries.
  const openSqlConnection = async () => ({
    ...(await context.openSqlConnection()),
    close: async () => undefined,
  });
  await render(
    <App dependencies={{ ...context, openSqlConnection, nativeViews: fakeNativeViews }} />,
  );
  await screen.findAllByRole('heading');
  await runAndRender();
}

export async function relaunchApp(context) {
  await screen.unmount();
  await launchApp(context);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await runAndRender();
}

/** On iOS a tab has the role of a button. */
export function openTab(name: string) {
  return pressControl(name);
}

/** Presses an option of a picker. */
export function chooseOption(name: string | RegExp) {
  return pressControl(name, 'radio');
}

export async function enterText(label: string | RegExp, text: string) {
  // A sheet can have the same label as its input.
  const inputs = (await screen.findAllByLabelText(label)).filter(
    ({ type }) => type === 'TextInput',
  );
  expect(inputs).toHaveLength(1);
  await fireEvent.changeText(inputs[0], text);
  await runAndRender();
}

export async function setSwitch(name: string, isOn: boolean) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', isOn);
  await runAndRender();
}

export async function answerDialog({ dialogs }, buttonLabel: string) {
  await waitFor(() => expect(dialogs.openDialog).not.toBeNull());
  await runAndRender(() => dialogs.pressButton(buttonLabel));
}

/** Returns the matching texts from top to bottom. */
export function listTexts(pattern: RegExp) {
  return readTexts(screen.queryAllByText(pattern));
}

export function listHeadings() {
  return readTexts(screen.queryAllByRole('heading'));
}

/** A list recycles its cells, so their offsets give the visible order, and the hierarchy does not. */
function readTexts(elements) {
  return sortBy(elements, [getCellOffset]).map((element) => element.children.join(''));
}

function getCellOffset(element) {
  if (!element) return 0;
  return (StyleSheet.flatten(element.props.style)?.top ?? 0) + getCellOffset(element.parent);
}

/** Returns the error that is nearest to the input with `label` in the view hierarchy. */
export function getFieldError(label: string) {
  let ancestor = screen.getByLabelText(label).parent;
  while (ancestor.parent && within(ancestor).queryAllByRole('alert').length === 0) {
    ancestor = ancestor.parent;
  }
  return within(ancestor).getByRole('alert');
}

/** Returns the errors logged so far. An error that stays in the log fails the test. */
export function takeLoggedErrors({ errorLog }) {
  return errorLog.errors.splice(0).map(String);
}
