import { COLLECTION_NAMES } from '../../schemas/collections';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';

export type SyncPhase =
  'synced' | 'syncing' | 'offline' | 'waiting' | 'refused' | 'failed' | 'signInRequired';

/** The pending records that the next push will send. */
export function selectWaitingCount({ sync }: AppState): number {
  return sync.pendingCount - sync.refusedChanges.length;
}

/** The same records, counted by collection. */
export const selectWaitingGroups = createSelector(
  [(state) => state.sync.pendingCounts, (state) => state.sync.refusedChanges],
  (pendingCounts, refusedChanges) =>
    COLLECTION_NAMES.map((collection) => {
      const refusedCount = refusedChanges.filter(
        (change) => change.collection === collection,
      ).length;
      return { collection, count: (pendingCounts[collection] ?? 0) - refusedCount };
    }).filter(({ count }) => count > 0),
);

/** A routine pull stays 'synced', so that labels do not flicker every minute. */
export function selectSyncPhase(state: AppState): SyncPhase {
  const { status, refusedChanges, lastSyncedAt } = state.sync;
  if (!state.isOnline) return 'offline';
  if (status === 'failed' || status === 'signInRequired') return status;
  if (selectWaitingCount(state) > 0) return status === 'syncing' ? 'syncing' : 'waiting';
  if (refusedChanges.length > 0) return 'refused';
  return lastSyncedAt === null ? 'syncing' : 'synced';
}
