import { findLiveRow } from '../../../database/bulkSql';
import { findLastDocumentNumber, isDocumentNumberTaken } from '../../../database/queries/printing';
import type { Database } from '../../../database/schema';
import { runWrite } from '../../../database/write/runWrite';
import type { Order } from '../../../domain/entities';
import { nameSchema } from '../../../domain/fieldSchemas';
import type { ServiceContext } from '../../serviceContext';
import { ServiceError } from '../../serviceError';

export const documentNumberSchema = nameSchema;

/** The number that precedes the first one. */
const INITIAL_NUMBER = '0000';

/** Returns `entries` with the next unused numbers on the orders that have none. Writes nothing. */
export async function proposeDocumentNumbers<Entry extends { order: Order }>(
  database: Database,
  entries: readonly Entry[],
): Promise<readonly Entry[]> {
  if (entries.every(({ order }) => order.documentNumber !== '')) return entries;

  let documentNumber = (await findLastDocumentNumber(database)) ?? INITIAL_NUMBER;
  return entries.map((entry) => {
    if (entry.order.documentNumber !== '') return entry;
    documentNumber = incrementDocumentNumber(documentNumber);
    return { ...entry, order: { ...entry.order, documentNumber } };
  });
}

/**
 * Sets the order's number, unless another order has it.
 *
 * @throws ServiceError `recordErased` when the order is missing or deleted.
 */
export async function saveDocumentNumber(
  context: ServiceContext,
  orderId: string,
  text: string,
): Promise<'saved' | 'duplicate'> {
  const documentNumber = documentNumberSchema.parse(text);
  return runWrite(context, async (writer) => {
    const order = await findLiveRow(writer.database, 'orders', orderId);
    if (!order) throw new ServiceError('recordErased', `orders has no live row with id ${orderId}`);
    if (await isDocumentNumberTaken(writer.database, documentNumber, orderId)) return 'duplicate';
    await writer.saveRows('orders', [{ ...order, documentNumber }]);
    return 'saved';
  });
}

/** Adds 1 to the final digits, and keeps their leading zeros. */
function incrementDocumentNumber(documentNumber: string): string {
  return documentNumber.replace(/\d+$/, (digits) =>
    String(BigInt(digits) + 1n).padStart(digits.length, '0'),
  );
}
