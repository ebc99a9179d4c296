import { screen } from '@testing-library/react-native';

import { launchApp, pressControl } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { createTestContext } from '../helpers/testContext';

const LONG_NOTES = `${'🎁'.repeat(600)} Wrap each mug.`;

async function openOrderWithNotes(notes) {
  const context = await createTestContext();
  await createOrder(context, { title: 'Blue mug', notes });
  await launchApp(context);
  await pressControl(/Blue mug/);
}

test('long notes are cut after 600 whole characters', async () => {
  await openOrderWithNotes(LONG_NOTES);

  expect(screen.getByText(`${'🎁'.repeat(600)}…`)).toBeOnTheScreen();
});

test('Show all reveals the rest of long notes', async () => {
  await openOrderWithNotes(LONG_NOTES);

  await pressControl('Show all');

  expect(screen.getByText(LONG_NOTES)).toBeOnTheScreen();
});
