import { memoize } from 'es-toolkit/function';
import { sumBy } from 'es-toolkit/math';

import type { Match } from '../../schemas/collections';
import type { MatchSummary, PlayerStatistics, Score } from '../../schemas/matchSummary';
import { listPlayerTotals, sumTeamStatistics, type PlayerTotalsEntry } from './playerTotals';
import { getGroupKey } from './seasons';

export type MatchOutcome = 'win' | 'draw' | 'loss';
export type MatchScore = Pick<MatchSummary, 'status' | 'goalsFor' | 'goalsAgainst' | 'shootout'>;
export type MatchResult = {
  readonly match: Match;
  readonly start: number;
  readonly summary: MatchSummary;
};

/** A match decided by a shoot-out counts as a draw. */
export function getOutcome({ goalsFor, goalsAgainst }: Score): MatchOutcome {
  if (goalsFor === goalsAgainst) return 'draw';
  return goalsFor > goalsAgainst ? 'win' : 'loss';
}

/** A shoot-out decides a draw, unlike in a season's record. */
export function getMatchOutcome(summary: MatchScore): MatchOutcome {
  const outcome = getOutcome(summary);
  return outcome === 'draw' && summary.shootout ? getOutcome(summary.shootout) : outcome;
}

export type SeasonStatistics = Score & {
  /** The final matches that were counted, oldest first. */
  readonly results: readonly MatchResult[];
  readonly outcomeCounts: Readonly<Record<MatchOutcome, number>>;
  readonly cleanSheetCount: number;
  readonly totals: PlayerStatistics;
  readonly playerTotals: readonly PlayerTotalsEntry[];
};

/** A null competition keeps all of them. */
export function filterResults(
  results: readonly MatchResult[],
  season: string,
  competition: string | null,
): MatchResult[] {
  // A season has many matches and few distinct names.
  const getKey = memoize(getGroupKey);
  const seasonKey = getKey(season);
  const competitionKey = competition === null ? null : getKey(competition);
  return results.filter(
    ({ match }) =>
      getKey(match.season) === seasonKey &&
      (competitionKey === null || getKey(match.competition) === competitionKey),
  );
}

export function computeSeasonStatistics(results: readonly MatchResult[]): SeasonStatistics {
  const summaries = results.map((result) => result.summary);
  const outcomeCounts = { win: 0, draw: 0, loss: 0 };
  for (const summary of summaries) outcomeCounts[getOutcome(summary)] += 1;
  return {
    results,
    outcomeCounts,
    goalsFor: sumBy(summaries, (summary) => summary.goalsFor),
    goalsAgainst: sumBy(summaries, (summary) => summary.goalsAgainst),
    cleanSheetCount: summaries.filter((summary) => summary.goalsAgainst === 0).length,
    totals: sumTeamStatistics(summaries),
    playerTotals: listPlayerTotals(summaries),
  };
}
