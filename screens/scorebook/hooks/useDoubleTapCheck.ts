import { useAppStore } from '../../../hooks/useAppStore';
import type { StatType } from '../../../schemas/stats';

const DOUBLE_TAP_MS = 500;

/**
 * Returns a function that tells whether a stat of `type` was created within DOUBLE_TAP_MS. A button
 * that replaces the one that created it must ignore the second tap of a double tap.
 */
export function useDoubleTapCheck(matchId: string, type: StatType): () => boolean {
  const store = useAppStore();
  return () => {
    const now = store.services.clock.getTime();
    return (store.getState().statsByMatchId.get(matchId) ?? []).some(
      (stat) => stat.type === type && Math.abs(now - stat.creationVersion.time) < DOUBLE_TAP_MS,
    );
  };
}
