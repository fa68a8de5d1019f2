import { union } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';

import type { Attendance } from '../../schemas/collections';
import {
  ATTENDANCE_STATUSES,
  type AttendanceMarks,
  type AttendanceStatus,
} from '../../schemas/schedule';

export type AttendanceRate = {
  readonly attendedCount: number;
  /** Excludes the events from which the player was excused. */
  readonly eventCount: number;
  /** attendedCount ÷ eventCount, or null when eventCount is 0. */
  readonly rate: number | null;
};

function isAttending(status: AttendanceStatus | undefined): boolean {
  return status === 'present' || status === 'late';
}

export function listPresentPlayerIds({ statusByPlayerId }: Attendance): string[] {
  return Object.keys(statusByPlayerId).filter((id) => isAttending(statusByPlayerId[id]));
}

export function computeAttendanceRate(
  attendanceRecords: readonly Attendance[],
  playerId: string,
): AttendanceRate {
  const statuses = attendanceRecords
    .map((attendance) => attendance.statusByPlayerId[playerId])
    .filter((status) => status !== undefined && status !== 'excused');
  const attendedCount = statuses.filter(isAttending).length;
  const eventCount = statuses.length;
  return { attendedCount, eventCount, rate: eventCount === 0 ? null : attendedCount / eventCount };
}

/** The mark is later than the player's previous one even when `now` is wrong. */
export function markAttendance(
  { statusByPlayerId, markedAtByPlayerId }: AttendanceMarks,
  playerId: string,
  status: AttendanceStatus | undefined,
  now: number,
): AttendanceMarks {
  const markedAt = Math.max(now, (markedAtByPlayerId[playerId] ?? 0) + 1);
  return {
    statusByPlayerId: status
      ? { ...statusByPlayerId, [playerId]: status }
      : omit(statusByPlayerId, [playerId]),
    markedAtByPlayerId: { ...markedAtByPlayerId, [playerId]: markedAt },
  };
}

/** Records no time, so that a colleague's individual mark wins the merge. */
export function markRemainingPresent(
  { statusByPlayerId, markedAtByPlayerId }: AttendanceMarks,
  playerIds: readonly string[],
): AttendanceMarks {
  const defaults = Object.fromEntries(playerIds.map((id) => [id, 'present'] as const));
  return { statusByPlayerId: { ...defaults, ...statusByPlayerId }, markedAtByPlayerId };
}

/** Orders by time, then by status with a cleared mark first, so every device picks one winner. */
function compareMarks(left: AttendanceMarks, right: AttendanceMarks, playerId: string): number {
  const getTime = (marks: AttendanceMarks): number => marks.markedAtByPlayerId[playerId] ?? 0;
  const getStatusIndex = (marks: AttendanceMarks): number =>
    ATTENDANCE_STATUSES.findIndex((status) => status === marks.statusByPlayerId[playerId]);
  return getTime(left) - getTime(right) || getStatusIndex(left) - getStatusIndex(right);
}

function listMarkedPlayerIds(marks: AttendanceMarks): string[] {
  return Object.keys({ ...marks.statusByPlayerId, ...marks.markedAtByPlayerId });
}

/** Takes the later mark of each player. The result does not depend on the order of merges. */
export function mergeAttendanceMarks(
  left: AttendanceMarks,
  right: AttendanceMarks,
): AttendanceMarks {
  const merged: AttendanceMarks = { statusByPlayerId: {}, markedAtByPlayerId: {} };
  for (const playerId of union(listMarkedPlayerIds(left), listMarkedPlayerIds(right))) {
    const winner = compareMarks(left, right, playerId) > 0 ? left : right;
    const status = winner.statusByPlayerId[playerId];
    const markedAt = winner.markedAtByPlayerId[playerId];
    if (status !== undefined) merged.statusByPlayerId[playerId] = status;
    if (markedAt !== undefined) merged.markedAtByPlayerId[playerId] = markedAt;
  }
  return merged;
}
