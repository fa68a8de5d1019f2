import { memoize } from 'es-toolkit/function';
import { pick } from 'es-toolkit/object';
import ICAL from 'ical.js';
import type { TFunction } from 'i18next';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import type { DateFormatter } from '../../domain/dates/createDateFormatter';
import { getExportUid } from '../../domain/schedule/calendar/calendarOccurrence';
import { getEventTitle } from '../../domain/schedule/eventText';
import { addCalendarDays } from '../../domain/schedule/eventTimes';
import type { ScheduleEntry } from '../../domain/schedule/scheduleEntries';
import { CALENDAR_DETAILS_PROPERTY, type CalendarDetails } from '../../schemas/calendarDetails';

type CalendarContext = {
  readonly t: TFunction;
  readonly dateFormatter: DateFormatter;
  readonly name: string;
  readonly now: number;
};

/** A jCal property (RFC 7265): name, parameters, value type, value. */
type Property = [string, object, 'text' | 'date' | 'date-time', string];

/** ical.js escapes a line feed, but would write a carriage return as it is. */
function buildTextProperty(name: string, text: string): Property {
  return [name, {}, 'text', text.replace(/\r\n?/g, '\n')];
}

function buildTimeProperty(name: string, time: number): Property {
  return [name, {}, 'date-time', new Date(time).toISOString().replace(/\.\d+/, '')];
}

/** Names the home side first, as fixture lists do. */
function getSummary(t: TFunction, { event, match, team }: ScheduleEntry): string {
  if (!match) return getEventTitle(t, event, null, team.name);
  const [home, away] =
    match.homeAway === 'home' ? [team.name, match.opponent] : [match.opponent, team.name];
  return t('schedule.titles.home', { team: home, opponent: away });
}

function buildEventProperties(
  entry: ScheduleEntry,
  summary: string,
  { t, dateFormatter, now }: CalendarContext,
): Property[] {
  const { event, match, team } = entry;
  const { title, notes, meetingTime, start, end } = event;
  const details: CalendarDetails = {
    title,
    notes,
    meetingTime,
    match: match && {
      ...pick(match, ['opponent', 'homeAway', 'competition']),
      teamName: team.name,
    },
  };
  const meetingText =
    meetingTime !== null && t('schedule.meetAt', { time: dateFormatter.formatTime(meetingTime) });
  const times: Property[] = event.isAllDay
    ? [
        ['dtstart', {}, 'date', toCalendarDate(start)],
        ['dtend', {}, 'date', addCalendarDays(toCalendarDate(end), 1)],
      ]
    : [buildTimeProperty('dtstart', start), buildTimeProperty('dtend', end)];
  return [
    buildTextProperty('uid', getExportUid(event.id)),
    buildTimeProperty('dtstamp', now),
    ...times,
    buildTextProperty('summary', summary),
    buildTextProperty('location', event.location),
    buildTextProperty(
      'description',
      [match?.competition, meetingText, notes].filter(Boolean).join('\n'),
    ),
    buildTextProperty('status', event.isCancelled ? 'CANCELLED' : 'CONFIRMED'),
    buildTextProperty(CALENDAR_DETAILS_PROPERTY, JSON.stringify(details)),
  ].filter(([, , , value]) => value !== '');
}

/** Returns iCalendar text. Times are in UTC, which every calendar app shows in its own zone. */
export function buildCalendar(entries: readonly ScheduleEntry[], context: CalendarContext): string {
  const properties = [
    buildTextProperty('version', '2.0'),
    buildTextProperty('prodid', '-//Rondobook//Schedule//EN'),
    buildTextProperty('x-wr-calname', context.name),
  ];
  // Translation is the slowest step, and every week of a training has the same summary.
  const getCachedSummary = memoize((entry: ScheduleEntry) => getSummary(context.t, entry), {
    getCacheKey: ({ event, team }) =>
      event.kind === 'match' ? event.id : `${team.id}/${event.title}`,
  });
  const events = entries.map((entry) => [
    'vevent',
    buildEventProperties(entry, getCachedSummary(entry), context),
    [],
  ]);
  return ICAL.stringify(['vcalendar', properties, events]);
}
