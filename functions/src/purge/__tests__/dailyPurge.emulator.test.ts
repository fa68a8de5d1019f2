import { millisecondsInDay } from 'date-fns/constants';

import { getAdminFirestore } from '../../../../dev/testing/emulators/adminServices';
import {
  createMemberStore,
  createSecondDeviceStore,
  getIdentity,
} from '../../../../dev/testing/emulators/createEmulatorStore';
import {
  createTeamAdminStore,
  FIELDS,
  syncInOrder,
  TEAM_ID,
} from '../../../../dev/testing/sync/emulatorClub';
import type { AppStore } from '../../../../state/AppState';
import {
  createRecord,
  deleteRecord,
  restoreRecord,
  updateRecord,
} from '../../../../state/records/writeRecords';
import { runDailyPurge } from '../createPurgeFunctions';

function purgeAfter(dayCount: number) {
  const clock = { getTime: () => Date.now() + dayCount * millisecondsInDay };
  return runDailyPurge({ firestore: getAdminFirestore(), clock });
}

async function readDocuments(store: AppStore, collection: string) {
  const path = `workspaces/${getIdentity(store).workspaceId}/${collection}`;
  return (await getAdminFirestore().collection(path).get()).docs.map((snapshot) => snapshot.data());
}

async function createStoreWithDeletedTactic() {
  const store = await createTeamAdminStore();
  createRecord(store, 'tactics', FIELDS.tactics, 'tactic-1');
  deleteRecord(store, 'tactics', 'tactic-1');
  await syncInOrder(store);
  return store;
}

it('strips a tactic 30 days after its deletion', async () => {
  const store = await createStoreWithDeletedTactic();
  await purgeAfter(30);
  const [document] = await readDocuments(store, 'tactics');
  expect(Object.keys(document!).sort()).toEqual([
    'createdBy',
    'id',
    'ownerId',
    'purgedAt',
    'revision',
    'seenVersions',
    'updatedAt',
  ]);
});

it("removes a purged tactic from the device's trash", async () => {
  const store = await createStoreWithDeletedTactic();
  await purgeAfter(30);
  await syncInOrder(store);
  expect(store.getState().deletedRecords.tactics.size).toBe(0);
});

it("counts the days in server time, whatever the deleting device's clock says", async () => {
  const store = await createTeamAdminStore();
  store.services.clock.advance(-60 * millisecondsInDay);
  createRecord(store, 'tactics', FIELDS.tactics, 'tactic-1');
  deleteRecord(store, 'tactics', 'tactic-1');
  await syncInOrder(store);
  await purgeAfter(29);
  expect(await readDocuments(store, 'tactics')).toMatchObject([{ name: 'High press' }]);
});

it('turns an offline edit of a purged tactic into a conflict copy', async () => {
  const store = await createTeamAdminStore();
  createRecord(store, 'tactics', FIELDS.tactics, 'tactic-1');
  const tablet = await createSecondDeviceStore(store);
  await syncInOrder(store, tablet);
  updateRecord(tablet, 'tactics', 'tactic-1', { notes: 'Trigger on the back pass' });
  deleteRecord(store, 'tactics', 'tactic-1');
  await syncInOrder(store);
  await purgeAfter(30);
  await syncInOrder(tablet, store);
  expect([...store.getState().records.tactics.values()]).toMatchObject([
    { conflictOf: 'tactic-1', notes: 'Trigger on the back pass' },
  ]);
});

describe('a team record with a replica', () => {
  async function createClubWithPlayer() {
    const admin = await createTeamAdminStore();
    const coach = await createMemberStore(admin, 'coach', [TEAM_ID]);
    createRecord(admin, 'players', FIELDS.players, 'player-1');
    await syncInOrder(admin, coach);
    return { admin, coach };
  }

  it('is stripped in both documents when only the replica is deleted', async () => {
    const { admin, coach } = await createClubWithPlayer();
    deleteRecord(coach, 'players', 'player-1');
    await syncInOrder(coach);
    await purgeAfter(30);
    const documents = await readDocuments(admin, 'players');
    expect(documents.map(({ lastName }) => lastName)).toEqual([undefined, undefined]);
  });

  it('stays when the replica restored what the original deleted', async () => {
    const { admin, coach } = await createClubWithPlayer();
    deleteRecord(admin, 'players', 'player-1');
    await syncInOrder(admin, coach);
    restoreRecord(coach, 'players', 'player-1');
    await syncInOrder(coach);
    await purgeAfter(30);
    const documents = await readDocuments(admin, 'players');
    expect(documents.map(({ lastName }) => lastName)).toEqual(['Ito', 'Ito']);
  });
});

it.each([
  ['keeps deleted attendance while its event exists', false, null],
  ['strips deleted attendance with its event', true, expect.any(Number)],
])('%s', async (_name, isEventDeleted, purgedAt) => {
  const store = await createTeamAdminStore();
  createRecord(store, 'events', FIELDS.events, 'event-1');
  createRecord(store, 'attendance', FIELDS.attendance, 'event-1');
  deleteRecord(store, 'attendance', 'event-1');
  if (isEventDeleted) deleteRecord(store, 'events', 'event-1');
  await syncInOrder(store);
  await purgeAfter(30);
  expect(await readDocuments(store, 'attendance')).toMatchObject([{ purgedAt }]);
});

it.each(['signInCodes', 'inviteCodes', 'rateLimits'])('deletes only expired %s', async (name) => {
  const collection = getAdminFirestore().collection(name);
  const references = await Promise.all(
    [{ expiresAt: Date.now() - 1 }, { expiresAt: Date.now() + millisecondsInDay }, {}].map((data) =>
      collection.add(data),
    ),
  );
  await purgeAfter(0);
  const snapshots = await getAdminFirestore().getAll(...references);
  expect(snapshots.map(({ exists }) => exists)).toEqual([false, true, true]);
});
