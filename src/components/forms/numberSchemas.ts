/** Schemas that read typed numbers and then apply the domain's rules to them. */
import { z } from 'zod';

import type { MinorUnits } from '../../domain/entities';
import { amountSchema, quantitySchema } from '../../domain/fieldSchemas';
import { formatPlainAmount, parseAmount, type AmountNotation } from '../../domain/money';

/** Reads empty text as `null`. */
export function createOptionalAmountTextSchema(
  notation: AmountNotation,
): z.ZodType<MinorUnits | null, string> {
  return z
    .string()
    .transform((text, context) => {
      if (text.trim() === '') return null;
      const amount = parseAmount(text, notation);
      if (amount === null) context.addIssue({ code: 'custom', message: 'invalidAmount' });
      return amount;
    })
    .pipe(amountSchema.nullable());
}

/** Reads empty text as 0. */
export function createAmountTextSchema(notation: AmountNotation): z.ZodType<MinorUnits, string> {
  return createOptionalAmountTextSchema(notation).transform((amount) => amount ?? 0);
}

export const quantityTextSchema = z
  .string()
  .transform((text) => parseAmount(text, { decimalCount: 0, decimalSeparator: '.' }) ?? 0)
  .pipe(quantitySchema);

/** The inverse of `createOptionalAmountTextSchema`. */
export function toOptionalAmountText(amount: MinorUnits | null, notation: AmountNotation): string {
  return amount === null ? '' : formatPlainAmount(amount, notation);
}

/** The inverse of `createAmountTextSchema`. */
export function toAmountText(amount: MinorUnits, notation: AmountNotation): string {
  return toOptionalAmountText(amount || null, notation);
}
