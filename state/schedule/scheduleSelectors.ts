import { countBy } from 'es-toolkit/array';

import { getDefaultSeason } from '../../domain/schedule/defaultSeason';
import {
  joinScheduleEntries,
  joinScheduleEntry,
  type ScheduleEntry,
} from '../../domain/schedule/scheduleEntries';
import type { EventKind } from '../../schemas/schedule';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectTeamMatches } from '../matches/seasonSelectors';
import { selectTeams } from '../teams/teamSelectors';

const MAX_LOCATION_COUNT = 6;

const selectAllEntries = createSelector(
  [(state) => state.records.events, (state) => state.records.matches, selectTeams],
  joinScheduleEntries,
);

/** The events of one team in start order, or of every visible team when teamId is null. */
export const selectScheduleEntries = createSelector(
  [selectAllEntries, (_state, teamId: string | null) => teamId],
  (entries, teamId): readonly ScheduleEntry[] =>
    teamId === null ? entries : entries.filter((entry) => entry.team.id === teamId),
);

export const selectScheduleEntry = createSelector(
  [
    (state, eventId: string) => state.records.events.get(eventId),
    (state, eventId: string) => state.records.matches.get(eventId),
    selectTeams,
  ],
  (event, match, teams): ScheduleEntry | null => {
    const team = teams.find(({ id }) => id === event?.teamId);
    return event && team ? joinScheduleEntry(event, match, team) : null;
  },
);

/** The locations of a team's events of one kind, the most frequent first. */
export const selectFrequentLocations = createSelector(
  [
    (state, teamId: string) => selectScheduleEntries(state, teamId),
    (_state, _teamId: string, kind: EventKind) => kind,
  ],
  (entries, kind): readonly string[] => {
    const events = entries.filter(({ event }) => event.kind === kind && event.location !== '');
    return Object.entries(countBy(events, ({ event }) => event.location))
      .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
      .slice(0, MAX_LOCATION_COUNT)
      .map(([location]) => location);
  },
);

export function selectDefaultSeason(state: AppState, teamId: string, date: string): string {
  return getDefaultSeason(selectTeamMatches(state, teamId), date);
}
