import type { Dependencies } from '../createDependencies';
import type { CloudFunctions } from '../shared/defineCallable';

export function createSharingFunctions(_dependencies: Dependencies): CloudFunctions {
  return {};
}
