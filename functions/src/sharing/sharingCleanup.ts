import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { getChunkId, MEDIA_COLLECTION } from '../../../schemas/media';
import { getLinksReference } from './linkStorage';

/** A younger file may be waiting for its createShareLink call. */
const MIN_ORPHAN_AGE_MS = millisecondsInDay;

async function deleteDocuments(
  firestore: Firestore,
  snapshots: readonly QueryDocumentSnapshot[],
): Promise<void> {
  const writer = firestore.bulkWriter();
  await Promise.all([...snapshots.map((snapshot) => writer.delete(snapshot.ref)), writer.close()]);
}

/** Links and chunks both hold ownerId and mediaId. */
function getFileKey(snapshot: QueryDocumentSnapshot): string {
  return getChunkId(snapshot.get('ownerId'), snapshot.get('mediaId'), 0);
}

/** Deletes the expired links, then the media that no link uses. */
export async function purgeSharingData(firestore: Firestore, now: number): Promise<void> {
  const links = getLinksReference(firestore);
  await deleteDocuments(firestore, (await links.where('expiresAt', '<=', now).select().get()).docs);

  const oldChunks = await firestore
    .collection(MEDIA_COLLECTION)
    .where('createdAt', '<=', Timestamp.fromMillis(now - MIN_ORPHAN_AGE_MS))
    .select('ownerId', 'mediaId')
    .get();
  const usedFileKeys = new Set(
    (await links.select('ownerId', 'mediaId').get()).docs.map(getFileKey),
  );
  await deleteDocuments(
    firestore,
    oldChunks.docs.filter((snapshot) => !usedFileKeys.has(getFileKey(snapshot))),
  );
}

/** Deletes every link and file of userId, in every workspace. */
export async function deleteSharingData(firestore: Firestore, userId: string): Promise<void> {
  for (const collection of [getLinksReference(firestore), firestore.collection(MEDIA_COLLECTION)]) {
    await deleteDocuments(
      firestore,
      (await collection.where('ownerId', '==', userId).select().get()).docs,
    );
  }
}
