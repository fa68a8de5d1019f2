import { groupBy } from 'es-toolkit/array';

import {
  computeAttendanceRate,
  listPresentPlayerIds,
  type AttendanceRate,
} from '../../domain/schedule/attendance';
import type { Attendance, Player, ScheduleEvent } from '../../schemas/collections';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectTeamPlayers } from '../teams/teamSelectors';

export function selectAttendance({ records }: AppState, eventId: string): Attendance | undefined {
  const attendance = records.attendance.get(eventId);
  return attendance?.teamId === records.events.get(eventId)?.teamId ? attendance : undefined;
}

/** The players marked present or late, or null while no attendance has been taken. */
export const selectPresentPlayerIds = createSelector(
  [selectAttendance, (state) => state.records.players],
  (attendance, players): readonly string[] | null =>
    attendance && Object.keys(attendance.statusByPlayerId).length > 0
      ? listPresentPlayerIds(attendance).filter((id) => players.has(id))
      : null,
);

const selectCountedAttendanceByTeamId = createSelector(
  [(state) => state.records.attendance, (state) => state.records.events],
  (attendance, events) =>
    groupBy(
      [...attendance.values()].filter(({ id, teamId }) => {
        const event = events.get(id);
        return event?.teamId === teamId && !event.isCancelled;
      }),
      (record) => record.teamId,
    ),
);

/** Counts the training and matches of the player's team that were not cancelled. */
export const selectAttendanceRate = createSelector(
  [
    selectCountedAttendanceByTeamId,
    (state, playerId: string) => state.records.players.get(playerId)?.teamId ?? '',
    (_state, playerId: string) => playerId,
  ],
  (attendanceByTeamId, teamId, playerId): AttendanceRate =>
    computeAttendanceRate(attendanceByTeamId[teamId] ?? [], playerId),
);

/** The team's roster, plus the archived players who have a status at `event`. */
export const selectAttendees = createSelector(
  [
    (state, event: ScheduleEvent) => selectTeamPlayers(state, event.teamId),
    (state, event: ScheduleEvent) => selectAttendance(state, event.id),
  ],
  (players, attendance): readonly Player[] =>
    players.filter(({ id, archivedAt }) => archivedAt === null || attendance?.statusByPlayerId[id]),
);
