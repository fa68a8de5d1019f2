import { createRecord, updateRecord } from '../../../state/records/writeRecords';
import { syncNow } from '../../../state/sync/syncActions';
import { RemoteStoreError } from '../../../services/remoteStore';
import { seedClub } from '../../seed/seedClub';
import { TACTIC_IDS } from '../../seed/seedIds';
import type { TestStore } from '../../testing/createTestStore';
import { createSampleFields } from '../../testing/sync/sampleFields';
import type { Scene } from '../Scene';

const store = { seed: seedClub };
const routes = [{ name: 'SyncStatus' }] as const;

async function syncThenEdit(testStore: TestStore): Promise<void> {
  await syncNow(testStore);
  testStore.services.clock.advance(3_600_000);
  updateRecord(testStore, 'tactics', TACTIC_IDS.highPress, {
    name: 'High press from a goal kick against a back three with a dropping number six',
  });
  updateRecord(testStore, 'players', 'u16-8', { position: 'AM' });
  updateRecord(testStore, 'players', 'u16-9', { position: 'LW' });
  createRecord(testStore, 'reports', { ...createSampleFields().reports, playerId: 'u16-7' });
}

async function refuseEdits(testStore: TestStore): Promise<void> {
  await syncThenEdit(testStore);
  testStore.services.remoteStore.isRefused = () => true;
}

async function expireSession(testStore: TestStore): Promise<void> {
  await syncThenEdit(testStore);
  testStore.services.auth.sessionUserId = null;
}

/** Leaves the last queries of the first pull unanswered. */
function stallFirstSync({ services: { remoteStore } }: TestStore): void {
  const { queryDocuments } = remoteStore;
  remoteStore.queryDocuments = (query, pageSize) =>
    /stats|sessions|reports|contacts/.test(query.collectionPath)
      ? new Promise(() => {})
      : queryDocuments(query, pageSize);
}

export const syncScenes: readonly Scene[] = [
  { name: 'sync-synced', store, routes },
  {
    name: 'sync-offline',
    store,
    routes,
    async prepare(testStore) {
      await syncThenEdit(testStore);
      testStore.services.connectivity.set(false);
    },
  },
  {
    name: 'sync-failed',
    store,
    routes,
    async prepare(testStore) {
      await syncThenEdit(testStore);
      testStore.services.remoteStore.getDocument = () =>
        Promise.reject(new RemoteStoreError('unavailable', 'The scene has no server'));
    },
  },
  { name: 'sync-first', store, routes, prepare: stallFirstSync },
  { name: 'sync-first-banner', store, prepare: stallFirstSync },
  { name: 'sync-sign-in', store, routes, prepare: expireSession },
  { name: 'sync-sign-in-banner', store, prepare: expireSession },
  { name: 'sync-refused', store, routes, prepare: refuseEdits },
  {
    name: 'sync-refused-sheet',
    store,
    routes,
    prepare: refuseEdits,
    interact: (page) => page.getByRole('button', { name: /back three.*Refused/ }).click(),
  },
];
