import {
  readSubscriptionCache,
  writeSubscriptionCache,
} from '../../repositories/subscriptionRepository';
import type { Entitlement, SubscriptionCache } from '../../schemas/entitlement';
import type { AppStore } from '../AppState';
import { INITIAL_SUBSCRIPTION_STATE } from './subscriptionState';

function isSignedIn(store: AppStore, userId: string): boolean {
  return store.getState().account?.user.id === userId;
}

/** Puts the cache of userId in the state, unless it is there already. */
export async function loadSubscriptionCache(store: AppStore, userId: string): Promise<void> {
  const isLoaded = (): boolean => store.getState().subscription.userId === userId;
  if (isLoaded()) return;
  const cache = await readSubscriptionCache(store.services.storage, userId);
  if (!isLoaded() && isSignedIn(store, userId))
    store.setState({ subscription: { ...INITIAL_SUBSCRIPTION_STATE, ...cache, userId } });
}

/** Does nothing when userId has signed out in the meantime. */
export async function updateSubscriptionCache(
  store: AppStore,
  userId: string,
  changes: Partial<SubscriptionCache>,
): Promise<void> {
  await loadSubscriptionCache(store, userId);
  if (!isSignedIn(store, userId)) return;
  const subscription = { ...store.getState().subscription, ...changes };
  store.setState({ subscription });
  await writeSubscriptionCache(store.services.storage, userId, subscription);
}

export function saveEntitlement(store: AppStore, entitlement: Entitlement): Promise<void> {
  return updateSubscriptionCache(store, entitlement.userId, {
    entitlement,
    checkedAt: store.services.clock.getTime(),
  });
}
