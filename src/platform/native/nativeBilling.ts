import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';

import {
  BillingError,
  type Billing,
  type BillingFailureReason,
  type StorePurchase,
} from '../billing';

const FAILURE_REASONS = new Map<unknown, BillingFailureReason>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'awaitingApproval'],
  [ErrorCode.Pending, 'awaitingApproval'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.ConnectionClosed, 'storeUnreachable'],
  [ErrorCode.InitConnection, 'storeUnreachable'],
  [ErrorCode.NetworkError, 'storeUnreachable'],
  [ErrorCode.NotPrepared, 'storeUnreachable'],
  [ErrorCode.QueryProduct, 'storeUnreachable'],
  [ErrorCode.RemoteError, 'storeUnreachable'],
  [ErrorCode.ServiceDisconnected, 'storeUnreachable'],
  [ErrorCode.ServiceError, 'storeUnreachable'],
  [ErrorCode.ServiceTimeout, 'storeUnreachable'],
  [ErrorCode.SyncError, 'storeUnreachable'],
]);

let isConnected = false;

export const nativeBilling: Billing = {
  fetchDisplayPrice: (productId) =>
    callStore(async () => {
      const [product] = (await fetchProducts({ skus: [productId], type: 'in-app' })) ?? [];
      if (!product) {
        throw new BillingError('storeUnreachable', `the store returned no product ${productId}`);
      }
      return product.displayPrice;
    }),

  requestPurchase: (productId) => callStore(() => waitForPurchase(productId)),

  listPurchases: () => callStore(async () => (await getAvailablePurchases()).flatMap(toPurchases)),

  restorePurchases: () => callStore(() => restorePurchases()),

  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      for (const storePurchase of toPurchases(purchase)) listener(storePurchase);
    });
    return () => subscription.remove();
  },
};

/**
 * Connects only when necessary. On iOS, `initConnection` can discard the library's state and restart
 * its transaction listener, and the payment sheet itself causes a foreground call during a purchase.
 */
async function callStore<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    if (!isConnected) isConnected = await initConnection();
    return await operation();
  } catch (error) {
    const billingError = toBillingError(error);
    if (billingError.reason === 'storeUnreachable') isConnected = false;
    throw billingError;
  }
}

/** A result arrives as an event, as the call's result, or as both. The first one counts. */
async function waitForPurchase(productId: string): Promise<StorePurchase> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise<StorePurchase>((resolve, reject) => {
      function acceptPurchase(purchase: Purchase): void {
        const [storePurchase] = toPurchases(purchase);
        if (storePurchase?.productId === productId) resolve(storePurchase);
      }
      subscriptions.push(purchaseUpdatedListener(acceptPurchase), purchaseErrorListener(reject));
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: productId }, google: { skus: [productId] } },
      }).then((result) => {
        if (Array.isArray(result)) result.forEach(acceptPurchase);
        else if (result) acceptPurchase(result);
      }, reject);
    });
  } finally {
    for (const subscription of subscriptions) subscription.remove();
  }
}

/** Returns no purchase for a refunded one. */
function toPurchases(purchase: Purchase): StorePurchase[] {
  if ('revocationDateIOS' in purchase && purchase.revocationDateIOS) return [];
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return [
    {
      productId: purchase.productId,
      state: purchase.purchaseState === 'purchased' ? 'purchased' : 'pending',
      async finish() {
        if (!isAcknowledged) await finishTransaction({ purchase, isConsumable: false });
      },
    },
  ];
}

/** An error event is a plain object, and a rejection is an `Error`. Both have these properties. */
function toBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) return error;
  const { code, message } = error as { code?: unknown; message?: string };
  return new BillingError(FAILURE_REASONS.get(code) ?? 'refused', message ?? String(code));
}
