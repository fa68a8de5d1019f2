import { minutesInHour } from 'date-fns/constants';
import { pick } from 'es-toolkit/object';

import type { FieldsOf, Team } from '../../schemas/collections';
import type { EventFormValues } from '../../schemas/eventForm';
import type { EventKind } from '../../schemas/schedule';
import type { MatchFormat } from '../../schemas/teams';
import { getGroupKey } from '../statistics/seasons';
import { DEFAULT_DURATION_MINUTES, toEventTimes, toWallClockTimes } from './eventTimes';
import type { ScheduleEntry } from './scheduleEntries';

const DEFAULT_START_MINUTES = { training: 18 * minutesInHour, match: 10 * minutesInHour };
const MATCH_BREAK_MINUTES = 15;

export const EMPTY_MATCH_PLAN = {
  formationTacticId: null,
  lineup: [],
  positionIdByPlayerId: {},
  goalkeeperId: null,
  bench: [],
  planNotes: '',
  planTacticIds: [],
  reviewNotes: '',
  reviewTacticIds: [],
} satisfies Partial<FieldsOf<'matches'>>;

export function pickMatchFormat(source: MatchFormat): MatchFormat {
  return pick(source, ['playersPerSide', 'periodCount', 'periodMinutes']);
}

export function estimateDurationMinutes(kind: EventKind, format: MatchFormat): number {
  if (kind === 'training') return DEFAULT_DURATION_MINUTES;
  return format.periodCount * format.periodMinutes + MATCH_BREAK_MINUTES;
}

/** Returns the spelling in namesInUse that equals `name` apart from case, accents and spaces. */
export function resolveName(name: string, namesInUse: readonly string[]): string {
  return namesInUse.find((other) => getGroupKey(other) === getGroupKey(name)) ?? name;
}

export function toFormValues({ event, match, team }: ScheduleEntry): EventFormValues {
  return {
    ...pick(event, ['teamId', 'kind', 'title', 'location', 'notes']),
    ...toWallClockTimes(event),
    opponent: match?.opponent ?? '',
    competition: match?.competition ?? '',
    season: match?.season ?? '',
    homeAway: match?.homeAway ?? 'home',
    format: pickMatchFormat(match ?? team),
    repeatUntil: null,
  };
}

type NewEventContext = {
  readonly team: Team;
  readonly kind: EventKind;
  readonly date: string;
  readonly season: string;
  /** The team's events in start order. */
  readonly entries: readonly ScheduleEntry[];
};

/** Copies the times of the team's latest event of `kind` and, for training, its location. */
export function buildNewFormValues({
  team,
  kind,
  date,
  season,
  entries,
}: NewEventContext): EventFormValues {
  const latestEvent = entries
    .filter(({ event }) => event.kind === kind && !event.isAllDay)
    .at(-1)?.event;
  const latestTimes = latestEvent && toWallClockTimes(latestEvent);
  const isTraining = kind === 'training';
  return {
    teamId: team.id,
    kind,
    title: '',
    location: (isTraining && latestEvent?.location) || '',
    notes: '',
    date,
    startMinute: latestTimes?.startMinute ?? DEFAULT_START_MINUTES[kind],
    durationMinutes:
      (isTraining && latestTimes?.durationMinutes) || estimateDurationMinutes(kind, team),
    meetingLeadMinutes: latestTimes?.meetingLeadMinutes ?? null,
    isAllDay: false,
    dayCount: 1,
    opponent: '',
    competition: '',
    season,
    homeAway: 'home',
    format: pickMatchFormat(team),
    repeatUntil: null,
  };
}

export function toEventFields(
  values: EventFormValues,
): Omit<FieldsOf<'events'>, 'isCancelled' | 'seriesId' | 'importUid'> {
  return {
    ...pick(values, ['teamId', 'kind', 'title', 'location', 'notes']),
    ...toEventTimes(values),
  };
}

export function toMatchFields(
  values: EventFormValues,
): Omit<FieldsOf<'matches'>, keyof typeof EMPTY_MATCH_PLAN> {
  return {
    ...pick(values, ['teamId', 'opponent', 'competition', 'season', 'homeAway']),
    ...values.format,
  };
}
