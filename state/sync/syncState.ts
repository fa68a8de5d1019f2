import type { EntryChange } from '../../repositories/records/recordEntry';
import type { CollectionName } from '../../schemas/collections';
import type { PullProgress } from '../../sync/pullRecords';
import type { SyncStatus } from '../../sync/SyncEngine';

export type SyncState = {
  readonly status: SyncStatus;
  /** The records with edits that the server lacks, refused ones included. */
  readonly pendingCount: number;
  readonly pendingCounts: Readonly<Partial<Record<CollectionName, number>>>;
  readonly refusedChanges: readonly EntryChange[];
  readonly lastSyncedAt: number | null;
  /** Set while a workspace is pulled to this device for the first time. */
  readonly firstSyncProgress: PullProgress | null;
};

export const INITIAL_SYNC_STATE: SyncState = {
  status: 'idle',
  pendingCount: 0,
  pendingCounts: {},
  refusedChanges: [],
  lastSyncedAt: null,
  firstSyncProgress: null,
};
