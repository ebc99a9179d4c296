import { listStatuses } from '../../database/queries/statuses';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import { getChangedFields, type Edit } from '../../domain/edits';
import { statusInputSchema, type StatusInput } from '../../domain/inputs';
import { findEditedRow } from '../findEditedRow';
import { updateOrderReminders } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import { listStatusOrderIds } from './listStatusOrderIds';

/** Changing the flags rewrites no order's `shippedAt`. */
export async function saveStatus(context: ServiceContext, edit: Edit<StatusInput>): Promise<void> {
  const input = statusInputSchema.parse(edit.input);
  await runWrite(context, async (writer) => {
    const storedStatus = await findEditedRow(writer, 'statuses', edit);
    const status = storedStatus
      ? { ...storedStatus, ...getChangedFields(edit.initialInput, input) }
      : { ...input, id: edit.id, sortOrder: await reserveSortOrder(writer, input) };
    await writer.saveRows('statuses', [{ ...status, deletedAt: null, replacementStatusId: null }]);
    if (storedStatus && storedStatus.isFinished !== status.isFinished) {
      await updateOrderReminders(writer, await listStatusOrderIds(writer.database, status.id));
    }
  });
}

/**
 * Returns the position of a new status, moving later ones down. An open status goes before the
 * first finished one, where a swipe reaches it; a finished status goes last.
 */
async function reserveSortOrder(writer: Writer, { isFinished }: StatusInput): Promise<number> {
  const statuses = await listStatuses(writer.database);
  const successor = isFinished ? undefined : statuses.find((status) => status.isFinished);
  if (!successor) return (statuses.at(-1)?.sortOrder ?? -1) + 1;

  const laterStatuses = statuses.slice(statuses.indexOf(successor));
  await writer.saveRows(
    'statuses',
    laterStatuses.map((status) => ({ ...status, sortOrder: status.sortOrder + 1 })),
  );
  return successor.sortOrder;
}
