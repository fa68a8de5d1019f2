import { createAccountFunctions } from './account/createAccountFunctions';
import type { Dependencies } from './createDependencies';
import { createInviteFunctions } from './invites/createInviteFunctions';
import { createMembershipFunctions } from './membership/createMembershipFunctions';
import { createPurgeFunctions } from './purge/createPurgeFunctions';
import type { CloudFunctions } from './shared/defineCallable';
import { createSharingFunctions } from './sharing/createSharingFunctions';
import { createSubscriptionFunctions } from './subscription/createSubscriptionFunctions';

export function createFunctions(dependencies: Dependencies): CloudFunctions {
  return {
    ...createAccountFunctions(dependencies),
    ...createInviteFunctions(dependencies),
    ...createMembershipFunctions(dependencies),
    ...createPurgeFunctions(dependencies),
    ...createSharingFunctions(dependencies),
    ...createSubscriptionFunctions(dependencies),
  };
}
