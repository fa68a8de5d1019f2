import type { AppStore } from '../../../state/AppState';
import { createRecord } from '../../../state/records/writeRecords';
import { syncNow } from '../../../state/sync/syncActions';
import type { DeviceStandInOptions } from '../../standIns/createDeviceStandIns';
import { createAdminStore, type EmulatorStore } from '../emulators/createEmulatorStore';
import { createSampleFields } from './sampleFields';

export const TEAM_ID = 'team-1';
export const FIELDS = createSampleFields(TEAM_ID);

/** Syncs each store once, and throws when one fails or keeps a change. */
export async function syncInOrder(...stores: readonly AppStore[]): Promise<void> {
  for (const store of stores) {
    await syncNow(store);
    const { sync } = store.getState();
    if (sync.status !== 'idle' || sync.pendingCount > 0) {
      throw new Error(`Sync ended with ${JSON.stringify(sync)}`);
    }
  }
}

/** Returns the admin's device of a new club that has the team TEAM_ID. */
export async function createTeamAdminStore(options?: DeviceStandInOptions): Promise<EmulatorStore> {
  const store = await createAdminStore(options);
  createRecord(store, 'teams', FIELDS.teams, TEAM_ID);
  await syncInOrder(store);
  return store;
}
