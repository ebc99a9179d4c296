import { screen } from '@testing-library/react-native';

import { createPickedFile } from '../fakes/fakeFilePicker';
import { answerDialog, chooseOption, launchApp, pressControl } from '../helpers/app';
import { importFile, listRows, readImportFixture } from '../helpers/csvFiles';
import { createNumberedOrders } from '../helpers/proTier';
import { createProduct } from '../helpers/records';
import {
  awaitWithTimers,
  createDeferred,
  findButton,
  findHeading,
  openSettingsRow,
} from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

const ETSY_FILE = createPickedFile('etsy.csv', readImportFixture('etsy-order-items.csv'));
const MINNE_FILE = createPickedFile('minne.csv', readImportFixture('minne-orders.csv'));
const SHEET_HEADER = 'Order date,Item name,Unit price';

async function chooseFile(source, file, existingContext?) {
  const context = existingContext ?? (await createTestContext());
  context.filePicker.nextFiles = [file];
  await launchApp(context);
  await openSettingsRow(/^Import from a marketplace/);
  await pressControl(source);
  await pressControl('Choose file');
  return context;
}

function chooseSpreadsheet(text, encoding = 'utf8') {
  const file = createPickedFile('sheet.csv', Buffer.from(text, encoding));
  return chooseFile(/^Other spreadsheet/, file);
}

async function chooseEtsyFileWithOrders(orderCount) {
  const context = await createTestContext();
  await createNumberedOrders(context, orderCount);
  return chooseFile(/^Etsy/, ETSY_FILE, context);
}

describe('a marketplace file', () => {
  test('has instructions for its download, reached from the empty order list', async () => {
    await launchApp(await createTestContext());

    await pressControl('Import from a marketplace');
    await pressControl(/^Etsy/);

    expect(await screen.findByText(/set the CSV type to “Order Items”/)).toBeOnTheScreen();
  });

  test('is previewed before anything is written', async () => {
    const context = await chooseFile(/^Etsy/, ETSY_FILE);

    expect(await screen.findByLabelText('Orders, 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('New customers, 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, $168.50')).toBeOnTheScreen();
    expect(await listRows(context, 'orders')).toEqual([]);
  });

  test('says how much tax is left out', async () => {
    await chooseFile(/^Etsy/, ETSY_FILE);

    expect(await screen.findByText(/^Tax isn’t imported: \$19\.50/)).toBeOnTheScreen();
  });

  test('adds its orders', async () => {
    await chooseFile(/^Etsy/, ETSY_FILE);

    await pressControl('Import 3 orders');
    await findHeading('Import complete');
    await pressControl('Done');

    expect(await screen.findByText('3 of 30 free orders used')).toBeOnTheScreen();
  });

  test('has nothing new the second time', async () => {
    const context = await createTestContext();
    await awaitWithTimers(importFile(context, { source: 'etsy', file: ETSY_FILE }));

    await chooseFile(/^Etsy/, ETSY_FILE, context);

    expect(await findButton('Nothing new to import')).toBeDisabled();
    expect(screen.getByText(/^3 are already in the app/)).toBeOnTheScreen();
  });

  test('of another marketplace is refused by name', async () => {
    await chooseFile(/^Shopify/, MINNE_FILE);

    expect(await screen.findByText(/^minne\.csv doesn’t have the columns/)).toBeOnTheScreen();
  });

  test('beyond the size limit is refused', async () => {
    await chooseFile(/^Etsy/, { ...ETSY_FILE, byteCount: 200_000_000 });

    expect(await screen.findByText(/^etsy\.csv is too large.*100 MB/)).toBeOnTheScreen();
  });

  test('can be stopped while it is read', async () => {
    const deferred = createDeferred();
    const readBytes = () => deferred.promise.then(ETSY_FILE.readBytes);
    await chooseFile(/^Etsy/, { ...ETSY_FILE, readBytes });

    await pressControl('Stop');
    await deferred.resolve();

    expect(await findButton('Choose file')).toBeOnTheScreen();
  });
});

describe('the free limit', () => {
  test('is counted in the preview', async () => {
    await chooseEtsyFileWithOrders(20);

    expect(await screen.findByText(/^These use 3 of your 10 remaining/)).toBeOnTheScreen();
  });

  test('stops an import that exceeds it', async () => {
    const context = await chooseEtsyFileWithOrders(28);
    await screen.findByText(/^You have 2 of 30 free orders left/);

    await pressControl('Import 3 orders');

    expect(await findHeading('Room for every order')).toBeOnTheScreen();
    expect(await listRows(context, 'orders')).toHaveLength(28);
  });

  test('lets the import continue after a purchase', async () => {
    const context = await chooseEtsyFileWithOrders(28);
    await pressControl('Import 3 orders');

    await pressControl('Buy for $9.99');

    expect(await findHeading('Import complete')).toBeOnTheScreen();
    expect(await listRows(context, 'orders')).toHaveLength(31);
  });
});

describe('a file in another currency', () => {
  test('switches the currency of a device without amounts after a confirmation', async () => {
    const context = await chooseFile(/^minne/, MINNE_FILE);

    await pressControl('Import 3 orders');
    await answerDialog(context, 'Change currency and import');
    await findHeading('Import complete');
    await pressControl('Done');

    expect(await findButton(/^Currency.*JPY/)).toBeOnTheScreen();
  });

  test('is not imported when the switch is declined', async () => {
    const context = await chooseFile(/^minne/, MINNE_FILE);

    await pressControl('Import 3 orders');
    await answerDialog(context, 'Cancel');

    expect(await findButton('Import 3 orders')).toBeEnabled();
    expect(await listRows(context, 'orders')).toEqual([]);
  });

  test('is refused with both currencies named when amounts are stored', async () => {
    const context = await createTestContext();
    await createProduct(context);

    await chooseFile(/^minne/, MINNE_FILE, context);

    expect(await screen.findByText(/is in JPY, but your amounts are in USD/)).toBeOnTheScreen();
  });
});

describe('another spreadsheet', () => {
  test('needs a column for each required field', async () => {
    await chooseSpreadsheet('Order date,Thing,Unit price\n2026-03-04,Vase,12');

    expect(await screen.findByText('Choose a column for: Item name')).toBeOnTheScreen();
    expect(await findButton('Preview')).toBeDisabled();
  });

  test('uses a column that was matched by hand', async () => {
    await chooseSpreadsheet('Order date,Thing,Unit price\n2026-03-04,Vase,12');

    await pressControl(/^Item name/);
    await chooseOption(/^Thing/);
    await pressControl('Preview');

    expect(await findButton('Import 1 order')).toBeEnabled();
    expect(await screen.findByText('Vase')).toBeOnTheScreen();
  });

  test('keeps its matched columns on Back from the preview', async () => {
    await chooseSpreadsheet('Order date,Thing,Unit price\n2026-03-04,Vase,12');
    await pressControl(/^Item name/);
    await chooseOption(/^Thing/);
    await pressControl('Preview');
    await findButton('Import 1 order');

    await pressControl('Back');

    expect(await findButton(/^Item name.*Thing/)).toBeOnTheScreen();
  });

  test.each([
    ['Customers', 'Customer name,Email\nAda Fern,ada@example.com', 'Import 1 customer'],
    ['Products', 'Product name,Unit price\nVase,12', 'Import 1 product'],
  ])('can hold %s', async (recordType, text, importLabel) => {
    const context = await chooseSpreadsheet(text);

    await findHeading('Match your columns');
    await pressControl(recordType);
    await pressControl('Preview');
    await pressControl(importLabel);

    await findHeading('Import complete');
    expect(await listRows(context, recordType.toLowerCase())).toHaveLength(1);
  });

  test('lists a rejected row with its line and reason', async () => {
    await chooseSpreadsheet(`${SHEET_HEADER}\n2026-03-04,Vase,12\n2026-03-05,Bowl,lots`);

    await pressControl('Preview');

    const message = /^sheet\.csv, line 3: “lots” under “Unit price” isn’t an amount/;
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(await findButton('Import 1 order')).toBeEnabled();
  });

  test('asks for the encoding of text that is not UTF-8', async () => {
    await chooseSpreadsheet(`${SHEET_HEADER}\n2026-03-04,Café cup,12`, 'latin1');

    await pressControl(/^Windows-1252/);
    await pressControl('Preview');

    expect(await screen.findByText('Café cup')).toBeOnTheScreen();
  });

  test.each([
    ['Mar 4, 2026', '2026-03-04'],
    ['Apr 3, 2026', '2026-04-03'],
  ])('asks about an ambiguous date, and accepts %s', async (answer, orderDate) => {
    const context = await chooseSpreadsheet(`${SHEET_HEADER}\n03/04/2026,Vase,12`);
    await pressControl('Preview');
    await findHeading('Which date is meant?');

    await pressControl(answer);
    await pressControl('Import 1 order');

    await findHeading('Import complete');
    expect(await listRows(context, 'orders')).toMatchObject([{ orderDate }]);
  });
});
