/**
 * What a cloud record may contain. Unlike the form schemas, these transform nothing, so every
 * device stores the same bytes. They reject whatever a query or a screen could not handle.
 */
import { z } from 'zod';

import type { SyncedTableName, SyncedTables } from '../../database/schema';
import { PAYMENT_METHODS } from '../../domain/entities';
import {
  amountSchema,
  calendarDateSchema,
  countryCodeSchema,
  MAX_NOTES_LENGTH,
  quantitySchema,
} from '../../domain/fieldSchemas';
import { statusInputSchema } from '../../domain/inputs';

/** The years of a calendar date, 0 to 9999, with a margin for any time zone's offset. */
export const cloudTimestampSchema = z
  .int()
  .min(Date.parse('0000-01-02T00:00:00Z'))
  .max(Date.parse('9999-12-31T00:00:00Z'));

/** A code point is at most two UTF-16 code units. */
const text = z.string().max(2 * MAX_NOTES_LENGTH);
const requiredText = text.min(1);
const optionalId = requiredText.nullable();
const optionalTimestamp = cloudTimestampSchema.nullable();
const index = z.int32();

const syncFields = { deletedAt: optionalTimestamp, restoredAt: optionalTimestamp };

export const CLOUD_FIELD_SCHEMAS: {
  [Name in SyncedTableName]: z.ZodType<Omit<SyncedTables[Name], 'id' | 'updatedAt'>>;
} = {
  // Tables are pushed in this order: the currency before amounts, lines and payments before their
  // order so that it appears with its final total, and photos last because files take longest.
  settings: z.strictObject({ ...syncFields, value: text }),
  statuses: z.strictObject({
    ...syncFields,
    name: requiredText,
    color: statusInputSchema.shape.color,
    sortOrder: index,
    countsAsSales: z.boolean(),
    isFinished: z.boolean(),
    replacementStatusId: optionalId,
  }),
  customers: z.strictObject({
    ...syncFields,
    name: requiredText,
    reading: text,
    postalCode: text,
    address1: text,
    address2: text,
    city: text,
    region: text,
    countryCode: countryCodeSchema,
    honorific: text.nullable(),
    phone: text,
    email: text,
    snsHandle: text,
    notes: text,
    createdAt: cloudTimestampSchema,
  }),
  products: z.strictObject({
    ...syncFields,
    name: requiredText,
    unitPrice: amountSchema,
    unitCost: amountSchema.nullable(),
    sku: text,
    category: text,
    stockNote: text,
    active: z.boolean(),
    createdAt: cloudTimestampSchema,
  }),
  orderItems: z.strictObject({
    ...syncFields,
    orderId: requiredText,
    productId: optionalId,
    name: requiredText,
    quantity: quantitySchema,
    unitPrice: amountSchema,
    unitCost: amountSchema.nullable(),
    position: index,
  }),
  payments: z.strictObject({
    ...syncFields,
    orderId: requiredText,
    // An imported payment equals its order's total, which can exceed the limit of a single amount.
    amount: z.int().min(0),
    paymentDate: calendarDateSchema,
    paymentMethod: z.enum(PAYMENT_METHODS),
  }),
  orders: z.strictObject({
    ...syncFields,
    title: requiredText,
    customerId: optionalId,
    orderDate: calendarDateSchema,
    deadline: optionalTimestamp,
    statusId: requiredText,
    shippingFee: amountSchema,
    discount: amountSchema,
    notes: text,
    trackingNumber: text,
    documentNumber: text,
    shippedAt: optionalTimestamp,
    createdAt: cloudTimestampSchema,
  }),
  reminders: z.strictObject({
    ...syncFields,
    orderId: optionalId,
    title: text,
    fireAt: cloudTimestampSchema,
    kind: z.enum(['deadline', 'custom']),
    state: z.enum(['scheduled', 'cancelled']),
  }),
  photos: z.strictObject({
    ...syncFields,
    ownerType: z.enum(['order', 'customer', 'product']),
    ownerId: requiredText,
    filePath: text,
    caption: text,
    createdAt: cloudTimestampSchema,
  }),
};

/** Every synced table, in the order of pushing. */
export const SYNCED_TABLE_NAMES = Object.keys(CLOUD_FIELD_SCHEMAS) as SyncedTableName[];
