import type { Clock } from '../../services/clock';

export type ManualClock = Clock & { advance(durationMs: number): void };

/** Monday 11 January 2027, 09:41 in the process's time zone. */
const DEFAULT_START_TIME = new Date(2027, 0, 11, 9, 41).getTime();

/** Stands still until advance is called. */
export function createManualClock(startTime = DEFAULT_START_TIME): ManualClock {
  let time = startTime;
  return {
    getTime: () => time,
    advance(durationMs) {
      time += durationMs;
    },
  };
}
