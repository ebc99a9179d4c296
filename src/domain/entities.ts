/** The records that the app stores and syncs. */

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** `YYYY-MM-DD`. It names a day and has no time zone. */
export type CalendarDate = string;

/** An integer amount in the currency's smallest unit: cents for USD, yen for JPY. */
export type MinorUnits = number;

export interface SyncedRow {
  id: string;
  updatedAt: Timestamp;
  /** Set by a soft deletion. The row is purged `RETENTION_DAYS` later. */
  deletedAt: Timestamp | null;
  /** When a backup last restored this row. Lets a restore take precedence over an earlier purge. */
  restoredAt: Timestamp | null;
}

export interface Order extends SyncedRow {
  title: string;
  customerId: string | null;
  orderDate: CalendarDate;
  deadline: Timestamp | null;
  statusId: string;
  shippingFee: MinorUnits;
  discount: MinorUnits;
  notes: string;
  trackingNumber: string;
  documentNumber: string;
  shippedAt: Timestamp | null;
  createdAt: Timestamp;
}

/** A line of an order. It keeps its own name and amounts, whatever happens to its product. */
export interface OrderItem extends SyncedRow {
  orderId: string;
  productId: string | null;
  name: string;
  quantity: number;
  unitPrice: MinorUnits;
  /** `null` when the cost is unknown, which differs from a cost of 0. */
  unitCost: MinorUnits | null;
  position: number;
}

export interface Customer extends SyncedRow {
  name: string;
  /** Furigana or another phonetic spelling, used for sorting and search. */
  reading: string;
  postalCode: string;
  address1: string;
  address2: string;
  city: string;
  region: string;
  /** ISO 3166-1 alpha-2, or empty when unknown. */
  countryCode: string;
  /** `null` selects the automatic honorific; the empty string selects none. */
  honorific: string | null;
  phone: string;
  email: string;
  snsHandle: string;
  notes: string;
  createdAt: Timestamp;
}

export interface Product extends SyncedRow {
  name: string;
  unitPrice: MinorUnits;
  unitCost: MinorUnits | null;
  sku: string;
  category: string;
  stockNote: string;
  active: boolean;
  createdAt: Timestamp;
}

export interface Status extends SyncedRow {
  name: string;
  /** `#RRGGBB`. */
  color: string;
  sortOrder: number;
  countsAsSales: boolean;
  isFinished: boolean;
  /** Set on deletion: the status under which orders that still reference this one are listed. */
  replacementStatusId: string | null;
}

export const PAYMENT_METHODS = ['cash', 'card', 'bankTransfer', 'online', 'other'] as const;

export interface Payment extends SyncedRow {
  orderId: string;
  amount: MinorUnits;
  paymentDate: CalendarDate;
  paymentMethod: (typeof PAYMENT_METHODS)[number];
}

export interface Photo extends SyncedRow {
  ownerType: 'order' | 'customer' | 'product';
  ownerId: string;
  /** Relative to the documents directory, whose absolute path changes with each iOS app update. */
  filePath: string;
  caption: string;
  createdAt: Timestamp;
}

export interface Reminder extends SyncedRow {
  orderId: string | null;
  title: string;
  fireAt: Timestamp;
  kind: 'deadline' | 'custom';
  /** `fired` is never stored: it follows from `fireAt` and the clock. */
  state: 'scheduled' | 'cancelled';
}

/** One setting. Each syncs separately, and a default that was never changed has no row. */
export interface SettingRow extends SyncedRow {
  /** The JSON encoding of the setting named by `id`. */
  value: string;
}
