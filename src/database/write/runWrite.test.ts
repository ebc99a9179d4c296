import { createCustomer, createOrder, updateOrder } from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { SHIPPED_STATUS_ID } from '../../domain/statuses';
import { findLiveRow } from '../bulkSql';
import { findOrderDetail } from '../queries/orders';
import { runWrite } from './runWrite';

function listOutbox(context) {
  return context.database.selectFrom('outbox').selectAll().execute();
}

test('a saved row enters the outbox with its updatedAt', async () => {
  const context = await createTestContext();

  const id = await createCustomer(context);

  expect(await listOutbox(context)).toEqual([
    { tableName: 'customers', id, updatedAt: context.clock.now() },
  ]);
});

test('saving unchanged content keeps updatedAt', async () => {
  const context = await createTestContext();
  const id = await createOrder(context, { items: [{}] });
  const expectedVersions = await listOutbox(context);
  context.clock.advanceBy(1000);

  await updateOrder(context, id, {});

  expect(await listOutbox(context)).toEqual(expectedVersions);
});

test('updatedAt increases when the clock has moved backwards', async () => {
  const context = await createTestContext();
  const createdAt = context.clock.now();
  const id = await createOrder(context);
  context.clock.advanceBy(-60_000);

  await updateOrder(context, id, { title: 'Edited' });

  expect((await findLiveRow(context.database, 'orders', id)).updatedAt).toBe(createdAt + 1);
});

test('an operation that throws writes nothing', async () => {
  const context = await createTestContext();

  const write = runWrite(context, async (writer) => {
    await writer.updateRows('statuses', [SHIPPED_STATUS_ID], { name: 'Sent' });
    throw new Error('injected failure');
  });

  await expect(write).rejects.toThrow('injected failure');
  expect((await findLiveRow(context.database, 'statuses', SHIPPED_STATUS_ID)).name).toBe('Shipped');
  expect(await listOutbox(context)).toEqual([]);
});

test('subscribers receive the changed tables after the commit', async () => {
  const context = await createTestContext();
  const listener = jest.fn();
  context.changeFeed.subscribe(listener);

  await createCustomer(context);

  expect(listener.mock.calls).toEqual([[new Set(['customers', 'outbox'])]]);
});

test('a subscriber that throws does not fail the write', async () => {
  const context = await createTestContext();
  const error = new Error('injected failure');
  context.changeFeed.subscribe(() => {
    throw error;
  });

  await createCustomer(context);

  expect(context.errorLog.errors).toEqual([error]);
});

test('a write to a full disk fails with that cause, and stores nothing', async () => {
  const context = await createTestContext();
  const connection = await context.openSqlConnection();
  await connection.execute('PRAGMA max_page_count = 1', []);

  const write = createOrder(context, { notes: 'x'.repeat(10_000) });

  await expect(write).rejects.toThrow('disk is full');
  expect(await listOutbox(context)).toEqual([]);
});

test('a version stored without upload updates the derived total', async () => {
  const context = await createTestContext();
  const id = await createOrder(context, { items: [{ unitPrice: 1000 }] });
  const { items } = await findOrderDetail(context.database, id);

  await runWrite(context, (writer) =>
    writer.saveVersions('orderItems', [{ ...items[0], quantity: 3 }], { shouldUpload: false }),
  );

  expect((await findOrderDetail(context.database, id)).total).toBe(3000);
});

test('a purge replaces the row with a queued tombstone', async () => {
  const context = await createTestContext();
  const id = await createCustomer(context);

  await runWrite(context, (writer) => writer.purgeRows('customers', [id]));

  const expectedVersions = [{ tableName: 'customers', id, updatedAt: context.clock.now() + 1 }];
  expect(await context.database.selectFrom('customers').selectAll().execute()).toEqual([]);
  expect(await context.database.selectFrom('tombstones').selectAll().execute()).toEqual(
    expectedVersions,
  );
  expect(await listOutbox(context)).toEqual(expectedVersions);
});

test.each(["'); DROP TABLE orders; --", '007', '{"a":1}', '𠮷野家 🧵', 'null'])(
  'the text %s is stored unchanged',
  async (title) => {
    const context = await createTestContext();

    const id = await createOrder(context, { title });

    expect((await findLiveRow(context.database, 'orders', id)).title).toBe(title);
  },
);
