import type { TestStore } from '../../../dev/testing/createTestStore';
import { MemoryClub } from '../../../dev/testing/sync/MemoryClub';
import { createSampleFields } from '../../../dev/testing/sync/sampleFields';
import { RemoteStoreError } from '../../../services/remoteStore';
import { computeRetryDelay, PULL_INTERVAL_MS, PUSH_DELAY_MS } from '../../../sync/SyncScheduler';
import { saveAccount } from '../../account/applyAccount';
import { startBackgroundTasks } from '../../launchApp';
import { createRecord, loadMatchStats } from '../../records/writeRecords';
import { syncNow } from '../syncActions';
import { INITIAL_SYNC_STATE } from '../syncState';
import { LIVE_MATCH_INTERVAL_MS, watchMatchStats } from '../watchMatchStats';

const FIELDS = createSampleFields();

let club: MemoryClub;
let store: TestStore;
let otherStore: TestStore;
let stopTasks: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  club = new MemoryClub();
  store = await club.addDevice('coach');
  otherStore = await club.addDevice('admin');
  createRecord(otherStore, 'matches', FIELDS.matches, 'match-1');
  await syncNow(otherStore);
  stopTasks = startBackgroundTasks(store);
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopTasks();
  jest.useRealTimers();
});

async function pushColleaguesFolder() {
  createRecord(otherStore, 'folders', FIELDS.folders);
  await syncNow(otherStore);
}

it('pulls at launch', () => {
  expect(store.getState().records.matches.size).toBe(1);
});

it('pushes edits that follow each other in one batch', async () => {
  const commitSpy = jest.spyOn(store.services.remoteStore, 'commitWrites');
  createRecord(store, 'folders', FIELDS.folders);
  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS / 2);
  createRecord(store, 'folders', FIELDS.folders);
  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS / 2);
  expect(commitSpy.mock.calls.map(([writes]) => writes.length)).toEqual([2]);
});

it('pulls every minute', async () => {
  await pushColleaguesFolder();
  await jest.advanceTimersByTimeAsync(PULL_INTERVAL_MS);
  expect(store.getState().records.folders.size).toBe(1);
});

describe.each(['connectivity', 'appLifecycle'] as const)('while %s is false', (name) => {
  beforeEach(async () => {
    store.services[name].set(false);
    await pushColleaguesFolder();
    await jest.advanceTimersByTimeAsync(5 * PULL_INTERVAL_MS);
  });

  it('does not pull', () => {
    expect(store.getState().records.folders.size).toBe(0);
  });

  it('pulls as soon as it is true', async () => {
    store.services[name].set(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(store.getState().records.folders.size).toBe(1);
  });
});

it('pushes at once when the app leaves the foreground', async () => {
  createRecord(store, 'folders', FIELDS.folders);
  store.services.appLifecycle.set(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(club.listDocuments('folders')).toHaveLength(1);
});

it('retries a failed push by itself', async () => {
  jest
    .spyOn(store.services.remoteStore, 'commitWrites')
    .mockRejectedValueOnce(new RemoteStoreError('unavailable', 'Lost'));
  createRecord(store, 'folders', FIELDS.folders);
  await jest.advanceTimersByTimeAsync(PUSH_DELAY_MS + computeRetryDelay(1, 1));
  expect(store.getState().sync).toMatchObject({ status: 'idle', pendingCount: 0 });
});

it('keeps backing off while the user edits', async () => {
  const sessionSpy = jest
    .spyOn(store.services.auth, 'getSessionUserId')
    .mockRejectedValue(new RemoteStoreError('unavailable', 'Lost'));
  for (let second = 0; second < 60; second += 1) {
    createRecord(store, 'folders', FIELDS.folders);
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect(sessionSpy.mock.calls.length).toBeLessThanOrEqual(6);
});

it.each([
  [1, 1000, 2000],
  [3, 4000, 8000],
  [50, 30_000, 60_000],
])('waits after %i failures for %i to %i ms', (failureCount, minMs, maxMs) => {
  expect([0, 1].map((jitter) => computeRetryDelay(failureCount, jitter))).toEqual([minMs, maxMs]);
});

it('clears the sync state at sign-out', async () => {
  createRecord(store, 'folders', FIELDS.folders);
  await saveAccount(store, null);
  expect(store.getState().sync).toEqual(INITIAL_SYNC_STATE);
});

it("pulls a watched match's stats every few seconds", async () => {
  const stopWatching = watchMatchStats(store, 'match-1');
  await loadMatchStats(otherStore, 'match-1');
  createRecord(otherStore, 'stats', FIELDS.stats);
  await syncNow(otherStore);
  await jest.advanceTimersByTimeAsync(LIVE_MATCH_INTERVAL_MS);
  stopWatching();
  expect(store.getState().matchSummaries.get('match-1')?.goalsFor).toBe(1);
});
