import { useMemo } from 'react';

import type { Substitution } from '../../../domain/matches/substitutions';
import { useAppStore } from '../../../hooks/useAppStore';
import { useHapticFeedback, type HapticEffect } from '../../../hooks/useHapticFeedback';
import { useRunAction } from '../../../hooks/useRunAction';
import type { StatType } from '../../../schemas/stats';
import {
  recordEvent,
  substitutePlayers,
  undoLastEvent,
} from '../../../state/scorebook/eventActions';
import type { StatDraft } from '../../../state/scorebook/writeStats';

const HAPTIC_EFFECTS: Partial<Record<StatType, HapticEffect>> = {
  goal: 'success',
  yellowCard: 'warning',
  redCard: 'warning',
};

type EventRecorder = {
  record(draft: StatDraft): void;
  substitute(substitutions: readonly Substitution[]): void;
  undo(): void;
};

/** Runs the event actions, each with a haptic once it has succeeded. */
export function useEventRecorder(matchId: string): EventRecorder {
  const store = useAppStore();
  const runAction = useRunAction();
  const playHaptic = useHapticFeedback();
  return useMemo(() => {
    function runWithHaptic(action: () => unknown, effect: HapticEffect = 'impact'): void {
      void runAction(() => {
        action();
        playHaptic(effect);
      });
    }
    return {
      record: (draft) =>
        runWithHaptic(() => recordEvent(store, matchId, draft), HAPTIC_EFFECTS[draft.type]),
      substitute: (substitutions) =>
        runWithHaptic(() => substitutePlayers(store, matchId, substitutions)),
      undo: () => runWithHaptic(() => undoLastEvent(store, matchId), 'selection'),
    };
  }, [store, runAction, playHaptic, matchId]);
}
