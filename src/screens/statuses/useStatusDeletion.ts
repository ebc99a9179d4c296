import { useTranslation } from 'react-i18next';

import { useAction } from '../../components/useAction';
import { useUndoToast } from '../../components/useUndoToast';
import type { Status } from '../../domain/entities';
import type { StatusChange } from '../../services/orders/changeOrderStatus';
import { deleteStatus, undoStatusDeletion } from '../../services/statuses/deleteStatus';
import { useAppContext } from '../../state/appContext';
import { useToast } from '../../ui/overlay/toasts';

interface StatusDeletionActions {
  deleteWithReplacement: (replacement: Status) => void;
  isDeleting: boolean;
}

/** Deletes a status and offers Undo. Both rewrite each of its orders, which can take seconds. */
export function useStatusDeletion(
  statusId: string,
  name: string,
  onDeleted: () => void,
): StatusDeletionActions {
  const { t } = useTranslation();
  const context = useAppContext();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const { runAction, isRunning } = useAction();

  async function undoDeletion(statusChange: StatusChange): Promise<void> {
    showToast({ message: t('statuses.updatingOrders') });
    await undoStatusDeletion(context, statusId, statusChange);
    showToast({ message: t('trash.restored', { name }) });
  }

  return {
    isDeleting: isRunning,
    deleteWithReplacement: (replacement) =>
      runAction(async () => {
        const statusChange = await deleteStatus(context, statusId, replacement.id);
        onDeleted();
        showUndoToast(t('trash.deleted', { name }), () => undoDeletion(statusChange));
      }),
  };
}
