import { COLLECTIONS, type CollectionName, type SyncedRecord } from '../../schemas/collections';
import { isStaff, type Actor } from '../permissions/permissions';
import { CONTENT_FIELD_NAMES, getFieldValue } from './mergeRecords';

/** The documents whose `field` equals `value`, or a whole collection when `field` is null. */
export type ReadScope = { readonly field: 'teamId' | 'ownerId' | null; readonly value: string };

/** Returns the parts of `collection` that firestore.rules lets `actor` query. */
export function listReadScopes(actor: Actor, collection: CollectionName): ReadScope[] {
  if (!isStaff(actor) && !COLLECTIONS[collection].isReadableByScorers) return [];
  if (actor.role === 'admin' || !CONTENT_FIELD_NAMES[collection].includes('teamId')) {
    return [{ field: null, value: '' }];
  }
  const teamScopes = actor.teamIds.map((value): ReadScope => ({ field: 'teamId', value }));
  return collection === 'sessions'
    ? [...teamScopes, { field: 'ownerId', value: actor.userId }]
    : teamScopes;
}

export function isInScope(record: SyncedRecord, { field, value }: ReadScope): boolean {
  return field === null || getFieldValue(record, field) === value;
}

export function getTeamId(record: SyncedRecord): string | null {
  return 'teamId' in record ? record.teamId : null;
}
