import { findOrderDetail, type OrderDetail } from '../../../database/queries/orders';
import { listOrderPayments } from '../../../database/queries/payments';
import { listOrderReminders } from '../../../database/queries/reminders';
import type { Database } from '../../../database/schema';
import type { Payment, Reminder } from '../../../domain/entities';

export interface OrderContent {
  detail: OrderDetail;
  payments: Payment[];
  reminders: Reminder[];
}

/** One result for all the cards, so that none arrives later and moves those below it. */
export async function loadOrderContent(
  database: Database,
  orderId: string,
): Promise<OrderContent | null> {
  const detail = await findOrderDetail(database, orderId);
  if (!detail) return null;
  return {
    detail,
    payments: await listOrderPayments(database, orderId),
    reminders: await listOrderReminders(database, orderId),
  };
}
