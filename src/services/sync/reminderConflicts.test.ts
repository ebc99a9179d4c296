import { updateOrder } from '../../../test/helpers/records';
import { listReminderTimes } from '../../../test/helpers/reminders';
import {
  createPairWithOrder,
  goOffline,
  goOnline,
  syncDevices,
} from '../../../test/helpers/syncDevices';
import { parseLocalTime } from '../../../test/helpers/testContext';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';

const EDITS = {
  notes: { notes: 'Gift wrap' },
  shipment: { statusId: SHIPPED_STATUS_ID },
  laterDeadline: { deadline: parseLocalTime('2026-10-30T17:00') },
  earlierDeadline: { deadline: parseLocalTime('2026-10-18T17:00') },
};

describe.each(['loser', 'winner'])('when the %s reconnects first', (firstDevice) => {
  test.each([
    ['shipment', 'notes', ['2026-10-19T09:00']],
    ['laterDeadline', 'notes', ['2026-10-19T09:00']],
    ['laterDeadline', 'earlierDeadline', ['2026-10-17T09:00']],
    ['notes', 'laterDeadline', ['2026-10-29T09:00']],
    ['laterDeadline', 'shipment', []],
  ])('%s loses to %s, and the reminders are %j', async (losingEdit, winningEdit, expectedTimes) => {
    const deadline = parseLocalTime('2026-10-20T17:00');
    const { phone: loser, tablet: winner, orderId } = await createPairWithOrder({ deadline });
    await goOffline(loser, winner);
    loser.clock.advanceBy(60_000);
    winner.clock.advanceBy(120_000);
    await updateOrder(loser, orderId, EDITS[losingEdit]);
    await updateOrder(winner, orderId, EDITS[winningEdit]);

    await goOnline(...(firstDevice === 'loser' ? [loser, winner] : [winner, loser]));
    await syncDevices(loser, winner);

    expect(await listReminderTimes(loser, orderId)).toEqual(expectedTimes);
    expect(await listReminderTimes(winner, orderId)).toEqual(expectedTimes);
  });
});
