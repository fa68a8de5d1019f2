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
import { createSampleFields } from '../../../../dev/testing/sync/sampleFields';
import type { AppStore } from '../../../../state/AppState';
import {
  createRecord,
  deleteRecord,
  loadMatchStats,
  restoreRecord,
  updateRecord,
} from '../../../../state/records/writeRecords';
import { runDailyPurge } from '../createPurgeFunctions';

const CHILD_IDS = {
  players: 'player-1',
  playerDetails: 'player-1',
  contacts: 'contact-1',
  reports: 'report-1',
  events: 'match-1',
  attendance: 'match-1',
  matches: 'match-1',
  sessions: 'session-1',
  stats: 'stat-1',
};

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

describe('the records of a purged parent', () => {
  /** The coach owns every child, and the admin deletes only the parent. */
  async function createClubWithChildren() {
    const admin = await createTeamAdminStore();
    const coach = await createMemberStore(admin, 'coach', [TEAM_ID]);
    const fields = createSampleFields(TEAM_ID, getIdentity(coach).userId);
    await loadMatchStats(coach, 'match-1');
    for (const [collection, id] of Object.entries(CHILD_IDS))
      createRecord(coach, collection, fields[collection], id);
    await syncInOrder(coach, admin);
    return { admin, coach, fields };
  }

  async function purgeParent(admin: AppStore, collection: 'teams' | 'players', id: string) {
    deleteRecord(admin, collection, id);
    await syncInOrder(admin);
    await purgeAfter(30);
  }

  async function listPurgedChildren(store: AppStore, parentCollection: string) {
    const names = Object.keys(CHILD_IDS).filter((name) => name !== parentCollection);
    const documents = await Promise.all(names.map((name) => readDocuments(store, name)));
    return names.filter((_name, index) => documents[index]!.every(({ purgedAt }) => purgedAt));
  }

  it.each([
    ['teams', TEAM_ID, Object.keys(CHILD_IDS)],
    ['players', 'player-1', ['playerDetails', 'contacts', 'reports']],
    ['events', 'match-1', ['attendance', 'matches', 'stats']],
  ])('are stripped with one of the %s', async (collection, id, expectedCollections) => {
    const { admin } = await createClubWithChildren();
    await purgeParent(admin, collection, id);
    expect(await listPurgedChildren(admin, collection)).toEqual(expectedCollections);
  });

  it('stay while the parent is only in the trash', async () => {
    const { admin } = await createClubWithChildren();
    deleteRecord(admin, 'teams', TEAM_ID);
    await syncInOrder(admin);
    await purgeAfter(29);
    expect(await listPurgedChildren(admin, 'teams')).toEqual([]);
  });

  it("leave a colleague's device", async () => {
    const { admin, coach } = await createClubWithChildren();
    await purgeParent(admin, 'teams', TEAM_ID);
    await syncInOrder(coach);
    const texts = [...coach.services.storage.values.values()];
    expect(texts.filter((text) => text.includes(`"teamId":"${TEAM_ID}"`))).toEqual([]);
  });

  it('include a report that was pushed after the purge', async () => {
    const { admin, coach, fields } = await createClubWithChildren();
    createRecord(coach, 'reports', fields.reports);
    await purgeParent(admin, 'players', 'player-1');
    await syncInOrder(coach);
    await purgeAfter(31);
    const reports = await readDocuments(admin, 'reports');
    expect(reports.map(({ text }) => text)).toEqual([undefined, undefined]);
  });

  it("exclude another team's record that names the parent's id", async () => {
    const { admin } = await createClubWithChildren();
    const otherFields = createSampleFields('team-2');
    createRecord(admin, 'teams', otherFields.teams, 'team-2');
    createRecord(admin, 'contacts', otherFields.contacts, 'contact-2');
    await purgeParent(admin, 'players', 'player-1');
    const contacts = await readDocuments(admin, 'contacts');
    expect(contacts.map(({ name }) => name)).toEqual([undefined, 'Aiko Ito']);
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
