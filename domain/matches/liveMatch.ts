import { union } from 'es-toolkit/array';

import type { MatchStat, Player } from '../../schemas/collections';
import type { MatchSummary } from '../../schemas/matchSummary';
import type { StatType } from '../../schemas/stats';
import type { MatchStatistics } from './computeMatchStatistics';
import { findUndoableStats } from './findUndoableStats';
import { computeClock, type MatchClock } from './matchClock';
import { getMatchStatistics, getMatchStatus, getStarters } from './matchLog';

type TapCounts = Readonly<Partial<Record<StatType, number>>>;

/** What the scorebook shows of a match. Nothing in it depends on the wall time. */
export type LiveMatch = {
  readonly stats: readonly MatchStat[];
  readonly status: MatchSummary['status'];
  readonly clock: MatchClock;
  readonly statistics: MatchStatistics;
  /** By shirt number, like sentOffIds and absentIds. */
  readonly onPitchIds: readonly string[];
  readonly sentOffIds: readonly string[];
  /** By fewest seconds played. */
  readonly benchIds: readonly string[];
  /** The roster's players who are not in this match's squad. */
  readonly absentIds: readonly string[];
  /** The number of stats of each type that name the player. A goal adds to no shot type. */
  readonly tapCountsByPlayerId: ReadonlyMap<string, TapCounts>;
  /** The stats that the user's next undo removes. */
  readonly undoableStats: readonly MatchStat[];
};

function countTaps(stats: readonly MatchStat[]): Map<string, TapCounts> {
  const countsByPlayerId = new Map<string, Partial<Record<StatType, number>>>();
  for (const { playerId, type } of stats) {
    if (playerId === null) continue;
    const counts = countsByPlayerId.get(playerId) ?? {};
    counts[type] = (counts[type] ?? 0) + 1;
    countsByPlayerId.set(playerId, counts);
  }
  return countsByPlayerId;
}

/** `players` holds the team's players by shirt number, archived ones included. */
export function buildLiveMatch(
  stats: readonly MatchStat[],
  players: readonly Player[],
  userId: string,
): LiveMatch {
  const statistics = getMatchStatistics(stats);
  const { onPitchIds, sentOffIds, substituteIds } = statistics.pitch;
  const { lineup, bench } = getStarters(stats);
  const squadIds = new Set([...lineup, ...bench, ...substituteIds, ...sentOffIds]);
  const playerIds = players.map((player) => player.id);
  const getSeconds = (id: string): number =>
    statistics.statisticsByPlayerId[id]?.secondsPlayed ?? 0;
  return {
    stats,
    status: getMatchStatus(stats),
    clock: computeClock(stats),
    statistics,
    // A player who was deleted while on the pitch stays listed, so that they can be replaced.
    onPitchIds: union(playerIds, [...onPitchIds]).filter((id) => onPitchIds.has(id)),
    sentOffIds: playerIds.filter((id) => sentOffIds.has(id)),
    benchIds: playerIds
      .filter((id) => squadIds.has(id) && !onPitchIds.has(id) && !sentOffIds.has(id))
      .sort((left, right) => getSeconds(left) - getSeconds(right)),
    absentIds: players
      .filter(({ id, archivedAt }) => archivedAt === null && !squadIds.has(id))
      .map((player) => player.id),
    tapCountsByPlayerId: countTaps(stats),
    undoableStats: findUndoableStats(stats, userId),
  };
}

/** Returns the clock time of each period when the current one reads elapsedSeconds. */
export function getPeriodDurations(
  { clock, statistics }: LiveMatch,
  elapsedSeconds: number,
): number[] {
  return statistics.periodDurations.map((duration, index) =>
    index === clock.period - 1 ? Math.max(duration, elapsedSeconds) : duration,
  );
}

/** Returns the clock time between the latest stat and the reading elapsedSeconds. */
export function getSecondsSinceLastStat(
  { clock, statistics }: LiveMatch,
  elapsedSeconds: number,
): number {
  return Math.max(0, elapsedSeconds - (statistics.periodDurations[clock.period - 1] ?? 0));
}

export function getSecondsPlayed(
  liveMatch: LiveMatch,
  playerId: string,
  elapsedSeconds: number,
): number {
  const { statisticsByPlayerId, pitch } = liveMatch.statistics;
  const recordedSeconds = statisticsByPlayerId[playerId]?.secondsPlayed ?? 0;
  if (!pitch.onPitchIds.has(playerId)) return recordedSeconds;
  return recordedSeconds + getSecondsSinceLastStat(liveMatch, elapsedSeconds);
}
