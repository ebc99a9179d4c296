import { createOrder } from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';
import { deleteRecord } from '../trash/deleteRecord';
import { listCalendarDays } from './listCalendarDays';

async function listDatesWithOpenOrders(context) {
  const days = await listCalendarDays(context, '2026-10-20');
  return days.filter((day) => day.openCount > 0).map((day) => day.date);
}

test('every day of the month is returned', async () => {
  const context = await createTestContext();

  expect(await listCalendarDays(context, '2028-02-10')).toHaveLength(29);
});

test('a day counts its open, overdue and finished orders', async () => {
  const context = await createTestContext();
  const [morning, evening] = ['2026-10-14T09:00', '2026-10-14T17:00'].map(parseLocalTime);
  await createOrder(context, { deadline: morning });
  await createOrder(context, { deadline: evening });
  await createOrder(context, { deadline: evening });
  await createOrder(context, { deadline: morning, statusId: SHIPPED_STATUS_ID });

  const days = await listCalendarDays(context, '2026-10-01');

  expect(days[13]).toEqual({ date: '2026-10-14', openCount: 3, overdueCount: 1, finishedCount: 1 });
});

test.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'in %s, days end at local midnight',
  async (timeZone) => {
    setTimeZone(timeZone);
    const context = await createTestContext();
    for (const time of ['09-30T23:59', '10-02T00:00', '10-30T23:59', '11-01T00:00']) {
      await createOrder(context, { deadline: parseLocalTime(`2026-${time}`) });
    }

    expect(await listDatesWithOpenOrders(context)).toEqual(['2026-10-02', '2026-10-30']);
  },
);

test('a deleted order is not counted', async () => {
  const context = await createTestContext();
  const id = await createOrder(context, { deadline: parseLocalTime('2026-10-20T17:00') });

  await deleteRecord(context, { tableName: 'orders', id });

  expect(await listDatesWithOpenOrders(context)).toEqual([]);
});
