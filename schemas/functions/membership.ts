import { z } from 'zod';

import {
  accountEmailSchema,
  displayNameSchema,
  inviteCodeSchema,
  memberSchema,
  membershipSchema,
  workspaceSchema,
} from '../account';
import { recordIdSchema, timestampSchema } from '../primitives';

const workspaceInput = z.object({ workspaceId: recordIdSchema });
const teamIdsSchema = z.array(recordIdSchema).max(200);
const codeOutput = z.object({ code: z.string() });
const emptyOutput = z.object({});
const { name, kind } = workspaceSchema.shape;
const { role } = memberSchema.shape;
/** Excludes "/", because the id becomes a segment of a document path. */
const userId = memberSchema.shape.userId.regex(/^[^/]+$/);

const memberInviteSchema = z.object({
  code: z.string(),
  email: z.string(),
  role,
  expiresAt: timestampSchema,
});
export type MemberInvite = z.infer<typeof memberInviteSchema>;

/** An output of membershipSchema is the caller's own membership after the change. */
export const membershipContracts = {
  createWorkspace: {
    input: workspaceInput.extend({ name, kind, displayName: displayNameSchema }),
    output: membershipSchema,
  },
  renameWorkspace: { input: workspaceInput.extend({ name }), output: membershipSchema },
  listMemberships: {
    input: z.object({}),
    output: z.object({ memberships: z.array(membershipSchema) }),
  },
  registerTeam: { input: workspaceInput.extend({ teamId: recordIdSchema }), output: emptyOutput },
  getInviteCode: { input: workspaceInput, output: codeOutput },
  rotateInviteCode: { input: workspaceInput, output: codeOutput },
  inviteMember: {
    input: workspaceInput.extend({
      email: accountEmailSchema,
      role: role.exclude(['admin']),
      teamIds: teamIdsSchema,
    }),
    output: emptyOutput,
  },
  listMemberInvites: {
    input: workspaceInput,
    output: z.object({ invites: z.array(memberInviteSchema) }),
  },
  revokeMemberInvite: {
    input: workspaceInput.extend({ email: accountEmailSchema }),
    output: emptyOutput,
  },
  joinWorkspace: {
    input: z.object({ code: inviteCodeSchema, displayName: displayNameSchema }),
    output: membershipSchema,
  },
  updateMember: {
    input: workspaceInput.extend({
      userId,
      role,
      addedTeamIds: teamIdsSchema,
      removedTeamIds: teamIdsSchema,
    }),
    output: membershipSchema,
  },
  removeMember: { input: workspaceInput.extend({ userId }), output: emptyOutput },
};
