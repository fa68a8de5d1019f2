import type { Tactic } from '../../schemas/collections';
import type { FolderNode, FolderTree } from './folderTree';

export type ColleagueLibrary = {
  readonly ownerId: string;
  /** Null when the owner is no longer a member. */
  readonly ownerName: string | null;
  readonly tactics: readonly Tactic[];
  readonly tree: FolderTree;
};

type RowContent = { readonly key: string; readonly depth: number } & (
  | {
      readonly kind: 'folder';
      readonly node: FolderNode;
      readonly siblings: readonly FolderNode[];
      readonly isExpanded: boolean;
      readonly isOwn: boolean;
    }
  | { readonly kind: 'emptyFolder'; readonly folderId: string }
  | { readonly kind: 'tactic'; readonly tactic: Tactic }
  | { readonly kind: 'colleague'; readonly library: ColleagueLibrary; readonly isExpanded: boolean }
);

export type LibraryRow =
  | (RowContent & { readonly isFirst: boolean; readonly isLast: boolean })
  | { readonly kind: 'heading'; readonly key: 'unfiled' | 'colleagues' };

/** Holds folder ids, and the user ids of colleagues. */
type ExpandedIds = ReadonlySet<string>;

function listTacticRows(tactics: readonly Tactic[], depth: number): RowContent[] {
  return tactics.map((tactic) => ({ kind: 'tactic', key: tactic.id, depth, tactic }));
}

/** Returns one array per sibling: its own row, then the rows of its contents when expanded. */
function listFolderRows(
  siblings: readonly FolderNode[],
  depth: number,
  isOwn: boolean,
  expandedIds: ExpandedIds,
): RowContent[][] {
  return siblings.map((node) => {
    const key = node.folder.id;
    const isExpanded = expandedIds.has(key);
    const row: RowContent = { kind: 'folder', key, depth, node, siblings, isExpanded, isOwn };
    if (!isExpanded) return [row];
    if (isOwn && node.children.length + node.tactics.length === 0)
      return [row, { kind: 'emptyFolder', key: `${key}/empty`, depth, folderId: key }];
    return [
      row,
      ...listTacticRows(node.tactics, depth),
      ...listFolderRows(node.children, depth + 1, isOwn, expandedIds).flat(),
    ];
  });
}

function listColleagueRows(library: ColleagueLibrary, expandedIds: ExpandedIds): RowContent[] {
  const { ownerId, tree } = library;
  const isExpanded = expandedIds.has(ownerId);
  const row: RowContent = { kind: 'colleague', key: ownerId, depth: 0, library, isExpanded };
  if (!isExpanded) return [row];
  return [
    row,
    ...listTacticRows(tree.unfiledTactics, 0),
    ...listFolderRows(tree.roots, 1, false, expandedIds).flat(),
  ];
}

/** Gives each expanded group a card of its own; adjacent collapsed groups share one. */
function joinIntoCards(groups: readonly RowContent[][]): LibraryRow[] {
  return groups.flatMap((group, groupIndex) => {
    const sharesCardWith = (otherIndex: number): boolean =>
      group.length === 1 && groups[otherIndex]?.length === 1;
    return group.map((row, index) => ({
      ...row,
      isFirst: index === 0 && !sharesCardWith(groupIndex - 1),
      isLast: index === group.length - 1 && !sharesCardWith(groupIndex + 1),
    }));
  });
}

/** Flattens the visible part of the trees for a virtualised list. */
export function listLibraryRows(
  ownTree: FolderTree,
  colleagueLibraries: readonly ColleagueLibrary[],
  expandedIds: ExpandedIds,
): LibraryRow[] {
  const hasUnfiledHeading = ownTree.roots.length > 0 && ownTree.unfiledTactics.length > 0;
  return joinIntoCards(listFolderRows(ownTree.roots, 0, true, expandedIds)).concat(
    hasUnfiledHeading ? [{ kind: 'heading', key: 'unfiled' }] : [],
    joinIntoCards([listTacticRows(ownTree.unfiledTactics, 0)]),
    colleagueLibraries.length > 0 ? [{ kind: 'heading', key: 'colleagues' }] : [],
    joinIntoCards(colleagueLibraries.map((library) => listColleagueRows(library, expandedIds))),
  );
}
