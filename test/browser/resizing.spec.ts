/** Resizing the window across the width at which a list and its detail stand side by side. */
import { expect } from '@playwright/test';

import { test } from './preview';

const NARROW_WINDOW = { width: 767, height: 900 };
const WIDE_WINDOW = { width: 768, height: 900 };

test('widening the window puts the list beside the open order', async ({ preview, page }) => {
  await page.setViewportSize(NARROW_WINDOW);
  await preview.open();
  await preview.findRow('Wedding mug set').click();

  await page.setViewportSize(WIDE_WINDOW);

  await expect(preview.findRow('Pet portrait, A4')).toBeInViewport();
  await expect(preview.find('heading', 'Wedding mug set')).toBeInViewport();
});

test('narrowing the window keeps an unsaved form', async ({ preview, page }) => {
  await page.setViewportSize(WIDE_WINDOW);
  await preview.open();
  await preview.press('New order');
  await preview.enterText('Title', 'Teal mug');

  await page.setViewportSize(NARROW_WINDOW);

  await expect(preview.find('textbox', 'Title')).toHaveValue('Teal mug');
});
