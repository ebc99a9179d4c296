import { BillingError, type Billing, type StorePurchase } from '../../src/platform/billing';
import { PRO_PRODUCT_ID } from '../../src/services/entitlement/entitlement';

/** A store that sells the Pro unlock. */
export class FakeBilling implements Billing {
  displayPrice = '$9.99';
  /** The account's purchase. Set `purchased` for a Pro account, and back to `null` to refund. */
  purchaseState: StorePurchase['state'] | null = null;
  /** How the next purchase ends. `deferred` is Ask to Buy on iOS; `pending` is Google Play's form. */
  purchaseResponse: 'granted' | 'cancelled' | 'refused' | 'deferred' | 'pending' = 'granted';
  refusalMessage = 'Your payment method was declined.';
  isReachable = true;
  /** While `false`, no call ever settles, so loading states stay visible. */
  isResponding = true;
  isPurchaseFinished = false;

  private readonly listeners = new Set<(purchase: StorePurchase) => void>();

  async fetchDisplayPrice(): Promise<string> {
    await this.connectToStore();
    return this.displayPrice;
  }

  async requestPurchase(): Promise<StorePurchase> {
    await this.connectToStore();
    if (this.purchaseState !== null) throw new BillingError('alreadyOwned', 'Already owned.');
    switch (this.purchaseResponse) {
      case 'granted':
        return this.emitPurchase('purchased');
      case 'pending':
        return this.emitPurchase('pending');
      case 'deferred':
        throw new BillingError('awaitingApproval', 'The purchase is awaiting approval.');
      case 'cancelled':
        throw new BillingError('cancelled', 'The purchase was cancelled.');
      case 'refused':
        throw new BillingError('refused', this.refusalMessage);
    }
  }

  async listPurchases(): Promise<StorePurchase[]> {
    await this.connectToStore();
    return this.purchaseState === null ? [] : [this.createPurchase(this.purchaseState)];
  }

  restorePurchases(): Promise<void> {
    return this.connectToStore();
  }

  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Completes a deferred or pending purchase. */
  approvePurchase(): void {
    this.emitPurchase('purchased');
  }

  private emitPurchase(state: StorePurchase['state']): StorePurchase {
    this.purchaseState = state;
    const purchase = this.createPurchase(state);
    for (const listener of this.listeners) listener(purchase);
    return purchase;
  }

  private createPurchase(state: StorePurchase['state']): StorePurchase {
    const finish = async (): Promise<void> => {
      await this.connectToStore();
      this.isPurchaseFinished = true;
    };
    return { productId: PRO_PRODUCT_ID, state, finish };
  }

  private async connectToStore(): Promise<void> {
    if (!this.isResponding) await new Promise(() => undefined);
    if (!this.isReachable) throw new BillingError('storeUnreachable', 'The store is offline.');
  }
}
