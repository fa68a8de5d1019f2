import { getRecordAddress, type EntryChange } from '../../repositories/records/recordEntry';
import type { SyncKind } from '../../sync/SyncEngine';
import type { AppStore } from '../AppState';
import { getSyncEngine } from './getSyncEngine';

/** Resolves to true on success. It does nothing offline and never rejects; see state.sync. */
export async function runSync(store: AppStore, kind: SyncKind): Promise<boolean> {
  const engine = getSyncEngine(store);
  return engine !== null && store.getState().isOnline && engine.runSync(kind);
}

/** Pushes and pulls the open workspace, and retries its refused changes. */
export async function syncNow(store: AppStore): Promise<void> {
  await runSync(store, 'full');
}

/** Pulls the stats of one match. A failure is left for the next regular sync to report. */
export async function pullMatchStats(store: AppStore, matchId: string): Promise<void> {
  const { isOnline, sync } = store.getState();
  if (!isOnline || sync.status === 'signInRequired') return;
  await getSyncEngine(store)
    ?.pullMatchStats(matchId)
    .catch(() => {});
}

/** Rejects, and keeps a change, when the server's version of its record cannot be fetched. */
export async function discardRefusedChanges(
  store: AppStore,
  changes: readonly EntryChange[],
): Promise<void> {
  await getSyncEngine(store)?.discardChanges(
    changes.map(({ collection, entry }) => getRecordAddress(collection, entry.record)),
  );
}
