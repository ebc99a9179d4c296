import { useTranslation } from 'react-i18next';

import { StatusSheet } from '../../components/pickers/StatusSheet';
import { useAction } from '../../components/useAction';
import { useUndoToast } from '../../components/useUndoToast';
import type { OrderSummary } from '../../database/queries/orderLists';
import { listStatuses } from '../../database/queries/statuses';
import type { Status } from '../../domain/entities';
import { advanceOrder } from '../../services/orders/advanceOrder';
import {
  changeOrderStatus,
  undoStatusChange,
  type StatusChange,
} from '../../services/orders/changeOrderStatus';
import { useAppContext } from '../../state/appContext';
import { useSheets } from '../../ui/overlay/SheetHost';

interface StatusRequest {
  orderIds: readonly string[];
  currentStatusId?: string;
  onChanged?: () => void;
}

interface StatusActions {
  /** Opens the status picker for the orders. */
  pickStatus: (request: StatusRequest) => void;
  moveToNextStatus: (order: OrderSummary) => void;
}

/** The ways to change a status outside the order form. Each offers Undo. */
export function useStatusChange(): StatusActions {
  const { t } = useTranslation();
  const context = useAppContext();
  const { openSheet } = useSheets();
  const showUndoToast = useUndoToast();
  const { runAction } = useAction();

  function reportChange(status: Status, statusChange: StatusChange): void {
    const count = statusChange.previousOrders.length;
    if (count === 0) return;
    context.haptics.playFeedback('success');
    showUndoToast(t('orders.movedTo', { count, status: status.name }), () =>
      undoStatusChange(context, statusChange),
    );
  }

  async function openStatusSheet({
    orderIds,
    currentStatusId,
    onChanged,
  }: StatusRequest): Promise<void> {
    openSheet(
      <StatusSheet
        title={t('orders.changeStatus')}
        statuses={await listStatuses(context.database)}
        selectedStatusId={currentStatusId}
        onSelect={(status) =>
          runAction(async () => {
            reportChange(status, await changeOrderStatus(context, orderIds, status.id));
            onChanged?.();
          })
        }
      />,
    );
  }

  return {
    pickStatus: (request) => runAction(() => openStatusSheet(request)),
    moveToNextStatus: (order) =>
      runAction(async () => {
        const advance = await advanceOrder(context, order);
        if (advance) reportChange(advance.status, advance.statusChange);
      }),
  };
}
