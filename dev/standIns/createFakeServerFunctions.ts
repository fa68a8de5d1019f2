import { AppError } from '../../domain/errors/AppError';
import type {
  FunctionInput,
  FunctionName,
  FunctionOutput,
} from '../../schemas/functions/contracts';
import type { ServerFunctions } from '../../services/serverFunctions';

export type FakeServerFunctions = ServerFunctions & {
  /** Scripted replies. A function without one is unreachable. */
  readonly handlers: {
    [Name in FunctionName]?: (
      input: FunctionInput<Name>,
    ) => FunctionOutput<Name> | Promise<FunctionOutput<Name>>;
  };
};

export function createFakeServerFunctions(): FakeServerFunctions {
  const handlers: FakeServerFunctions['handlers'] = {};
  return {
    handlers,
    async call(name, input) {
      const handler = handlers[name];
      if (!handler)
        throw new AppError(`No handler is scripted for ${name}`, 'common.errors.offline');
      return handler(input);
    },
  };
}
