import { range } from 'es-toolkit/math';

import { MAX_BOARD_TEXT_LENGTH } from '../../constants/limits';
import { launchTestStore, type TestStore } from '../../dev/testing/createTestStore';
import { MemoryClub } from '../../dev/testing/sync/MemoryClub';
import { createSampleFields } from '../../dev/testing/sync/sampleFields';
import { AppError } from '../../domain/errors/AppError';
import { RemoteStoreError } from '../../services/remoteStore';
import { selectActor } from '../../state/account/accountSelectors';
import { saveAccount } from '../../state/account/applyAccount';
import {
  createRecord,
  deleteRecord,
  flushRecords,
  loadMatchStats,
  restoreRecord,
  updateRecord,
} from '../../state/records/writeRecords';
import { discardRefusedChanges, runSync, syncNow } from '../../state/sync/syncActions';

const FIELDS = createSampleFields();

let club: MemoryClub;
let store: TestStore;
beforeEach(async () => {
  club = new MemoryClub();
  store = await club.addDevice('coach');
});

function spyOnCommits() {
  return jest.spyOn(store.services.remoteStore, 'commitWrites');
}

function createPlayers(count: number) {
  return range(count).map((index) => createRecord(store, 'players', FIELDS.players, `p-${index}`));
}

it('keeps a record pending when it is edited during its push', async () => {
  createPlayers(1);
  spyOnCommits().mockImplementationOnce((writes) => {
    updateRecord(store, 'players', 'p-0', { number: 10 });
    return club.server.commitWrites(writes);
  });
  await runSync(store, 'push');
  expect(store.getState().sync.pendingCount).toBe(1);
});

it('pushes stats that were pending before a relaunch', async () => {
  await loadMatchStats(store, 'match-1');
  createRecord(store, 'stats', FIELDS.stats);
  await flushRecords(store);
  await runSync(await launchTestStore(store.services), 'push');
  expect(club.listDocuments('stats')).toHaveLength(1);
});

it('pushes nothing that storage does not hold', async () => {
  store.services.storage.isFull = true;
  createPlayers(1);
  await runSync(store, 'push');
  expect(club.listDocuments('players')).toEqual([]);
});

it('splits large boards over several batches', async () => {
  const board = 'x'.repeat(MAX_BOARD_TEXT_LENGTH);
  range(12).forEach(() => createRecord(store, 'tactics', { ...FIELDS.tactics, board }));
  const commitSpy = spyOnCommits();
  await runSync(store, 'push');
  expect(commitSpy.mock.calls.map(([writes]) => writes.length)).toEqual([5, 5, 2]);
});

it('halves its batches after a timeout', async () => {
  createPlayers(100);
  const commitSpy = spyOnCommits().mockRejectedValueOnce(new RemoteStoreError('timeout', 'Slow'));
  await runSync(store, 'push');
  await runSync(store, 'push');
  expect(commitSpy.mock.calls.map(([writes]) => writes.length)).toEqual([100, 50, 50]);
});

it('writes nothing to a workspace that was closed during the push', async () => {
  createPlayers(1);
  spyOnCommits().mockImplementationOnce(() => saveAccount(store, null));
  await runSync(store, 'push');
  const texts = [...store.services.storage.values.values()];
  expect(texts.filter((text) => text.includes('"isPending":true'))).toHaveLength(1);
});

describe('a refused record', () => {
  beforeEach(async () => {
    club.server.isRefused = ({ path }) => path.endsWith('/p-7');
    createPlayers(20);
    await runSync(store, 'push');
  });

  it('does not hold back the rest of its batch', () => {
    expect(club.listDocuments('players')).toHaveLength(19);
  });

  it('stays queued with its reason after a relaunch', async () => {
    await flushRecords(store);
    const relaunched = await launchTestStore(store.services);
    await runSync(relaunched, 'push');
    expect(relaunched.getState().sync.refusedChanges).toMatchObject([
      { entry: { record: { id: 'p-7' }, refusal: 'rejected' } },
    ]);
  });

  it('is not sent again by a periodic sync', async () => {
    await syncNow(store);
    const commitSpy = spyOnCommits();
    await runSync(store, 'periodic');
    expect(commitSpy).not.toHaveBeenCalled();
  });

  it('is sent again once it is edited', async () => {
    club.server.isRefused = () => false;
    updateRecord(store, 'players', 'p-7', { number: 10 });
    await runSync(store, 'push');
    expect(store.getState().sync.pendingCount).toBe(0);
  });

  it('is removed by a discard when the server never had it', async () => {
    await discardRefusedChanges(store, store.getState().sync.refusedChanges);
    expect(store.getState().records.players.has('p-7')).toBe(false);
  });

  it('is kept when a discard cannot reach the server', async () => {
    const error = new RemoteStoreError('unavailable', 'Offline');
    jest.spyOn(store.services.remoteStore, 'queryDocuments').mockRejectedValue(error);
    const discard = discardRefusedChanges(store, store.getState().sync.refusedChanges);
    await expect(discard).rejects.toBe(error);
    expect(store.getState().records.players.has('p-7')).toBe(true);
  });
});

describe('an expired session', () => {
  it('keeps the work pending and asks for sign-in', async () => {
    createPlayers(1);
    store.services.auth.sessionUserId = null;
    await syncNow(store);
    expect(store.getState().sync).toMatchObject({ status: 'signInRequired', pendingCount: 1 });
  });

  it('is not taken for a refusal when it ends during a push', async () => {
    createPlayers(1);
    spyOnCommits().mockImplementation(() => {
      store.services.auth.sessionUserId = null;
      return Promise.reject(new RemoteStoreError('refused', 'No token'));
    });
    await syncNow(store);
    expect(store.getState().sync).toMatchObject({ status: 'signInRequired', refusedChanges: [] });
  });
});

describe('a new team', () => {
  const newTeamFields = createSampleFields('new-team');
  const failRegistration = (error: AppError) => {
    store.services.serverFunctions.handlers.registerTeam = () => Promise.reject(error);
  };
  beforeEach(() => {
    createRecord(store, 'teams', newTeamFields.teams, 'new-team');
    createRecord(store, 'players', newTeamFields.players);
  });

  it('can be restored before it is registered', () => {
    deleteRecord(store, 'teams', 'new-team');
    restoreRecord(store, 'teams', 'new-team');
    expect(store.getState().records.teams.has('new-team')).toBe(true);
  });

  it('stays pending, and lets other records sync, while registerTeam is unreachable', async () => {
    failRegistration(new AppError('Unreachable', 'common.errors.offline'));
    createRecord(store, 'folders', FIELDS.folders);
    await syncNow(store);
    expect(store.getState().sync).toMatchObject({
      status: 'failed',
      pendingCount: 2,
      refusedChanges: [],
    });
  });

  it('is refused with its records when registerTeam refuses', async () => {
    failRegistration(new AppError('Not staff', 'common.errors.notAllowed'));
    await syncNow(store);
    expect(store.getState().sync.refusedChanges).toHaveLength(2);
  });

  it("leaves its creator's device when it is taken away right after its push", async () => {
    await runSync(store, 'push');
    club.updateMember('coach', {});
    await syncNow(store);
    expect(store.getState().records.teams.size).toBe(0);
    expect(selectActor(store.getState()).teamIds).not.toContain('new-team');
  });
});
