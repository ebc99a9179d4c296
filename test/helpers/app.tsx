/** Drives the real app as a maker does: by roles, labels and visible text. */
import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { fakeNativeViews } from '../fakes/fakeNativeViews';

/** Launches the app on the database and the fakes of `context`, and waits for its first screen. */
export async function launchApp(context) {
  await render(<App dependencies={{ ...context, nativeViews: fakeNativeViews }} />);
  await screen.findAllByRole('heading');
}

export async function press(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function openTab(name: string) {
  return press(name, 'tab');
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function answerDialog({ dialogs }, buttonLabel: string) {
  await waitFor(() => expect(dialogs.openDialog).not.toBeNull());
  await act(async () => dialogs.pressButton(buttonLabel));
}
