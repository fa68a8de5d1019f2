import type { AppStore } from '../../state/AppState';

/** Gives the signed-in user an active plan on this device, or takes it away. */
export async function setSubscriptionActive(store: AppStore, active: boolean): Promise<void> {
  const userId = store.getState().account?.user.id ?? '';
  store.setState({ subscription: { entitlement: { userId, active, expiresAt: null } } });
}
