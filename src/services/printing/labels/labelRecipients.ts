import { listLiveRows } from '../../../database/bulkSql';
import { listAddressedOrders } from '../../../database/queries/printing';
import type { Database } from '../../../database/schema';
import { hasStreetAddress } from '../../../domain/addresses';
import type { Customer } from '../../../domain/entities';

export type LabelSource = { customerIds: readonly string[] } | { orderIds: readonly string[] };

/** `name` is the customer's name, or the title of an order that has no customer. */
export type LabelOmission =
  | { reason: 'noAddress'; name: string; customerId: string }
  | { reason: 'noCustomer'; name: string; orderId: string };

export interface LabelRecipients {
  /** In the order of the source's ids. A customer occurs once for each of their orders. */
  recipients: Customer[];
  omissions: LabelOmission[];
}

/** A record that was deleted since it was selected is in neither list. */
export async function listLabelRecipients(
  database: Database,
  source: LabelSource,
): Promise<LabelRecipients> {
  if ('customerIds' in source) {
    return partitionCustomers(await listLiveRows(database, 'customers', source.customerIds));
  }

  const orders = await listAddressedOrders(database, source.orderIds);
  const { recipients, omissions } = partitionCustomers(
    orders.flatMap(({ customer }) => customer ?? []),
  );
  for (const { order, customer } of orders) {
    if (!customer) omissions.push({ reason: 'noCustomer', name: order.title, orderId: order.id });
  }
  return { recipients, omissions };
}

function partitionCustomers(customers: readonly Customer[]): LabelRecipients {
  const omittedCustomers = new Set(customers.filter((customer) => !hasStreetAddress(customer)));
  return {
    recipients: customers.filter(hasStreetAddress),
    omissions: [...omittedCustomers].map(({ id, name }) => ({
      reason: 'noAddress',
      name,
      customerId: id,
    })),
  };
}
