import { sortBy } from 'es-toolkit/array';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductSubscription,
  type Purchase,
} from 'expo-iap';

import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_IDS } from '../constants/products';
import type { Receipt } from '../schemas/entitlement';
import type { Billing, LegalUrls, PurchaseOutcome } from './billing';
import { findBasePlan, toReceipt, toSubscriptionOffer } from './storeProducts';

const OUTCOME_BY_ERROR_CODE: Readonly<Record<string, PurchaseOutcome>> = {
  [ErrorCode.UserCancelled]: { status: 'cancelled' },
  [ErrorCode.DeferredPayment]: { status: 'pending' },
  [ErrorCode.Pending]: { status: 'pending' },
};

function getErrorCode(error: unknown): string {
  return (error as { code?: string }).code ?? '';
}

async function fetchSubscriptions(productIds: readonly string[]): Promise<ProductSubscription[]> {
  // initConnection returns at once when it is already connected.
  await initConnection();
  const products = ((await fetchProducts({ skus: [...productIds], type: 'subs' })) ??
    []) as ProductSubscription[];
  return sortBy(products, [(product) => productIds.indexOf(product.id)]);
}

function isUnacknowledged(purchase: Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

/** Play answers a repeated purchase with an error, and the App Store with the existing purchase. */
async function recoverOwnedPurchase(error: unknown): Promise<Purchase> {
  if (getErrorCode(error) !== ErrorCode.AlreadyOwned) throw error;
  const [purchase] = await getAvailablePurchases();
  if (!purchase) throw error;
  return purchase;
}

/**
 * The result arrives through the listeners, except for a transaction that iOS has reported before,
 * which only requestPurchase returns.
 */
async function requestSubscription(
  product: ProductSubscription,
  accountToken: string,
): Promise<Purchase> {
  const sku = product.id;
  const offerToken = findBasePlan(product)?.offerTokenAndroid ?? '';
  const listeners: { remove(): void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      const handlePurchase = (purchase: Purchase): void => {
        if (SUBSCRIPTION_PRODUCT_IDS.includes(purchase.productId)) resolve(purchase);
      };
      listeners.push(purchaseUpdatedListener(handlePurchase), purchaseErrorListener(reject));
      requestPurchase({
        type: 'subs',
        request: {
          apple: { sku, appAccountToken: accountToken },
          google: {
            skus: [sku],
            obfuscatedAccountId: accountToken,
            subscriptionOffers: [{ sku, offerToken }],
          },
        },
      }).then((result) => [result ?? []].flat().forEach(handlePurchase), reject);
    });
  } finally {
    for (const listener of listeners) listener.remove();
  }
}

export function createStoreBilling(legalUrls: LegalUrls): Billing {
  const purchaseByToken = new Map<string, Purchase>();
  let isPurchasing = false;

  function registerPurchase(purchase: Purchase): Receipt {
    const receipt = toReceipt(purchase);
    purchaseByToken.set(receipt.token, purchase);
    return receipt;
  }

  function listReceipts(purchases: readonly Purchase[]): Receipt[] {
    return purchases
      .filter((purchase) => purchase.purchaseState === 'purchased')
      .map(registerPurchase);
  }

  return {
    ...legalUrls,
    async getStatus() {
      const products = await fetchSubscriptions(SUBSCRIPTION_PRODUCT_IDS);
      const purchases = await getAvailablePurchases();
      return {
        offers: products.flatMap((product) => toSubscriptionOffer(product) ?? []),
        receipts: listReceipts(purchases),
        unfinishedReceipts: listReceipts(purchases.filter(isUnacknowledged)),
        hasPendingPurchase: purchases.some((purchase) => purchase.purchaseState === 'pending'),
      };
    },
    async purchase(productId, accountToken) {
      const [product] = await fetchSubscriptions([productId]);
      if (!product) throw new Error(`The store has no productId "${productId}"`);
      isPurchasing = true;
      try {
        const purchase = await requestSubscription(product, accountToken).catch(
          recoverOwnedPurchase,
        );
        return purchase.purchaseState === 'pending'
          ? { status: 'pending' }
          : { status: 'purchased', receipt: registerPurchase(purchase) };
      } catch (error) {
        const outcome = OUTCOME_BY_ERROR_CODE[getErrorCode(error)];
        if (!outcome) throw error;
        return outcome;
      } finally {
        isPurchasing = false;
      }
    },
    async restore() {
      await initConnection();
      await restorePurchases();
      return listReceipts(await getAvailablePurchases());
    },
    async finishPurchase({ token }) {
      const purchase = purchaseByToken.get(token);
      if (purchase) await finishTransaction({ purchase, isConsumable: false });
    },
    subscribe(listener) {
      const subscription = purchaseUpdatedListener((purchase) => {
        if (!isPurchasing) listReceipts([purchase]).forEach((receipt) => listener(receipt));
      });
      // Without a connection nothing is reported; the next getStatus connects and lists the purchase.
      initConnection().catch(() => {});
      return () => subscription.remove();
    },
    openManagement: () =>
      deepLinkToSubscriptions({
        packageNameAndroid: APPLICATION_ID,
        skuAndroid: [...purchaseByToken.values()].at(-1)?.productId ?? SUBSCRIPTION_PRODUCT_IDS[0],
      }),
  };
}
