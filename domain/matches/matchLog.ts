import type { MatchStat } from '../../schemas/collections';
import type { MatchSummary } from '../../schemas/matchSummary';
import type { StatType } from '../../schemas/stats';
import { computeMatchStatistics, type MatchStatistics } from './computeMatchStatistics';
import { compareRecordingOrder } from './orderStats';

export type Starters = {
  readonly lineup: readonly string[];
  readonly bench: readonly string[];
  readonly goalkeeperId: string | null;
};

const CONTROL_TYPES: ReadonlySet<StatType> = new Set([
  'periodStart',
  'periodEnd',
  'clockPause',
  'clockResume',
  'clockAdjustment',
  'matchEnd',
  'matchReopen',
]);

/** A control stat runs the clock or the status. Every other stat is an event of the game. */
export function isControlStat(stat: Pick<MatchStat, 'type'>): boolean {
  return CONTROL_TYPES.has(stat.type);
}

export function getMatchStatus(stats: readonly MatchStat[]): MatchSummary['status'] {
  const statusStats = stats
    .filter(({ type }) => type === 'matchEnd' || type === 'matchReopen')
    .sort(compareRecordingOrder);
  if (statusStats.at(-1)?.type === 'matchEnd') return 'final';
  return stats.length > statusStats.length ? 'live' : 'scheduled';
}

/** Returns the stat that stores the starters: the earliest kick-off, or else the latest result. */
export function findStartersStat(stats: readonly MatchStat[]): MatchStat | undefined {
  const candidates = stats.filter((stat) => stat.lineup !== null).sort(compareRecordingOrder);
  return candidates.find((stat) => stat.type === 'periodStart') ?? candidates.at(-1);
}

export function getStarters(stats: readonly MatchStat[]): Starters {
  const stat = findStartersStat(stats);
  return {
    lineup: stat?.lineup ?? [],
    bench: stat?.bench ?? [],
    goalkeeperId: stat?.goalkeeperId ?? null,
  };
}

const statisticsByLog = new WeakMap<readonly MatchStat[], MatchStatistics>();

/** Computes the statistics with the starters that `stats` stores, once per `stats` array. */
export function getMatchStatistics(stats: readonly MatchStat[]): MatchStatistics {
  const statistics =
    statisticsByLog.get(stats) ?? computeMatchStatistics({ ...getStarters(stats), stats });
  statisticsByLog.set(stats, statistics);
  return statistics;
}
