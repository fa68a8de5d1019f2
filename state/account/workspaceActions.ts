import { unionBy } from 'es-toolkit/array';

import type { Membership } from '../../schemas/account';
import type { FunctionInput } from '../../schemas/functions/contracts';
import type { AppStore } from '../AppState';
import { updateAccount } from './applyAccount';

function enterWorkspace(store: AppStore, membership: Membership): Promise<void> {
  const { userId, displayName, workspaceId } = membership.member;
  return updateAccount(store, (account) => {
    if (account?.user.id !== userId) return account;
    return {
      user: { ...account.user, displayName },
      memberships: unionBy([membership], account.memberships, ({ workspace }) => workspace.id),
      activeWorkspaceId: workspaceId,
    };
  });
}

export async function createWorkspace(
  store: AppStore,
  input: FunctionInput<'createWorkspace'>,
): Promise<void> {
  await enterWorkspace(store, await store.services.serverFunctions.call('createWorkspace', input));
}

export async function joinWorkspace(
  store: AppStore,
  input: FunctionInput<'joinWorkspace'>,
): Promise<void> {
  await enterWorkspace(store, await store.services.serverFunctions.call('joinWorkspace', input));
}
