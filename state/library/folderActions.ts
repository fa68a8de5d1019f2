import { MAX_FOLDER_DEPTH } from '../../constants/limits';
import { AppError } from '../../domain/errors/AppError';
import {
  canAddSubfolder,
  canMoveFolder,
  flattenNodes,
  getParentId,
  listChildren,
  type FolderNode,
  type FolderTree,
} from '../../domain/library/folderTree';
import { moveItem } from '../../domain/lists/reordering';
import type { Folder } from '../../schemas/collections';
import type { AppStore } from '../AppState';
import type { RecordTransaction } from '../records/RecordTransaction';
import { createRecord, updateRecord, writeRecords } from '../records/writeRecords';
import { selectOwnTree } from './librarySelectors';

function getNode(tree: FolderTree, folderId: string): FolderNode {
  const node = tree.nodesById.get(folderId);
  if (node) return node;
  throw new AppError(`folderId "${folderId}" is not in the user's tree`, 'common.errors.notFound');
}

function createNestingError(parentId: string): AppError {
  return new AppError(
    `parentId "${parentId}" would create a cycle or exceed depth ${MAX_FOLDER_DEPTH}`,
    'library.folder.tooDeep',
    { maximum: MAX_FOLDER_DEPTH },
  );
}

function getNextSortIndex(tree: FolderTree, parentId: string | null): number {
  const siblings = listChildren(tree, parentId);
  return (siblings[siblings.length - 1]?.folder.sortIndex ?? -1) + 1;
}

/** Stores the displayed parent of each folder in a cycle or too deep, so that an edit moves no other. */
function storeDerivedParents(transaction: RecordTransaction, tree: FolderTree): void {
  for (const node of tree.nodesById.values()) {
    const { id, parentId } = node.folder;
    if (parentId !== null && parentId !== getParentId(node) && tree.nodesById.has(parentId))
      transaction.update('folders', id, { parentId: getParentId(node) });
  }
}

export function createFolder(store: AppStore, name: string, parentId: string | null): Folder {
  const tree = selectOwnTree(store.getState());
  if (parentId !== null && !canAddSubfolder(getNode(tree, parentId)))
    throw createNestingError(parentId);
  const sortIndex = getNextSortIndex(tree, parentId);
  return createRecord(store, 'folders', { name, parentId, sortIndex });
}

export function renameFolder(store: AppStore, folderId: string, name: string): void {
  updateRecord(store, 'folders', folderId, { name });
}

/** Moves the folder to toIndex among its siblings. */
export function reorderFolder(store: AppStore, folderId: string, toIndex: number): void {
  const tree = selectOwnTree(store.getState());
  const node = getNode(tree, folderId);
  const siblings = listChildren(tree, getParentId(node));
  writeRecords(store, (transaction) =>
    moveItem(siblings, siblings.indexOf(node), toIndex).forEach(({ folder }, sortIndex) => {
      if (folder.sortIndex !== sortIndex) transaction.update('folders', folder.id, { sortIndex });
    }),
  );
}

/** Makes the folder the last child of parentId, or the last top-level folder when it is null. */
export function moveFolder(store: AppStore, folderId: string, parentId: string | null): void {
  const tree = selectOwnTree(store.getState());
  if (parentId !== null && !canMoveFolder(getNode(tree, folderId), getNode(tree, parentId)))
    throw createNestingError(parentId);
  writeRecords(store, (transaction) => {
    storeDerivedParents(transaction, tree);
    const sortIndex = getNextSortIndex(tree, parentId);
    transaction.update('folders', folderId, { parentId, sortIndex });
  });
}

/** Deletes the folder and its descendants, and moves their tactics to the trash. */
export function deleteFolder(store: AppStore, folderId: string): void {
  const tree = selectOwnTree(store.getState());
  writeRecords(store, (transaction) => {
    storeDerivedParents(transaction, tree);
    for (const { folder, tactics } of flattenNodes([getNode(tree, folderId)])) {
      for (const tactic of tactics) transaction.delete('tactics', tactic.id);
      transaction.delete('folders', folder.id);
    }
  });
}
