/** The tables' row types. `migrations/` creates the tables. */
import type { Kysely } from 'kysely';

import type {
  CalendarDate,
  Customer,
  MinorUnits,
  Order,
  OrderItem,
  Payment,
  Photo,
  Product,
  Reminder,
  SettingRow,
  Status,
  Timestamp,
} from '../domain/entities';
import type { OrderProfit } from '../domain/orderProfit';

/** These have no foreign key or UNIQUE constraint: sync can deliver a child before its parent. */
export interface SyncedTables {
  statuses: Status;
  customers: Customer;
  products: Product;
  orders: Order;
  orderItems: OrderItem;
  payments: Payment;
  photos: Photo;
  reminders: Reminder;
  settings: SettingRow;
}

export type SyncedTableName = keyof SyncedTables;

/** What lists, search and reports need of one non-deleted order, derived by the write path. */
export interface OrderListing extends OrderProfit {
  id: string;
  /** The status that the order is listed under, after following replacements. */
  statusId: string;
  customerId: string | null;
  orderDate: CalendarDate;
  shippedAt: Timestamp | null;
  createdAt: Timestamp;
  total: MinorUnits;
  paidAmount: MinorUnits;
  deadlineSortKey: number;
  searchKey: string;
}

/** The derived keys of one non-deleted customer or product. */
export interface NameListing {
  id: string;
  sortKey: string;
  searchKey: string;
}

/** Identifies one version of a synced row. */
export interface RowVersion {
  tableName: SyncedTableName;
  id: string;
  updatedAt: Timestamp;
}

/** What this device knows of one record in the cloud. */
export interface CloudRecordState {
  /** The record's name. */
  id: string;
  /** `null` while the record is not known to exist in the current zone. */
  changeTag: string | null;
  /** The push that wrote the last cloud version that this device merged. */
  mergedPushId: string | null;
  /** This device's push of the record whose response has not arrived. */
  sentPushId: string | null;
}

/** A version of a synced row that lost a conflict. */
export interface ReplacedVersionRow {
  id: string;
  tableName: SyncedTableName;
  rowId: string;
  /** The JSON encoding of the whole row. */
  rowJson: string;
  replacedAt: Timestamp;
}

export interface DatabaseSchema extends SyncedTables {
  orderListings: OrderListing;
  /** The number of `orderListings` by `statusId`. A status that never had an order has no row. */
  statusCounts: { id: string; orderCount: number };
  customerListings: NameListing;
  productListings: NameListing;
  /** The rows and tombstones whose current version is not in the cloud yet. */
  outbox: RowVersion;
  /** What remains of purged rows. A row and its tombstone never exist together. */
  tombstones: RowVersion;
  /** JSON values that stay on this device. */
  localValues: { id: string; value: string };
  cloudRecords: CloudRecordState;
  /** The photos whose file this device has uploaded or downloaded. */
  cloudFiles: { id: string };
  replacedVersions: ReplacedVersionRow;
  /** Cloud records that failed validation, by name. */
  quarantinedRecords: { id: string; payload: string; reason: string };
}

export type TableName = keyof DatabaseSchema;

export const LISTING_TABLE_NAMES = [
  'orderListings',
  'customerListings',
  'productListings',
] as const;

export type ListingTableName = (typeof LISTING_TABLE_NAMES)[number];

/** The database, or a transaction on it. */
export type Database = Kysely<DatabaseSchema>;

/** SQLite stores these as 0 or 1. Any result column with one of these names is read as a boolean. */
export const BOOLEAN_COLUMNS = ['active', 'countsAsSales', 'isFinished'];
