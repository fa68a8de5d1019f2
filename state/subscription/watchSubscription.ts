import { isEqual } from 'es-toolkit/predicate';

import { isEntitlementCheckDue } from '../../domain/subscriptions/entitlements';
import type { AppState, AppStore } from '../AppState';
import { redeemReceipt, refreshEntitlement } from './subscriptionActions';
import { loadSubscriptionCache, updateSubscriptionCache } from './subscriptionCache';
import { selectEntitlement, selectWorkspaceUsage } from './subscriptionSelectors';

/** A failure leaves the cached entitlement in force, and the next trigger tries again. */
function ignoreFailure(): void {}

async function checkEntitlement(store: AppStore): Promise<void> {
  const { account, isOnline } = store.getState();
  if (!account || !isOnline) return;
  if (isEntitlementCheckDue(store.getState().subscription, store.services.clock.getTime()))
    await refreshEntitlement(store);
  // A purchase can be interrupted before the server has verified it, or after that and before
  // finishPurchase, in which case the entitlement is active and Play would refund it.
  const { receipts, unfinishedReceipts } = await store.services.billing.getStatus();
  const isActive = selectEntitlement(store.getState())?.active;
  for (const receipt of isActive ? unfinishedReceipts : receipts)
    await redeemReceipt(store, receipt);
}

async function saveUsage(store: AppStore, state: AppState): Promise<void> {
  const { openWorkspace, subscription } = state;
  if (!openWorkspace || subscription.userId !== openWorkspace.userId) return;
  const usage = selectWorkspaceUsage(state);
  if (isEqual(usage, subscription.usageByWorkspaceId[openWorkspace.workspaceId])) return;
  await updateSubscriptionCache(store, openWorkspace.userId, {
    usageByWorkspaceId: { ...subscription.usageByWorkspaceId, [openWorkspace.workspaceId]: usage },
  });
}

/** Keeps the cached entitlement and usage current. Returns the function that stops it. */
export function watchSubscription(store: AppStore): () => void {
  let runningCheck = Promise.resolve();
  const queueCheck = (): void => {
    const userId = store.getState().account?.user.id;
    if (userId === undefined) return;
    // The cache loads at once, so that it never waits behind a request.
    runningCheck = Promise.all([runningCheck, loadSubscriptionCache(store, userId)])
      .then(() => checkEntitlement(store))
      .catch(ignoreFailure);
  };
  const stopFunctions = [
    store.subscribe((state, previous) => {
      if (
        state.account?.user.id !== previous.account?.user.id ||
        (state.isOnline && !previous.isOnline)
      )
        queueCheck();
      if (
        state.records !== previous.records ||
        state.subscription.userId !== previous.subscription.userId
      )
        saveUsage(store, state).catch(ignoreFailure);
    }),
    store.services.appLifecycle.subscribe((isForeground) => isForeground && queueCheck()),
    store.services.billing.subscribe((receipt) =>
      redeemReceipt(store, receipt).catch(ignoreFailure),
    ),
  ];
  queueCheck();
  return () => stopFunctions.forEach((stop) => stop());
}
