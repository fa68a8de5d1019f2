import { MemoryClub } from '../../dev/testing/sync/MemoryClub';
import { createSampleFields } from '../../dev/testing/sync/sampleFields';
import { setSubscriptionActive } from '../../dev/testing/setSubscriptionActive';
import { FREE_PLAN_LIMITS } from '../../constants/limits';
import type { AppStore } from '../../state/AppState';
import { createRecord, deleteRecord, updateRecord } from '../../state/records/writeRecords';
import { syncNow } from '../../state/sync/syncActions';

const FIELDS = createSampleFields();

/** Returns two devices of one user that hold the same record. The tablet's edits are later. */
async function createDevices(collection: 'tactics' | 'sessions' | 'reports' | 'players') {
  const club = new MemoryClub();
  const phone = await club.addDevice('admin', { deviceId: 'a' });
  const tablet = await club.addDevice('admin', { deviceId: 'b' });
  const syncBoth = async () => {
    for (const store of [phone, tablet, phone]) await syncNow(store);
  };
  createRecord(phone, collection, FIELDS[collection], 'record-1');
  await syncBoth();
  return { club, phone, tablet, syncBoth };
}

function listTactics(store: AppStore) {
  return [...store.getState().records.tactics.values()];
}

it('merges edits of different fields without a copy', async () => {
  const { phone, tablet, syncBoth } = await createDevices('tactics');
  updateRecord(phone, 'tactics', 'record-1', { name: 'Mid block' });
  updateRecord(tablet, 'tactics', 'record-1', { notes: 'Stay compact' });
  await syncBoth();
  expect(listTactics(phone)).toMatchObject([{ name: 'Mid block', notes: 'Stay compact' }]);
});

it('makes no copy when both devices enter the same value', async () => {
  const { phone, tablet, syncBoth } = await createDevices('tactics');
  for (const store of [phone, tablet]) updateRecord(store, 'tactics', 'record-1', { name: 'Same' });
  await syncBoth();
  expect(listTactics(phone)).toHaveLength(1);
});

it.each([
  ['tactics', 'notes'],
  ['sessions', 'notes'],
  ['reports', 'text'],
] as const)('keeps the losing edit of %s as a conflict copy', async (collection, field) => {
  const { phone, tablet, syncBoth } = await createDevices(collection);
  updateRecord(phone, collection, 'record-1', { [field]: 'Earlier' });
  updateRecord(tablet, collection, 'record-1', { [field]: 'Later' });
  await syncBoth();
  expect([...phone.getState().records[collection].values()]).toMatchObject([
    { id: 'record-1', [field]: 'Later' },
    { conflictOf: 'record-1', [field]: 'Earlier' },
  ]);
});

it('makes a copy beyond the free limit', async () => {
  const { phone, tablet, syncBoth } = await createDevices('tactics');
  while (listTactics(tablet).length < FREE_PLAN_LIMITS.tactics) {
    createRecord(tablet, 'tactics', FIELDS.tactics);
  }
  await setSubscriptionActive(tablet, false);
  updateRecord(phone, 'tactics', 'record-1', { notes: 'Earlier' });
  updateRecord(tablet, 'tactics', 'record-1', { notes: 'Later' });
  await syncBoth();
  expect(listTactics(tablet)).toHaveLength(FREE_PLAN_LIMITS.tactics + 1);
});

it('keeps an edit that a deletion had not seen as a copy', async () => {
  const { phone, tablet, syncBoth } = await createDevices('tactics');
  deleteRecord(phone, 'tactics', 'record-1');
  updateRecord(tablet, 'tactics', 'record-1', { notes: 'Unseen' });
  await syncBoth();
  expect(listTactics(phone)).toMatchObject([{ conflictOf: 'record-1', notes: 'Unseen' }]);
});

it('makes no copy when both devices delete a tactic', async () => {
  const { club, phone, tablet, syncBoth } = await createDevices('tactics');
  deleteRecord(phone, 'tactics', 'record-1');
  club.clock.advance(1000);
  deleteRecord(tablet, 'tactics', 'record-1');
  await syncBoth();
  expect(club.listDocuments('tactics')).toHaveLength(1);
});

it('lets the deletion of a team record win over an unseen edit', async () => {
  const { phone, tablet, syncBoth } = await createDevices('players');
  deleteRecord(phone, 'players', 'record-1');
  updateRecord(tablet, 'players', 'record-1', { number: 10 });
  await syncBoth();
  expect(tablet.getState().records.players.size).toBe(0);
});

it('drops a pending deletion of a purged tactic', async () => {
  const { club, phone, tablet } = await createDevices('tactics');
  for (const store of [phone, tablet]) deleteRecord(store, 'tactics', 'record-1');
  await syncNow(phone);
  club.purgeTrash();
  await syncNow(tablet);
  const { deletedRecords, sync } = tablet.getState();
  expect([deletedRecords.tactics.size, sync.pendingCount]).toEqual([0, 0]);
});
