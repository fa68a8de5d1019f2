import { range } from 'es-toolkit/math';

import { U10_TEAM_ID, U16_TEAM_ID } from '../../dev/seed/seedIds';
import { launchTestStore, type TestStore } from '../../dev/testing/createTestStore';
import { MemoryClub } from '../../dev/testing/sync/MemoryClub';
import { createSampleFields } from '../../dev/testing/sync/sampleFields';
import { RemoteStoreError } from '../../services/remoteStore';
import { selectMembership } from '../../state/account/accountSelectors';
import {
  createRecord,
  flushRecords,
  loadMatchStats,
  updateRecord,
} from '../../state/records/writeRecords';
import { runSync, syncNow } from '../../state/sync/syncActions';
import { CURSOR_OVERLAP_MS } from '../cursors';

const FIELDS = createSampleFields();

let club: MemoryClub;
let admin: TestStore;
let coach: TestStore;

/** Syncs until the cursors have passed every document. */
async function catchUp(store: TestStore) {
  await syncNow(store);
  club.clock.advance(CURSOR_OVERLAP_MS);
  await syncNow(store);
}

function listIds(store: TestStore, collection: 'players' | 'tactics' | 'contacts') {
  return [...store.getState().records[collection].keys()];
}

beforeEach(async () => {
  club = new MemoryClub();
  admin = await club.addDevice('admin');
  coach = await club.addDevice('coach');
  createRecord(admin, 'players', FIELDS.players, 'u16-player');
  createRecord(admin, 'players', createSampleFields(U10_TEAM_ID).players, 'u10-player');
  createRecord(admin, 'contacts', FIELDS.contacts, 'contact-1');
  createRecord(admin, 'tactics', FIELDS.tactics, 'tactic-1');
  await loadMatchStats(admin, 'match-1');
  createRecord(admin, 'stats', FIELDS.stats);
  await syncNow(admin);
  await catchUp(coach);
});

describe('cursors', () => {
  it('find a write that becomes visible after one with a later server time', async () => {
    createRecord(admin, 'players', FIELDS.players, 'late');
    await syncNow(admin);
    const lateDocument = club.listDocuments('players').at(-1)!;
    club.server.documents.delete(lateDocument.path);
    club.clock.advance(5000);
    createRecord(admin, 'players', FIELDS.players, 'early');
    await syncNow(admin);
    await syncNow(coach);

    club.server.documents.set(lateDocument.path, lateDocument);
    await syncNow(coach);
    expect(listIds(coach, 'players')).toContain('late');
  });

  it('let an interrupted first sync resume after its last stored page', async () => {
    for (let batchIndex = 0; batchIndex < 3; batchIndex += 1) {
      range(100).forEach(() => createRecord(admin, 'tactics', FIELDS.tactics));
      club.clock.advance(10 * CURSOR_OVERLAP_MS);
      await syncNow(admin);
    }
    const tablet = await club.addDevice('admin');
    const readNextPage = () => Promise.reject(new RemoteStoreError('unavailable', 'Lost'));
    tablet.services.remoteStore.queryDocuments = async (query, pageSize) => {
      const page = await club.server.queryDocuments(query, pageSize);
      return { ...page, readNextPage: page.readNextPage && readNextPage };
    };
    await syncNow(tablet);
    const relaunched = await launchTestStore(tablet.services);
    relaunched.services.remoteStore.queryDocuments = club.server.queryDocuments;
    const querySpy = jest.spyOn(relaunched.services.remoteStore, 'queryDocuments');
    await syncNow(relaunched);

    const [query] = querySpy.mock.calls.find(([item]) => item.collectionPath.endsWith('tactics'))!;
    expect(query.updatedAfter).toBeGreaterThan(0);
    expect(listIds(relaunched, 'tactics')).toHaveLength(301);
  });

  it('keep an idle minute at one query per collection, however many teams there are', async () => {
    club.updateMember('coach', { teamIds: [U16_TEAM_ID, U10_TEAM_ID, 'empty-team'] });
    await catchUp(coach);
    const querySpy = jest.spyOn(coach.services.remoteStore, 'queryDocuments');
    const getSpy = jest.spyOn(coach.services.remoteStore, 'getDocument');
    await runSync(coach, 'periodic');
    expect([querySpy.mock.calls.length, getSpy.mock.calls.length]).toEqual([13, 1]);
  });
});

it('leaves the state as it is when a pull returns known documents', async () => {
  const { records, statsByMatchId } = admin.getState();
  await syncNow(admin);
  expect(admin.getState().records).toBe(records);
  expect(admin.getState().statsByMatchId).toBe(statsByMatchId);
});

it('stops asking for a sign-in before the sync that follows it ends', async () => {
  jest.spyOn(coach.services.auth, 'getSessionUserId').mockResolvedValueOnce(null);
  await syncNow(coach);
  coach.services.remoteStore.queryDocuments = () => new Promise(() => {});
  void syncNow(coach);
  await new Promise(setImmediate);
  expect(coach.getState().sync.status).toBe('syncing');
});

it('skips an invalid document and pulls the rest', async () => {
  const { path, data } = club.listDocuments('players')[0]!;
  club.server.setDocument(`${path}-invalid`, { ...data, id: 'invalid', number: 'ten' });
  createRecord(admin, 'players', FIELDS.players, 'valid');
  await syncNow(admin);
  await syncNow(coach);
  expect(listIds(coach, 'players')).toEqual(['u16-player', 'valid']);
});

it('lets the admin edit a tactic that the server handed over', async () => {
  createRecord(coach, 'tactics', FIELDS.tactics, 'handed-over');
  await syncNow(coach);
  await syncNow(admin);
  const { path, data } = club.listDocuments('tactics').at(-1)!;
  club.server.setDocument(path, { ...data, ownerId: 'admin-user', revision: data.revision + 1 });
  await syncNow(admin);
  updateRecord(admin, 'tactics', 'handed-over', { name: 'Mid block' });
  await syncNow(admin);
  expect(club.server.documents.get(path)?.data.name).toBe('Mid block');
});

describe('a first sync', () => {
  it('pulls records while the member document is still on its way', async () => {
    const tablet = await club.addDevice('coach');
    let resolveMember;
    const memberDelay = new Promise((resolve) => (resolveMember = resolve));
    tablet.services.remoteStore.getDocument = (path) =>
      memberDelay.then(() => club.server.getDocument(path));
    const sync = syncNow(tablet);
    await new Promise(setImmediate);
    expect(listIds(tablet, 'players')).toEqual(['u16-player']);
    resolveMember();
    await sync;
  });

  it('ends with the teams that the server grants, not the cached ones', async () => {
    const tablet = await club.addDevice('coach');
    club.updateMember('coach', { teamIds: [U10_TEAM_ID] });
    await syncNow(tablet);
    expect(listIds(tablet, 'players')).toEqual(['u10-player']);
  });
});

describe('a change of access', () => {
  async function changeCoach(changes: Parameters<MemoryClub['updateMember']>[1]) {
    club.updateMember('coach', changes);
    await runSync(coach, 'periodic');
  }

  it('pulls a newly assigned team from the start', async () => {
    await changeCoach({ teamIds: [U16_TEAM_ID, U10_TEAM_ID] });
    expect(listIds(coach, 'players')).toEqual(['u16-player', 'u10-player']);
  });

  it('removes a team that was taken away, including stats that are not loaded', async () => {
    coach = await launchTestStore(coach.services);
    await changeCoach({ teamIds: [] });
    const texts = [...coach.services.storage.values.values()];
    expect(texts.filter((text) => text.includes(`"teamId":"${U16_TEAM_ID}"`))).toEqual([]);
  });

  it('pulls a team again when it is given back', async () => {
    await changeCoach({ teamIds: [] });
    await changeCoach({});
    expect(listIds(coach, 'players')).toEqual(['u16-player']);
  });

  it('removes the library and the contacts from a coach who becomes a scorer', async () => {
    await changeCoach({ role: 'scorer' });
    expect([...listIds(coach, 'tactics'), ...listIds(coach, 'contacts')]).toEqual([]);
  });

  it('keeps only the unsynced work of a removed member', async () => {
    createRecord(coach, 'tactics', FIELDS.tactics, 'unsynced');
    await changeCoach(null);
    expect(selectMembership(coach.getState())?.isRevoked).toBe(true);
    expect([...listIds(coach, 'tactics'), ...listIds(coach, 'players')]).toEqual(['unsynced']);
  });

  it('pushes refused work once the access is back', async () => {
    updateRecord(coach, 'players', 'u16-player', { number: 10 });
    await changeCoach(null);
    await changeCoach({});
    await syncNow(admin);
    expect(admin.getState().records.players.get('u16-player')?.number).toBe(10);
  });
});

describe('a page that was unreadable for one launch', () => {
  /** Relaunches the admin without the page of `segment`, runs `act`, and relaunches with it. */
  async function runWithoutPage(segment: string, act: () => unknown) {
    await flushRecords(admin);
    const { values } = admin.services.storage;
    const [key, text] = [...values].find(([storedKey]) => storedKey.includes(segment))!;
    values.set(key, 'damaged');
    admin = await launchTestStore(admin.services);
    await syncNow(admin);
    await act();
    await flushRecords(admin);
    values.set(key, text);
    admin = await launchTestStore(admin.services);
    await syncNow(admin);
  }
  beforeEach(() => catchUp(admin));

  it('is pulled again', async () => {
    await runWithoutPage('/players/', () => expect(listIds(admin, 'players')).toHaveLength(2));
  });

  it('is pulled again when it holds stats', async () => {
    await runWithoutPage('/stats/', async () => {
      await loadMatchStats(admin, 'match-1');
      await syncNow(admin);
      expect(admin.getState().statsByMatchId.get('match-1')).toHaveLength(1);
    });
  });

  it('is not reported again at the next launch', async () => {
    await runWithoutPage('/players/', async () =>
      expect((await launchTestStore(admin.services)).getState().unreadableKeyCount).toBe(0),
    );
  });

  it('pushes its pending edit together with one made meanwhile', async () => {
    updateRecord(admin, 'players', 'u16-player', { number: 10 });
    await runWithoutPage('/players/', async () => {
      club.clock.advance(1000);
      updateRecord(admin, 'players', 'u16-player', { position: 'AM' });
      await syncNow(admin);
    });
    await syncNow(coach);
    const player = coach.getState().records.players.get('u16-player');
    expect(player).toMatchObject({ number: 10, position: 'AM' });
  });

  it('keeps its pending edit as a conflict copy when the same field was edited meanwhile', async () => {
    updateRecord(admin, 'tactics', 'tactic-1', { notes: 'Hidden' });
    await runWithoutPage('/tactics/', () => {
      club.clock.advance(1000);
      updateRecord(admin, 'tactics', 'tactic-1', { notes: 'Meanwhile' });
    });
    const documents = club.listDocuments('tactics').map(({ data }) => data);
    expect(documents).toMatchObject([{ notes: 'Meanwhile' }, { notes: 'Hidden' }]);
  });

  it('leaves each record in one page', async () => {
    await runWithoutPage('/players/', () => {});
    const texts = [...admin.services.storage.values.values()];
    expect(texts.filter((text) => text.includes('"id":"u16-player"'))).toHaveLength(1);
  });
});
