import type { CollectionName, RecordOf, SyncedRecord } from '../../schemas/collections';

/** 'notAllowed': the user's role or teams forbid the write. 'rejected': any other refusal. */
export type RefusalReason = 'notAllowed' | 'rejected';

/** A record with its sync state. Both are stored under one key, so they change atomically. */
export type RecordEntry<Name extends CollectionName = CollectionName> = {
  readonly record: RecordOf<Name>;
  /** True while the record holds a local edit that the server has not acknowledged. */
  readonly isPending: boolean;
  /** Revision of this user's document for the record, or 0 when there is none. */
  readonly revision: number;
  /** Set on a pending entry that the server will not accept as it is. */
  readonly refusal?: RefusalReason;
  /** Set on a team that was created on this device, until registerTeam succeeds. */
  readonly isUnregistered?: true;
};

export type EntryChange = { readonly collection: CollectionName; readonly entry: RecordEntry };

/** Locates a record. `matchId` is required for stats. */
export type RecordAddress<Name extends CollectionName = CollectionName> = {
  readonly collection: Name;
  readonly id: string;
  readonly matchId?: string;
};

export function getRecordAddress(
  collection: CollectionName,
  record: SyncedRecord | { readonly id: string; readonly matchId?: string },
): RecordAddress {
  return { collection, id: record.id, matchId: 'matchId' in record ? record.matchId : undefined };
}
