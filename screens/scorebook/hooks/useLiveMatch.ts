import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { LiveMatch } from '../../../domain/matches/liveMatch';
import { readClock } from '../../../domain/matches/matchClock';
import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import type { Match } from '../../../schemas/collections';
import type { AppState } from '../../../state/AppState';
import { selectLiveMatch } from '../../../state/scorebook/scorebookSelectors';

/** A quarter of a second, so that the display never skips a second. */
const TICK_INTERVAL_MS = 250;

/** Re-renders only when the selected value changes, compared shallowly. */
export function useLiveMatch<Value>(match: Match, select: (liveMatch: LiveMatch) => Value): Value {
  return useAppState(useShallow((state: AppState) => select(selectLiveMatch(state, match))));
}

/** Derives a value from the clock's reading. A tick re-renders only when that value changes. */
export function useClockValue<Value extends number | string>(
  match: Match,
  select: (elapsedSeconds: number, liveMatch: LiveMatch) => Value,
): Value {
  const store = useAppStore();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, TICK_INTERVAL_MS);
      const unsubscribe = store.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, () => {
    const liveMatch = selectLiveMatch(store.getState(), match);
    return select(readClock(liveMatch.clock, store.services.clock.getTime()), liveMatch);
  });
}
