import type { CollectionName, RecordOf } from '../../schemas/collections';

/** A record with its sync state. Both are stored under one key, so they change atomically. */
export type RecordEntry<Name extends CollectionName = CollectionName> = {
  readonly record: RecordOf<Name>;
  /** True while the record holds a local edit that the server has not acknowledged. */
  readonly isPending: boolean;
  /** Revision of this user's document for the record, or 0 when there is none. */
  readonly revision: number;
};

export type EntryChange = { readonly collection: CollectionName; readonly entry: RecordEntry };
