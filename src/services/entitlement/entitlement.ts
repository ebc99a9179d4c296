/** The cached result of the last verification with the store. It is never synced. */
import { z } from 'zod';

import { readLocalValue } from '../../database/queries/settings';
import type { Database } from '../../database/schema';
import type { Writer } from '../../database/write/writer';

export const PRO_PRODUCT_ID = 'pro_unlock';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = z.object({
  productId: z.string(),
  active: z.boolean(),
  verifiedAt: z.int(),
});

export async function hasProEntitlement(database: Database): Promise<boolean> {
  const entitlement = await readLocalValue(database, ENTITLEMENT_KEY, entitlementSchema);
  return entitlement?.active ?? false;
}

export async function writeEntitlement(writer: Writer, active: boolean): Promise<void> {
  const entitlement = { productId: PRO_PRODUCT_ID, active, verifiedAt: writer.now };
  await writer.saveLocalValue(ENTITLEMENT_KEY, entitlement);
}
