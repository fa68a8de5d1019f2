import { FREE_PLAN_LIMITS } from '../../constants/limits';
import { PlanLimitError, type LimitedCollection } from '../../domain/subscriptions/PlanLimitError';
import type { AppStore } from '../AppState';

/** Throws PlanLimitError when the user may not have addedCount more records in `collection`. */
export function assertWithinPlan(
  store: AppStore,
  collection: LimitedCollection,
  addedCount = 1,
): void {
  const { subscription, records } = store.getState();
  if (subscription.entitlement?.active) return;
  if (records[collection].size + addedCount > FREE_PLAN_LIMITS[collection])
    throw new PlanLimitError(collection);
}
