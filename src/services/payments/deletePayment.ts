import { runWrite } from '../../database/write/runWrite';
import type { ServiceContext } from '../serviceContext';

export async function deletePayment(context: ServiceContext, paymentId: string): Promise<void> {
  await runWrite(context, (writer) =>
    writer.updateRows('payments', [paymentId], { deletedAt: writer.now }),
  );
}

export async function undoPaymentDeletion(
  context: ServiceContext,
  paymentId: string,
): Promise<void> {
  await runWrite(context, (writer) =>
    writer.updateRows('payments', [paymentId], { deletedAt: null }),
  );
}
