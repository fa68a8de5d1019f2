import type { LimitedCollection } from '../../domain/subscriptions/PlanLimitError';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import type { ScreenMap } from '../ScreenMap';

export type SubscriptionRoutes = { Subscription: { reachedLimit?: LimitedCollection } | undefined };

export const subscriptionScreens: ScreenMap<SubscriptionRoutes> = {
  Subscription: SubscriptionScreen,
};
