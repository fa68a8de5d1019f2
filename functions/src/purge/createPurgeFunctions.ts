import type { Dependencies } from '../createDependencies';
import type { CloudFunctions } from '../shared/defineCallable';

export function createPurgeFunctions(_dependencies: Dependencies): CloudFunctions {
  return {};
}
