import { enterText, launchApp, press, setSwitch } from '../helpers/app';
import { findHeading } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

test('a free order gets one reminder, and a second one opens the Upgrade sheet', async () => {
  const context = await createTestContext();
  await launchApp(context);
  await press('New order');
  await enterText('Title', 'Gift set');
  await setSwitch('Deadline', true);
  await enterText('Due date', '2026-10-17');
  await press('Save');
  await press(/^Gift set/);

  await press('Add reminder');

  expect(await findHeading('Never miss a deadline')).toBeOnTheScreen();
  expect(await context.notifications.listPending()).toMatchObject([
    { title: 'Gift set', fireAt: parseLocalTime('2026-10-16T09:00') },
  ]);
});
