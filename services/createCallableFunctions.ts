import { FunctionsError, httpsCallable, type Functions } from 'firebase/functions';
import type { ParseKeys } from 'i18next';
import { z } from 'zod';

import { AppError } from '../domain/errors/AppError';
import { FUNCTION_CONTRACTS, type FunctionOutput } from '../schemas/functions/contracts';
import type { ServerFunctions } from './serverFunctions';

const FUNCTION_TIMEOUT_MS = 30_000;

const errorDetailsSchema = z.object({
  messageKey: z.string(),
  messageValues: z.record(z.string(), z.union([z.string(), z.number()])),
});

function getMessageKey({ code, message }: FunctionsError): ParseKeys {
  if (code === 'functions/deadline-exceeded') return 'common.errors.timeout';
  if (code === 'functions/unauthenticated') return 'auth.errors.signInRequired';
  // The SDK reports a network failure as "internal", with HTTP status 0 in the message.
  return message.endsWith('[0]') ? 'common.errors.offline' : 'common.errors.unexpected';
}

function toAppError(error: FunctionsError): AppError {
  const details = errorDetailsSchema.safeParse(error.details).data;
  return details
    ? new AppError(error.message, details.messageKey as ParseKeys, details.messageValues)
    : new AppError(error.message, getMessageKey(error));
}

export function createCallableFunctions(
  functions: Functions,
  timeoutMs = FUNCTION_TIMEOUT_MS,
): ServerFunctions {
  return {
    async call(name, input) {
      try {
        const { data } = await httpsCallable(functions, name, { timeout: timeoutMs })(input);
        return FUNCTION_CONTRACTS[name].output.parse(data) as FunctionOutput<typeof name>;
      } catch (error) {
        throw error instanceof FunctionsError ? toAppError(error) : error;
      }
    },
  };
}
