import type { Account } from '../../schemas/account';
import type { AppStore } from '../AppState';

export function requireAccount(store: AppStore): Account {
  const { account } = store.getState();
  if (!account) throw new Error('account is null');
  return account;
}

export function requireWorkspaceId(store: AppStore): string {
  const { activeWorkspaceId } = requireAccount(store);
  if (!activeWorkspaceId) throw new Error('activeWorkspaceId is null');
  return activeWorkspaceId;
}
