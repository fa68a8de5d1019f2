import type { ProductSubscription, Purchase, SubscriptionOffer as StoreOffer } from 'expo-iap';

import type { Receipt } from '../schemas/entitlement';
import type { BillingPeriod, SubscriptionOffer } from './billing';

const ISO_PERIOD_UNITS: Readonly<Record<string, BillingPeriod['unit']>> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Returns Play's base plan: the offer with one pricing phase, so no trial or discount precedes it. */
export function findBasePlan(product: ProductSubscription): StoreOffer | undefined {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

/** Returns null for a product whose store reports no recurring period. */
export function toSubscriptionOffer(product: ProductSubscription): SubscriptionOffer | null {
  if (product.platform === 'ios') {
    const unit = product.subscriptionPeriodUnitIOS;
    if (!unit || unit === 'empty') return null;
    return {
      productId: product.id,
      displayPrice: product.displayPrice,
      period: { unit, count: Number(product.subscriptionPeriodNumberIOS ?? 1) },
    };
  }
  const phase = findBasePlan(product)?.pricingPhasesAndroid?.pricingPhaseList[0];
  const [, count, unitLetter = ''] = /^P(\d+)([DWMY])$/.exec(phase?.billingPeriod ?? '') ?? [];
  const unit = ISO_PERIOD_UNITS[unitLetter];
  return phase && unit
    ? {
        productId: product.id,
        displayPrice: phase.formattedPrice,
        period: { unit, count: Number(count) },
      }
    : null;
}

export function toReceipt(purchase: Purchase): Receipt {
  return purchase.store === 'apple'
    ? { store: 'appStore', token: purchase.id }
    : { store: 'playStore', token: purchase.purchaseToken ?? '' };
}
