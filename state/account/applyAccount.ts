import { clearActiveAccount, writeActiveAccount } from '../../repositories/accountRepository';
import { RecordRepository } from '../../repositories/records/RecordRepository';
import { EMPTY_SNAPSHOT } from '../../repositories/records/workspaceSnapshot';
import { getWorkspacePrefix } from '../../repositories/storageKeys';
import type { Account, Membership } from '../../schemas/account';
import type { AppStore, OpenWorkspace } from '../AppState';

async function openWorkspace(
  store: AppStore,
  userId: string,
  workspaceId: string,
): Promise<OpenWorkspace> {
  const { storage, generateId } = store.services;
  const repository = await RecordRepository.open({
    storage,
    generateId,
    keyPrefix: getWorkspacePrefix(userId, workspaceId),
  });
  repository.subscribe(() => {
    if (store.getState().openWorkspace?.repository === repository)
      store.setState(repository.snapshot);
  });
  return { userId, workspaceId, repository };
}

/** Puts `account` in the state and opens its active workspace, unless that is already open. */
export async function applyAccount(store: AppStore, account: Account | null): Promise<void> {
  const current = store.getState().openWorkspace;
  if (
    current &&
    current.userId === account?.user.id &&
    current.workspaceId === account.activeWorkspaceId
  ) {
    store.setState({ account });
    return;
  }
  // Rejects while edits exist only in memory, so that closing the workspace cannot lose them.
  await current?.repository.flush();
  const opened = account?.activeWorkspaceId
    ? await openWorkspace(store, account.user.id, account.activeWorkspaceId)
    : null;
  store.setState({
    ...(opened?.repository.snapshot ?? EMPTY_SNAPSHOT),
    account,
    openWorkspace: opened,
  });
}

/** Applies `account` and caches it for the next launch. Null signs out and keeps stored records. */
export async function saveAccount(store: AppStore, account: Account | null): Promise<void> {
  await applyAccount(store, account);
  const { storage } = store.services;
  await (account ? writeActiveAccount(storage, account) : clearActiveAccount(storage));
}

/** Replaces the signed-in account's membership of the same workspace. */
export async function saveMembership(store: AppStore, membership: Membership): Promise<void> {
  const { account } = store.getState();
  if (account?.user.id !== membership.member.userId) return;
  const memberships = account.memberships.map((current) =>
    current.workspace.id === membership.workspace.id ? membership : current,
  );
  await saveAccount(store, { ...account, memberships });
}
