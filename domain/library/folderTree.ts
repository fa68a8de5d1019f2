import { MAX_FOLDER_DEPTH } from '../../constants/limits';
import type { Folder, Tactic } from '../../schemas/collections';

export type FolderNode = {
  readonly folder: Folder;
  /** Ids from the top-level ancestor to this folder. Its length is the folder's depth. */
  readonly path: readonly string[];
  readonly children: FolderNode[];
  readonly tactics: Tactic[];
  /** Includes the tactics of descendants. */
  tacticCount: number;
};

export type FolderTree = {
  readonly roots: readonly FolderNode[];
  readonly nodesById: ReadonlyMap<string, FolderNode>;
  readonly unfiledTactics: readonly Tactic[];
  readonly tacticCount: number;
};

/** Ties break by id, not by name, so that devices in different locales agree. */
function compareFolders(left: Folder, right: Folder): number {
  return left.sortIndex - right.sortIndex || (left.id < right.id ? -1 : 1);
}

/** A missing parent ends the path. A cycle is cut above its smallest id. */
function resolvePath(folder: Folder, foldersById: ReadonlyMap<string, Folder>): string[] {
  const ids = [folder.id];
  let parent = foldersById.get(folder.parentId ?? '');
  while (parent && !ids.includes(parent.id)) {
    ids.push(parent.id);
    parent = foldersById.get(parent.parentId ?? '');
  }
  if (parent) {
    const smallestCycleId = ids.slice(ids.indexOf(parent.id)).sort()[0] as string;
    ids.length = ids.indexOf(smallestCycleId) + 1;
  }
  const ancestorIds = ids.slice(1).reverse();
  return [...ancestorIds.slice(0, MAX_FOLDER_DEPTH - 1), folder.id];
}

export function getParentId(node: FolderNode): string | null {
  return node.path[node.path.length - 2] ?? null;
}

/**
 * Derives one owner's tree. Merged edits of two devices can leave a cycle, a folder below
 * MAX_FOLDER_DEPTH or a deleted parent; every folder and tactic still appears exactly once.
 */
export function buildFolderTree(
  folders: readonly Folder[],
  tactics: readonly Tactic[],
): FolderTree {
  const foldersById = new Map(folders.map((folder) => [folder.id, folder]));
  const nodesById = new Map<string, FolderNode>();
  for (const folder of [...folders].sort(compareFolders)) {
    const path = resolvePath(folder, foldersById);
    nodesById.set(folder.id, { folder, path, children: [], tactics: [], tacticCount: 0 });
  }

  const unfiledTactics: Tactic[] = [];
  for (const tactic of tactics) {
    (nodesById.get(tactic.folderId ?? '')?.tactics ?? unfiledTactics).push(tactic);
  }

  const roots: FolderNode[] = [];
  for (const node of nodesById.values()) {
    (nodesById.get(getParentId(node) ?? '')?.children ?? roots).push(node);
    for (const id of node.path)
      (nodesById.get(id) as FolderNode).tacticCount += node.tactics.length;
  }
  return { roots, nodesById, unfiledTactics, tacticCount: tactics.length };
}

export function listChildren(tree: FolderTree, parentId: string | null): readonly FolderNode[] {
  return parentId === null ? tree.roots : (tree.nodesById.get(parentId)?.children ?? []);
}

/** Returns `nodes` and their descendants in display order. */
export function flattenNodes(nodes: readonly FolderNode[]): FolderNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

export function canAddSubfolder(parent: FolderNode): boolean {
  return parent.path.length < MAX_FOLDER_DEPTH;
}

/** False when `parent` is inside `node`, or when the move would exceed MAX_FOLDER_DEPTH. */
export function canMoveFolder(node: FolderNode, parent: FolderNode): boolean {
  const maxDepth = Math.max(...flattenNodes([node]).map(({ path }) => path.length));
  const levelCount = maxDepth - node.path.length + 1;
  return (
    !parent.path.includes(node.folder.id) && parent.path.length + levelCount <= MAX_FOLDER_DEPTH
  );
}
