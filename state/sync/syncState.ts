export type SyncState = {
  readonly status: 'idle' | 'syncing' | 'failed' | 'signInRequired';
  readonly pendingCount: number;
  readonly lastSyncedAt: number | null;
};

export const INITIAL_SYNC_STATE: SyncState = {
  status: 'idle',
  pendingCount: 0,
  lastSyncedAt: null,
};
