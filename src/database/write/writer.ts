import { chunk } from 'es-toolkit/array/chunk';

import { getChangedFields } from '../../domain/edits';
import type { SyncedRow, Timestamp } from '../../domain/entities';
import {
  BATCH_SIZE,
  deleteRows,
  findRows,
  findTombstones,
  replaceRows,
  toSqlList,
} from '../bulkSql';
import type {
  Database,
  ReplacedVersionRow,
  RowVersion,
  SyncedTableName,
  SyncedTables,
} from '../schema';
import type { ChangeSet } from './changeSet';
import { refreshListings, type BatchListener } from './refreshListings';

/** A row without the fields that the writer maintains. `deletedAt` defaults to `null`. */
export type RowContent<Name extends SyncedTableName> = Omit<
  SyncedTables[Name],
  'updatedAt' | 'deletedAt' | 'restoredAt'
> &
  Partial<Pick<SyncedRow, 'deletedAt' | 'restoredAt'>>;

export type RowFields<Name extends SyncedTableName> = Partial<
  Omit<SyncedTables[Name], 'id' | 'updatedAt'>
>;

type VersionKey = Pick<SyncedRow, 'id' | 'updatedAt'>;

interface VersionOptions {
  /** Whether the version enters the outbox. If not, an outbox entry for the row is removed. */
  shouldUpload: boolean;
}

/** The operations available inside `runWrite`. */
export class Writer {
  constructor(
    /** The open transaction, for reads. Its listings are stale until they are refreshed. */
    readonly database: Database,
    /** The clock's time when the transaction began. */
    readonly now: Timestamp,
    private readonly changeSet: ChangeSet,
  ) {}

  /** Inserts or replaces rows. Those whose content changed get a new `updatedAt` and are queued. */
  async saveRows<Name extends SyncedTableName>(
    tableName: Name,
    contents: readonly RowContent<Name>[],
  ): Promise<void> {
    for (const batch of chunk(contents, BATCH_SIZE)) {
      const ids = batch.map(getRowId);
      const previousRows = await this.findRowsById(tableName, ids);
      const purgeTimes = await this.findPurgeTimes(tableName, ids);

      const changedRows: SyncedTables[Name][] = [];
      for (const content of batch) {
        const id = getRowId(content);
        const previousRow = previousRows.get(id);
        const defaults = { deletedAt: null, restoredAt: previousRow?.restoredAt ?? null };
        const row = { ...defaults, ...content, updatedAt: previousRow?.updatedAt };
        if (previousRow && Object.keys(getChangedFields<object>(previousRow, row)).length === 0) {
          continue;
        }
        const purgeTime = purgeTimes.get(id);
        const updatedAt = this.calculateUpdatedAt(previousRow ?? { updatedAt: purgeTime ?? 0 });
        changedRows.push(supersedePurge({ ...row, updatedAt } as SyncedTables[Name], purgeTime));
      }
      await this.storeRows(tableName, changedRows, previousRows, { shouldUpload: true });
    }
  }

  /** Sets `fields` on the rows with `ids`. An id without a row is ignored. */
  async updateRows<Name extends SyncedTableName>(
    tableName: Name,
    ids: readonly string[],
    fields: RowFields<Name>,
  ): Promise<void> {
    for (const batchIds of chunk(ids, BATCH_SIZE)) {
      const rows = await findRows(this.database, tableName, batchIds);
      await this.saveRows(
        tableName,
        rows.map((row) => ({ ...row, ...fields })),
      );
    }
  }

  /** Stores rows with the `updatedAt` they carry: seeded rows, and rows from a backup or the cloud. */
  async saveVersions<Name extends SyncedTableName>(
    tableName: Name,
    rows: readonly SyncedTables[Name][],
    options: VersionOptions,
  ): Promise<void> {
    for (const batch of chunk(rows, BATCH_SIZE)) {
      const ids = batch.map(getRowId);
      const previousRows = await this.findRowsById(tableName, ids);
      const purgeTimes = options.shouldUpload ? await this.findPurgeTimes(tableName, ids) : null;
      const nextRows = batch.map((row) => supersedePurge(row, purgeTimes?.get(row.id)));
      await this.storeRows(tableName, nextRows, previousRows, options);
    }
  }

  /** Erases the rows with `ids` and queues a content-free tombstone for each. */
  async purgeRows(tableName: SyncedTableName, ids: readonly string[]): Promise<void> {
    for (const batchIds of chunk(ids, BATCH_SIZE)) {
      const rows = await findRows(this.database, tableName, batchIds);
      const tombstones = rows.map((row) => ({
        id: row.id,
        updatedAt: this.calculateUpdatedAt(row),
      }));
      await this.saveTombstones(tableName, tombstones, { shouldUpload: true });
    }
  }

  /** Stores tombstones with the `updatedAt` they carry, and erases every version of their rows. */
  async saveTombstones(
    tableName: SyncedTableName,
    tombstones: readonly VersionKey[],
    options: VersionOptions,
  ): Promise<void> {
    if (tombstones.length === 0) return;
    const ids = tombstones.map(getRowId);
    const rows = await findRows(this.database, tableName, ids);
    for (const row of rows) this.changeSet.addRowChange(tableName, row.id, row, undefined);
    const replacedVersions = await this.database
      .selectFrom('replacedVersions')
      .select('id')
      .where('tableName', '=', tableName)
      .where('rowId', 'in', toSqlList(rows.map(getRowId)))
      .execute();
    await this.deleteReplacedVersions(replacedVersions.map(getRowId));

    const versions = toRowVersions(tableName, tombstones);
    await deleteRows(this.database, tableName, ids);
    await replaceRows(this.database, 'tombstones', versions);
    await this.updateOutbox(tableName, versions, options);
  }

  /** Adds stored versions to the outbox. */
  async queueVersions(tableName: SyncedTableName, versions: readonly VersionKey[]): Promise<void> {
    if (versions.length === 0) return;
    await this.updateOutbox(tableName, toRowVersions(tableName, versions), { shouldUpload: true });
  }

  /** Removes versions that have reached the cloud from the outbox. */
  async dequeueVersions(
    tableName: SyncedTableName,
    versions: readonly VersionKey[],
  ): Promise<void> {
    await this.deleteVersions('outbox', tableName, versions.map(getRowId));
  }

  /** Stores a JSON value that stays on this device. */
  async saveLocalValue(id: string, value: unknown): Promise<void> {
    await replaceRows(this.database, 'localValues', [{ id, value: JSON.stringify(value) }]);
    this.changeSet.changedTables.add('localValues');
  }

  async saveReplacedVersions(versions: readonly ReplacedVersionRow[]): Promise<void> {
    if (versions.length === 0) return;
    await replaceRows(this.database, 'replacedVersions', versions);
    this.changeSet.changedTables.add('replacedVersions');
  }

  async deleteReplacedVersions(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await deleteRows(this.database, 'replacedVersions', ids);
    this.changeSet.changedTables.add('replacedVersions');
  }

  /** Refreshes the listings before the operation ends, for a large write that reports progress. */
  refreshListings(onBatch: BatchListener): Promise<void> {
    return refreshListings(this.database, this.changeSet, onBatch);
  }

  /** Increases strictly, so a change made under a slow clock still supersedes `previous`. */
  private calculateUpdatedAt(previous: {
    updatedAt: Timestamp;
    restoredAt?: Timestamp | null;
  }): Timestamp {
    return Math.max(this.now, previous.updatedAt + 1, previous.restoredAt ?? 0);
  }

  private async storeRows<Name extends SyncedTableName>(
    tableName: Name,
    rows: readonly SyncedTables[Name][],
    previousRows: ReadonlyMap<string, SyncedTables[Name]>,
    options: VersionOptions,
  ): Promise<void> {
    if (rows.length === 0) return;
    for (const row of rows) {
      this.changeSet.addRowChange(tableName, row.id, previousRows.get(row.id), row);
    }
    await replaceRows<SyncedTableName>(this.database, tableName, rows);
    await this.deleteVersions('tombstones', tableName, rows.map(getRowId));
    await this.updateOutbox(tableName, toRowVersions(tableName, rows), options);
  }

  private async updateOutbox(
    tableName: SyncedTableName,
    versions: readonly RowVersion[],
    { shouldUpload }: VersionOptions,
  ): Promise<void> {
    if (shouldUpload) {
      await replaceRows(this.database, 'outbox', versions);
      this.changeSet.changedTables.add('outbox');
    } else {
      await this.deleteVersions('outbox', tableName, versions.map(getRowId));
    }
  }

  private async deleteVersions(
    versionTable: 'outbox' | 'tombstones',
    tableName: SyncedTableName,
    ids: readonly string[],
  ): Promise<void> {
    await this.database
      .deleteFrom(versionTable)
      .where('tableName', '=', tableName)
      .where('id', 'in', toSqlList(ids))
      .execute();
  }

  private async findRowsById<Name extends SyncedTableName>(
    tableName: Name,
    ids: readonly string[],
  ): Promise<Map<string, SyncedTables[Name]>> {
    const rows = await findRows(this.database, tableName, ids);
    return new Map(rows.map((row) => [row.id, row]));
  }

  private async findPurgeTimes(
    tableName: SyncedTableName,
    ids: readonly string[],
  ): Promise<Map<string, Timestamp>> {
    const tombstones = await findTombstones(this.database, tableName, ids);
    return new Map(tombstones.map(({ id, updatedAt }) => [id, updatedAt]));
  }
}

function getRowId(row: { id: string }): string {
  return row.id;
}

/** Dates a row that replaces a tombstone after it, so that it wins on every device and clock. */
function supersedePurge<Row extends SyncedRow>(row: Row, purgeTime: Timestamp | undefined): Row {
  if (purgeTime === undefined) return row;
  return { ...row, restoredAt: Math.max(row.restoredAt ?? 0, purgeTime + 1) };
}

function toRowVersions(tableName: SyncedTableName, rows: readonly VersionKey[]): RowVersion[] {
  return rows.map(({ id, updatedAt }) => ({ tableName, id, updatedAt }));
}
