import type { Actor } from '../../domain/permissions/permissions';
import type { Membership } from '../../schemas/account';
import type { AppState } from '../AppState';
import { createSelector } from '../createSelector';

export function selectMembership({ account }: AppState): Membership | null {
  return (
    account?.memberships.find(({ workspace }) => workspace.id === account.activeWorkspaceId) ?? null
  );
}

/** The member's teamIds, plus the teams created on this device that await registration. */
export const selectActor = createSelector(
  [selectMembership, (state) => state.records.teams, (state) => state.openWorkspace],
  (membership, teams, openWorkspace): Actor => {
    if (!membership || !openWorkspace) return { userId: '', role: 'scorer', teamIds: [] };
    const { userId, role, teamIds } = membership.member;
    const unregisteredTeamIds = [...teams.values()]
      .filter(
        ({ id, createdBy }) =>
          createdBy === userId &&
          openWorkspace.repository.getEntry({ collection: 'teams', id })?.revision === 0,
      )
      .map((team) => team.id);
    return { userId, role, teamIds: [...new Set([...teamIds, ...unregisteredTeamIds])] };
  },
);
