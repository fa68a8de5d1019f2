import type { Match } from '../../schemas/collections';
import type { AppStore } from '../AppState';
import { updateRecord } from '../records/writeRecords';

/** 'plan' is prepared before the match, and 'review' teaches from it afterwards. */
export type PlanPhase = 'plan' | 'review';

export function savePlanNotes(
  store: AppStore,
  match: Match,
  phase: PlanPhase,
  notes: string,
): void {
  updateRecord(store, 'matches', match.id, { [`${phase}Notes`]: notes });
}

export function setTacticAttached(
  store: AppStore,
  match: Match,
  phase: PlanPhase,
  tacticId: string,
  isAttached: boolean,
): void {
  const otherIds = match[`${phase}TacticIds`].filter((id) => id !== tacticId);
  updateRecord(store, 'matches', match.id, {
    [`${phase}TacticIds`]: isAttached ? [...otherIds, tacticId] : otherIds,
  });
}
