import { meanBy } from 'es-toolkit/math';

import type { PlayingTimeBar } from '../charts/buildPlayingTimeChart';
import { toMinutesPlayed } from '../matches/matchTime';
import type { PlayerRow } from './playerRows';

/** A player has had too little below this share of the squad's mean. */
const LOW_SHARE_OF_MEAN = 2 / 3;

export type PlayingTime = {
  readonly bars: readonly PlayingTimeBar[];
  readonly thresholdMinutes: number;
};

/** Lists the players from the fewest minutes to the most. Returns null when none were recorded. */
export function computePlayingTime(rows: readonly PlayerRow[]): PlayingTime | null {
  const bars = rows.map((row) => ({
    name: row.shortName,
    minutes: toMinutesPlayed(row.totals.secondsPlayed),
  }));
  if (bars.every((bar) => bar.minutes === 0)) return null;
  const thresholdMinutes = Math.round(meanBy(bars, (bar) => bar.minutes) * LOW_SHARE_OF_MEAN);
  return {
    thresholdMinutes,
    bars: bars
      .map((bar) => ({ ...bar, isLow: bar.minutes < thresholdMinutes }))
      .sort((left, right) => left.minutes - right.minutes),
  };
}
