import type { Entitlement } from '../../schemas/entitlement';

export type SubscriptionState = { readonly entitlement: Entitlement | null };

export const INITIAL_SUBSCRIPTION_STATE: SubscriptionState = { entitlement: null };
