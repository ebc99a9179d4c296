import { findRowStates } from '../../database/queries/rowStates';
import { listStatuses } from '../../database/queries/statuses';
import type { RowContent } from '../../database/write/writer';
import { buildSearchKey } from '../../domain/searchText';
import type { Progress } from '../csv/progress';
import type { ServiceContext } from '../serviceContext';
import { groupOrderRows } from './groupOrderRows';
import { createContentIdDeriver, deriveId } from './importIds';
import { matchCustomers } from './planCustomers';
import {
  createEmptyRecords,
  filterUnknown,
  readOrReject,
  type PlannedOrder,
  type PlannedRecords,
} from './plannedRecords';
import type { ImportFile } from './readImportFile';
import { readOrder, type ImportedOrder } from './readOrder';

type IdentifiedOrder = ImportedOrder & { id: string };

export async function planOrders(
  context: ServiceContext,
  file: ImportFile,
  progress: Progress,
): Promise<PlannedRecords> {
  const records = createEmptyRecords();
  const statuses = await listStatuses(context.database);
  const deriveContentId = createContentIdDeriver();
  const fileOrders: IdentifiedOrder[] = [];
  const groups = await groupOrderRows(file.rows, progress.slice(0, 0.05));
  await progress.slice(0.05, 0.6).forEach(groups, (rows) =>
    readOrReject(records, rows, () => {
      const order = readOrder(file, rows, statuses);
      fileOrders.push({ ...order, id: deriveOrderId(file, order, deriveContentId) });
    }),
  );
  records.rejectedRows.sort((left, right) => (left.lineNumber ?? 0) - (right.lineNumber ?? 0));

  const orders = await filterUnknown(
    context.database,
    'orders',
    fileOrders,
    progress.slice(0.6, 0.65),
  );
  records.skippedCount = fileOrders.length - orders.length;
  const { customerIds, customers } = await planRecipients(
    context,
    orders,
    progress.slice(0.65, 0.8),
  );
  records.customers = customers;

  await progress.slice(0.8, 1).forEach(orders, (order, index) => {
    records.orders.push(buildPlannedOrder(file, order, customerIds[index] ?? null));
    records.omittedTax += order.omittedTax;
    if (order.notice) records.notices.push(order.notice);
  });
  return records;
}

function deriveOrderId(
  { source, preset }: ImportFile,
  { key, fields, customer, items }: ImportedOrder,
  deriveContentId: typeof deriveId,
): string {
  if (preset) return deriveId('order', source, key);
  // Different spreadsheets reuse the same numbers, so the date is part of the key.
  if (key !== '') return deriveId('order', source, key, fields.orderDate);
  // Fields that change as an order progresses are left out, so a later copy of the row matches.
  const names = buildSearchKey([customer?.name ?? '', ...items.map((item) => item.fullName)]);
  const amounts = items.flatMap((item) => [item.quantity, item.unitPrice]);
  return deriveContentId('orderContent', source, fields.orderDate, names, ...amounts);
}

/**
 * A recipient whose derived id is stored was edited since an earlier import, and is reused. One
 * that was deleted is added under a new id, because a new order needs its address.
 */
async function planRecipients(
  context: ServiceContext,
  orders: readonly ImportedOrder[],
  progress: Progress,
): Promise<{ customerIds: (string | null)[]; customers: RowContent<'customers'>[] }> {
  const recipients = orders.map((order) => order.customer);
  const { ids, unmatchedCustomers } = await matchCustomers(
    context,
    recipients,
    progress.slice(0, 0.9),
  );

  const customers: RowContent<'customers'>[] = [];
  const replacementIds = new Map<string | null, string>();
  await progress.slice(0.9, 1).forEachBatch(unmatchedCustomers, async (batch) => {
    const states = await findRowStates(
      context.database,
      'customers',
      batch.map(({ id }) => id),
    );
    for (const customer of batch) {
      const state = states.get(customer.id);
      if (state === undefined) customers.push(customer);
      if (state === 'removed') {
        const id = context.generateId();
        replacementIds.set(customer.id, id);
        customers.push({ ...customer, id });
      }
    }
  });
  return { customerIds: ids.map((id) => replacementIds.get(id) ?? id), customers };
}

function buildPlannedOrder(
  { preset }: ImportFile,
  { id, fields, items, customer, total, paymentDate }: IdentifiedOrder,
  customerId: string | null,
): PlannedOrder {
  const paymentMethod = preset ? 'online' : 'other';
  return {
    id,
    order: { ...fields, id, customerId },
    items: items.map(({ name, quantity, unitPrice, unitCost }, position) => ({
      id: deriveId(id, position),
      orderId: id,
      productId: null,
      name,
      quantity,
      unitPrice,
      unitCost,
      position,
    })),
    payments: paymentDate
      ? [{ id: deriveId(id, 'payment'), orderId: id, amount: total, paymentDate, paymentMethod }]
      : [],
    customerName: customer?.name ?? '',
    total,
  };
}
