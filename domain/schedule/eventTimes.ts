import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { set } from 'date-fns/set';

import type { ScheduleEvent } from '../../schemas/collections';
import type { EventFormValues } from '../../schemas/eventForm';
import { toCalendarDate, toLocalDate } from '../dates/calendarDates';

export type EventTimes = Pick<ScheduleEvent, 'start' | 'end' | 'meetingTime' | 'isAllDay'>;
type WallClockTimes = Pick<
  EventFormValues,
  'date' | 'startMinute' | 'durationMinutes' | 'meetingLeadMinutes' | 'isAllDay' | 'dayCount'
>;

/** An all-day event starts and ends at noon, so its dates hold on a phone up to 11 zones away. */
const ALL_DAY_MINUTE = 12 * minutesInHour;
const MAX_OVERNIGHT_MINUTES = 6 * minutesInHour;
export const DEFAULT_DURATION_MINUTES = 90;

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * minutesInHour + date.getMinutes();
}

/** Returns the timestamp at which the device's clock shows minuteOfDay on `date`. */
export function toTimestamp(date: string, minuteOfDay: number): number {
  return set(toLocalDate(date), { hours: 0, minutes: minuteOfDay }).getTime();
}

/** Returns endMinute − startMinute, which is negative unless it is a short span across midnight. */
export function countMinutesBetween(startMinute: number, endMinute: number): number {
  const minutes = endMinute - startMinute;
  return minutes + minutesInDay <= MAX_OVERNIGHT_MINUTES ? minutes + minutesInDay : minutes;
}

export function buildAllDayTimes(date: string, dayCount: number): EventTimes {
  return {
    start: toTimestamp(date, ALL_DAY_MINUTE),
    end: toTimestamp(addCalendarDays(date, dayCount - 1), ALL_DAY_MINUTE),
    meetingTime: null,
    isAllDay: true,
  };
}

export function toEventTimes(times: WallClockTimes): EventTimes {
  const { date, startMinute, durationMinutes, meetingLeadMinutes } = times;
  if (times.isAllDay) return buildAllDayTimes(date, times.dayCount);
  const start = toTimestamp(date, startMinute);
  return {
    start,
    end: start + durationMinutes * millisecondsInMinute,
    meetingTime:
      meetingLeadMinutes === null ? null : start - meetingLeadMinutes * millisecondsInMinute,
    isAllDay: false,
  };
}

export function toWallClockTimes({
  start,
  end,
  meetingTime,
  isAllDay,
}: EventTimes): WallClockTimes {
  return {
    date: toCalendarDate(start),
    startMinute: getMinuteOfDay(start),
    durationMinutes: isAllDay ? DEFAULT_DURATION_MINUTES : differenceInMinutes(end, start),
    meetingLeadMinutes: meetingTime === null ? null : differenceInMinutes(start, meetingTime),
    isAllDay,
    dayCount: isAllDay ? differenceInCalendarDays(end, start) + 1 : 1,
  };
}
