import { setTier } from './entitlement';
import { createOrder } from './records';
import { createTestContext } from './testContext';

/** Returns a context whose store account owns Pro, so the verification at launch keeps it. */
export async function createProContext() {
  const context = await createTestContext();
  context.billing.purchaseState = 'purchased';
  await setTier(context, 'pro');
  return context;
}

/** Creates the orders `Order 1` to `Order <orderCount>`. */
export async function createNumberedOrders(context, orderCount: number) {
  for (let number = 1; number <= orderCount; number += 1) {
    await createOrder(context, { title: `Order ${number}` });
  }
}
