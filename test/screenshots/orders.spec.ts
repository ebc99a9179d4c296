import { defineTour } from './tour';

defineTour('order list', async ({ preview, t, open, capture, pressRow }) => {
  await open();
  await capture('orders');
  await preview.enterText(t('orders.search'), 'zzz');
  await capture('orders-no-results');
  await preview.press(t('common.clearSearch'));
  await pressRow(t('orders.sortBy'));
  await capture('orders-sort');
  await preview.press(t('orders.sorts.total'), 'radio');
  await preview.press(t('orders.moreActions'));
  await capture('orders-menu');
  await preview.press(t('orders.select'));
  await preview.page.getByRole('checkbox').nth(0).click();
  await preview.page.getByRole('checkbox').nth(1).click();
  await capture('orders-selection');
  await preview.press(t('documents.packingSlips'));
  await capture('documents-packing-slips');
});

defineTour('order swipe', async ({ preview, shop, open, capture }) => {
  await open();
  const row = preview.findRow(shop.orders.portrait.title);
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await preview.page.mouse.down();
  await preview.page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 8 });
  await capture('orders-swipe');
});

defineTour('an order with only a title', async ({ preview, t, open, capture, pressRow }) => {
  await open('data=empty');
  await preview.press(t('orders.new'));
  await preview.enterText(t('orders.fields.title'), 'Mug');
  await preview.press(t('common.save'));
  await preview.press(t('orders.moreActions'));
  await preview.press(t('orders.openItems.title'));
  await capture('empty-open-items');
  await preview.openTab(t('orders.title'));
  await preview.press(t('orders.moreActions'));
  await preview.press(t('payments.balanceDue'));
  await capture('empty-balance-due');
  await preview.openTab(t('orders.title'));
  await pressRow('Mug');
  await capture('order-minimal');
  await preview.press(t('documents.title'));
  await preview.press(t('documents.kinds.receipt'), 'tab');
  await capture('document-unpaid');
});

for (const [name, key] of [
  ['open-items', 'orders.openItems.title'],
  ['balance-due', 'payments.balanceDue'],
] as const) {
  defineTour(name, async ({ preview, t, open, capture }) => {
    await open();
    await preview.press(t('orders.moreActions'));
    await preview.press(t(key));
    await capture(name);
  });
}

defineTour('calendar', async ({ preview, t, open, capture }) => {
  await open();
  await preview.press(t('calendar.title'));
  await capture('calendar');
});

defineTour(
  'order detail',
  async ({ preview, t, shop, open, capture, captureBothEnds, pressRow }) => {
    await open();
    await pressRow(shop.orders.mugSet.title);
    await captureBothEnds('order');
    await preview.press(t('payments.record'));
    await capture('payment-form');
    await preview.press(t('common.cancel'));
    await preview.press(t('reminders.add'));
    await capture('reminder-form');
    await preview.press(t('common.cancel'));
    await preview.press(t('photos.photoNumber', { number: 1 }));
    await capture('photo-viewer');
    await preview.press(t('photos.addCaption'));
    await capture('photo-caption');
    await preview.page
      .getByRole('dialog')
      .getByRole('button', { name: t('common.close') })
      .click();
    await preview.press(t('common.close'));
    await pressRow(`${t('orders.fields.status')}:`);
    await capture('order-status');
    await preview.page.getByRole('radio').nth(2).click();
    await capture('order-shipped');
    await preview.press(t('common.more'));
    await preview.press(t('orders.delete'));
    await capture('order-delete');
    await preview.answerDialog(t('common.delete'));
    await capture('order-deleted');
  },
);

defineTour('order form', async ({ preview, t, shop, open, capture, captureBothEnds, pressRow }) => {
  await open();
  await preview.press(t('orders.new'));
  await capture('order-form-new');
  await pressRow(t('common.choose'));
  await capture('order-form-customers');
  await preview.press(t('common.close'));
  await preview.press(t('orders.addItem'));
  await capture('order-form-products');
  await preview.press(t('orders.customItem'));
  await preview.enterText(t('orders.fields.shippingFee'), '1.2.3');
  await preview.press(t('common.save'));
  await capture('order-form-errors');
  await preview.press(t('common.cancel'));
  await preview.answerDialog(t('common.discard'));
  await pressRow(shop.orders.mugSet.title);
  await preview.press(t('common.edit'));
  await captureBothEnds('order-form');
});

defineTour('printing', async ({ preview, t, shop, open, capture, captureBothEnds, pressRow }) => {
  await open();
  await pressRow(shop.orders.mugSet.title);
  await preview.press(t('labels.printAddress'));
  await capture('label-single');
  await preview.press(t('common.close'));
  await preview.press(t('documents.title'));
  for (const kind of ['packingSlip', 'invoice', 'receipt'] as const) {
    await preview.press(t(`documents.kinds.${kind}`), 'tab');
    await capture(`document-${kind}`);
  }
  await preview.press(t('common.close'));
  await preview.openTab(t('customers.title'));
  await preview.press(t('customers.select'));
  for (const index of [0, 1, 2]) await preview.page.getByRole('checkbox').nth(index).click();
  await capture('customers-selection');
  await preview.press(t('labels.title'));
  await pressRow(`${t('labels.labelNumber', { number: 3 })}:`);
  await captureBothEnds('label-sheet');
  await pressRow(t('labels.layout'));
  await capture('label-layouts');
});

defineTour('sales', async ({ preview, t, open, capture, captureBothEnds, pressRow }) => {
  await open();
  await preview.openTab(t('sales.title'));
  await captureBothEnds('sales-year');
  await preview.press(t('sales.month'), 'tab');
  await capture('sales-month');
  await pressRow(t('common.orderCount', { count: 2 }));
  await capture('sales-day');
});
