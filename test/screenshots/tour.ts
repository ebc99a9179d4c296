/** A tour visits screens in the preview and saves `screenshots/<variant>/<name>.png` of each. */
import type { TFunction } from 'i18next';

import { ENGLISH_SHOP } from '../../dev/sampleData/englishShop';
import { JAPANESE_SHOP } from '../../dev/sampleData/japaneseShop';
import type { ShopProfile } from '../../dev/sampleData/shopProfile';
import { createTranslator } from '../../src/i18n/createTranslator';
import { test, type Preview } from '../browser/preview';
import { JAPAN_LOCALE, US_LOCALE } from '../fakes/deviceLocales';

/** Longer than the slowest entering animation and the delay of the loading spinner. */
const SETTLE_DURATION_MS = 700;

const MAX_SCROLL_DISTANCE = 1_000_000;

const PHONE = { width: 393, height: 852 };

const VARIANTS = {
  phone: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 640 } },
  japanese: { viewport: PHONE, language: 'ja' },
  largeText: { viewport: PHONE, isMobile: true, textScale: 2 },
  tabletPortrait: { viewport: { width: 820, height: 1180 } },
  tabletLandscape: { viewport: { width: 1180, height: 820 } },
  desktop: { viewport: { width: 1440, height: 900 }, colorScheme: 'dark' },
};

interface Tour {
  preview: Preview;
  t: TFunction;
  language: string;
  shop: ShopProfile;
  /** Opens the preview with these URL parameters, in the variant's language and text size. */
  open: (parameters?: string) => Promise<void>;
  capture: (name: string) => Promise<void>;
  /** Captures the top of a scrolling screen, and its end as `<name>-end`. */
  captureBothEnds: (name: string) => Promise<void>;
  /** Presses the button whose name contains `text`, scrolling a long list until it is there. */
  pressRow: (text: string) => Promise<void>;
}

export function defineTour(title: string, visit: (tour: Tour) => Promise<void>) {
  for (const [variantName, { language = 'en', textScale = 1, ...options }] of Object.entries(
    VARIANTS,
  )) {
    test.describe(variantName, () => {
      test.use({
        ...options,
        actionTimeout: 20_000,
        deviceScaleFactor: 2,
        allowsConsoleErrors: true,
      });

      test(title, async ({ preview, page }) => {
        async function capture(name: string) {
          await page.waitForTimeout(SETTLE_DURATION_MS);
          await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
        }

        await visit({
          preview,
          t: createTranslator(language === 'ja' ? JAPAN_LOCALE : US_LOCALE).t,
          language,
          shop: language === 'ja' ? JAPANESE_SHOP : ENGLISH_SHOP,
          open: (parameters = '') =>
            preview.open(
              `now=2026-10-14T10:00&language=${language}&textScale=${textScale}&${parameters}`,
            ),
          capture,
          async captureBothEnds(name) {
            await capture(name);
            await scrollScreen(preview, MAX_SCROLL_DISTANCE);
            await capture(`${name}-end`);
            await scrollScreen(preview, -MAX_SCROLL_DISTANCE);
          },
          async pressRow(text) {
            const row = preview.findRow(text);
            await page.waitForTimeout(SETTLE_DURATION_MS);
            for (let attempt = 0; attempt < 20 && !(await row.isVisible()); attempt += 1) {
              await scrollScreen(preview, 400);
              await page.waitForTimeout(SETTLE_DURATION_MS);
            }
            await row.click();
          },
        });
      });
    });
  }
}

function scrollScreen({ page }: Preview, distance: number) {
  return page.evaluate((top) => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollBy({ top });
    }
  }, distance);
}
