import { clamp } from 'es-toolkit/math';

import type { MatchStat } from '../../schemas/collections';
import { MAX_ELAPSED_SECONDS } from '../../schemas/stats';
import { isControlStat } from './matchLog';
import { compareRecordingOrder } from './orderStats';

export type MatchClock = {
  /** 'break' follows the end of any period, the last one included. */
  readonly phase: 'notStarted' | 'running' | 'paused' | 'break';
  /** The latest period that has started, or 0. */
  readonly period: number;
  /** The reading within `period` at referenceTime. */
  readonly elapsedSeconds: number;
  readonly referenceTime: number;
};

const INITIAL_CLOCK: MatchClock = {
  phase: 'notStarted',
  period: 0,
  elapsedSeconds: 0,
  referenceTime: 0,
};

function applyControlStat(clock: MatchClock, stat: MatchStat): MatchClock {
  const { type, period, elapsedSeconds } = stat;
  if (period === null || elapsedSeconds === null) return clock;
  // recordedAt can be ahead of the wall time; creationVersion.time never is.
  const reading = { period, elapsedSeconds, referenceTime: stat.creationVersion.time };
  if (type === 'periodStart')
    return period > clock.period ? { ...reading, phase: 'running' } : clock;
  if (period !== clock.period) return clock;
  if (clock.phase === 'break') {
    const isEarlierEnd = type === 'periodEnd' && elapsedSeconds < clock.elapsedSeconds;
    return isEarlierEnd ? { ...reading, phase: 'break' } : clock;
  }
  if (type === 'periodEnd') return { ...reading, phase: 'break' };
  if (type === 'clockAdjustment') return { ...reading, phase: clock.phase };
  if (type === 'clockPause' && clock.phase === 'running') return { ...reading, phase: 'paused' };
  if (type === 'clockResume' && clock.phase === 'paused') return { ...reading, phase: 'running' };
  return clock;
}

/** A control stat that repeats the current phase is ignored, so two devices may both record it. */
export function computeClock(stats: readonly MatchStat[]): MatchClock {
  return stats
    .filter(isControlStat)
    .sort(compareRecordingOrder)
    .reduce(applyControlStat, INITIAL_CLOCK);
}

/** Returns the reading within the current period at the wall time `now`. */
export function readClock(clock: MatchClock, now: number): number {
  if (clock.phase !== 'running') return clock.elapsedSeconds;
  const runningSeconds = Math.floor((now - clock.referenceTime) / 1000);
  return clamp(clock.elapsedSeconds + runningSeconds, clock.elapsedSeconds, MAX_ELAPSED_SECONDS);
}

export function isPeriodOpen({ phase }: MatchClock): boolean {
  return phase === 'running' || phase === 'paused';
}

/** Returns the stats that end the current period or, while it has no event, that run its clock. */
export function findRevertibleStats(stats: readonly MatchStat[], clock: MatchClock): MatchStat[] {
  const periodStats = stats.filter((stat) => stat.period === clock.period);
  if (clock.phase === 'break') return periodStats.filter((stat) => stat.type === 'periodEnd');
  return periodStats.every(isControlStat) ? periodStats : [];
}
