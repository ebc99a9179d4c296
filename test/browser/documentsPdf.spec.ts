import { expect, test } from '@playwright/test';

import type { DocumentKind } from '../../src/services/printing/documents/documentContent';
import { shareDocumentsPdf } from '../../src/services/printing/documents/printDocuments';
import { GERMANY_LOCALE, JAPAN_LOCALE, US_LOCALE } from '../fakes/deviceLocales';
import {
  createPrintingContext,
  JAPAN_CUSTOMER,
  JAPAN_SENDER,
  LARGEST_CUSTOMER,
  MARKUP_CUSTOMER,
  SHARE_ANCHOR,
  US_CUSTOMER,
  US_SENDER,
} from '../helpers/printing';
import { createCustomer, createOrder, recordPayment } from '../helpers/records';
import { matchPageSize, measurePageTexts, renderPdfPages, type MeasuredText } from './paper';

const KINDS: DocumentKind[] = ['packingSlip', 'invoice', 'receipt'];
const MIN_MARGIN = 10;

const ENGLISH_SHOP = {
  locale: US_LOCALE,
  paper: [215.9, 279.4],
  sender: US_SENDER,
  customer: US_CUSTOMER,
  footer: 'Bank transfer: Example Credit Union\nRouting 000000000 · Account 12345678',
  title: 'Wedding mug set',
  itemNames: ['Stoneware mug, speckled white', 'Serving bowl, large', 'Gift wrapping'],
  itemColumnTitle: 'Item',
};

const JAPANESE_SHOP = {
  locale: JAPAN_LOCALE,
  paper: [210, 297],
  sender: JAPAN_SENDER,
  customer: JAPAN_CUSTOMER,
  footer: 'お振込先：見本銀行 本店 普通 1234567\n恐れ入りますが、振込手数料はご負担ください。',
  title: '結婚祝いのマグカップ',
  itemNames: ['粉引きマグカップ（白）', '大鉢 8寸', 'ギフトラッピング'],
  itemColumnTitle: '品名',
};

/** Creates `orderCount` partly paid orders of `lineCount` lines, and returns their print job. */
async function createPdfJob(shop, kind: DocumentKind, { lineCount = 3, orderCount = 1 } = {}) {
  const settings = { ...shop.sender, documentFooter: shop.footer };
  const context = await createPrintingContext(shop.locale, settings);
  const orderFields = {
    title: shop.title,
    customerId: await createCustomer(context, shop.customer),
    orderDate: '2026-10-01',
    shippingFee: 800,
    discount: 500,
    trackingNumber: '9400 1000 0000 0000 0000 00',
    items: Array.from({ length: lineCount }, (_, index) => ({
      name: shop.itemNames[index % shop.itemNames.length],
      quantity: [6, 1, 2][index % 3],
      unitPrice: [3400, 6800, 450][index % 3],
      ...shop.itemAmounts,
    })),
    ...shop.orderFields,
  };
  const orderIds = [];
  for (let index = 0; index < orderCount; index++) {
    orderIds.push(await createOrder(context, orderFields));
    await recordPayment(context, orderIds[index], { amount: 10_000 });
  }
  await shareDocumentsPdf(context, { kind, orderIds }, SHARE_ANCHOR);
  return context.printer.pdfJobs[0];
}

function applyLargestValues(shop) {
  return {
    ...shop,
    customer: LARGEST_CUSTOMER,
    sender: { ...shop.sender, senderName: 'W'.repeat(100), senderAddress: 'a\n'.repeat(250) },
    footer: 'b\n'.repeat(250),
    title: '鬱'.repeat(100),
    itemNames: ['W'.repeat(500), '鬱'.repeat(500)],
    itemAmounts: { quantity: 9999, unitPrice: 99_999_999 },
    orderFields: { trackingNumber: '0'.repeat(100) },
  };
}

/** Compares the middle halves of the boxes, because a font's box is taller than its glyphs. */
function listOverlappingTexts(texts: MeasuredText[]) {
  const getInset = ({ top, bottom }: MeasuredText) => (bottom - top) / 4;
  return texts.flatMap((first, index) =>
    texts
      .slice(index + 1)
      .filter((second) => first.left < second.right && second.left < first.right)
      .filter((second) => first.top + getInset(first) < second.bottom - getInset(second))
      .filter((second) => second.top + getInset(second) < first.bottom - getInset(first))
      .map((second) => [first.text, second.text]),
  );
}

for (const shop of [ENGLISH_SHOP, JAPANESE_SHOP]) {
  const [paperWidth, paperHeight] = shop.paper;
  const isInMargin = ({ left, top, right, bottom }: MeasuredText) =>
    Math.min(left, top, paperWidth - right, paperHeight - bottom) < MIN_MARGIN;

  for (const kind of KINDS) {
    test.describe(`${kind} in ${shop.locale.languageTag}`, () => {
      test("three lines are one page of the region's paper", async ({ page }) => {
        const job = await createPdfJob(shop, kind);

        expect(await renderPdfPages(page, job)).toEqual([matchPageSize(shop.paper)]);
      });

      test('sixty lines are three pages', async ({ page }) => {
        const job = await createPdfJob(shop, kind, { lineCount: 60 });

        expect(await renderPdfPages(page, job)).toEqual(Array(3).fill(matchPageSize(shop.paper)));
      });

      test('each page of sixty lines repeats the table header', async ({ page }) => {
        const pages = await measurePageTexts(
          page,
          await createPdfJob(shop, kind, { lineCount: 60 }),
        );

        const headerCounts = pages.map(
          (texts) => texts.filter(({ text }) => text === shop.itemColumnTitle).length,
        );
        expect(headerCounts).toEqual([1, 1, 1]);
      });

      for (const [contentTitle, content, lineCount] of [
        ['sixty lines', shop, 60],
        ['the largest values', applyLargestValues(shop), 6],
      ] as const) {
        test(`the margins stay clear with ${contentTitle}`, async ({ page }) => {
          const job = await createPdfJob(content, kind, { lineCount });

          const pages = await measurePageTexts(page, job);

          expect(pages.flat().filter(isInMargin)).toEqual([]);
        });

        test(`no text overlaps with ${contentTitle}`, async ({ page }) => {
          const job = await createPdfJob(content, kind, { lineCount });

          const pages = await measurePageTexts(page, job);

          expect(pages.flatMap(listOverlappingTexts)).toEqual([]);
        });
      }
    });
  }
}

test('an English document in Germany is on A4', async ({ page }) => {
  const job = await createPdfJob({ ...ENGLISH_SHOP, locale: GERMANY_LOCALE }, 'invoice');

  expect(await renderPdfPages(page, job)).toEqual([matchPageSize([210, 297])]);
});

test('the packing slips of four orders are four pages', async ({ page }) => {
  const job = await createPdfJob(ENGLISH_SHOP, 'packingSlip', { orderCount: 4 });

  expect(await renderPdfPages(page, job)).toHaveLength(4);
});

test('markup in a name is printed as text', async ({ page }) => {
  const job = await createPdfJob({ ...ENGLISH_SHOP, customer: MARKUP_CUSTOMER }, 'invoice');

  const [texts] = await measurePageTexts(page, job);

  expect(texts.map(({ text }) => text)).toContain('<b>Ann</b> & Co');
});

test.describe('in a phone-width web view without JavaScript', () => {
  test.use({ viewport: { width: 320, height: 568 }, javaScriptEnabled: false });

  test('the whole page is shown in the proportions of the paper', async ({ page }) => {
    await page.setContent((await createPdfJob(JAPANESE_SHOP, 'invoice')).html);

    const { x, width, height } = await page.locator('svg').boundingBox();

    expect(x + width).toBeLessThanOrEqual(320);
    expect(height / width).toBeCloseTo(297 / 210, 1);
  });
});
