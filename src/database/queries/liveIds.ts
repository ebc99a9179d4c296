/** Ids of non-deleted rows, for work that then reads the rows in batches. */
import { toSqlList } from '../bulkSql';
import type { Database } from '../schema';

type OrderChildTableName = 'orderItems' | 'payments';

/** Returns the ids in the order of the rows' creation; orders by their order date first. */
export async function listLiveIds(
  database: Database,
  tableName: 'customers' | 'products' | 'orders',
): Promise<string[]> {
  const rows = await database
    .selectFrom(tableName)
    .select('id')
    .where('deletedAt', 'is', null)
    .$if(tableName === 'orders', (query) => query.orderBy('orderDate'))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.id);
}

/** Returns the ids of the lines or payments of `orderIds`, each order's in their display order. */
export async function listLiveChildIds(
  database: Database,
  tableName: OrderChildTableName,
  orderIds: readonly string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom(tableName)
    .select('id')
    .where('orderId', 'in', toSqlList(orderIds))
    .where('deletedAt', 'is', null)
    .orderBy('orderId')
    .orderBy(tableName === 'orderItems' ? 'position' : 'paymentDate')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.id);
}
