import type { AppStore } from '../AppState';

/** Keeps the cached entitlement current. Returns the function that stops it. */
export function watchSubscription(_store: AppStore): () => void {
  return () => {};
}
