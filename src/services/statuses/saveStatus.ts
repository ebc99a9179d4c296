import { listStatuses } from '../../database/queries/statuses';
import { runWrite } from '../../database/write/runWrite';
import { getChangedFields, type Edit } from '../../domain/edits';
import { statusInputSchema, type StatusInput } from '../../domain/inputs';
import { findEditedRow } from '../findEditedRow';
import { updateOrderReminders } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import { listStatusOrderIds } from './listStatusOrderIds';

/** A new status goes last. Changing the flags rewrites no order's `shippedAt`. */
export async function saveStatus(context: ServiceContext, edit: Edit<StatusInput>): Promise<void> {
  const input = statusInputSchema.parse(edit.input);
  await runWrite(context, async (writer) => {
    const storedStatus = await findEditedRow(writer, 'statuses', edit);
    const lastStatus = (await listStatuses(writer.database)).at(-1);
    const status = storedStatus
      ? { ...storedStatus, ...getChangedFields(edit.initialInput, input) }
      : { ...input, id: edit.id, sortOrder: (lastStatus?.sortOrder ?? -1) + 1 };
    await writer.saveRows('statuses', [{ ...status, deletedAt: null, replacementStatusId: null }]);
    if (storedStatus && storedStatus.isFinished !== status.isFinished) {
      await updateOrderReminders(writer, await listStatusOrderIds(writer.database, status.id));
    }
  });
}
