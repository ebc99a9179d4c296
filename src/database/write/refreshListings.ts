/** Keeps the listing tables equal to what the synced tables imply. */
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';

import { calculateDeadlineSortKey } from '../../domain/deadlines';
import type { Customer, Product, Status } from '../../domain/entities';
import { calculateOrderProfit } from '../../domain/orderProfit';
import { calculateOrderTotal } from '../../domain/orderTotal';
import { buildSearchKey, buildSortKey, extractDigits } from '../../domain/searchText';
import { resolveStatus } from '../../domain/statuses';
import { BATCH_SIZE, findRows, toSqlList } from '../bulkSql';
import { listAllStatuses } from '../queries/statuses';
import type { Database, NameListing, OrderListing } from '../schema';
import type { ChangeSet } from './changeSet';
import { compactSearchIndexes, storeListings, updateStatusCounts } from './storeListings';

/** Receives the completed fraction after each batch. The work continues when its promise resolves. */
export type BatchListener = (fraction: number) => Promise<void>;

export async function refreshListings(
  database: Database,
  changeSet: ChangeSet,
  onBatch?: BatchListener,
): Promise<void> {
  const { orderIds, customerIds, productIds, previousStatuses } = changeSet;
  const affectsOrders = orderIds.size + customerIds.size + previousStatuses.size > 0;
  const statuses = affectsOrders ? await listAllStatuses(database) : [];
  const staleOrderIds = await findStaleOrderIds(database, changeSet, statuses);

  const totalCount = customerIds.size + productIds.size + staleOrderIds.length;
  let completedCount = 0;
  async function reportBatch(ids: readonly string[]): Promise<void> {
    completedCount += ids.length;
    await onBatch?.(completedCount / totalCount);
  }

  for (const ids of chunk([...customerIds], BATCH_SIZE)) {
    const customers = (await findRows(database, 'customers', ids)).filter(isLive);
    await storeListings(database, 'customerListings', ids, customers.map(buildCustomerListing));
    await reportBatch(ids);
  }
  for (const ids of chunk([...productIds], BATCH_SIZE)) {
    const products = (await findRows(database, 'products', ids)).filter(isLive);
    await storeListings(database, 'productListings', ids, products.map(buildProductListing));
    await reportBatch(ids);
  }
  for (const ids of chunk(staleOrderIds, BATCH_SIZE)) {
    const listings = await buildOrderListings(database, ids, statuses);
    const previousListings = await storeListings(database, 'orderListings', ids, listings);
    await updateStatusCounts(database, previousListings, listings);
    changeSet.changedTables.add('orderListings');
    await reportBatch(ids);
  }
  if (changeSet.hasPurgedSearchText) await compactSearchIndexes(database);
  changeSet.clearStaleListings();
}

function isLive(row: { deletedAt: number | null }): boolean {
  return row.deletedAt === null;
}

function buildCustomerListing({ id, name, reading, phone, email }: Customer): NameListing {
  return {
    id,
    sortKey: buildSortKey(reading || name),
    searchKey: buildSearchKey([name, reading, phone, extractDigits(phone), email]),
  };
}

function buildProductListing({ id, name, sku, category }: Product): NameListing {
  return { id, sortKey: buildSortKey(name), searchKey: buildSearchKey([name, sku, category]) };
}

/** An order's listing also depends on its customer's name and on how its status resolves. */
async function findStaleOrderIds(
  database: Database,
  changeSet: ChangeSet,
  statuses: readonly Status[],
): Promise<string[]> {
  const statusIds = await findStaleStatusIds(database, changeSet, statuses);
  const changedOrderIds = [...changeSet.orderIds];
  if (changeSet.customerIds.size + statusIds.length === 0) return changedOrderIds;

  const dependentOrders = await database
    .selectFrom('orders')
    .select('id')
    .where((builder) =>
      builder.or([
        builder('customerId', 'in', toSqlList([...changeSet.customerIds])),
        builder('statusId', 'in', toSqlList(statusIds)),
      ]),
    )
    .where('id', 'not in', toSqlList(changedOrderIds))
    .execute();
  return [...changedOrderIds, ...dependentOrders.map((order) => order.id)];
}

/** Returns the ids in `orders.statusId` that now resolve to another status or finished flag. */
async function findStaleStatusIds(
  database: Database,
  { previousStatuses }: ChangeSet,
  statuses: readonly Status[],
): Promise<string[]> {
  if (previousStatuses.size === 0) return [];
  const statusesBefore = [
    ...statuses.filter((status) => !previousStatuses.has(status.id)),
    ...[...previousStatuses.values()].filter((status) => status !== undefined),
  ];
  const usedStatuses = await database.selectFrom('orders').select('statusId').distinct().execute();
  return usedStatuses
    .map((row) => row.statusId)
    .filter((statusId) => {
      const before = resolveStatus(statusId, statusesBefore);
      const after = resolveStatus(statusId, statuses);
      return before?.id !== after?.id || before?.isFinished !== after?.isFinished;
    });
}

async function buildOrderListings(
  database: Database,
  orderIds: readonly string[],
  statuses: readonly Status[],
): Promise<OrderListing[]> {
  const orders = await database
    .selectFrom('orders')
    .leftJoin('customers', (join) =>
      join.onRef('customers.id', '=', 'orders.customerId').on('customers.deletedAt', 'is', null),
    )
    .select(['orders.id', 'orders.createdAt', 'orders.notes', 'title', 'trackingNumber'])
    .select(['statusId', 'customerId', 'orderDate', 'deadline', 'shippedAt'])
    .select(['shippingFee', 'discount'])
    .select(['customers.name as customerName', 'customers.reading as customerReading'])
    .select((builder) =>
      builder
        .selectFrom('payments')
        .select((payment) => payment.fn.sum<number>('amount').as('paidAmount'))
        .whereRef('payments.orderId', '=', 'orders.id')
        .where('payments.deletedAt', 'is', null)
        .as('paidAmount'),
    )
    .where('orders.id', 'in', toSqlList(orderIds))
    .where('orders.deletedAt', 'is', null)
    .execute();
  const items = await database
    .selectFrom('orderItems')
    .select(['orderId', 'quantity', 'unitPrice', 'unitCost'])
    .where('orderId', 'in', toSqlList(orders.map((order) => order.id)))
    .where('deletedAt', 'is', null)
    .execute();
  const itemsByOrderId = groupBy(items, (item) => item.orderId);

  return orders.map((order) => {
    const { id, shippingFee, discount } = order;
    const orderItems = itemsByOrderId[id] ?? [];
    const status = resolveStatus(order.statusId, statuses);
    return {
      id,
      statusId: status?.id ?? order.statusId,
      customerId: order.customerId,
      orderDate: order.orderDate,
      shippedAt: order.shippedAt,
      createdAt: order.createdAt,
      total: calculateOrderTotal({ items: orderItems, shippingFee, discount }),
      paidAmount: order.paidAmount ?? 0,
      ...calculateOrderProfit(orderItems, discount),
      deadlineSortKey: calculateDeadlineSortKey(order, status?.isFinished ?? false),
      searchKey: buildSearchKey([
        order.title,
        order.customerName ?? '',
        order.customerReading ?? '',
        order.notes,
        order.trackingNumber,
      ]),
    };
  });
}
