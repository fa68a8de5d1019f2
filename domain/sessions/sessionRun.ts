import { millisecondsInMinute, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';

import type { SessionBlock, SessionRun } from '../../schemas/sessions';

/** A run that has been paused or over time for longer than this starts again from the first block. */
const RUN_TIMEOUT_MS = 45 * millisecondsInMinute;

export function startBlock(sessionId: string, block: SessionBlock, now: number): SessionRun {
  const remainingMs = block.minutes * millisecondsInMinute;
  return { sessionId, blockId: block.id, remainingMs, changedAt: now, isPaused: false };
}

/** A `now` before changedAt, from a stale tick or a clock that was set back, counts as no time. */
function getRemainingMs({ remainingMs, changedAt, isPaused }: SessionRun, now: number): number {
  return isPaused ? remainingMs : remainingMs - Math.max(now - changedAt, 0);
}

/** Is negative once the block has run over. */
export function getRemainingSeconds(run: SessionRun, now: number): number {
  return Math.ceil(getRemainingMs(run, now) / millisecondsInSecond);
}

export function togglePause(run: SessionRun, now: number): SessionRun {
  return { ...run, remainingMs: getRemainingMs(run, now), changedAt: now, isPaused: !run.isPaused };
}

/** A block that has run over gets a whole minute from now. */
export function addMinute(run: SessionRun, now: number): SessionRun {
  const remainingMs = Math.max(getRemainingMs(run, now), 0) + millisecondsInMinute;
  return { ...run, remainingMs, changedAt: now };
}

export function isRunExpired(run: SessionRun, now: number): boolean {
  const idleMs = run.isPaused ? now - run.changedAt : -getRemainingMs(run, now);
  return idleMs > RUN_TIMEOUT_MS;
}

/** Returns "12:05", or "+0:30" for a remainingSeconds of −30. */
export function formatCountdown(remainingSeconds: number): string {
  const seconds = Math.abs(remainingSeconds);
  const secondsText = String(seconds % secondsInMinute).padStart(2, '0');
  return `${remainingSeconds < 0 ? '+' : ''}${Math.floor(seconds / secondsInMinute)}:${secondsText}`;
}
