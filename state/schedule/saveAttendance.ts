import { markAttendance, markRemainingPresent } from '../../domain/schedule/attendance';
import type { ScheduleEvent } from '../../schemas/collections';
import type { AttendanceMarks, AttendanceStatus } from '../../schemas/schedule';
import type { AppStore } from '../AppState';
import { createRecord } from '../records/writeRecords';

const NO_MARKS: AttendanceMarks = { statusByPlayerId: {}, markedAtByPlayerId: {} };

function editMarks(
  store: AppStore,
  { id, teamId }: ScheduleEvent,
  edit: (marks: AttendanceMarks) => AttendanceMarks,
): void {
  const { records, deletedRecords } = store.getState();
  // A deleted record's marks are kept, because a merge on another device would bring them back.
  const marks = records.attendance.get(id) ?? deletedRecords.attendance.get(id) ?? NO_MARKS;
  createRecord(store, 'attendance', { teamId, ...edit(marks) }, id);
}

/** An undefined `status` clears the player's mark. */
export function setAttendanceStatus(
  store: AppStore,
  event: ScheduleEvent,
  playerId: string,
  status: AttendanceStatus | undefined,
): void {
  const now = store.services.clock.getTime();
  editMarks(store, event, (marks) => markAttendance(marks, playerId, status, now));
}

/** Marks those of playerIds who have no status as present. */
export function setRemainingPresent(
  store: AppStore,
  event: ScheduleEvent,
  playerIds: readonly string[],
): void {
  editMarks(store, event, (marks) => markRemainingPresent(marks, playerIds));
}
