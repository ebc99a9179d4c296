/** Payments on an order, and the balance that they leave. */
import { z } from 'zod';

import { PAYMENT_METHODS, type MinorUnits } from './entities';
import { amountSchema, calendarDateSchema } from './fieldSchemas';

export const paymentInputSchema = z.object({
  amount: amountSchema.refine((amount) => amount !== 0, 'amountNotPositive'),
  paymentDate: calendarDateSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
});

export type PaymentInput = z.infer<typeof paymentInputSchema>;

export interface PaidOrderAmounts {
  total: MinorUnits;
  paidAmount: MinorUnits;
}

/** Returns the amount still due, which is negative when the order is overpaid. */
export function calculateBalance({ total, paidAmount }: PaidOrderAmounts): MinorUnits {
  return total - paidAmount;
}
