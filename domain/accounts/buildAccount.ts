import { differenceBy } from 'es-toolkit/array';

import type { Account, Membership, User } from '../../schemas/account';

/**
 * Combines the server's memberships with the cached account. A cached workspace that the server no
 * longer lists stays as revoked, so that its unsynced records remain reachable.
 */
export function buildAccount(
  { id, email }: Pick<User, 'id' | 'email'>,
  memberships: readonly Membership[],
  cachedAccount: Account | null,
): Account {
  const revokedMemberships = differenceBy(
    cachedAccount?.memberships ?? [],
    memberships,
    ({ workspace }) => workspace.id,
  ).map((membership) => ({ ...membership, colleagues: [], isRevoked: true }));
  const displayName =
    memberships[0]?.member.displayName ?? cachedAccount?.user.displayName ?? email.slice(0, 80);
  return {
    user: { id, email, displayName },
    memberships: [...memberships, ...revokedMemberships],
    activeWorkspaceId: cachedAccount?.activeWorkspaceId ?? memberships[0]?.workspace.id ?? null,
  };
}
