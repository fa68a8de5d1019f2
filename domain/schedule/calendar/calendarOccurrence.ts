import type { CalendarDetails } from '../../../schemas/calendarDetails';
import type { EventTimes } from '../eventTimes';

export const MAX_CALENDAR_MEGABYTES = 2;
export const MAX_OCCURRENCE_COUNT = 1000;

/** One event of an iCalendar file, or one occurrence of a recurring event. */
export type CalendarOccurrence = Pick<EventTimes, 'start' | 'end' | 'isAllDay'> & {
  /** Unique in the file, and equal in every later version of the file. */
  readonly uid: string;
  /** The UID of the recurring event, or null for a single one. */
  readonly seriesUid: string | null;
  readonly summary: string;
  readonly location: string;
  readonly description: string;
  readonly isCancelled: boolean;
  /** Present in a file that this app exported. */
  readonly details: CalendarDetails | null;
};

export function getExportUid(eventId: string): string {
  return `${eventId}@rondobook`;
}

/** `date` is the one that the rule generates, so the uid holds when the occurrence moves. */
export function getOccurrenceUid(seriesUid: string, date: string): string {
  return `${seriesUid}#${date}`;
}

export function getSeriesUid(occurrenceUid: string): string {
  return occurrenceUid.replace(/#\d{4}-\d{2}-\d{2}$/, '');
}
