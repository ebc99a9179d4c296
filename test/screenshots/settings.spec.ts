import { CLOUD_SCENARIOS } from '../fakes/cloudScenarios';
import { defineTour } from './tour';

const SETTINGS_SCREENS = [
  ['reminders', 'reminders.title'],
  ['sender', 'settings.sender.title'],
  ['currencies', 'settings.currency.title'],
  ['recently-deleted', 'trash.title'],
  ['about', 'settings.about.title'],
] as const;

for (const [name, key] of SETTINGS_SCREENS) {
  defineTour(name, async ({ preview, t, open, capture, pressRow }) => {
    await open();
    await preview.openTab(t('settings.title'));
    await pressRow(t(key));
    await capture(name);
  });
}

defineTour('custom reminder', async ({ preview, t, open, capture, pressRow }) => {
  await open('notifications=denied');
  await preview.openTab(t('settings.title'));
  await pressRow(t('reminders.title'));
  await capture('reminders-notifications-off');
  await preview.press(t('reminders.newCustom'));
  await capture('reminder-form-custom');
});

defineTour('statuses', async ({ preview, t, language, open, capture, pressRow }) => {
  await open();
  await preview.openTab(t('settings.title'));
  await capture('settings');
  await pressRow(t('statuses.title'));
  await capture('statuses');
  await preview.press(t('statuses.reorder'));
  await capture('statuses-reorder');
  await pressRow(t('statuses.countsAsSales'));
  await capture('status-form');
  await preview.enterText(t('statuses.name'), language === 'ja' ? '発送済み' : 'Shipped');
  await preview.press(t('common.save'));
  await capture('status-form-duplicate');
  await preview.press(t('statuses.delete'));
  await capture('status-delete');
});

defineTour('upgrade', async ({ preview, t, open, capture, pressRow }) => {
  await open('tier=free');
  await preview.press(t('orders.new'));
  await capture('upgrade');
  await preview.press(t('upgrade.restore'));
  await capture('upgrade-nothingToRestore');
  await preview.press(/9\.99|1,500/);
  await capture('upgrade-purchased');
  await preview.press(t('common.cancel'));
  await preview.openTab(t('settings.title'));
  await pressRow(t('upgrade.pro'));
  await capture('upgrade-alreadyPro');
});

for (const store of ['loading', 'unreachable', 'cancelled', 'refused', 'deferred']) {
  defineTour(`store ${store}`, async ({ preview, t, open, capture, pressRow }) => {
    await open(`data=empty&store=${store}`);
    await preview.openTab(t('settings.title'));
    await pressRow(t('upgrade.upgradeOrRestore'));
    if (store !== 'loading' && store !== 'unreachable') await preview.press(/9\.99|1,500/);
    await capture(`upgrade-${store}`);
  });
}

for (const cloud of [...Object.keys(CLOUD_SCENARIOS), 'conflict']) {
  defineTour(`cloud ${cloud}`, async ({ preview, t, open, capture, pressRow }) => {
    await open(`cloud=${cloud}`);
    await preview.openTab(t('settings.title'));
    await pressRow(t('sync.title'));
    if (cloud === 'conflict') await pressRow(t('sync.replaced.title'));
    await capture(`sync-${cloud}`);
  });
}
