import type { ScheduleEvent } from '../../schemas/collections';
import type { AttendanceStatus } from '../../schemas/schedule';
import type { AppStore } from '../AppState';
import { createRecord } from '../records/writeRecords';
import { selectAttendance } from './attendanceSelectors';

/** Gives `status` to playerIds, and keeps the status of every other player. */
export function setAttendanceStatus(
  store: AppStore,
  { id, teamId }: ScheduleEvent,
  playerIds: readonly string[],
  status: AttendanceStatus,
): void {
  const statusByPlayerId = {
    ...selectAttendance(store.getState(), id)?.statusByPlayerId,
    ...Object.fromEntries(playerIds.map((playerId) => [playerId, status])),
  };
  createRecord(store, 'attendance', { teamId, statusByPlayerId }, id);
}
