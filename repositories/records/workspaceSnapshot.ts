import {
  COLLECTION_NAMES,
  type CollectionName,
  type MatchStat,
  type RecordOf,
  type SyncedRecord,
} from '../../schemas/collections';
import type { MatchSummary } from '../../schemas/matchSummary';

/** The collections that are read at launch. Stats are read per match, on demand. */
export type ResidentCollection = Exclude<CollectionName, 'stats'>;
export const RESIDENT_COLLECTIONS = COLLECTION_NAMES.filter((name) => name !== 'stats');

export type RecordMaps = {
  readonly [Name in ResidentCollection]: ReadonlyMap<string, RecordOf<Name>>;
};

/** An immutable view of a workspace. A map keeps its identity until one of its values changes. */
export type WorkspaceSnapshot = {
  /** Undeleted records by id. */
  readonly records: RecordMaps;
  readonly deletedRecords: RecordMaps;
  /** Undeleted stats of the matches that have been loaded. */
  readonly statsByMatchId: ReadonlyMap<string, readonly MatchStat[]>;
  /** Has no entry for a match without stats. */
  readonly matchSummaries: ReadonlyMap<string, MatchSummary>;
  /** The teams created on this device that the server does not know yet, deleted ones included. */
  readonly unregisteredTeamIds: readonly string[];
  /** The stored values that became unreadable since the last sync. */
  readonly unreadableKeyCount: number;
  readonly hasFailedWrite: boolean;
};

function createEmptyRecordMaps(): RecordMaps {
  return Object.fromEntries(
    RESIDENT_COLLECTIONS.map((name) => [name, new Map()]),
  ) as unknown as RecordMaps;
}

export const EMPTY_SNAPSHOT: WorkspaceSnapshot = {
  records: createEmptyRecordMaps(),
  deletedRecords: createEmptyRecordMaps(),
  statsByMatchId: new Map(),
  matchSummaries: new Map(),
  unregisteredTeamIds: [],
  unreadableKeyCount: 0,
  hasFailedWrite: false,
};

/** Returns `maps` with each id of `changes` set to its record if `isIncluded`, and absent otherwise. */
function updateRecordMaps(
  maps: RecordMaps,
  collection: ResidentCollection,
  changes: ReadonlyMap<string, SyncedRecord | null>,
  isIncluded: (record: SyncedRecord) => boolean,
): RecordMaps {
  const current: ReadonlyMap<string, SyncedRecord> = maps[collection];
  let updated: Map<string, SyncedRecord> | null = null;
  for (const [id, changedRecord] of changes) {
    const record = changedRecord && isIncluded(changedRecord) ? changedRecord : undefined;
    if (current.get(id) === record) continue;
    updated ??= new Map(current);
    if (record) updated.set(id, record);
    else updated.delete(id);
  }
  return updated ? { ...maps, [collection]: updated } : maps;
}

/** Applies `changes`, in which null removes the record with that id. */
export function applyRecordChanges(
  snapshot: WorkspaceSnapshot,
  collection: ResidentCollection,
  changes: ReadonlyMap<string, SyncedRecord | null>,
): WorkspaceSnapshot {
  return {
    ...snapshot,
    records: updateRecordMaps(
      snapshot.records,
      collection,
      changes,
      (record) => record.deletedAt === null,
    ),
    deletedRecords: updateRecordMaps(
      snapshot.deletedRecords,
      collection,
      changes,
      (record) => record.deletedAt !== null,
    ),
  };
}
