import { SyncScheduler } from '../../sync/SyncScheduler';
import type { AppState, AppStore } from '../AppState';
import { getSyncEngine } from './getSyncEngine';
import { runSync } from './syncActions';
import { selectWaitingCount } from './syncSelectors';
import { INITIAL_SYNC_STATE } from './syncState';

/** Keeps the open workspace in sync. Returns the function that stops it. */
export function watchSync(store: AppStore): () => void {
  let isForeground = true;
  const scheduler = new SyncScheduler((kind) => runSync(store, kind));
  const updateActivity = (): void => {
    const { isOnline, openWorkspace } = store.getState();
    scheduler.setActive(isForeground && isOnline && openWorkspace !== null);
  };

  const handleStateChange = (state: AppState, previousState: AppState): void => {
    if (state.openWorkspace !== previousState.openWorkspace) {
      scheduler.setActive(false);
      if (!getSyncEngine(store)) store.setState({ sync: INITIAL_SYNC_STATE });
    }
    updateActivity();
    // Each sync ends with a change of status, so an edit made during it is seen here.
    if (store.getState().sync.status !== 'idle') return;
    scheduler.resetFailures();
    if (selectWaitingCount(store.getState()) > 0) scheduler.schedulePush();
  };

  const handleLifecycleChange = (isNowForeground: boolean): void => {
    isForeground = isNowForeground;
    updateActivity();
    // The system allows a few seconds before it suspends the app.
    if (!isForeground && selectWaitingCount(store.getState()) > 0) void runSync(store, 'push');
  };

  getSyncEngine(store);
  const unsubscribeState = store.subscribe(handleStateChange);
  const unsubscribeLifecycle = store.services.appLifecycle.subscribe(handleLifecycleChange);
  updateActivity();
  return () => {
    unsubscribeState();
    unsubscribeLifecycle();
    scheduler.setActive(false);
  };
}
