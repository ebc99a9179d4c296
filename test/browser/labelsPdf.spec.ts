import { expect, test } from '@playwright/test';

import type { LabelJob } from '../../src/services/printing/labels/labelLayout';
import { LABEL_SHEETS } from '../../src/services/printing/labels/labelSheets';
import { shareLabelsPdf } from '../../src/services/printing/labels/printLabels';
import { createPrintJob } from '../../src/services/printing/printJob';
import { fitText } from '../../src/services/printing/textFitting';
import { estimateWidthEm } from '../../src/services/printing/textWidth';
import {
  buildLabelJob,
  createPrintingContext,
  JAPAN_CUSTOMER,
  JAPAN_SENDER,
  LARGEST_CUSTOMER,
  LONG_ADDRESS_CUSTOMERS,
  MARKUP_CUSTOMER,
  SHARE_ANCHOR,
  US_CUSTOMER,
  US_SENDER,
} from '../helpers/printing';
import { matchPageSize, measurePageTexts, renderPdfPages, type MeasuredText } from './paper';

const A4 = [210, 297];
const LETTER = [215.9, 279.4];

/** The manufacturers' figures in millimetres, kept apart from the app's own table. */
// prettier-ignore
const SHEETS = [
  { sheetId: 'aOne72212', paper: A4, grid: [2, 6], label: [86.4, 42.3], origin: [18.6, 21.2], pitch: [86.4, 42.3] },
  { sheetId: 'averyL7164', paper: A4, grid: [3, 4], label: [63.5, 72], origin: [7.21, 4.57], pitch: [66.04, 72] },
  { sheetId: 'averyL7163', paper: A4, grid: [2, 7], label: [99.06, 38.1], origin: [4.67, 15.15], pitch: [101.6, 38.1] },
  { sheetId: 'avery5160', paper: LETTER, grid: [3, 10], label: [66.68, 25.4], origin: [4.78, 12.7], pitch: [69.85, 25.4] },
  { sheetId: 'avery5163', paper: LETTER, grid: [2, 5], label: [101.6, 50.8], origin: [3.96, 12.7], pitch: [106.36, 50.8] },
  { sheetId: 'single', paper: [101.6, 152.4], grid: [1, 1], label: [101.6, 152.4], origin: [0, 0], pitch: [0, 0] },
] as const;

const CUSTOMERS = [
  US_CUSTOMER,
  JAPAN_CUSTOMER,
  MARKUP_CUSTOMER,
  ...LONG_ADDRESS_CUSTOMERS,
  LARGEST_CUSTOMER,
];

const MIN_EDGE_DISTANCE = 2;

function repeatCustomers(count: number) {
  return Array.from({ length: count }, (_, index) => CUSTOMERS[index % CUSTOMERS.length]);
}

async function createPdfJob(job: LabelJob) {
  const context = await createPrintingContext();
  await shareLabelsPdf(context, job, SHARE_ANCHOR);
  return context.printer.pdfJobs[0];
}

for (const { sheetId, paper, grid, label, origin, pitch } of SHEETS) {
  const labelCount = grid[0] * grid[1];
  const expectedLabels = Array.from({ length: labelCount }, (_, index) => {
    const left = origin[0] + (index % grid[0]) * pitch[0];
    const top = origin[1] + Math.floor(index / grid[0]) * pitch[1];
    return { left, top, right: left + label[0], bottom: top + label[1] };
  });
  const findLabelIndex = (text: MeasuredText) =>
    expectedLabels.findIndex(
      ({ left, top, right, bottom }) =>
        Math.min(text.left - left, text.top - top, right - text.right, bottom - text.bottom) >=
        MIN_EDGE_DISTANCE,
    );

  test.describe(sheetId, () => {
    test('a full sheet is one page of the right size', async ({ page }) => {
      const job = await createPdfJob(buildLabelJob(repeatCustomers(labelCount), { sheetId }));

      expect(await renderPdfPages(page, job)).toEqual([matchPageSize(paper)]);
    });

    test('one label more than five sheets makes six pages', async ({ page }) => {
      const recipients = repeatCustomers(5 * labelCount + 1);
      const options = { sheetId, includeSender: true };
      const job = await createPdfJob(buildLabelJob(recipients, options, JAPAN_SENDER));

      expect(await renderPdfPages(page, job)).toEqual(Array(6).fill(matchPageSize(paper)));
    });

    test('each address is within 0.5 mm of its position in the table', async ({ page }) => {
      const job = await createPdfJob(
        buildLabelJob(Array(labelCount).fill(US_CUSTOMER), { sheetId }),
      );

      const [texts] = await measurePageTexts(page, job);

      const names = texts.filter(({ text }) => text === 'Maya Okafor');
      const lastLines = texts.filter(({ text }) => text === 'Austin, TX 78701');
      const { padding } = LABEL_SHEETS[sheetId];
      expectedLabels.forEach(({ left, top, bottom }, index) => {
        expect(names[index].left - padding).toBeCloseTo(left, 0);
        expect((names[index].top + lastLines[index].bottom) / 2).toBeCloseTo((top + bottom) / 2, 0);
      });
    });

    for (const [senderTitle, sender, includeSender] of [
      ['no sender', US_SENDER, false],
      ['an American sender', US_SENDER, true],
      ['a Japanese sender', JAPAN_SENDER, true],
    ] as const) {
      test(`all text is inside its label, with ${senderTitle}`, async ({ page }) => {
        const recipients = repeatCustomers(Math.max(labelCount, CUSTOMERS.length));
        const job = await createPdfJob(
          buildLabelJob(recipients, { sheetId, includeSender }, sender),
        );

        const texts = (await measurePageTexts(page, job)).flat();

        expect(texts.filter((text) => findLabelIndex(text) === -1)).toEqual([]);
        expect(new Set(texts.map(findLabelIndex)).size).toBe(labelCount);
      });
    }
  });
}

test('markup in a name is printed as text', async ({ page }) => {
  const job = await createPdfJob(buildLabelJob([MARKUP_CUSTOMER]));

  const [texts] = await measurePageTexts(page, job);

  expect(texts[0].text).toBe('<b>Ann</b> & Co');
});

for (const isBold of [false, true]) {
  test(`no ${isBold ? 'bold' : 'regular'} character is wider than its estimate`, async ({
    page,
  }) => {
    const asciiCharacters = Array.from({ length: 94 }, (_, index) =>
      String.fromCharCode(33 + index),
    );
    const characters = [...asciiCharacters, ...'éÅßøÆœłñÜ£¥€−’“·ЖЩΩあア見〒１한'];
    const paragraphs = characters.map((character) => ({ text: character.repeat(20), isBold }));
    const fontSize = 4;
    const { lines } = fitText(paragraphs, { x: 0, y: 0, width: 200, fontSize });
    const paperSize = { width: 210, height: 297 };
    const job = createPrintJob({ title: 'Widths', language: 'en', paperSize, pages: [lines] });

    const [texts] = await measurePageTexts(page, job);

    const underestimatedTexts = texts.filter(
      ({ text, right }) => right > estimateWidthEm(text, isBold) * fontSize + 0.5,
    );
    expect(underestimatedTexts).toEqual([]);
  });
}
