import { pick } from 'es-toolkit/object';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import { canAccessTeam, canWriteRecord } from '../../domain/permissions/permissions';
import { DEFAULT_DURATION_MINUTES } from '../../domain/schedule/eventTimes';
import { listUpcomingTrainings } from '../../domain/schedule/scheduleEntries';
import { getLinkedValues } from '../../domain/sessions/sessionEvents';
import { shortenText } from '../../domain/text/shortenText';
import type { ScheduleEvent, Session } from '../../schemas/collections';
import { MAX_TITLE_LENGTH, type SessionFormValues } from '../../schemas/sessions';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { createRecord, updateRecord } from '../records/writeRecords';
import { selectScheduleEntries } from '../schedule/scheduleSelectors';
import { selectTeams } from '../teams/teamSelectors';
import { selectEventSessions } from './sessionSelectors';

function getToday(store: AppStore): string {
  return toCalendarDate(store.services.clock.getTime());
}

function findUnplannedTraining(store: AppStore, teamId: string): ScheduleEvent | undefined {
  const state = store.getState();
  const now = store.services.clock.getTime();
  return listUpcomingTrainings(selectScheduleEntries(state, teamId), getToday(store)).find(
    ({ id, end }) => end > now && selectEventSessions(state, id).length === 0,
  );
}

/** Without an eventId, the coach of one team plans its next training that has no session. */
export function getNewSessionValues(store: AppStore, eventId?: string): SessionFormValues {
  const state = store.getState();
  const teams = selectTeams(state);
  const onlyTeam = teams.length === 1 ? teams[0] : undefined;
  const event =
    eventId === undefined
      ? onlyTeam && findUnplannedTraining(store, onlyTeam.id)
      : state.records.events.get(eventId);
  return {
    teamId: onlyTeam?.id ?? null,
    eventId: null,
    title: event?.title ?? '',
    date: getToday(store),
    plannedMinutes: DEFAULT_DURATION_MINUTES,
    notes: '',
    ...(event && getLinkedValues(event)),
  };
}

export function createSession(store: AppStore, values: SessionFormValues): Session {
  return createRecord(store, 'sessions', { ...values, blocks: [], conflictOf: null });
}

/** Creates the user's own unlinked copy. The copy of a past session is dated today. */
export function duplicateSession(
  store: AppStore,
  session: Session,
  changes: Partial<SessionFormValues> = {},
): Session {
  const { teamId, date } = session;
  const today = getToday(store);
  const hasTeamAccess = teamId !== null && canAccessTeam(selectActor(store.getState()), teamId);
  const copyTitle = store.i18n.t('sessions.copyTitle', { title: session.title });
  return createRecord(store, 'sessions', {
    ...pick(session, ['plannedMinutes', 'notes', 'blocks']),
    teamId: hasTeamAccess ? teamId : null,
    eventId: null,
    title: shortenText(copyTitle, MAX_TITLE_LENGTH),
    date: date < today ? today : date,
    conflictOf: null,
    ...changes,
  });
}

/** Links the session itself only if that rewrites no history and nobody else's plan. */
export function linkSession(
  store: AppStore,
  session: Session,
  event: ScheduleEvent,
): 'linked' | 'copied' {
  const state = store.getState();
  const values = getLinkedValues(event);
  const isUnused =
    !state.records.events.has(session.eventId ?? '') &&
    (session.date >= getToday(store) || session.date === values.date);
  if (isUnused && canWriteRecord(selectActor(state), 'sessions', session)) {
    updateRecord(store, 'sessions', session.id, values);
    return 'linked';
  }
  duplicateSession(store, session, { ...values, title: session.title });
  return 'copied';
}
