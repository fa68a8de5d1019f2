import type { SubscriptionCache } from '../../schemas/entitlement';

export type SubscriptionState = SubscriptionCache & {
  /** The user whose cache this is, or null until it has been read. */
  readonly userId: string | null;
};

export const INITIAL_SUBSCRIPTION_STATE: SubscriptionState = {
  userId: null,
  entitlement: null,
  checkedAt: null,
  usageByWorkspaceId: {},
};
