import { pick } from 'es-toolkit/object';

import type { MatchSummary, PlayerStatistics, SparseStatistics } from '../../schemas/matchSummary';
import { addStatistics, createEmptyStatistics, sumStatistics } from '../matches/playerStatistics';

export type PlayerTotals = PlayerStatistics & {
  appearanceCount: number;
  startCount: number;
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

export function createEmptyTotals(): PlayerTotals {
  return { ...createEmptyStatistics(), appearanceCount: 0, startCount: 0 };
}

/** Mutates `totals`. Every player who took part has an entry in summary.statisticsByPlayerId. */
function addMatchToTotals(totals: PlayerTotals, summary: MatchSummary, playerId: string): void {
  const statistics = summary.statisticsByPlayerId[playerId];
  if (!statistics) return;
  addStatistics(totals, getRecordedStatistics(summary, statistics));
  const isStarter = summary.starterIds.includes(playerId);
  const hasAppeared =
    isStarter ||
    summary.substituteIds.includes(playerId) ||
    !!(statistics.goalCount || statistics.assistCount);
  if (isStarter) totals.startCount += 1;
  if (hasAppeared) totals.appearanceCount += 1;
}

export function sumPlayerTotals(
  summaries: readonly MatchSummary[],
  playerId: string,
): PlayerTotals {
  const totals = createEmptyTotals();
  for (const summary of summaries) addMatchToTotals(totals, summary, playerId);
  return totals;
}

export type PlayerTotalsEntry = { readonly playerId: string; readonly totals: PlayerTotals };

/** Lists the totals of every player whom `summaries` name. */
export function listPlayerTotals(summaries: readonly MatchSummary[]): PlayerTotalsEntry[] {
  const totalsByPlayerId: Record<string, PlayerTotals> = {};
  for (const summary of summaries) {
    for (const playerId in summary.statisticsByPlayerId)
      addMatchToTotals((totalsByPlayerId[playerId] ??= createEmptyTotals()), summary, playerId);
  }
  return Object.entries(totalsByPlayerId).map(([playerId, totals]) => ({ playerId, totals }));
}
