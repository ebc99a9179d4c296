import type { MinorUnits, OrderItem } from './entities';

type ItemAmounts = Pick<OrderItem, 'quantity' | 'unitPrice'>;

interface OrderAmounts {
  items: readonly ItemAmounts[];
  shippingFee: MinorUnits;
  discount: MinorUnits;
}

export function calculateItemTotal(item: ItemAmounts): MinorUnits {
  return item.quantity * item.unitPrice;
}

/** Returns the sum of the items and `shippingFee` less `discount`, clamped to 0. */
export function calculateOrderTotal({ items, shippingFee, discount }: OrderAmounts): MinorUnits {
  const itemsTotal = items.reduce((sum, item) => sum + calculateItemTotal(item), 0);
  return Math.max(0, itemsTotal + shippingFee - discount);
}
