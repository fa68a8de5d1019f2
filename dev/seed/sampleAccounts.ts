import type { Account, Member, Role } from '../../schemas/account';
import { U10_TEAM_ID, U16_TEAM_ID, WORKSPACE_ID } from './seedIds';

function createMember(role: Role, displayName: string, teamIds: string[]): Member {
  return {
    workspaceId: WORKSPACE_ID,
    userId: `${role}-user`,
    email: `${role}@rondobook.test`,
    displayName,
    role,
    teamIds,
  };
}

export const SAMPLE_MEMBERS: Readonly<Record<Role, Member>> = {
  admin: createMember('admin', 'Sam Whitaker', [U16_TEAM_ID, U10_TEAM_ID]),
  coach: createMember('coach', 'Priya Raman', [U16_TEAM_ID]),
  scorer: createMember('scorer', 'Tom Okafor', [U16_TEAM_ID]),
};

/** Returns the account of the sample club's member who has `role`. */
export function createSampleAccount(role: Role): Account {
  const member = SAMPLE_MEMBERS[role];
  const workspace = {
    id: WORKSPACE_ID,
    name: 'Riverside FC',
    kind: 'club',
    ownerId: SAMPLE_MEMBERS.admin.userId,
    createdAt: Date.UTC(2026, 6, 1),
  } as const;
  const colleagues =
    role === 'scorer' ? [] : Object.values(SAMPLE_MEMBERS).filter((other) => other !== member);
  return {
    user: { id: member.userId, email: member.email, displayName: member.displayName },
    memberships: [{ workspace, member, colleagues, isRevoked: false }],
    activeWorkspaceId: WORKSPACE_ID,
  };
}
