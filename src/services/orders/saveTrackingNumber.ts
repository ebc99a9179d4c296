import { findRows } from '../../database/bulkSql';
import { runWrite } from '../../database/write/runWrite';
import { orderInputSchema } from '../../domain/inputs';
import type { ServiceContext } from '../serviceContext';
import { ServiceError } from '../serviceError';

/** @throws ServiceError `recordErased` when the order has been purged. */
export async function saveTrackingNumber(
  context: ServiceContext,
  orderId: string,
  text: string,
): Promise<void> {
  const trackingNumber = orderInputSchema.shape.trackingNumber.parse(text);
  await runWrite(context, async (writer) => {
    const [order] = await findRows(writer.database, 'orders', [orderId]);
    if (!order) throw new ServiceError('recordErased', `orders has no row with id ${orderId}`);
    await writer.saveRows('orders', [{ ...order, trackingNumber }]);
  });
}
