import { AppError } from '../../domain/errors/AppError';
import { buildLineup, toLineupFields, type Lineup } from '../../domain/lineups/lineup';
import { countHomePlayers } from '../../domain/lineups/lineupFormation';
import type { Match } from '../../schemas/collections';
import type { AppStore } from '../AppState';
import { selectTactic } from '../library/tacticSelectors';
import { updateRecord } from '../records/writeRecords';
import { selectRoster } from '../teams/teamSelectors';
import { selectFormation, selectLineup } from './lineupSelectors';

export function saveLineup(store: AppStore, match: Match, lineup: Lineup): void {
  updateRecord(store, 'matches', match.id, toLineupFields(lineup));
}

/** Keeps each starter's order from defence to attack. formationId names a tactic or a standard formation. */
export function setFormation(store: AppStore, match: Match, formationId: string): void {
  const state = store.getState();
  const tactic = selectTactic(state, formationId);
  const count = tactic ? countHomePlayers(tactic) : match.playersPerSide;
  if (count !== match.playersPerSide) {
    throw new AppError(
      `Tactic has ${count} home players; playersPerSide is ${match.playersPerSide}`,
      'match.lineup.wrongPlayerCount',
      { count, playersPerSide: match.playersPerSide },
    );
  }
  const previousLineup = selectLineup(state, match);
  const slots = selectLineup(state, { ...match, formationTacticId: formationId }).slots.map(
    ({ position }, index) => ({ position, player: previousLineup.slots[index]?.player ?? null }),
  );
  updateRecord(store, 'matches', match.id, {
    ...toLineupFields({ ...previousLineup, slots }),
    formationTacticId: formationId,
  });
}

/** Copies the formation and the squad of sourceMatch, without the players who have left since. */
export function copyLineup(store: AppStore, match: Match, sourceMatch: Match): void {
  const state = store.getState();
  const lineup = buildLineup(
    sourceMatch,
    selectFormation(state, sourceMatch),
    selectRoster(state, match.teamId),
  );
  updateRecord(store, 'matches', match.id, {
    ...toLineupFields(lineup),
    formationTacticId: sourceMatch.formationTacticId,
  });
}
