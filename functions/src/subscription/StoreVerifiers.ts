import type { Receipt } from '../../../schemas/entitlement';

/** What a store's server says of one subscription. */
export type VerifiedPurchase = {
  /** Stays the same across renewals. */
  readonly subscriptionId: string;
  /** The token that the app passed when buying, or null for a purchase made in the store itself. */
  readonly accountToken: string | null;
  readonly isActive: boolean;
  readonly expiresAt: number | null;
};

/**
 * Resolves to null when the store does not know `token` as a subscription of this app. Rejects when
 * the store gives no usable answer.
 */
export type StoreVerifier = (token: string) => Promise<VerifiedPurchase | null>;

export type StoreVerifiers = Readonly<Record<Receipt['store'], StoreVerifier>>;

export const STORE_TIMEOUT_MS = 10_000;
