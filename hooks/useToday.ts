import { toCalendarDate } from '../domain/dates/calendarDates';
import { useCurrentTime } from './useCurrentTime';

/** Returns today's YYYY-MM-DD date, which changes at midnight. */
export function useToday(): string {
  return toCalendarDate(useCurrentTime());
}
