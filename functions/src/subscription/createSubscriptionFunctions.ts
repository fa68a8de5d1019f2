import { millisecondsInHour } from 'date-fns/constants';

import { AppError } from '../../../domain/errors/AppError';
import type { Receipt } from '../../../schemas/entitlement';
import type { Dependencies } from '../createDependencies';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { defineCallable, type CloudFunctions, type Handler } from '../shared/defineCallable';
import { claimPurchase, queryClaims, writeEntitlement, type PurchaseClaim } from './purchaseClaims';
import type { VerifiedPurchase } from './StoreVerifiers';

const MAX_STORE_REQUESTS_PER_HOUR = 60;

async function askStore(
  dependencies: Dependencies,
  userId: string,
  { store, token }: Receipt,
): Promise<VerifiedPurchase | null> {
  await consumeRateLimit(dependencies, {
    key: `askStore/${userId}`,
    maxCount: MAX_STORE_REQUESTS_PER_HOUR,
    windowMs: millisecondsInHour,
  });
  return dependencies.storeVerifiers[store](token).catch((error: unknown) => {
    console.error(error);
    throw new AppError(
      `Store ${store} gave no usable answer`,
      'subscription.errors.verificationUnavailable',
    );
  });
}

const verifyPurchase: Handler<'verifyPurchase'> = async (dependencies, receipt, { userId }) => {
  const purchase = await askStore(dependencies, userId, receipt);
  if (!purchase)
    throw new AppError(
      `Store ${receipt.store} does not know the token`,
      'subscription.errors.invalidPurchase',
    );
  await claimPurchase(dependencies.firestore, userId, receipt, purchase);
  return writeEntitlement(dependencies.firestore, userId);
};

/** When a store is down, this rejects and the entitlement stays as it was. */
const refreshEntitlement: Handler<'refreshEntitlement'> = async (
  dependencies,
  _input,
  { userId },
) => {
  for (const document of (await queryClaims(dependencies.firestore, userId).get()).docs) {
    const claim = document.data() as PurchaseClaim;
    const purchase = claim.receipt && (await askStore(dependencies, userId, claim.receipt));
    await document.ref.update({
      isActive: purchase?.isActive ?? false,
      expiresAt: purchase?.expiresAt ?? claim.expiresAt,
    });
  }
  return writeEntitlement(dependencies.firestore, userId);
};

export function createSubscriptionFunctions(dependencies: Dependencies): CloudFunctions {
  return {
    ...defineCallable(dependencies, 'verifyPurchase', verifyPurchase),
    ...defineCallable(dependencies, 'refreshEntitlement', refreshEntitlement),
  };
}
