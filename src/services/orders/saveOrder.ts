import { findRows } from '../../database/bulkSql';
import { runWrite } from '../../database/write/runWrite';
import type { RowContent, Writer } from '../../database/write/writer';
import { getChangedFields, type Edit } from '../../domain/edits';
import { orderInputSchema, type OrderInput, type OrderItemInput } from '../../domain/inputs';
import { calculateShippedAt } from '../../domain/statuses';
import { assertOrderCapacity } from '../entitlement/orderLimit';
import { findEditedRow } from '../findEditedRow';
import { scheduleDefaultReminders, updateOrderReminders } from '../reminders/orderReminders';
import {
  countUpcomingReminders,
  getReminderOutcome,
  type ReminderOutcome,
} from '../reminders/reminderOutcome';
import type { ServiceContext } from '../serviceContext';
import { saveCurrencyWithAmounts } from '../settings/currency';
import { getLiveStatus } from '../statuses/getLiveStatus';

/**
 * `currency` is the one in which the form's amounts were entered.
 *
 * @throws ServiceError `orderLimitReached` when the save would add an order past the free limit.
 */
export async function saveOrder(
  context: ServiceContext,
  edit: Edit<OrderInput> & { currency: string },
): Promise<{ reminderOutcome: ReminderOutcome }> {
  const { items, ...fields } = orderInputSchema.parse(edit.input);
  return runWrite(context, async (writer) => {
    const storedOrder = await findEditedRow(writer, 'orders', edit);
    const addsLiveOrder = !storedOrder || storedOrder.deletedAt !== null;
    if (addsLiveOrder) await assertOrderCapacity(writer.database, 1);
    const order: RowContent<'orders'> = storedOrder
      ? { ...storedOrder, ...getChangedFields(edit.initialInput, fields), deletedAt: null }
      : { ...fields, id: edit.id, documentNumber: '', createdAt: writer.now };
    // A creation form's second submission finds the stored order, and needs the same rule.
    if (order.statusId !== storedOrder?.statusId || edit.initialInput === undefined) {
      const nextStatus = await getLiveStatus(writer.database, order.statusId);
      const previousStatus =
        edit.initialInput && storedOrder
          ? await getLiveStatus(writer.database, storedOrder.statusId)
          : undefined;
      order.statusId = nextStatus.id;
      order.shippedAt = calculateShippedAt(
        order.shippedAt,
        { previousStatus, nextStatus },
        writer.now,
      );
    }

    const itemAmounts = items.flatMap((item) => [item.unitPrice, item.unitCost]);
    const amounts = [fields.shippingFee, fields.discount, ...itemAmounts];
    await saveCurrencyWithAmounts(writer, edit.currency, amounts);
    await writer.saveRows('orders', [order]);
    await saveOrderItems(writer, order.id, items, edit.initialInput?.items ?? []);

    const previousCount = await countUpcomingReminders(writer.database, order.id, writer.now);
    const previousDeadlines = new Map([[order.id, storedOrder?.deadline ?? null]]);
    await updateOrderReminders(writer, [order.id], previousDeadlines);
    await scheduleDefaultReminders(context, writer, [order.id]);
    const isDeadlineNew = fields.deadline !== edit.initialInput?.deadline;
    return {
      reminderOutcome: await getReminderOutcome(context, writer, order, {
        isDeadlineNew,
        previousCount,
      }),
    };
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
