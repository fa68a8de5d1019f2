import type { Dependencies } from '../createDependencies';
import type { CloudFunctions } from '../shared/defineCallable';

export function createSubscriptionFunctions(_dependencies: Dependencies): CloudFunctions {
  return {};
}
