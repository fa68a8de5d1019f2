import type { AppStore } from '../AppState';
import { pullMatchStats } from './syncActions';

export const LIVE_MATCH_INTERVAL_MS = 4000;

/** Pulls the stats of matchId repeatedly in the foreground. Returns the function that stops it. */
export function watchMatchStats(store: AppStore, matchId: string): () => void {
  let isForeground = true;
  let isPulling = false;
  const unsubscribe = store.services.appLifecycle.subscribe((value) => (isForeground = value));
  const timer = setInterval(async () => {
    if (!isForeground || isPulling) return;
    isPulling = true;
    await pullMatchStats(store, matchId);
    isPulling = false;
  }, LIVE_MATCH_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
