import type { Customer, MinorUnits, Order, OrderItem, Status } from '../../domain/entities';
import { findLiveRow } from '../bulkSql';
import type { Database } from '../schema';

export interface OrderDetail {
  order: Order;
  items: OrderItem[];
  /** The status that the order is listed under. */
  status: Status;
  /** `null` when the order has no customer or its customer is deleted. */
  customer: Customer | null;
  total: MinorUnits;
  paidAmount: MinorUnits;
}

/** Returns `null` when the order is missing or deleted. */
export async function findOrderDetail(
  database: Database,
  orderId: string,
): Promise<OrderDetail | null> {
  const order = await findLiveRow(database, 'orders', orderId);
  const listing = await database
    .selectFrom('orderListings')
    .innerJoin('statuses', 'statuses.id', 'orderListings.statusId')
    .selectAll('statuses')
    .select(['total', 'paidAmount'])
    .where('orderListings.id', '=', orderId)
    .executeTakeFirst();
  if (!order || !listing) return null;

  const { total, paidAmount, ...status } = listing;
  const { customerId } = order;
  return {
    order,
    items: await listOrderItems(database, orderId),
    status,
    customer: customerId === null ? null : await findLiveRow(database, 'customers', customerId),
    total,
    paidAmount,
  };
}

function listOrderItems(database: Database, orderId: string): Promise<OrderItem[]> {
  return database
    .selectFrom('orderItems')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('deletedAt', 'is', null)
    .orderBy('position')
    .orderBy('id')
    .execute();
}
