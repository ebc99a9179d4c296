import { screen } from '@testing-library/react-native';

import { enterText, launchApp, listTexts, pressControl } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

const DEADLINES = {
  'Late mug': '2026-10-12T17:00',
  'Evening mug': '2026-10-14T17:00',
  'Early mug': '2026-10-20T00:00',
  'Midnight mug': '2026-10-20T23:59',
  'November mug': '2026-11-03T17:00',
};

async function openCalendar() {
  const context = await createTestContext();
  for (const [title, deadline] of Object.entries(DEADLINES)) {
    await createOrder(context, { title, deadline: parseLocalTime(deadline) });
  }
  await launchApp(context);
  await pressControl('Calendar');
}

test('the calendar opens on today, with its orders', async () => {
  await openCalendar();

  expect(screen.getByRole('button', { name: 'Oct 14, 2026, 1 order' })).toBeSelected();
  expect(listTexts(/ mug$/)).toEqual(['Evening mug']);
});

test('a day with an overdue order says so', async () => {
  await openCalendar();

  expect(screen.getByLabelText('Oct 12, 2026, 1 order, Overdue')).toBeOnTheScreen();
});

test('a day lists the orders due from its first to its last minute', async () => {
  await openCalendar();

  await pressControl('Oct 20, 2026, 2 orders');

  expect(listTexts(/ mug$/)).toEqual(['Early mug', 'Midnight mug']);
});

test('a day without deadlines says so', async () => {
  await openCalendar();

  await pressControl('Oct 21, 2026');

  expect(screen.getByText('Nothing is due on this day.')).toBeOnTheScreen();
});

test('the next month shows its own deadlines', async () => {
  await openCalendar();

  await pressControl('Next month');

  expect(screen.getByRole('heading', { name: 'November 2026' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Nov 3, 2026, 1 order')).toBeOnTheScreen();
});

test('Today returns from another month', async () => {
  await openCalendar();
  await pressControl('Previous month');

  await pressControl('Today');

  expect(screen.getByRole('button', { name: /^Oct 14, 2026/ })).toBeSelected();
});

test('an order of the day opens its detail', async () => {
  await openCalendar();

  await pressControl(/Evening mug/);

  expect(screen.getByRole('heading', { name: 'Evening mug' })).toBeOnTheScreen();
});

test('an order started from a day is due that day at 17:00', async () => {
  await openCalendar();
  await pressControl('Oct 21, 2026');

  await pressControl('Add order');

  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('2026-10-21');
  expect(screen.getByLabelText('Due date, time')).toHaveDisplayValue('17:00');
});

test('an order started from a day is listed there once saved', async () => {
  await openCalendar();
  await pressControl('Oct 21, 2026');
  await pressControl('Add order');

  await enterText('Title', 'Birthday mug');
  await pressControl('Save');

  expect(listTexts(/ mug$/)).toEqual(['Birthday mug']);
});
