/** Buying, restoring and verifying the Pro unlock. */
import { runWrite } from '../../database/write/runWrite';
import type { AppLifecycle } from '../../platform/appLifecycle';
import { BillingError, type Billing, type StorePurchase } from '../../platform/billing';
import { createSerialTask } from '../serialTask';
import type { ServiceContext } from '../serviceContext';
import { hasProEntitlement, PRO_PRODUCT_ID, writeEntitlement } from './entitlement';

type BillingContext = ServiceContext & { billing: Billing };

/** `message` is the store's own text. */
type StoreFailure =
  | { type: 'cancelled' | 'awaitingApproval' | 'storeUnreachable' }
  | { type: 'refused'; message: string };

export type PriceOutcome = { type: 'loaded'; displayPrice: string } | { type: 'storeUnreachable' };

export type PurchaseOutcome = { type: 'purchased' | 'alreadyPro' } | StoreFailure;

export type RestoreOutcome = { type: 'restored' | 'nothingToRestore' } | StoreFailure;

export async function loadProPrice({ billing }: BillingContext): Promise<PriceOutcome> {
  try {
    return { type: 'loaded', displayPrice: await billing.fetchDisplayPrice(PRO_PRODUCT_ID) };
  } catch (error) {
    if (!(error instanceof BillingError)) throw error;
    return { type: 'storeUnreachable' };
  }
}

export async function purchasePro(context: BillingContext): Promise<PurchaseOutcome> {
  if (await hasProEntitlement(context.database)) return { type: 'alreadyPro' };
  try {
    const purchase = await context.billing.requestPurchase(PRO_PRODUCT_ID);
    if (purchase.state === 'pending') return { type: 'awaitingApproval' };
    await grantEntitlement(context, purchase);
    return { type: 'purchased' };
  } catch (error) {
    if (error instanceof BillingError && error.reason === 'alreadyOwned') {
      const outcome = await restorePro(context);
      if (outcome.type === 'restored') return { type: 'alreadyPro' };
      if (outcome.type === 'awaitingApproval') return { type: 'awaitingApproval' };
    }
    return toStoreFailure(error);
  }
}

export async function restorePro(context: BillingContext): Promise<RestoreOutcome> {
  try {
    await context.billing.restorePurchases();
    const state = await verifyEntitlement(context);
    if (state === 'pending') return { type: 'awaitingApproval' };
    return { type: state === 'purchased' ? 'restored' : 'nothingToRestore' };
  } catch (error) {
    return toStoreFailure(error);
  }
}

/**
 * Verifies the entitlement at once and on each return to the foreground, because a refund emits no
 * event, and grants it when a purchase is approved later. Returns the stop function.
 */
export function startEntitlementRefresh(
  context: BillingContext & { appLifecycle: AppLifecycle },
): () => void {
  const { billing, appLifecycle, errorLog } = context;
  const requestVerification = createSerialTask(async () => {
    try {
      await verifyEntitlement(context);
    } catch (error) {
      // Without a response from the store, the cached entitlement applies.
      if (!(error instanceof BillingError)) throw error;
    }
  }, errorLog);

  const unsubscribeFromPurchases = billing.subscribeToPurchases((purchase) => {
    if (purchase.productId !== PRO_PRODUCT_ID || purchase.state !== 'purchased') return;
    grantEntitlement(context, purchase).catch((error) => errorLog.logError(error));
  });
  const unsubscribeFromForeground = appLifecycle.subscribeToForeground(requestVerification);
  requestVerification();

  return () => {
    unsubscribeFromPurchases();
    unsubscribeFromForeground();
  };
}

/** Caches the store's response. Returns the state of the purchase, or `null` when there is none. */
async function verifyEntitlement(context: BillingContext): Promise<StorePurchase['state'] | null> {
  // Read before the request, so that its response cannot revoke a purchase completed meanwhile.
  const wasPro = await hasProEntitlement(context.database);
  const allPurchases = await context.billing.listPurchases();
  const purchases = allPurchases.filter(({ productId }) => productId === PRO_PRODUCT_ID);
  const completedPurchase = purchases.find(({ state }) => state === 'purchased');
  if (completedPurchase) {
    await grantEntitlement(context, completedPurchase);
    return 'purchased';
  }
  if (wasPro) await runWrite(context, (writer) => writeEntitlement(writer, false));
  return purchases.length > 0 ? 'pending' : null;
}

/** Finishing follows the write. If it fails, the next verification finishes the purchase. */
async function grantEntitlement(context: BillingContext, purchase: StorePurchase): Promise<void> {
  await runWrite(context, (writer) => writeEntitlement(writer, true));
  await purchase.finish().catch((error) => context.errorLog.logError(error));
}

function toStoreFailure(error: unknown): StoreFailure {
  if (!(error instanceof BillingError)) throw error;
  const { reason, message } = error;
  return reason === 'refused' || reason === 'alreadyOwned'
    ? { type: 'refused', message }
    : { type: reason };
}
