/** What only a real layout and a real pointer can show. */
import { expect, type Locator } from '@playwright/test';

import { test } from './preview';

const DRAG_STEP_COUNT = 12;

async function dragBy(locator: Locator, offset: { x: number; y: number }) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}

test('swiping an order moves it to the next status without opening it', async ({ preview }) => {
  await preview.open();

  await dragBy(preview.findRow('Linen aprons for the café'), { x: -180, y: 0 });

  await expect(preview.findText('Moved to In Progress')).toBeVisible();
  await expect(preview.findRow('Linen aprons for the café')).toContainText('In Progress');
});

test('deleting an order from its detail returns to a list without it', async ({ preview }) => {
  await preview.open();
  await preview.openTab(/^In Progress/);
  await preview.findRow('Engraved silver ring').click();

  await preview.press('More');
  await preview.press('Delete order');
  await preview.answerDialog('Delete');

  await expect(preview.find('tab', 'In Progress, 3')).toBeVisible();
  await expect(preview.findRow('Engraved silver ring')).toBeHidden();
});

test('saving focuses the topmost invalid field', async ({ preview, page }) => {
  await preview.open();
  await preview.press('New order');
  await preview.press('Add item');
  await preview.findRow('Bud vase').click();
  await preview.enterText('Quantity of Bud vase', '0');
  await preview.enterText('Shipping', '-5');

  await preview.press('Save');

  await expect(page.getByLabel('Quantity of Bud vase')).toBeFocused();
});

test('opening a sheet removes the toast that would cover it', async ({ preview }) => {
  await preview.open();
  await preview.findRow('Pet portrait, A4').click();
  await preview.press('Status: In Progress');
  await preview.press('Received', 'radio');
  const toast = preview.findText('Moved to Received');
  await expect(toast).toBeVisible();

  await preview.press('More');

  await expect(preview.find('button', 'Delete order')).toBeVisible();
  expect(await toast.isVisible()).toBe(false);
});

test('a search starts at its first result after the list was scrolled', async ({
  preview,
  page,
}) => {
  await preview.open();
  await preview.findRow('Pet portrait, A4').hover();
  await page.mouse.wheel(0, 2000);
  await expect(preview.find('heading', 'Overdue')).not.toBeInViewport();

  await preview.enterText('Search orders', 'a');

  await expect(preview.findRow('Pet portrait, A4')).toBeInViewport();
});
