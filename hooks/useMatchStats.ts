import { useEffect } from 'react';

import type { MatchStat } from '../schemas/collections';
import { loadMatchStats } from '../state/records/writeRecords';
import { useAppState, useAppStore } from './useAppStore';

/** Returns the match's undeleted stats, or undefined while they load from storage. */
export function useMatchStats(matchId: string): readonly MatchStat[] | undefined {
  const store = useAppStore();
  useEffect(() => void loadMatchStats(store, matchId), [store, matchId]);
  return useAppState((state) => state.statsByMatchId.get(matchId));
}
