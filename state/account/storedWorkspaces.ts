import { sum } from 'es-toolkit/math';

import { RecordRepository } from '../../repositories/records/RecordRepository';
import { getWorkspacePrefix } from '../../repositories/storageKeys';
import type { Workspace } from '../../schemas/account';
import type { AppStore } from '../AppState';
import { requireAccount } from './requireAccount';

export type UnsyncedWorkspace = Workspace & { readonly pendingCount: number };

/** Returns the records of any of the user's workspaces, for reading. */
export async function readRepository(
  store: AppStore,
  workspaceId: string,
): Promise<RecordRepository> {
  const { openWorkspace } = store.getState();
  if (openWorkspace?.workspaceId === workspaceId) return openWorkspace.repository;
  const { storage, generateId } = store.services;
  const keyPrefix = getWorkspacePrefix(requireAccount(store).user.id, workspaceId);
  return RecordRepository.open({ storage, generateId, keyPrefix });
}

export async function countPendingRecords(store: AppStore, workspaceId: string): Promise<number> {
  const repository = await readRepository(store, workspaceId);
  return sum(Object.values(repository.countPending()));
}

/** Lists the closed workspaces whose pending records would sync if the user opened them. */
export async function listUnsyncedWorkspaces(store: AppStore): Promise<UnsyncedWorkspace[]> {
  const { memberships, activeWorkspaceId } = requireAccount(store);
  const workspaces = await Promise.all(
    memberships
      .filter(({ workspace, isRevoked }) => workspace.id !== activeWorkspaceId && !isRevoked)
      .map(async ({ workspace }) => ({
        ...workspace,
        pendingCount: await countPendingRecords(store, workspace.id),
      })),
  );
  return workspaces.filter(({ pendingCount }) => pendingCount > 0);
}
