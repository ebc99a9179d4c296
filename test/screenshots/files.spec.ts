import { globSync } from 'node:fs';

import { defineTour } from './tour';

const SPREADSHEET = [
  'Date,Customer,Item,Qty,Price',
  '03/04/2026,Zoë Adler,Bud vase,2,28',
  '05/04/2026,Sam Ito,Linen apron,one,52',
  '06/04/2026,Sam Ito,Card set,3,14',
].join('\n');

defineTour('backup and restore', async ({ preview, t, open, capture, pressRow }) => {
  await open();
  await preview.openTab(t('settings.title'));
  await pressRow(t('backup.title'));
  await capture('backup');
  const download = preview.page.waitForEvent('download');
  await pressRow(t('backup.export'));
  const backupPath = await (await download).path();
  await pressRow(t('backup.restoreDescription'));
  await capture('restore');
  await preview.chooseFiles(
    t('backup.chooseFiles'),
    globSync('test/fixtures/csvBackup/order*.csv'),
  );
  await capture('restore-refused');
  await preview.press(t('backup.chooseAnother'));
  await preview.chooseFiles(t('backup.chooseFiles'), backupPath);
  await preview.find('button', t('backup.restoreNow')).waitFor();
  await capture('restore-preview');
  await preview.press(t('backup.restoreNow'));
  await preview.find('button', t('common.done')).waitFor();
  await capture('restore-done');
});

defineTour('marketplace import', async ({ preview, t, open, capture, pressRow }) => {
  await open('data=empty');
  await preview.press(t('dataImport.fromMarketplace'));
  await capture('import-sources');
  await pressRow('Etsy');
  await capture('import-instructions');
  await preview.chooseFiles(
    t('dataImport.chooseFile'),
    'test/fixtures/csvImport/etsy-order-items.csv',
  );
  await capture('import-preview');
});

defineTour('spreadsheet import', async ({ preview, t, open, capture, pressRow }) => {
  await open();
  await preview.openTab(t('settings.title'));
  await pressRow(t('dataImport.fromMarketplace'));
  await pressRow(t('importSources.spreadsheet.name'));
  const file = {
    name: 'sales.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(SPREADSHEET, 'latin1'),
  };
  await preview.chooseFiles(t('dataImport.chooseFile'), file);
  await capture('import-encoding');
  await pressRow('Windows-1252');
  await capture('import-mapping');
  await preview.press(t('dataImport.preview'));
  await capture('import-date-order');
  await pressRow('2026');
  await capture('import-rejected-rows');
  await preview.press(t('dataImport.import.orders', { count: 2 }));
  await capture('import-done');
});
