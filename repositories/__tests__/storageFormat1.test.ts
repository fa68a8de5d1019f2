import { mapValues } from 'es-toolkit/object';

import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { launchTestStore } from '../../dev/testing/createTestStore';
import { parseBoard } from '../../domain/board/boardCodec';
import { COLLECTION_NAMES, COLLECTIONS } from '../../schemas/collections';
import { recordMetadataSchema } from '../../schemas/recordMetadata';
import { getRepository, loadMatchStats } from '../../state/records/writeRecords';
import { loadSubscriptionCache } from '../../state/subscription/subscriptionCache';
// The storage of release 1.0.0. Never regenerate it: every later release must open it whole.
import storedValues from './fixtures/storageFormat1.json';

const MATCH_ID = 'u16-last-match';
let store;

beforeAll(async () => {
  const storage = createMemoryStorage(Object.entries(storedValues));
  store = await launchTestStore(createStandInServices(null, { storage }));
  await loadMatchStats(store, MATCH_ID);
});

it('opens the cached account and workspace with no unreadable key', () => {
  expect(store.getState()).toMatchObject({
    launchStatus: 'ready',
    unreadableKeyCount: 0,
    openWorkspace: { userId: 'admin-user', workspaceId: 'riverside-fc' },
  });
});

it('opens every record', () => {
  expect(mapValues(store.getState().records, (records) => records.size)).toEqual({
    folders: 6,
    tactics: 14,
    teams: 2,
    players: 26,
    playerDetails: 26,
    contacts: 39,
    reports: 13,
    events: 97,
    attendance: 34,
    matches: 40,
    sessions: 5,
  });
});

it.each(COLLECTION_NAMES)('holds %s that the current schema accepts unchanged', (collection) => {
  const schema = COLLECTIONS[collection].fieldsSchema.extend(recordMetadataSchema.shape);
  const records = getRepository(store)
    .listEntries(collection)
    .map((entry) => entry.record);

  expect(records.map((record) => schema.parse(record))).toEqual(records);
});

it('opens every board', () => {
  const boards = [...store.getState().records.tactics.values()].map((tactic) =>
    parseBoard(tactic.board),
  );

  expect(boards).not.toContain(null);
});

it('keeps the trash', () => {
  expect([...store.getState().deletedRecords.tactics.keys()]).toEqual(['near-post-corner']);
});

it('keeps unsynced edits pending', async () => {
  const changes = await getRepository(store).readPendingChanges();

  expect(changes.map(({ entry }) => entry.record.id).sort()).toEqual(['near-post-corner', 'u16-9']);
});

it("keeps a match's stats and result", () => {
  const { statsByMatchId, matchSummaries } = store.getState();

  expect(statsByMatchId.get(MATCH_ID)).toHaveLength(38);
  expect(matchSummaries.get(MATCH_ID)).toMatchObject({
    status: 'final',
    goalsFor: 4,
    goalsAgainst: 1,
  });
});

it('keeps the cached subscription', async () => {
  await loadSubscriptionCache(store, 'admin-user');

  expect(store.getState().subscription.entitlement.active).toBe(true);
});
