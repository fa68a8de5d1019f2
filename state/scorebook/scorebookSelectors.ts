import { buildLiveMatch } from '../../domain/matches/liveMatch';
import { findDuplicatePairs } from '../../domain/matches/repeatedEvents';
import { proposeStarters } from '../../domain/matches/starters';
import type { Match, MatchStat } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectLineup } from '../matches/lineupSelectors';
import { selectAttendance } from '../schedule/attendanceSelectors';
import { selectTeamPlayers } from '../teams/teamSelectors';

const NO_STATS: readonly MatchStat[] = [];

function selectStats(state: AppState, match: Match): readonly MatchStat[] {
  return state.statsByMatchId.get(match.id) ?? NO_STATS;
}

export const selectLiveMatch = createSelector(
  [
    selectStats,
    (state, match: Match) => selectTeamPlayers(state, match.teamId),
    (state) => selectActor(state).userId,
  ],
  buildLiveMatch,
);

export const selectDuplicatePairs = createSelector([selectStats], findDuplicatePairs);

export const selectProposedStarters = createSelector(
  [selectLineup, (state, match: Match) => selectAttendance(state, match.id)],
  proposeStarters,
);
