import { z } from 'zod';

import { timestampSchema, userIdSchema } from './primitives';

/** The document entitlements/{userId}. */
export const entitlementSchema = z.object({
  userId: userIdSchema,
  active: z.boolean(),
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** Identifies a purchase to its store: an App Store transaction id or a Play purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  token: z.string().regex(/^\w[\w.-]{0,2047}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

const planUsageSchema = z.object({ tactics: z.int(), teams: z.int() });
export type PlanUsage = z.infer<typeof planUsageSchema>;

/** What the device caches per user, so that the plan applies offline. */
export const subscriptionCacheSchema = z.object({
  entitlement: entitlementSchema.nullable(),
  checkedAt: timestampSchema.nullable(),
  usageByWorkspaceId: z.record(z.string(), planUsageSchema),
});
export type SubscriptionCache = z.infer<typeof subscriptionCacheSchema>;
