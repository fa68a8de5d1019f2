import type {
  CollectionReference,
  Firestore,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

import { purgeDocuments, TRASH_RETENTION_MS } from '../../../domain/records/purgeDocuments';
import { mergeDocuments } from '../../../domain/records/recordDocuments';
import { COLLECTION_NAMES, type CollectionName } from '../../../schemas/collections';
import { readRecordDocuments, visitRecords, writePurgedDocuments } from './storedDocuments';

/** These records take their parent's id. A purged id cannot be written again, so they wait for it. */
const PARENT_COLLECTIONS: Partial<Record<CollectionName, CollectionName>> = {
  playerDetails: 'players',
  attendance: 'events',
  matches: 'events',
};

function getUpdatedAt(snapshot: QueryDocumentSnapshot): number {
  return snapshot.get('updatedAt').toMillis();
}

async function hasLiveParent(
  transaction: Transaction,
  reference: CollectionReference,
  id: string,
): Promise<boolean> {
  const parentCollection = PARENT_COLLECTIONS[reference.id as CollectionName];
  if (!parentCollection || !reference.parent) return false;
  const parentReference = reference.parent.collection(parentCollection);
  const documents = await readRecordDocuments(transaction, parentReference, id);
  const parent = mergeDocuments(
    parentCollection,
    documents.map(({ data }) => data),
  );
  return parent?.deletedAt === null;
}

function purgeRecord(reference: CollectionReference, id: string, now: number): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const documents = await readRecordDocuments(transaction, reference, id);
    const purgedDocuments = purgeDocuments(
      reference.id as CollectionName,
      documents.map(({ data }) => data),
      Math.max(...documents.map(({ snapshot }) => getUpdatedAt(snapshot))),
      now,
    );
    if (!purgedDocuments || (await hasLiveParent(transaction, reference, id))) return;
    writePurgedDocuments(transaction, documents, purgedDocuments);
  });
}

/** Strips the content of every record, in every workspace, that has been deleted for long enough. */
export async function purgeDeletedRecords(firestore: Firestore, now: number): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    // A purged document has no deletedAt, so this reads only the trash.
    const { docs } = await firestore
      .collectionGroup(collection)
      .where('deletedAt', '!=', null)
      .select('id', 'updatedAt')
      .get();
    await visitRecords(
      docs.filter((snapshot) => now - getUpdatedAt(snapshot) >= TRASH_RETENTION_MS),
      (snapshot) => purgeRecord(snapshot.ref.parent, snapshot.get('id'), now),
    );
  }
}
