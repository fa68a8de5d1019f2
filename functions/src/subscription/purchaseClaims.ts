import { maxBy } from 'es-toolkit/array';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';

import { AppError } from '../../../domain/errors/AppError';
import { computeAccountToken } from '../../../domain/subscriptions/computeAccountToken';
import type { Entitlement, Receipt } from '../../../schemas/entitlement';
import { hashText } from '../shared/hashText';
import type { VerifiedPurchase } from './StoreVerifiers';

/** The document purchaseClaims/{hash}, which ties one store subscription to one account. */
export type PurchaseClaim = Pick<VerifiedPurchase, 'isActive' | 'expiresAt'> & {
  /** Null once the account is deleted, which frees the purchase for the buyer's next account. */
  readonly userId: string | null;
  readonly receipt: Receipt | null;
};

export function queryClaims(firestore: Firestore, userId: string): Query {
  return firestore.collection('purchaseClaims').where('userId', '==', userId);
}

function getEntitlementReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`entitlements/${userId}`);
}

/** Stores the store's answer for userId, unless the purchase belongs to another account. */
export async function claimPurchase(
  firestore: Firestore,
  userId: string,
  receipt: Receipt,
  purchase: VerifiedPurchase,
): Promise<void> {
  const reference = firestore.doc(
    `purchaseClaims/${hashText(`${receipt.store}/${purchase.subscriptionId}`)}`,
  );
  await firestore.runTransaction(async (transaction) => {
    const claim = (await transaction.get(reference)).data() as PurchaseClaim | undefined;
    const isAvailable = claim ? claim.userId === null : purchase.accountToken === null;
    // The buyer's token outranks a claim: the App Store keeps subscriptionId when another account
    // subscribes after a lapse.
    const isBuyer = purchase.accountToken === computeAccountToken(userId);
    const isOwnPurchase = isBuyer || isAvailable || claim?.userId === userId;
    if (!isOwnPurchase)
      throw new AppError(
        `The purchase does not belong to userId ${userId}`,
        'subscription.errors.otherAccount',
      );
    transaction.set(reference, {
      userId,
      receipt,
      isActive: purchase.isActive,
      expiresAt: purchase.expiresAt,
    } satisfies PurchaseClaim);
  });
}

/** Derives the entitlement from the user's claims, and writes it. */
export function writeEntitlement(firestore: Firestore, userId: string): Promise<Entitlement> {
  return firestore.runTransaction(async (transaction) => {
    const claims = (await transaction.get(queryClaims(firestore, userId))).docs.map(
      (document) => document.data() as PurchaseClaim,
    );
    const activeClaims = claims.filter((claim) => claim.isActive);
    const lastClaim = maxBy(
      activeClaims.length > 0 ? activeClaims : claims,
      (claim) => claim.expiresAt ?? 0,
    );
    const entitlement = {
      userId,
      active: activeClaims.length > 0,
      expiresAt: lastClaim?.expiresAt ?? null,
    };
    transaction.set(getEntitlementReference(firestore, userId), entitlement);
    return entitlement;
  });
}

export async function deleteSubscriptionData(firestore: Firestore, userId: string): Promise<void> {
  const batch = firestore.batch().delete(getEntitlementReference(firestore, userId));
  for (const { ref } of (await queryClaims(firestore, userId).get()).docs)
    batch.update(ref, { userId: null, receipt: null });
  await batch.commit();
}
