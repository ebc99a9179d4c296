import { groupBy } from 'es-toolkit/array/groupBy';

import { findRows } from '../../database/bulkSql';
import { listLiveChildIds } from '../../database/queries/liveIds';
import { findRowStates, type RowState } from '../../database/queries/rowStates';
import { listStatuses } from '../../database/queries/statuses';
import type { SyncedTables } from '../../database/schema';
import { runWrite } from '../../database/write/runWrite';
import type { Writer } from '../../database/write/writer';
import type { OrderItem, Payment, Status } from '../../domain/entities';
import { EARLIEST_UPDATED_AT } from '../../domain/rowVersions';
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
  counts: Record<'orders' | 'customers' | 'products' | 'statuses' | 'payments', number>;
}

type Action = 'insert' | 'overwrite' | 'skip';

interface RestoredOrders {
  insertedIds: ReadonlySet<string>;
  overwrittenIds: ReadonlySet<string>;
  policy: MatchPolicy;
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
  const progress = new Progress(options);
  const { rows, currencySource } = backup;

  return runWrite(context, async (writer) => {
    if (currencySource) await adoptCurrency(context, writer, currencySource.currency);
    const statuses = await omitUnchangedSeededStatuses(writer, rows.statuses);
    const recordRows = { ...rows, statuses };
    const counts = { customers: 0, products: 0, statuses: 0 };
    for (const [index, tableName] of (['statuses', 'customers', 'products'] as const).entries()) {
      const step = progress.slice(0, 0.1).getStep(index, 3);
      await step.forEachBatch<SyncedTables[typeof tableName]>(
        recordRows[tableName],
        async (batch) => {
          const { inserted, overwritten } = await restoreRows(writer, tableName, batch, policy);
          counts[tableName] += inserted.length + overwritten.length;
        },
      );
    }
    const orderCounts = await restoreOrders(
      context,
      writer,
      backup,
      policy,
      progress.slice(0.1, 0.7),
    );
    await deleteUnusedSeededStatuses(writer, rows.statuses);
    await writer.refreshListings((fraction) => progress.slice(0.7, 1).report(fraction));
    return { counts: { ...counts, ...orderCounts } };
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

function chooseAction(state: RowState | undefined, policy: MatchPolicy | 'overwriteAll'): Action {
  if (policy === 'overwriteAll' || state === 'removed') return 'overwrite';
  if (state === 'live') return policy === 'replace' ? 'overwrite' : 'skip';
  return 'insert';
}

/** An order is restored or skipped whole, with its lines and payments. Returns the written counts. */
async function restoreOrders(
  context: ServiceContext,
  writer: Writer,
  { rows, hasPaymentsFile }: Backup,
  policy: MatchPolicy,
  progress: Progress,
): Promise<{ orders: number; payments: number }> {
  const insertedIds = new Set<string>();
  const overwrittenIds = new Set<string>();
  await progress.slice(0, 0.35).forEachBatch(rows.orders, async (orders) => {
    const previousOrders = await findRows(writer.database, 'orders', orders.map(getId));
    const { inserted, overwritten } = await restoreRows(writer, 'orders', orders, policy);
    for (const id of inserted) insertedIds.add(id);
    for (const id of overwritten) overwrittenIds.add(id);

    const restoredIds = [...inserted, ...overwritten];
    const previousDeadlines = new Map(previousOrders.map((order) => [order.id, order.deadline]));
    await updateOrderReminders(writer, restoredIds, previousDeadlines);
    await scheduleDefaultReminders(context, writer, restoredIds);
  });

  const parents = { insertedIds, overwrittenIds, policy };
  await restoreChildren(writer, 'orderItems', rows.orderItems, parents, progress.slice(0.35, 0.8));
  if (hasPaymentsFile) {
    await restoreChildren(writer, 'payments', rows.payments, parents, progress.slice(0.8, 1));
  }
  const payments = rows.payments.filter(
    ({ orderId }) => insertedIds.has(orderId) || overwrittenIds.has(orderId),
  );
  return { orders: insertedIds.size + overwrittenIds.size, payments: payments.length };
}

/** An overwritten order ends up with exactly the backup's children. */
async function restoreChildren(
  writer: Writer,
  tableName: 'orderItems' | 'payments',
  children: readonly (OrderItem | Payment)[],
  { insertedIds, overwrittenIds, policy }: RestoredOrders,
  progress: Progress,
): Promise<void> {
  const extraIds = new Set(await listLiveChildIds(writer.database, tableName, [...overwrittenIds]));
  await progress.forEachBatch(children, async (batch) => {
    const ofInsertedOrders = batch.filter((child) => insertedIds.has(child.orderId));
    const ofOverwrittenOrders = batch.filter((child) => overwrittenIds.has(child.orderId));
    await restoreRows(writer, tableName, ofInsertedOrders, policy);
    await restoreRows(writer, tableName, ofOverwrittenOrders, 'overwriteAll');
    for (const { id } of batch) extraIds.delete(id);
  });
  await writer.updateRows(tableName, [...extraIds], { deletedAt: writer.now });
}

/** A status that is unedited on both sides, and seeded in the same language, is already there. */
async function omitUnchangedSeededStatuses(
  writer: Writer,
  backupStatuses: readonly Status[],
): Promise<Status[]> {
  const seededStatuses = (await listStatuses(writer.database)).filter(
    ({ updatedAt }) => updatedAt === 0,
  );
  return backupStatuses.filter(
    ({ id, name, updatedAt }) =>
      updatedAt > 0 || !seededStatuses.some((status) => status.id === id && status.name === name),
  );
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

    // This supersedes the seeded version only, and loses to any edit in the cloud.
    const deletion = {
      updatedAt: EARLIEST_UPDATED_AT,
      deletedAt: writer.now,
      replacementStatusId: replacement.id,
    };
    await writer.saveVersions('statuses', [{ ...status, ...deletion }], { shouldUpload: true });
  }
}

function getId(row: { id: string }): string {
  return row.id;
}
