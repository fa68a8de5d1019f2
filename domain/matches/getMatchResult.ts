import type { MatchStat } from '../../schemas/collections';
import type { MatchResult } from '../../schemas/matchResult';
import { getMatchStatistics } from './matchLog';
import { orderStats } from './orderStats';

/** Returns the values from which enterResult would write the goals and kicks in `stats`. */
export function getMatchResult(stats: readonly MatchStat[]): MatchResult {
  const { goalsAgainst, shootout } = getMatchStatistics(stats);
  const goals = orderStats(stats)
    .filter((stat) => stat.type === 'goal')
    .map(({ playerId, assistPlayerId, isOwnGoal }) => ({ playerId, assistPlayerId, isOwnGoal }));
  return { goals, goalsAgainst, shootout };
}
