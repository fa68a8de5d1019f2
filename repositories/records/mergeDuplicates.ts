import {
  createConflictCopy,
  hasConflictCopies,
  isOverwritten,
} from '../../domain/records/conflicts';
import { CONTENT_FIELD_NAMES, mergeRecords } from '../../domain/records/mergeRecords';
import { getEditTime } from '../../domain/records/versions';
import type { CollectionName } from '../../schemas/collections';
import type { RecordEntry } from './recordEntry';

/**
 * A record is in two pages when it was pulled again while its first page was unreadable. The newer
 * entry was edited without the older one's pending edits, so any that it overwrites need a copy.
 */
export function mergeDuplicates(
  collection: CollectionName,
  left: RecordEntry,
  right: RecordEntry,
): { readonly merged: RecordEntry; readonly copy: RecordEntry | null } {
  const [older, newer] =
    getEditTime(left.record) <= getEditTime(right.record) ? [left, right] : [right, left];
  const merged = {
    record: mergeRecords(collection, older.record, newer.record),
    isPending: older.isPending || newer.isPending,
    // A lower revision makes the next push read the server's document and merge with it.
    revision: Math.min(older.revision, newer.revision),
  };
  const needsCopy =
    older.isPending &&
    hasConflictCopies(collection) &&
    CONTENT_FIELD_NAMES[collection].some((name) => isOverwritten(older.record, newer.record, name));
  if (!needsCopy) return { merged, copy: null };
  const record = createConflictCopy(collection, older.record, older.record.ownerId);
  return { merged, copy: { record, isPending: true, revision: 0 } };
}
