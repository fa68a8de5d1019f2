import { difference } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';

import type { Receipt } from '../../schemas/entitlement';
import type { Billing, SubscriptionOffer } from '../../services/billing';

export const BILLING_SCRIPTS = [
  'active',
  'expired',
  'refused',
  'slow',
  'pending',
  'unavailable',
] as const;
export type BillingScript = (typeof BILLING_SCRIPTS)[number];

export type FakeBilling = Billing & {
  /** Decides how the next calls end. */
  script: BillingScript;
  /** The store account's purchases. A token starts with the state that the fake verifier reports. */
  readonly receipts: Receipt[];
  readonly finishedReceipts: Receipt[];
  /** Completes the pending purchase, as a parent's approval does. */
  approvePendingPurchase(): void;
};

const SLOW_DELAY_MS = 5000;
const OFFERS: readonly SubscriptionOffer[] = [
  { productId: 'rondobook_pro_yearly', displayPrice: '£39.99', period: { unit: 'year', count: 1 } },
  {
    productId: 'rondobook_pro_monthly',
    displayPrice: '£4.99',
    period: { unit: 'month', count: 1 },
  },
];

export function createFakeReceipt(state: 'active' | 'expired', accountToken: string): Receipt {
  return { store: 'appStore', token: `${state}.${accountToken}` };
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(receipt: Receipt) => void>();
  let pendingReceipt: Receipt | null = null;

  async function connect(): Promise<void> {
    if (billing.script === 'slow') await delay(SLOW_DELAY_MS);
    if (billing.script === 'unavailable') throw new Error('script is "unavailable"');
  }

  const billing: FakeBilling = {
    termsUrl: 'https://rondobook.test/terms',
    privacyUrl: 'https://rondobook.test/privacy',
    script: 'active',
    receipts: [],
    finishedReceipts: [],
    async getStatus() {
      await connect();
      return {
        offers: OFFERS,
        receipts: billing.receipts,
        unfinishedReceipts: difference(billing.receipts, billing.finishedReceipts),
        hasPendingPurchase: pendingReceipt !== null,
      };
    },
    async purchase(_productId, accountToken) {
      await connect();
      if (billing.script === 'refused') throw new Error('script is "refused"');
      const receipt = createFakeReceipt(
        billing.script === 'expired' ? 'expired' : 'active',
        accountToken,
      );
      if (billing.script === 'pending') {
        pendingReceipt = receipt;
        return { status: 'pending' };
      }
      billing.receipts.push(receipt);
      return { status: 'purchased', receipt };
    },
    async restore() {
      await connect();
      return billing.receipts;
    },
    finishPurchase: async (receipt) => void billing.finishedReceipts.push(receipt),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openManagement: connect,
    approvePendingPurchase() {
      const receipt = pendingReceipt;
      if (!receipt) return;
      pendingReceipt = null;
      billing.receipts.push(receipt);
      for (const listener of listeners) listener(receipt);
    },
  };
  return billing;
}
