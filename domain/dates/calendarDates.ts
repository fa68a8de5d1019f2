import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the YYYY-MM-DD date of `time` in the device's time zone. */
export function toCalendarDate(time: number | Date): string {
  return format(time, 'yyyy-MM-dd');
}

/** Returns the start of a YYYY-MM-DD date in the device's time zone. */
export function toLocalDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}
