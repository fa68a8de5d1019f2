import type { Dependencies } from '../createDependencies';
import { defineCallable, type CloudFunctions } from '../shared/defineCallable';
import { sendPlayerInvite } from './sendPlayerInvite';

export function createInviteFunctions(dependencies: Dependencies): CloudFunctions {
  return defineCallable(dependencies, 'sendPlayerInvite', sendPlayerInvite);
}
