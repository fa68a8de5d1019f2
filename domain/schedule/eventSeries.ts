import { daysInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit/math';

import type { ScheduleEvent } from '../../schemas/collections';
import { addCalendarDays, countDaysBetween } from './eventTimes';

export const EDIT_SCOPES = ['single', 'following'] as const;
export type EditScope = (typeof EDIT_SCOPES)[number];

/** Returns `event` and, for the scope 'following', the later occurrences of its series. */
export function listEventsInScope(
  events: Iterable<ScheduleEvent>,
  event: ScheduleEvent,
  scope: EditScope,
): ScheduleEvent[] {
  if (scope === 'single' || event.seriesId === null) return [event];
  return [...events].filter(
    ({ seriesId, teamId, start }) =>
      seriesId === event.seriesId && teamId === event.teamId && start >= event.start,
  );
}

/** Returns firstDate and the same weekday of each later week, up to and including lastDate. */
export function listWeeklyDates(firstDate: string, lastDate: string): string[] {
  return range(0, countDaysBetween(firstDate, lastDate) + 1, daysInWeek).map((dayOffset) =>
    addCalendarDays(firstDate, dayOffset),
  );
}
