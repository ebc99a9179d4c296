import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';

import { JAPAN_LOCALE } from '../fakes/deviceLocales';
import { createPickedFile } from '../fakes/fakeFilePicker';
import {
  chooseOption,
  launchApp,
  listTexts,
  openTab,
  pressControl,
  takeLoggedErrors,
} from '../helpers/app';
import { exportTexts, exportZip, listRows, toPickedFiles } from '../helpers/csvFiles';
import { createNumberedOrders, createProContext } from '../helpers/proTier';
import { createOrder, updateOrder } from '../helpers/records';
import {
  awaitWithTimers,
  createDeferred,
  findButton,
  findHeading,
  openSettingsRow,
} from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

async function createShop(overrides = {}) {
  const context = await createTestContext(overrides);
  const orderId = await createOrder(context, { title: 'Gift set', items: [{ unitPrice: 1500 }] });
  return { ...context, orderId };
}

function createZip(context) {
  return awaitWithTimers(exportZip(context));
}

function createTexts(context) {
  return awaitWithTimers(exportTexts(context));
}

async function openBackupScreen(context) {
  await launchApp(context);
  await openSettingsRow(/^Backup and restore/);
  return context;
}

async function chooseBackup(context, files) {
  context.filePicker.nextFiles = files;
  await openBackupScreen(context);
  await pressControl(/^Restore from a backup/);
  await pressControl('Choose backup');
  return context;
}

async function restoreAndOpenOrders() {
  await pressControl('Restore backup');
  await findHeading('Backup restored');
  await pressControl('Done');
  await openTab('Orders');
}

describe('export', () => {
  test('shares one ZIP with the CSV files', async () => {
    const { sharing, fileStorage } = await openBackupScreen(await createShop());

    await pressControl(/^Export CSV backup/);

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    expect(Object.keys(unzipSync(fileStorage.readFile(sharing.sharedFiles[0].uri)))).toEqual(
      expect.arrayContaining([
        'orders.csv',
        'order_items.csv',
        'customers.csv',
        'products.csv',
        'statuses.csv',
        'payments.csv',
      ]),
    );
  });

  test('says when storage is full', async () => {
    const context = await openBackupScreen(await createShop());
    context.fileStorage.isFull = true;

    await pressControl(/^Export CSV backup/);

    expect(await screen.findByText(/^This device’s storage is full/)).toBeOnTheScreen();
    expect(takeLoggedErrors(context)).toEqual([expect.stringContaining('no space left')]);
  });
});

describe('restore', () => {
  test('shows how many records it found', async () => {
    await chooseBackup(await createTestContext(), [await createZip(await createShop())]);

    await findHeading('In this backup');
    expect(listTexts(/^(Orders|Statuses|\d+)$/)).toEqual(['Orders', '1', 'Statuses', '4']);
  });

  test('writes nothing before it is confirmed', async () => {
    const files = [await createZip(await createShop())];

    const context = await chooseBackup(await createTestContext(), files);

    await findHeading('In this backup');
    expect(await listRows(context, 'orders')).toEqual([]);
  });

  test('does not ask replace or skip on a new device', async () => {
    await chooseBackup(await createTestContext(), [await createZip(await createShop())]);

    await findHeading('In this backup');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('takes the loose files in any order', async () => {
    const files = toPickedFiles(await createTexts(await createShop())).reverse();
    await chooseBackup(await createTestContext(), files);

    await restoreAndOpenOrders();

    expect(await findButton(/^Gift set.*\$15\.00/)).toBeOnTheScreen();
  });

  test.each([
    [/^Skip/, /^Tea bowls/],
    [/^Replace/, /^Gift set/],
  ])('with %s on an id match leaves the order %s', async (choice, expectedRow) => {
    const context = await createShop();
    const files = [await createZip(context)];
    await updateOrder(context, context.orderId, { title: 'Tea bowls' });
    await chooseBackup(context, files);

    await chooseOption(choice);
    await restoreAndOpenOrders();

    expect(await findButton(expectedRow)).toBeOnTheScreen();
  });

  test('announces and adopts the backup’s currency on a new device', async () => {
    const files = [await createZip(await createShop({ locale: JAPAN_LOCALE }))];
    await chooseBackup(await createTestContext(), files);
    await screen.findByText(/will change from USD to JPY/);

    await restoreAndOpenOrders();

    expect(await findButton(/^Gift set.*¥1,500/)).toBeOnTheScreen();
  });

  test('is not limited on the free tier', async () => {
    const proShop = await createProContext();
    await createNumberedOrders(proShop, 31);
    await chooseBackup(await createTestContext(), [await createZip(proShop)]);

    await restoreAndOpenOrders();

    expect(await screen.findByLabelText('All, 31')).toBeOnTheScreen();
  });

  test('returns to its first step when it is stopped', async () => {
    const file = await createZip(await createShop());
    const deferred = createDeferred();
    const slowFile = { ...file, readBytes: () => deferred.promise.then(file.readBytes) };
    await chooseBackup(await createTestContext(), [slowFile]);

    await pressControl('Stop');
    await deferred.resolve();

    expect(await findButton('Choose backup')).toBeOnTheScreen();
  });
});

describe('a refusal', () => {
  test('names both currencies when this device stores amounts', async () => {
    const files = [await createZip(await createShop({ locale: JAPAN_LOCALE }))];

    await chooseBackup(await createShop(), files);

    expect(await screen.findByText(/is in JPY, but your amounts are in USD/)).toBeOnTheScreen();
  });

  test('names a missing file', async () => {
    const files = toPickedFiles(await createTexts(await createShop()));
    const remainingFiles = files.filter(({ name }) => name !== 'order_items.csv');

    await chooseBackup(await createTestContext(), remainingFiles);

    expect(await screen.findByText(/^The backup is missing order_items\.csv/)).toBeOnTheScreen();
  });

  test('names the file, line and cause of a missing reference', async () => {
    const shop = await createShop();
    const texts = await createTexts(shop);
    texts['order_items.csv'] = texts['order_items.csv'].replace(shop.orderId, shop.generateId());

    await chooseBackup(await createTestContext(), toPickedFiles(texts));

    const message = await screen.findByText(/^order_items\.csv, line 2: .* isn’t in orders\.csv/);
    expect(message).toHaveTextContent(/Nothing has been changed/);
  });

  test('of the wrong file leads back to the file choice', async () => {
    await chooseBackup(await createTestContext(), [createPickedFile('notes.csv', 'a,b\n1,2')]);
    await screen.findByText(/^notes\.csv isn’t part of a Creator Orders backup/);

    await pressControl('Choose another file');

    expect(await findButton('Choose backup')).toBeOnTheScreen();
  });
});
