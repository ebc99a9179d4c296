import { findRows } from '../../database/bulkSql';
import { listAllStatuses } from '../../database/queries/statuses';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { Order, Status, Timestamp } from '../../domain/entities';
import { calculateShippedAt, resolveStatus } from '../../domain/statuses';
import { scheduleDefaultReminders, updateOrderReminders } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import { getLiveStatus } from '../statuses/getLiveStatus';

/** The result of a status change, from which it can be undone. */
export interface StatusChange {
  statusId: string;
  previousOrders: Pick<Order, 'id' | 'statusId' | 'shippedAt'>[];
}

export function changeOrderStatus(
  context: ServiceContext,
  orderIds: readonly string[],
  statusId: string,
): Promise<StatusChange> {
  return runWrite(context, async (writer) => {
    const status = await getLiveStatus(writer.database, statusId);
    const statusChange = await moveOrdersToStatus(writer, orderIds, status);
    // An order that got its deadline while it was finished has no reminder to reinstate.
    await scheduleDefaultReminders(context, writer, orderIds);
    return statusChange;
  });
}

export async function undoStatusChange(
  context: ServiceContext,
  statusChange: StatusChange,
): Promise<void> {
  await runWrite(context, (writer) => revertOrderMoves(writer, statusChange));
}

export async function moveOrdersToStatus(
  writer: Writer,
  orderIds: readonly string[],
  status: Status,
): Promise<StatusChange> {
  const orders = await findRows(writer.database, 'orders', orderIds);
  const movedOrders = orders.filter((order) => order.statusId !== status.id);
  const allStatuses = await listAllStatuses(writer.database);

  function calculateNextShippedAt({ statusId, shippedAt }: Order): Timestamp | null {
    const previousStatus = resolveStatus(statusId, allStatuses);
    return calculateShippedAt(shippedAt, { previousStatus, nextStatus: status }, writer.now);
  }

  await writer.saveRows(
    'orders',
    movedOrders.map((order) => ({
      ...order,
      statusId: status.id,
      shippedAt: calculateNextShippedAt(order),
    })),
  );
  await updateOrderReminders(
    writer,
    movedOrders.map((order) => order.id),
  );
  return {
    statusId: status.id,
    previousOrders: movedOrders.map(({ id, statusId, shippedAt }) => ({ id, statusId, shippedAt })),
  };
}

/** An order that has moved on to yet another status since `statusChange` stays there. */
export async function revertOrderMoves(writer: Writer, statusChange: StatusChange): Promise<void> {
  const previousOrders = new Map(statusChange.previousOrders.map((order) => [order.id, order]));
  const orders = await findRows(writer.database, 'orders', [...previousOrders.keys()]);
  await writer.saveRows(
    'orders',
    orders
      .filter((order) => order.statusId === statusChange.statusId)
      .map((order) => ({ ...order, ...previousOrders.get(order.id) })),
  );
  await updateOrderReminders(writer, [...previousOrders.keys()]);
}
