import type { PlayerStatistics, Score } from '../../schemas/matchSummary';
import { orderStats, type StatInput } from './orderStats';
import { PitchTracker } from './PitchTracker';
import { createEmptyStatistics, sumStatistics } from './playerStatistics';

type MatchStatisticsInput = {
  /** The starters. */
  readonly lineup: readonly string[];
  readonly goalkeeperId: string | null;
  /** The undeleted stats, in any order. */
  readonly stats: readonly StatInput[];
};

export type MatchStatistics = Score & {
  readonly shootout: Score | null;
  /** Has an entry for each player who played or is named in a stat. */
  readonly statisticsByPlayerId: Readonly<Record<string, PlayerStatistics>>;
  /** The figures of stats that name no player, and goals conceded with no known goalkeeper. */
  readonly unattributed: PlayerStatistics;
  /** The players' figures plus the unattributed ones. */
  readonly totals: PlayerStatistics;
  /** Clock time of each period by index. An unfinished period lasts until its latest stat. */
  readonly periodDurations: readonly number[];
  readonly durationSeconds: number;
  /** Clock time from kick-off to the latest substitution, or 0. */
  readonly lastSubstitutionSeconds: number;
  /** Ids of the yellowCard stats that sent their player off. */
  readonly secondYellowIds: ReadonlySet<string>;
  /** The state after the last stat. */
  readonly pitch: Pick<
    PitchTracker,
    'onPitchIds' | 'substituteIds' | 'withdrawnIds' | 'sentOffIds' | 'goalkeeperId'
  >;
};

/** Replays the stats in match order. It is the only implementation of every match figure. */
export function computeMatchStatistics({
  lineup,
  goalkeeperId,
  stats,
}: MatchStatisticsInput): MatchStatistics {
  const statisticsByPlayerId = new Map<string, PlayerStatistics>();
  const unattributed = createEmptyStatistics();
  const score = { goalsFor: 0, goalsAgainst: 0 };
  const periodDurations: number[] = [];
  const secondYellowIds = new Set<string>();
  const pitch = new PitchTracker(lineup, goalkeeperId, getStatistics);
  let shootout: Score | null = null;
  let lastSubstitutionSeconds = 0;

  function getStatistics(playerId: string | null): PlayerStatistics {
    if (playerId === null) return unattributed;
    let statistics = statisticsByPlayerId.get(playerId);
    if (!statistics) {
      statistics = createEmptyStatistics();
      statisticsByPlayerId.set(playerId, statistics);
    }
    return statistics;
  }

  function advanceClock({ period, elapsedSeconds }: StatInput): void {
    if (period === null || elapsedSeconds === null) return;
    while (periodDurations.length < period) periodDurations.push(0);
    pitch.matchSeconds += elapsedSeconds - (periodDurations[period - 1] ?? 0);
    periodDurations[period - 1] = elapsedSeconds;
  }

  function countShot(playerId: string | null, isOnTarget: boolean): void {
    const statistics = getStatistics(playerId);
    statistics.shotCount += 1;
    if (isOnTarget) statistics.shotOnTargetCount += 1;
  }

  function countRedCard(playerId: string | null): boolean {
    const isSentOff = playerId === null || pitch.sendOffPlayer(playerId);
    if (isSentOff) getStatistics(playerId).redCardCount += 1;
    return isSentOff;
  }

  function applyStat(stat: StatInput): void {
    const { playerId } = stat;
    switch (stat.type) {
      case 'goal':
        score.goalsFor += 1;
        if (stat.isOwnGoal) return;
        getStatistics(playerId).goalCount += 1;
        if (stat.assistPlayerId) getStatistics(stat.assistPlayerId).assistCount += 1;
        return countShot(playerId, true);
      case 'goalAgainst':
        score.goalsAgainst += 1;
        if (stat.isOwnGoal) getStatistics(playerId).ownGoalCount += 1;
        getStatistics(stat.period === null ? null : pitch.goalkeeperId).concededGoalCount += 1;
        return;
      case 'shot':
      case 'shotOnTarget':
        return countShot(playerId, stat.type === 'shotOnTarget');
      case 'save':
        getStatistics(playerId).saveCount += 1;
        return;
      case 'tackle':
        getStatistics(playerId).tackleCount += 1;
        return;
      case 'foul':
        getStatistics(playerId).foulCount += 1;
        return;
      case 'yellowCard': {
        const statistics = getStatistics(playerId);
        statistics.yellowCardCount += 1;
        const isSecond = playerId !== null && statistics.yellowCardCount === 2;
        if (isSecond && countRedCard(playerId)) secondYellowIds.add(stat.id);
        return;
      }
      case 'redCard':
        countRedCard(playerId);
        return;
      case 'substitution':
        lastSubstitutionSeconds = pitch.matchSeconds;
        return pitch.substitutePlayer(playerId, stat.incomingPlayerId ?? null);
      case 'goalkeeperChange':
        return pitch.appointGoalkeeper(playerId);
      case 'shootoutKick':
      case 'shootoutKickAgainst':
        shootout ??= { goalsFor: 0, goalsAgainst: 0 };
        if (stat.isScored)
          shootout[stat.type === 'shootoutKick' ? 'goalsFor' : 'goalsAgainst'] += 1;
    }
  }

  for (const stat of orderStats(stats)) {
    advanceClock(stat);
    applyStat(stat);
  }
  pitch.creditPlayingTime();

  return {
    ...score,
    shootout,
    statisticsByPlayerId: Object.fromEntries(statisticsByPlayerId),
    unattributed,
    totals: sumStatistics([...statisticsByPlayerId.values(), unattributed]),
    periodDurations,
    durationSeconds: pitch.matchSeconds,
    lastSubstitutionSeconds,
    secondYellowIds,
    pitch,
  };
}
