import { pick } from 'es-toolkit/object';

import { TRASH_RETENTION_DAYS } from '../../constants/limits';
import type { CollectionName, SyncedRecord } from '../../schemas/collections';
import type { PurgedDocument, RecordDocument } from '../../schemas/recordDocument';
import { mergeDocuments } from './recordDocuments';

export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Returns each of `documents` without its content. mergedRecord is their merge. */
export function stripDocuments(
  documents: readonly RecordDocument[],
  mergedRecord: SyncedRecord,
  now: number,
): PurgedDocument[] {
  return documents.map((document) => ({
    ...pick(document as PurgedDocument, ['id', 'createdBy', 'ownerId', 'teamId', 'matchId']),
    seenVersions: mergedRecord.seenVersions,
    revision: document.revision + 1,
    purgedAt: now,
  }));
}

/**
 * Returns what replaces each of a record's `documents`, or null while the record must stay.
 * lastUpdatedAt is their latest server time, since deletedAt comes from a device's clock.
 */
export function purgeDocuments(
  collection: CollectionName,
  documents: readonly RecordDocument[],
  lastUpdatedAt: number,
  now: number,
): PurgedDocument[] | null {
  const record = mergeDocuments(collection, documents);
  if (!record || record.deletedAt === null || now - lastUpdatedAt < TRASH_RETENTION_MS) return null;
  return stripDocuments(documents, record, now);
}
