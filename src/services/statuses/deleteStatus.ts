import { runWrite } from '../../database/write/runWrite';
import {
  moveOrdersToStatus,
  revertOrderMoves,
  type StatusChange,
} from '../orders/changeOrderStatus';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';
import { getLiveStatus } from './getLiveStatus';
import { listStatusOrderIds } from './listStatusOrderIds';

/**
 * Deletes a status and moves its orders to the replacement. Returns what `undoStatusDeletion` needs.
 *
 * @throws ServiceError `lastStatus` when no other status can replace it.
 */
export function deleteStatus(
  context: ServiceContext,
  statusId: string,
  replacementStatusId: string,
): Promise<StatusChange> {
  return runWrite(context, async (writer) => {
    const replacement = await getLiveStatus(writer.database, replacementStatusId);
    if (replacement.id === statusId) {
      throw new ServiceError('lastStatus', `replacementStatusId must differ from ${statusId}`);
    }
    const orderIds = await listStatusOrderIds(writer.database, statusId);
    const statusChange = await moveOrdersToStatus(writer, orderIds, replacement);
    await writer.updateRows('statuses', [statusId], {
      deletedAt: writer.now,
      replacementStatusId: replacement.id,
    });
    return statusChange;
  });
}

export async function undoStatusDeletion(
  context: ServiceContext,
  statusId: string,
  statusChange: StatusChange,
): Promise<void> {
  await runWrite(context, async (writer) => {
    await writer.updateRows('statuses', [statusId], { deletedAt: null, replacementStatusId: null });
    await revertOrderMoves(writer, statusChange);
  });
}
