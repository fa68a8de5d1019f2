import { z } from 'zod';

import { INVITE_CODE_LENGTH, MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '../constants/account';
import {
  createRequiredTextSchema,
  emailSchema,
  recordIdSchema,
  timestampSchema,
  userIdSchema,
} from './primitives';

/** From most to least access. */
export const ROLES = ['admin', 'coach', 'scorer'] as const;
export type Role = (typeof ROLES)[number];

export const displayNameSchema = createRequiredTextSchema(80);
/** Firebase Authentication treats addresses as case-insensitive. */
export const accountEmailSchema = z.string().toLowerCase().pipe(emailSchema);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(256);

/** Accepts a code as people type or paste it: in any case, with spaces or dashes. */
function createCodeSchema(length: number, messageKey: string): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.toUpperCase().replace(/[^0-9A-Z]/g, ''))
    .refine((code) => code.length === length, { params: { messageKey } });
}

export const signInCodeSchema = createCodeSchema(SIGN_IN_CODE_LENGTH, 'auth.errors.codeFormat');
export const inviteCodeSchema = createCodeSchema(INVITE_CODE_LENGTH, 'club.errors.codeFormat');

export const userSchema = z.object({
  id: userIdSchema,
  email: z.string(),
  displayName: displayNameSchema,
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
  displayName: displayNameSchema,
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
