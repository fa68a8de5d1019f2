import type { Dependencies } from '../createDependencies';
import type { CloudFunctions } from '../shared/defineCallable';

export function createAccountFunctions(_dependencies: Dependencies): CloudFunctions {
  return {};
}
