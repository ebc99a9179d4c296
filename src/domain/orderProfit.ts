import { sumBy } from 'es-toolkit/math/sumBy';

import type { MinorUnits, OrderItem } from './entities';
import { calculateItemTotal } from './orderTotal';

type CostedItem = Pick<OrderItem, 'quantity' | 'unitPrice' | 'unitCost'>;

export interface OrderProfit {
  /**
   * The revenue of the lines that have a cost, less that cost and less their share of the discount;
   * `null` when no line has a cost. The shipping fee is left out, because postage is not a cost.
   */
  grossProfit: MinorUnits | null;
  /** The number of lines that `grossProfit` leaves out because their cost is unknown. */
  uncostedItemCount: number;
}

export function calculateOrderProfit(
  items: readonly CostedItem[],
  discount: MinorUnits,
): OrderProfit {
  const costedItems = items.filter((item) => item.unitCost !== null);
  const uncostedItemCount = items.length - costedItems.length;
  if (costedItems.length === 0) return { grossProfit: null, uncostedItemCount };

  const subtotal = sumBy(items, calculateItemTotal);
  const costedSubtotal = sumBy(costedItems, calculateItemTotal);
  const cost = sumBy(costedItems, (item) => item.quantity * (item.unitCost ?? 0));
  // The part of a discount that exceeds the subtotal reduces the shipping fee instead.
  const discountShare =
    subtotal === 0 ? 0 : Math.round((Math.min(discount, subtotal) * costedSubtotal) / subtotal);
  return { grossProfit: costedSubtotal - cost - discountShare, uncostedItemCount };
}
