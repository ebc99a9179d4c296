/** What the maker enters for each kind of record, with its validation rules. */
import { z } from 'zod';

import {
  amountSchema,
  calendarDateSchema,
  countryCodeSchema,
  emailSchema,
  idSchema,
  MAX_ITEM_COUNT,
  nameSchema,
  notesSchema,
  quantitySchema,
  shortTextSchema,
  textSchema,
  timestampSchema,
} from './fieldSchemas';
import { findPostalCodeError, postalCodeSchema } from './postalCodes';
import { normalizeSearchText } from './searchText';

export const orderItemInputSchema = z.object({
  id: idSchema,
  productId: idSchema.nullable(),
  // Longer than a product name, because marketplace listings and their variations are.
  name: textSchema.min(1, 'required'),
  quantity: quantitySchema,
  unitPrice: amountSchema,
  unitCost: amountSchema.nullable(),
});

export const orderInputSchema = z.object({
  title: nameSchema,
  customerId: idSchema.nullable(),
  orderDate: calendarDateSchema,
  deadline: timestampSchema.nullable(),
  statusId: idSchema,
  /** `null` lets a move to a shipped status set the current time. */
  shippedAt: timestampSchema.nullable(),
  items: z.array(orderItemInputSchema).max(MAX_ITEM_COUNT, 'tooManyItems'),
  shippingFee: amountSchema,
  discount: amountSchema,
  trackingNumber: shortTextSchema,
  notes: notesSchema,
});

export const customerInputSchema = z
  .object({
    name: nameSchema,
    reading: shortTextSchema,
    postalCode: postalCodeSchema,
    address1: textSchema,
    address2: textSchema,
    city: shortTextSchema,
    region: shortTextSchema,
    countryCode: countryCodeSchema,
    honorific: shortTextSchema.nullable(),
    phone: shortTextSchema,
    email: emailSchema,
    snsHandle: shortTextSchema,
    notes: notesSchema,
  })
  .superRefine(({ postalCode, countryCode }, context) => {
    const message = findPostalCodeError(postalCode, countryCode);
    if (message) context.addIssue({ code: 'custom', path: ['postalCode'], message });
  });

export const productInputSchema = z.object({
  name: nameSchema,
  unitPrice: amountSchema,
  unitCost: amountSchema.nullable(),
  sku: shortTextSchema,
  category: shortTextSchema,
  stockNote: notesSchema,
  active: z.boolean(),
});

export const statusInputSchema = z.object({
  name: nameSchema,
  color: z.string().regex(/^#[\da-f]{6}$/i),
  countsAsSales: z.boolean(),
  isFinished: z.boolean(),
});

/**
 * Also refuses a name that search could not tell from one of `otherNames`. Sync can still deliver
 * two statuses of one name, so `currentName` is always accepted and either of them can be edited.
 */
export function createStatusFormSchema(
  currentName: string,
  otherNames: readonly string[],
): typeof statusInputSchema {
  const usedNames = otherNames.map(normalizeSearchText);
  return statusInputSchema.extend({
    name: nameSchema.refine(
      (name) => name === currentName || !usedNames.includes(normalizeSearchText(name)),
      'duplicateStatusName',
    ),
  });
}

export const senderInputSchema = z
  .object({
    senderName: shortTextSchema,
    senderPostalCode: postalCodeSchema,
    senderAddress: textSchema,
    senderCountryCode: countryCodeSchema,
  })
  .superRefine(({ senderPostalCode, senderCountryCode }, context) => {
    const message = findPostalCodeError(senderPostalCode, senderCountryCode);
    if (message) context.addIssue({ code: 'custom', path: ['senderPostalCode'], message });
  });

/** The sender together with the footer of documents, which one form edits. */
export const letterheadInputSchema = senderInputSchema.safeExtend({ documentFooter: textSchema });

export type OrderItemInput = z.infer<typeof orderItemInputSchema>;
export type OrderInput = z.infer<typeof orderInputSchema>;
export type CustomerInput = z.infer<typeof customerInputSchema>;

export const EMPTY_CUSTOMER_INPUT: CustomerInput = {
  name: '',
  reading: '',
  postalCode: '',
  address1: '',
  address2: '',
  city: '',
  region: '',
  countryCode: '',
  honorific: null,
  phone: '',
  email: '',
  snsHandle: '',
  notes: '',
};
export type ProductInput = z.infer<typeof productInputSchema>;
export type StatusInput = z.infer<typeof statusInputSchema>;
export type SenderInput = z.infer<typeof senderInputSchema>;
export type LetterheadInput = z.infer<typeof letterheadInputSchema>;
