import { mapValues } from 'es-toolkit/object';

import type { MatchStat } from '../../schemas/collections';
import type { MatchSummary } from '../../schemas/matchSummary';
import { getMatchStatistics, getMatchStatus, getStarters } from './matchLog';
import { omitZeroStatistics } from './playerStatistics';

/** Computes what lists and season stats need. `stats` holds the undeleted stats in any order. */
export function summarizeMatch(stats: readonly MatchStat[]): MatchSummary {
  const statistics = getMatchStatistics(stats);
  return {
    version: 1,
    status: getMatchStatus(stats),
    goalsFor: statistics.goalsFor,
    goalsAgainst: statistics.goalsAgainst,
    shootout: statistics.shootout,
    hasMinutes: statistics.periodDurations.length > 0,
    durationSeconds: statistics.durationSeconds,
    starterIds: getStarters(stats).lineup,
    substituteIds: [...statistics.pitch.substituteIds],
    totals: omitZeroStatistics(statistics.totals),
    statisticsByPlayerId: mapValues(statistics.statisticsByPlayerId, omitZeroStatistics),
  };
}
