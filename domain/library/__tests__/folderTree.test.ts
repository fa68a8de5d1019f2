import fc from 'fast-check';

import { MAX_FOLDER_DEPTH } from '../../../constants/limits';
import type { Folder, Tactic } from '../../../schemas/collections';
import { buildFolderTree, flattenNodes, type FolderTree } from '../folderTree';
import { listLibraryRows } from '../libraryRows';

function buildFolder(id: string, parentId: string | null, sortIndex = 0) {
  return { id, parentId, sortIndex, name: id } as Folder;
}

function buildTactic(id: string, folderId: string | null) {
  return { id, folderId } as Tactic;
}

function listPaths(tree: FolderTree) {
  return flattenNodes(tree.roots).map(({ path }) => path.join('/'));
}

describe('buildFolderTree', () => {
  it('orders siblings by sortIndex, then by id', () => {
    const folders = [
      buildFolder('c', null, 1),
      buildFolder('b', null, 1),
      buildFolder('z', null, 0),
    ];
    expect(listPaths(buildFolderTree(folders, []))).toEqual(['z', 'b', 'c']);
  });

  it('cuts a cycle above its smallest id', () => {
    const folders = [buildFolder('b', 'a'), buildFolder('a', 'b'), buildFolder('c', 'b')];
    expect(listPaths(buildFolderTree(folders, []))).toEqual(['a', 'a/b', 'a/b/c']);
  });

  it('lifts a fourth level to the third', () => {
    const folders = [
      buildFolder('a', null),
      buildFolder('b', 'a'),
      buildFolder('c', 'b'),
      buildFolder('d', 'c'),
    ];
    expect(listPaths(buildFolderTree(folders, []))).toEqual(['a', 'a/b', 'a/b/c', 'a/b/d']);
  });

  it('puts a folder whose parent is deleted at the top level', () => {
    expect(listPaths(buildFolderTree([buildFolder('a', 'deleted')], []))).toEqual(['a']);
  });

  it('lists a tactic whose folder is deleted as unfiled', () => {
    const tactic = buildTactic('press', 'deleted');
    expect(buildFolderTree([], [tactic]).unfiledTactics).toEqual([tactic]);
  });

  it('counts the tactics of descendants', () => {
    const tree = buildFolderTree(
      [buildFolder('a', null), buildFolder('b', 'a')],
      [buildTactic('one', 'a'), buildTactic('two', 'b')],
    );
    expect(tree.roots[0]?.tacticCount).toBe(2);
  });
});

describe('with any parent references', () => {
  const referenceArbitrary = fc.option(fc.nat(12).map((index) => `folder-${index}`));
  const foldersArbitrary = fc
    .array(fc.tuple(referenceArbitrary, fc.nat(2)), { maxLength: 12, size: 'max' })
    .map((values) => values.map((value, index) => buildFolder(`folder-${index}`, ...value)));
  const tacticsArbitrary = fc
    .array(referenceArbitrary)
    .map((folderIds) => folderIds.map((id, index) => buildTactic(`tactic-${index}`, id)));
  const options = { seed: 1, numRuns: 500 };

  it('lists every folder and tactic exactly once', () => {
    fc.assert(
      fc.property(foldersArbitrary, tacticsArbitrary, (folders, tactics) => {
        const expandedIds = new Set(folders.map(({ id }) => id));
        const keys = listLibraryRows(buildFolderTree(folders, tactics), [], expandedIds)
          .filter(({ kind }) => kind === 'folder' || kind === 'tactic')
          .map(({ key }) => key);
        expect(keys.sort()).toEqual([...folders, ...tactics].map(({ id }) => id).sort());
      }),
      options,
    );
  });

  it('displays no folder below MAX_FOLDER_DEPTH', () => {
    fc.assert(
      fc.property(foldersArbitrary, (folders) => {
        const expandedIds = new Set(folders.map(({ id }) => id));
        const rows = listLibraryRows(buildFolderTree(folders, []), [], expandedIds);
        expect(rows.filter((row) => 'depth' in row && row.depth >= MAX_FOLDER_DEPTH)).toEqual([]);
      }),
      options,
    );
  });

  it('derives the same tree from any order of records', () => {
    fc.assert(
      fc.property(foldersArbitrary, (folders) => {
        expect(listPaths(buildFolderTree([...folders].reverse(), []))).toEqual(
          listPaths(buildFolderTree(folders, [])),
        );
      }),
      options,
    );
  });
});
