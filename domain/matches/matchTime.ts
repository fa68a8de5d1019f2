import type { MatchFormat } from '../../schemas/teams';

export type PeriodFormat = Pick<MatchFormat, 'periodCount' | 'periodMinutes'>;
export type MatchTime = { readonly period: number; readonly elapsedSeconds: number };
export type OptionalMatchTime = { readonly [Key in keyof MatchTime]: MatchTime[Key] | null };

export const EXTRA_TIME_PERIOD_COUNT = 2;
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
