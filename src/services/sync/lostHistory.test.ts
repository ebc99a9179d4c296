/** A record that is created again in the cloud need not descend from the version that was there. */
import { updateOrder } from '../../../test/helpers/records';
import {
  createPairWithOrder,
  goOffline,
  goOnline,
  listAllReplacedVersions,
  readOrderTitle,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';

/** The phone's edit, `Synced`, is in the cloud. The tablet is offline with a later edit. */
async function createUnseenEdit() {
  const pair = await createPairWithOrder();
  const { phone, tablet, orderId } = pair;
  await goOffline(tablet);
  await updateOrder(phone, orderId, { title: 'Synced' });
  await syncDevices(phone);
  tablet.clock.advanceBy(60_000);
  await updateOrder(tablet, orderId, { title: 'Newer' });
  await tablet.engine.waitUntilIdle();
  return pair;
}

describe.each([
  ['the maker removes the iCloud data', (account) => account.removeZones('userDeletedZone')],
  ['the encryption keys are reset', (account) => account.removeZones('encryptedDataReset')],
  ['the record is deleted', (account, name) => account.deleteRecord(name)],
  ['the record is made invalid', (account, name) => account.writeRecord(name, 'not JSON')],
])('when %s and another device uploads a newer edit', (_name, loseRecord) => {
  async function createRefilledCloud() {
    const pair = await createUnseenEdit();
    loseRecord(pair.account, `orders.${pair.orderId}`);
    await goOnline(pair.tablet);
    await pair.tablet.engine.confirmUpload();
    return pair;
  }

  test('the newer edit wins', async () => {
    const { phone, orderId } = await createRefilledCloud();

    await syncDevices(phone);

    expect(await readOrderTitle(phone, orderId)).toBe('Newer');
  });

  test('the synced edit is kept', async () => {
    const { phone } = await createRefilledCloud();

    await syncDevices(phone);

    expect(await listAllReplacedVersions(phone)).toMatchObject([{ name: 'Synced' }]);
  });

  test('the synced edit is kept although the record has been edited again', async () => {
    const { phone, tablet, orderId } = await createRefilledCloud();
    await updateOrder(tablet, orderId, { title: 'Newest' });

    await syncDevices(tablet, phone);

    expect(await listAllReplacedVersions(phone)).toMatchObject([{ name: 'Synced' }]);
  });
});

test('a device that confirms its upload after another has refilled the cloud keeps its edit', async () => {
  const { account, phone, tablet } = await createUnseenEdit();
  account.removeZones();
  await syncDevices(phone);
  await goOnline(tablet);
  await tablet.engine.confirmUpload();

  await phone.engine.confirmUpload();

  expect(await listAllReplacedVersions(phone)).toMatchObject([{ name: 'Synced' }]);
});

test('an edit that is synced and removed between another device’s pull and push is kept', async () => {
  const { account, phone, tablet, orderId } = await createPairWithOrder();
  runDuringRequest(tablet, 'push', async () => {
    await updateOrder(phone, orderId, { title: 'Synced' });
    await syncDevices(phone);
    account.removeZones();
    account.createZones();
  });
  tablet.clock.advanceBy(60_000);
  await updateOrder(tablet, orderId, { title: 'Newer' });

  await syncDevices(tablet, phone);

  expect(await listAllReplacedVersions(phone)).toMatchObject([{ name: 'Synced' }]);
});

test('an edit that follows a refill replaces no version', async () => {
  const { account, phone, tablet, orderId } = await createPairWithOrder();
  account.removeZones('encryptedDataReset');
  await syncDevices(tablet, phone);

  await updateOrder(tablet, orderId, { title: 'Edited' });
  await syncDevices(tablet, phone);

  expect(await listAllReplacedVersions(phone)).toEqual([]);
});
