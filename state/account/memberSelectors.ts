import { compareText } from '../../domain/text/compareText';
import { ROLES, type Member } from '../../schemas/account';
import { createSelector } from '../createSelector';
import { selectMembership } from './accountSelectors';

export function isAwaitingTeam({ role, teamIds }: Member): boolean {
  return role !== 'admin' && teamIds.length === 0;
}

/** The members whom the user may see, themselves included, by role and then by name. */
export const selectMembers = createSelector([selectMembership], (membership): readonly Member[] =>
  (membership ? [membership.member, ...membership.colleagues] : []).sort(
    (left, right) =>
      ROLES.indexOf(left.role) - ROLES.indexOf(right.role) ||
      compareText(left.displayName, right.displayName),
  ),
);

/** The number of members who wait for the user, as an admin, to give them a team. */
export const selectAwaitingCount = createSelector([selectMembership], (membership) =>
  membership?.member.role === 'admin' ? membership.colleagues.filter(isAwaitingTeam).length : 0,
);

export const selectSortedMemberships = createSelector(
  [(state) => state.account?.memberships],
  (memberships) =>
    [...(memberships ?? [])].sort((left, right) =>
      compareText(left.workspace.name, right.workspace.name),
    ),
);
