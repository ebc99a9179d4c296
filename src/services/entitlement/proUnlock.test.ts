import { FakeBilling } from '../../../test/fakes/fakeBilling';
import { waitForBackgroundTasks } from '../../../test/helpers/backgroundTasks';
import { setTier } from '../../../test/helpers/entitlement';
import { createTestContext } from '../../../test/helpers/testContext';
import { hasProEntitlement } from './entitlement';
import { loadProPrice, purchasePro, restorePro, startEntitlementRefresh } from './proUnlock';

function createBillingContext(storeState = {}) {
  return createTestContext({ billing: Object.assign(new FakeBilling(), storeState) });
}

async function readSettledEntitlement(context) {
  await waitForBackgroundTasks();
  return hasProEntitlement(context.database);
}

test.each([
  [{ displayPrice: '¥1,500' }, { type: 'loaded', displayPrice: '¥1,500' }],
  [{ isReachable: false }, { type: 'storeUnreachable' }],
])('loading the price with %j gives %j', async (storeState, expectedOutcome) => {
  const context = await createBillingContext(storeState);

  expect(await loadProPrice(context)).toEqual(expectedOutcome);
});

describe.each([
  [{}, { type: 'purchased' }, true],
  [{ purchaseState: 'purchased' }, { type: 'alreadyPro' }, true],
  [{ purchaseState: 'pending' }, { type: 'awaitingApproval' }, false],
  [{ purchaseResponse: 'cancelled' }, { type: 'cancelled' }, false],
  [{ purchaseResponse: 'deferred' }, { type: 'awaitingApproval' }, false],
  [{ purchaseResponse: 'pending' }, { type: 'awaitingApproval' }, false],
  [
    { purchaseResponse: 'refused', refusalMessage: 'No' },
    { type: 'refused', message: 'No' },
    false,
  ],
  [{ isReachable: false }, { type: 'storeUnreachable' }, false],
])('buying with %j', (storeState, expectedOutcome, expectedEntitlement) => {
  test(`gives ${expectedOutcome.type}`, async () => {
    const context = await createBillingContext(storeState);

    expect(await purchasePro(context)).toEqual(expectedOutcome);
  });

  test(`leaves the entitlement ${expectedEntitlement}`, async () => {
    const context = await createBillingContext(storeState);

    await purchasePro(context);

    expect(await readSettledEntitlement(context)).toBe(expectedEntitlement);
  });
});

describe.each([
  [{ purchaseState: 'purchased' }, 'restored', true],
  [{ purchaseState: 'pending' }, 'awaitingApproval', false],
  [{}, 'nothingToRestore', false],
  [{ isReachable: false }, 'storeUnreachable', false],
])('restoring with %j', (storeState, expectedType, expectedEntitlement) => {
  test(`gives ${expectedType}`, async () => {
    const context = await createBillingContext(storeState);

    expect(await restorePro(context)).toEqual({ type: expectedType });
  });

  test(`leaves the entitlement ${expectedEntitlement}`, async () => {
    const context = await createBillingContext(storeState);

    await restorePro(context);

    expect(await readSettledEntitlement(context)).toBe(expectedEntitlement);
  });
});

test('buying with Pro does not call the store', async () => {
  const context = await createBillingContext({ isReachable: false });
  await setTier(context, 'pro');

  expect(await purchasePro(context)).toEqual({ type: 'alreadyPro' });
});

test('a granted purchase is finished', async () => {
  const context = await createBillingContext();

  await purchasePro(context);

  expect(context.billing.isPurchaseFinished).toBe(true);
});

test('a purchase stays unfinished when the entitlement cannot be stored', async () => {
  const context = await createBillingContext();
  jest.spyOn(context.database, 'transaction').mockImplementation(() => {
    throw new Error('disk full');
  });

  await expect(purchasePro(context)).rejects.toThrow('disk full');

  expect(context.billing.isPurchaseFinished).toBe(false);
});

test('a launch finds the purchase of the account', async () => {
  const context = await createBillingContext({ purchaseState: 'purchased' });

  startEntitlementRefresh(context);

  expect(await readSettledEntitlement(context)).toBe(true);
});

test('the cached entitlement applies while the store is unreachable', async () => {
  const context = await createBillingContext({ isReachable: false });
  await setTier(context, 'pro');

  startEntitlementRefresh(context);

  expect(await readSettledEntitlement(context)).toBe(true);
});

test('a refund returns to the free tier on return to the foreground', async () => {
  const context = await createBillingContext({ purchaseState: 'purchased' });
  startEntitlementRefresh(context);
  await waitForBackgroundTasks();
  context.billing.purchaseState = null;

  context.appLifecycle.enterForeground();

  expect(await readSettledEntitlement(context)).toBe(false);
});

describe.each(['deferred', 'pending'])('a %s purchase', (purchaseResponse) => {
  async function startPurchase() {
    const context = await createBillingContext({ purchaseResponse });
    startEntitlementRefresh(context);
    await purchasePro(context);
    await waitForBackgroundTasks();
    return context;
  }

  test('does not unlock before approval', async () => {
    expect(await readSettledEntitlement(await startPurchase())).toBe(false);
  });

  test('unlocks on approval', async () => {
    const context = await startPurchase();

    context.billing.approvePurchase();

    expect(await readSettledEntitlement(context)).toBe(true);
  });
});

test('a late response from before a purchase does not revoke it', async () => {
  const context = await createBillingContext();
  const response = Promise.withResolvers();
  jest.spyOn(context.billing, 'listPurchases').mockReturnValueOnce(response.promise);
  startEntitlementRefresh(context);
  await waitForBackgroundTasks();
  await purchasePro(context);

  response.resolve([]);

  expect(await readSettledEntitlement(context)).toBe(true);
});
