import { findRows } from '../../database/bulkSql';
import { listLiveIds } from '../../database/queries/liveIds';
import type { Database } from '../../database/schema';
import type { CustomerInput } from '../../domain/inputs';
import { buildSearchKey, extractDigits } from '../../domain/searchText';
import type { Progress } from '../csv/progress';

/**
 * Returns a key that is equal for the same name at the same address. Without an address, the e-mail
 * address or the phone number tells namesakes apart.
 */
export function buildCustomerKey(customer: CustomerInput): string {
  const { name, postalCode, city, address1, address2, email, phone } = customer;
  const contactParts =
    address1 + address2 === ''
      ? [email || extractDigits(phone)]
      : [postalCode.replaceAll('-', ''), city + address1 + address2];
  return buildSearchKey([name, ...contactParts]);
}

/** Returns the ids of the stored customers by their `buildCustomerKey`. */
export async function readCustomerIdsByKey(
  database: Database,
  progress: Progress,
): Promise<Map<string, string>> {
  const idsByKey = new Map<string, string>();
  await progress.forEachBatch(await listLiveIds(database, 'customers'), async (ids) => {
    for (const customer of await findRows(database, 'customers', ids)) {
      const key = buildCustomerKey(customer);
      if (!idsByKey.has(key)) idsByKey.set(key, customer.id);
    }
  });
  return idsByKey;
}
