import { buildLineup } from '../../domain/lineups/lineup';
import { resolveFormation } from '../../domain/lineups/lineupFormation';
import type { Match } from '../../schemas/collections';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectTactic } from '../library/tacticSelectors';
import { selectTeamPlayers } from '../teams/teamSelectors';
import { selectTeamMatches } from './seasonSelectors';

export const selectFormation = createSelector(
  [
    (_state, match: Match) => match,
    (state, match: Match) => selectTactic(state, match.formationTacticId),
  ],
  resolveFormation,
);

export const selectLineup = createSelector(
  [
    (_state, match: Match) => match,
    selectFormation,
    (state, match: Match) => selectTeamPlayers(state, match.teamId),
  ],
  buildLineup,
);

/** The team's latest earlier match that has a line-up for the same number of players. */
export function selectPreviousLineupMatch(state: AppState, match: Match): Match | undefined {
  const start = state.records.events.get(match.id)?.start ?? Infinity;
  return selectTeamMatches(state, match.teamId).find(
    (other) =>
      other.start < start &&
      other.match.lineup.length > 0 &&
      other.match.playersPerSide === match.playersPerSide,
  )?.match;
}
