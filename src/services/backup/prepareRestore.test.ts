import { JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import {
  exportTexts,
  getPlan,
  readBackupFixture,
  readImportFixture,
  restoreFiles,
  toPickedFiles,
} from '../../../test/helpers/csvFiles';
import { createProduct } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { prepareRestore } from './prepareRestore';

const BACKUP = readBackupFixture();

async function prepareChangedBackup(changedFiles, answers?) {
  const files = toPickedFiles({ ...BACKUP, ...changedFiles });
  return prepareRestore(await createTestContext(), files, answers);
}

function removeLastLine(text: string) {
  return text.replace(/[^\n]+\n$/, '');
}

test('the stored backup restores, and exports as the same files', async () => {
  setTimeZone('UTC');
  const context = await createTestContext();

  await restoreFiles(context, toPickedFiles(BACKUP));

  expect(await exportTexts(context)).toEqual(BACKUP);
});

test('renamed files are recognised in any order', async () => {
  const entries = Object.values(BACKUP).map((text, index) => [`copy ${index}.csv`, text]);
  const files = toPickedFiles(Object.fromEntries(entries.reverse()));

  const plan = getPlan(await prepareRestore(await createTestContext(), files));

  expect(plan.counts).toEqual({ orders: 3, customers: 2, products: 2, statuses: 5, payments: 1 });
});

test('the seeded statuses of a new device are not matches', async () => {
  const plan = getPlan(await prepareChangedBackup({}));

  expect(plan.matchCounts).toEqual({ orders: 0, customers: 0, products: 0, statuses: 0 });
});

test('records that the device has are counted as matches', async () => {
  const context = await createTestContext();
  await restoreFiles(context, toPickedFiles(BACKUP));

  const plan = getPlan(await prepareRestore(context, toPickedFiles(BACKUP)));

  expect(plan.matchCounts).toEqual({ orders: 3, customers: 2, products: 2, statuses: 1 });
});

test('a missing file is named', async () => {
  const files = toPickedFiles(BACKUP).filter((file) => file.name !== 'customers.csv');

  expect(await prepareRestore(await createTestContext(), files)).toMatchObject({
    problem: { code: 'missingFile', fileName: 'customers.csv' },
  });
});

test.each([
  ['orders.csv', () => readImportFixture('shopify-orders.csv'), { code: 'notBackup' }],
  ['orders.csv', () => '', { code: 'emptyFile' }],
  ['orders (1).csv', () => BACKUP['orders.csv'], { code: 'duplicateFile', value: 'orders.csv' }],
  [
    'orders.csv',
    (text) => text.replace('discount', 'rebate'),
    { code: 'missingColumn', lineNumber: 1, column: 'discount' },
  ],
  ['order_items.csv', (text) => text.slice(0, -40), { code: 'truncatedFile', lineNumber: 4 }],
  [
    'orders.csv',
    (text) => text.slice(0, text.indexOf('No invoice')),
    { code: 'truncatedFile', lineNumber: 2 },
  ],
  [
    'order_items.csv',
    removeLastLine,
    { code: 'itemCountDiffers', fileName: 'orders.csv', lineNumber: 4, value: '1', expected: '0' },
  ],
  [
    'payments.csv',
    removeLastLine,
    { code: 'paymentCountDiffers', fileName: 'orders.csv', lineNumber: 2, expected: '0' },
  ],
  [
    'customers.csv',
    removeLastLine,
    { code: 'missingReference', fileName: 'orders.csv', lineNumber: 4, expected: 'customers.csv' },
  ],
  ['products.csv', (text) => text + text.split('\n')[1], { code: 'duplicateId', lineNumber: 4 }],
  [
    'order_items.csv',
    (text) => text.replace('34.00', '34.005'),
    { code: 'invalidAmount', lineNumber: 2, column: 'unitPrice', value: '34.005' },
  ],
  [
    'payments.csv',
    (text) => text.replace('USD', 'EUR'),
    { code: 'mixedCurrencies', value: 'EUR', expected: 'USD' },
  ],
  ['payments.csv', (text) => text.replace('USD', ''), { code: 'missingValue', column: 'currency' }],
])(
  'a damaged %s is refused with its cause (case %#)',
  async (fileName, corruptText, expectedProblem) => {
    const result = await prepareChangedBackup({ [fileName]: corruptText(BACKUP[fileName]) });

    expect(result).toMatchObject({ kind: 'refused', problem: { fileName, ...expectedProblem } });
  },
);

test('a backup in another currency is refused when amounts are stored', async () => {
  const context = await createTestContext({ locale: JAPAN_LOCALE });
  await createProduct(context);

  expect(await prepareRestore(context, toPickedFiles(BACKUP))).toMatchObject({
    problem: { code: 'currencyDiffers', value: 'USD', expected: 'JPY' },
  });
});

test('an encoding applies only to the file that it was chosen for', async () => {
  const text = BACKUP['products.csv'].slice(1).replace('Mugs', 'Café');
  const answers = { encodings: { 'products.csv': 'windows-1252' } };

  const result = await prepareChangedBackup(
    { 'products.csv': Buffer.from(text, 'latin1') },
    answers,
  );

  expect(getPlan(result).backup.rows).toMatchObject({
    products: [{ category: 'Café' }, {}],
    customers: [{}, { name: '山田 花子' }],
  });
});

test('dates that a spreadsheet rewrote ambiguously raise a question', async () => {
  const text = BACKUP['payments.csv'].replace('2026-09-28', '03/04/2026');

  expect(await prepareChangedBackup({ 'payments.csv': text })).toMatchObject({ kind: 'dateOrder' });
});
