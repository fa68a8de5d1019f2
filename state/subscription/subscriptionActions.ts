import { AppError } from '../../domain/errors/AppError';
import { computeAccountToken } from '../../domain/subscriptions/computeAccountToken';
import type { Receipt } from '../../schemas/entitlement';
import type { AppStore } from '../AppState';
import { saveEntitlement } from './subscriptionCache';

export type PurchaseResult = 'active' | 'inactive' | 'pending' | 'cancelled';

function assertOnline(store: AppStore): void {
  if (!store.getState().isOnline) throw new AppError('isOnline is false', 'common.errors.offline');
}

function throwStoreError(messageKey: AppError['messageKey']): (error: unknown) => never {
  return (error) => {
    throw new AppError(`Billing failed: ${String(error)}`, messageKey);
  };
}

/** Has the server verify `receipt`, and only then finishes it. Resolves to whether the plan is active. */
export async function redeemReceipt(store: AppStore, receipt: Receipt): Promise<boolean> {
  const entitlement = await store.services.serverFunctions.call('verifyPurchase', receipt);
  await saveEntitlement(store, entitlement);
  await store.services.billing.finishPurchase(receipt);
  return entitlement.active;
}

export async function refreshEntitlement(store: AppStore): Promise<void> {
  await saveEntitlement(store, await store.services.serverFunctions.call('refreshEntitlement', {}));
}

export async function purchaseSubscription(
  store: AppStore,
  productId: string,
): Promise<PurchaseResult> {
  assertOnline(store);
  // Asking first proves that the server accepts the sign-in, and finds a plan bought on another device.
  await refreshEntitlement(store);
  const { account, subscription } = store.getState();
  if (subscription.entitlement?.active) return 'active';

  const outcome = await store.services.billing
    .purchase(productId, computeAccountToken(account?.user.id ?? ''))
    .catch(throwStoreError('subscription.errors.refused'));
  if (outcome.status !== 'purchased') return outcome.status;
  return (await redeemReceipt(store, outcome.receipt)) ? 'active' : 'inactive';
}

export async function restoreSubscription(store: AppStore): Promise<PurchaseResult> {
  assertOnline(store);
  const receipts = await store.services.billing
    .restore()
    .catch(throwStoreError('subscription.errors.storeUnavailable'));
  for (const receipt of receipts) await redeemReceipt(store, receipt);
  if (receipts.length === 0) await refreshEntitlement(store);
  return store.getState().subscription.entitlement?.active ? 'active' : 'inactive';
}
