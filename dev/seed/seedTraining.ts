import { addWeeks } from 'date-fns/addWeeks';
import { nextDay } from 'date-fns/nextDay';

import { toCalendarDate } from '../../domain/dates/calendarDates';
import type { ScheduleEvent } from '../../schemas/collections';
import type { AttendanceStatus } from '../../schemas/schedule';
import type { AppStore } from '../../state/AppState';
import { writeRecords } from '../../state/records/writeRecords';
import { createEvents, getNewEventValues } from '../../state/schedule/saveEvent';
import { selectScheduleEntries } from '../../state/schedule/scheduleSelectors';
import { selectRoster } from '../../state/teams/teamSelectors';
import { U10_TEAM_ID, U16_TEAM_ID } from './seedIds';

const SERIES = [
  { teamId: U16_TEAM_ID, weekday: 2, startMinute: 18 * 60 + 30, durationMinutes: 75 },
  { teamId: U16_TEAM_ID, weekday: 4, startMinute: 18 * 60 + 30, durationMinutes: 75 },
  { teamId: U10_TEAM_ID, weekday: 4, startMinute: 17 * 60, durationMinutes: 60 },
] as const;
const PAST_WEEK_COUNT = 12;
const FUTURE_WEEK_COUNT = 6;
/** The status for each remainder of a hash. Any other remainder is 'present'. */
const EXCEPTIONS: readonly AttendanceStatus[] = ['absent', 'late', 'excused', 'absent'];

/** Returns the team's trainings in start order. */
export function listTrainings(store: AppStore, teamId: string): ScheduleEvent[] {
  return selectScheduleEntries(store.getState(), teamId)
    .map(({ event }) => event)
    .filter((event) => event.kind === 'training');
}

function seedAttendance(store: AppStore, teamId: string): void {
  const roster = selectRoster(store.getState(), teamId);
  const now = store.services.clock.getTime();
  const pastEvents = listTrainings(store, teamId).filter((event) => event.end < now);
  writeRecords(store, (transaction) => {
    pastEvents.forEach(({ id }, eventIndex) => {
      if (eventIndex === pastEvents.length - 3) {
        transaction.update('events', id, { isCancelled: true, notes: 'The pitch is waterlogged.' });
        return;
      }
      const statusByPlayerId = Object.fromEntries(
        roster.map((player, playerIndex) => {
          const remainder = ((eventIndex + 3) * (playerIndex + 5) + eventIndex * 7) % 29;
          return [player.id, EXCEPTIONS[remainder] ?? 'present'];
        }),
      );
      transaction.create('attendance', { teamId, statusByPlayerId, markedAtByPlayerId: {} }, id);
    });
  });
}

/** Gives each team weekly training, with attendance for the past weeks. */
export function seedTraining(store: AppStore): void {
  for (const { weekday, ...series } of SERIES) {
    const defaults = getNewEventValues(store, { teamId: series.teamId });
    if (defaults?.teamId !== series.teamId) continue;
    const nextDate = nextDay(store.services.clock.getTime(), weekday);
    createEvents(store, {
      ...defaults,
      ...series,
      location: 'Riverside Park, 3G pitch',
      meetingLeadMinutes: 10,
      date: toCalendarDate(addWeeks(nextDate, -PAST_WEEK_COUNT)),
      repeatUntil: toCalendarDate(addWeeks(nextDate, FUTURE_WEEK_COUNT)),
    });
  }
  seedAttendance(store, U16_TEAM_ID);
  seedAttendance(store, U10_TEAM_ID);
}
