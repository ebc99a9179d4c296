import { findRows } from '../../database/bulkSql';
import { runWrite } from '../../database/write/runWrite';
import type { RowContent, Writer } from '../../database/write/writer';
import { getChangedFields, type Edit } from '../../domain/edits';
import { orderInputSchema, type OrderInput, type OrderItemInput } from '../../domain/inputs';
import { calculateShippedAt } from '../../domain/statuses';
import { findEditedRow } from '../findEditedRow';
import type { ServiceContext } from '../serviceContext';
import { saveCurrencyWithAmounts } from '../settings/currency';
import { getLiveStatus } from '../statuses/getLiveStatus';

/** `currency` is the one in which the form's amounts were entered. */
export async function saveOrder(
  context: ServiceContext,
  edit: Edit<OrderInput> & { currency: string },
): Promise<void> {
  const { items, ...fields } = orderInputSchema.parse(edit.input);
  await runWrite(context, async (writer) => {
    const storedOrder = await findEditedRow(writer, 'orders', edit);
    const order: RowContent<'orders'> = storedOrder
      ? { ...storedOrder, ...getChangedFields(edit.initialInput, fields), deletedAt: null }
      : { ...fields, id: edit.id, documentNumber: '', createdAt: writer.now };
    if (order.statusId !== storedOrder?.statusId) {
      const status = await getLiveStatus(writer.database, order.statusId);
      order.statusId = status.id;
      order.shippedAt = calculateShippedAt(order.shippedAt, status, writer.now);
    }

    const itemAmounts = items.flatMap((item) => [item.unitPrice, item.unitCost]);
    const amounts = [fields.shippingFee, fields.discount, ...itemAmounts];
    await saveCurrencyWithAmounts(writer, edit.currency, amounts);
    await writer.saveRows('orders', [order]);
    await saveOrderItems(writer, order.id, items, edit.initialInput?.items ?? []);
  });
}

/** Applies the difference between `initialItems` and `items`. Other stored lines are untouched. */
async function saveOrderItems(
  writer: Writer,
  orderId: string,
  items: readonly OrderItemInput[],
  initialItems: readonly OrderItemInput[],
): Promise<void> {
  const itemIds = items.map((item) => item.id);
  const storedItems = await findRows(writer.database, 'orderItems', itemIds);
  const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));
  const initialItemsById = new Map(initialItems.map((item) => [item.id, item]));

  const changedItems = items.flatMap((item, position) => {
    const changedFields = getChangedFields(initialItemsById.get(item.id), item);
    const storedItem = storedItemsById.get(item.id);
    if (Object.keys(changedFields).length > 0) {
      return { ...item, ...storedItem, ...changedFields, orderId, position, deletedAt: null };
    }
    return storedItem ? { ...storedItem, position } : [];
  });
  await writer.saveRows('orderItems', changedItems);

  const removedItemIds = [...initialItemsById.keys()].filter((id) => !itemIds.includes(id));
  await writer.updateRows('orderItems', removedItemIds, { deletedAt: writer.now });
}
