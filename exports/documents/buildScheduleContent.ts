import { groupBy } from 'es-toolkit/array';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import { getEventTitle, getShortTeamName } from '../../domain/schedule/eventText';
import { filterEntriesInRange, type ScheduleEntry } from '../../domain/schedule/scheduleEntries';
import type { Team } from '../../schemas/collections';
import type { DocumentContent, Section, SectionOf } from '../../schemas/sharedDocument';
import { describeMeeting, joinFacts, type TextContext } from './documentText';

const MAX_AGENDA_EVENT_COUNT = 500;

type Schedule = {
  readonly teams: readonly Team[];
  /** In start order. */
  readonly entries: readonly ScheduleEntry[];
  /** The start of today in the region's time zone. */
  readonly todayStart: number;
};

/** Omits the event's notes: a live page would publish a note as soon as a coach typed it. */
function describeEntry(
  { event, match, team }: ScheduleEntry,
  teams: readonly Team[],
  context: TextContext,
): SectionOf<'agenda'>['events'][number] {
  const { t, dateFormatter } = context;
  const { formatDate, formatTime } = dateFormatter;
  const { kind, start, end, meetingTime, isAllDay, isCancelled } = event;
  const lastDay = formatDate(end, 'dayMonth');
  const hasSeveralDays = isAllDay && lastDay !== formatDate(start, 'dayMonth');
  const endText = isAllDay ? hasSeveralDays && lastDay : end > start && formatTime(end);
  return {
    kind,
    isCancelled,
    weekday: formatDate(start, 'shortWeekday'),
    day: formatDate(start, 'day'),
    time: isAllDay ? t('schedule.allDay') : formatTime(start),
    timeCaption: endText ? t('documents.schedule.until', { end: endText }) : '',
    name: getEventTitle(t, event, match, getShortTeamName(team, teams)),
    detail: isCancelled
      ? t('schedule.cancelled')
      : joinFacts([match?.competition, event.location, describeMeeting(meetingTime, context)]),
  };
}

/** Lists the events from today on, by month. The app and the live page both build it here. */
export function buildScheduleContent(
  { teams, entries, todayStart }: Schedule,
  context: TextContext,
): DocumentContent {
  const { t } = context;
  const { formatDate } = context.dateFormatter;
  const upcomingEntries = filterEntriesInRange(entries, todayStart, Infinity);
  const entriesByMonth = groupBy(upcomingEntries.slice(0, MAX_AGENDA_EVENT_COUNT), ({ event }) =>
    formatDate(event.start, 'monthYear'),
  );
  const sections = Object.entries(entriesByMonth).map(([month, monthEntries]): Section => ({
    kind: 'agenda',
    title: month,
    events: monthEntries.map((entry) => describeEntry(entry, teams, context)),
  }));
  if (upcomingEntries.length === 0) {
    sections.push({ kind: 'text', title: '', text: t('documents.schedule.empty') });
  } else if (upcomingEntries.length > MAX_AGENDA_EVENT_COUNT) {
    const text = t('documents.schedule.truncated', { maxCount: MAX_AGENDA_EVENT_COUNT });
    sections.push({ kind: 'text', title: '', text });
  }
  return {
    teamIds: teams.map((team) => team.id),
    title: (teams.length === 1 && teams[0]?.name) || t('schedule.allTeams'),
    subtitle: t('documents.schedule.from', { date: formatDate(todayStart, 'weekdayDayMonthYear') }),
    fileNameSuffix: toCalendarDate(todayStart),
    sections,
  };
}
