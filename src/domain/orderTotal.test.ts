import { MAX_ITEM_COUNT, MAX_QUANTITY } from './fieldSchemas';
import { MAX_AMOUNT } from './money';
import { calculateOrderTotal } from './orderTotal';

test('the total is the items plus shipping less the discount', () => {
  const items = [
    { quantity: 2, unitPrice: 1500 },
    { quantity: 1, unitPrice: 800 },
  ];

  expect(calculateOrderTotal({ items, shippingFee: 500, discount: 300 })).toBe(4000);
});

test('a discount above the other amounts gives 0', () => {
  expect(calculateOrderTotal({ items: [], shippingFee: 500, discount: 501 })).toBe(0);
});

test('the largest possible order has an exact total', () => {
  const items = Array(MAX_ITEM_COUNT).fill({ quantity: MAX_QUANTITY, unitPrice: MAX_AMOUNT });

  const total = calculateOrderTotal({ items, shippingFee: MAX_AMOUNT, discount: 0 });

  expect(Number.isSafeInteger(total)).toBe(true);
});
