import { z } from 'zod';

import { timestampSchema, userIdSchema } from './primitives';

/** The document entitlements/{userId}. */
export const entitlementSchema = z.object({
  userId: userIdSchema,
  active: z.boolean(),
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
