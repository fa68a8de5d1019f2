import type { MatchFormat } from '../../schemas/teams';

export type PeriodFormat = Pick<MatchFormat, 'periodCount' | 'periodMinutes'>;
export type MatchTime = { readonly period: number; readonly elapsedSeconds: number };
type OptionalMatchTime = { readonly [Key in keyof MatchTime]: MatchTime[Key] | null };

const EXTRA_TIME_PERIOD_COUNT = 2;
export const MISSING_VALUE_TEXT = '–';

/** A period of extra time is a sixth of the match, to the nearest 5 minutes: 15 of 90, 10 of 60. */
export function getPeriodMinutes(period: number, format: PeriodFormat): number {
  if (period <= format.periodCount) return format.periodMinutes;
  return Math.max(1, Math.round((format.periodCount * format.periodMinutes) / 30)) * 5;
}

/** Returns the match minute at which `period` starts, whatever the stoppage time before it. */
export function getPeriodStartMinute(period: number, format: PeriodFormat): number {
  const regularCount = Math.min(period - 1, format.periodCount);
  const extraCount = period - 1 - regularCount;
  return regularCount * format.periodMinutes + extraCount * getPeriodMinutes(period, format);
}

/** Tells what follows `period`: another period, extra time if it is needed, or no more play. */
export function getNextPeriodKind(
  period: number,
  { periodCount }: PeriodFormat,
): 'required' | 'optional' | 'none' {
  if (period === periodCount) return 'optional';
  return period < periodCount + EXTRA_TIME_PERIOD_COUNT ? 'required' : 'none';
}

/** Returns the minute in progress, from 1. In stoppage time, `minute` is the period's last. */
export function getMatchMinute(
  { period, elapsedSeconds }: MatchTime,
  format: PeriodFormat,
): { readonly minute: number; readonly addedMinutes: number } {
  const minuteInPeriod = Math.floor(elapsedSeconds / 60) + 1;
  const regularMinutes = Math.min(minuteInPeriod, getPeriodMinutes(period, format));
  return {
    minute: getPeriodStartMinute(period, format) + regularMinutes,
    addedMinutes: minuteInPeriod - regularMinutes,
  };
}

/** Returns "24′" or "45+1′", or "–" for an untimed stat. */
export function formatMinute(
  { period, elapsedSeconds }: OptionalMatchTime,
  format: PeriodFormat,
): string {
  if (period === null || elapsedSeconds === null) return MISSING_VALUE_TEXT;
  const { minute, addedMinutes } = getMatchMinute({ period, elapsedSeconds }, format);
  return addedMinutes > 0 ? `${minute}+${addedMinutes}′` : `${minute}′`;
}

export function toMinutesPlayed(secondsPlayed: number): number {
  return Math.round(secondsPlayed / 60);
}

/** Returns "58:08" for 3488 seconds. */
export function formatDuration(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the reading of a stadium clock, on which the second half of 2×45 starts at 45:00. */
export function formatClock({ period, elapsedSeconds }: MatchTime, format: PeriodFormat): string {
  return formatDuration(getPeriodStartMinute(period, format) * 60 + elapsedSeconds);
}

/**
 * Returns the start of a match minute, or null when no such minute has been played. A minute past
 * the last entry of periodDurations is that period's stoppage time, so 93 equals 90+3.
 */
export function findMatchTime(
  minute: number,
  addedMinutes: number,
  format: PeriodFormat,
  periodDurations: readonly number[],
): MatchTime | null {
  let period = periodDurations.length;
  while (period > 1 && minute <= getPeriodStartMinute(period, format)) period -= 1;
  const minuteInPeriod = minute - getPeriodStartMinute(period, format);
  if (addedMinutes > 0 && minuteInPeriod !== getPeriodMinutes(period, format)) return null;
  const elapsedSeconds = (minuteInPeriod + addedMinutes - 1) * 60;
  const isPlayed = elapsedSeconds >= 0 && elapsedSeconds <= (periodDurations[period - 1] ?? -1);
  return isPlayed ? { period, elapsedSeconds } : null;
}
