import type { Status } from '../../domain/entities';
import type { SyncedTableName, SyncedTables, TableName } from '../schema';

type AnySyncedRow = SyncedTables[SyncedTableName];

const SEARCHED_TABLES: readonly SyncedTableName[] = ['orders', 'customers', 'products'];

/** Collects what one transaction changed, and which listings that makes stale. */
export class ChangeSet {
  readonly changedTables = new Set<TableName>();
  readonly orderIds = new Set<string>();
  readonly customerIds = new Set<string>();
  readonly productIds = new Set<string>();
  /** Each changed status as it was before the transaction; `undefined` if it did not exist. */
  readonly previousStatuses = new Map<string, Status | undefined>();
  /** Whether a row was purged whose text a search index may hold. */
  hasPurgedSearchText = false;

  /** `previousRow` is absent for an insertion, and `nextRow` for a purge. */
  addRowChange(
    tableName: SyncedTableName,
    id: string,
    previousRow: AnySyncedRow | undefined,
    nextRow: AnySyncedRow | undefined,
  ): void {
    this.changedTables.add(tableName);
    if (!nextRow && SEARCHED_TABLES.includes(tableName)) this.hasPurgedSearchText = true;
    switch (tableName) {
      case 'orders':
        this.orderIds.add(id);
        break;
      case 'orderItems':
      case 'payments':
        for (const row of [previousRow, nextRow]) {
          if (row && 'orderId' in row && row.orderId !== null) this.orderIds.add(row.orderId);
        }
        break;
      case 'customers':
        this.customerIds.add(id);
        break;
      case 'products':
        this.productIds.add(id);
        break;
      case 'statuses':
        if (!this.previousStatuses.has(id)) {
          this.previousStatuses.set(id, previousRow as Status | undefined);
        }
        break;
      default:
        break;
    }
  }

  clearStaleListings(): void {
    this.orderIds.clear();
    this.customerIds.clear();
    this.productIds.clear();
    this.previousStatuses.clear();
    this.hasPurgedSearchText = false;
  }
}
