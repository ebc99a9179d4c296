import {
  buildLabelJob,
  JAPAN_CUSTOMER,
  JAPAN_SENDER,
  LARGEST_CUSTOMER,
  US_CUSTOMER,
  US_SENDER,
} from '../../../../test/helpers/printing';
import { estimateWidthEm } from '../textWidth';
import { countLabelPages, layOutLabelPage } from './labelLayout';
import { MAX_LABEL_OFFSET } from './labelOptions';
import { countSheetLabels, LABEL_SHEET_IDS, LABEL_SHEETS } from './labelSheets';

function getLabelTexts(customer, options = {}, sender = US_SENDER) {
  const [label] = layOutLabelPage(buildLabelJob([customer], options, sender), 0);
  return label.lines.map((line) => line.text);
}

test('a domestic American label starts with the name and has no honorific', () => {
  expect(getLabelTexts(US_CUSTOMER)).toEqual([
    'Maya Okafor',
    '12 Birch Row',
    'Apt 3',
    'Austin, TX 78701',
  ]);
});

test('a domestic Japanese label runs from the postal code to the name and 様', () => {
  expect(getLabelTexts(JAPAN_CUSTOMER, {}, JAPAN_SENDER)).toEqual([
    '〒150-0001',
    '東京都渋谷区見本町1-2-3',
    'さくらハイツ101',
    '見本 花子 様',
  ]);
});

test('mail abroad ends with the country, even after a name', () => {
  expect(getLabelTexts(JAPAN_CUSTOMER).slice(-2)).toEqual(['見本 花子 様', 'JAPAN']);
});

test("a customer without a country is in the sender's country", () => {
  const texts = getLabelTexts({ ...JAPAN_CUSTOMER, countryCode: '' }, {}, JAPAN_SENDER);

  expect(texts).toEqual(getLabelTexts(JAPAN_CUSTOMER, {}, JAPAN_SENDER));
});

test.each([
  [null, '御中', '見本 花子 御中'],
  [null, '', '見本 花子'],
  ['', null, '見本 花子'],
  ['先生', '御中', '見本 花子 先生'],
])(
  "the job's honorific %j and the customer's %j give %s",
  (honorific, customerHonorific, expectedName) => {
    const customer = { ...JAPAN_CUSTOMER, honorific: customerHonorific };

    expect(getLabelTexts(customer, { honorific })).toContain(expectedName);
  },
);

test('an included sender precedes an American recipient', () => {
  expect(getLabelTexts(US_CUSTOMER, { includeSender: true }).slice(0, 3)).toEqual([
    'From: Juniper Clay Studio',
    '215 Kiln Street, Portland, OR 97214',
    'Maya Okafor',
  ]);
});

test('the sender of mail abroad names its own country', () => {
  const texts = getLabelTexts(JAPAN_CUSTOMER, { includeSender: true, sheetId: 'single' });

  expect(texts.at(-1)).toBe('UNITED STATES');
});

test.each([
  ['a 25.4 mm label', 'avery5160', US_SENDER],
  ['empty settings', 'single', { ...US_SENDER, senderName: '', senderAddress: '' }],
])('no sender is printed with %s', (_name, sheetId, sender) => {
  const texts = getLabelTexts(US_CUSTOMER, { includeSender: true, sheetId }, sender);

  expect(texts).toEqual(getLabelTexts(US_CUSTOMER));
});

test.each([
  [0, 0, 0],
  [12, 0, 1],
  [13, 0, 2],
  [1, 11, 1],
  [2, 11, 2],
  [12, 25, 1],
])('%d labels from index %d need %d sheets of 12', (labelCount, startIndex, expectedPageCount) => {
  const job = buildLabelJob(Array(labelCount).fill(US_CUSTOMER), { startIndex });

  expect(countLabelPages(job)).toBe(expectedPageCount);
});

test('the labels before startIndex are skipped', () => {
  const labels = layOutLabelPage(buildLabelJob([US_CUSTOMER], { startIndex: 2 }), 0);

  const states = labels.slice(0, 4).map((label) => label.state);
  expect(states).toEqual(['skipped', 'skipped', 'filled', 'empty']);
});

test('the second sheet continues at its first label', () => {
  const job = buildLabelJob([JAPAN_CUSTOMER, US_CUSTOMER], { startIndex: 11 });

  const [label] = layOutLabelPage(job, 1);

  expect(label.lines[0].text).toBe('Maya Okafor');
});

test('row 10 of Avery 5160 starts 241.3 mm from the top', () => {
  const labels = layOutLabelPage(buildLabelJob([US_CUSTOMER], { sheetId: 'avery5160' }), 0);

  expect(labels[27].rectangle.y).toBeCloseTo(241.3);
});

test('the offset moves the text', () => {
  const [label] = layOutLabelPage(buildLabelJob([US_CUSTOMER]), 0);

  const [movedLabel] = layOutLabelPage(
    buildLabelJob([US_CUSTOMER], { offset: { x: 1.5, y: -2 } }),
    0,
  );

  expect(movedLabel.lines[0]).toMatchObject({
    x: expect.closeTo(label.lines[0].x + 1.5),
    y: expect.closeTo(label.lines[0].y - 2),
  });
});

test.each(LABEL_SHEET_IDS)('the largest offsets keep the text of %s on the page', (sheetId) => {
  const sheet = LABEL_SHEETS[sheetId];
  const recipients = Array(countSheetLabels(sheet)).fill(LARGEST_CUSTOMER);

  const lines = [-MAX_LABEL_OFFSET, MAX_LABEL_OFFSET]
    .map((distance) => buildLabelJob(recipients, { sheetId, offset: { x: distance, y: distance } }))
    .flatMap((job) => layOutLabelPage(job, 0))
    .flatMap((label) => label.lines);

  const edgeDistances = lines.flatMap(({ x, y, height, text, isBold, fontSize }) => [
    x,
    y,
    sheet.paperSize.width - x - estimateWidthEm(text, isBold) * fontSize,
    sheet.paperSize.height - y - height,
  ]);
  expect(Math.min(...edgeDistances)).toBeGreaterThan(2);
});
