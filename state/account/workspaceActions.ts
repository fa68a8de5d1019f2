import { unionBy } from 'es-toolkit/array';

import { removeValues } from '../../repositories/removeValues';
import { getWorkspacePrefix } from '../../repositories/storageKeys';
import type { Membership } from '../../schemas/account';
import type { FunctionInput } from '../../schemas/functions/contracts';
import type { AppStore } from '../AppState';
import { syncNow } from '../sync/syncActions';
import { saveMembership, updateAccount } from './applyAccount';
import { requireAccount, requireWorkspaceId } from './requireAccount';
import { countPendingRecords } from './storedWorkspaces';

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

export function switchWorkspace(store: AppStore, workspaceId: string): Promise<void> {
  return updateAccount(
    store,
    (account) => account && { ...account, activeWorkspaceId: workspaceId },
  );
}

/** Adds workspaces joined on another device, and updates the known ones. Sync detects a removal. */
export async function refreshMemberships(store: AppStore): Promise<void> {
  const userId = requireAccount(store).user.id;
  const { memberships } = await store.services.serverFunctions.call('listMemberships', {});
  await updateAccount(store, (account) => {
    if (account?.user.id !== userId) return account;
    return {
      ...account,
      memberships: unionBy(memberships, account.memberships, ({ workspace }) => workspace.id),
    };
  });
}

export async function renameWorkspace(store: AppStore, name: string): Promise<void> {
  const input = { workspaceId: requireWorkspaceId(store), name };
  await saveMembership(store, await store.services.serverFunctions.call('renameWorkspace', input));
}

/** Removes a workspace and its records, unsynced ones included, from this device. */
export async function discardWorkspace(store: AppStore, workspaceId: string): Promise<void> {
  const userId = requireAccount(store).user.id;
  await updateAccount(store, (account) => {
    if (!account) return account;
    const memberships = account.memberships.filter(({ workspace }) => workspace.id !== workspaceId);
    return { ...account, memberships, activeWorkspaceId: memberships[0]?.workspace.id ?? null };
  });
  await removeValues(store.services.storage, getWorkspacePrefix(userId, workspaceId));
}

/** Syncs first. Records that still could not be synced stay, under a revoked membership. */
export async function leaveWorkspace(store: AppStore, membership: Membership): Promise<void> {
  const { workspaceId, userId } = membership.member;
  await syncNow(store);
  await store.services.serverFunctions.call('removeMember', { workspaceId, userId });
  if ((await countPendingRecords(store, workspaceId)) === 0)
    await discardWorkspace(store, workspaceId);
  else await saveMembership(store, { ...membership, colleagues: [], isRevoked: true });
}
