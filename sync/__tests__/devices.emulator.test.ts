import { range } from 'es-toolkit/math';

import { seedClub } from '../../dev/seed/seedClub';
import { U16_TEAM_ID } from '../../dev/seed/seedIds';
import {
  createAdminStore,
  createMemberStore,
  createSecondDeviceStore,
  getIdentity,
} from '../../dev/testing/emulators/createEmulatorStore';
import {
  createTeamAdminStore,
  FIELDS,
  syncInOrder,
  TEAM_ID,
} from '../../dev/testing/sync/emulatorClub';
import { getMatchStatistics } from '../../domain/matches/matchLog';
import { RemoteStoreError } from '../../services/remoteStore';
import type { AppStore } from '../../state/AppState';
import { createFolder, reorderFolder } from '../../state/library/folderActions';
import { selectOwnTree } from '../../state/library/librarySelectors';
import {
  createRecord,
  loadMatchStats,
  updateRecord,
  writeRecords,
} from '../../state/records/writeRecords';
import {
  endMatch,
  endPeriod,
  startMatch,
  startNextPeriod,
} from '../../state/scorebook/clockActions';
import { recordEvent, substitutePlayers, undoLastEvent } from '../../state/scorebook/eventActions';
import {
  discardRefusedChanges,
  pullMatchStats,
  runSync,
  syncNow,
} from '../../state/sync/syncActions';
import { CURSOR_OVERLAP_MS } from '../cursors';

async function createClubWithTwoCoaches() {
  const admin = await createTeamAdminStore();
  const coach = await createMemberStore(admin, 'coach', [TEAM_ID]);
  const otherCoach = await createMemberStore(admin, 'coach', [TEAM_ID]);
  createRecord(admin, 'players', FIELDS.players, 'player-1');
  await syncInOrder(admin, coach, otherCoach);
  return { admin, coach, otherCoach };
}

async function createClubWithScorer() {
  const admin = await createTeamAdminStore();
  const coach = await createMemberStore(admin, 'coach', [TEAM_ID]);
  const scorer = await createMemberStore(admin, 'scorer', [TEAM_ID]);
  createRecord(coach, 'events', FIELDS.events, 'match-1');
  createRecord(coach, 'matches', FIELDS.matches, 'match-1');
  await syncInOrder(coach, scorer);
  await loadMatchStats(scorer, 'match-1');
  startMatch(scorer, 'match-1', {
    lineup: ['keeper', 'nine'],
    bench: ['ten'],
    goalkeeperId: 'keeper',
  });
  return { coach, scorer };
}

function removeFromTeam(admin: AppStore, store: AppStore) {
  const { workspaceId, userId } = getIdentity(store);
  const input = { workspaceId, userId, addedTeamIds: [], removedTeamIds: [TEAM_ID] };
  return admin.services.serverFunctions.call('updateMember', { ...input, role: 'coach' });
}

it('acceptance check 5: folder C moved to the top is first on every device', async () => {
  const phone = await createAdminStore();
  const tablet = await createSecondDeviceStore(phone);
  const [, , folderC] = ['A', 'B', 'C'].map((name) => createFolder(phone, name, null));
  await syncInOrder(phone, tablet);
  reorderFolder(phone, folderC!.id, 0);
  await syncInOrder(phone, tablet);
  const listNames = (store: AppStore) =>
    selectOwnTree(store.getState()).roots.map(({ folder }) => folder.name);
  expect([phone, tablet].map(listNames)).toEqual([
    ['C', 'A', 'B'],
    ['C', 'A', 'B'],
  ]);
});

it('carries the whole sample club to a second device', async () => {
  const phone = await createAdminStore();
  await seedClub(phone);
  const tablet = await createSecondDeviceStore(phone);
  await syncInOrder(phone, tablet);
  expect(tablet.getState().records).toEqual(phone.getState().records);
  expect(tablet.getState().matchSummaries).toEqual(phone.getState().matchSummaries);
});

it("gives a scorer their team's schedule and none of its private records", async () => {
  const admin = await createAdminStore();
  await seedClub(admin);
  await syncInOrder(admin);
  const scorer = await createMemberStore(admin, 'scorer', [U16_TEAM_ID]);
  await syncInOrder(scorer);
  const { records } = scorer.getState();
  const collections = Object.entries(records).filter(([, recordsById]) => recordsById.size > 0);
  expect(collections.map(([name]) => name)).toEqual(['teams', 'players', 'events', 'matches']);
  expect([...records.teams.keys()]).toEqual([U16_TEAM_ID]);
});

it("registers a coach's new team and pushes its records", async () => {
  const admin = await createAdminStore();
  const coach = await createMemberStore(admin, 'coach');
  createRecord(coach, 'teams', FIELDS.teams, TEAM_ID);
  createRecord(coach, 'players', FIELDS.players, 'player-1');
  await syncInOrder(coach, admin);
  expect(admin.getState().records.players.has('player-1')).toBe(true);
});

it('keeps both edits when two coaches change different fields of a player offline', async () => {
  const { admin, coach, otherCoach } = await createClubWithTwoCoaches();
  updateRecord(coach, 'players', 'player-1', { number: 10 });
  updateRecord(otherCoach, 'players', 'player-1', { position: 'AM' });
  await syncInOrder(coach, otherCoach, coach, admin);
  for (const store of [admin, coach, otherCoach]) {
    const player = store.getState().records.players.get('player-1');
    expect(player).toMatchObject({ number: 10, position: 'AM' });
  }
});

it('keeps the later one when two coaches create the same id offline', async () => {
  const { coach, otherCoach } = await createClubWithTwoCoaches();
  createRecord(coach, 'playerDetails', FIELDS.playerDetails, 'player-1');
  otherCoach.services.clock.advance(60_000);
  createRecord(
    otherCoach,
    'playerDetails',
    { teamId: TEAM_ID, birthDate: '2011-04-03' },
    'player-1',
  );
  await syncInOrder(coach, otherCoach, coach);
  const { playerDetails } = coach.getState().records;
  expect(playerDetails.get('player-1')?.birthDate).toBe('2011-04-03');
  expect(otherCoach.getState().records.playerDetails).toEqual(playerDetails);
});

it("pushes a coach's edits to 50 of a colleague's records", async () => {
  const { admin, coach } = await createClubWithTwoCoaches();
  const ids = range(50).map(() => createRecord(admin, 'events', FIELDS.events).id);
  await syncInOrder(admin, coach);
  writeRecords(coach, (transaction) => {
    for (const id of ids) transaction.update('events', id, { isCancelled: true });
  });
  await syncInOrder(coach, admin);
  const events = [...admin.getState().records.events.values()];
  expect(events.filter(({ isCancelled }) => isCancelled)).toHaveLength(50);
});

it("shows a match that a scorer ran offline as final, with the same figures, on the coach's device", async () => {
  const { coach, scorer } = await createClubWithScorer();
  const playMinutes = (count: number) => scorer.services.clock.advance(count * 60_000);
  playMinutes(10);
  recordEvent(scorer, 'match-1', { type: 'goal', playerId: 'nine' });
  recordEvent(scorer, 'match-1', { type: 'foul', playerId: 'nine' });
  undoLastEvent(scorer, 'match-1');
  playMinutes(15);
  endPeriod(scorer, 'match-1');
  startNextPeriod(scorer, 'match-1');
  substitutePlayers(scorer, 'match-1', [{ playerId: 'nine', incomingPlayerId: 'ten' }]);
  playMinutes(25);
  recordEvent(scorer, 'match-1', { type: 'goal', playerId: 'ten' });
  recordEvent(scorer, 'match-1', { type: 'goalAgainst' });
  endMatch(scorer, 'match-1');

  await syncInOrder(scorer, coach);

  const getStatistics = (store: AppStore) =>
    getMatchStatistics(store.getState().statsByMatchId.get('match-1')!).statisticsByPlayerId;
  const summary = coach.getState().matchSummaries.get('match-1');
  expect(summary).toMatchObject({ status: 'final', goalsFor: 2, goalsAgainst: 1 });
  expect(getStatistics(coach).ten).toMatchObject({ goalCount: 1, secondsPlayed: 25 * 60 });
  expect(getStatistics(coach)).toEqual(getStatistics(scorer));
});

it("settles a scorer's matchEnd whose acknowledgement was lost", async () => {
  const { scorer } = await createClubWithScorer();
  endMatch(scorer, 'match-1');
  const { remoteStore } = scorer.services;
  const { commitWrites } = remoteStore;
  jest.spyOn(remoteStore, 'commitWrites').mockImplementationOnce(async (writes) => {
    await commitWrites(writes);
    throw new RemoteStoreError('timeout', 'The acknowledgement was lost');
  });
  await runSync(scorer, 'push');
  await runSync(scorer, 'push');
  expect(scorer.getState().sync).toMatchObject({ status: 'idle', pendingCount: 0 });
});

it("pulls a live match's new goal without a full sync", async () => {
  const { coach, scorer } = await createClubWithScorer();
  recordEvent(scorer, 'match-1', { type: 'goal', playerId: 'nine' });
  await runSync(scorer, 'push');
  await pullMatchStats(coach, 'match-1');
  const summary = coach.getState().matchSummaries.get('match-1');
  expect(summary).toMatchObject({ status: 'live', goalsFor: 1 });
});

it('keeps only the refused edit of a team that was taken from a coach', async () => {
  const { admin, coach } = await createClubWithTwoCoaches();
  updateRecord(coach, 'players', 'player-1', { number: 10 });
  await removeFromTeam(admin, coach);
  await runSync(coach, 'push');
  await syncNow(coach);
  const { records, sync } = coach.getState();
  expect(records.teams.size).toBe(0);
  expect(sync.refusedChanges).toMatchObject([
    { entry: { refusal: 'notAllowed', record: { number: 10 } } },
  ]);
});

it("restores the server's version when a refused edit is discarded", async () => {
  const { coach } = await createClubWithTwoCoaches();
  updateRecord(coach, 'players', 'player-1', { number: 10 });
  jest
    .spyOn(coach.services.remoteStore, 'commitWrites')
    .mockRejectedValue(new RemoteStoreError('refused', 'Denied'));
  await syncNow(coach);
  await discardRefusedChanges(coach, coach.getState().sync.refusedChanges);
  expect(coach.getState().records.players.get('player-1')?.number).toBe(8);
});

it("removes a colleague's session that no longer belongs to the coach's team", async () => {
  const { admin, coach } = await createClubWithTwoCoaches();
  createRecord(admin, 'sessions', FIELDS.sessions, 'moved');
  createRecord(admin, 'sessions', FIELDS.sessions, 'kept');
  await syncInOrder(admin, coach);
  updateRecord(admin, 'sessions', 'moved', { teamId: null });
  await syncInOrder(admin, coach);
  expect([...coach.getState().records.sessions.keys()]).toEqual(['kept']);
});

it('misses no document when it pulls during 6 concurrent writers', async () => {
  const reader = await createTeamAdminStore();
  const writers = await Promise.all(range(6).map(() => createSecondDeviceStore(reader)));
  await syncInOrder(...writers);
  let isWriting = true;
  const writing = Promise.all(
    writers.map(async (writer) => {
      for (const batchLength of range(20).map((index) => 1 + (index % 10))) {
        range(batchLength).forEach(() => createRecord(writer, 'players', FIELDS.players));
        await runSync(writer, 'push');
      }
    }),
  ).finally(() => (isWriting = false));
  while (isWriting) await runSync(reader, 'periodic');
  await writing;
  await runSync(reader, 'periodic');
  expect(reader.getState().records.players.size).toBe(660);
});

it('returns no document from an idle pull', async () => {
  const { coach } = await createClubWithTwoCoaches();
  coach.services.clock.advance(CURSOR_OVERLAP_MS);
  await syncInOrder(coach);
  const querySpy = jest.spyOn(coach.services.remoteStore, 'queryDocuments');
  await runSync(coach, 'periodic');
  const pages = await Promise.all(querySpy.mock.results.map(({ value }) => value));
  expect(pages.map(({ documents }) => documents.length)).toEqual(Array(13).fill(0));
});
