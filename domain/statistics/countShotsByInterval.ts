import { range } from 'es-toolkit/math';

import type { MatchStat } from '../../schemas/collections';
import type { ShotInterval } from '../charts/buildShotChart';
import {
  getMatchMinute,
  getPeriodMinutes,
  getPeriodStartMinute,
  type PeriodFormat,
} from '../matches/matchTime';

const TARGET_INTERVAL_COUNT = 6;

function listEndMinutes(lastPeriod: number, format: PeriodFormat): number[] {
  const intervalsPerPeriod = Math.round(TARGET_INTERVAL_COUNT / format.periodCount);
  return range(1, lastPeriod + 1).flatMap((period) => {
    const intervalCount = period > format.periodCount ? 1 : intervalsPerPeriod;
    const intervalMinutes = getPeriodMinutes(period, format) / intervalCount;
    return range(1, intervalCount + 1).map(
      (index) => getPeriodStartMinute(period, format) + Math.round(index * intervalMinutes),
    );
  });
}

/** Splits each period into equal intervals. Returns none when the match has no timed shot. */
export function countShotsByInterval(
  stats: readonly MatchStat[],
  format: PeriodFormat,
): ShotInterval[] {
  const shots = stats.flatMap(({ type, isOwnGoal, period, elapsedSeconds }) => {
    const isShot = type === 'shot' || type === 'shotOnTarget' || (type === 'goal' && !isOwnGoal);
    if (!isShot || period === null || elapsedSeconds === null) return [];
    return [
      {
        period,
        minute: getMatchMinute({ period, elapsedSeconds }, format).minute,
        isOnTarget: type !== 'shot',
      },
    ];
  });
  if (shots.length === 0) return [];
  const endMinutes = listEndMinutes(
    Math.max(format.periodCount, ...shots.map((shot) => shot.period)),
    format,
  );
  return endMinutes.map((endMinute, index) => {
    const intervalShots = shots.filter(
      ({ minute }) => minute > (endMinutes[index - 1] ?? 0) && minute <= endMinute,
    );
    return {
      endMinute,
      shotCount: intervalShots.length,
      shotOnTargetCount: intervalShots.filter((shot) => shot.isOnTarget).length,
    };
  });
}
