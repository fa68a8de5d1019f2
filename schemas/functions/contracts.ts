import type { z } from 'zod';

import { accountContracts } from './account';
import { inviteContracts } from './invites';
import { membershipContracts } from './membership';
import { sharingContracts } from './sharing';
import { subscriptionContracts } from './subscription';

/** The input and output of every callable function, shared by the app and the server. */
export const FUNCTION_CONTRACTS = {
  ...accountContracts,
  ...inviteContracts,
  ...membershipContracts,
  ...sharingContracts,
  ...subscriptionContracts,
} satisfies Record<string, { input: z.ZodType; output: z.ZodType }>;

export type FunctionName = keyof typeof FUNCTION_CONTRACTS;
export type FunctionInput<Name extends FunctionName> = z.infer<
  (typeof FUNCTION_CONTRACTS)[Name]['input']
>;
export type FunctionOutput<Name extends FunctionName> = z.infer<
  (typeof FUNCTION_CONTRACTS)[Name]['output']
>;
