import type { Attendance } from '../../schemas/collections';
import type { AttendanceStatus } from '../../schemas/schedule';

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
