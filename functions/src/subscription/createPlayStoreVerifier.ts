import { z } from 'zod';

import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_IDS } from '../../../constants/products';
import { STORE_TIMEOUT_MS, type StoreVerifier } from './StoreVerifiers';

type PlayStoreSettings = {
  readonly baseUrl: string;
  readonly getAccessToken: () => Promise<string>;
};

/** A cancelled subscription grants access until its expiryTime. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** 400: the token is another app's. 404: it is unknown. 410: it expired too long ago to query. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.iso.datetime({ offset: true }).optional() }),
  ),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

/** Calls purchases.subscriptionsv2.get of the Google Play Developer API. */
export function createPlayStoreVerifier({
  baseUrl,
  getAccessToken,
}: PlayStoreSettings): StoreVerifier {
  return async (purchaseToken) => {
    const path = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await fetch(baseUrl + path, {
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
    });
    if (UNKNOWN_TOKEN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`Play Developer API answered with status ${response.status}`);

    const { subscriptionState, lineItems, externalAccountIdentifiers } = subscriptionSchema.parse(
      await response.json(),
    );
    const lineItem = lineItems.find((item) => SUBSCRIPTION_PRODUCT_IDS.includes(item.productId));
    if (!lineItem) return null;
    const expiresAt = lineItem.expiryTime === undefined ? null : Date.parse(lineItem.expiryTime);
    return {
      subscriptionId: purchaseToken,
      accountToken: externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      isActive:
        ENTITLED_STATES.includes(subscriptionState) && expiresAt !== null && expiresAt > Date.now(),
      expiresAt,
    };
  };
}
