import { saveEntitlement } from '../../../state/subscription/subscriptionCache';
import { SAMPLE_MEMBERS } from '../../seed/sampleAccounts';
import { seedTeams } from '../../seed/seedTeams';
import type { BillingScript } from '../../standIns/createFakeBilling';
import type { Scene } from '../Scene';

const routes = [{ name: 'Subscription' }] as const;
const userId = SAMPLE_MEMBERS.admin.userId;

function createOfferScene(name: string, script: BillingScript, isPurchased = false): Scene {
  return {
    name: `subscription-${name}`,
    store: { isSubscribed: false },
    prepare({ services }) {
      services.billing.script = script;
      services.serverFunctions.handlers.refreshEntitlement = () => ({
        userId,
        active: false,
        expiresAt: null,
      });
    },
    routes,
    interact: isPurchased
      ? (page) => page.getByRole('button', { name: /^Subscribe/ }).click()
      : undefined,
  };
}

export const subscriptionScenes: readonly Scene[] = [
  createOfferScene('offer', 'active'),
  createOfferScene('loading', 'slow'),
  createOfferScene('store-unavailable', 'unavailable'),
  createOfferScene('pending', 'pending', true),
  createOfferScene('refused', 'refused', true),
  { name: 'subscription-active', routes },
  { name: 'subscription-offline', store: { isSubscribed: false, isOnline: false }, routes },
  {
    name: 'subscription-team-limit',
    store: { isSubscribed: false, seed: seedTeams },
    routes: [{ name: 'Subscription', params: { reachedLimit: 'teams' } }],
  },
  {
    name: 'subscription-expired',
    prepare: (store) =>
      saveEntitlement(store, { userId, active: false, expiresAt: Date.UTC(2026, 11, 1) }),
    routes,
  },
];
