import { waitFor } from '@testing-library/react-native';

import { enterText, launchApp, press, runAndRender } from '../helpers/app';
import { createProContext } from '../helpers/proTier';
import { findButton, openSettingsRow } from '../helpers/screenActions';
import { parseLocalTime } from '../helpers/testContext';

test('a custom reminder arrives at its time with its title', async () => {
  const context = await createProContext();
  const { clock, notifications } = context;
  const fireAt = parseLocalTime('2026-10-15T10:00');
  await launchApp(context);
  await openSettingsRow(/^Reminders/);

  await press('New custom reminder');
  await enterText('Title', 'Buy ribbon');
  await enterText('Remind on', '2026-10-15');
  await enterText('Remind on, time', '10:00');
  await press('Save');
  await findButton(/^Buy ribbon/);
  await waitFor(async () => expect(await notifications.listPending()).toHaveLength(1));

  await runAndRender(() => clock.setTime(fireAt - 1));
  expect(notifications.listDelivered()).toEqual([]);
  await runAndRender(() => clock.setTime(fireAt));
  expect(notifications.listDelivered()).toMatchObject([{ title: 'Buy ribbon', fireAt }]);
});
