import { expect } from '@playwright/test';

import { test } from './preview';

test('a product, a customer and a shipped order entered on a first launch survive a reload', async ({
  preview,
  page,
}) => {
  await preview.open('data=empty');

  await preview.openTab('Products');
  await preview.press('Add product');
  await preview.enterText('Name', 'Stoneware mug');
  await preview.enterText('Price', '34');
  await preview.press('Save');

  await preview.openTab('Customers');
  await preview.press('Add customer');
  await preview.enterText('Name', 'Sakura Crafts');
  await preview.enterText('Street address', '48 Alder Lane');
  await preview.press('Save');

  await preview.openTab('Orders');
  await preview.press('Add order');
  await preview.enterText('Title', 'Wedding mug set');
  await preview.press(/^Customer\b/);
  await preview.press(/Sakura Crafts/);
  await preview.press('Add item');
  await preview.press(/Stoneware mug/);
  await preview.enterText('Quantity of Stoneware mug', '6');
  await preview.enterText('Shipping', '12.50');
  await preview.press('Save');

  await preview.press(/Wedding mug set/);
  await preview.press('Status: Received');
  await preview.press('Shipped', 'radio');
  await expect(preview.find('button', 'Status: Shipped')).toBeVisible();

  await page.reload();
  await preview.enterText('Search orders', 'no such order');
  await expect(preview.findText('No results')).toBeVisible();
  await preview.enterText('Search orders', 'sakura');
  await expect(preview.find('button', /Wedding mug set/)).toContainText(
    /\$216\.50.*Sakura Crafts.*Shipped/,
  );
  await preview.openTab('Customers');
  await expect(preview.find('button', /Sakura Crafts/)).toContainText('1 order');
  await preview.openTab('Products');
  await expect(preview.find('button', /Stoneware mug/)).toContainText('$34.00');
});
