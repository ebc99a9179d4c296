import { runWrite } from '../../database/write/runWrite';
import { getChangedFields, type Edit } from '../../domain/edits';
import { productInputSchema, type ProductInput } from '../../domain/inputs';
import { findEditedRow } from '../findEditedRow';
import { attachPhotos, type PendingPhoto } from '../photos/photoRows';
import type { ServiceContext } from '../serviceContext';
import { saveCurrencyWithAmounts } from '../settings/currency';

/**
 * `currency` is the one in which the form's amounts were entered. `pendingPhotos` are those that
 * the form received from `pickPendingPhotos`.
 */
export async function saveProduct(
  context: ServiceContext,
  edit: Edit<ProductInput> & { currency: string; pendingPhotos?: readonly PendingPhoto[] },
): Promise<void> {
  const input = productInputSchema.parse(edit.input);
  await runWrite(context, async (writer) => {
    const storedProduct = await findEditedRow(writer, 'products', edit);
    const product = storedProduct
      ? { ...storedProduct, ...getChangedFields(edit.initialInput, input), deletedAt: null }
      : { ...input, id: edit.id, createdAt: writer.now };
    await saveCurrencyWithAmounts(writer, edit.currency, [input.unitPrice, input.unitCost]);
    await writer.saveRows('products', [product]);
    await attachPhotos(
      writer,
      { ownerType: 'product', ownerId: edit.id },
      edit.pendingPhotos ?? [],
    );
  });
}
