/** Permanent erasure of deleted records and of everything that belongs to them. */
import { findRows, toSqlList } from '../../database/bulkSql';
import type { RecordReference } from '../../database/queries/deletedRecords';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { ServiceContext } from '../serviceContext';

/** Erases a deleted record now. A record that has been brought back meanwhile is kept. */
export async function eraseRecord(
  context: ServiceContext,
  { tableName, id }: RecordReference,
): Promise<void> {
  await runWrite(context, async (writer) => {
    const [row] = await findRows(writer.database, tableName, [id]);
    if (row && row.deletedAt !== null) await purgeRecords(writer, tableName, [id]);
  });
}

async function purgeRecords(
  writer: Writer,
  tableName: RecordReference['tableName'],
  ids: readonly string[],
): Promise<void> {
  if (tableName === 'orders') await purgeOrderChildren(writer, ids);
  if (tableName === 'customers') await unlinkCustomerOrders(writer, ids);
  await writer.purgeRows(tableName, ids);
}

async function purgeOrderChildren(writer: Writer, orderIds: readonly string[]): Promise<void> {
  for (const childTable of ['orderItems', 'payments', 'reminders'] as const) {
    const children = await writer.database
      .selectFrom(childTable)
      .select('id')
      .where('orderId', 'in', toSqlList(orderIds))
      .execute();
    await writer.purgeRows(
      childTable,
      children.map((child) => child.id),
    );
  }
}

async function unlinkCustomerOrders(writer: Writer, customerIds: readonly string[]): Promise<void> {
  const orders = await writer.database
    .selectFrom('orders')
    .select('id')
    .where('customerId', 'in', toSqlList(customerIds))
    .execute();
  await writer.updateRows(
    'orders',
    orders.map((order) => order.id),
    { customerId: null },
  );
}
