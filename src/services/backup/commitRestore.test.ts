import { JAPAN_LOCALE } from '../../../test/fakes/deviceLocales';
import {
  exportZip,
  getPlan,
  listRows,
  readBackupFixture,
  restoreFiles,
  toPickedFiles,
} from '../../../test/helpers/csvFiles';
import { createNumberedOrders, createProContext } from '../../../test/helpers/proTier';
import {
  buildOrderInput,
  createOrder,
  createProduct,
  readOrderInput,
  recordPayment,
  updateOrder,
} from '../../../test/helpers/records';
import { createTestContext, parseLocalTime } from '../../../test/helpers/testContext';
import { countOrders } from '../../database/queries/orderLists';
import { findOrderDetail } from '../../database/queries/orders';
import { listStatuses } from '../../database/queries/statuses';
import { DAY_MS } from '../../domain/dates';
import { IN_PROGRESS_STATUS_ID, RECEIVED_STATUS_ID } from '../../domain/statuses';
import { getSettings } from '../settings/settings';
import { deleteStatus } from '../statuses/deleteStatus';
import { deleteRecord } from '../trash/deleteRecord';
import { eraseRecord } from '../trash/purgeRecords';
import { commitRestore } from './commitRestore';
import { prepareRestore } from './prepareRestore';

const BACKUP_FILES = toPickedFiles(readBackupFixture());

/** Returns a device with one order of two lines, and a backup made an hour ago. */
async function createBackedUpOrder() {
  const context = await createTestContext();
  const id = await createOrder(context, {
    deadline: parseLocalTime('2026-10-20T17:00'),
    items: [{ name: 'Mug' }, { name: 'Bowl' }],
  });
  const files = [await exportZip(context)];
  const backedUpAt = context.clock.now();
  context.clock.advanceBy(3_600_000);
  return { context, id, files, backedUpAt };
}

test.each(['replace', 'skip'])(
  'a deleted order is restored with its lines under %s',
  async (policy) => {
    const { context, id, files } = await createBackedUpOrder();
    await deleteRecord(context, { tableName: 'orders', id });

    await restoreFiles(context, files, policy);

    expect(await findOrderDetail(context.database, id)).toMatchObject({ total: 2000 });
  },
);

test('a purged order is restored with a version newer than its tombstone', async () => {
  const { context, id, files } = await createBackedUpOrder();
  await deleteRecord(context, { tableName: 'orders', id });
  await eraseRecord(context, { tableName: 'orders', id });
  context.clock.advanceBy(1000);

  await restoreFiles(context, files, 'skip');

  const version = { updatedAt: context.clock.now(), restoredAt: context.clock.now() };
  expect(await findOrderDetail(context.database, id)).toMatchObject({
    order: version,
    items: [version, version],
  });
});

test('a replaced order has exactly the lines of the backup', async () => {
  const { context, id, files } = await createBackedUpOrder();
  const { items } = await readOrderInput(context, id);
  const addedItems = buildOrderInput(context, { items: [{ name: 'Vase' }] }).items;
  await updateOrder(context, id, { items: [{ ...items[0], quantity: 9 }, ...addedItems] });

  await restoreFiles(context, files, 'replace');

  expect((await readOrderInput(context, id)).items).toEqual(items);
});

test('a replaced order has exactly the payments of the backup', async () => {
  const { context, id, files } = await createBackedUpOrder();
  await recordPayment(context, id, { amount: 500 });

  await restoreFiles(context, files, 'replace');

  expect(await findOrderDetail(context.database, id)).toMatchObject({ paidAmount: 0 });
});

test('a backup without payments.csv keeps the stored payments', async () => {
  const context = await createTestContext();
  const files = BACKUP_FILES.filter((file) => file.name !== 'payments.csv');
  await restoreFiles(context, files);
  const [{ id }] = await listRows(context, 'orders');
  await recordPayment(context, id, { amount: 500 });

  await restoreFiles(context, files, 'replace');

  expect(await findOrderDetail(context.database, id)).toMatchObject({ paidAmount: 500 });
});

test('a skipped order does not regain a line that the maker removed', async () => {
  const { context, id, files } = await createBackedUpOrder();
  await updateOrder(context, id, { title: 'Edited', items: [] });

  await restoreFiles(context, files, 'skip');

  expect(await readOrderInput(context, id)).toMatchObject({ title: 'Edited', items: [] });
});

test('a replaced order gets a new updatedAt', async () => {
  const { context, files } = await createBackedUpOrder();

  await restoreFiles(context, files, 'replace');

  expect(await listRows(context, 'orders')).toMatchObject([{ updatedAt: context.clock.now() }]);
});

test('an order that is new to the device keeps the updatedAt of the backup', async () => {
  const { files, backedUpAt } = await createBackedUpOrder();
  const target = await createTestContext();
  target.clock.advanceBy(DAY_MS);

  await restoreFiles(target, files, 'replace');

  expect(await listRows(target, 'orders')).toMatchObject([
    { updatedAt: backedUpAt, restoredAt: target.clock.now() },
  ]);
});

test('restored rows are queued for upload', async () => {
  const { files } = await createBackedUpOrder();
  const target = await createTestContext();

  await restoreFiles(target, files);

  const outbox = await target.database.selectFrom('outbox').select('tableName').execute();
  expect(outbox.filter(({ tableName }) => tableName.startsWith('order'))).toHaveLength(3);
});

test('a restored open order gets its default reminder', async () => {
  const { files } = await createBackedUpOrder();
  const target = await createTestContext();

  await restoreFiles(target, files);

  expect(await listRows(target, 'reminders')).toMatchObject([
    { state: 'scheduled', fireAt: parseLocalTime('2026-10-19T09:00') },
  ]);
});

test('a new device adopts the currency of the backup', async () => {
  const context = await createTestContext({ locale: JAPAN_LOCALE });

  await restoreFiles(context, BACKUP_FILES);

  expect(await getSettings(context)).toMatchObject({ currency: 'USD' });
});

test('a new device gets exactly the statuses of the backup, even under skip', async () => {
  const source = await createTestContext();
  await deleteStatus(source, IN_PROGRESS_STATUS_ID, RECEIVED_STATUS_ID);
  const target = await createTestContext({ locale: JAPAN_LOCALE });

  await restoreFiles(target, [await exportZip(source)], 'skip');

  const names = (await listStatuses(target.database)).map((status) => status.name);
  expect(names).toEqual(['Received', 'Shipped', 'Cancelled']);
});

test('a seeded status that the backup lacks stays while an order uses it', async () => {
  const source = await createTestContext();
  await deleteStatus(source, IN_PROGRESS_STATUS_ID, RECEIVED_STATUS_ID);
  const target = await createTestContext();
  await createOrder(target, { statusId: IN_PROGRESS_STATUS_ID });

  await restoreFiles(target, [await exportZip(source)]);

  expect(await listStatuses(target.database)).toHaveLength(4);
});

test('skipping the matches of an unchanged backup restores nothing', async () => {
  const context = await createTestContext();
  await createOrder(context);

  const { counts } = await restoreFiles(context, [await exportZip(context)], 'skip');

  expect(counts).toEqual({ orders: 0, customers: 0, products: 0, statuses: 0, payments: 0 });
});

test('the free order limit does not apply', async () => {
  const source = await createProContext();
  await createNumberedOrders(source, 31);
  const target = await createTestContext();

  const { counts } = await restoreFiles(target, [await exportZip(source)]);

  expect(counts.orders).toBe(31);
  expect(await countOrders(target.database)).toBe(31);
});

test('progress reaches 1', async () => {
  const context = await createTestContext();
  const plan = getPlan(await prepareRestore(context, BACKUP_FILES));
  const onProgress = jest.fn();

  await commitRestore(context, plan, 'replace', { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('cancelling midway writes nothing', async () => {
  const context = await createTestContext();
  const plan = getPlan(await prepareRestore(context, BACKUP_FILES));
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();

  const restoring = commitRestore(context, plan, 'replace', {
    signal: controller.signal,
    onProgress,
  });

  await expect(restoring).rejects.toMatchObject({ name: 'AbortError' });
  expect(await listRows(context, 'customers')).toEqual([]);
});

test('amounts stored in another currency since the preview stop the restore', async () => {
  const context = await createTestContext({ locale: JAPAN_LOCALE });
  const plan = getPlan(await prepareRestore(context, BACKUP_FILES));
  await createProduct(context);

  await expect(commitRestore(context, plan, 'replace')).rejects.toMatchObject({
    code: 'currencyChanged',
  });
});
