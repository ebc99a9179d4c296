import { setTier } from '../../../test/helpers/entitlement';
import { createOrder, readOrderInput, updateOrder } from '../../../test/helpers/records';
import { createCustomReminder, listReminderTimes } from '../../../test/helpers/reminders';
import {
  addPhoto,
  createPairWithOrder,
  eraseOrder,
  goOffline,
  goOnline,
  listAllReplacedVersions,
  readOrderTitle,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { parseLocalTime } from '../../../test/helpers/testContext';
import { countReplacedVersions } from '../../database/queries/replacedVersions';
import { runWrite } from '../../database/write/runWrite';
import { DAY_MS } from '../../domain/dates';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';
import { FREE_ORDER_LIMIT } from '../entitlement/orderLimit';
import { savePhotoCaption } from '../photos/photoRows';
import { deleteRecord } from '../trash/deleteRecord';
import { restoreReplacedVersion } from './replacedVersions';

function editTitle(device, orderId, title) {
  return updateOrder(device, orderId, { title });
}

async function editItemName(device, orderId, name) {
  const [item] = (await readOrderInput(device, orderId)).items;
  await updateOrder(device, orderId, { items: [{ ...item, name }] });
}

/** The phone's edit, `Lost`, loses to the tablet's, `Won`. */
async function createReplacedVersion(edit = editTitle) {
  const pair = await createPairWithOrder({ items: [{}] });
  const { phone, tablet, orderId } = pair;
  await goOffline(phone);
  await edit(phone, orderId, 'Lost');
  tablet.clock.advanceBy(60_000);
  await edit(tablet, orderId, 'Won');
  await goOnline(tablet, phone);
  const [version] = await listAllReplacedVersions(phone);
  return { ...pair, version };
}

test('restoring a version makes it current on every device', async () => {
  const { phone, tablet, orderId, version } = await createReplacedVersion();

  await restoreReplacedVersion(phone, version.id);
  await syncDevices(phone, tablet);

  expect(await readOrderTitle(tablet, orderId)).toBe('Lost');
});

test('restoring a version lists the one that it displaced', async () => {
  const { phone, version } = await createReplacedVersion();

  await restoreReplacedVersion(phone, version.id);

  expect(await listAllReplacedVersions(phone)).toMatchObject([{ name: 'Won' }]);
});

test('restoring a version twice restores it once', async () => {
  const { phone, orderId, version } = await createReplacedVersion();

  await restoreReplacedVersion(phone, version.id);
  await restoreReplacedVersion(phone, version.id);

  expect(await readOrderTitle(phone, orderId)).toBe('Lost');
});

test('restoring an order that has a deadline schedules its default reminder', async () => {
  const deadline = parseLocalTime('2026-10-20T17:00');
  const { phone, orderId, version } = await createReplacedVersion((device, id, title) =>
    updateOrder(device, id, { title, deadline: title === 'Lost' ? deadline : null }),
  );

  await restoreReplacedVersion(phone, version.id);

  expect(await listReminderTimes(phone, orderId)).toEqual(['2026-10-19T09:00']);
});

test('a reminder that is restored to a finished order is cancelled', async () => {
  const { phone, tablet, orderId } = await createPairWithOrder();
  await setTier(phone, 'pro');
  const id = await createCustomReminder(phone, '2026-10-20T10:00', { orderId });
  await syncDevices(phone, tablet);
  await goOffline(phone);
  await runWrite(phone, (writer) => writer.updateRows('reminders', [id], { title: 'Lost' }));
  tablet.clock.advanceBy(60_000);
  await updateOrder(tablet, orderId, { statusId: SHIPPED_STATUS_ID });
  await goOnline(tablet, phone);
  const [version] = await listAllReplacedVersions(phone);

  await restoreReplacedVersion(phone, version.id);

  expect(await listReminderTimes(phone, orderId)).toEqual([]);
});

test('a replaced line is listed with its order’s title', async () => {
  const { version } = await createReplacedVersion(editItemName);

  expect(version).toMatchObject({ tableName: 'orderItems', name: 'Lost', orderTitle: 'Mug set' });
});

test('restoring a deleted order respects the free limit', async () => {
  const { phone, orderId, version } = await createReplacedVersion();
  await deleteRecord(phone, { tableName: 'orders', id: orderId });
  for (let count = 0; count < FREE_ORDER_LIMIT; count += 1) await createOrder(phone);

  const restore = restoreReplacedVersion(phone, version.id);

  await expect(restore).rejects.toMatchObject({ code: 'orderLimitReached' });
});

test.each([
  [29, 1],
  [30, 0],
])('after %i days the list holds %i versions', async (dayCount, expectedCount) => {
  const { phone } = await createReplacedVersion();

  phone.clock.advanceBy(dayCount * DAY_MS);

  expect(await countReplacedVersions(phone.database, phone.clock.now())).toBe(expectedCount);
});

test('an expired version is erased by the next sync', async () => {
  const { phone } = await createReplacedVersion();
  phone.clock.advanceBy(30 * DAY_MS);

  await syncDevices(phone);

  expect(await phone.database.selectFrom('replacedVersions').selectAll().execute()).toEqual([]);
});

test('erasing a record erases its replaced versions', async () => {
  const { phone, orderId } = await createReplacedVersion();

  await eraseOrder(phone, orderId);

  expect(await listAllReplacedVersions(phone)).toEqual([]);
});

describe('a caption that loses to its photo’s purge', () => {
  async function createLostCaption() {
    const { phone, tablet, orderId } = await createPairWithOrder();
    const photoId = await addPhoto(phone, 'order', orderId);
    await syncDevices(phone, tablet);
    await goOffline(phone);
    await savePhotoCaption(phone, photoId, 'Glaze recipe');
    await eraseOrder(tablet, orderId);
    await goOnline(tablet, phone);
    return phone;
  }

  test('is kept', async () => {
    const phone = await createLostCaption();

    expect(await listAllReplacedVersions(phone)).toMatchObject([{ name: 'Glaze recipe' }]);
  });

  test('cannot be restored, because the file is gone', async () => {
    const phone = await createLostCaption();
    const [version] = await listAllReplacedVersions(phone);

    const restore = restoreReplacedVersion(phone, version.id);

    await expect(restore).rejects.toMatchObject({ code: 'recordErased' });
  });
});
