import type { MatchStat } from '../../schemas/collections';

/** The part of a stat that statistics are computed from. */
export type StatInput = Pick<MatchStat, 'id' | 'type' | 'period' | 'elapsedSeconds' | 'playerId'> &
  Partial<
    Pick<MatchStat, 'recordedAt' | 'assistPlayerId' | 'incomingPlayerId' | 'isOwnGoal' | 'isScored'>
  >;

const UNTIMED_PERIOD = Number.MAX_SAFE_INTEGER;

/** Orders by the time of the tap. The id breaks ties, so that every device agrees. */
export function compareRecordingOrder(left: StatInput, right: StatInput): number {
  return (left.recordedAt ?? 0) - (right.recordedAt ?? 0) || (left.id < right.id ? -1 : 1);
}

function compareMatchOrder(left: StatInput, right: StatInput): number {
  return (
    (left.period ?? UNTIMED_PERIOD) - (right.period ?? UNTIMED_PERIOD) ||
    (left.elapsedSeconds ?? 0) - (right.elapsedSeconds ?? 0) ||
    compareRecordingOrder(left, right)
  );
}

/**
 * Sorts by match time, with untimed stats last. A stat's elapsedSeconds is lowered to the earliest
 * end of its period, and to the period's last clock adjustment if it was recorded before that, so
 * setting the clock back never reverses two stats.
 */
export function orderStats<Stat extends StatInput>(stats: readonly Stat[]): Stat[] {
  const endSecondsByPeriod: number[] = [];
  const adjustmentsByPeriod: Stat[] = [];
  for (const stat of stats) {
    const { type, period, elapsedSeconds } = stat;
    if (period === null || elapsedSeconds === null) continue;
    if (type === 'periodEnd') {
      endSecondsByPeriod[period] = Math.min(elapsedSeconds, endSecondsByPeriod[period] ?? Infinity);
    } else if (type === 'clockAdjustment') {
      const other = adjustmentsByPeriod[period];
      if (!other || compareRecordingOrder(stat, other) > 0) adjustmentsByPeriod[period] = stat;
    }
  }

  function limitElapsedSeconds(stat: Stat): Stat {
    if (stat.period === null || stat.elapsedSeconds === null) return stat;
    const adjustment = adjustmentsByPeriod[stat.period];
    let limit = endSecondsByPeriod[stat.period] ?? Infinity;
    if (adjustment && stat.type !== 'periodEnd' && compareRecordingOrder(stat, adjustment) < 0) {
      limit = Math.min(limit, adjustment.elapsedSeconds ?? Infinity);
    }
    return stat.elapsedSeconds > limit ? { ...stat, elapsedSeconds: limit } : stat;
  }
  return stats.map(limitElapsedSeconds).sort(compareMatchOrder);
}
