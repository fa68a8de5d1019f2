import { U10_TEAM_ID, U16_TEAM_ID } from '../../../dev/seed/seedIds';
import { seedTeams } from '../../../dev/seed/seedTeams';
import { createTestStore } from '../../../dev/testing/createTestStore';
import { getEditTime } from '../../../domain/records/versions';
import { createRecord, deleteRecord, updateRecord, writeRecords } from '../writeRecords';

const FOLDER = { parentId: null, name: 'Pressing', sortIndex: 0 };
const PLAYER = { firstName: 'Ada', lastName: '', number: null, position: '', archivedAt: null };
const NOT_ALLOWED = expect.objectContaining({ messageKey: 'common.errors.notAllowed' });

it('gives a version only to the fields whose value changed', async () => {
  const store = await createTestStore();
  const { id } = createRecord(store, 'folders', FOLDER);

  const folder = updateRecord(store, 'folders', id, { ...FOLDER, name: 'Finishing' });

  expect(Object.keys(folder.fieldVersions)).toEqual(['name']);
});

it('orders an edit after the previous one when the clock has gone back', async () => {
  const store = await createTestStore();
  const folder = createRecord(store, 'folders', FOLDER);
  store.services.clock.advance(-86_400_000);

  const editedFolder = updateRecord(store, 'folders', folder.id, { name: 'Finishing' });

  expect(getEditTime(editedFolder)).toBe(getEditTime(folder) + 1);
});

it('applies no edit of a transaction in which one is invalid', async () => {
  const store = await createTestStore();

  const createFolders = () =>
    writeRecords(store, (transaction) => {
      transaction.create('folders', FOLDER);
      transaction.create('folders', { ...FOLDER, name: ' ' });
    });

  expect(createFolders).toThrow('Invalid folders fields');
  expect(store.getState().records.folders.size).toBe(0);
});

it('moves a deleted record from records to deletedRecords', async () => {
  const store = await createTestStore();
  const { id } = createRecord(store, 'folders', FOLDER);

  deleteRecord(store, 'folders', id);

  const { records, deletedRecords } = store.getState();
  expect([records.folders.has(id), deletedRecords.folders.has(id)]).toEqual([false, true]);
});

it('refuses a library edit by a scorer', async () => {
  const store = await createTestStore({ role: 'scorer' });

  expect(() => createRecord(store, 'folders', FOLDER)).toThrow(NOT_ALLOWED);
});

it("refuses an edit of a colleague's folder", async () => {
  const store = await createTestStore({
    role: 'coach',
    seed: (adminStore) => createRecord(adminStore, 'folders', FOLDER, 'folder'),
  });

  expect(() => updateRecord(store, 'folders', 'folder', { name: 'Mine' })).toThrow(NOT_ALLOWED);
});

it('lets a coach add players only to an assigned team', async () => {
  const store = await createTestStore({ role: 'coach', seed: seedTeams });

  expect(createRecord(store, 'players', { ...PLAYER, teamId: U16_TEAM_ID }).createdBy).toBe(
    'coach-user',
  );
  expect(() => createRecord(store, 'players', { ...PLAYER, teamId: U10_TEAM_ID })).toThrow(
    NOT_ALLOWED,
  );
});
