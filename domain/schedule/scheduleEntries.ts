import { addDays } from 'date-fns/addDays';

import type { Match, ScheduleEvent, Team } from '../../schemas/collections';
import { toLocalDate } from '../dates/calendarDates';

/** An event joined to its team and, for a match, to its match record. */
export type ScheduleEntry = {
  readonly event: ScheduleEvent;
  readonly match: Match | null;
  readonly team: Team;
};

export type SchedulePeriod = 'upcoming' | 'past';

export function joinScheduleEntry(
  event: ScheduleEvent,
  match: Match | undefined,
  team: Team,
): ScheduleEntry {
  return { event, team, match: match?.teamId === team.id ? match : null };
}

/** Returns the events of `teams` in start order. */
export function joinScheduleEntries(
  events: { values(): Iterable<ScheduleEvent> },
  matches: ReadonlyMap<string, Match>,
  teams: readonly Team[],
): ScheduleEntry[] {
  const teamsById = new Map(teams.map((team) => [team.id, team]));
  const entries: ScheduleEntry[] = [];
  for (const event of events.values()) {
    const team = teamsById.get(event.teamId);
    if (team) entries.push(joinScheduleEntry(event, matches.get(event.id), team));
  }
  return entries.sort((left, right) => left.event.start - right.event.start);
}

/** Returns the entries that overlap the timestamps from rangeStart up to, but excluding, rangeEnd. */
export function filterEntriesInRange(
  entries: readonly ScheduleEntry[],
  rangeStart: number,
  rangeEnd: number,
): ScheduleEntry[] {
  // A timed event belongs to the day on which it starts, even when it ends after midnight.
  return entries.filter(
    ({ event }) =>
      event.start < rangeEnd && (event.isAllDay ? event.end : event.start) >= rangeStart,
  );
}

export function filterEntriesOnDate(
  entries: readonly ScheduleEntry[],
  calendarDate: string,
): ScheduleEntry[] {
  const dayStart = toLocalDate(calendarDate);
  return filterEntriesInRange(entries, dayStart.getTime(), addDays(dayStart, 1).getTime());
}

/** `entries` is in start order. Upcoming includes all of `today`; past is newest first. */
export function filterEntriesInPeriod(
  entries: readonly ScheduleEntry[],
  period: SchedulePeriod,
  today: string,
): ScheduleEntry[] {
  const todayStart = toLocalDate(today).getTime();
  return period === 'upcoming'
    ? filterEntriesInRange(entries, todayStart, Infinity)
    : filterEntriesInRange(entries, -Infinity, todayStart).reverse();
}

/** Returns the trainings from `today` on that are not cancelled. */
export function listUpcomingTrainings(
  entries: readonly ScheduleEntry[],
  today: string,
): ScheduleEvent[] {
  return filterEntriesInPeriod(entries, 'upcoming', today)
    .map(({ event }) => event)
    .filter(({ kind, isCancelled }) => kind === 'training' && !isCancelled);
}
