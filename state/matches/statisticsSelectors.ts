import { pick } from 'es-toolkit/object';
import type { TFunction } from 'i18next';

import { buildSeasonReport } from '../../domain/statistics/buildSeasonReport';
import {
  filterResults,
  type MatchResult,
  type MatchScore,
} from '../../domain/statistics/computeSeasonStatistics';
import { sumPlayerTotals, type PlayerTotals } from '../../domain/statistics/playerTotals';
import { listDistinctNames } from '../../domain/statistics/seasons';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectTeamPlayers } from '../teams/teamSelectors';
import { selectTeamMatches } from './seasonSelectors';

/** Returns a new object on every call. Its values change only with the score or the status. */
export function selectMatchScore(state: AppState, matchId: string): MatchScore | undefined {
  const summary = state.matchSummaries.get(matchId);
  return summary && pick(summary, ['status', 'goalsFor', 'goalsAgainst', 'shootout']);
}

/** A team's final matches, oldest first. */
const selectTeamResults = createSelector(
  [selectTeamMatches, (state) => state.matchSummaries],
  (matches, summaries): readonly MatchResult[] =>
    matches
      .flatMap(({ match, start }) => {
        const summary = summaries.get(match.id);
        return summary?.status === 'final' ? [{ match, start, summary }] : [];
      })
      .reverse(),
);

/** The seasons that have a final match, newest first. '' groups the matches without a season. */
export const selectPlayedSeasons = createSelector(
  [selectTeamResults],
  (results): readonly string[] =>
    listDistinctNames(results.map(({ match }) => match.season).reverse()),
);

export const selectSeasonResults = createSelector(
  [
    selectTeamResults,
    (_state, _teamId: string, season: string) => season,
    (_state, _teamId: string, _season: string, competition: string | null) => competition,
  ],
  filterResults,
);

export const selectSeasonReport = createSelector(
  [
    selectSeasonResults,
    selectTeamPlayers,
    (_state, _teamId: string, _season: string, _competition: string | null, t: TFunction) => t,
  ],
  buildSeasonReport,
);

type PlayerCareer = {
  readonly career: PlayerTotals;
  /** The seasons in which the player appeared, newest first. */
  readonly seasons: readonly { readonly season: string; readonly totals: PlayerTotals }[];
};

function selectPlayerResults(state: AppState, playerId: string): readonly MatchResult[] {
  return selectTeamResults(state, state.records.players.get(playerId)?.teamId ?? '');
}

export const selectPlayerCareer = createSelector(
  [selectPlayerResults, (_state, playerId: string) => playerId],
  (results, playerId): PlayerCareer => {
    const sumResults = (someResults: readonly MatchResult[]): PlayerTotals =>
      sumPlayerTotals(
        someResults.map((result) => result.summary),
        playerId,
      );
    const seasons = listDistinctNames(results.map(({ match }) => match.season).reverse())
      .map((season) => ({ season, totals: sumResults(filterResults(results, season, null)) }))
      .filter(({ totals }) => totals.appearanceCount > 0);
    return { career: sumResults(results), seasons };
  },
);
