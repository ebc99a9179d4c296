import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { sql } from 'kysely';

import type { Customer, Order, OrderItem, Payment } from '../../domain/entities';
import { listLiveRows } from '../bulkSql';
import type { Database } from '../schema';
import { listLiveChildIds } from './liveIds';

export interface AddressedOrder {
  order: Order;
  /** `null` when the order has no customer or its customer is deleted. */
  customer: Customer | null;
}

export interface PrintedOrder extends AddressedOrder {
  items: OrderItem[];
  /** Oldest first. */
  payments: Payment[];
}

export async function listAddressedOrders(
  database: Database,
  orderIds: readonly string[],
): Promise<AddressedOrder[]> {
  const orders = await listLiveRows(database, 'orders', orderIds);
  const customerIds = orders.flatMap((order) => order.customerId ?? []);
  const customers = await listLiveRows(database, 'customers', customerIds);
  const customersById = keyBy(customers, (customer) => customer.id);
  return orders.map((order) => ({
    order,
    customer: order.customerId === null ? null : (customersById[order.customerId] ?? null),
  }));
}

export async function listPrintedOrders(
  database: Database,
  orderIds: readonly string[],
): Promise<PrintedOrder[]> {
  const addressedOrders = await listAddressedOrders(database, orderIds);
  const itemIds = await listLiveChildIds(database, 'orderItems', orderIds);
  const items = await listLiveRows(database, 'orderItems', itemIds);
  const paymentIds = await listLiveChildIds(database, 'payments', orderIds);
  const payments = await listLiveRows(database, 'payments', paymentIds);

  const itemsByOrderId = groupBy(items, (item) => item.orderId);
  const paymentsByOrderId = groupBy(payments, (payment) => payment.orderId);
  return addressedOrders.map(({ order, customer }) => ({
    order,
    customer,
    items: itemsByOrderId[order.id] ?? [],
    payments: paymentsByOrderId[order.id] ?? [],
  }));
}

/**
 * Returns the highest document number in the series of the newest numbered order, or `null`. A
 * series is the numbers that differ only in their final digits. Deleted orders count, because they
 * can return.
 */
export async function findLastDocumentNumber(database: Database): Promise<string | null> {
  // The digits are compared as text, by length first, because they can exceed a 64-bit integer.
  const { rows } = await sql<{ documentNumber: string }>`
    WITH series AS MATERIALIZED (
      SELECT rtrim(documentNumber, '0123456789') AS prefix FROM orders
      WHERE documentNumber GLOB '*[0-9]'
      ORDER BY createdAt DESC, id LIMIT 1
    )
    SELECT documentNumber, ltrim(substr(documentNumber, length(prefix) + 1), '0') AS digits
    FROM series CROSS JOIN orders
    WHERE documentNumber GLOB '*[0-9]' AND rtrim(documentNumber, '0123456789') = prefix
    ORDER BY length(digits) DESC, digits DESC, documentNumber LIMIT 1`.execute(database);
  return rows[0]?.documentNumber ?? null;
}

/** Returns whether an order other than `orderId`, deleted or not, has `documentNumber`. */
export async function isDocumentNumberTaken(
  database: Database,
  documentNumber: string,
  orderId: string,
): Promise<boolean> {
  const otherOrder = await database
    .selectFrom('orders')
    .select('id')
    .where('documentNumber', '=', documentNumber)
    .where('id', '!=', orderId)
    .limit(1)
    .executeTakeFirst();
  return otherOrder !== undefined;
}
