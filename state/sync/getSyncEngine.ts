import { sum } from 'es-toolkit/math';
import { isEqual } from 'es-toolkit/predicate';

import type { SyncContext } from '../../sync/SyncContext';
import { SyncEngine } from '../../sync/SyncEngine';
import { selectMembership } from '../account/accountSelectors';
import { saveMembership } from '../account/applyAccount';
import type { AppStore, OpenWorkspace } from '../AppState';
import { INITIAL_SYNC_STATE, type SyncState } from './syncState';

/** An engine lives as long as its open workspace. */
const enginesByWorkspace = new WeakMap<OpenWorkspace, SyncEngine>();

function createSyncContext(store: AppStore, workspace: OpenWorkspace): SyncContext {
  const isOpen = (): boolean => store.getState().openWorkspace === workspace;
  return {
    ...store.services,
    ...workspace,
    isOpen,
    getMembership() {
      const membership = selectMembership(store.getState());
      if (!membership || !isOpen()) throw new Error(`${workspace.workspaceId} is not open`);
      return membership;
    },
    saveMembership: (membership) => saveMembership(store, membership),
  };
}

function createSyncEngine(store: AppStore, workspace: OpenWorkspace): SyncEngine {
  const context = createSyncContext(store, workspace);
  const { repository } = workspace;
  const updateState = (changes: Partial<SyncState>): void => {
    const current = store.getState().sync;
    const sync = { ...current, ...changes };
    if (context.isOpen() && !isEqual(sync, current)) store.setState({ sync });
  };
  const readPendingState = (): Partial<SyncState> => {
    const pendingCounts = repository.countPending();
    const pendingCount = sum(Object.values(pendingCounts));
    return { pendingCounts, pendingCount, refusedChanges: repository.listRefusedChanges() };
  };
  const getLastSyncedAt = (): number | null => repository.checkpoint.value.lastSyncedAt;

  updateState({ ...INITIAL_SYNC_STATE, ...readPendingState(), lastSyncedAt: getLastSyncedAt() });
  repository.subscribe(() => updateState(readPendingState()));
  return new SyncEngine(context, {
    onStatus: (status) =>
      updateState({ status, lastSyncedAt: getLastSyncedAt(), firstSyncProgress: null }),
    onProgress(firstSyncProgress) {
      if (getLastSyncedAt() === null) updateState({ firstSyncProgress });
    },
  });
}

/** Returns the open workspace's engine, which keeps state.sync current, or null when none is open. */
export function getSyncEngine(store: AppStore): SyncEngine | null {
  const { openWorkspace } = store.getState();
  if (!openWorkspace) return null;
  const engine = enginesByWorkspace.get(openWorkspace) ?? createSyncEngine(store, openWorkspace);
  enginesByWorkspace.set(openWorkspace, engine);
  return engine;
}
