import { sum } from 'es-toolkit/math';

import { RecordRepository } from '../../repositories/records/RecordRepository';
import { getWorkspacePrefix } from '../../repositories/storageKeys';
import type { AppStore } from '../AppState';
import { requireAccount } from './requireAccount';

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

/** Counts the unsynced records of every workspace, open or not. */
export async function countAllPendingRecords(store: AppStore): Promise<number> {
  const { memberships } = requireAccount(store);
  return sum(
    await Promise.all(memberships.map(({ workspace }) => countPendingRecords(store, workspace.id))),
  );
}
