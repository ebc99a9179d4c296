/** The order form's values as typed, and their conversion to and from `OrderInput`. */
import type { Control, FieldPath } from 'react-hook-form';
import { z } from 'zod';

import {
  createAmountTextSchema,
  createOptionalAmountTextSchema,
  quantityTextSchema,
  toAmountText,
  toOptionalAmountText,
} from '../../../components/forms/numberSchemas';
import type { MinorUnits } from '../../../domain/entities';
import { MAX_ITEM_COUNT } from '../../../domain/fieldSchemas';
import {
  orderInputSchema,
  orderItemInputSchema,
  type OrderInput,
  type OrderItemInput,
} from '../../../domain/inputs';
import type { AmountNotation } from '../../../domain/money';
import { calculateOrderTotal } from '../../../domain/orderTotal';

type WithText<Input, Key extends keyof Input> = Omit<Input, Key> & Record<Key, string>;

export type ItemValues = WithText<OrderItemInput, 'quantity' | 'unitPrice' | 'unitCost'>;

export type OrderValues = WithText<Omit<OrderInput, 'items'>, 'shippingFee' | 'discount'> & {
  items: ItemValues[];
};

export type OrderControl = Control<OrderValues, unknown, OrderInput>;

export function createOrderFormSchema(
  notation: AmountNotation,
): z.ZodType<OrderInput, OrderValues> {
  const amountTextSchema = createAmountTextSchema(notation);
  const itemSchema = orderItemInputSchema.extend({
    quantity: quantityTextSchema,
    unitPrice: amountTextSchema,
    unitCost: createOptionalAmountTextSchema(notation),
  });
  return orderInputSchema.extend({
    items: z.array(itemSchema).max(MAX_ITEM_COUNT, 'tooManyItems'),
    shippingFee: amountTextSchema,
    discount: amountTextSchema,
  });
}

export function toItemValues(item: OrderItemInput, notation: AmountNotation): ItemValues {
  return {
    ...item,
    quantity: String(item.quantity),
    unitPrice: toAmountText(item.unitPrice, notation),
    unitCost: toOptionalAmountText(item.unitCost, notation),
  };
}

export function toOrderValues(input: OrderInput, notation: AmountNotation): OrderValues {
  return {
    ...input,
    items: input.items.map((item) => toItemValues(item, notation)),
    shippingFee: toAmountText(input.shippingFee, notation),
    discount: toAmountText(input.discount, notation),
  };
}

/** Returns the form's text inputs from top to bottom. */
export function listOrderFieldNames({ items }: OrderValues): FieldPath<OrderValues>[] {
  const itemFieldNames = items.flatMap((_item, index) =>
    (['name', 'unitPrice', 'quantity', 'unitCost'] as const).map(
      (name) => `items.${index}.${name}` as const,
    ),
  );
  return ['title', ...itemFieldNames, 'shippingFee', 'discount', 'notes', 'trackingNumber'];
}

/** Returns 0 for text that is not a valid quantity yet. */
export function readQuantity(text: string): number {
  return quantityTextSchema.safeParse(text).data ?? 0;
}

/** Returns the total while the maker types. A number that is not valid yet counts as 0. */
export function calculateTypedTotal(
  values: Pick<OrderValues, 'items' | 'shippingFee' | 'discount'>,
  notation: AmountNotation,
): MinorUnits {
  const amountTextSchema = createAmountTextSchema(notation);
  const readAmount = (text: string): MinorUnits => amountTextSchema.safeParse(text).data ?? 0;
  return calculateOrderTotal({
    items: values.items.map((item) => ({
      quantity: readQuantity(item.quantity),
      unitPrice: readAmount(item.unitPrice),
    })),
    shippingFee: readAmount(values.shippingFee),
    discount: readAmount(values.discount),
  });
}
