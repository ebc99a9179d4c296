import { setTier } from '../../../test/helpers/entitlement';
import { buildStatusInput, createStatus, updateOrder } from '../../../test/helpers/records';
import { createOrderReminder, listReminderTimes } from '../../../test/helpers/reminders';
import {
  createOnlineDevice,
  createPairWithOrder,
  goOffline,
  goOnline,
  listAllReplacedVersions,
  recordRequests,
  runDuringRequest,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { parseLocalTime } from '../../../test/helpers/testContext';
import { runWrite } from '../../database/write/runWrite';
import { getDefaultReminderId } from '../../domain/reminders';
import { IN_PROGRESS_STATUS_ID, SHIPPED_STATUS_ID } from '../../domain/statuses';
import { changeOrderStatus } from '../orders/changeOrderStatus';
import { removeReminder } from '../reminders/saveReminder';
import { saveStatus } from '../statuses/saveStatus';

const DEADLINE = parseLocalTime('2026-10-20T17:00');

const EDITS = {
  notes: { notes: 'Gift wrap' },
  shipment: { statusId: SHIPPED_STATUS_ID },
  laterDeadline: { deadline: parseLocalTime('2026-10-30T17:00') },
  earlierDeadline: { deadline: parseLocalTime('2026-10-18T17:00') },
  noDeadline: { deadline: null },
};

/** Both devices are offline, and the winner's clock is a minute ahead of the loser's. */
async function createOfflinePair(deadline = DEADLINE) {
  const {
    account,
    phone: loser,
    tablet: winner,
    orderId,
  } = await createPairWithOrder({ deadline });
  await goOffline(loser, winner);
  loser.clock.advanceBy(60_000);
  winner.clock.advanceBy(120_000);
  return { account, loser, winner, orderId };
}

/** From now on, each pull delivers the order on a later page than its reminders. */
function deliverOrderLast(account, orderId) {
  const { name, payload } = account.records.get(`orders.${orderId}`);
  account.writeRecord(name, payload);
  account.pageSize = 1;
}

/** Each lets `second` discover the conflict with the edit of `first`. */
const DELIVERIES = {
  async 'on one page'({ first, second }) {
    await goOnline(first, second);
  },
  async 'on a page before its reminder'({ account, first, second }) {
    account.pageSize = 1;
    await goOnline(first, second);
  },
  async 'on a page after its reminder'({ account, first, second, orderId }) {
    await goOnline(first);
    deliverOrderLast(account, orderId);
    await goOnline(second);
  },
  async 'in the response to a push'({ first, second }) {
    runDuringRequest(second, 'push', () => goOnline(first));
    await goOnline(second);
  },
  async 'a sync before its reminder'({ first, second }) {
    runDuringRequest(first, 'push', () => goOnline(second), 2);
    await goOnline(first, second);
  },
};

describe.each(Object.entries(DELIVERIES))(
  'a conflicting order that arrives %s',
  (_name, deliver) => {
    describe.each([
      ['loser', 'winner'],
      ['winner', 'loser'],
    ])('from the %s', (first, second) => {
      test.each([
        ['shipment', 'notes', DEADLINE, ['2026-10-19T09:00']],
        ['laterDeadline', 'notes', DEADLINE, ['2026-10-19T09:00']],
        ['laterDeadline', 'earlierDeadline', DEADLINE, ['2026-10-17T09:00']],
        ['notes', 'laterDeadline', DEADLINE, ['2026-10-29T09:00']],
        ['laterDeadline', 'shipment', DEADLINE, []],
        ['noDeadline', 'notes', DEADLINE, ['2026-10-19T09:00']],
        ['laterDeadline', 'notes', null, []],
      ])('%s loses to %s (%#)', async (losingEdit, winningEdit, deadline, expectedTimes) => {
        const pair = await createOfflinePair(deadline);
        const { loser, winner, orderId } = pair;
        await updateOrder(loser, orderId, EDITS[losingEdit]);
        await updateOrder(winner, orderId, EDITS[winningEdit]);

        await deliver({ ...pair, first: pair[first], second: pair[second] });
        await syncDevices(pair[second], pair[first], pair[second]);

        expect(await listReminderTimes(loser, orderId)).toEqual(expectedTimes);
        expect(await listReminderTimes(winner, orderId)).toEqual(expectedTimes);
      });
    });
  },
);

test('a reminder does not follow an order that loses to an edit made between pages', async () => {
  const { account, loser, winner, orderId } = await createOfflinePair();
  await updateOrder(loser, orderId, EDITS.laterDeadline);
  await goOnline(loser);
  deliverOrderLast(account, orderId);
  runDuringRequest(winner, 'pull', () => updateOrder(winner, orderId, EDITS.notes), 2);

  await goOnline(winner);

  expect(await listReminderTimes(winner, orderId)).toEqual(['2026-10-19T09:00']);
});

test('a deadline that is moved before the reminder has arrived keeps the day offset', async () => {
  const { account, loser, winner, orderId } = await createOfflinePair();
  await updateOrder(loser, orderId, EDITS.laterDeadline);
  account.pageSize = 1;
  runDuringRequest(winner, 'pull', () => updateOrder(winner, orderId, EDITS.earlierDeadline), 2);

  await goOnline(loser, winner);

  expect(await listReminderTimes(winner, orderId)).toEqual(['2026-10-17T09:00']);
});

test.each([
  ['loser', 'winner'],
  ['winner', 'loser'],
])('a reminder follows a deadline moved elsewhere, with the %s first', async (first, second) => {
  const pair = await createOfflinePair();
  const { loser, winner, orderId } = pair;
  await setTier(loser, 'pro');
  await createOrderReminder(loser, orderId, '2026-10-17T12:00');
  await updateOrder(winner, orderId, EDITS.laterDeadline);

  await goOnline(pair[first], pair[second], pair[first]);

  expect(await listReminderTimes(loser, orderId)).toEqual(['2026-10-27T12:00', '2026-10-29T09:00']);
});

test.each([
  ['loser', 'winner'],
  ['winner', 'loser'],
])('a losing removal of the deadline cancels nothing, with the %s first', async (first, second) => {
  const pair = await createOfflinePair();
  const { loser, winner, orderId } = pair;
  await setTier(loser, 'pro');
  await createOrderReminder(loser, orderId, '2026-10-17T12:00');
  await goOnline(loser, winner);
  await goOffline(loser, winner);
  await updateOrder(loser, orderId, EDITS.noDeadline);
  await updateOrder(winner, orderId, EDITS.notes);

  await goOnline(pair[first], pair[second], pair[first]);

  expect(await listReminderTimes(loser, orderId)).toEqual(['2026-10-17T12:00', '2026-10-19T09:00']);
});

test('a synced removal of the deadline that loses after a refill cancels nothing', async () => {
  const { account, loser, winner, orderId } = await createOfflinePair();
  await updateOrder(loser, orderId, EDITS.noDeadline);
  await updateOrder(winner, orderId, EDITS.notes);
  await goOnline(loser);
  account.removeZones('encryptedDataReset');
  account.pageSize = 1;

  await goOnline(winner, loser);

  expect(await listReminderTimes(loser, orderId)).toEqual(['2026-10-19T09:00']);
});

test('a default reminder that a losing edit cancelled before its first push returns', async () => {
  const { loser, winner, orderId } = await createOfflinePair(null);
  await updateOrder(loser, orderId, { deadline: DEADLINE });
  loser.cloudStore.recordErrorCodes.set(`reminders.${getDefaultReminderId(orderId)}`, 'unknown');
  await goOnline(loser, winner);
  loser.cloudStore.recordErrorCodes.clear();
  await updateOrder(loser, orderId, EDITS.noDeadline);
  await changeOrderStatus(winner, [orderId], IN_PROGRESS_STATUS_ID);

  await syncDevices(winner, loser);

  expect(await listReminderTimes(loser, orderId)).toEqual(['2026-10-19T09:00']);
});

test('a default reminder returns although its cancellation is newer than the winner', async () => {
  const { loser, winner, orderId } = await createOfflinePair();
  await updateOrder(loser, orderId, EDITS.laterDeadline);
  await updateOrder(winner, orderId, EDITS.notes);
  loser.clock.advanceBy(120_000);
  await runWrite(loser, (writer) =>
    writer.updateRows('reminders', [getDefaultReminderId(orderId)], {
      state: 'cancelled',
      fireAt: writer.now,
    }),
  );

  await goOnline(loser, winner);

  expect(await listReminderTimes(winner, orderId)).toEqual(['2026-10-19T09:00']);
});

test('an edit under a slower clock does not reinstate a reminder without a deadline', async () => {
  const { loser, winner, orderId } = await createOfflinePair();
  await updateOrder(winner, orderId, EDITS.noDeadline);
  await goOnline(winner, loser);

  await updateOrder(loser, orderId, EDITS.notes);

  expect(await listReminderTimes(loser, orderId)).toEqual([]);
});

test('a reminder that was removed on the losing device stays removed', async () => {
  const { loser, winner, orderId } = await createOfflinePair();
  await updateOrder(loser, orderId, EDITS.laterDeadline);
  await removeReminder(loser, getDefaultReminderId(orderId));
  await updateOrder(winner, orderId, EDITS.notes);

  await goOnline(loser, winner);

  expect(await listReminderTimes(winner, orderId)).toEqual([]);
});

test('reminders return when marking their status finished loses a conflict', async () => {
  const { loser, winner, orderId } = await createOfflinePair();
  const id = await createStatus(loser);
  await updateOrder(loser, orderId, { statusId: id });
  await goOnline(loser, winner);
  await goOffline(loser);
  await saveStatus(loser, { id, input: buildStatusInput({ isFinished: true }) });
  await saveStatus(winner, { id, input: buildStatusInput({ name: 'Renamed' }) });

  await goOnline(winner, loser);

  expect(await listReminderTimes(loser, orderId)).toEqual(['2026-10-19T09:00']);
});

describe('without a conflict', () => {
  /** The order is overdue on the tablet, and has a new deadline on the phone. */
  async function createExtendedOrder() {
    const pair = await createPairWithOrder({ deadline: DEADLINE });
    for (const device of [pair.phone, pair.tablet]) {
      device.clock.setTime(parseLocalTime('2026-10-22T10:00'));
    }
    await updateOrder(pair.phone, pair.orderId, EDITS.laterDeadline);
    await syncDevices(pair.phone);
    return pair;
  }

  test('a reminder that arrives a page before its order is not sent back', async () => {
    const { account, tablet, orderId } = await createExtendedOrder();
    deliverOrderLast(account, orderId);
    const requests = recordRequests(tablet);

    await syncDevices(tablet);

    expect(requests).not.toContain('push');
  });

  test('a reminder that arrives a page after its order replaces no version', async () => {
    const { account, tablet } = await createExtendedOrder();
    account.pageSize = 1;

    await syncDevices(tablet);

    expect(await listAllReplacedVersions(tablet)).toEqual([]);
  });

  test('a new device gets a reminder that arrives a page before its order', async () => {
    const { account, orderId } = await createExtendedOrder();
    deliverOrderLast(account, orderId);

    const newPhone = await createOnlineDevice(account);

    expect(await listReminderTimes(newPhone, orderId)).toEqual(['2026-10-29T09:00']);
  });

  test('a reminder is not pushed before its order', async () => {
    const { account, phone, orderId } = await createPairWithOrder();
    phone.cloudStore.recordErrorCodes.set(`orders.${orderId}`, 'unknown');

    await updateOrder(phone, orderId, EDITS.laterDeadline);
    await phone.engine.waitUntilIdle();

    expect(account.records.has(`reminders.${getDefaultReminderId(orderId)}`)).toBe(false);
  });
});
