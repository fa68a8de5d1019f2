import { pick } from 'es-toolkit/object';

import type { MatchSummary, PlayerStatistics, SparseStatistics } from '../../schemas/matchSummary';
import { sumStatistics } from '../matches/playerStatistics';

export type PlayerTotals = PlayerStatistics & {
  readonly appearanceCount: number;
  readonly startCount: number;
};

const UNTIMED_STATISTIC_NAMES = [
  'goalCount',
  'ownGoalCount',
  'assistCount',
  'yellowCardCount',
  'redCardCount',
] as const;

/** A result entered afterwards records no shots or saves, so its goals must not count as either. */
function getRecordedStatistics(
  summary: MatchSummary,
  statistics: SparseStatistics,
): SparseStatistics {
  return summary.hasMinutes ? statistics : pick(statistics, UNTIMED_STATISTIC_NAMES);
}

export function sumTeamStatistics(summaries: readonly MatchSummary[]): PlayerStatistics {
  return sumStatistics(summaries.map((summary) => getRecordedStatistics(summary, summary.totals)));
}

function hasAppeared(summary: MatchSummary, playerId: string): boolean {
  const statistics = summary.statisticsByPlayerId[playerId];
  return (
    !!(statistics?.secondsPlayed || statistics?.goalCount || statistics?.assistCount) ||
    summary.starterIds.includes(playerId) ||
    summary.substituteIds.includes(playerId)
  );
}

export function sumPlayerTotals(
  summaries: readonly MatchSummary[],
  playerId: string,
): PlayerTotals {
  return {
    ...sumStatistics(
      summaries.map((summary) =>
        getRecordedStatistics(summary, summary.statisticsByPlayerId[playerId] ?? {}),
      ),
    ),
    appearanceCount: summaries.filter((summary) => hasAppeared(summary, playerId)).length,
    startCount: summaries.filter((summary) => summary.starterIds.includes(playerId)).length,
  };
}

export type PlayerTotalsEntry = { readonly playerId: string; readonly totals: PlayerTotals };

/** Lists the totals of every player whom `summaries` name. */
export function listPlayerTotals(summaries: readonly MatchSummary[]): PlayerTotalsEntry[] {
  const summariesByPlayerId = new Map<string, MatchSummary[]>();
  for (const summary of summaries) {
    for (const playerId of new Set([
      ...summary.starterIds,
      ...Object.keys(summary.statisticsByPlayerId),
    ])) {
      const playerSummaries = summariesByPlayerId.get(playerId) ?? [];
      playerSummaries.push(summary);
      summariesByPlayerId.set(playerId, playerSummaries);
    }
  }
  return Array.from(summariesByPlayerId, ([playerId, playerSummaries]) => ({
    playerId,
    totals: sumPlayerTotals(playerSummaries, playerId),
  }));
}
