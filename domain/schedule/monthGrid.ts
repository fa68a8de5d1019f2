import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { isSameMonth } from 'date-fns/isSameMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { chunk } from 'es-toolkit/array';

import type { Region } from '../../schemas/region';
import type { EventKind } from '../../schemas/schedule';
import { toCalendarDate, toLocalDate } from '../dates/calendarDates';
import { filterEntriesInRange, filterEntriesOnDate, type ScheduleEntry } from './scheduleEntries';

export type MonthDay = {
  readonly date: string;
  /** False for the days that pad the first and last week. */
  readonly isInMonth: boolean;
  /** Excludes cancelled events. */
  readonly eventCounts: Readonly<Record<EventKind, number>>;
};

/** Returns the weeks of the month that contains `date`. */
export function buildMonthGrid(
  entries: readonly ScheduleEntry[],
  date: string,
  firstWeekday: Region['firstWeekday'],
): MonthDay[][] {
  const monthStart = startOfMonth(toLocalDate(date));
  const start = startOfWeek(monthStart, { weekStartsOn: firstWeekday });
  const end = endOfWeek(endOfMonth(monthStart), { weekStartsOn: firstWeekday });
  const gridEntries = filterEntriesInRange(entries, start.getTime(), end.getTime()).filter(
    ({ event }) => !event.isCancelled,
  );
  const days = eachDayOfInterval({ start, end }).map((day): MonthDay => {
    const dayDate = toCalendarDate(day);
    const dayEntries = filterEntriesOnDate(gridEntries, dayDate);
    const matchCount = dayEntries.filter(({ event }) => event.kind === 'match').length;
    return {
      date: dayDate,
      isInMonth: isSameMonth(day, monthStart),
      eventCounts: { match: matchCount, training: dayEntries.length - matchCount },
    };
  });
  return chunk(days, daysInWeek);
}

/** Returns the date to select monthOffset months from `date`: today, or else the month's first. */
export function shiftMonth(date: string, monthOffset: number, today: string): string {
  const monthStart = startOfMonth(addMonths(toLocalDate(date), monthOffset));
  return isSameMonth(monthStart, toLocalDate(today)) ? today : toCalendarDate(monthStart);
}
