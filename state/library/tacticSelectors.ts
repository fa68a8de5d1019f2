import { getEditTime } from '../../domain/records/versions';
import { isStarterDrillId } from '../../domain/starterDrills/starterDrillCatalog';
import type { Tactic } from '../../schemas/collections';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';

/** Resolves the user's own tactics, colleagues' tactics and starter drills, but not the trash. */
export function selectTactic(state: AppState, tacticId: string | null): Tactic | undefined {
  if (tacticId === null) return undefined;
  return isStarterDrillId(tacticId)
    ? state.getStarterDrills().get(tacticId)
    : state.records.tactics.get(tacticId);
}

/** The stored tactics of the user and of colleagues, most recently edited first. */
export const selectRecentTactics = createSelector(
  [(state) => state.records.tactics],
  (tactics): readonly Tactic[] =>
    Array.from(tactics.values(), (tactic) => ({ tactic, editTime: getEditTime(tactic) }))
      .sort((left, right) => right.editTime - left.editTime)
      .map(({ tactic }) => tactic),
);
