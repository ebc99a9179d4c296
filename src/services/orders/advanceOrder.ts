/** Moves an open order one status forward, as a swipe does. */
import { listOrderSummaries } from '../../database/queries/orderLists';
import { listStatuses } from '../../database/queries/statuses';
import { runWrite } from '../../database/write/runWrite';
import type { Status } from '../../domain/entities';
import { findNextStatus } from '../../domain/statuses';
import type { ServiceContext } from '../serviceContext';
import { moveOrdersToStatus, type StatusChange } from './changeOrderStatus';

export interface OrderAdvance {
  status: Status;
  /** What `undoStatusChange` needs. */
  statusChange: StatusChange;
}

/**
 * `order.statusId` is the status that the maker saw. Returns `null` and writes nothing when the
 * order has left that status, as after a repeated swipe or a sync, or when it has no next status.
 */
export function advanceOrder(
  context: ServiceContext,
  order: { id: string; statusId: string },
): Promise<OrderAdvance | null> {
  return runWrite(context, async (writer) => {
    const [storedOrder] = await listOrderSummaries(writer.database, [order.id]);
    const status = findNextStatus(order.statusId, await listStatuses(writer.database));
    if (storedOrder?.statusId !== order.statusId || !status) return null;
    return { status, statusChange: await moveOrdersToStatus(writer, [order.id], status) };
  });
}
