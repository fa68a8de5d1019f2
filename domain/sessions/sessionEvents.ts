import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { clamp } from 'es-toolkit/math';

import type { ScheduleEvent } from '../../schemas/collections';
import { PLANNED_MINUTE_RANGE, type SessionFormValues } from '../../schemas/sessions';
import { toCalendarDate } from '../dates/calendarDates';
import { DEFAULT_DURATION_MINUTES } from '../schedule/eventTimes';

/** Returns the values that a session takes from the training that it is linked to. */
export function getLinkedValues({
  id,
  teamId,
  start,
  end,
  isAllDay,
}: ScheduleEvent): Pick<SessionFormValues, 'eventId' | 'teamId' | 'date' | 'plannedMinutes'> {
  const minutes = isAllDay ? DEFAULT_DURATION_MINUTES : differenceInMinutes(end, start);
  return {
    eventId: id,
    teamId,
    date: toCalendarDate(start),
    plannedMinutes: clamp(minutes, PLANNED_MINUTE_RANGE.min, PLANNED_MINUTE_RANGE.max),
  };
}
