import { keyBy } from 'es-toolkit/array';

import type { ScheduleEntry } from '../../domain/schedule/scheduleEntries';
import { createSelector } from '../createSelector';
import { selectTeams } from '../teams/teamSelectors';

const selectAllEntries = createSelector(
  [(state) => state.records.events, (state) => state.records.matches, selectTeams],
  (events, matches, teams) => {
    const teamsById = keyBy(teams, (team) => team.id);
    const entries: ScheduleEntry[] = [];
    for (const event of events.values()) {
      const team = teamsById[event.teamId];
      const match = matches.get(event.id);
      if (team) entries.push({ event, team, match: match?.teamId === team.id ? match : null });
    }
    return entries.sort((left, right) => left.event.start - right.event.start);
  },
);

/** The events of one team in start order, or of every visible team when teamId is null. */
export const selectScheduleEntries = createSelector(
  [selectAllEntries, (_state, teamId: string | null) => teamId],
  (entries, teamId): readonly ScheduleEntry[] =>
    teamId === null ? entries : entries.filter((entry) => entry.team.id === teamId),
);
