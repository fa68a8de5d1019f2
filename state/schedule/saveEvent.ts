import { pickBy } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import { AppError } from '../../domain/errors/AppError';
import {
  buildNewFormValues,
  EMPTY_MATCH_PLAN,
  resolveName,
  toEventFields,
  toFormValues,
  toMatchFields,
} from '../../domain/schedule/eventFormValues';
import {
  listEventsInScope,
  listWeeklyDates,
  type EditScope,
} from '../../domain/schedule/eventSeries';
import { addCalendarDays, countDaysBetween } from '../../domain/schedule/eventTimes';
import type { EventFormValues } from '../../schemas/eventForm';
import type { AppState, AppStore } from '../AppState';
import { selectCompetitions, selectSeasons } from '../matches/seasonSelectors';
import { writeRecords } from '../records/writeRecords';
import { moveLinkedSessions } from '../sessions/moveLinkedSessions';
import { selectTeams } from '../teams/teamSelectors';
import {
  selectDefaultSeason,
  selectScheduleEntries,
  selectScheduleEntry,
} from './scheduleSelectors';

/** Returns the values with which a new event's form opens, or null when the user has no team. */
export function getNewEventValues(
  store: AppStore,
  options: Partial<Pick<EventFormValues, 'teamId' | 'kind' | 'date'>>,
): EventFormValues | null {
  const state = store.getState();
  const teams = selectTeams(state);
  const team = teams.find(({ id }) => id === options.teamId) ?? teams[0];
  if (!team) return null;
  const { kind = 'training', date = toCalendarDate(store.services.clock.getTime()) } = options;
  const season = selectDefaultSeason(state, team.id, date);
  const entries = selectScheduleEntries(state, team.id);
  return buildNewFormValues({ team, kind, date, season, entries });
}

function resolveMatchNames(state: AppState, values: EventFormValues): EventFormValues {
  return {
    ...values,
    season: resolveName(values.season, selectSeasons(state, values.teamId)),
    competition: resolveName(values.competition, selectCompetitions(state, values.teamId)),
  };
}

/** Creates a match, a training, or a weekly series of trainings. Returns the events' ids. */
export function createEvents(store: AppStore, values: EventFormValues): string[] {
  const dates = listWeeklyDates(values.date, values.repeatUntil ?? values.date);
  const seriesId = dates.length > 1 ? store.services.generateId() : null;
  return writeRecords(store, (transaction) =>
    dates.map((date) => {
      const { id } = transaction.create('events', {
        ...toEventFields({ ...values, date }),
        isCancelled: false,
        seriesId,
        importUid: null,
      });
      if (values.kind === 'match') {
        const matchFields = toMatchFields(resolveMatchNames(store.getState(), values));
        transaction.create('matches', { ...matchFields, ...EMPTY_MATCH_PLAN }, id);
      }
      return id;
    }),
  );
}

type EventEdit = {
  readonly eventId: string;
  readonly initialValues: EventFormValues;
  readonly values: EventFormValues;
  readonly scope: EditScope;
};

/**
 * Applies only the values that differ from initialValues, so each occurrence keeps its own
 * exceptions, and an edit that synced while the form was open survives.
 */
export function updateEvents(
  store: AppStore,
  { eventId, initialValues, values, scope }: EventEdit,
): void {
  const state = store.getState();
  const entry = selectScheduleEntry(state, eventId);
  if (!entry) throw new AppError(`events/${eventId} does not exist`, 'common.errors.notFound');
  const changes = pickBy(
    resolveMatchNames(state, values),
    (_value, name) => !isEqual(values[name], initialValues[name]),
  );
  const dayOffset =
    changes.date === undefined
      ? 0
      : countDaysBetween(toCalendarDate(entry.event.start), changes.date);

  writeRecords(store, (transaction) => {
    for (const event of listEventsInScope(state.records.events.values(), entry.event, scope)) {
      const storedValues = toFormValues({ ...entry, event });
      const date = addCalendarDays(storedValues.date, dayOffset);
      const editedValues = { ...storedValues, ...changes, date };
      const { start } = transaction.update('events', event.id, toEventFields(editedValues));
      if (entry.match) {
        transaction.update('matches', event.id, toMatchFields(editedValues));
      }
      moveLinkedSessions(transaction, state, event, start);
    }
  });
}
