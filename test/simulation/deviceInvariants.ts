/** What must hold on each device once every device has synced. */
import assert from 'node:assert/strict';

import { listOrderReminders } from '../../src/database/queries/reminders';
import { listAllStatuses, listStatuses } from '../../src/database/queries/statuses';
import type { Order, Photo } from '../../src/domain/entities';
import { calculateDefaultFireAt, isUpcoming } from '../../src/domain/reminders';
import { CloudError } from '../../src/platform/cloudStore';
import { isOrderOpen } from '../../src/services/reminders/orderReminders';
import { getSettings } from '../../src/services/settings/settings';
import { listRows } from '../helpers/csvFiles';
import type { SyncDevice } from '../helpers/syncDevices';
import type { EditHistory } from './editHistory';

export async function assertDeviceInvariants(device: SyncDevice, history: EditHistory) {
  const { kind, pendingCount, quarantinedCount } = device.engine.getState();
  assert.deepEqual(
    { kind, pendingCount, quarantinedCount },
    { kind: 'upToDate', pendingCount: 0, quarantinedCount: 0 },
  );
  assert.ifError(device.errorLog.errors.find((error) => !(error instanceof CloudError)));
  assert.notEqual((await listStatuses(device.database)).length, 0, 'no status is live');
  await assertPhotoFilesExist(device);
  await assertRemindersMatchOrders(device, history);
}

async function assertPhotoFilesExist(device: SyncDevice) {
  for (const { id, filePath } of (await listRows(device, 'photos')) as Photo[]) {
    const content = new TextDecoder().decode(device.fileStorage.files.get(filePath));
    assert.equal(content, id, `the file of photo ${id} is missing or wrong`);
  }
}

/** An order that was purged, or restored from a backup or as finished, may have no reminder. */
async function assertRemindersMatchOrders(device: SyncDevice, history: EditHistory) {
  const { database, clock } = device;
  const statuses = await listAllStatuses(database);
  const { defaultReminderDays } = await getSettings(device);
  for (const order of (await listRows(device, 'orders')) as Order[]) {
    const { id, restoredAt } = order;
    if (restoredAt !== null || history.purgedIds.has(id) || history.finishedRestoreIds.has(id)) {
      continue;
    }
    const reminders = await listOrderReminders(database, id);
    const times = reminders
      .filter((reminder) => isUpcoming(reminder, clock.now()))
      .map((reminder) => reminder.fireAt);
    const expectedTimes =
      order.deadline !== null && isOrderOpen(order, statuses)
        ? [calculateDefaultFireAt(order.deadline, defaultReminderDays)]
        : [];
    assert.deepEqual(times, expectedTimes, `order ${id} has reminders at [${times}]`);
  }
}
