import { screen, waitFor } from '@testing-library/react-native';

import { FakeCloudAccount } from '../fakes/fakeCloudAccount';
import { enterText, launchApp, openTab, pressControl, runAndRender } from '../helpers/app';
import { findButton, listImageUris } from '../helpers/screenActions';
import { createTestContext } from '../helpers/testContext';

async function launchDevice(account, errorCode = null) {
  const device = await createTestContext();
  Object.assign(device.cloudStore, { account, errorCode });
  await launchApp(device);
  await openTab('Products');
  return device;
}

async function createProductWithPhoto() {
  await pressControl('New product');
  await enterText('Name', 'Moss vase');
  await pressControl('Add photo');
  await pressControl('Take photo');
  await findButton('Photo 1');
  await pressControl('Save');
  await findButton(/^Moss vase/);
}

async function readDisplayedPhotos({ fileStorage }) {
  return listImageUris(await findButton('Photo 1')).map((uri) => fileStorage.readFile(uri));
}

test('in airplane mode, a product saves and its photo displays', async () => {
  const phone = await launchDevice(new FakeCloudAccount(), 'networkUnavailable');

  await createProductWithPhoto();
  await pressControl(/^Moss vase/);

  expect(await readDisplayedPhotos(phone)).toEqual([phone.photoSource.jpegBytes]);
});

test('after reconnecting, the product and its photo appear on a second device', async () => {
  const account = new FakeCloudAccount();
  const phone = await launchDevice(account, 'networkUnavailable');
  await createProductWithPhoto();
  await openTab('Settings');
  await screen.findByText(/^Offline/);

  phone.cloudStore.errorCode = null;
  await runAndRender(() => phone.networkMonitor.reconnect());
  await screen.findByText(/^Up to date/);
  const tablet = await launchDevice(account);
  await pressControl(/^Moss vase/);

  await waitFor(async () =>
    expect(await readDisplayedPhotos(tablet)).toEqual([phone.photoSource.jpegBytes]),
  );
});
