import type { OrderDetail } from '../../database/queries/orders';
import { toCalendarDate } from '../../domain/dates';
import type { Status } from '../../domain/entities';
import type { OrderInput } from '../../domain/inputs';
import { findInitialStatus } from '../../domain/statuses';
import type { ServiceContext } from '../serviceContext';

/**
 * Returns the values with which the new-order form opens to repeat an order. Nothing is written,
 * so the free limit applies when the form is saved. The agreed amounts and the notes are kept;
 * the deadline, the payments and the record of the shipment are not.
 */
export function buildDuplicateOrderInput(
  { clock, generateId }: Pick<ServiceContext, 'clock' | 'generateId'>,
  { order, items, customer, status }: OrderDetail,
  statuses: readonly Status[],
): OrderInput {
  return {
    title: order.title,
    customerId: customer?.id ?? null,
    orderDate: toCalendarDate(clock.now()),
    deadline: null,
    statusId: (findInitialStatus(statuses) ?? status).id,
    shippedAt: null,
    items: items.map(({ productId, name, quantity, unitPrice, unitCost }) => ({
      id: generateId(),
      productId,
      name,
      quantity,
      unitPrice,
      unitCost,
    })),
    shippingFee: order.shippingFee,
    discount: order.discount,
    trackingNumber: '',
    notes: order.notes,
  };
}
