import { canWriteRecord } from '../../domain/permissions/permissions';
import type { Team } from '../../schemas/collections';
import type { TeamValues } from '../../schemas/teamForms';
import { selectActor } from '../account/accountSelectors';
import type { AppStore } from '../AppState';
import { createRecord, writeRecords } from '../records/writeRecords';

const TEAM_COLLECTIONS = [
  'sessions',
  'attendance',
  'matches',
  'events',
  'reports',
  'contacts',
  'playerDetails',
  'players',
  'teams',
] as const;

export function createTeam(store: AppStore, values: TeamValues): Team {
  const teamId = store.services.generateId();
  return createRecord(store, 'teams', { ...values, teamId }, teamId);
}

/** Stats and colleagues' reports and sessions are hidden by selectors until the purge removes them. */
export function deleteTeam(store: AppStore, teamId: string): void {
  const state = store.getState();
  const actor = selectActor(state);
  writeRecords(store, (transaction) => {
    for (const collection of TEAM_COLLECTIONS) {
      for (const record of state.records[collection].values()) {
        if (record.teamId === teamId && canWriteRecord(actor, collection, record))
          transaction.delete(collection, record.id);
      }
    }
  });
}
