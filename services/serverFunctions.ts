import type { FunctionInput, FunctionName, FunctionOutput } from '../schemas/functions/contracts';

export type ServerFunctions = {
  /** Rejects with an AppError when the server refuses, is unreachable or exceeds the timeout. */
  call<Name extends FunctionName>(
    name: Name,
    input: FunctionInput<Name>,
  ): Promise<FunctionOutput<Name>>;
};
