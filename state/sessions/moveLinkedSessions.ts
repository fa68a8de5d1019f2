import { toCalendarDate } from '../../domain/dates/calendarDates';
import { canWriteRecord } from '../../domain/permissions/permissions';
import type { ScheduleEvent } from '../../schemas/collections';
import { selectActor } from '../account/accountSelectors';
import type { AppState } from '../AppState';
import type { RecordTransaction } from '../records/RecordTransaction';
import { selectEventSessions } from './sessionSelectors';

/** When newStart is on another day than `event`, gives that day to the user's linked sessions. */
export function moveLinkedSessions(
  transaction: RecordTransaction,
  state: AppState,
  event: ScheduleEvent,
  newStart: number,
): void {
  if (newStart === event.start) return;
  const date = toCalendarDate(newStart);
  if (date === toCalendarDate(event.start)) return;
  for (const session of selectEventSessions(state, event.id)) {
    if (canWriteRecord(selectActor(state), 'sessions', session)) {
      transaction.update('sessions', session.id, { date });
    }
  }
}
