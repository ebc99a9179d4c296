/** Reads what a backup holds: the rows that the maker sees, referencing only each other. */
import { listLiveRows } from '../../database/bulkSql';
import { listLiveChildIds, listLiveIds } from '../../database/queries/liveIds';
import { listAllStatuses } from '../../database/queries/statuses';
import type { Database } from '../../database/schema';
import { resolveStatus } from '../../domain/statuses';
import type { Progress } from '../csv/progress';
import type { BackupRows } from './backupTables';

/** Pass a transaction as `database`, so that no write falls between two of the reads. */
export async function readSnapshot(database: Database, progress: Progress): Promise<BackupRows> {
  const allStatuses = await listAllStatuses(database);
  const customerIds = new Set(await listLiveIds(database, 'customers'));
  const productIds = new Set(await listLiveIds(database, 'products'));
  const snapshot: BackupRows = {
    statuses: allStatuses.filter((status) => status.deletedAt === null),
    customers: [],
    products: [],
    orders: [],
    orderItems: [],
    payments: [],
  };

  await progress.slice(0, 0.15).forEachBatch([...customerIds], async (ids) => {
    snapshot.customers.push(...(await listLiveRows(database, 'customers', ids)));
  });
  await progress.slice(0.15, 0.2).forEachBatch([...productIds], async (ids) => {
    snapshot.products.push(...(await listLiveRows(database, 'products', ids)));
  });
  await progress.slice(0.2, 1).forEachBatch(await listLiveIds(database, 'orders'), async (ids) => {
    for (const order of await listLiveRows(database, 'orders', ids)) {
      const statusId = resolveStatus(order.statusId, allStatuses)?.id ?? order.statusId;
      const customerId = keepLiveId(order.customerId, customerIds);
      snapshot.orders.push({ ...order, statusId, customerId });
    }
    const itemIds = await listLiveChildIds(database, 'orderItems', ids);
    for (const item of await listLiveRows(database, 'orderItems', itemIds)) {
      snapshot.orderItems.push({ ...item, productId: keepLiveId(item.productId, productIds) });
    }
    const paymentIds = await listLiveChildIds(database, 'payments', ids);
    for (const payment of await listLiveRows(database, 'payments', paymentIds)) {
      snapshot.payments.push(payment);
    }
  });
  return snapshot;
}

function keepLiveId(id: string | null, liveIds: ReadonlySet<string>): string | null {
  return id !== null && liveIds.has(id) ? id : null;
}
