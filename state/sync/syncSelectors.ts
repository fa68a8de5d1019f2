import { createSelector } from '../createSelector';

export type SyncSummary = {
  readonly kind: 'synced' | 'syncing' | 'offline' | 'waiting' | 'failed' | 'signInRequired';
  readonly count: number;
};

export const selectSyncSummary = createSelector(
  [(state) => state.isOnline, (state) => state.sync],
  (isOnline, { status, pendingCount: count }): SyncSummary => {
    if (!isOnline) return { kind: 'offline', count };
    if (status !== 'idle') return { kind: status, count };
    return { kind: count > 0 ? 'waiting' : 'synced', count };
  },
);
