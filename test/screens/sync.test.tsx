import { screen, waitFor } from '@testing-library/react-native';

import { SHIPPED_STATUS_ID } from '../../src/domain/statuses';
import { changeOrderStatus } from '../../src/services/orders/changeOrderStatus';
import { deleteRecord } from '../../src/services/trash/deleteRecord';
import { CLOUD_SCENARIOS } from '../fakes/cloudScenarios';
import { JAPAN_LOCALE } from '../fakes/deviceLocales';
import {
  answerDialog,
  enterText,
  launchApp,
  openTab,
  pressControl,
  runAndRender,
  takeLoggedErrors,
} from '../helpers/app';
import { createOrder, readOrderInput, updateOrder } from '../helpers/records';
import {
  createDeferred,
  findButton,
  findHeading,
  openSettingsRow,
  returnToForeground,
} from '../helpers/screenActions';
import {
  createOfflineDevice,
  createPairWithOrder,
  goOffline,
  readOrderTitle,
  syncDevices,
} from '../helpers/syncDevices';
import { createTestContext, parseLocalTime } from '../helpers/testContext';

const SYNC_ROW = /^iCloud sync/;

function createPair() {
  const deadline = parseLocalTime('2026-10-20T17:00');
  return createPairWithOrder({ title: 'Gift set', deadline, items: [{}] });
}

/** The app starts its own engine on the device's database. */
async function launchOnDevice(device) {
  await device.engine.stop();
  await launchApp(device);
}

/** Opens the sync screen of a device that has one change waiting when `scenario` begins. */
async function openSyncScreen(scenario) {
  const pair = await createPair();
  await goOffline(pair.phone);
  await updateOrder(pair.phone, pair.orderId, { title: 'Tea bowls' });
  await pair.phone.engine.stop();
  pair.phone.cloudStore.errorCode = null;
  CLOUD_SCENARIOS[scenario](pair.phone.cloudStore);
  await launchApp(pair.phone);
  await openSettingsRow(SYNC_ROW);
  return pair;
}

/** Applies `change` on the tablet a minute later, and has the phone pull it. */
async function pullTabletChange({ phone, tablet }, change) {
  await runAndRender(async () => {
    tablet.clock.advanceBy(60_000);
    await change();
    await syncDevices(tablet);
  });
  await returnToForeground(phone);
}

describe('the state of sync', () => {
  test.each([
    ['upToDate', 'Up to date'],
    ['offline', 'Offline'],
    ['retrying', 'iCloud isn’t responding'],
    ['cloudOff', 'Cloud off'],
    ['accountUnavailable', 'Your iCloud account needs attention'],
    ['storageFull', 'iCloud storage is full'],
    ['accountChanged', 'iCloud account changed'],
    ['dataRemoved', 'iCloud data was removed'],
    ['updateRequired', 'Update the app to sync'],
  ])('%s is worded "%s"', async (scenario, expectedTitle) => {
    await openSyncScreen(scenario);

    expect(await findHeading(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    ['upToDate', /^Up to date · 10:00\sAM$/],
    ['offline', 'Offline · 1 change waiting'],
  ])('%s has its figure in Settings', async (scenario, expectedText) => {
    await openSyncScreen(scenario);

    await openTab('Settings');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a configuration error is explained and logged', async () => {
    const { phone } = await openSyncScreen('configurationError');

    expect(await findHeading('Sync isn’t available')).toBeOnTheScreen();
    expect(takeLoggedErrors(phone)).toEqual([expect.stringContaining('missingEntitlement')]);
  });

  test('Settings shows "Cloud off" on a device that was never signed in', async () => {
    await launchApp(await createTestContext());

    await openTab('Settings');

    expect(await findButton(/^iCloud sync.*Cloud off/)).toBeOnTheScreen();
  });

  test('a sync shows its progress until it ends', async () => {
    const { phone } = await openSyncScreen('offline');
    const deferred = createDeferred();
    phone.cloudStore.errorCode = null;
    phone.cloudStore.onRequest = (operation) =>
      operation === 'push' ? deferred.promise : undefined;

    await pressControl('Sync now');

    expect(await screen.findByText('0 of 1 sent')).toBeOnTheScreen();
    await deferred.resolve();
    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });

  test('an unreadable cloud record is reported without stopping sync', async () => {
    await openSyncScreen('quarantined');

    expect(await screen.findByText(/^1 record in iCloud couldn’t be read/)).toBeOnTheScreen();
    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });
});

describe('a paused sync', () => {
  test.each(['accountChanged', 'dataRemoved'])('uploads after consent in %s', async (scenario) => {
    const { phone, orderId } = await openSyncScreen(scenario);

    await pressControl('Upload this device’s data');
    await answerDialog(phone, 'Upload');

    expect(await findHeading('Up to date')).toBeOnTheScreen();
    expect(phone.cloudStore.account.records.has(`orders.${orderId}`)).toBe(true);
  });

  test('sends nothing to another account when the upload is declined', async () => {
    const { phone } = await openSyncScreen('accountChanged');

    await pressControl('Upload this device’s data');
    await answerDialog(phone, 'Cancel');

    expect(await findHeading('iCloud account changed')).toBeOnTheScreen();
    expect(phone.cloudStore.account.records.size).toBe(0);
  });

  test('names both currencies, and continues with the chosen one', async () => {
    const { account } = await createPair();
    const locale = { ...JAPAN_LOCALE, language: 'en' };
    const newPhone = await createOfflineDevice(account, { locale });
    await createOrder(newPhone, { items: [{}] });
    await newPhone.engine.stop();
    newPhone.cloudStore.errorCode = null;
    await launchApp(newPhone);
    await openSettingsRow(SYNC_ROW);
    await screen.findByText(/this device uses JPY, and your iCloud data uses USD/);

    await pressControl('Use USD');
    await answerDialog(newPhone, 'Use USD');

    expect(await findHeading('Up to date')).toBeOnTheScreen();
  });
});

describe('a pulled change', () => {
  async function openOrder() {
    const pair = await createPair();
    pair.phone.notifications.permission = 'granted';
    await launchOnDevice(pair.phone);
    await pressControl(/^Gift set/);
    await findHeading('Gift set');
    return pair;
  }

  async function pullTitleWhileEditingNotes() {
    const pair = await openOrder();
    await pressControl('Edit');
    await enterText('Notes', 'Wrap in linen');
    await pullTabletChange(pair, () => updateOrder(pair.tablet, pair.orderId, { title: 'Vases' }));
    await waitFor(async () => expect(await readOrderTitle(pair.phone, pair.orderId)).toBe('Vases'));
    return pair;
  }

  test('updates the open screen', async () => {
    const pair = await openOrder();

    await pullTabletChange(pair, () => updateOrder(pair.tablet, pair.orderId, { title: 'Vases' }));

    expect(await findHeading('Vases')).toBeOnTheScreen();
  });

  test('says so when the open order was deleted', async () => {
    const pair = await openOrder();
    const record = { tableName: 'orders', id: pair.orderId };

    await pullTabletChange(pair, () => deleteRecord(pair.tablet, record));

    expect(await findHeading('This was deleted')).toBeOnTheScreen();
  });

  test('cancels this device’s notification for an order that was shipped', async () => {
    const pair = await openOrder();
    const { phone, tablet, orderId } = pair;
    expect(await phone.notifications.listPending()).toHaveLength(1);

    await pullTabletChange(pair, () => changeOrderStatus(tablet, [orderId], SHIPPED_STATUS_ID));

    await waitFor(async () => expect(await phone.notifications.listPending()).toEqual([]));
  });

  test('leaves an open form as it is', async () => {
    await pullTitleWhileEditingNotes();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Gift set');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Wrap in linen');
  });

  test('survives saving a form in which another field was changed', async () => {
    const { phone, orderId } = await pullTitleWhileEditingNotes();

    await pressControl('Save');

    expect(await findHeading('Vases')).toBeOnTheScreen();
    expect(await readOrderInput(phone, orderId)).toMatchObject({ notes: 'Wrap in linen' });
  });
});

describe('replaced versions', () => {
  /** The phone's edit, `Tea bowls`, loses to the tablet's, `Vases`. */
  async function openListAfterConflict() {
    const pair = await openSyncScreen('offline');
    pair.phone.cloudStore.errorCode = null;
    await pullTabletChange(pair, () => updateOrder(pair.tablet, pair.orderId, { title: 'Vases' }));
    await pressControl(/^Replaced versions.*1/);
  }

  test('the list is empty without a conflict', async () => {
    await openSyncScreen('upToDate');

    await pressControl(/^Replaced versions/);

    expect(await findHeading('No replaced versions')).toBeOnTheScreen();
  });

  test('Restore makes the version that lost current again', async () => {
    await openListAfterConflict();

    await pressControl('Restore Tea bowls');
    await openTab('Orders');

    expect(await findButton(/^Tea bowls/)).toBeOnTheScreen();
  });

  test('Restore lists the version that it displaced', async () => {
    await openListAfterConflict();

    await pressControl('Restore Tea bowls');

    expect(await findButton('Restore Vases')).toBeOnTheScreen();
  });
});
