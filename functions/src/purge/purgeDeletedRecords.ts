import { chunk, uniqBy } from 'es-toolkit/array';
import {
  FieldValue,
  type CollectionReference,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { purgeDocuments, TRASH_RETENTION_MS } from '../../../domain/records/purgeDocuments';
import { mergeDocuments } from '../../../domain/records/recordDocuments';
import { COLLECTION_NAMES, type CollectionName } from '../../../schemas/collections';
import { parseRecordDocument, type RecordDocument } from '../../../schemas/recordDocument';

const MAX_CONCURRENT_TRANSACTION_COUNT = 25;

/** These records take their parent's id. A purged id cannot be written again, so they wait for it. */
const PARENT_COLLECTIONS: Partial<Record<CollectionName, CollectionName>> = {
  playerDetails: 'players',
  attendance: 'events',
  matches: 'events',
};

type StoredDocument = { readonly snapshot: QueryDocumentSnapshot; readonly data: RecordDocument };

function getUpdatedAt(snapshot: QueryDocumentSnapshot): number {
  return snapshot.get('updatedAt').toMillis();
}

/** Omits invalid documents, as devices do. */
async function readRecordDocuments(
  transaction: Transaction,
  reference: CollectionReference,
  id: string,
): Promise<StoredDocument[]> {
  const { docs } = await transaction.get(reference.where('id', '==', id));
  return docs.flatMap((snapshot) => {
    const data = parseRecordDocument(reference.id as CollectionName, snapshot.data());
    return data ? { snapshot, data } : [];
  });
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
    for (const [index, { snapshot }] of documents.entries()) {
      const updatedAt = FieldValue.serverTimestamp();
      transaction.set(snapshot.ref, { ...purgedDocuments[index], updatedAt });
    }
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
    const candidates = uniqBy(
      docs.filter((snapshot) => now - getUpdatedAt(snapshot) >= TRASH_RETENTION_MS),
      (snapshot) => `${snapshot.ref.parent.path}/${snapshot.get('id')}`,
    );
    for (const snapshots of chunk(candidates, MAX_CONCURRENT_TRANSACTION_COUNT)) {
      await Promise.all(
        snapshots.map((snapshot) => purgeRecord(snapshot.ref.parent, snapshot.get('id'), now)),
      );
    }
  }
}
