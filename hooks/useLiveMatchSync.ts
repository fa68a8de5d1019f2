import { useEffect } from 'react';

import { watchMatchStats } from '../state/sync/watchMatchStats';
import { useAppStore } from './useAppStore';

/** Pulls the stats of matchId every few seconds while mounted. Null pulls nothing. */
export function useLiveMatchSync(matchId: string | null): void {
  const store = useAppStore();
  useEffect(
    () => (matchId === null ? undefined : watchMatchStats(store, matchId)),
    [store, matchId],
  );
}
