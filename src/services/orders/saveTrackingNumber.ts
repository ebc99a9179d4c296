import { runWrite } from '../../database/write/runWrite';
import { orderInputSchema } from '../../domain/inputs';
import { getStoredRow } from '../getStoredRow';
import type { ServiceContext } from '../serviceContext';

/** @throws ServiceError `recordErased` when the order has been purged. */
export async function saveTrackingNumber(
  context: ServiceContext,
  orderId: string,
  text: string,
): Promise<void> {
  const trackingNumber = orderInputSchema.shape.trackingNumber.parse(text);
  await runWrite(context, async (writer) => {
    const order = await getStoredRow(writer.database, 'orders', orderId);
    await writer.saveRows('orders', [{ ...order, trackingNumber }]);
  });
}
