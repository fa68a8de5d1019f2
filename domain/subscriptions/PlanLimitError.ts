import { FREE_PLAN_LIMITS } from '../../constants/limits';

export type LimitedCollection = keyof typeof FREE_PLAN_LIMITS;

export class PlanLimitError extends Error {
  constructor(readonly collection: LimitedCollection) {
    super(`${collection} count would exceed the free limit of ${FREE_PLAN_LIMITS[collection]}`);
    this.name = 'PlanLimitError';
  }
}
