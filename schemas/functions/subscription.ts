import { z } from 'zod';

import { entitlementSchema, receiptSchema } from '../entitlement';

export const subscriptionContracts = {
  verifyPurchase: { input: receiptSchema, output: entitlementSchema },
  refreshEntitlement: { input: z.object({}), output: entitlementSchema },
};
