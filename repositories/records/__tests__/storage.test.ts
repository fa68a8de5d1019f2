import { range } from 'es-toolkit/math';

import { createSampleAccount } from '../../../dev/seed/sampleAccounts';
import {
  createTestStore,
  launchTestStore,
  type TestStore,
} from '../../../dev/testing/createTestStore';
import { createSampleFields } from '../../../dev/testing/sync/sampleFields';
import { saveAccount } from '../../../state/account/applyAccount';
import {
  createRecord,
  deleteRecord,
  flushRecords,
  getRepository,
  loadMatchStats,
  updateRecord,
} from '../../../state/records/writeRecords';

const FIELDS = createSampleFields();

function findKey(store: TestStore, segment: string) {
  return [...store.services.storage.values.keys()].find((key) => key.includes(segment))!;
}

async function relaunch(store: TestStore) {
  await flushRecords(store);
  return launchTestStore(store.services);
}

async function createStoreWithGoal() {
  const store = await createTestStore();
  await loadMatchStats(store, 'match-1');
  const goal = createRecord(store, 'stats', FIELDS.stats);
  await flushRecords(store);
  return { store, goal };
}

/** Returns the stats keys that a launch reads. */
async function listStatKeysReadAtLaunch(store: TestStore) {
  await flushRecords(store);
  const readSpy = jest.spyOn(store.services.storage, 'multiGet');
  await relaunch(store);
  return readSpy.mock.calls.flatMap(([keys]) => keys).filter((key) => key.includes('/stats/'));
}

it('restores every record after a relaunch', async () => {
  const store = await createTestStore();
  createRecord(store, 'tactics', { ...FIELDS.tactics, notes: 'a\nb', board: '{\n"a": "⚽"}' });
  range(120).forEach(() => createRecord(store, 'players', FIELDS.players));
  expect((await relaunch(store)).getState().records).toEqual(store.getState().records);
});

it('rewrites one page for one edit', async () => {
  const store = await createTestStore();
  const [player] = range(120).map(() => createRecord(store, 'players', FIELDS.players));
  await flushRecords(store);
  const writeSpy = jest.spyOn(store.services.storage, 'multiSet');
  updateRecord(store, 'players', player!.id, { number: 10 });
  await flushRecords(store);
  expect(writeSpy.mock.calls.flatMap(([pairs]) => pairs)).toHaveLength(1);
});

describe('a failed write', () => {
  async function createStoreWithFailedWrite() {
    const store = await createTestStore();
    store.services.storage.isFull = true;
    createRecord(store, 'folders', FIELDS.folders, 'folder-1');
    await expect(flushRecords(store)).rejects.toThrow('Storage is full');
    return store;
  }

  it('is reported, and the edit stays in memory', async () => {
    const { hasFailedWrite, records } = (await createStoreWithFailedWrite()).getState();
    expect([hasFailedWrite, records.folders.has('folder-1')]).toEqual([true, true]);
  });

  it('is stored by the next flush', async () => {
    const store = await createStoreWithFailedWrite();
    store.services.storage.isFull = false;
    expect((await relaunch(store)).getState().records.folders.has('folder-1')).toBe(true);
    expect(store.getState().hasFailedWrite).toBe(false);
  });

  it('blocks a sign-out, which would lose the edit', async () => {
    const store = await createStoreWithFailedWrite();
    await expect(saveAccount(store, null)).rejects.toThrow('Storage is full');
    expect(store.getState().records.folders.has('folder-1')).toBe(true);
  });
});

describe('an unreadable value', () => {
  async function createStoreWithDamagedPage(text: string) {
    const store = await createTestStore();
    createRecord(store, 'players', FIELDS.players);
    createRecord(store, 'folders', FIELDS.folders);
    await flushRecords(store);
    const key = findKey(store, '/players/');
    store.services.storage.values.set(key, text);
    return { store: await relaunch(store), key };
  }

  it.each(['[{"record":', '{}', '[null]', ''])(
    '%j is reported, and the rest opens',
    async (text) => {
      const { store } = await createStoreWithDamagedPage(text);
      const { unreadableKeyCount, records } = store.getState();
      expect([unreadableKeyCount, records.folders.size]).toEqual([1, 1]);
    },
  );

  it('is not overwritten by a new record', async () => {
    const { store, key } = await createStoreWithDamagedPage('[{"record":');
    createRecord(store, 'players', FIELDS.players);
    await flushRecords(store);
    expect(store.services.storage.values.get(key)).toBe('[{"record":');
  });

  it('that rejects a whole read is isolated from the other values', async () => {
    const store = await createTestStore();
    range(5).forEach(() => createRecord(store, 'tactics', FIELDS.tactics));
    await flushRecords(store);
    const { storage } = store.services;
    const { multiGet } = storage;
    const key = findKey(store, '/tactics/');
    storage.multiGet = (keys) =>
      keys.includes(key) ? Promise.reject(new Error('Row too big')) : multiGet(keys);
    expect((await relaunch(store)).getState().records.tactics.size).toBe(4);
  });
});

describe('stats', () => {
  it('are not read at launch', async () => {
    const { store } = await createStoreWithGoal();
    expect(await listStatKeysReadAtLaunch(store)).toEqual([]);
  });

  it('are not read at launch when all of them are deleted', async () => {
    const { store, goal } = await createStoreWithGoal();
    deleteRecord(store, 'stats', goal);
    expect(await listStatKeysReadAtLaunch(store)).toEqual([]);
  });

  it('are summarized at launch', async () => {
    const { store } = await createStoreWithGoal();
    expect((await relaunch(store)).getState().matchSummaries.get('match-1')?.goalsFor).toBe(1);
  });

  it('count as pending before they are loaded', async () => {
    const { store } = await createStoreWithGoal();
    expect(getRepository(await relaunch(store)).countPending().stats).toBe(1);
  });

  it.each([
    [0, 1],
    [1, 2],
  ])('match their summary after a kill that follows %i writes', async (writeCount, goalCount) => {
    const { store } = await createStoreWithGoal();
    const { storage } = store.services;
    const { multiSet } = storage;
    let remainingCount = writeCount;
    storage.multiSet = (pairs) =>
      remainingCount-- > 0 ? multiSet(pairs) : Promise.reject(new Error('Killed'));
    createRecord(store, 'stats', FIELDS.stats);
    await expect(flushRecords(store)).rejects.toThrow('Killed');

    const relaunched = await launchTestStore(store.services);
    expect(relaunched.getState().matchSummaries.get('match-1')?.goalsFor).toBe(goalCount);
    expect(getRepository(relaunched).countPending().stats).toBe(goalCount);
  });
});

describe('another account on the same phone', () => {
  async function switchAccount() {
    const { store } = await createStoreWithGoal();
    createRecord(store, 'tactics', FIELDS.tactics);
    await saveAccount(store, null);
    await saveAccount(store, createSampleAccount('coach'));
    return store;
  }

  it("sees none of the first account's records", async () => {
    const { records, matchSummaries } = (await switchAccount()).getState();
    expect([records.tactics.size, matchSummaries.size]).toEqual([0, 0]);
  });

  it("leaves the first account's unsynced records pending", async () => {
    const store = await switchAccount();
    await saveAccount(store, createSampleAccount('admin'));
    expect(getRepository(store).countPending()).toMatchObject({ tactics: 1, stats: 1 });
  });
});
