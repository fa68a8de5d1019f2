import type { Firestore } from 'firebase-admin/firestore';

const EXPIRING_COLLECTIONS = ['signInCodes', 'inviteCodes', 'rateLimits'];

/** Deletes the codes and rate-limit windows whose expiresAt has passed. */
export async function purgeExpiredDocuments(firestore: Firestore, now: number): Promise<void> {
  const writer = firestore.bulkWriter();
  for (const collection of EXPIRING_COLLECTIONS) {
    const { docs } = await firestore
      .collection(collection)
      .where('expiresAt', '<=', now)
      .select()
      .get();
    for (const { ref, updateTime } of docs) {
      // The precondition spares a document that was renewed since the query. Any other failure
      // leaves the document for the next run.
      writer.delete(ref, { lastUpdateTime: updateTime }).catch(() => {});
    }
  }
  await writer.close();
}
