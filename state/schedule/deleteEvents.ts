import { listEventsInScope, type EditScope } from '../../domain/schedule/eventSeries';
import type { ScheduleEvent } from '../../schemas/collections';
import type { AppStore } from '../AppState';
import { writeRecords } from '../records/writeRecords';

/** The collections whose records share an event's id. */
const EVENT_COLLECTIONS = ['events', 'matches', 'attendance'] as const;

/** Deletes the events with their match and attendance records. Returns the deleted ids. */
export function deleteEvents(store: AppStore, event: ScheduleEvent, scope: EditScope): string[] {
  const { records } = store.getState();
  const eventIds = listEventsInScope(records.events.values(), event, scope).map(({ id }) => id);
  writeRecords(store, (transaction) => {
    for (const collection of EVENT_COLLECTIONS) {
      for (const id of eventIds) {
        if (records[collection].has(id)) transaction.delete(collection, id);
      }
    }
  });
  return eventIds;
}

export function restoreEvents(store: AppStore, eventIds: readonly string[]): void {
  const { deletedRecords } = store.getState();
  writeRecords(store, (transaction) => {
    for (const collection of EVENT_COLLECTIONS) {
      for (const id of eventIds) {
        if (deletedRecords[collection].has(id)) transaction.restore(collection, id);
      }
    }
  });
}
