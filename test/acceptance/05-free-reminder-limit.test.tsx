import { enterText, launchApp, pressControl, setSwitch } from '../helpers/app';
import { findHeading } from '../helpers/screenActions';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

const DEFAULT_NOTIFICATION = { title: 'Gift set', fireAt: parseLocalTime('2026-10-16T09:00') };

async function saveOrderWithDeadline() {
  const context = await createTestContext();
  await launchApp(context);
  await pressControl('New order');
  await enterText('Title', 'Gift set');
  await setSwitch('Deadline', true);
  await enterText('Due date', '2026-10-17');
  await pressControl('Save');
  return context;
}

test('a free order gets one reminder, at 09:00 on the day before its deadline', async () => {
  const { notifications } = await saveOrderWithDeadline();

  expect(await notifications.listPending()).toMatchObject([DEFAULT_NOTIFICATION]);
});

test('a second reminder opens the Upgrade sheet instead of being scheduled', async () => {
  const { notifications } = await saveOrderWithDeadline();
  await pressControl(/^Gift set/);

  await pressControl('Add reminder');

  expect(await findHeading('Never miss a deadline')).toBeOnTheScreen();
  expect(await notifications.listPending()).toMatchObject([DEFAULT_NOTIFICATION]);
});
