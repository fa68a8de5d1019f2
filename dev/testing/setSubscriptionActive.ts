import { millisecondsInDay } from 'date-fns/constants';

import type { AppStore } from '../../state/AppState';
import { saveEntitlement } from '../../state/subscription/subscriptionCache';

/** Caches an active or absent plan for the signed-in user on this device, without the server. */
export function setSubscriptionActive(store: AppStore, active: boolean): Promise<void> {
  const userId = store.getState().account?.user.id ?? '';
  return saveEntitlement(store, {
    userId,
    active,
    expiresAt: active ? store.services.clock.getTime() + 365 * millisecondsInDay : null,
  });
}
