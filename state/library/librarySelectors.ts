import { groupBy } from 'es-toolkit/array';

import { buildFolderTree, type FolderTree } from '../../domain/library/folderTree';
import type { ColleagueLibrary } from '../../domain/library/libraryRows';
import { compareText } from '../../domain/text/compareText';
import type { Tactic } from '../../schemas/collections';
import { selectMembership } from '../account/accountSelectors';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';
import { selectRecentTactics } from './tacticSelectors';

export function selectUserId(state: AppState): string {
  return state.openWorkspace?.userId ?? '';
}

export const selectOwnTactics = createSelector(
  [selectRecentTactics, selectUserId],
  (tactics, userId): readonly Tactic[] => tactics.filter(({ ownerId }) => ownerId === userId),
);

const selectColleagueTactics = createSelector(
  [selectRecentTactics, selectUserId],
  (tactics, userId): readonly Tactic[] => tactics.filter(({ ownerId }) => ownerId !== userId),
);

const selectFoldersByOwnerId = createSelector([(state) => state.records.folders], (folders) =>
  groupBy([...folders.values()], (folder) => folder.ownerId),
);

export const selectOwnTree = createSelector(
  [selectFoldersByOwnerId, selectOwnTactics, selectUserId],
  (foldersByOwnerId, tactics, userId): FolderTree =>
    buildFolderTree(foldersByOwnerId[userId] ?? [], tactics),
);

/** Returns null when ownerId is not a member of the open workspace. */
export function selectColleagueName(state: AppState, ownerId: string): string | null {
  const colleague = selectMembership(state)?.colleagues.find(({ userId }) => userId === ownerId);
  return colleague?.displayName ?? null;
}

/** The libraries of the colleagues who have a tactic, by owner name. */
export const selectColleagueLibraries = createSelector(
  [selectFoldersByOwnerId, selectColleagueTactics, (state) => selectMembership(state)?.colleagues],
  (foldersByOwnerId, tactics, colleagues): readonly ColleagueLibrary[] =>
    Object.entries(groupBy(tactics, (tactic) => tactic.ownerId))
      .map(([ownerId, ownerTactics]) => ({
        ownerId,
        ownerName: colleagues?.find(({ userId }) => userId === ownerId)?.displayName ?? null,
        tactics: ownerTactics,
        tree: buildFolderTree(foldersByOwnerId[ownerId] ?? [], ownerTactics),
      }))
      .sort((left, right) => compareText(left.ownerName ?? '', right.ownerName ?? '')),
);

/** The user's deleted tactics, most recently deleted first. */
export const selectDeletedTactics = createSelector(
  [(state) => state.deletedRecords.tactics, selectUserId],
  (tactics, userId): readonly Tactic[] =>
    [...tactics.values()]
      .filter(({ ownerId }) => ownerId === userId)
      .sort((left, right) => (right.deletedAt ?? 0) - (left.deletedAt ?? 0)),
);
