import { z } from 'zod';

import { recordIdSchema, timestampSchema, userIdSchema } from '../primitives';
import { sharedDocumentSchema } from '../sharedDocument';

export const LINK_LIFETIME_DAYS = [7, 30, 365] as const;
export type LinkLifetimeDays = (typeof LINK_LIFETIME_DAYS)[number];

/** 128 random bits in hexadecimal, which no messaging app mistakes for punctuation or formatting. */
export const shareTokenSchema = z.string().regex(/^[0-9a-f]{32}$/);

const shareLinkSchema = z.object({
  ...sharedDocumentSchema.pick({ kind: true, title: true }).shape,
  token: shareTokenSchema,
  url: z.string(),
  ownerId: userIdSchema,
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type ShareLink = z.infer<typeof shareLinkSchema>;

export const sharingContracts = {
  createShareLink: {
    input: z.object({
      workspaceId: recordIdSchema,
      document: sharedDocumentSchema,
      /** The document's PDF, which the caller has put in the MediaStore. */
      mediaId: recordIdSchema,
      lifetimeDays: z.literal(LINK_LIFETIME_DAYS),
    }),
    output: shareLinkSchema,
  },
  listShareLinks: {
    input: z.object({ workspaceId: recordIdSchema }),
    output: z.object({ links: z.array(shareLinkSchema) }),
  },
  revokeShareLink: { input: z.object({ token: shareTokenSchema }), output: z.object({}) },
};
