import { z } from 'zod';

import { accountEmailSchema, displayNameSchema, signInCodeSchema } from '../account';

const emptySchema = z.object({});

export const accountContracts = {
  requestSignInCode: { input: z.object({ email: accountEmailSchema }), output: emptySchema },
  redeemSignInCode: {
    input: z.object({ email: accountEmailSchema, code: signInCodeSchema }),
    output: z.object({ customToken: z.string(), wasPasswordRemoved: z.boolean() }),
  },
  updateDisplayName: { input: z.object({ displayName: displayNameSchema }), output: emptySchema },
  deleteUserAccount: { input: emptySchema, output: emptySchema },
};
