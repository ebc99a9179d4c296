import { runWrite } from '../../database/write/runWrite';
import type { ServiceContext } from '../serviceContext';

export async function reorderStatuses(
  context: ServiceContext,
  orderedStatusIds: readonly string[],
): Promise<void> {
  await runWrite(context, async (writer) => {
    for (const [sortOrder, statusId] of orderedStatusIds.entries()) {
      await writer.updateRows('statuses', [statusId], { sortOrder });
    }
  });
}
