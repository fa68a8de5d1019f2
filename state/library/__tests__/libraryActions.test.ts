import { createTestStore, type TestStore } from '../../../dev/testing/createTestStore';
import { flattenNodes } from '../../../domain/library/folderTree';
import { PlanLimitError } from '../../../domain/subscriptions/PlanLimitError';
import { updateRecord } from '../../records/writeRecords';
import { createFolder, deleteFolder, moveFolder, reorderFolder } from '../folderActions';
import { selectColleagueLibraries, selectDeletedTactics, selectOwnTree } from '../librarySelectors';
import { copyTactic, createTactic, duplicateTactic, restoreTactic } from '../tacticActions';
import { selectTactic } from '../tacticSelectors';

let store: TestStore;

beforeEach(async () => {
  store = await createTestStore();
});

/** Creates each name inside the previous one, and returns the ids. */
function createNestedFolders<const Names extends string[]>(...names: Names) {
  const ids: string[] = [];
  for (const name of names) ids.push(createFolder(store, name, ids.at(-1) ?? null).id);
  return ids as { [Index in keyof Names]: string };
}

function listPaths() {
  const { roots, nodesById } = selectOwnTree(store.getState());
  return flattenNodes(roots).map(({ path }) =>
    path.map((id) => nodesById.get(id)?.folder.name).join('/'),
  );
}

describe('createFolder', () => {
  it('appends the folder to its siblings', () => {
    for (const name of ['B', 'C', 'A']) createFolder(store, name, null);
    expect(listPaths()).toEqual(['B', 'C', 'A']);
  });

  it('refuses a fourth level', () => {
    const [, , thirdId] = createNestedFolders('A', 'B', 'C');
    expect(() => createFolder(store, 'D', thirdId)).toThrow('exceed depth 3');
  });

  it.each(['   ', 'x'.repeat(61)])('refuses the name "%s"', (name) => {
    expect(() => createFolder(store, name, null)).toThrow('Invalid folders fields');
  });
});

describe('reorderFolder', () => {
  it('reorders siblings whose sortIndex values are equal', () => {
    const folders = ['A', 'B', 'C'].map((name) => createFolder(store, name, null));
    for (const { id } of folders) updateRecord(store, 'folders', id, { sortIndex: 0 });
    const [firstName, secondName, thirdName] = listPaths();
    reorderFolder(store, folders.find(({ name }) => name === thirdName)!.id, 1);
    expect(listPaths()).toEqual([firstName, thirdName, secondName]);
  });
});

describe('moveFolder', () => {
  it('takes descendants along', () => {
    const [movedId] = createNestedFolders('A', 'B');
    moveFolder(store, movedId, createFolder(store, 'C', null).id);
    expect(listPaths()).toEqual(['C', 'C/A', 'C/A/B']);
  });

  it('refuses a move into a descendant', () => {
    const [parentId, childId] = createNestedFolders('A', 'B');
    expect(() => moveFolder(store, parentId, childId)).toThrow('would create a cycle');
  });

  it('refuses a move that puts a descendant on a fourth level', () => {
    const [movedId] = createNestedFolders('A', 'B');
    const [, destinationId] = createNestedFolders('C', 'D');
    expect(() => moveFolder(store, movedId, destinationId)).toThrow('exceed depth 3');
  });

  it('moves one folder of a cycle without moving the other', () => {
    const [parentId, childId] = createNestedFolders('A', 'B');
    updateRecord(store, 'folders', parentId, { parentId: childId });
    moveFolder(store, selectOwnTree(store.getState()).roots[0]!.children[0]!.folder.id, null);
    expect(listPaths().sort()).toEqual(['A', 'B']);
  });
});

describe('deleteFolder', () => {
  it('moves the tactics of descendants to the trash', () => {
    const [parentId, folderId] = createNestedFolders('A', 'B');
    createTactic(store, { name: 'Inside', folderId });
    createTactic(store, { name: 'Outside' });
    deleteFolder(store, parentId);
    expect(selectDeletedTactics(store.getState()).map(({ name }) => name)).toEqual(['Inside']);
  });
});

describe('restoreTactic', () => {
  it('restores the folders that held the tactic', () => {
    const [parentId, folderId] = createNestedFolders('A', 'B');
    createFolder(store, 'Sibling', parentId);
    const tactic = createTactic(store, { folderId });
    deleteFolder(store, parentId);
    restoreTactic(store, tactic.id);
    expect(listPaths()).toEqual(['A', 'A/B']);
  });
});

describe('duplicateTactic', () => {
  it('shortens an 80-character name to fit the suffix', () => {
    const source = createTactic(store, { name: 'x'.repeat(80) });
    expect(duplicateTactic(store, source).name).toBe(`${'x'.repeat(73)} (copy)`);
  });

  it('numbers a second copy', () => {
    const source = createTactic(store, { name: 'Rondo' });
    duplicateTactic(store, source);
    expect(duplicateTactic(store, source).name).toBe('Rondo (copy 2)');
  });

  it('does not split a surrogate pair', () => {
    const source = createTactic(store, { name: '🥅'.repeat(40) });
    expect(duplicateTactic(store, source).name).toBe(`${'🥅'.repeat(36)} (copy)`);
  });

  it('keeps the folder of the source', () => {
    const [folderId] = createNestedFolders('A');
    expect(duplicateTactic(store, createTactic(store, { folderId })).folderId).toBe(folderId);
  });
});

describe("a colleague's tactic", () => {
  beforeEach(async () => {
    store = await createTestStore({
      role: 'coach',
      seed: (adminStore) =>
        createTactic(adminStore, { folderId: createFolder(adminStore, 'A', null).id }, 'press'),
    });
  });

  it("is listed under its owner's name", () => {
    expect(selectColleagueLibraries(store.getState())).toMatchObject([
      { ownerName: 'Sam Whitaker', tree: { tacticCount: 1 } },
    ]);
  });

  it('is copied as an own, unfiled tactic', () => {
    expect(copyTactic(store, selectTactic(store.getState(), 'press')!)).toMatchObject({
      ownerId: 'coach-user',
      folderId: null,
    });
  });
});

describe('a starter drill', () => {
  it('resolves through selectTactic without being a record', () => {
    expect(selectTactic(store.getState(), 'starter-rondo')?.name).toBe('Rondo 4v2: find the split');
    expect(store.getState().records.tactics.size).toBe(0);
  });

  it('counts toward the free limit once it is copied', async () => {
    store = await createTestStore({ isSubscribed: false });
    const drill = selectTactic(store.getState(), 'starter-rondo')!;
    for (let copyCount = 0; copyCount < 10; copyCount += 1) copyTactic(store, drill);
    expect(() => copyTactic(store, drill)).toThrow(PlanLimitError);
  });
});
