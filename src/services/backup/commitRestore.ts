import { difference, groupBy } from 'es-toolkit/array';

import { findRows } from '../../database/bulkSql';
import { listLiveChildIds } from '../../database/queries/liveIds';
import { findRowStates, type RowState } from '../../database/queries/rowStates';
import { listStatuses } from '../../database/queries/statuses';
import type { SyncedTables } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { Status } from '../../domain/entities';
import { findInitialStatus } from '../../domain/statuses';
import { adoptCurrency } from '../csv/fileCurrency';
import { Progress, type ProgressOptions } from '../csv/progress';
import { scheduleDefaultReminders, updateOrderReminders } from '../reminders/orderReminders';
import type { ServiceContext } from '../serviceContext';
import type { BackupTableName } from './backupTables';
import type { RestorePlan } from './prepareRestore';
import type { Backup } from './readBackup';

/** What happens to a record that is both in the backup and, not deleted, on this device. */
export type MatchPolicy = 'replace' | 'skip';

export interface RestoreResult {
  /** The records that were written. */
  counts: Record<'orders' | 'customers' | 'products' | 'statuses', number>;
}

/** The ids of the written rows. */
interface WrittenIds {
  /** These keep the backup's `updatedAt`, so a newer version in the cloud still wins. */
  inserted: string[];
  /** These get a new `updatedAt`, so they win everywhere. */
  overwritten: string[];
}

/**
 * Writes the backup in one transaction. The free order limit does not apply.
 *
 * @throws ServiceError `currencyChanged`
 */
export function commitRestore(
  context: ServiceContext,
  { backup }: RestorePlan,
  policy: MatchPolicy,
  options: ProgressOptions = {},
): Promise<RestoreResult> {
  // The last tenth is the refresh of the listings, which follows this operation.
  const progress = new Progress(options).slice(0, 0.9);
  const { rows, currencySource } = backup;

  return runWrite(context, async (writer) => {
    if (currencySource) await adoptCurrency(context, writer, currencySource.currency);
    const counts = { orders: 0, customers: 0, products: 0, statuses: 0 };
    for (const [index, tableName] of (['statuses', 'customers', 'products'] as const).entries()) {
      const step = progress.slice(0, 0.2).getStep(index, 3);
      await step.forEachBatch<SyncedTables[typeof tableName]>(rows[tableName], async (batch) => {
        const { inserted, overwritten } = await restoreRows(writer, tableName, batch, policy);
        counts[tableName] += inserted.length + overwritten.length;
      });
    }
    counts.orders = await restoreOrders(context, writer, backup, policy, progress.slice(0.2, 1));
    await deleteUnusedSeededStatuses(writer, rows.statuses);
    return { counts };
  });
}

async function restoreRows<Name extends BackupTableName>(
  writer: Writer,
  tableName: Name,
  rows: readonly SyncedTables[Name][],
  policy: MatchPolicy | 'overwriteAll',
): Promise<WrittenIds> {
  const states = await findRowStates(writer.database, tableName, rows.map(getId));
  const { insert = [], overwrite = [] }: Partial<Record<Action, SyncedTables[Name][]>> = groupBy(
    rows.map((row) => ({ ...row, restoredAt: writer.now })),
    (row) => chooseAction(states.get(row.id), policy),
  );
  await writer.saveVersions(tableName, insert, { shouldUpload: true });
  await writer.saveRows(tableName, overwrite);
  return { inserted: insert.map(getId), overwritten: overwrite.map(getId) };
}

type Action = 'insert' | 'overwrite' | 'skip';

function chooseAction(state: RowState | undefined, policy: MatchPolicy | 'overwriteAll'): Action {
  if (policy === 'overwriteAll' || state === 'removed') return 'overwrite';
  if (state === 'live') return policy === 'replace' ? 'overwrite' : 'skip';
  return 'insert';
}

/** An order is restored or skipped whole, with its lines and payments. Returns the restored count. */
async function restoreOrders(
  context: ServiceContext,
  writer: Writer,
  { rows, hasPaymentsFile }: Backup,
  policy: MatchPolicy,
  progress: Progress,
): Promise<number> {
  const itemsByOrderId = groupBy(rows.orderItems, (item) => item.orderId);
  const paymentsByOrderId = groupBy(rows.payments, (payment) => payment.orderId);
  let restoredCount = 0;

  await progress.forEachBatch(rows.orders, async (orders) => {
    const previousOrders = await findRows(writer.database, 'orders', orders.map(getId));
    const orderIds = await restoreRows(writer, 'orders', orders, policy);
    await restoreChildren(writer, 'orderItems', itemsByOrderId, orderIds, policy);
    if (hasPaymentsFile) {
      await restoreChildren(writer, 'payments', paymentsByOrderId, orderIds, policy);
    }

    const restoredIds = [...orderIds.inserted, ...orderIds.overwritten];
    const previousDeadlines = new Map(previousOrders.map((order) => [order.id, order.deadline]));
    await updateOrderReminders(writer, restoredIds, previousDeadlines);
    await scheduleDefaultReminders(context, writer, restoredIds);
    restoredCount += restoredIds.length;
  });
  return restoredCount;
}

/** An overwritten order ends up with exactly the backup's children. */
async function restoreChildren<Name extends 'orderItems' | 'payments'>(
  writer: Writer,
  tableName: Name,
  childrenByOrderId: Record<string, SyncedTables[Name][]>,
  orderIds: WrittenIds,
  policy: MatchPolicy,
): Promise<void> {
  function listChildren(ids: readonly string[]): SyncedTables[Name][] {
    return ids.flatMap((id) => childrenByOrderId[id] ?? []);
  }

  await restoreRows(writer, tableName, listChildren(orderIds.inserted), policy);

  const storedIds = await listLiveChildIds(writer.database, tableName, orderIds.overwritten);
  const children = listChildren(orderIds.overwritten);
  await restoreRows(writer, tableName, children, 'overwriteAll');
  const extraIds = difference(storedIds, children.map(getId));
  await writer.updateRows<'orderItems' | 'payments'>(tableName, extraIds, {
    deletedAt: writer.now,
  });
}

/** A seeded status that the backup lacks had been deleted by the maker, so a new device drops it. */
async function deleteUnusedSeededStatuses(
  writer: Writer,
  backupStatuses: readonly Status[],
): Promise<void> {
  for (const status of await listStatuses(writer.database)) {
    if (status.updatedAt > 0 || backupStatuses.some(({ id }) => id === status.id)) continue;
    const replacement =
      backupStatuses.find(
        ({ isFinished, countsAsSales }) =>
          isFinished === status.isFinished && countsAsSales === status.countsAsSales,
      ) ?? findInitialStatus(backupStatuses);
    const order = await writer.database
      .selectFrom('orders')
      .select('id')
      .where('statusId', '=', status.id)
      .limit(1)
      .executeTakeFirst();
    if (!replacement || order) continue;

    // `updatedAt` 1 supersedes the seeded version only, and loses to any edit in the cloud.
    const deletion = { updatedAt: 1, deletedAt: writer.now, replacementStatusId: replacement.id };
    await writer.saveVersions('statuses', [{ ...status, ...deletion }], { shouldUpload: true });
  }
}

function getId(row: { id: string }): string {
  return row.id;
}
