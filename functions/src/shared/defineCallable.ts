import {
  HttpsError,
  onCall,
  type CallableRequest,
  type HttpsOptions,
} from 'firebase-functions/https';

import { AppError } from '../../../domain/errors/AppError';
import {
  FUNCTION_CONTRACTS,
  type FunctionInput,
  type FunctionName,
  type FunctionOutput,
} from '../../../schemas/functions/contracts';
import type { Dependencies } from '../createDependencies';
import { ignoreMissingUser } from './ignoreMissingUser';

/** Cloud Functions by deployed name. */
export type CloudFunctions = Readonly<Record<string, unknown>>;

export type Caller = {
  readonly userId: string;
  readonly email: string;
  /** Time of the sign-in that began the caller's session, in milliseconds. */
  readonly signedInAt: number;
};

export type Handler<Name extends FunctionName, Context = Caller> = (
  dependencies: Dependencies,
  input: FunctionInput<Name>,
  context: Context,
) => Promise<FunctionOutput<Name>>;

/** Also rejects the ID token of a deleted, disabled or revoked user, which stays valid for an hour. */
async function requireCaller({ auth }: Dependencies, request: CallableRequest): Promise<Caller> {
  const error = new AppError('request.auth is absent or revoked', 'auth.errors.signInRequired');
  if (!request.auth) throw error;
  const user = await auth.getUser(request.auth.uid).catch(ignoreMissingUser);
  const signedInAt = request.auth.token.auth_time * 1000;
  const revokedAt = user?.tokensValidAfterTime ? Date.parse(user.tokensValidAfterTime) : 0;
  if (!user || user.disabled || signedInAt < revokedAt) throw error;
  return { userId: user.uid, email: user.email ?? '', signedInAt };
}

function parseInput<Name extends FunctionName>(name: Name, data: unknown): FunctionInput<Name> {
  const result = FUNCTION_CONTRACTS[name].input.safeParse(data);
  if (result.success) return result.data as FunctionInput<Name>;
  throw new AppError(
    `Invalid ${name} input: ${result.error.message}`,
    'common.errors.invalidValue',
  );
}

/** Defines a callable that needs no sign-in. An AppError reaches the app with its messageKey. */
export function definePublicCallable<Name extends FunctionName>(
  dependencies: Dependencies,
  name: Name,
  handler: Handler<Name, CallableRequest>,
  options: HttpsOptions = {},
): CloudFunctions {
  const callable = onCall(options, async (request) => {
    try {
      return await handler(dependencies, parseInput(name, request.data), request);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      const { message, messageKey, messageValues } = error;
      throw new HttpsError('failed-precondition', message, { messageKey, messageValues });
    }
  });
  return { [name]: callable };
}

/** Defines a callable for signed-in users, whose input is validated by the contract `name`. */
export function defineCallable<Name extends FunctionName>(
  dependencies: Dependencies,
  name: Name,
  handler: Handler<Name>,
  options?: HttpsOptions,
): CloudFunctions {
  return definePublicCallable(
    dependencies,
    name,
    async (_dependencies, input, request) =>
      handler(dependencies, input, await requireCaller(dependencies, request)),
    options,
  );
}
