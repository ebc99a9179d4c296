import { pick } from 'es-toolkit/object/pick';

import { findOrderDetail } from '../../../database/queries/orders';
import { hasStoredAmounts } from '../../../database/queries/settings';
import { listStatuses } from '../../../database/queries/statuses';
import { toCalendarDate } from '../../../domain/dates';
import { createDeadlineOnDate } from '../../../domain/deadlines';
import { orderInputSchema, orderItemInputSchema, type OrderInput } from '../../../domain/inputs';
import { findInitialStatus } from '../../../domain/statuses';
import type { OrderFormParams } from '../../../navigation/routes';
import { buildDuplicateOrderInput } from '../../../services/orders/duplicateOrder';
import type { ServiceContext } from '../../../services/serviceContext';

export interface OrderFormData {
  id: string;
  isNew: boolean;
  input: OrderInput;
  hasStoredAmounts: boolean;
}

/** Returns `null` when the order to edit or duplicate is gone. */
export async function loadOrderForm(
  context: ServiceContext,
  params: OrderFormParams,
): Promise<OrderFormData | null> {
  const input =
    params.id === undefined
      ? await buildNewInput(context, params)
      : await loadStoredInput(context, params.id);
  return (
    input && {
      id: params.id ?? context.generateId(),
      isNew: params.id === undefined,
      input,
      hasStoredAmounts: await hasStoredAmounts(context.database),
    }
  );
}

async function loadStoredInput(
  { database }: ServiceContext,
  id: string,
): Promise<OrderInput | null> {
  const detail = await findOrderDetail(database, id);
  if (!detail) return null;
  const items = detail.items.map((item) => pick(item, orderItemInputSchema.keyof().options));
  return pick(
    { ...detail.order, statusId: detail.status.id, items },
    orderInputSchema.keyof().options,
  );
}

async function buildNewInput(
  context: ServiceContext,
  { duplicatedOrderId, customerId, deadlineDate }: OrderFormParams,
): Promise<OrderInput | null> {
  const statuses = await listStatuses(context.database);
  if (duplicatedOrderId !== undefined) {
    const detail = await findOrderDetail(context.database, duplicatedOrderId);
    return detail && buildDuplicateOrderInput(context, detail, statuses);
  }
  return {
    title: '',
    customerId: customerId ?? null,
    orderDate: toCalendarDate(context.clock.now()),
    deadline: deadlineDate === undefined ? null : createDeadlineOnDate(deadlineDate),
    statusId: findInitialStatus(statuses)?.id ?? '',
    shippedAt: null,
    items: [],
    shippingFee: 0,
    discount: 0,
    trackingNumber: '',
    notes: '',
  };
}
