import { z } from 'zod';

import {
  createRequiredTextSchema,
  recordIdSchema,
  timestampSchema,
  userIdSchema,
} from './primitives';

export const ROLES = ['admin', 'coach', 'scorer'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: userIdSchema,
  email: z.string(),
  displayName: createRequiredTextSchema(80),
});
export type User = z.infer<typeof userSchema>;

/** The document workspaces/{id}. */
export const workspaceSchema = z.object({
  id: recordIdSchema,
  name: createRequiredTextSchema(80),
  kind: z.enum(['personal', 'club']),
  ownerId: userIdSchema,
  createdAt: timestampSchema,
});
export type Workspace = z.infer<typeof workspaceSchema>;

/** The document workspaces/{workspaceId}/members/{userId}. */
export const memberSchema = z.object({
  workspaceId: recordIdSchema,
  userId: userIdSchema,
  displayName: createRequiredTextSchema(80),
  email: z.string(),
  role: z.enum(ROLES),
  teamIds: z.array(recordIdSchema),
});
export type Member = z.infer<typeof memberSchema>;

export const membershipSchema = z.object({
  workspace: workspaceSchema,
  member: memberSchema,
  /** The other members. Empty for a scorer, who may not read them. */
  colleagues: z.array(memberSchema),
  /** True once the server has removed the user. Unsynced records stay on the device. */
  isRevoked: z.boolean(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** The cached sign-in, from which the app launches without the network. */
export const accountSchema = z.object({
  user: userSchema,
  memberships: z.array(membershipSchema),
  activeWorkspaceId: recordIdSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;
