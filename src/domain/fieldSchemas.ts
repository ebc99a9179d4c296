/**
 * The rules for single fields, shared by forms, services and file imports.
 * Each failure's message is a `ValidationCode`, which the user interface translates.
 */
import { z } from 'zod';

import { MAX_AMOUNT } from './money';

export const MAX_NAME_LENGTH = 100;
export const MAX_TEXT_LENGTH = 500;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_QUANTITY = 9999;
export const MAX_ITEM_COUNT = 500;

const VALIDATION_CODES = [
  'required',
  'nameTooLong',
  'duplicateStatusName',
  'textTooLong',
  'notesTooLong',
  'tooManyItems',
  'invalidQuantity',
  'invalidAmount',
  'amountOutOfRange',
  'amountNotPositive',
  'invalidEmail',
  'invalidPostalCode',
  'invalidInternationalPostalCode',
  'invalidValue',
] as const;

export type ValidationCode = (typeof VALIDATION_CODES)[number];

export function toValidationCode(message: string | undefined): ValidationCode {
  return VALIDATION_CODES.find((code) => code === message) ?? 'invalidValue';
}

/** Lengths count code points, so an emoji or a rare kanji counts once. */
function createTextSchema(maxLength: number, code: ValidationCode): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength || [...text].length <= maxLength, code);
}

export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH, 'nameTooLong');
export const nameSchema = shortTextSchema.min(1, 'required');
export const textSchema = createTextSchema(MAX_TEXT_LENGTH, 'textTooLong');
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH, 'notesTooLong');

export const idSchema = z.string().min(1, 'required');
export const timestampSchema = z.int();
export const calendarDateSchema = z.iso.date();
export const countryCodeSchema = z.string().regex(/^([A-Z]{2})?$/);

export const amountSchema = z
  .int('amountOutOfRange')
  .min(0, 'amountOutOfRange')
  .max(MAX_AMOUNT, 'amountOutOfRange');

export const quantitySchema = z
  .int('invalidQuantity')
  .min(1, 'invalidQuantity')
  .max(MAX_QUANTITY, 'invalidQuantity');

export const emailSchema = textSchema
  .normalize('NFKC')
  .refine((email) => email === '' || /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email), 'invalidEmail');
