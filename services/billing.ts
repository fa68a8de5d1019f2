import type { Receipt } from '../schemas/entitlement';

export type BillingPeriod = {
  readonly unit: 'day' | 'week' | 'month' | 'year';
  readonly count: number;
};

export type SubscriptionOffer = {
  readonly productId: string;
  /** In the store's own currency format. */
  readonly displayPrice: string;
  readonly period: BillingPeriod;
};

export type BillingStatus = {
  readonly offers: readonly SubscriptionOffer[];
  /** The current purchases of the device's store account. */
  readonly receipts: readonly Receipt[];
  /** The receipts that still need finishPurchase. The App Store reports its own through subscribe. */
  readonly unfinishedReceipts: readonly Receipt[];
  readonly hasPendingPurchase: boolean;
};

export type PurchaseOutcome =
  | { readonly status: 'purchased'; readonly receipt: Receipt }
  | { readonly status: 'pending' | 'cancelled' };

export type LegalUrls = { readonly termsUrl: string; readonly privacyUrl: string };

/** The app stores' billing. It never grants access: the server verifies each receipt. */
export type Billing = LegalUrls & {
  getStatus(): Promise<BillingStatus>;
  /** Rejects when the store refuses the payment. */
  purchase(productId: string, accountToken: string): Promise<PurchaseOutcome>;
  restore(): Promise<readonly Receipt[]>;
  /** Call after the server has verified `receipt`. Play refunds an unfinished purchase in 3 days. */
  finishPurchase(receipt: Receipt): Promise<void>;
  /** Reports purchases that complete outside purchase(): renewals, and approved pending payments. */
  subscribe(listener: (receipt: Receipt) => void): () => void;
  openManagement(): Promise<void>;
};
