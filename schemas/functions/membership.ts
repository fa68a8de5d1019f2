import { z } from 'zod';

import { recordIdSchema } from '../primitives';

export const membershipContracts = {
  registerTeam: {
    input: z.object({ workspaceId: recordIdSchema, teamId: recordIdSchema }),
    output: z.object({}),
  },
};
