import { groupBy } from 'es-toolkit/array';

import { canAccessTeam } from '../../domain/permissions/permissions';
import type { Session } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';

const NO_SESSIONS: readonly Session[] = [];

function compareSessions(left: Session, right: Session): number {
  if (left.date !== right.date) return left.date < right.date ? -1 : 1;
  return left.creationVersion.time - right.creationVersion.time;
}

/** The sessions that the user may see, in date order. Those of a deleted team await the purge. */
export const selectSessions = createSelector(
  [(state) => state.records.sessions, (state) => state.deletedRecords.teams, selectActor],
  (sessions, deletedTeams, actor): readonly Session[] =>
    [...sessions.values()]
      .filter(({ teamId }) => !deletedTeams.has(teamId ?? ''))
      .filter(
        ({ ownerId, teamId }) =>
          ownerId === actor.userId || teamId === null || canAccessTeam(actor, teamId),
      )
      .sort(compareSessions),
);

const selectSessionsByEventId = createSelector([selectSessions], (sessions) =>
  groupBy(sessions, (session) => session.eventId ?? ''),
);

export function selectEventSessions(state: AppState, eventId: string): readonly Session[] {
  return selectSessionsByEventId(state)[eventId] ?? NO_SESSIONS;
}
