import { screen } from '@testing-library/react-native';

import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../src/domain/statuses';
import { deleteStatus } from '../../src/services/statuses/deleteStatus';
import { chooseOption, launchApp, listTexts, openTab, pressControl } from '../helpers/app';
import { createOrder, createStatus } from '../helpers/records';
import { openSettingsRow } from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

async function launchWithCustomStatus() {
  const context = await createTestContext();
  const statusId = await createStatus(context, { name: 'Awaiting Payment' });
  await createOrder(context, { title: 'Blue mug', statusId });
  await createOrder(context, { title: 'Red mug', statusId });
  await launchApp(context);
}

async function openStatus(name) {
  await openSettingsRow(/^Statuses$/);
  await pressControl(name);
}

async function deleteCustomStatus() {
  await openStatus(/Awaiting Payment/);
  await pressControl('Delete status');
  await chooseOption('Received');
}

test('the orders of a deleted status show its replacement', async () => {
  await launchWithCustomStatus();

  await deleteCustomStatus();

  await openTab('Orders');
  expect(screen.getByRole('button', { name: /Blue mug/ })).toHaveTextContent(/Received/);
  expect(screen.getByRole('button', { name: /Red mug/ })).toHaveTextContent(/Received/);
});

test('a deleted status leaves the list of statuses', async () => {
  await launchWithCustomStatus();

  await deleteCustomStatus();

  expect(screen.getByRole('button', { name: 'Add status' })).toBeOnTheScreen();
  expect(screen.queryByText('Awaiting Payment')).toBeNull();
});

test('the replacement picker says how many orders will move', async () => {
  await launchWithCustomStatus();
  await openStatus(/Awaiting Payment/);

  await pressControl('Delete status');

  expect(screen.getByText(/its 2 orders will move to/)).toBeOnTheScreen();
});

test('closing the replacement picker deletes nothing', async () => {
  await launchWithCustomStatus();
  await openStatus(/Awaiting Payment/);
  await pressControl('Delete status');

  await pressControl('Close');

  await pressControl('Cancel');
  expect(screen.getByText('Awaiting Payment')).toBeOnTheScreen();
});

test('Undo restores the status with its orders', async () => {
  await launchWithCustomStatus();
  await deleteCustomStatus();

  await pressControl('Undo');

  await openTab('Orders');
  expect(screen.getByRole('button', { name: 'Awaiting Payment, 2' })).toBeOnTheScreen();
});

test('the order list returns to All when its filter status is deleted', async () => {
  await launchWithCustomStatus();
  await openTab('Awaiting Payment, 2');

  await deleteCustomStatus();

  await openTab('Orders');
  expect(screen.getByRole('button', { name: 'All, 2' })).toBeSelected();
  expect(listTexts(/ mug$/)).toHaveLength(2);
});

test('the last status cannot be deleted', async () => {
  const context = await createTestContext();
  for (const statusId of [IN_PROGRESS_STATUS_ID, SHIPPED_STATUS_ID, CANCELLED_STATUS_ID]) {
    await deleteStatus(context, statusId, RECEIVED_STATUS_ID);
  }
  await launchApp(context);

  await openStatus(/Received/);

  expect(screen.getByRole('button', { name: 'Delete status' })).toBeDisabled();
  expect(screen.getByText(/The last status can’t be deleted/)).toBeOnTheScreen();
});
