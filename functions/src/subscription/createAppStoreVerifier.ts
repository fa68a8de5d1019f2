import { maxBy } from 'es-toolkit/array';
import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import { APPLICATION_ID, SUBSCRIPTION_PRODUCT_IDS } from '../../../constants/products';
import { STORE_TIMEOUT_MS, type StoreVerifier, type VerifiedPurchase } from './StoreVerifiers';

type AppStoreSettings = {
  readonly productionUrl: string;
  readonly sandboxUrl: string;
  readonly issuerId: string;
  readonly keyId: string;
  /** The In-App Purchase key, in PKCS #8 PEM. */
  readonly privateKey: string;
};

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

/** The reply comes from Apple over TLS, so its signed payloads are decoded without a signature check. */
const signedPayloadSchema = z.string().transform((jws): unknown => decodeJwt(jws));

const lastTransactionSchema = z.object({
  status: z.int(),
  originalTransactionId: z.string(),
  signedTransactionInfo: signedPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      appAccountToken: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signedPayloadSchema.pipe(
    z.object({ gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusResponseSchema = z.object({
  bundleId: z.string(),
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function toVerifiedPurchase({
  status,
  originalTransactionId,
  signedTransactionInfo,
  signedRenewalInfo,
}: z.infer<typeof lastTransactionSchema>): VerifiedPurchase {
  const graceEnd =
    status === STATUS_GRACE_PERIOD ? signedRenewalInfo.gracePeriodExpiresDate : undefined;
  return {
    subscriptionId: originalTransactionId,
    accountToken: signedTransactionInfo.appAccountToken?.toLowerCase() || null,
    isActive: status === STATUS_ACTIVE || status === STATUS_GRACE_PERIOD,
    expiresAt: Math.floor(graceEnd ?? signedTransactionInfo.expiresDate),
  };
}

async function createBearerToken({
  issuerId,
  keyId,
  privateKey,
}: AppStoreSettings): Promise<string> {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}

/** Calls "Get All Subscription Statuses" of the App Store Server API. */
export function createAppStoreVerifier(settings: AppStoreSettings): StoreVerifier {
  return async (transactionId) => {
    const headers = { Authorization: `Bearer ${await createBearerToken(settings)}` };
    const requestStatuses = (baseUrl: string): Promise<Response> =>
      fetch(`${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`, {
        headers,
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });

    // App Review buys in the sandbox. Production answers 404 for that purchase, and 401 until the
    // app's first release.
    const productionResponse = await requestStatuses(settings.productionUrl);
    const response = [401, 404].includes(productionResponse.status)
      ? await requestStatuses(settings.sandboxUrl)
      : productionResponse;
    if ([400, 404].includes(response.status) && productionResponse.status !== 401) return null;
    if (!response.ok)
      throw new Error(`App Store Server API answered with status ${response.status}`);

    const { bundleId, data } = statusResponseSchema.parse(await response.json());
    if (bundleId !== APPLICATION_ID) return null;
    const purchases = data
      .flatMap((group) => group.lastTransactions)
      .filter((transaction) =>
        SUBSCRIPTION_PRODUCT_IDS.includes(transaction.signedTransactionInfo.productId),
      )
      .map(toVerifiedPurchase);
    return (
      purchases.find((purchase) => purchase.isActive) ??
      maxBy(purchases, (purchase) => purchase.expiresAt ?? 0) ??
      null
    );
  };
}
