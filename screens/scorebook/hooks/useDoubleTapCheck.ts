import { useAppStore } from '../../../hooks/useAppStore';
import type { StatType } from '../../../schemas/stats';

const DOUBLE_TAP_MS = 500;
/** The buttons that create these give way to other buttons under the same thumb. */
const GUARDED_TYPES: readonly StatType[] = ['periodStart', 'substitution', 'clockAdjustment'];

/** Returns a function that tells whether a stat of GUARDED_TYPES is under DOUBLE_TAP_MS old. */
export function useDoubleTapCheck(matchId: string): () => boolean {
  const store = useAppStore();
  return () => {
    const now = store.services.clock.getTime();
    return (store.getState().statsByMatchId.get(matchId) ?? []).some(
      (stat) =>
        GUARDED_TYPES.includes(stat.type) &&
        Math.abs(now - stat.creationVersion.time) < DOUBLE_TAP_MS,
    );
  };
}
