import { defineTour } from './tour';

defineTour('customers', async ({ preview, t, shop, open, capture, captureBothEnds, pressRow }) => {
  const { name } = Object.values(shop.namedCustomers)[0];
  await open();
  await preview.openTab(t('customers.title'));
  await capture('customers');
  await preview.enterText(t('customers.search'), name);
  await pressRow(name);
  await captureBothEnds('customer');
  await preview.press(t('common.edit'));
  await preview.enterText(t('customers.fields.email'), 'not an address');
  await preview.press(t('common.save'));
  await captureBothEnds('customer-form');
  await pressRow(t('customers.fields.country'));
  await capture('countries');
});

defineTour('a customer without an address', async ({ preview, t, open, capture, pressRow }) => {
  await open('data=empty');
  await preview.openTab(t('customers.title'));
  await preview.press(t('customers.new'));
  await preview.enterText(t('customers.fields.name'), 'Sam Ito');
  await preview.press(t('common.save'));
  await preview.press(t('customers.select'));
  await preview.page.getByRole('checkbox').click();
  await preview.press(t('labels.title'));
  await capture('label-no-address');
  await preview.press(t('common.close'));
  await preview.press(t('common.done'));
  await pressRow('Sam Ito');
  await capture('customer-no-address');
});

defineTour('products', async ({ preview, t, shop, open, capture, captureBothEnds, pressRow }) => {
  await open();
  await preview.openTab(t('products.title'));
  await capture('products');
  await preview.press(t('products.new'));
  await captureBothEnds('product-form');
  await preview.press(t('photos.add'));
  await preview.chooseFiles(t('photos.chooseFromLibrary'), 'assets/icon.png');
  await preview.press(t('photos.photoNumber', { number: 1 }));
  await capture('product-form-photo');
  await preview.press(t('common.remove'));
  await preview.press(t('common.cancel'));
  await pressRow(shop.products.mug.name);
  await capture('product');
});

defineTour('first launch', async ({ preview, t, open, capture }) => {
  await open('data=empty');
  for (const tab of ['orders', 'customers', 'products', 'sales', 'settings'] as const) {
    await preview.openTab(t(`${tab}.title`));
    await capture(`empty-${tab}`);
  }
});

defineTour(
  'long names and large amounts',
  async ({ preview, t, open, capture, captureBothEnds }) => {
    await open('data=extreme');
    for (const tab of ['orders', 'customers', 'products'] as const) {
      await preview.openTab(t(`${tab}.title`));
      await capture(`extreme-${tab}`);
      await preview.press(/.{90}/);
      await captureBothEnds(`extreme-${tab}-detail`);
      await preview.press(t('common.edit'));
      await capture(`extreme-${tab}-form`);
      await preview.press(t('common.cancel'));
    }
    await preview.openTab(t('sales.title'));
    await capture('extreme-sales');
  },
);

for (const problem of ['permissionDenied', 'noCamera', 'unreadable', 'storageFull', 'adding']) {
  defineTour(`photo problem ${problem}`, async ({ preview, t, shop, open, capture, pressRow }) => {
    await open(`photos=${problem}`);
    await pressRow(shop.orders.portrait.title);
    await preview.press(t('photos.add'));
    await preview.press(t('photos.takePhoto'));
    await preview.page
      .getByRole(problem === 'adding' ? 'status' : 'alert')
      .scrollIntoViewIfNeeded();
    await capture(`photos-${problem}`);
  });
}

defineTour('photo not downloaded', async ({ preview, t, shop, open, capture, pressRow }) => {
  await open('photos=notDownloaded&notifications=denied');
  await pressRow(shop.orders.mugSet.title);
  await preview.find('button', t('photos.add')).scrollIntoViewIfNeeded();
  await capture('order-notifications-off');
  await preview.press(t('photos.photoNumber', { number: 1 }));
  await capture('photos-notDownloaded');
});

for (const failure of ['newer', 'unreadable', 'failingReads']) {
  defineTour(`database ${failure}`, async ({ open, capture }) => {
    await open(`data=empty&database=${failure}`);
    await capture(`database-${failure}`);
  });
}

defineTour('a record deleted meanwhile', async ({ preview, t, shop, open, capture, pressRow }) => {
  await open();
  await pressRow(shop.orders.mugSet.title);
  await preview.openTab(t('products.title'));
  await pressRow(shop.products.mug.name);
  await pressRow(t('products.orders'));
  await pressRow(shop.orders.mugSet.title);
  await preview.press(t('common.more'));
  await preview.press(t('orders.delete'));
  await preview.answerDialog(t('common.delete'));
  await preview.openTab(t('orders.title'));
  await capture('order-deleted-meanwhile');
});

defineTour('failed save', async ({ preview, t, open, capture }) => {
  await open('data=empty&database=full');
  await preview.press(t('orders.new'));
  await preview.enterText(t('orders.fields.title'), 'Mug');
  await preview.press(t('common.save'));
  await capture('database-full');
});
