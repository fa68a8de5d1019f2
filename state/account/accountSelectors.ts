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
  [selectMembership, (state) => state.unregisteredTeamIds],
  (membership, unregisteredTeamIds): Actor => {
    if (!membership) return { userId: '', role: 'scorer', teamIds: [] };
    const { userId, role, teamIds } = membership.member;
    return { userId, role, teamIds: [...new Set([...teamIds, ...unregisteredTeamIds])] };
  },
);
