import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { strToU8, zipSync } from 'fflate';

import { JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import { createPickedFile } from '../../../test/fakes/fakeFilePicker';
import { getPlan, readImportFixture } from '../../../test/helpers/csvFiles';
import { createProduct } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { CANCELLED_STATUS_ID, RECEIVED_STATUS_ID } from '../../domain/statuses';
import { deleteStatus } from '../statuses/deleteStatus';
import { prepareImport } from './prepareImport';

const MINNE_TEXT = readImportFixture('minne-orders.csv');

function createMinneRequest(content: string | Uint8Array) {
  return { source: 'minne', file: createPickedFile('orders.csv', content) };
}

async function prepareMinne(content, answers?, options?) {
  const context = await createTestContext({ locale: JAPAN_LOCALE });
  return prepareImport(context, createMinneRequest(content), answers, options);
}

test.each([
  ['semicolons', (text) => text.replaceAll(',', ';')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['a byte order mark and CR line endings', (text) => `\ufeff${text.replaceAll('\n', '\r')}`],
  ['a title above the header', (text) => `注文一覧\n\n${text}`],
  ['blank rows', (text) => text.replaceAll('\n', '\n,,,\n')],
  ['a repeated header', (text) => text + text.split('\n')[0]],
  ['other header case and spacing', (text) => text.replace('注文ID', ' 注文 ｉｄ ')],
  ['reversed columns', (text) => text.replace(/.+/g, (line) => line.split(',').reverse().join())],
  ['currency symbols', (text) => text.replace(',2400,', ',"¥2,400",').replace(',250,', ',250円,')],
  ['thousands points in yen', (text) => text.replace(/,(\d)(\d{3})(?=,)/g, ',$1.$2')],
  [
    'number formats on codes',
    (text) => text.replace(',9000001,', ',"9,000,001",').replace('20000001', '20000001.0'),
  ],
  ['a ZIP around it', (text) => zipSync({ 'orders.csv': strToU8(text) })],
])('a file with %s gives the plan of the original', async (_name, editText) => {
  expect(await prepareMinne(editText(MINNE_TEXT))).toEqual(await prepareMinne(MINNE_TEXT));
});

describe('encodings', () => {
  const shiftJisBytes = createMultibyteEncoder('shift_jis')(MINNE_TEXT);

  test('a file that is not UTF-8 raises a question', async () => {
    expect(await prepareMinne(shiftJisBytes)).toMatchObject({
      kind: 'encoding',
      problem: { fileName: 'orders.csv' },
    });
  });

  test.each([
    ['shift_jis', shiftJisBytes],
    ['utf-16', Buffer.from(`\ufeff${MINNE_TEXT}`, 'utf16le')],
  ])('the answer %s decodes the file', async (encoding, bytes) => {
    const result = await prepareMinne(bytes, { encodings: { 'orders.csv': encoding } });

    expect(result).toEqual(await prepareMinne(MINNE_TEXT));
  });
});

test.each([
  ['wrongSource', readImportFixture('etsy-order-items.csv'), null],
  ['emptyFile', MINNE_TEXT.split('\n')[0], null],
  ['missingColumn', MINNE_TEXT.replace('注文の送料', '送料'), 1],
  ['duplicateColumn', MINNE_TEXT.replace('小計', '数量'), 1],
  ['truncatedFile', MINNE_TEXT.slice(0, -40), 5],
  ['brokenQuotes', MINNE_TEXT.replace('がま口ポーチ', '"がま口"ポーチ'), 4],
])('a file is refused with %s', async (code, text, lineNumber) => {
  expect(await prepareMinne(text)).toMatchObject({
    kind: 'refused',
    problem: { code, lineNumber },
  });
});

test('more than 500,000 rows are refused', async () => {
  const text = MINNE_TEXT + '1\n'.repeat(500_000);

  expect(await prepareMinne(text)).toMatchObject({ problem: { code: 'tooManyRows' } });
});

test.each([
  ['invalidQuantity', (line) => line.replace(',1500,1,', ',1500,0,')],
  ['invalidAmount', (line) => line.replace(',1500,1,', ',n/a,1,')],
  ['invalidAmount', (line) => line.replace(',1500,1,', ',-1500,1,')],
  ['amountTooLarge', (line) => line.replace(',1500,1,', ',100000000,1,')],
  ['invalidDate', (line) => line.replace('2026/9/1', '2026/9/31')],
  ['missingValue', (line) => line.replace('くるみボタン', '')],
  ['missingValue', (line) => line.replace('20000001', '')],
  ['extraCells', (line) => line.replace('くるみボタン', 'くるみ,ボタン')],
  ['conflictingValues', (line) => line.replace(',250,', ',300,')],
])('%s on one line rejects its whole order (case %#)', async (code, corruptLine) => {
  const text = MINNE_TEXT.replace(/.*くるみボタン.*/, corruptLine);

  expect(getPlan(await prepareMinne(text))).toMatchObject({
    total: 6700,
    rejectedRows: [
      { lineNumber: 2, code: 'orderRejected', value: '3' },
      { lineNumber: 3, code },
    ],
  });
});

test('order numbers that a spreadsheet rounded are rejected, not merged', async () => {
  const plan = getPlan(await prepareMinne(MINNE_TEXT.replace(/^2000000\d/gm, '2E+07')));

  expect(plan.orders).toEqual([]);
  expect(plan.rejectedRows[0].code).toBe('roundedOrderKey');
});

test('a cancelled order is rejected when no status can hold it', async () => {
  const context = await createTestContext({ locale: JAPAN_LOCALE });
  await deleteStatus(context, CANCELLED_STATUS_ID, RECEIVED_STATUS_ID);

  const plan = getPlan(await prepareImport(context, createMinneRequest(MINNE_TEXT)));

  expect(plan.rejectedRows).toMatchObject([{ lineNumber: 5, code: 'noCancelledStatus' }]);
});

test('another currency is offered as a switch while no amounts are stored', async () => {
  const plan = getPlan(
    await prepareImport(await createTestContext(), createMinneRequest(MINNE_TEXT)),
  );

  expect(plan.currencySwitch).toEqual({ from: 'USD', to: 'JPY' });
});

test('another currency is refused with both named once amounts are stored', async () => {
  const context = await createTestContext();
  await createProduct(context);

  expect(await prepareImport(context, createMinneRequest(MINNE_TEXT))).toMatchObject({
    problem: { code: 'currencyDiffers', value: 'JPY', expected: 'USD' },
  });
});

describe('progress', () => {
  async function recordProgress() {
    const fractions = [];
    await prepareMinne(MINNE_TEXT, {}, { onProgress: (fraction) => fractions.push(fraction) });
    return fractions;
  }

  test('only increases', async () => {
    const fractions = await recordProgress();

    expect(fractions).toEqual([...new Set(fractions)].sort((left, right) => left - right));
  });

  test('ends at 1', async () => {
    expect((await recordProgress()).at(-1)).toBe(1);
  });
});

test('an aborted signal cancels the preparation', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(prepareMinne(MINNE_TEXT, {}, { signal: controller.signal })).rejects.toMatchObject({
    name: 'AbortError',
  });
});
