import { clamp } from 'es-toolkit/math/clamp';

import { findLastSavedPayment } from '../../database/queries/payments';
import { runWrite } from '../../database/write/runWrite';
import { toCalendarDate } from '../../domain/dates';
import { getChangedFields, type Edit } from '../../domain/edits';
import { MAX_AMOUNT } from '../../domain/money';
import {
  calculateBalance,
  paymentInputSchema,
  type PaidOrderAmounts,
  type PaymentInput,
} from '../../domain/payments';
import { findEditedRow } from '../findEditedRow';
import { getStoredRow } from '../getStoredRow';
import type { ServiceContext } from '../serviceContext';
import { saveCurrencyWithAmounts } from '../settings/currency';

/** Returns what the form of a new payment opens with: the balance, today and the last method used. */
export async function getDefaultPaymentInput(
  context: ServiceContext,
  order: PaidOrderAmounts,
): Promise<PaymentInput> {
  const lastPayment = await findLastSavedPayment(context.database);
  return {
    amount: clamp(calculateBalance(order), 0, MAX_AMOUNT),
    paymentDate: toCalendarDate(context.clock.now()),
    paymentMethod: lastPayment?.paymentMethod ?? 'cash',
  };
}

/**
 * `currency` is the one in which the amount was entered. A payment on an order that was deleted
 * while the form was open is stored, and returns with the order.
 *
 * @throws ServiceError `recordErased` when the order or the edited payment has been purged.
 */
export async function savePayment(
  context: ServiceContext,
  edit: Edit<PaymentInput> & { orderId: string; currency: string },
): Promise<void> {
  const { id, orderId } = edit;
  const input = paymentInputSchema.parse(edit.input);
  await runWrite(context, async (writer) => {
    await getStoredRow(writer.database, 'orders', orderId);
    const storedPayment = await findEditedRow(writer, 'payments', edit);
    const payment = storedPayment
      ? { ...storedPayment, ...getChangedFields(edit.initialInput, input), deletedAt: null }
      : { ...input, id, orderId };
    await saveCurrencyWithAmounts(writer, edit.currency, [input.amount]);
    await writer.saveRows('payments', [payment]);
  });
}
