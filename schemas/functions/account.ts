import { z } from 'zod';

import { accountEmailSchema, displayNameSchema, signInCodeSchema } from '../account';
import { userIdSchema } from '../primitives';

const emptySchema = z.object({});

export const accountContracts = {
  requestSignInCode: { input: z.object({ email: accountEmailSchema }), output: emptySchema },
  redeemSignInCode: {
    input: z.object({ email: accountEmailSchema, code: signInCodeSchema }),
    output: z.object({ customToken: z.string(), wasPasswordRemoved: z.boolean() }),
  },
  updateDisplayName: { input: z.object({ displayName: displayNameSchema }), output: emptySchema },
  /** userId is the account on screen. It must be the session's, or nothing is deleted. */
  deleteUserAccount: { input: z.object({ userId: userIdSchema }), output: emptySchema },
};
