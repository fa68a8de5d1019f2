import type { LimitedCollection } from '../../domain/subscriptions/PlanLimitError';
import type { ScreenMap } from '../ScreenMap';

export type SubscriptionRoutes = { Subscription: { reachedLimit?: LimitedCollection } | undefined };

export const subscriptionScreens: Partial<ScreenMap<SubscriptionRoutes>> = {};
