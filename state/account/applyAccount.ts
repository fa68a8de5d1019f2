import { Mutex } from 'es-toolkit/promise';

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
  const opened = account?.activeWorkspaceId
    ? await openWorkspace(store, account.user.id, account.activeWorkspaceId)
    : null;
  // Rejects while edits exist only in memory, so that closing the workspace cannot lose them.
  await current?.repository.flush();
  store.setState({
    ...(opened?.repository.snapshot ?? EMPTY_SNAPSHOT),
    account,
    openWorkspace: opened,
  });
}

const mutexesByStore = new WeakMap<AppStore, Mutex>();

/**
 * Applies the result of `update` and caches it for the next launch. Updates run one at a time, so
 * each sees the result of the one before. Null signs out and keeps stored records.
 */
export async function updateAccount(
  store: AppStore,
  update: (account: Account | null) => Account | null,
): Promise<void> {
  const mutex = mutexesByStore.get(store) ?? new Mutex();
  mutexesByStore.set(store, mutex);
  await mutex.acquire();
  try {
    const current = store.getState().account;
    const account = update(current);
    if (account === current) return;
    await applyAccount(store, account);
    const { storage } = store.services;
    await (account ? writeActiveAccount(storage, account) : clearActiveAccount(storage));
  } finally {
    mutex.release();
  }
}

export function saveAccount(store: AppStore, account: Account | null): Promise<void> {
  return updateAccount(store, () => account);
}

/** Replaces the signed-in account's membership of the same workspace. */
export function saveMembership(store: AppStore, membership: Membership): Promise<void> {
  return updateAccount(store, (account) => {
    if (account?.user.id !== membership.member.userId) return account;
    const memberships = account.memberships.map((current) =>
      current.workspace.id === membership.workspace.id ? membership : current,
    );
    return { ...account, memberships };
  });
}
