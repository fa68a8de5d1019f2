import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { isEqual } from 'es-toolkit/predicate';

import type { CollectionName, SyncedRecord } from '../../schemas/collections';
import type { RecordMetadata } from '../../schemas/recordMetadata';
import {
  CONTENT_FIELD_NAMES,
  getFieldValue,
  hasLaterField,
  VERSIONED_FIELD_NAMES,
} from './mergeRecords';
import { getFieldVersion } from './versions';

const COPY_ID_LENGTH = 32;

type History = Pick<RecordMetadata, 'seenVersions'>;

export function hasConflictCopies(collection: CollectionName): boolean {
  return CONTENT_FIELD_NAMES[collection].includes('conflictOf');
}

/** True when `history` lacks the edit that gave fieldName its value in `record`. */
function isUnseen(record: RecordMetadata, fieldName: string, history: History): boolean {
  const { deviceId, time } = getFieldVersion(record, fieldName);
  return (history.seenVersions[deviceId] ?? -Infinity) < time;
}

/** True when the merge replaces a value of `side` with a different one from `otherSide`. */
export function isOverwritten(
  side: RecordMetadata,
  otherSide: RecordMetadata,
  fieldName: string,
): boolean {
  return (
    hasLaterField(otherSide, side, fieldName) &&
    !isEqual(getFieldValue(side, fieldName), getFieldValue(otherSide, fieldName))
  );
}

/** True when merging with otherSide would drop an edit of `side` that otherSide had not seen. */
export function losesEditInMerge(
  collection: CollectionName,
  side: RecordMetadata,
  otherSide: RecordMetadata,
): boolean {
  const isDeletedByMerge = side.deletedAt === null && isOverwritten(side, otherSide, 'deletedAt');
  if (isDeletedByMerge) return losesEditInPurge(collection, side, otherSide);
  return CONTENT_FIELD_NAMES[collection].some(
    (fieldName) =>
      isUnseen(side, fieldName, otherSide) && isOverwritten(side, otherSide, fieldName),
  );
}

/** True when `side` has an edit that the purged record had not seen. A deletion is not one. */
export function losesEditInPurge(
  collection: CollectionName,
  side: RecordMetadata,
  purgedRecord: History,
): boolean {
  const fieldNames = side.deletedAt === null ? VERSIONED_FIELD_NAMES : CONTENT_FIELD_NAMES;
  return fieldNames[collection].some((fieldName) => isUnseen(side, fieldName, purgedRecord));
}

/** Copies `side` with its versions unchanged. Every device derives the same id for the same side. */
export function createConflictCopy(
  collection: CollectionName,
  side: SyncedRecord,
  userId: string,
): SyncedRecord {
  const versions = VERSIONED_FIELD_NAMES[collection].map((fieldName) => {
    const { time, deviceId } = getFieldVersion(side, fieldName);
    return `${time}@${deviceId}`;
  });
  const id = bytesToHex(sha256(utf8ToBytes([side.id, ...versions].join(' ')))).slice(
    0,
    COPY_ID_LENGTH,
  );
  return { ...side, id, createdBy: userId, ownerId: userId, conflictOf: side.id } as SyncedRecord;
}
