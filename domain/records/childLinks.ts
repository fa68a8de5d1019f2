import { COLLECTION_NAMES, type CollectionName } from '../../schemas/collections';
import { CONTENT_FIELD_NAMES } from './mergeRecords';

/** The records of `collection` that hold their parent's id in parentIdField. */
export type ChildLink = { readonly collection: CollectionName; readonly parentIdField: string };

/** By parent collection, the records that are purged with a parent. Parents precede children. */
export const CHILD_LINKS: Readonly<Partial<Record<CollectionName, readonly ChildLink[]>>> = {
  teams: COLLECTION_NAMES.filter(
    (name) => name !== 'teams' && CONTENT_FIELD_NAMES[name].includes('teamId'),
  ).map((collection) => ({ collection, parentIdField: 'teamId' })),
  players: [
    { collection: 'playerDetails', parentIdField: 'id' },
    { collection: 'contacts', parentIdField: 'playerId' },
    { collection: 'reports', parentIdField: 'playerId' },
  ],
  events: [
    { collection: 'attendance', parentIdField: 'id' },
    { collection: 'matches', parentIdField: 'id' },
  ],
  matches: [{ collection: 'stats', parentIdField: 'matchId' }],
};
