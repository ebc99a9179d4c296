/** The backup format: one file for each table, with one column for each field. */
import { z } from 'zod';

import type { SyncedTables } from '../../database/schema';
import { PAYMENT_METHODS } from '../../domain/entities';
import {
  countryCodeSchema,
  emailSchema,
  nameSchema,
  notesSchema,
  shortTextSchema,
  textSchema,
} from '../../domain/fieldSchemas';
import { orderItemInputSchema, statusInputSchema } from '../../domain/inputs';
import {
  amountCodec,
  booleanCodec,
  calendarDateCodec,
  createNullableCodec,
  createTextCodec,
  deadlineCodec,
  honorificCodec,
  idCodec,
  integerCodec,
  quantityCodec,
  timestampCodec,
  totalCodec,
  type ColumnCodec,
} from './columnCodecs';

/** Referenced tables come before the tables that reference them. */
export const BACKUP_TABLE_NAMES = [
  'statuses',
  'customers',
  'products',
  'orders',
  'orderItems',
  'payments',
] as const;

export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];

export type BackupRows = { [Name in BackupTableName]: SyncedTables[Name][] };

/** A backup holds no deleted row, so these fields have no column and are restored as `null`. */
type OmittedField = 'deletedAt' | 'restoredAt' | 'replacementStatusId';

interface BackupTable<Row> {
  fileName: string;
  /** A field that is added to an entity does not compile until it has a column here. */
  columns: { [Field in Exclude<keyof Row, OmittedField>]: ColumnCodec<Row[Field]> };
}

const nameCodec = createTextCodec(nameSchema);
const shortTextCodec = createTextCodec(shortTextSchema);
const textCodec = createTextCodec(textSchema);
const notesCodec = createTextCodec(notesSchema);

export const BACKUP_TABLES: { [Name in BackupTableName]: BackupTable<SyncedTables[Name]> } = {
  statuses: {
    fileName: 'statuses.csv',
    columns: {
      id: idCodec,
      name: nameCodec,
      color: createTextCodec(statusInputSchema.shape.color),
      sortOrder: integerCodec,
      countsAsSales: booleanCodec,
      isFinished: booleanCodec,
      updatedAt: timestampCodec,
    },
  },
  customers: {
    fileName: 'customers.csv',
    columns: {
      id: idCodec,
      name: nameCodec,
      reading: shortTextCodec,
      // Not checked against the country: edits merged from two devices can make them disagree.
      postalCode: shortTextCodec,
      address1: textCodec,
      address2: textCodec,
      city: shortTextCodec,
      region: shortTextCodec,
      countryCode: createTextCodec(countryCodeSchema),
      honorific: honorificCodec,
      phone: shortTextCodec,
      email: createTextCodec(emailSchema),
      snsHandle: shortTextCodec,
      notes: notesCodec,
      createdAt: timestampCodec,
      updatedAt: timestampCodec,
    },
  },
  products: {
    fileName: 'products.csv',
    columns: {
      id: idCodec,
      name: nameCodec,
      unitPrice: amountCodec,
      unitCost: createNullableCodec(amountCodec),
      sku: shortTextCodec,
      category: shortTextCodec,
      stockNote: notesCodec,
      active: booleanCodec,
      createdAt: timestampCodec,
      updatedAt: timestampCodec,
    },
  },
  orders: {
    fileName: 'orders.csv',
    columns: {
      id: idCodec,
      title: nameCodec,
      customerId: createNullableCodec(idCodec),
      orderDate: calendarDateCodec,
      deadline: createNullableCodec(deadlineCodec),
      statusId: idCodec,
      shippingFee: amountCodec,
      discount: amountCodec,
      notes: notesCodec,
      trackingNumber: shortTextCodec,
      documentNumber: shortTextCodec,
      shippedAt: createNullableCodec(timestampCodec),
      createdAt: timestampCodec,
      updatedAt: timestampCodec,
    },
  },
  orderItems: {
    fileName: 'order_items.csv',
    columns: {
      id: idCodec,
      orderId: idCodec,
      productId: createNullableCodec(idCodec),
      name: createTextCodec(orderItemInputSchema.shape.name),
      quantity: quantityCodec,
      unitPrice: amountCodec,
      unitCost: createNullableCodec(amountCodec),
      position: integerCodec,
      updatedAt: timestampCodec,
    },
  },
  payments: {
    fileName: 'payments.csv',
    columns: {
      id: idCodec,
      orderId: idCodec,
      amount: totalCodec,
      paymentDate: calendarDateCodec,
      paymentMethod: createTextCodec(z.enum(PAYMENT_METHODS)),
      updatedAt: timestampCodec,
    },
  },
};

/** These derived columns of orders.csv let a restore detect that a child table's file was cut off. */
export const CHILD_COUNT_COLUMNS = ['itemCount', 'paymentCount'] as const;

export type ChildCountColumn = (typeof CHILD_COUNT_COLUMNS)[number];

export function listColumns(tableName: BackupTableName): [string, ColumnCodec<unknown>][] {
  const columns: Record<string, ColumnCodec<unknown>> = BACKUP_TABLES[tableName].columns;
  return Object.entries(columns);
}

export function listColumnsOfKind(tableName: BackupTableName, kind: 'amount' | 'date'): string[] {
  return listColumns(tableName).flatMap(([column, codec]) => (codec.kind === kind ? column : []));
}

/** A file with amounts also has a `currency` column. */
export function hasAmountColumns(tableName: BackupTableName): boolean {
  return listColumnsOfKind(tableName, 'amount').length > 0;
}
