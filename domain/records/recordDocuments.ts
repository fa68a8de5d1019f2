import {
  COLLECTIONS,
  type CollectionName,
  type FieldsOf,
  type RecordOf,
} from '../../schemas/collections';
import type { LiveDocument, RecordDocument } from '../../schemas/recordDocument';
import type { RecordMetadata } from '../../schemas/recordMetadata';
import { editRecord } from './editRecord';
import { mergeRecords } from './mergeRecords';

const SERVER_DEVICE_ID = 'server';

export function getCollectionPath(workspaceId: string, collection: CollectionName): string {
  return `workspaces/${workspaceId}/${collection}`;
}

/** True when userId saves edits of `record` in a replica, because a colleague created it. */
export function needsReplica(
  collection: CollectionName,
  record: Pick<RecordMetadata, 'createdBy'>,
  userId: string,
): boolean {
  return COLLECTIONS[collection].ownership === 'team' && record.createdBy !== userId;
}

/** Returns the id of the document in which userId saves `record`. */
export function getDocumentId(
  collection: CollectionName,
  record: Pick<RecordMetadata, 'id' | 'createdBy'>,
  userId: string,
): string {
  return needsReplica(collection, record, userId) ? `${record.id}_${userId}` : record.id;
}

export function isLiveDocument<Name extends CollectionName>(
  document: RecordDocument<Name>,
): document is LiveDocument<Name> {
  return document.purgedAt === null;
}

export function convertToDocument<Name extends CollectionName>(
  record: RecordOf<Name>,
  ownerId: string,
  revision: number,
): LiveDocument<Name> {
  return { ...record, ownerId, revision, purgedAt: null };
}

export function convertToRecord<Name extends CollectionName>(
  collection: Name,
  { revision, purgedAt, ...record }: LiveDocument<Name>,
): RecordOf<Name> {
  // The original of a team record is never transferred, so its owner is the creator.
  const ownerId = COLLECTIONS[collection].ownership === 'team' ? record.createdBy : record.ownerId;
  return { ...record, ownerId } as unknown as RecordOf<Name>;
}

/**
 * Merges a record's original and replicas, which a query on the `id` field returns. The result may
 * be deleted. Returns null when `documents` is empty or the record is purged.
 */
export function mergeDocuments<Name extends CollectionName>(
  collection: Name,
  documents: readonly RecordDocument<Name>[],
): RecordOf<Name> | null {
  const liveDocuments = documents.filter((document) => isLiveDocument<Name>(document));
  if (documents.length === 0 || liveDocuments.length < documents.length) return null;
  return liveDocuments
    .map((document) => convertToRecord(collection, document))
    .reduce((merged, record) => mergeRecords(collection, merged, record));
}

/**
 * Returns the new data of a record's original document, whose id is the record's id, after the
 * server applies `changes`. `documents` holds the original and every replica, so that the edit is
 * later than all of them. The caller adds `updatedAt`.
 */
export function editOriginalDocument<Name extends CollectionName>(
  collection: Name,
  documents: readonly RecordDocument<Name>[],
  changes: Partial<FieldsOf<Name>>,
  now: number,
): LiveDocument<Name> {
  const record = mergeDocuments(collection, documents);
  const original = documents.find((document) => document.ownerId === record?.ownerId);
  if (!record || !original) throw new Error(`documents holds no unpurged ${collection} original`);
  const context = { userId: record.ownerId, deviceId: SERVER_DEVICE_ID, now };
  const editedRecord = editRecord(record, changes as Partial<RecordOf<Name>>, context);
  return convertToDocument<Name>(editedRecord, original.ownerId, original.revision + 1);
}
