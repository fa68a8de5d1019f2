import type { Tactic } from '../schemas/collections';
import { selectTactic } from '../state/library/tacticSelectors';
import { useAppState } from './useAppStore';

/** Returns an own tactic, a colleague's or a starter drill; undefined when it is deleted or unknown. */
export function useTactic(tacticId: string | null): Tactic | undefined {
  return useAppState((state) => selectTactic(state, tacticId));
}
