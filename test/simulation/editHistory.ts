/**
 * Decides whether an edit was lost, without consulting timestamps. Each edit writes a marker that
 * no other edit uses. It is superseded only by a change made on a device that showed that marker.
 */
import { listRows } from '../helpers/csvFiles';
import type { SyncDevice } from '../helpers/syncDevices';

/** The column that holds the marker, in each table that the simulation edits. */
export const MARKER_COLUMNS = {
  orders: 'title',
  orderItems: 'name',
  customers: 'name',
  products: 'name',
  statuses: 'name',
  payments: 'amount',
  photos: 'caption',
  settings: 'value',
} as const;

export type MarkedTable = keyof typeof MARKER_COLUMNS;

export type MarkedRow = Record<string, unknown> & { id: string };

function readMarker(tableName: MarkedTable, row: MarkedRow) {
  const value = row[MARKER_COLUMNS[tableName]];
  return Number(tableName === 'settings' ? JSON.parse(String(value)) : value);
}

export class EditHistory {
  /** The id of the record that each edit's row belongs to, or `null`, by marker. */
  private readonly parentIds = new Map<number, string | null>();
  private readonly supersededMarkers = new Set<number>();
  private readonly keptMarkers = new Set<number>();
  /** The ids of the rows that any device has purged, even if they have returned since. */
  readonly purgedIds = new Set<string>();
  /** An order that is restored into a finished status gets no reminder. */
  readonly finishedRestoreIds = new Set<string>();

  get editCount() {
    return this.parentIds.size;
  }

  get keptCount() {
    return this.keptMarkers.size;
  }

  addEdit(parentId: string | null = null) {
    const marker = this.parentIds.size + 1;
    this.parentIds.set(marker, parentId);
    return marker;
  }

  /** Records that a device knowingly edited or deleted `row`. */
  supersedeRow(tableName: MarkedTable, row: MarkedRow) {
    this.supersededMarkers.add(readMarker(tableName, row));
  }

  /** Notes replaced versions and tombstones as they appear, since both can disappear again. */
  observeDevice({ changeFeed, database }: SyncDevice) {
    changeFeed.subscribe(async (changedTables) => {
      if (!changedTables.has('replacedVersions')) return;
      for (const version of await database.selectFrom('replacedVersions').selectAll().execute()) {
        const tableName = version.tableName as MarkedTable;
        if (tableName in MARKER_COLUMNS) {
          this.keptMarkers.add(readMarker(tableName, JSON.parse(version.rowJson)));
        }
      }
    });
    changeFeed.subscribe(async (changedTables) => {
      if (!changedTables.has('orders')) return;
      const tombstones = await database.selectFrom('tombstones').select('id').execute();
      for (const { id } of tombstones) this.purgedIds.add(id);
    });
  }

  /** Returns the edits that are not on `device`, not superseded, and were never kept. */
  async findLostMarkers(device: SyncDevice) {
    const presentMarkers = new Set<number>();
    for (const tableName of Object.keys(MARKER_COLUMNS) as MarkedTable[]) {
      for (const row of await listRows(device, tableName)) {
        presentMarkers.add(readMarker(tableName, row));
      }
    }
    const accountedSets = [presentMarkers, this.supersededMarkers, this.keptMarkers];
    return [...this.parentIds]
      .filter(([, parentId]) => parentId === null || !this.purgedIds.has(parentId))
      .map(([marker]) => marker)
      .filter((marker) => !accountedSets.some((markers) => markers.has(marker)));
  }
}
