import { z } from 'zod';

import { recordIdSchema } from '../primitives';

export const inviteContracts = {
  sendPlayerInvite: {
    input: z.object({ workspaceId: recordIdSchema, contactId: recordIdSchema }),
    output: z.discriminatedUnion('channel', [
      /** The server has sent the mail and set invitedAt. */
      z.object({ channel: z.literal('email') }),
      /** The contact has only a phone number. The app composes `text`, then sets invitedAt. */
      z.object({ channel: z.literal('message'), phone: z.string(), text: z.string() }),
    ]),
  },
};
