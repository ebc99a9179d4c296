import { screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../fakes/fakeFilePicker';
import { answerDialog, chooseOption, launchApp, openTab, pressControl } from '../helpers/app';
import { createOrder } from '../helpers/records';
import { findButton, openSettingsRow } from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

test('an export restores a deleted order, with all totals identical', async () => {
  const context = await createTestContext();
  const { fileStorage, filePicker, sharing } = context;
  for (const quantity of [1, 2, 3, 4, 5]) {
    const items = [{ quantity, unitPrice: 1000 }, { unitPrice: 225 }];
    const title = `Order ${quantity}`;
    await createOrder(context, { title, items, shippingFee: 500, discount: 100 });
  }
  await launchApp(context);

  await openSettingsRow(/^Backup and restore/);
  await pressControl(/^Export CSV backup/);
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));

  await openTab('Orders');
  await pressControl(/^Order 3/);
  await pressControl('More');
  await pressControl('Delete order');
  await answerDialog(context, 'Delete');
  await screen.findByLabelText('All, 4');

  const zipBytes = fileStorage.readFile(sharing.sharedFiles[0].uri);
  filePicker.nextFiles = [createPickedFile('backup.zip', zipBytes)];
  await openTab('Settings');
  await pressControl(/^Restore from a backup/);
  await pressControl('Choose backup');
  await chooseOption(/^Replace/);
  await pressControl('Restore backup');
  await screen.findByText('Backup restored');
  await pressControl('Done');
  await openTab('Orders');

  expect(await screen.findByLabelText('All, 5')).toBeOnTheScreen();
  expect(await findButton(/^Order 1.*\$16\.25/)).toBeOnTheScreen();
  expect(await findButton(/^Order 2.*\$26\.25/)).toBeOnTheScreen();
  expect(await findButton(/^Order 3.*\$36\.25/)).toBeOnTheScreen();
  expect(await findButton(/^Order 4.*\$46\.25/)).toBeOnTheScreen();
  expect(await findButton(/^Order 5.*\$56\.25/)).toBeOnTheScreen();
});
