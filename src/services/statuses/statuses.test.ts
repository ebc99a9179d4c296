import {
  buildStatusInput,
  createOrder,
  createStatus,
  readOrderInput,
} from '../../../test/helpers/records';
import { createTestContext } from '../../../test/helpers/testContext';
import { findOrderDetail } from '../../database/queries/orders';
import { listStatuses } from '../../database/queries/statuses';
import {
  CANCELLED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  RECEIVED_STATUS_ID,
  SHIPPED_STATUS_ID,
} from '../../domain/statuses';
import { deleteRecord, undeleteRecord } from '../trash/deleteRecord';
import { deleteStatus, undoStatusDeletion } from './deleteStatus';
import { reorderStatuses } from './reorderStatuses';
import { saveStatus } from './saveStatus';

const SEEDED_IDS = [
  RECEIVED_STATUS_ID,
  IN_PROGRESS_STATUS_ID,
  SHIPPED_STATUS_ID,
  CANCELLED_STATUS_ID,
];

async function createStatusWithOrder() {
  const context = await createTestContext();
  const statusId = await createStatus(context);
  return { context, statusId, orderId: await createOrder(context, { statusId }) };
}

async function listStatusIds(context) {
  return (await listStatuses(context.database)).map((status) => status.id);
}

test('a new open status goes before the finished ones', async () => {
  const context = await createTestContext();

  const statusId = await createStatus(context, { isFinished: false });

  expect(await listStatusIds(context)).toEqual([
    RECEIVED_STATUS_ID,
    IN_PROGRESS_STATUS_ID,
    statusId,
    SHIPPED_STATUS_ID,
    CANCELLED_STATUS_ID,
  ]);
});

test('a new finished status goes last', async () => {
  const context = await createTestContext();

  const statusId = await createStatus(context, { isFinished: true });

  expect(await listStatusIds(context)).toEqual([...SEEDED_IDS, statusId]);
});

test('statuses can be reordered', async () => {
  const context = await createTestContext();
  const expectedIds = [...SEEDED_IDS].reverse();

  await reorderStatuses(context, expectedIds);

  expect(await listStatusIds(context)).toEqual(expectedIds);
});

test('marking a status finished rewrites no shippedAt', async () => {
  const { context, statusId, orderId } = await createStatusWithOrder();

  await saveStatus(context, { id: statusId, input: buildStatusInput({ isFinished: true }) });

  expect(await readOrderInput(context, orderId)).toMatchObject({ shippedAt: null });
});

test('a deleted status is not listed', async () => {
  const { context, statusId } = await createStatusWithOrder();

  await deleteStatus(context, statusId, IN_PROGRESS_STATUS_ID);

  expect(await listStatusIds(context)).toEqual(SEEDED_IDS);
});

test('deleting a status moves its orders to the replacement', async () => {
  const { context, statusId, orderId } = await createStatusWithOrder();

  await deleteStatus(context, statusId, IN_PROGRESS_STATUS_ID);

  expect(await readOrderInput(context, orderId)).toMatchObject({ statusId: IN_PROGRESS_STATUS_ID });
});

test('replacing one shipped status with another moves no sale to today', async () => {
  const { context, statusId, orderId } = await createStatusWithOrder();
  await saveStatus(context, { id: statusId, input: buildStatusInput({ isFinished: true }) });

  await deleteStatus(context, statusId, SHIPPED_STATUS_ID);

  expect(await readOrderInput(context, orderId)).toMatchObject({ shippedAt: null });
});

test('undo restores the status and its orders', async () => {
  const { context, statusId, orderId } = await createStatusWithOrder();
  const statusChange = await deleteStatus(context, statusId, SHIPPED_STATUS_ID);

  await undoStatusDeletion(context, statusId, statusChange);

  const detail = await findOrderDetail(context.database, orderId);
  expect(detail).toMatchObject({ status: { id: statusId }, order: { shippedAt: null } });
});

test('an undeleted order shows under the replacement', async () => {
  const { context, statusId, orderId } = await createStatusWithOrder();
  await deleteRecord(context, { tableName: 'orders', id: orderId });
  await deleteStatus(context, statusId, IN_PROGRESS_STATUS_ID);

  await undeleteRecord(context, { tableName: 'orders', id: orderId });

  expect((await findOrderDetail(context.database, orderId)).status.id).toBe(IN_PROGRESS_STATUS_ID);
});

test('the last status cannot be deleted', async () => {
  const context = await createTestContext();
  for (const statusId of SEEDED_IDS.slice(1)) {
    await deleteStatus(context, statusId, RECEIVED_STATUS_ID);
  }

  const deleting = deleteStatus(context, RECEIVED_STATUS_ID, SHIPPED_STATUS_ID);

  await expect(deleting).rejects.toMatchObject({ code: 'lastStatus' });
});
