/**
 * Permanent erasure of deleted records and of everything that belongs to them. Photo files are
 * deleted after the commit, by `startPhotoFileCleanup`.
 */
import { findRows, toSqlList } from '../../database/bulkSql';
import type { RecordReference } from '../../database/queries/deletedRecords';
import type { SyncedTableName } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { Photo } from '../../domain/entities';
import { getRetentionCutoff } from '../../domain/retention';
import type { ServiceContext } from '../serviceContext';

/** A deleted status is never purged: orders that still reference it need its replacement. */
const PURGED_TABLES: readonly SyncedTableName[] = [
  'orders',
  'customers',
  'products',
  'orderItems',
  'payments',
  'photos',
  'reminders',
  'settings',
];

/** Erases every row that was deleted at least `RETENTION_DAYS` ago. */
export async function purgeExpiredRecords(context: ServiceContext): Promise<void> {
  await runWrite(context, async (writer) => {
    for (const tableName of PURGED_TABLES) {
      const expiredRows = await writer.database
        .selectFrom(tableName)
        .select('id')
        .where('deletedAt', '<=', getRetentionCutoff(writer.now))
        .execute();
      const ids = expiredRows.map((row) => row.id);
      await purgeRecords(writer, tableName, ids);
    }
  });
}

/** Erases a deleted record now. A record that has been undeleted meanwhile is kept. */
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
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  if (tableName === 'orders') {
    await purgeOrderChildren(writer, ids);
    await purgeOwnedPhotos(writer, 'order', ids);
  } else if (tableName === 'customers') {
    await unlinkCustomerOrders(writer, ids);
    await purgeOwnedPhotos(writer, 'customer', ids);
  } else if (tableName === 'products') {
    await purgeOwnedPhotos(writer, 'product', ids);
  }
  await writer.purgeRows(tableName, ids);
}

async function purgeOwnedPhotos(
  writer: Writer,
  ownerType: Photo['ownerType'],
  ownerIds: readonly string[],
): Promise<void> {
  const photos = await writer.database
    .selectFrom('photos')
    .select('id')
    .where('ownerType', '=', ownerType)
    .where('ownerId', 'in', toSqlList(ownerIds))
    .execute();
  await writer.purgeRows(
    'photos',
    photos.map((photo) => photo.id),
  );
}

async function purgeOrderChildren(writer: Writer, orderIds: readonly string[]): Promise<void> {
  for (const childTableName of ['orderItems', 'payments', 'reminders'] as const) {
    const children = await writer.database
      .selectFrom(childTableName)
      .select('id')
      .where('orderId', 'in', toSqlList(orderIds))
      .execute();
    await writer.purgeRows(
      childTableName,
      children.map((child) => child.id),
    );
  }
}

/** `updatedAt` increases by only 1 ms, so that another device's unpushed edit takes precedence. */
async function unlinkCustomerOrders(writer: Writer, customerIds: readonly string[]): Promise<void> {
  const orders = await writer.database
    .selectFrom('orders')
    .selectAll()
    .where('customerId', 'in', toSqlList(customerIds))
    .execute();
  await writer.saveVersions(
    'orders',
    orders.map((order) => ({ ...order, customerId: null, updatedAt: order.updatedAt + 1 })),
    { shouldUpload: true },
  );
}
