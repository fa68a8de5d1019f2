import type { AppState } from '../AppState';

export type SyncPhase =
  'synced' | 'syncing' | 'offline' | 'waiting' | 'refused' | 'failed' | 'signInRequired';

/** The pending records that the next push will send. */
export function selectWaitingCount({ sync }: AppState): number {
  return sync.pendingCount - sync.refusedChanges.length;
}

/** A routine pull stays 'synced', so that labels do not flicker every minute. */
export function selectSyncPhase(state: AppState): SyncPhase {
  const { status, refusedChanges, lastSyncedAt } = state.sync;
  if (!state.isOnline) return 'offline';
  if (status === 'failed' || status === 'signInRequired') return status;
  if (selectWaitingCount(state) > 0) return status === 'syncing' ? 'syncing' : 'waiting';
  if (refusedChanges.length > 0) return 'refused';
  return lastSyncedAt === null ? 'syncing' : 'synced';
}
