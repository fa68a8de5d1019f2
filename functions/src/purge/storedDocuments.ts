import { chunk, uniqBy } from 'es-toolkit/array';
import {
  FieldValue,
  type CollectionReference,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CollectionName } from '../../../schemas/collections';
import {
  parseRecordDocument,
  type PurgedDocument,
  type RecordDocument,
} from '../../../schemas/recordDocument';

const MAX_CONCURRENT_RECORD_COUNT = 25;

type StoredDocument = {
  readonly snapshot: QueryDocumentSnapshot;
  readonly data: RecordDocument;
};

/** Returns a record's original and replicas. Omits invalid documents, as devices do. */
export async function readRecordDocuments(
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

/** Replaces each of `documents` with the item of purgedDocuments at the same index. */
export function writePurgedDocuments(
  transaction: Transaction,
  documents: readonly StoredDocument[],
  purgedDocuments: readonly PurgedDocument[],
): void {
  for (const [index, { snapshot }] of documents.entries()) {
    const updatedAt = FieldValue.serverTimestamp();
    transaction.set(snapshot.ref, { ...purgedDocuments[index], updatedAt });
  }
}

/** Calls visitRecord with one of `snapshots` for each record, since replicas repeat an id. */
export async function visitRecords(
  snapshots: readonly QueryDocumentSnapshot[],
  visitRecord: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const records = uniqBy(
    snapshots,
    (snapshot) => `${snapshot.ref.parent.path}/${snapshot.get('id')}`,
  );
  for (const batch of chunk(records, MAX_CONCURRENT_RECORD_COUNT))
    await Promise.all(batch.map(visitRecord));
}
