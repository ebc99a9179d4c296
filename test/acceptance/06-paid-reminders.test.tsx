import { waitFor } from '@testing-library/react-native';

import { enterText, launchApp, pressControl, runAndRender } from '../helpers/app';
import { createProContext } from '../helpers/proTier';
import { findButton, openSettingsRow } from '../helpers/screenActions';
import { parseLocalTime } from '../helpers/testContext';

const FIRE_AT = parseLocalTime('2026-10-15T10:00');

async function saveCustomReminder() {
  const context = await createProContext();
  await launchApp(context);
  await openSettingsRow(/^Reminders/);
  await pressControl('New custom reminder');
  await enterText('Title', 'Buy ribbon');
  await enterText('Remind on', '2026-10-15');
  await enterText('Remind on, time', '10:00');
  await pressControl('Save');
  await findButton(/^Buy ribbon/);
  await waitFor(async () => expect(await context.notifications.listPending()).toHaveLength(1));
  return context;
}

test('a custom reminder does not arrive before its time', async () => {
  const { clock, notifications } = await saveCustomReminder();

  await runAndRender(() => clock.setTime(FIRE_AT - 1));

  expect(notifications.listDelivered()).toEqual([]);
});

test('a custom reminder arrives at its time with its title', async () => {
  const { clock, notifications } = await saveCustomReminder();

  await runAndRender(() => clock.setTime(FIRE_AT));

  expect(notifications.listDelivered()).toMatchObject([{ title: 'Buy ribbon', fireAt: FIRE_AT }]);
});
