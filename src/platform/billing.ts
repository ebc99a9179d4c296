export interface StorePurchase {
  productId: string;
  /** `pending` while it awaits approval or payment. */
  state: 'purchased' | 'pending';
  /** Confirms delivery. Google Play refunds a purchase that is left unfinished for 3 days. */
  finish(): Promise<void>;
}

export type BillingFailureReason =
  'cancelled' | 'awaitingApproval' | 'alreadyOwned' | 'storeUnreachable' | 'refused';

/** `message` is the store's own text. */
export class BillingError extends Error {
  constructor(
    readonly reason: BillingFailureReason,
    message: string,
  ) {
    super(message);
    this.name = 'BillingError';
  }
}

/** The app store, for non-consumable products. Every method rejects with a `BillingError`. */
export interface Billing {
  /** Returns the price as the store formats it. */
  fetchDisplayPrice(productId: string): Promise<string>;
  requestPurchase(productId: string): Promise<StorePurchase>;
  /** Returns the account's purchases, without refunded ones. Never prompts. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Refreshes what `listPurchases` returns. Can ask the maker to sign in. */
  restorePurchases(): Promise<void>;
  /** Calls `listener` for each purchase, including one approved later. Returns the unsubscriber. */
  subscribeToPurchases(listener: (purchase: StorePurchase) => void): () => void;
}
