import { memoize } from 'es-toolkit/function';

import type { Region } from '../../schemas/region';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  longWeekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  day: { day: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type DateFormatter = {
  /** Formats a timestamp in the region's time zone, or YYYY-MM-DD text as that same day. */
  formatDate(value: number | string, style: DateStyle): string;
  formatTime(time: number): string;
};

export function createDateFormatter({ locale, timeZone, uses24HourClock }: Region): DateFormatter {
  const getTimestampFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone }),
  );
  const getCalendarDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
    timeZone,
  });
  return {
    formatDate: (value, style) =>
      typeof value === 'string'
        ? getCalendarDateFormat(style).format(new Date(`${value}T12:00:00Z`))
        : getTimestampFormat(style).format(value),
    // Hermes on Android formats the hour after midnight as 24 despite hourCycle h23.
    formatTime: (time) => timeFormat.format(time).replace(/^24/, '00'),
  };
}
