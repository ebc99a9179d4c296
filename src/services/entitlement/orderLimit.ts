import { countOrders } from '../../database/queries/orderLists';
import type { Database } from '../../database/schema';
import { ServiceError } from '../serviceError';
import { hasProEntitlement } from './entitlement';

export const FREE_ORDER_LIMIT = 30;

export interface OrderUsage {
  isPro: boolean;
  /** Exceeds `FREE_ORDER_LIMIT` on the free tier after a refund, a restore or a sync. */
  orderCount: number;
}

export async function getOrderUsage(database: Database): Promise<OrderUsage> {
  return { isPro: await hasProEntitlement(database), orderCount: await countOrders(database) };
}

/** Returns how many more orders can be created: `Infinity` with Pro. */
export async function getRemainingOrderCount(database: Database): Promise<number> {
  if (await hasProEntitlement(database)) return Infinity;
  return Math.max(0, FREE_ORDER_LIMIT - (await countOrders(database)));
}

/**
 * Call it once in the transaction that adds orders, before adding them.
 *
 * @throws ServiceError `orderLimitReached`
 */
export async function assertOrderCapacity(database: Database, addedCount: number): Promise<void> {
  const remainingCount = await getRemainingOrderCount(database);
  if (addedCount > remainingCount) {
    throw new ServiceError(
      'orderLimitReached',
      `addedCount is ${addedCount}, but the free tier allows ${remainingCount} more orders`,
    );
  }
}
