import type { MatchStat } from '../../schemas/collections';
import type { MatchSummary } from '../../schemas/matchSummary';

/** Computes what lists show of a match. `stats` holds its undeleted stats in any order. */
export function summarizeMatch(stats: readonly MatchStat[]): MatchSummary {
  const countStats = (type: MatchStat['type']): number =>
    stats.filter((stat) => stat.type === type).length;
  const isFinal = countStats('matchEnd') > countStats('matchReopen');
  const openStatus = stats.length > 0 ? 'live' : 'scheduled';
  return {
    status: isFinal ? 'final' : openStatus,
    goalsFor: countStats('goal'),
    goalsAgainst: countStats('goalAgainst'),
  };
}
