/** Renders print jobs in Chromium, and measures the result in millimetres. */
import assert from 'node:assert/strict';
import { test, type Page } from '@playwright/test';

import type { PrintJob } from '../../src/platform/printer';

const MILLIMETRES_PER_POINT = 25.4 / 72;

export interface MeasuredText {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the size of each page of the job's PDF, which is kept in the test's output directory. */
export async function renderPdfPages(page: Page, job: PrintJob) {
  await page.setContent(job.html);
  const path = test.info().outputPath(job.fileName);
  const pdf = await page.pdf({ path, preferCSSPageSize: true });
  const mediaBoxes = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 ([\d.]+) ([\d.]+)\]/g);
  return [...mediaBoxes].map(([, width, height]) => ({
    width: Number(width) * MILLIMETRES_PER_POINT,
    height: Number(height) * MILLIMETRES_PER_POINT,
  }));
}

/** Returns the lines of text on each page, as print media lays them out with the real fonts. */
export async function measurePageTexts(page: Page, job: PrintJob): Promise<MeasuredText[][]> {
  await page.emulateMedia({ media: 'print' });
  await page.setContent(job.html);
  const pages = await page.evaluate((pageWidth) => {
    const millimetresPerPixel = pageWidth / document.documentElement.clientWidth;
    return [...document.querySelectorAll('svg')].map((drawing) => {
      const pageTop = drawing.getBoundingClientRect().top;
      return [...drawing.querySelectorAll('text')].map((element) => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        return {
          text: element.textContent,
          left: left * millimetresPerPixel,
          top: (top - pageTop) * millimetresPerPixel,
          right: right * millimetresPerPixel,
          bottom: (bottom - pageTop) * millimetresPerPixel,
        };
      });
    });
  }, job.pageSize.width * MILLIMETRES_PER_POINT);
  assert.ok(pages.flat().length > 0, 'job.html has no text element');
  return pages;
}

/** Matches a page size to within 0.5 mm. */
export function matchPageSize([width, height]: number[]) {
  return { width: test.expect.closeTo(width, 0), height: test.expect.closeTo(height, 0) };
}
