import { FREE_PLAN_LIMITS } from '../../constants/limits';
import { PlanLimitError, type LimitedCollection } from '../../domain/subscriptions/PlanLimitError';
import type { AppStore } from '../AppState';
import { selectIsSubscribed, selectPlanUsage } from './subscriptionSelectors';

/** Throws PlanLimitError when the user may not have addedCount more records in `collection`. */
export function assertWithinPlan(
  store: AppStore,
  collection: LimitedCollection,
  addedCount = 1,
): void {
  const state = store.getState();
  if (selectIsSubscribed(state, store.services.clock.getTime())) return;
  if (selectPlanUsage(state)[collection] + addedCount > FREE_PLAN_LIMITS[collection])
    throw new PlanLimitError(collection);
}
